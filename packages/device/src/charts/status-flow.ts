import type { Chart, Policy } from '@ems/chart';
import { recordEvent } from '../audit/audit-log';
import type { Base } from '../base';
import type { MostUsed } from '../lists/most-used';
import { Refusal } from '../refusal';
import { readFates } from '../sync/sent-versions';
import { freezeContent, queueNextRev, updateOp } from '../sync/sync-ops';
import type { ChartKey } from './chart-key';
import type { ChartList } from './chart-list';
import { deleteChart, isEditable, keyOf, readRecord, updateRecord } from './chart-records';
import type { Gate } from '../session/gate';
import { withImages } from './signature-images';

export const NO_SUCH_CHART = 'That chart is not on this tablet';

export interface StatusParts extends Base {
  chartList: ChartList;
  gate: Gate;
  mostUsed: MostUsed;
}

/** One commit: a crash must not leave a Complete chart with nothing queued. */
export function completeChart(parts: StatusParts, chart: Chart, policy: Policy): Promise<void> {
  const key = keyOf(chart);
  return parts.store.write(async (transaction) => {
    const record = await readRecord(transaction, key);
    if (!record) throw new Refusal(NO_SUCH_CHART);
    if (!isEditable(record.status)) return;
    await freezeContent(
      transaction,
      key,
      await withImages(transaction, chart),
      policy.requiredFields,
    );
    await queueNextRev(transaction, record, parts.time.now());
    if (record.rev === 0) await parts.mostUsed.count(transaction, chart);
    await recordEvent(parts, transaction, { ...key, userId: record.authorId, action: 'complete' });
    await parts.chartList.follow(transaction, key);
  });
}

/** Works while a request is under way too. Its reply then finds the upload withdrawn. */
export function reopenChart(parts: StatusParts, key: ChartKey): Promise<void> {
  return parts.store.write(async (transaction) => {
    const record = await readRecord(transaction, key);
    if (!record) throw new Refusal(NO_SUCH_CHART);
    if (record.status === 'Uploaded') {
      throw new Refusal('This chart has been uploaded, so it can no longer be changed here');
    }
    if (record.status === 'Draft') return;
    await updateRecord(transaction, key, { status: 'Draft', lastError: null });
    await updateOp(transaction, key, { state: 'withdrawn' });
    await recordEvent(parts, transaction, { ...key, userId: record.authorId, action: 'reopen' });
    await parts.chartList.follow(transaction, key);
  });
}

export function discardChart(parts: StatusParts, key: ChartKey): Promise<void> {
  return parts.store.write(async (transaction) => {
    const record = await readRecord(transaction, key);
    if (!record || !parts.gate.reaches(record)) throw new Refusal(NO_SUCH_CHART);
    if (!isEditable(record.status)) throw new Refusal('A completed chart cannot be discarded');
    const fates = [...(await readFates(transaction, key)).values()];
    if (fates.includes('held')) {
      throw new Refusal(
        'A version of this chart is on the web. Finish it instead of discarding it.',
      );
    }
    if (fates.includes('unknown')) {
      throw new Refusal('This chart may have reached the web. Try again after the next sync.');
    }
    await deleteChart(transaction, key);
    await recordEvent(parts, transaction, { ...key, userId: record.authorId, action: 'discard' });
    await parts.chartList.follow(transaction, key);
  });
}
