import type { RowGroup } from '@ems/chart';
import type { ReactNode } from 'react';
import { useChart } from '../editor/editor-context';
import { ErrorText } from '../kit/Status';

/** A saved row can still go wrong, as when the agency starts to require one of its fields. */
export function RowErrors({ group, rowId }: { group: RowGroup; rowId: string }): ReactNode {
  const messages = useChart(({ issues }) =>
    issues
      .filter(({ paths }) => paths[0]?.startsWith(`${group}.${rowId}.`))
      .map(({ message }) => message)
      .join('. '),
  );
  return <ErrorText message={messages || undefined} />;
}
