import { isAnswered } from '../answer';
import { answerIn, type Chart, type Slot } from '../chart';
import type { Field } from '../fields/kinds';
import { dispositionMeaning } from '../terms';
import { errorAt, type Issue } from './issue';

/** What the agency asks of a chart, beyond the fixed rules. */
export interface Policy {
  /** Field names such as `patient.dob`. Names that this version does not know are passed over. */
  requiredFields: readonly string[];
}

/** Patient contact is assumed until a disposition denies it; transport only once one says so. */
function happened(chart: Chart, event: NonNullable<Field['needs']>): boolean {
  return dispositionMeaning(chart)?.[event] ?? event === 'patientContact';
}

/** False where answering would mean inventing something, such as a patient on a cancelled call. */
export function appliesToCall(field: Field, chart: Chart): boolean {
  const isAboutPatient = field.group === 'patient' || field.group === 'history';
  const needs = isAboutPatient ? 'patientContact' : field.needs;
  return needs === undefined || happened(chart, needs);
}

function isRequired(field: Field, chart: Chart, policy: Policy): boolean {
  const isAskedFor = field.required === true || policy.requiredFields.includes(field.name);
  return isAskedFor && field.kind !== 'image' && appliesToCall(field, chart);
}

export function checkAnswered(slot: Slot, chart: Chart, policy: Policy): Issue[] {
  const { field, holder, answer } = slot;
  if (isAnswered(answer) || !isRequired(field, chart, policy)) return [];
  const alternative = field.orElse ? answerIn(holder, { key: field.orElse }) : undefined;
  if (isAnswered(alternative) && alternative !== false) return [];
  return [errorAt([slot], 'missing', missingMessage(field))];
}

function missingMessage({ kind, label, group }: Field): string {
  if (kind === 'flag') return `An answer to "${label}" is required`;
  if (kind === 'instant' && !group) return `${label} time is required`;
  return `${label} ${label.endsWith('s') ? 'are' : 'is'} required`;
}

function missingRow(group: 'vitals' | 'signatures', message: string): Issue {
  return { code: 'missing', severity: 'error', section: group, paths: [group], message };
}

export function checkHasVitals(chart: Chart): Issue[] {
  if (chart.vitals.length > 0 || !happened(chart, 'patientContact')) return [];
  return [missingRow('vitals', 'At least one vital set')];
}

export function checkProviderSigned(chart: Chart): Issue[] {
  if (chart.signatures.some((signature) => signature.role === 'provider')) return [];
  return [missingRow('signatures', 'Provider signature is required')];
}
