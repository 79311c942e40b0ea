import type { PickListItem } from '@ems/chart';
import type { ListItemChange } from '@ems/protocol';
import type { ListItemRow } from '../storage/tables';

type ItemColumns = Pick<ListItemRow, 'id' | 'listName' | 'code' | 'details'>;

/** All but an item's identity is one JSON value, so that a new fact needs no migration. */
export function toItemColumns({ id, listName, code, ...details }: PickListItem): ItemColumns {
  return { id, listName, code, details: JSON.stringify(details) };
}

export function toItem({ id, listName, code, details }: ItemColumns): PickListItem {
  return { id, listName, code, ...(JSON.parse(details) as ListItemChange) };
}
