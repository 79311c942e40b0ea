import { useState, type ReactNode } from 'react';
import { Key } from '../kit/Key';
import { Labelled } from '../kit/Labelled';
import { FORM_WIDTH, Pane } from '../kit/Pane';
import { Screen } from '../kit/Screen';
import { Text } from '../kit/Text';
import { TextBox } from '../kit/TextBox';
import { useAction } from '../kit/use-action';
import { useDevice } from '../shell/device-context';

/** Asked once, by a native build that has no address built in. */
export function ServerAddress(): ReactNode {
  const { session } = useDevice();
  const [address, setAddress] = useState('');
  const { run, isBusy, problem } = useAction();
  const connect = (): void => run(() => session.setServerAddress(address));
  return (
    <Screen title="EMS Chart">
      <Pane maxWidth={FORM_WIDTH}>
        <Text variant="heading">Connect this tablet</Text>
        <Text>Your administrator has the address. It is asked for only once.</Text>
        <Labelled label="Server address" error={problem}>
          <TextBox
            name="Server address"
            placeholder="charts.example.org"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            value={address}
            onChangeText={setAddress}
            onSubmitEditing={connect}
          />
        </Labelled>
        <Key look="primary" label={isBusy ? 'Connecting…' : 'Connect'} onPress={connect} />
      </Pane>
    </Screen>
  );
}
