import { answerOf, formatAnswer, type Field as Declared, type Issue } from '@ems/chart';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { tryEdit, useChart, useEditor } from '../editor/editor-context';
import { Labelled } from '../kit/Labelled';
import { Panel } from '../kit/layout';
import { Text } from '../kit/Text';
import { Control } from './Control';

/** One question of the chart, saved as it is answered. */
export function Field({ of: field, children }: { of: Declared; children?: ReactNode }): ReactNode {
  const { open, place } = useEditor();
  const { hasReviewed, soughtPath } = useSnapshot(place);
  const answer = useChart(({ chart }) => answerOf(chart, field));
  const isEditable = useChart((snapshot) => snapshot.isEditable);
  const issueOf = (issues: readonly Issue[]): Issue | undefined =>
    issues.find(({ paths }) => paths.includes(field.name));
  const message = useChart(({ issues }) => issueOf(issues)?.message);
  const isMissing = useChart(({ issues }) => issueOf(issues)?.code === 'missing');
  if (!isEditable) return <ReadOnlyField field={field} />;

  const error = isMissing && !hasReviewed ? undefined : message;
  const isSought = soughtPath === field.name && error !== undefined;
  return (
    <Labelled label={field.label} isWanted={isMissing} error={error} isSought={isSought}>
      <Control
        field={field}
        answer={answer}
        onChange={(changed) => tryEdit(open, { type: 'answer', field, answer: changed })}
        isInvalid={error !== undefined}
        isSought={isSought}
      >
        {children}
      </Control>
    </Labelled>
  );
}

function ReadOnlyField({ field }: { field: Declared }): ReactNode {
  const text = useChart(({ chart }) => formatAnswer(field, answerOf(chart, field), chart.terms));
  return (
    <Labelled label={field.label}>
      <Panel>
        <Text tone={text ? 'ink' : 'softInk'}>{text || 'Not recorded'}</Text>
      </Panel>
    </Labelled>
  );
}
