import { enteredValue } from '../answer';
import { answerOf, type Chart, type Slot } from '../chart';
import { callTimes } from '../fields/call';
import { MINUTE_MS } from '../time/instant';
import { errorAt, type Issue } from './issue';

export const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

/** Each recorded time against the one recorded before it, so a gap hides nothing. */
export function checkTimeOrder(chart: Chart): Issue[] {
  const recorded = callTimes.flatMap((field) => {
    const time = enteredValue(answerOf(chart, field));
    return typeof time === 'string' ? [{ field, ms: Date.parse(time) }] : [];
  });
  return recorded.flatMap((later, position) => {
    const earlier = recorded[position - 1];
    if (!earlier || earlier.ms <= later.ms) return [];
    const message = `${later.field.label} cannot be earlier than ${earlier.field.label}`;
    return [errorAt([later, earlier], 'time-order', message)];
  });
}

export function checkNotInFuture(slot: Slot, nowMs: number): Issue[] {
  const time = enteredValue(slot.answer);
  if (slot.field.kind !== 'instant' || typeof time !== 'string') return [];
  if (Date.parse(time) <= nowMs + FUTURE_TOLERANCE_MS) return [];
  const message = `${slot.field.label} is more than 5 minutes in the future`;
  return [errorAt([slot], 'future-time', message)];
}
