import { isAbsence, isAnswered, type Answer } from './answer';
import type { Chart, Row } from './chart';
import { fields } from './fields';
import type { Field, RowGroup } from './fields/kinds';
import type { TermLookup } from './pick-lists';
import { withoutDroppedTerms, withTerms } from './terms';
import type { Instant } from './time/instant';

/** Every change to a chart is one of these commands. */
export type Edit =
  | { type: 'answer'; field: Field; answer: Answer | undefined }
  | { type: 'putRow'; group: RowGroup; row: Row }
  | { type: 'removeRow'; group: RowGroup; rowId: string };

export interface EditContext {
  now: Instant;
  lookUp: TermLookup;
}

type Origin = Pick<Chart, 'id' | 'agencyId' | 'authorId' | 'unitId' | 'crewIds' | 'emergency'>;

export function newChart(origin: Origin, { now, lookUp }: EditContext): Chart {
  const blank: Chart = {
    ...origin,
    createdAt: now,
    updatedAt: now,
    patient: {},
    history: {},
    vitals: [],
    interventions: [],
    medications: [],
    signatures: [],
    marks: [],
    terms: {},
  };
  return withTerms(blank, lookUp);
}

/** Returns a new chart that shares every part the edit did not touch. */
export function applyEdit(chart: Chart, edit: Edit, { now, lookUp }: EditContext): Chart {
  const changed = withTerms(withoutDroppedTerms(chart, change(chart, edit)), lookUp);
  const isSigning = edit.type !== 'answer' && edit.group === 'signatures';
  return { ...changed, updatedAt: now, ...(!isSigning && { contentEditedAt: now }) };
}

/** Sets one answer on a row, a group or the chart. Clearing it removes the key. */
export function withAnswer<H extends object>(
  holder: H,
  { key }: Pick<Field, 'key'>,
  answer: Answer | undefined,
): H {
  const { [key]: _replaced, ...others } = holder as Record<string, unknown>;
  // Text of only spaces stays, since more may be about to be typed.
  const isKept = isAnswered(answer) || (typeof answer === 'string' && answer !== '');
  return (isKept ? { ...holder, [key]: answer } : others) as H;
}

function change(chart: Chart, edit: Edit): Chart {
  if (edit.type === 'answer') return answered(chart, edit.field, edit.answer);
  const rows: readonly Row[] = chart[edit.group];
  if (edit.type === 'removeRow') {
    return { ...chart, [edit.group]: rows.filter((row) => row.id !== edit.rowId) };
  }
  // Rows are matched by id, so a double tap on Save makes one entry.
  const isNew = !rows.some((row) => row.id === edit.row.id);
  const replaced = rows.map((row) => (row.id === edit.row.id ? edit.row : row));
  return { ...chart, [edit.group]: isNew ? [...rows, edit.row] : replaced };
}

function answered(chart: Chart, field: Field, answer: Answer | undefined): Chart {
  if (!field.group) return withAnswer(chart, field, answer);
  let group = withAnswer(chart[field.group], field, answer);
  // An allergy that comes to light overrides NKDA. The reverse never erases an allergy.
  if (field === fields.history.allergies && isAnswered(answer)) {
    group = withAnswer(group, fields.history.nkda, undefined);
  }
  if (field === fields.history.nkda && answer === true && isAbsence(chart.history.allergies)) {
    group = withAnswer(group, fields.history.allergies, undefined);
  }
  return { ...chart, [field.group]: group };
}
