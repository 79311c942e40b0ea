import { MIN_PIN_LENGTH } from '@ems/device';
import { useState, type ReactNode } from 'react';
import { KeypadLayout } from '../keypad/KeypadLayout';
import { Icon } from '../kit/Icon';
import { FORM_WIDTH, Pane } from '../kit/Pane';
import { Screen } from '../kit/Screen';
import { Text } from '../kit/Text';
import { messageOf } from '../kit/toast';
import { useDevice } from '../shell/device-context';
import { goToChartList } from '../shell/ScreenStack';
import { PinPad } from './PinPad';

export function PinSetup({ onLeave }: { onLeave?: () => void }): ReactNode {
  const { session } = useDevice();
  const [first, setFirst] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const startOver = (reason: string): void => {
    setFirst(undefined);
    setProblem(reason);
  };
  const submit = (pin: string): void => {
    setProblem(undefined);
    if (first === undefined) {
      if (pin.length < MIN_PIN_LENGTH) startOver(`Use ${MIN_PIN_LENGTH} digits or more`);
      else setFirst(pin);
    } else if (pin !== first) startOver('The two PINs differ. Start again');
    else session.setPin(pin).then(onLeave, (error: unknown) => startOver(messageOf(error)));
  };
  const actionLabel = first === undefined ? 'Next' : 'Set PIN';
  return (
    <Screen title="PIN set-up" onBack={onLeave}>
      <KeypadLayout dock={<PinPad problem={problem} actionLabel={actionLabel} onSubmit={submit} />}>
        <Pane isCentred maxWidth={FORM_WIDTH}>
          <Icon name="lock" tone="cyan" size={56} />
          <Text variant="heading">
            {first === undefined ? 'Choose a PIN' : 'Enter the same PIN again'}
          </Text>
          <Text>
            {MIN_PIN_LENGTH} digits or more. It unlocks your charts on this tablet, with or without
            a network.
          </Text>
        </Pane>
      </KeypadLayout>
    </Screen>
  );
}

export function ChangePin(): ReactNode {
  return <PinSetup onLeave={goToChartList} />;
}
