import {
  absenceLabels,
  isAbsence,
  isAnswered,
  isQualified,
  qualifiers,
  valueOf,
  type Answer,
  type Value,
} from './answer';
import { patientAge } from './calculations';
import type { Chart, Patient, Row } from './chart';
import { fields } from './fields';
import type { Field } from './fields/kinds';
import type { Terms } from './pick-lists';
import { labelOf } from './terms';
import { formatDate, formatDateTime } from './time/instant';

/** An answer as people read it, on the tablet and in the report. Empty when not answered. */
export function formatAnswer(field: Field, answer: Answer | undefined, terms: Terms): string {
  if (answer === undefined) return '';
  if (isAbsence(answer)) return absenceLabels[answer.absent];
  if (!isQualified(answer)) return formatValue(field, answer, terms);
  const note = [qualifiers[answer.qualifier].label.toLowerCase(), answer.reason].filter(Boolean);
  return `${formatValue(field, answer.value, terms)}, ${note.join(': ')}`;
}

function formatValue(field: Field, value: Value, terms: Terms): string {
  switch (field.kind) {
    case 'number':
      return withUnit(String(value), field.unit);
    case 'instant':
      return formatDateTime(String(value));
    case 'date':
      return formatDate(String(value));
    case 'flag':
      return value ? 'Yes' : 'No';
    case 'choice':
      return field.choices.find((option) => option.value === value)?.label ?? String(value);
    case 'pick':
    case 'picks':
      // Labels contain commas, as in "STEMI, anterior".
      return [value]
        .flat()
        .map((code) => labelOf(terms, field.source, String(code)))
        .join('; ');
    case 'text':
    case 'image':
      return String(value);
  }
}

export function withUnit(amount: string, unit: string | undefined): string {
  if (unit === undefined) return amount;
  return /^[%/]/.test(unit) ? `${amount}${unit}` : `${amount} ${unit}`;
}

/** `0.5 mg IV`: a leading zero, no trailing zero, and a space before the unit. */
export function formatDose({ dose, unit, route }: Row<'medications'>): string {
  const declared = fields.medications;
  return [
    formatAnswer(declared.dose, dose, {}),
    formatAnswer(declared.unit, unit, {}),
    formatAnswer(declared.route, route, {}),
  ]
    .filter(Boolean)
    .join(' ');
}

/** `Examplesen, Walter`; empty when neither name is known. */
export function formatPatientName({ firstName, lastName }: Patient): string {
  return [lastName?.trim(), firstName?.trim()].filter(Boolean).join(', ');
}

export function formatAge(chart: Chart): string {
  const age = patientAge(chart);
  if (!age) return '';
  if (age.years === 0) return 'under 1 y';
  return `${age.estimated ? 'about ' : ''}${age.years} y`;
}

export interface AllergySummary {
  text: string;
  hasAllergy: boolean;
}

/** Every allergy in one line. It never lets an unanswered question read as "none". */
export function summarizeAllergies({ history, terms }: Chart): AllergySummary {
  const codes = [history.allergies, history.otherAllergies].flatMap(
    (answer) => valueOf<readonly string[]>(answer) ?? [],
  );
  const named = codes.map((code) => labelOf(terms, 'allergy', code));
  if (isAnswered(history.unlistedAllergies)) named.push(history.unlistedAllergies.trim());
  const drugNote = history.nkda
    ? ['NKDA']
    : isAbsence(history.allergies)
      ? ['Drug allergies unknown']
      : [];
  const text = [...named, ...drugNote].join('; ');
  return { text: text || 'Allergies not recorded', hasAllergy: named.length > 0 };
}
