import { rowGroups } from '@ems/chart';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { useChart, useEditor } from '../editor/editor-context';
import { openEntry, type EntryGroup } from '../editor/navigation';
import { Key } from '../kit/Key';
import { layout } from '../kit/layout';
import { ErrorText, Notice } from '../kit/Status';
import { Text } from '../kit/Text';
import { readFormKey } from './entry-input';

export function describeUnfinished(formKey: string): string {
  const { group, rowId } = readFormKey(formKey);
  const noun = rowGroups[group].noun.toLowerCase();
  return `An unfinished ${rowId ? `change to this chart’s ${noun}` : noun} is not in the chart yet`;
}

/** The head of a section of rows: the key that adds one, and any that were left unfinished. */
export function EntryStarter({ group }: { group: EntryGroup }): ReactNode {
  const { open, place } = useEditor();
  const { hasReviewed } = useSnapshot(place);
  const isEditable = useChart((snapshot) => snapshot.isEditable);
  const isEmpty = useChart(({ chart }) => chart[group].length === 0);
  const forms = useChart((snapshot) => snapshot.unfinishedForms);
  const error = useChart(({ issues }) => issues.find(({ paths }) => paths[0] === group)?.message);
  if (!isEditable) return isEmpty && <Text tone="softInk">None recorded.</Text>;

  const unfinished = Object.keys(forms).filter((key) => readFormKey(key).group === group);
  const hasUnfinishedNew = unfinished.some((key) => readFormKey(key).rowId === undefined);
  return (
    <>
      {!hasUnfinishedNew && (
        <Key
          big
          look="primary"
          icon="add"
          label={`Add ${rowGroups[group].noun.toLowerCase()}`}
          onPress={() => openEntry(open.id, group)}
          style={layout.hugging}
        />
      )}
      {unfinished.map((key) => (
        <Notice key={key} tone="amber" message={describeUnfinished(key)}>
          <Key
            look="primary"
            label="Continue"
            onPress={() => openEntry(open.id, group, readFormKey(key).rowId)}
          />
        </Notice>
      ))}
      <ErrorText message={hasReviewed ? error : undefined} />
      {isEmpty && <Text tone="softInk">None recorded yet.</Text>}
    </>
  );
}
