import { valueOf } from './answer';
import type { Chart, VitalSet } from './chart';
import { localDate, type PlainDate } from './time/instant';

/** Undefined until eye, verbal and motor all have a score. */
export function gcsTotal(set: Pick<VitalSet, 'gcsE' | 'gcsV' | 'gcsM'>): number | undefined {
  const [eye, verbal, motor] = [set.gcsE, set.gcsV, set.gcsM].map((part) => valueOf<number>(part));
  if (eye === undefined || verbal === undefined || motor === undefined) return undefined;
  return eye + verbal + motor;
}

/** Completed years. Someone born on 29 February turns a year older on 1 March in other years. */
export function yearsBetween(dob: PlainDate, on: PlainDate): number {
  const hadBirthday = on.slice(5) >= dob.slice(5);
  return Number(on.slice(0, 4)) - Number(dob.slice(0, 4)) - (hadBirthday ? 0 : 1);
}

/** The local date of patient contact or, until that is recorded, of the call. */
export function dateOfCare(chart: Chart): PlainDate | undefined {
  const instant = chart.patientContactAt ?? callStartedAt(chart);
  return instant === undefined ? undefined : localDate(instant);
}

/** The time by which a chart is listed: its first recorded call time, else when it was begun. */
export function callStartedAt(chart: Chart): string | undefined {
  return (
    chart.callReceivedAt ??
    chart.enRouteAt ??
    chart.onSceneAt ??
    chart.patientContactAt ??
    chart.createdAt
  );
}

export interface Age {
  years: number;
  estimated: boolean;
}

export function patientAge(chart: Chart): Age | undefined {
  const { dob, ageYears } = chart.patient;
  if (dob === undefined) {
    return ageYears === undefined ? undefined : { years: ageYears, estimated: true };
  }
  const on = dateOfCare(chart);
  return on === undefined || on < dob
    ? undefined
    : { years: yearsBetween(dob, on), estimated: false };
}
