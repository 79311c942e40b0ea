import type { ChartView } from '@ems/protocol';
import { Alert, Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useLocation, useParams, useSearchParams } from 'react-router';
import { isRefusal } from '../api/request';
import { Page } from '../kit/Page';
import { Loaded } from '../kit/states';
import { useSession } from '../session/session';
import { NotFoundPage } from '../shell/dead-ends';
import classes from './chart.module.css';
import { Comparison } from './Comparison';
import { useChart } from './queries';
import { describeUpload, Report } from './Report';

export function ChartPage(): ReactNode {
  const { chartId = '' } = useParams();
  const query = useChart(chartId);
  const isAdmin = useSession().user.role === 'admin';
  const { listFilters = '' } = (useLocation().state ?? {}) as { listFilters?: string };
  const copyNumber = Number(useSearchParams()[0].get('copy'));
  const copy = query.data?.heldCopies[copyNumber - 1];
  if (isRefusal(query.error, 404) || isRefusal(query.error, 400)) return <NotFoundPage />;

  const actions = (
    <>
      <Button component={Link} to={`/charts${listFilters}`} variant="default">
        All charts
      </Button>
      {isAdmin && (
        <Button component={Link} to={`/audit?chartId=${chartId}&action=view`} variant="default">
          Who read this
        </Button>
      )}
      {query.data && <Button onClick={() => print()}>{copy ? 'Print both' : 'Print'}</Button>}
    </>
  );

  return (
    <div className={copy ? undefined : classes.single}>
      <Page title="Chart" actions={actions}>
        <Loaded what="the chart" query={query}>
          {(view) => (
            <>
              <Text c="dimmed" className="screen-only">
                Revision {view.serverRev}, {describeUpload(view)}
              </Text>
              <HeldCopies view={view} openNumber={copyNumber} />
              {copy ? (
                <Comparison view={view} copy={copy} copyName={`Held copy ${copyNumber}`} />
              ) : (
                <Report version={view} name={`Revision ${view.serverRev}`} />
              )}
            </>
          )}
        </Loaded>
      </Page>
    </div>
  );
}

function HeldCopies({ view, openNumber }: { view: ChartView; openNumber: number }): ReactNode {
  const { state } = useLocation();
  if (view.heldCopies.length === 0) return null;
  return (
    <Alert color="yellow" title="Another version of this chart is held" className="screen-only">
      A tablet sent this chart after the stored one had changed. The stored one stays current, and
      what the tablet sent is kept beside it.
      {view.heldCopies.map((copy, index) => {
        const number = index + 1;
        const isOpen = number === openNumber;
        return (
          <Group key={number} mt="xs" gap="xs" justify="space-between">
            <span>
              <b>Held copy {number}</b>, {describeUpload(copy)}
            </span>
            <Button
              component={Link}
              to={{ search: isOpen ? '' : `copy=${number}` }}
              state={state}
              replace
              variant="default"
            >
              {isOpen ? 'Close comparison' : `Compare copy ${number}`}
            </Button>
          </Group>
        );
      })}
    </Alert>
  );
}
