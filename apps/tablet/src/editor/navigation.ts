import type { RowGroup } from '@ems/chart';
import { router } from 'expo-router';

/** The groups whose rows are entered in a form of their own. Each is also that form's route. */
export type EntryGroup = Exclude<RowGroup, 'marks'>;

export function openEntry(chartId: string, group: EntryGroup, rowId?: string): void {
  router.navigate({ pathname: `/chart/${chartId}/${group}`, params: rowId ? { row: rowId } : {} });
}

export function openReview(chartId: string): void {
  router.navigate(`/chart/${chartId}/review`);
}

export function returnToEditor(chartId: string): void {
  router.dismissTo(`/chart/${chartId}`);
}
