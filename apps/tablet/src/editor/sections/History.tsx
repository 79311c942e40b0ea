import { fields } from '@ems/chart';
import type { ReactNode } from 'react';
import { Field } from '../../fields/Field';
import { Key } from '../../kit/Key';
import { Row } from '../../kit/layout';
import { tryEdit, useChart, useEditor } from '../editor-context';

const { history } = fields;

export function History(): ReactNode {
  const isEditable = useChart((snapshot) => snapshot.isEditable);
  return (
    <>
      <Field of={history.allergies}>
        <Nkda />
      </Field>
      {!isEditable && <Field of={history.nkda} />}
      <Row least={340}>
        <Field of={history.otherAllergies} />
        <Field of={history.unlistedAllergies} />
      </Row>
      <Row least={340}>
        <Field of={history.conditions} />
        <Field of={history.otherHistory} />
      </Row>
      <Row least={340}>
        <Field of={history.homeMeds} />
        <Field of={history.otherHomeMeds} />
      </Row>
    </>
  );
}

/** Offered only while no drug allergy is listed, so that one tap can never erase an allergy. */
function Nkda(): ReactNode {
  const { open } = useEditor();
  const isOn = useChart(({ chart }) => chart.history.nkda === true);
  return (
    <Key
      once
      role="checkbox"
      label="NKDA"
      name={history.nkda.label}
      isOn={isOn}
      onPress={() =>
        tryEdit(open, { type: 'answer', field: history.nkda, answer: isOn ? undefined : true })
      }
    />
  );
}
