import type { Parts } from '../parts';
import { writeSetting } from '../store/settings';
import type { Transaction } from '../store/store';
import { isSameUser, type UserKey } from './account-record';
import type { StoredSession } from './gate';

/** Stores whose session a restart will find locked. A change of user begins a new shift. */
export async function storeSessionFor(
  { gate }: Parts,
  transaction: Transaction,
  { agencyId, userId }: UserKey,
): Promise<StoredSession> {
  const isResumed = isSameUser(gate.session, { agencyId, userId });
  const session = { agencyId, userId, needsShift: !isResumed || gate.session?.needsShift === true };
  await writeSetting(transaction, 'session', session);
  return session;
}
