import type { Sql } from '../store/store';
import { bodyOf, hashOf, type SyncOp } from './sync-ops';

type Base = Pick<SyncOp, 'serverRev' | 'baseHash'>;

/**
 * After a restore, a delayed request can put this very completion at the server's head, on another
 * base. Sending it on top would store it twice. This finds that base among the hashes that the
 * tablet has sent, so that the next send is an exact repeat and gets its receipt.
 */
export async function replayBase(
  sql: Sql,
  op: SyncOp,
  head: Base,
  sentHashes: Iterable<string>,
): Promise<Base | undefined> {
  if (head.serverRev === null) return undefined;
  const serverRev = head.serverRev - 1;
  const bases: Base[] =
    serverRev === 0
      ? [{ serverRev: null, baseHash: null }]
      : [...sentHashes].map((baseHash) => ({ serverRev, baseHash }));
  for (const base of bases) {
    if (hashOf(await bodyOf(sql, { ...op, ...base })) === head.baseHash) return base;
  }
  return undefined;
}
