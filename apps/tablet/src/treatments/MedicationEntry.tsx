import { fields } from '@ems/chart';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChart } from '../editor/editor-context';
import { EntryField } from '../entries/EntryField';
import { EntryHeading, EntryScreen } from '../entries/EntryScreen';
import { useEntry } from '../entries/use-entry';
import { useNumberEntry } from '../entries/use-number-entry';
import { KeypadLayout } from '../keypad/KeypadLayout';
import { layout } from '../kit/layout';
import { Pane } from '../kit/Pane';
import { ErrorText } from '../kit/Status';

const TITLE = 'Medication given';
const { code, dose, unit, route, givenAt, performerId } = fields.medications;
const keypadOrder = [dose];

export function MedicationEntry(): ReactNode {
  const entry = useEntry('medications', { performerId: useChart(({ chart }) => chart.authorId) });
  const { tile, keypad, errors } = useNumberEntry(entry, keypadOrder);
  const dock = (
    <>
      <ErrorText message={errors[0]} />
      <View style={layout.line}>{tile(dose)}</View>
      {keypad}
    </>
  );
  return (
    <EntryScreen title={TITLE}>
      <KeypadLayout dock={dock}>
        <Pane>
          <EntryHeading title={TITLE} entry={entry} />
          <EntryField entry={entry} of={code} />
          <EntryField entry={entry} of={unit} />
          <EntryField entry={entry} of={route} />
          <EntryField entry={entry} of={givenAt} />
          <EntryField entry={entry} of={performerId} />
        </Pane>
      </KeypadLayout>
    </EntryScreen>
  );
}
