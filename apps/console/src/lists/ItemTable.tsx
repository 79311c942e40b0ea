import type { ListName, PickListItem } from '@ems/chart';
import { memo, type ReactNode } from 'react';
import { DataTable, type Column } from '../kit/DataTable';
import { RowButton } from '../kit/RowButton';
import { Status } from '../kit/Status';
import { labelsOfUses, lists, meaningParts } from './wording';

function describeMeaning({ meaning }: PickListItem): string {
  if (!meaning) return 'Not set';
  const parts = meaningParts.filter(({ key }) => meaning[key]).map(({ label }) => label);
  return parts.join(', ') || 'No patient contact';
}

function ownColumns(listName: ListName): Column<PickListItem>[] {
  if (listName === 'disposition') return [{ heading: 'Means', cell: describeMeaning }];
  const everywhere = lists[listName].uses;
  if (!everywhere) return [];
  const cell = ({ uses }: PickListItem): string =>
    (uses.length > 0 ? uses : everywhere).map((use) => labelsOfUses[use]).join(', ');
  return [{ heading: 'Offered as', cell }];
}

interface ItemTableProps {
  listName: ListName;
  items: PickListItem[];
  onEdit: (item: PickListItem) => void;
  onSave: (item: PickListItem) => void;
}

/** Memoized, since a list has hundreds of rows and its page also holds a search box. */
export const ItemTable = memo(function ItemTable(props: ItemTableProps): ReactNode {
  const { listName, items, onEdit, onSave } = props;
  const columns: Column<PickListItem>[] = [
    { heading: 'Name', kind: 'title', cell: (item) => item.label },
    { heading: 'Synonyms', cell: (item) => item.synonyms.join(', ') },
    {
      heading: 'Standard code',
      cell: ({ standard }) => standard && `${standard.system} ${standard.code}`,
    },
    ...ownColumns(listName),
    {
      heading: 'Status',
      kind: 'tight',
      cell: (item) => <Status isActive={item.active} otherwise="Inactive" />,
    },
    {
      heading: 'Actions',
      kind: 'actions',
      cell: (item) => (
        <>
          <RowButton action="Edit" subject={item.label} onClick={() => onEdit(item)} />
          <RowButton
            action={item.active ? 'Deactivate' : 'Reactivate'}
            subject={item.label}
            onClick={() => onSave({ ...item, active: !item.active })}
          />
        </>
      ),
    },
  ];
  return (
    <DataTable
      label={lists[listName].title}
      columns={columns}
      rows={items}
      keyOf={(item) => item.id}
    />
  );
});
