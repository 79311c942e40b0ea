import { rowGroups, type Row, type RowGroup } from '@ems/chart';
import type { OpenChart } from '@ems/device';
import { tryEdit } from '../editor/editor-context';
import { showToast } from '../kit/toast';

export function removeRow(open: OpenChart, group: RowGroup, row: Row): void {
  if (!tryEdit(open, { type: 'removeRow', group, rowId: row.id })) return;
  showToast({
    message: `${rowGroups[group].noun} removed`,
    undo: () => tryEdit(open, { type: 'putRow', group, row }),
  });
}
