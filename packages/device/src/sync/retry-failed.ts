import type { ChartRecord } from '../charts/chart-records';
import type { Parts } from '../parts';
import { queueNextRev } from './sync-ops';

/** Queues an agency's refused uploads under a new rev. An edited chart waits for Mark Complete. */
export function requeueFailed(parts: Parts, agencyId: string): Promise<void> {
  return parts.store.write(async (transaction) => {
    const failed = await transaction.query<ChartRecord>(
      `SELECT charts.* FROM syncOps JOIN charts USING (agencyId, chartId)
       WHERE state = 'failed' AND agencyId = ? AND NOT isEdited`,
      [agencyId],
    );
    const untouched = failed.filter((record) => parts.openCharts.seal(transaction, record));
    for (const record of untouched) await queueNextRev(transaction, record, parts.time.now());
    await parts.chartList.follow(transaction, ...untouched);
  });
}
