import {
  fields,
  formatAnswer,
  formatClock,
  formatDose,
  rowsInTimeOrder,
  timeOfRow,
} from '@ems/chart';
import type { Row } from '@ems/chart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChart, useEditor } from '../editor/editor-context';
import { openEntry } from '../editor/navigation';
import { EntryStarter } from '../entries/EntryStarter';
import { RowErrors } from '../entries/RowErrors';
import { Key } from '../kit/Key';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

export function Interventions(): ReactNode {
  const outcome = ({ success }: Row<'interventions'>): string =>
    success ? 'Successful' : 'Unsuccessful';
  return <Treatments group="interventions" outcome={outcome} />;
}

export function Medications(): ReactNode {
  return <Treatments group="medications" outcome={formatDose} />;
}

interface Props<G extends 'interventions' | 'medications'> {
  group: G;
  outcome: (row: Row<G>) => string;
}

function Treatments<G extends 'interventions' | 'medications'>({
  group,
  outcome,
}: Props<G>): ReactNode {
  const { open } = useEditor();
  const chart = useChart((snapshot) => snapshot.chart);
  const isEditable = useChart((snapshot) => snapshot.isEditable);
  const { code, performerId } = fields[group];
  return (
    <>
      <EntryStarter group={group} />
      <View style={layout.stack}>
        {rowsInTimeOrder(chart, group)
          .reverse()
          .map((row) => (
            <Key
              key={row.id}
              disabled={!isEditable}
              onPress={() => openEntry(open.id, group, row.id)}
              style={styles.row}
            >
              <Text variant="reading" style={styles.time}>
                {formatClock(timeOfRow(group, row) ?? '')}
              </Text>
              <View style={layout.fill}>
                <View style={styles.summary}>
                  <Text variant="strong" style={styles.what}>
                    {formatAnswer(code, row.code, chart.terms)}
                  </Text>
                  <Text style={styles.what}>{outcome(row)}</Text>
                </View>
                <Text tone="softInk">
                  {[
                    formatAnswer(performerId, row.performerId, chart.terms),
                    'notes' in row && row.notes,
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
                <RowErrors group={group} rowId={row.id} />
              </View>
            </Key>
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, gap: 16 },
  time: { flexShrink: 0 },
  // The dose wraps as a whole, never between its amount and its unit.
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  what: { fontSize: 20, lineHeight: 26 },
});
