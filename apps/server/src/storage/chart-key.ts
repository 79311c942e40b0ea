import { sql, type RawBuilder } from 'kysely';
import type { ChartKey } from './tables';

/** Picks one chart's rows in any table. An id means nothing without its agency. */
export function isOfChart({ agencyId, chartId }: ChartKey): RawBuilder<boolean> {
  return sql<boolean>`"agencyId" = ${agencyId} and "chartId" = ${chartId}`;
}
