import { isError, isRowGroup, rowGroups, formatClock, sectionLabels, timeOfRow } from '@ems/chart';
import type { Chart, Issue, Row } from '@ems/chart';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartScreen } from '../editor/ChartScreen';
import { showSection, useChart, useEditor } from '../editor/editor-context';
import { openEntry, returnToEditor } from '../editor/navigation';
import { readFormKey } from '../entries/entry-input';
import { describeUnfinished } from '../entries/EntryStarter';
import { Icon } from '../kit/Icon';
import { Key } from '../kit/Key';
import { layout } from '../kit/layout';
import { Pane } from '../kit/Pane';
import { Footer } from '../kit/Screen';
import { Notice } from '../kit/Status';
import { Text } from '../kit/Text';
import { showFailure } from '../kit/toast';
import { useAction } from '../kit/use-action';
import { goToChartList } from '../shell/ScreenStack';

/** Input left in a form is not uploaded, and the crew should hear that before they finish. */
function unfinishedAdvice(formKey: string): Finding {
  const { group } = readFormKey(formKey);
  const { section } = rowGroups[group].time;
  return { severity: 'advice', section, paths: [group], message: describeUnfinished(formKey) };
}

type Finding = Omit<Issue, 'code'>;

export function ValidationReview(): ReactNode {
  const { open, place } = useEditor();
  const { chart, issues, unfinishedForms } = useChart((snapshot) => snapshot);
  const { run } = useAction(showFailure);
  useEffect(() => {
    place.hasReviewed = true;
    place.soughtPath = undefined;
    open.recheck();
  }, [open, place]);

  const errorCount = issues.filter(isError).length;
  const findings = [...issues, ...Object.keys(unfinishedForms).map(unfinishedAdvice)];
  const jumpTo = ({ section, paths: [path] }: Finding): void => {
    showSection(place, section, path);
    returnToEditor(open.id);
    const found = rowAt(chart, path);
    if (found && found.group !== 'marks' && found.group !== 'signatures') {
      openEntry(open.id, found.group, found.row.id);
    }
  };
  return (
    <ChartScreen onBack={() => returnToEditor(open.id)} backName="Back to chart">
      <Pane maxWidth={720}>
        <Text variant="heading">Validation Review</Text>
        {errorCount === 0 && (
          <Notice
            tone="green"
            message="Nothing required is missing. Once complete, the chart uploads by itself."
          />
        )}
        <View style={layout.stack}>
          {findings.map((finding) => {
            const isBlocking = finding.severity === 'error';
            const found = rowAt(chart, finding.paths[0]);
            const time = found && formatClock(timeOfRow(found.group, found.row) ?? '');
            return (
              <Key
                key={finding.paths.join() + finding.message}
                big
                onPress={() => jumpTo(finding)}
                style={styles.finding}
              >
                <Icon name={isBlocking ? 'error' : 'caution'} tone={isBlocking ? 'red' : 'amber'} />
                <View style={layout.fill}>
                  <Text variant="strong">{finding.message}</Text>
                  <Text tone="softInk">
                    {[sectionLabels[finding.section], time, !isBlocking && 'does not block']
                      .filter(Boolean)
                      .join(' · ')}
                  </Text>
                </View>
                <Icon name="next" tone="softInk" />
              </Key>
            );
          })}
        </View>
      </Pane>
      <Footer>
        {errorCount > 0 && <Text tone="softInk">{errorCount} to fix first</Text>}
        <Key
          big
          look="primary"
          label="Mark Complete"
          disabled={errorCount > 0}
          onPress={() => run(() => open.markComplete().then(goToChartList))}
        />
      </Footer>
    </ChartScreen>
  );
}

function rowAt(chart: Chart, path = ''): { group: keyof typeof rowGroups; row: Row } | undefined {
  const [group, rowId] = path.split('.');
  if (!isRowGroup(group)) return undefined;
  const row = (chart[group] as readonly Row[]).find(({ id }) => id === rowId);
  return row && { group, row };
}

const styles = StyleSheet.create({ finding: { gap: 12, paddingVertical: 6 } });
