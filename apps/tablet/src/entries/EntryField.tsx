import type { Field } from '@ems/chart';
import type { ReactNode } from 'react';
import { Control } from '../fields/Control';
import { Labelled } from '../kit/Labelled';
import type { Entry } from './use-entry';

/** One question of a row's form. */
export function EntryField({ entry, of: field }: { entry: Entry; of: Field }): ReactNode {
  const error = entry.errorOf(field);
  return (
    <Labelled
      label={field.label}
      error={error}
      isSought={error !== undefined && entry.refusal?.key === field.key}
    >
      <Control
        field={field}
        answer={entry.input[field.key]}
        onChange={(answer) => entry.set(field.key, answer)}
        isInvalid={error !== undefined}
      />
    </Labelled>
  );
}
