import type { ReceiptCheckReply, SentVersion } from '@ems/protocol';
import type { Db } from '../storage/tables';

const keyOf = ({ chartId, rev, hash }: SentVersion): string =>
  `${chartId.toLowerCase()} ${rev} ${hash}`;

export async function checkReceipts(
  db: Db,
  agencyId: string,
  versions: SentVersion[],
): Promise<ReceiptCheckReply> {
  if (versions.length === 0) return { held: [], missing: [] };
  const chartIds = versions.map(({ chartId }) => chartId.toLowerCase());
  const stored = new Set<string>();
  for (const table of ['revisions', 'heldCopies'] as const) {
    const rows = await db
      .selectFrom(table)
      .select(['chartId', 'rev', 'hash'])
      .where('agencyId', '=', agencyId)
      .where('chartId', 'in', chartIds)
      .execute();
    for (const row of rows) stored.add(keyOf(row));
  }
  return {
    held: versions.filter((version) => stored.has(keyOf(version))),
    missing: versions.filter((version) => !stored.has(keyOf(version))),
  };
}
