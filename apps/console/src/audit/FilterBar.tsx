import { auditActions, tabletName } from '@ems/protocol';
import { Group, NativeSelect, type ComboboxItem } from '@mantine/core';
import type { ReactNode } from 'react';
import { useAccessList } from '../access/queries';
import { DateRange } from '../kit/DateRange';
import { ChartChooser, ChosenChart } from './ChartFilter';
import type { AuditFilters } from './queries';

const actions = Object.entries(auditActions).map(([value, label]) => ({ value, label }));

interface FilterBarProps {
  filters: AuditFilters;
  /** Of the chart that is filtered by, once an entry has named it. */
  incidentNumber: string | undefined;
}

export function FilterBar({ filters, incidentNumber }: FilterBarProps): ReactNode {
  const { users = [], tablets = [] } = useAccessList().data ?? {};

  function select(
    key: keyof AuditFilters['values'],
    label: string,
    known: ComboboxItem[],
  ): ReactNode {
    const value = filters.values[key] ?? '';
    // A filter that came from a link must show even when it is none of the choices.
    const isListed = value === '' || known.some((choice) => choice.value === value);
    return (
      <NativeSelect
        label={label}
        flex="1 1 10rem"
        data={[{ value: '', label: 'Any' }, ...known, ...(isListed ? [] : [value])]}
        value={value}
        onChange={(event) => filters.set(key, event.currentTarget.value)}
      />
    );
  }

  const userChoices = users.map(({ id, displayName }) => ({ value: id, label: displayName }));
  const tabletChoices = tablets.map(({ id }) => ({ value: id, label: tabletName(id) }));
  return (
    <Group role="search" align="start" gap="xs">
      {select('action', 'Action', actions)}
      {select('userId', 'User', userChoices)}
      {select('deviceId', 'Tablet', tabletChoices)}
      {filters.values.chartId ? (
        <ChosenChart
          name={incidentNumber ?? 'One chart'}
          onClear={() => filters.set('chartId', undefined)}
        />
      ) : (
        <ChartChooser onChoose={(chartId) => filters.set('chartId', chartId)} />
      )}
      <DateRange filters={filters} />
    </Group>
  );
}
