import { formatDateTime } from '@ems/chart';
import type { ChartRow } from '@ems/protocol';
import { Anchor, Button, Group, TextInput } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import { Link, useLocation } from 'react-router';
import { useAddressFilters } from '../kit/address-filters';
import { DataTable, rowLinkClass, type Column } from '../kit/DataTable';
import { DateRange, dateRangeSchemas } from '../kit/DateRange';
import { Page } from '../kit/Page';
import { ShowMore } from '../kit/ShowMore';
import { Empty, Loaded } from '../kit/states';
import { MAX_SEARCH_LENGTH, useChartSearch } from './queries';
import { useSearchText } from './search-text';

function ChartLink({ row }: { row: ChartRow }): ReactNode {
  const state = { listFilters: useLocation().search };
  return (
    <Anchor component={Link} to={`/charts/${row.id}`} state={state} className={rowLinkClass}>
      {row.incidentNumber}
    </Anchor>
  );
}

const columns: Column<ChartRow>[] = [
  { heading: 'Incident', kind: 'title', cell: (row) => <ChartLink row={row} /> },
  {
    heading: 'Call',
    kind: 'tight',
    cell: (row) => row.startedAt && formatDateTime(row.startedAt),
  },
  { heading: 'Patient', cell: (row) => row.patientName },
  { heading: 'Chief complaint', cell: (row) => row.chiefComplaint },
  { heading: 'Disposition', cell: (row) => row.disposition },
  { heading: 'Unit', cell: (row) => row.unit },
  { heading: 'Author', cell: (row) => row.author },
];

function stepIntoResults(event: KeyboardEvent): void {
  if (event.key !== 'ArrowDown') return;
  event.preventDefault();
  document.querySelector<HTMLElement>('tbody a')?.focus();
}

export function ChartsPage(): ReactNode {
  const [text, setText] = useSearchText();
  const dates = useAddressFilters(dateRangeSchemas);
  const search = useChartSearch({ text, ...dates.values });
  const searchBox = useRef<HTMLInputElement>(null);
  useHotkeys([['/', () => searchBox.current?.select()]]);

  const isFiltered = text !== '' || Object.keys(dates.values).length > 0;
  const clear = (): void => {
    setText('');
    dates.clear();
  };
  const actions = (
    <>
      {isFiltered && (
        <Button variant="default" onClick={clear}>
          Clear search
        </Button>
      )}
      <Button variant="default" onClick={() => void search.refetch()}>
        Refresh
      </Button>
    </>
  );

  return (
    <Page title="Charts" actions={actions}>
      <Group role="search" align="start" gap="xs">
        <TextInput
          ref={searchBox}
          type="search"
          label="Search"
          placeholder="Incident number, patient or chief complaint"
          autoComplete="off"
          spellCheck={false}
          aria-keyshortcuts="/"
          maxLength={MAX_SEARCH_LENGTH}
          flex="20 1 22rem"
          value={text}
          onChange={(event) => setText(event.currentTarget.value)}
          onKeyDown={stepIntoResults}
        />
        <DateRange filters={dates} />
      </Group>
      <Loaded what="the charts" query={search}>
        {(rows) =>
          rows.length > 0 ? (
            <>
              <DataTable
                label="Charts"
                columns={columns}
                rows={rows}
                keyOf={(row) => row.id}
                isStale={search.isRefetching}
              />
              <ShowMore shown={rows.length} query={search} />
            </>
          ) : isFiltered ? (
            <Empty
              title="No chart matches"
              advice="Type only the start of a word, use fewer words, or widen the dates."
            />
          ) : (
            <Empty
              title="No charts yet"
              advice="A chart appears here once a crew marks it complete and the tablet has a connection."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
