import {
  absenceLabels,
  answerIn,
  enteredValue,
  isAbsence,
  isFullyTyped,
  isImplausible,
  type AbsentReason,
  type Field,
  type Row,
} from '@ems/chart';
import { useState, type ReactNode } from 'react';
import { ConfirmValues, type UnusualValue } from '../fields/ConfirmValues';
import { appendTyped, Keypad } from '../keypad/Keypad';
import { NumberTile } from './NumberTile';
import type { Entry } from './use-entry';

type NumberField = Field<'number'>;

interface Cursor {
  position: number;
  /** Just arrived, so the next digit starts the value afresh. */
  isFresh: boolean;
}

interface NumberEntry {
  tile: (field: NumberField, shown?: { label?: string; unit?: string }) => ReactNode;
  keypad: ReactNode;

  /** What is wrong with the numbers, each message once. */
  errors: string[];
}

/** Steers one keypad through a form's numbers, in order, and saves the form from its corner key. */
export function useNumberEntry(entry: Entry, order: readonly NumberField[]): NumberEntry {
  const [cursor, setCursor] = useState<Cursor>({ position: 0, isFresh: true });
  const [doubted, setDoubted] = useState<{ row: Row; values: UnusualValue[] }>();
  const active = order[cursor.position] as NumberField;
  const moveTo = (position: number): void => setCursor({ position, isFresh: true });
  const typedIn = ({ key }: NumberField): string => {
    const answer = entry.input[key];
    return String(enteredValue(answer) ?? '');
  };
  const write = (typed: string, moveOn: boolean): void => {
    entry.set(active.key, typed);
    if (moveOn && cursor.position + 1 < order.length) moveTo(cursor.position + 1);
    else setCursor({ ...cursor, isFresh: false });
  };
  const type = (character: string): void => {
    const typed = appendTyped(cursor.isFresh ? '' : typedIn(active), character);
    // A value out of range holds the cursor, so that the digits after it do not land elsewhere.
    write(typed, isFullyTyped(active, typed) && Number(typed) <= active.accepted.max);
  };
  const erase = (): void => {
    const previous = order[cursor.position - 1];
    if (entry.input[active.key] || !previous) return write(typedIn(active).slice(0, -1), false);
    entry.set(previous.key, typedIn(previous).slice(0, -1));
    setCursor({ position: cursor.position - 1, isFresh: false });
  };
  const markAbsent = (absent: AbsentReason): void => {
    entry.set(active.key, { absent });
    moveTo(Math.min(cursor.position + 1, order.length - 1));
  };
  const saveOrAsk = (row: Row): void => {
    const values = order.flatMap((field) => {
      const value = answerIn(row, field);
      const isNew = value !== (entry.original && answerIn(entry.original, field));
      return typeof value === 'number' && isNew && isImplausible(field, value)
        ? [{ field, value }]
        : [];
    });
    if (values.length === 0) entry.save(row);
    else setDoubted({ row, values });
  };
  const save = (): void => {
    moveTo(cursor.position);
    entry.check(saveOrAsk);
  };

  // Half of a number, such as the 8 of a glucose of 85, is not yet wrong.
  const isHushed =
    !cursor.isFresh && (active.decimals !== undefined || !isFullyTyped(active, typedIn(active)));
  const errorOf = (field: NumberField): string | undefined => {
    const error = entry.errorOf(field);
    return isHushed && error === entry.errorOf(active) ? undefined : error;
  };

  return {
    errors: [...new Set(order.flatMap((field) => errorOf(field) ?? []))],
    tile: (field, { label = field.label, unit = field.unit } = {}) => {
      const answer = entry.input[field.key];
      return (
        <NumberTile
          field={field}
          label={label}
          unit={unit}
          text={isAbsence(answer) ? absenceLabels[answer.absent] : typedIn(field)}
          isActive={field === active}
          isInvalid={errorOf(field) !== undefined}
          onPress={() => moveTo(order.indexOf(field))}
        />
      );
    },
    keypad: (
      <>
        <Keypad
          hasDecimals={active.decimals !== undefined}
          onType={type}
          onErase={erase}
          side={active.absences?.map((absent) => ({
            label: absenceLabels[absent],
            onPress: () => markAbsent(absent),
          }))}
          onNext={order.length > 1 ? () => moveTo((cursor.position + 1) % order.length) : undefined}
          main={{ label: 'Save', onPress: save }}
        />
        {doubted && (
          <ConfirmValues
            values={doubted.values}
            onConfirm={() => {
              setDoubted(undefined);
              entry.save(doubted.row);
            }}
            onChange={() => {
              setDoubted(undefined);
              moveTo(order.findIndex((field) => field === doubted.values[0]?.field));
            }}
          />
        )}
      </>
    ),
  };
}
