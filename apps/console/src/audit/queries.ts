import { auditPageSchema, auditSearchSchema, type AuditEntry } from '@ems/protocol';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { request } from '../api/request';
import type { AddressFilters } from '../kit/address-filters';
import { dateRangeSchemas } from '../kit/DateRange';
import { startOfDay } from '../kit/local-time';

const { action, userId, chartId, deviceId } = auditSearchSchema.shape;
export const auditFilterSchemas = { action, userId, chartId, deviceId, ...dateRangeSchemas };

export type AuditFilters = AddressFilters<keyof typeof auditFilterSchemas>;

export function useAuditTrail(
  values: AuditFilters['values'],
): UseInfiniteQueryResult<AuditEntry[]> {
  const { from, to } = values;
  const search = { ...values, from: from && startOfDay(from), to: to && startOfDay(to, 1) };
  return useInfiniteQuery({
    queryKey: ['audit', search],
    queryFn: ({ pageParam: after }) =>
      request(auditPageSchema, 'POST', '/audit/search', { ...search, after }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
