import { chartPageSchema, chartViewSchema } from '@ems/protocol';
import type { ChartRow, ChartSearch, ChartView } from '@ems/protocol';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { request } from '../api/request';

export const MAX_SEARCH_LENGTH = 200;
const TYPING_PAUSE_MS = 200;

/** Waits for a pause in typing, because each search is an entry in the audit trail. */
export function useChartSearch(
  { text: typed = '', from, to }: ChartSearch,
  { needsText = false } = {},
): UseInfiniteQueryResult<ChartRow[]> {
  const [text] = useDebouncedValue(typed.trim(), TYPING_PAUSE_MS);
  return useInfiniteQuery({
    queryKey: ['charts', { text, from, to }],
    queryFn: ({ pageParam: after }) =>
      request(chartPageSchema, 'POST', '/charts/search', { text, from, to, after }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.charts),
    placeholderData: keepPreviousData,
    enabled: !needsText || text !== '',
    staleTime: 30_000,
  });
}

/** Fetched once each time it is opened, so that the audit trail matches what was read. */
export function useChart(id: string): UseQueryResult<ChartView> {
  return useQuery({
    queryKey: ['chart', id],
    queryFn: () => request(chartViewSchema, 'GET', `/charts/${encodeURIComponent(id)}`),
    staleTime: Infinity,
    gcTime: 0,
  });
}
