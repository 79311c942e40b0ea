import { enteredValue } from '../answer';
import type { Slot } from '../chart';
import type { Field, Range } from '../fields/kinds';
import { withUnit } from '../format';
import { errorAt, type Issue } from './issue';

const isWithin = (value: number, { min, max }: Range): boolean => value >= min && value <= max;

export function rangeProblem(field: Field<'number'>, value: number): string | undefined {
  const { label, accepted, unit, decimals = 0 } = field;
  if (!isWithin(value, accepted)) {
    return `${label} must be from ${accepted.min} to ${withUnit(String(accepted.max), unit)}`;
  }
  if (Number(value.toFixed(decimals)) === value) return undefined;
  return decimals === 0
    ? `${label} must be a whole number`
    : `${label} takes at most ${decimals} decimals`;
}

/** True for a value that is allowed but that the crew is asked to confirm. */
export function isImplausible(field: Field<'number'>, value: number): boolean {
  return field.plausible !== undefined && !isWithin(value, field.plausible);
}

export function checkRange(slot: Slot): Issue[] {
  const value = enteredValue(slot.answer);
  if (slot.field.kind !== 'number' || typeof value !== 'number') return [];
  const problem = rangeProblem(slot.field, value);
  return problem === undefined ? [] : [errorAt([slot], 'out-of-range', problem)];
}
