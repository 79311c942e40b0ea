import { chartOfUpload, type ChartVersion, type ChartView } from '@ems/protocol';
import { compareCharts, type Difference } from '@ems/report';
import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../kit/DataTable';
import { Empty } from '../kit/states';
import classes from './chart.module.css';
import { Report } from './Report';

const notRecorded = (
  <Text span c="dimmed" fs="italic">
    Not recorded
  </Text>
);

const columns: Column<Difference>[] = [
  { heading: 'Field', kind: 'title', cell: ({ label }) => label },
  { heading: 'Current', cell: ({ first }) => first ?? notRecorded },
  { heading: 'Held copy', cell: ({ second }) => second ?? notRecorded },
];

function Heading({ children }: { children: ReactNode }): ReactNode {
  return (
    <Title order={2} size="1.125rem" mb={6} className="screen-only">
      {children}
    </Title>
  );
}

interface ComparisonProps {
  view: ChartView;
  copy: ChartVersion;
  copyName: string;
}

export function Comparison({ view, copy, copyName }: ComparisonProps): ReactNode {
  const differences = compareCharts(chartOfUpload(view), chartOfUpload(copy));
  return (
    <>
      <Stack gap={0} className="screen-only">
        <Heading>What differs</Heading>
        {differences.length > 0 ? (
          <DataTable
            label="What differs"
            columns={columns}
            rows={differences}
            keyOf={({ path }) => path}
          />
        ) : (
          <Empty
            title="No answer differs"
            advice="The current version says all that this copy does."
          />
        )}
      </Stack>
      <div className={classes.pair}>
        <div>
          <Heading>Current</Heading>
          <Report version={view} name={`Revision ${view.serverRev}`} />
        </div>
        <div style={{ breakBefore: 'page' }}>
          <Heading>{copyName}</Heading>
          <Report version={copy} name={copyName} isHeldCopy />
        </div>
      </div>
    </>
  );
}
