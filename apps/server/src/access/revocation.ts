import { tabletName, type AccessList } from '@ems/protocol';
import { recordEvent } from '../audit/record';
import { isoTime } from '../clock';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { toFlag, type Db } from '../storage/tables';
import { findUser, readUsers, toUser } from './accounts';
import type { Caller } from './caller';

export async function readAccessList(db: Db, agencyId: string): Promise<AccessList> {
  const users = await readUsers(db, agencyId);
  const tablets = await db
    .selectFrom('tablets')
    .selectAll()
    .where('agencyId', '=', agencyId)
    .orderBy('lastSeenAt', 'desc')
    .execute();
  const names = new Map(users.map((user) => [user.id, user.displayName]));
  return {
    users: users.map((user) => ({ ...toUser(user), active: user.active === 1 })),
    tablets: tablets.map(({ id, active, lastSeenAt, lastUserId }) => ({
      id,
      active: active === 1,
      lastSeenAt,
      lastUserName: names.get(lastUserId) ?? '',
    })),
  };
}

const holders = {
  user: { table: 'users', sessionColumn: 'userId' },
  tablet: { table: 'tablets', sessionColumn: 'deviceId' },
} as const;

export interface AccessChange {
  holder: keyof typeof holders;
  id: string;
  active: boolean;
}

/** Revoking also ends the sessions, so that restoring access does not revive a stolen token. */
export async function changeAccess(
  { db, now }: Services,
  caller: Caller,
  { holder, id, active }: AccessChange,
): Promise<void> {
  const { agencyId } = caller;
  const { table, sessionColumn } = holders[holder];
  if (holder === 'user' && id === caller.userId && !active) {
    throw new Refusal('forbidden', 'you cannot revoke your own access');
  }
  await db.transaction().execute(async (trx) => {
    const changed = await trx
      .updateTable(table)
      .set({ active: toFlag(active) })
      .where('agencyId', '=', agencyId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (changed.numUpdatedRows === 0n) throw new Refusal('notFound');
    if (!active) {
      await trx
        .updateTable('sessions')
        .set({ endedAt: isoTime(now()) })
        .where('agencyId', '=', agencyId)
        .where(sessionColumn, '=', id)
        .where('endedAt', 'is', null)
        .execute();
    }
    const subject =
      holder === 'user' ? (await findUser(trx, agencyId, id))?.displayName : tabletName(id);
    await recordEvent(trx, now(), caller, {
      action: `${holder}-${active ? 'restored' : 'revoked'}`,
      subject,
    });
  });
}
