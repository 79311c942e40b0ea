import type { Field } from './fields/kinds';
import { rangeProblem } from './rules/ranges';
import type { PlainDate } from './time/instant';

/** What typed text means. Blank text is no answer, never zero. */
export type Parsed<T> = { value: T | undefined; problem?: undefined } | { problem: string };

/** A comma or a point marks decimals. `1,000` could be one or a thousand, so it is refused. */
export function parseNumber(field: Field<'number'>, typed: string): Parsed<number> {
  const text = typed.trim();
  if (text === '') return { value: undefined };
  if (/^[1-9]\d{0,2}(,\d{3})+$/.test(text)) {
    return { problem: `Enter ${text} without the comma, or with a point for decimals` };
  }
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return { problem: `${field.label} must be a number` };
  const value = Number(text.replace(',', '.'));
  const problem = rangeProblem(field, value);
  return problem === undefined ? { value } : { problem };
}

/** True once another digit could only take the value out of range, so the keypad can move on. */
export function isFullyTyped(field: Field<'number'>, digits: string): boolean {
  if (field.decimals !== undefined || !/^\d+$/.test(digits)) return false;
  return Number(digits) === 0 || Number(`${digits}0`) > field.accepted.max;
}

/** Reads the eight digits of `MMDDYYYY`. */
export function parseDate(digits: string): Parsed<PlainDate> {
  if (digits === '') return { value: undefined };
  if (!/^\d{8}$/.test(digits)) return { problem: 'Enter the date as month, day and 4-digit year' };
  const value = `${digits.slice(4)}-${digits.slice(0, 2)}-${digits.slice(2, 4)}`;
  // Date.parse rolls 30 February over into March, so the result is compared with what was typed.
  const exists = new Date(`${value}T00:00:00Z`).toJSON()?.startsWith(value);
  return exists ? { value } : { problem: 'There is no such date' };
}
