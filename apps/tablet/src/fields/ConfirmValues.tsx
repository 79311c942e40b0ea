import { formatAnswer, type Field } from '@ems/chart';
import type { ReactNode } from 'react';
import { Prompt } from '../kit/Dialog';

export interface UnusualValue {
  field: Field<'number'>;
  value: number;
}

interface Props {
  values: readonly UnusualValue[];
  onConfirm: () => void;
  onChange: () => void;
}

/** An implausible value may be a slip or may be the emergency, so it is questioned, not refused. */
export function ConfirmValues({ values, onConfirm, onChange }: Props): ReactNode {
  const listed = values.map(
    ({ field, value }) => `${field.label} ${formatAnswer(field, value, {})}`,
  );
  return (
    <Prompt
      title="Confirm value"
      message={`${listed.join(', ')} ${values.length > 1 ? 'are' : 'is'} unusual. Is that what you measured?`}
      confirm={{ label: 'Confirm', look: 'primary', onPress: onConfirm }}
      cancelLabel="Change it"
      onCancel={onChange}
    />
  );
}
