import { fields } from '@ems/chart';
import type { ReactNode } from 'react';
import { useChart } from '../editor/editor-context';
import { EntryField } from '../entries/EntryField';
import { EntryHeading, EntryScreen, SaveFooter } from '../entries/EntryScreen';
import { useEntry } from '../entries/use-entry';
import { Row } from '../kit/layout';
import { Pane } from '../kit/Pane';

const TITLE = 'Intervention done';
const { code, success, performedAt, performerId, notes } = fields.interventions;

export function InterventionEntry(): ReactNode {
  const entry = useEntry('interventions', { performerId: useChart(({ chart }) => chart.authorId) });
  return (
    <EntryScreen title={TITLE}>
      <Pane>
        <EntryHeading title={TITLE} entry={entry} />
        <EntryField entry={entry} of={code} />
        <Row least={340}>
          <EntryField entry={entry} of={success} />
          <EntryField entry={entry} of={performedAt} />
        </Row>
        <EntryField entry={entry} of={performerId} />
        <EntryField entry={entry} of={notes} />
      </Pane>
      <SaveFooter entry={entry} />
    </EntryScreen>
  );
}
