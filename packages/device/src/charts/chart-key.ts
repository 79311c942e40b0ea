import type { SqlValue } from '../platform';
import type { Sql } from '../store/store';

/** The same chart id in two agencies is two unrelated charts. */
export interface ChartKey {
  agencyId: string;
  chartId: string;
}

export const BY_KEY = 'agencyId = ? AND chartId = ?';

export const keyValues = ({ agencyId, chartId }: ChartKey): string[] => [agencyId, chartId];

export const keyText = (key: ChartKey): string => keyValues(key).join(':');

/** Sets columns in a chart's row of a table. The names come from our own code, never from input. */
export async function setColumns(
  sql: Sql,
  table: 'charts' | 'documents' | 'syncOps',
  key: ChartKey,
  columns: Record<string, SqlValue>,
): Promise<void> {
  const assignments = Object.keys(columns).map((name) => `${name} = ?`);
  await sql.query(`UPDATE ${table} SET ${assignments.join(', ')} WHERE ${BY_KEY}`, [
    ...Object.values(columns),
    ...keyValues(key),
  ]);
}
