import type { ReceiptCheckReply, SentVersion } from '@ems/protocol';
import type { Db } from '../storage/tables';

const keyOf = ({ chartId, rev, hash }: SentVersion): string =>
  `${chartId.toLowerCase()} ${rev} ${hash}`;

export async function checkReceipts(
  db: Db,
  agencyId: string,
  versions: SentVersion[],
): Promise<ReceiptCheckReply> {
  const reply: ReceiptCheckReply = { held: [], filed: [], missing: [] };
  if (versions.length === 0) return reply;
  const chartIds = versions.map(({ chartId }) => chartId.toLowerCase());
  const storedIn = async (table: 'revisions' | 'heldCopies'): Promise<Set<string>> => {
    const rows = await db
      .selectFrom(table)
      .select(['chartId', 'rev', 'hash'])
      .where('agencyId', '=', agencyId)
      .where('chartId', 'in', chartIds)
      .execute();
    return new Set(rows.map(keyOf));
  };
  const [revisions, copies] = [await storedIn('revisions'), await storedIn('heldCopies')];
  for (const version of versions) {
    const key = keyOf(version);
    reply[revisions.has(key) ? 'held' : copies.has(key) ? 'filed' : 'missing'].push(version);
  }
  return reply;
}
