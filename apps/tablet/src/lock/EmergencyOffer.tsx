import type { ReactNode } from 'react';
import { Key } from '../kit/Key';
import { Panel } from '../kit/layout';
import { ErrorText } from '../kit/Status';
import { Text } from '../kit/Text';
import { useAction } from '../kit/use-action';
import { useDevice } from '../shell/device-context';

/** A barred PIN keeps people out of stored charts. It never stops a crew recording a call. */
export function EmergencyOffer({ userId }: { userId: string }): ReactNode {
  const { session } = useDevice();
  const { run, problem } = useAction();
  return (
    <Panel>
      <Key
        big
        icon="caution"
        label="Emergency charting"
        onPress={() => run(() => session.beginEmergency(userId))}
      />
      <Text tone="softInk">Record a new call now, with no network. It is flagged for review.</Text>
      <ErrorText message={problem} />
    </Panel>
  );
}
