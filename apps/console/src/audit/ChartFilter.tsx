import { formatDate } from '@ems/chart';
import { CloseButton, Select, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { MAX_SEARCH_LENGTH, useChartSearch } from '../charts/queries';

const FLEX = '2 1 11rem';

export function ChosenChart({ name, onClear }: { name: string; onClear: () => void }): ReactNode {
  return (
    <TextInput
      label="Chart"
      flex={FLEX}
      readOnly
      value={name}
      rightSectionPointerEvents="all"
      rightSection={<CloseButton aria-label="Show every chart" onClick={onClear} />}
    />
  );
}

export function ChartChooser({ onChoose }: { onChoose: (chartId: string) => void }): ReactNode {
  const [text, setText] = useState('');
  const search = useChartSearch({ text }, { needsText: true });
  const charts = text.trim() === '' ? [] : (search.data ?? []);
  const isAnswered = text.trim() !== '' && search.isSuccess && !search.isFetching;
  return (
    <Select
      label="Chart"
      placeholder="Incident or patient"
      flex={FLEX}
      searchable
      maxLength={MAX_SEARCH_LENGTH}
      value={null}
      searchValue={text}
      onSearchChange={setText}
      data={charts.map(({ id, incidentNumber, patientName, startedAt }) => ({
        value: id,
        label: [incidentNumber, patientName, startedAt && formatDate(startedAt)]
          .filter(Boolean)
          .join(' · '),
      }))}
      // The server has already matched them.
      filter={({ options }) => options}
      nothingFoundMessage={isAnswered ? 'No chart matches' : 'Type to search the charts'}
      error={search.error?.message}
      onChange={(chartId) => chartId && onChoose(chartId)}
    />
  );
}
