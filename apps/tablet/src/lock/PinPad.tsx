import { useState, type ReactNode } from 'react';
import { Keypad } from '../keypad/Keypad';
import { Readout } from '../keypad/Readout';
import { ErrorText } from '../kit/Status';

const LONGEST_PIN = 12;

interface Props {
  problem?: string;
  actionLabel: string;
  onSubmit: (pin: string) => void;
}

export function PinPad({ problem, actionLabel, onSubmit }: Props): ReactNode {
  const [pin, setPin] = useState('');
  const submit = (): void => {
    // An empty PIN is a double tap, and must not use up a try.
    if (pin === '') return;
    setPin('');
    onSubmit(pin);
  };
  return (
    <>
      <ErrorText message={problem} />
      <Readout name="PIN" text={'•'.repeat(pin.length)} note={pin === '' ? 'PIN' : undefined} />
      <Keypad
        onType={(digit) => setPin((typed) => (typed + digit).slice(0, LONGEST_PIN))}
        onErase={() => setPin((typed) => typed.slice(0, -1))}
        main={{ label: actionLabel, onPress: submit }}
      />
    </>
  );
}
