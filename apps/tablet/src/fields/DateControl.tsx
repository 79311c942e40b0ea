import { formatAnswer, formatDate, parseDate, type PlainDate } from '@ems/chart';
import { useState, type ReactNode } from 'react';
import { Keypad } from '../keypad/Keypad';
import { Readout } from '../keypad/Readout';
import { Dialog } from '../kit/Dialog';
import { ErrorText } from '../kit/Status';
import { changeWithUndo } from './change-with-undo';
import type { ControlProps } from './control-props';
import { ValueKey } from './ValueKey';

const PATTERN = 'MMDDYYYY';

export function DateControl(props: ControlProps<'date'>): ReactNode {
  const { field, answer, onChange, isInvalid } = props;
  const [isTyping, setTyping] = useState(false);
  const text = formatAnswer(field, answer, {});
  const finish = (date: PlainDate | undefined): void => {
    setTyping(false);
    if (answer === undefined) onChange(date);
    else changeWithUndo(props, date, `${field.label} was ${text}`);
  };
  return (
    <>
      <ValueKey
        label={field.label}
        text={text}
        isInvalid={isInvalid}
        onPress={() => setTyping(true)}
      />
      {isTyping && (
        <DateDialog title={field.label} onDone={finish} onClose={() => setTyping(false)} />
      )}
    </>
  );
}

interface DialogProps {
  title: string;
  onDone: (date: PlainDate | undefined) => void;
  onClose: () => void;
}

function DateDialog({ title, onDone, onClose }: DialogProps): ReactNode {
  const [digits, setDigits] = useState('');
  const [hasTried, setTried] = useState(false);
  const parsed = parseDate(digits);
  const finish = (): void => {
    if (parsed.problem !== undefined) setTried(true);
    else if (parsed.value === undefined) onClose();
    else onDone(parsed.value);
  };
  const shown = digits + PATTERN.slice(digits.length);
  const isJudged = hasTried || digits.length === PATTERN.length;
  return (
    <Dialog title={title} shape="keypad" onClose={onClose}>
      <ErrorText message={isJudged ? parsed.problem : undefined} />
      <Readout
        name={title}
        text={`${shown.slice(0, 2)}/${shown.slice(2, 4)}/${shown.slice(4)}`}
        note={
          parsed.problem === undefined && parsed.value
            ? formatDate(parsed.value).slice(0, 3)
            : undefined
        }
        isFaint={digits === ''}
      />
      <Keypad
        onType={(digit) => setDigits((typed) => (typed + digit).slice(0, PATTERN.length))}
        onErase={() => setDigits((typed) => typed.slice(0, -1))}
        minor={{ label: 'Clear', onPress: () => onDone(undefined) }}
        main={{ label: 'Done', onPress: finish }}
      />
    </Dialog>
  );
}
