import { isAnswered, rowGroups, toInstant, type Answer, type Field, type Row } from '@ems/chart';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type FieldValues } from 'react-hook-form';
import { tryEdit, useEditor } from '../editor/editor-context';
import { returnToEditor, type EntryGroup } from '../editor/navigation';
import { dismissToast, showFailure, showToast } from '../kit/toast';
import { useDevice } from '../shell/device-context';
import { entrySchema, formKeyOf, inputOf, type EntryInput } from './entry-input';
import { removeRow } from './remove-row';

export interface Entry {
  group: EntryGroup;
  input: EntryInput;
  /** The row being corrected, when this is not a new one. */
  original?: Row;
  /** Changes at each refused Save, to the key of the first field that is wrong. */
  refusal?: { key: string };
  set: (key: string, answer: Answer | undefined) => void;
  /** An untouched field shows no error until Save has been tried. */
  errorOf: (field: Field) => string | undefined;
  /** Calls back with the row once it passes the chart's rules. */
  check: (onValid: (row: Row) => void) => void;
  save: (row: Row) => void;
  /** Drops the input of a new row, or removes an existing one. Either can be undone. */
  discard: () => void;
}

/** The form for one row. Its input is saved as it is typed, and joins the chart only on Save. */
export function useEntry(group: EntryGroup, defaults: EntryInput = {}): Entry {
  const { clock, newId } = useDevice();
  const { open } = useEditor();
  const rowId = useLocalSearchParams<{ row?: string }>().row;
  const formKey = formKeyOf(group, rowId);
  const [{ original, start }] = useState(() => {
    const { chart, unfinishedForms } = open.snapshot();
    const existing = (chart[group] as readonly Row[]).find(({ id }) => id === rowId);
    const now = toInstant(clock.now(), clock.offsetAt(clock.now()));
    const fresh = { id: newId(), [rowGroups[group].time.key]: now, ...defaults };
    const unfinished = unfinishedForms[formKey] as EntryInput | undefined;
    return {
      original: existing,
      start: unfinished ?? (existing ? inputOf(group, existing) : fresh),
    };
  });
  const [refusal, setRefusal] = useState<Entry['refusal']>();
  const form = useForm<FieldValues, unknown, Row>({
    defaultValues: start,
    resolver: zodResolver(entrySchema(group, () => ({ ...open.snapshot(), nowMs: clock.now() }))),
  });
  const input = useWatch({ control: form.control }) as EntryInput;
  const { errors } = form.formState;
  const { trigger } = form;
  useEffect(() => {
    // An Undo from the screen below would sit over this form and change something out of sight.
    dismissToast();
    trigger().catch(showFailure);
  }, [trigger]);

  const leave = (): void => {
    open.keepForm(formKey, undefined);
    returnToEditor(open.id);
  };
  return {
    group,
    input,
    original,
    refusal,
    set(key, answer) {
      form.setValue(key, answer);
      open.keepForm(formKey, { ...form.getValues() });
      // Every field is checked again, since one value can put another right.
      trigger().catch(showFailure);
    },
    errorOf({ key }) {
      const isJudged = refusal ?? original ?? isAnswered(input[key]);
      return isJudged ? (errors[key]?.message as string | undefined) : undefined;
    },
    check(onValid) {
      const refuse = (wrong: object): void => setRefusal({ key: Object.keys(wrong)[0] ?? '' });
      form.handleSubmit(onValid, refuse)().catch(showFailure);
    },
    save(row) {
      if (tryEdit(open, { type: 'putRow', group, row })) leave();
    },
    discard() {
      const unfinished = open.snapshot().unfinishedForms[formKey];
      leave();
      if (original) removeRow(open, group, original);
      else if (unfinished) {
        const message = `Unfinished ${rowGroups[group].noun.toLowerCase()} discarded`;
        showToast({ message, undo: () => open.keepForm(formKey, unfinished) });
      }
    },
  };
}
