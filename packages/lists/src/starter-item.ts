import type { ItemUse, ListName, PickListItem, StandardCode } from '@ems/chart';

/** A pick-list item before an agency owns it. */
export type StarterItem = Omit<PickListItem, 'id' | 'active'>;

/** Charts store `code`, so it is never changed or reused. */
type Row = readonly [
  code: string,
  label: string,
  standard: StandardCode | null,
  ...synonyms: string[],
];

export const icd = (code: string): StandardCode => ({ system: 'ICD-10-CM', code });
export const rxNorm = (code: string): StandardCode => ({ system: 'RxNorm', code });
export const snomed = (code: string): StandardCode => ({ system: 'SNOMED CT', code });

export function itemsOf(listName: ListName, uses: ItemUse[], rows: Row[]): StarterItem[] {
  return rows.map(([code, label, standard, ...synonyms]) => ({
    listName,
    code,
    label,
    synonyms,
    uses,
    ...(standard && { standard }),
  }));
}
