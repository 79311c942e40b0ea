import {
  absenceLabels,
  formatClock,
  gcsTotal,
  isAbsence,
  rowsInTimeOrder,
  type Answer,
  type VitalSet,
} from '@ems/chart';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DataTable } from 'react-native-paper';
import { useChart, useEditor } from '../editor/editor-context';
import { openEntry } from '../editor/navigation';
import { EntryStarter } from '../entries/EntryStarter';
import { RowErrors } from '../entries/RowErrors';
import { Key } from '../kit/Key';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { sizes, useScreenSize } from '../kit/theme';

/** A long transfer has hundreds of sets, and drawing them all would slow every visit here. */
const SETS_AT_A_TIME = 12;

function cell(answer: Answer<number> | undefined): string {
  return isAbsence(answer) ? absenceLabels[answer.absent] : String(answer ?? '–');
}

function pressure({ sbp, dbp }: VitalSet): string {
  return typeof sbp !== 'number' && cell(sbp) === cell(dbp)
    ? cell(sbp)
    : `${cell(sbp)}/${cell(dbp)}`;
}

function coma(set: VitalSet): string {
  const parts = [set.gcsE, set.gcsV, set.gcsM].map(cell);
  if (parts.every((part) => part === parts[0] && !/\d/.test(part))) return cell(set.gcsE);
  return String(gcsTotal(set) ?? parts.map((part) => (/\d/.test(part) ? part : '–')).join('/'));
}

interface Column {
  title: string;
  /** Its share of the table, and of a line when the row is folded. */
  width: number;
  foldedWidth: `${number}%`;
  read: (set: VitalSet) => string;
}

const columns: readonly Column[] = [
  { title: 'Time', width: 1.2, foldedWidth: '35%', read: (set) => formatClock(set.takenAt ?? '') },
  { title: 'BP', width: 1.7, foldedWidth: '46%', read: pressure },
  { title: 'HR', width: 1, foldedWidth: '18%', read: (set) => cell(set.hr) },
  { title: 'RR', width: 1, foldedWidth: '17%', read: (set) => cell(set.rr) },
  { title: 'SpO2', width: 1, foldedWidth: '18%', read: (set) => cell(set.spo2) },
  { title: 'Glucose', width: 1.1, foldedWidth: '27%', read: (set) => cell(set.glucoseMgDl) },
  { title: 'GCS', width: 1, foldedWidth: '19%', read: coma },
  { title: 'Pain', width: 1, foldedWidth: '18%', read: (set) => cell(set.pain) },
];

export function Vitals(): ReactNode {
  const isTable = useScreenSize() === 'wide';
  const chart = useChart((snapshot) => snapshot.chart);
  const newestFirst = useMemo(() => rowsInTimeOrder(chart, 'vitals').reverse(), [chart]);
  const [shown, setShown] = useState(SETS_AT_A_TIME);
  return (
    <>
      <EntryStarter group="vitals" />
      {newestFirst.length > 0 && (
        <DataTable style={layout.stack}>
          {isTable && (
            <DataTable.Header style={styles.header}>
              {columns.map(({ title, width }) => (
                <Text key={title} variant="strong" tone="softInk" style={{ flex: width }}>
                  {title}
                </Text>
              ))}
            </DataTable.Header>
          )}
          {newestFirst.slice(0, shown).map((set) => (
            <VitalsRow key={set.id} set={set} isTable={isTable} />
          ))}
        </DataTable>
      )}
      {newestFirst.length > shown && (
        <Key
          label={`Show earlier sets (${newestFirst.length - shown})`}
          onPress={() => setShown(shown * 4)}
        />
      )}
    </>
  );
}

/** One line of the table. Where eight columns do not fit, it folds and labels each value. */
const VitalsRow = memo(function VitalsRow(props: { set: VitalSet; isTable: boolean }): ReactNode {
  const { set, isTable } = props;
  const { open } = useEditor();
  const isEditable = useChart((snapshot) => snapshot.isEditable);
  return (
    <Key
      name={columns.map(({ title, read }) => `${title} ${read(set)}`).join(', ')}
      disabled={!isEditable}
      onPress={() => openEntry(open.id, 'vitals', set.id)}
      style={styles.row}
    >
      <View style={styles.line}>
        {columns.map(({ title, width, foldedWidth, read }) => {
          const text = read(set);
          return (
            <View key={title} style={isTable ? { flex: width } : { minWidth: foldedWidth }}>
              {!isTable && <Text tone="softInk">{title}</Text>}
              <Text variant={/[a-z]/.test(text) ? 'strong' : 'reading'} style={styles.value}>
                {text}
              </Text>
            </View>
          );
        })}
      </View>
      <RowErrors group="vitals" rowId={set.id} />
    </Key>
  );
});

const styles = StyleSheet.create({
  value: { lineHeight: 34, paddingRight: 6 },
  header: { paddingHorizontal: sizes.gap + sizes.edge, borderBottomWidth: 0 },
  row: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 8 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 4 },
});
