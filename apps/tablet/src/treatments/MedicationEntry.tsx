import { fields, formatAnswer } from '@ems/chart';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChart } from '../editor/editor-context';
import { EntryField } from '../entries/EntryField';
import { EntryHeading, EntryScreen, SaveFooter } from '../entries/EntryScreen';
import { useEntry } from '../entries/use-entry';
import { useNumberEntry } from '../entries/use-number-entry';
import { KeypadLayout } from '../keypad/KeypadLayout';
import { layout } from '../kit/layout';
import { Pane } from '../kit/Pane';
import { ErrorText } from '../kit/Status';
import { useScreenSize } from '../kit/theme';

const TITLE = 'Medication given';
const { code, dose, unit, route, givenAt, performerId } = fields.medications;
const keypadOrder = [dose];

export function MedicationEntry(): ReactNode {
  const entry = useEntry('medications', { performerId: useChart(({ chart }) => chart.authorId) });
  const { tile, keypad, errors } = useNumberEntry(entry, keypadOrder);
  // A docked keypad would leave a phone no room for the other questions.
  const isDocked = useScreenSize() !== 'phone';
  const questions = (
    <Pane>
      <EntryHeading title={TITLE} entry={entry} />
      <EntryField entry={entry} of={code} />
      {!isDocked && <EntryField entry={entry} of={dose} />}
      <EntryField entry={entry} of={unit} />
      <EntryField entry={entry} of={route} />
      <EntryField entry={entry} of={givenAt} />
      <EntryField entry={entry} of={performerId} />
    </Pane>
  );
  const dock = (
    <>
      <ErrorText message={errors[0]} />
      <View style={layout.line}>
        {tile(dose, { unit: formatAnswer(unit, entry.input.unit, {}) })}
      </View>
      {keypad}
    </>
  );
  return (
    <EntryScreen title={TITLE}>
      {isDocked ? <KeypadLayout dock={dock}>{questions}</KeypadLayout> : questions}
      {!isDocked && <SaveFooter entry={entry} />}
    </EntryScreen>
  );
}
