import type { SignOutResult } from '@ems/device';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChartRow } from '../chart-list/ChartRow';
import { Key } from '../kit/Key';
import { layout, Panel } from '../kit/layout';
import { Notice } from '../kit/Status';
import { Text } from '../kit/Text';
import { showFailure } from '../kit/toast';
import { useAction } from '../kit/use-action';
import { useDevice, useSession } from '../shell/device-context';

export function AccountPanel(): ReactNode {
  const commands = useDevice().session;
  const session = useSession();
  const { run } = useAction(showFailure);
  const [result, setResult] = useState<SignOutResult>();
  if (!session) return null;
  const { user, agency, access } = session;
  return (
    <Panel>
      <View>
        <Text variant="heading">{user.displayName}</Text>
        <Text tone="softInk">{[user.certLevel, agency.name].filter(Boolean).join(' · ')}</Text>
      </View>
      <View style={layout.wrap}>
        <Key icon="person" label="Switch user" onPress={() => run(() => commands.switchUser())} />
        {access !== 'emergency' && (
          <>
            <Key icon="lock" label="Change PIN" onPress={() => router.navigate('/pin')} />
            <Key label="Sign out" onPress={() => run(() => commands.signOut().then(setResult))} />
          </>
        )}
      </View>
      {result?.signedOut === false && (
        <>
          <Notice tone="red" message={result.message} />
          <Text>
            Finish and upload each one, or discard a Draft. Or tap Switch user: your charts wait
            here, and completed ones upload when the network returns.
          </Text>
          {result.unsynced.map((chart) => (
            <ChartRow key={chart.id} chart={chart} />
          ))}
        </>
      )}
    </Panel>
  );
}
