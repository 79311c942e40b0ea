import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Key } from '../kit/Key';
import { layout } from '../kit/layout';
import { FORM_WIDTH, Pane } from '../kit/Pane';
import { Screen } from '../kit/Screen';
import { Text } from '../kit/Text';
import { useDeviceState } from '../shell/device-context';
import { SignIn } from '../sign-in/SignIn';
import { LockScreen } from './LockScreen';

const SOMEONE_NEW = 'someone-new';

/** With no session: one of this tablet's users unlocks, or someone new signs in. */
export function UserChoice(): ReactNode {
  const { accounts } = useDeviceState();
  const [chosenId, setChosenId] = useState<string>();
  // Settled on arrival, so that a first sign-in does not flash this list as it adds its account.
  const [isFirstUser] = useState(accounts.length === 0);
  const back = (): void => setChosenId(undefined);
  const chosen = accounts.find(({ user }) => user.id === chosenId);
  if (isFirstUser || accounts.length === 0) return <SignIn />;
  if (chosenId === SOMEONE_NEW) return <SignIn onBack={back} />;
  if (chosen) return <LockScreen account={chosen} onBack={back} />;
  return (
    <Screen title="EMS Chart">
      <Pane maxWidth={FORM_WIDTH}>
        <Text variant="heading">Who is charting?</Text>
        <View style={layout.stack}>
          {accounts.map(({ user }) => (
            <Key
              big
              key={user.id}
              icon="person"
              label={user.displayName}
              onPress={() => setChosenId(user.id)}
            />
          ))}
        </View>
        <Key icon="add" label="Sign in as someone else" onPress={() => setChosenId(SOMEONE_NEW)} />
      </Pane>
    </Screen>
  );
}
