import {
  absenceLabels,
  enteredValue,
  formatAnswer,
  isAbsence,
  isImplausible,
  isQualified,
  parseNumber,
  qualifiers,
  type Answer,
} from '@ems/chart';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { appendTyped, Keypad } from '../keypad/Keypad';
import { Readout } from '../keypad/Readout';
import { Dialog } from '../kit/Dialog';
import { Key } from '../kit/Key';
import { layout } from '../kit/layout';
import { ErrorText } from '../kit/Status';
import { changeWithUndo } from './change-with-undo';
import { ConfirmValues } from './ConfirmValues';
import type { ControlProps } from './control-props';
import { ValueKey } from './ValueKey';

export function NumberControl(props: ControlProps<'number'>): ReactNode {
  const { field, answer, onChange, isInvalid } = props;
  const [isTyping, setTyping] = useState(false);
  const value = enteredValue(answer);
  const qualifier = isQualified(answer) ? answer.qualifier : undefined;
  const text = formatAnswer(field, isAbsence(answer) ? answer : value, {});
  const finish = (changed: Answer<number> | undefined): void => {
    setTyping(false);
    const kept = qualifier && typeof changed === 'number' ? { value: changed, qualifier } : changed;
    if (answer === undefined) onChange(kept);
    else changeWithUndo(props, kept, `${field.label} was ${text}`);
  };
  return (
    <View style={layout.line}>
      <ValueKey
        label={field.label}
        text={text}
        isInvalid={isInvalid}
        onPress={() => setTyping(true)}
      />
      {value !== undefined &&
        field.qualifiers?.map((each) => (
          <Key
            big
            once
            key={each}
            role="checkbox"
            label={qualifiers[each].label}
            isOn={each === qualifier}
            onPress={() => onChange(each === qualifier ? value : { value, qualifier: each })}
          />
        ))}
      {isTyping && (
        <NumberDialog
          field={field}
          old={String(value ?? '')}
          onDone={finish}
          onClose={() => setTyping(false)}
        />
      )}
    </View>
  );
}

interface DialogProps extends Pick<ControlProps<'number'>, 'field'> {
  old: string;
  onDone: (answer: Answer<number> | undefined) => void;
  onClose: () => void;
}

function NumberDialog({ field, old, onDone, onClose }: DialogProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const [unusual, setUnusual] = useState<number>();
  const parsed = parseNumber(field, typed);
  const finish = (): void => {
    if (parsed.problem !== undefined) setTried(true);
    else if (parsed.value === undefined) onClose();
    else if (isImplausible(field, parsed.value)) setUnusual(parsed.value);
    else onDone(parsed.value);
  };
  return (
    <Dialog title={field.label} shape="keypad" onClose={onClose}>
      <ErrorText message={hasTried ? parsed.problem : undefined} />
      <Readout name={field.label} text={typed || old} note={field.unit} isFaint={typed === ''} />
      <Keypad
        hasDecimals={field.decimals !== undefined}
        onType={(character) => setTyped((before) => appendTyped(before, character))}
        onErase={() => setTyped((before) => before.slice(0, -1))}
        side={field.absences?.map((absent) => ({
          label: absenceLabels[absent],
          onPress: () => onDone({ absent }),
        }))}
        minor={{ label: 'Clear', onPress: () => onDone(undefined) }}
        main={{ label: 'Done', onPress: finish }}
      />
      {unusual !== undefined && (
        <ConfirmValues
          values={[{ field, value: unusual }]}
          onConfirm={() => onDone(unusual)}
          onChange={() => {
            setUnusual(undefined);
            setTyped('');
          }}
        />
      )}
    </Dialog>
  );
}
