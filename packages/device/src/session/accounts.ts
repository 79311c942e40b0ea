import type { Base } from '../base';
import { Signal } from '../signal';
import type { Sql, Transaction } from '../store/store';
import { isSameUser, type AccountRecord, type UserKey } from './account-record';

export async function readAccounts(sql: Sql): Promise<AccountRecord[]> {
  const rows = await sql.query<{ account: string }>('SELECT account FROM accounts');
  return rows.map((row) => JSON.parse(row.account) as AccountRecord);
}

/** Everyone signed in on this tablet. Memory changes only once the disk has. */
export class Accounts {
  readonly changed = new Signal();

  constructor(
    private readonly base: Base,
    public all: readonly AccountRecord[],
  ) {}

  find(key: UserKey | undefined): AccountRecord | undefined {
    return this.all.find((account) => isSameUser(key, account));
  }

  inAgency(agencyId: string): AccountRecord[] {
    return this.all.filter((account) => account.agencyId === agencyId);
  }

  async put(transaction: Transaction, account: AccountRecord): Promise<void> {
    await transaction.query('REPLACE INTO accounts (agencyId, userId, account) VALUES (?, ?, ?)', [
      account.agencyId,
      account.userId,
      JSON.stringify(account),
    ]);
    // The account's times would lie in the future after a restart that knew only an older time.
    await this.base.time.save(transaction);
    transaction.afterCommit(() => this.replace(account, [account]));
  }

  /** Does nothing for someone who has signed out meanwhile. Use once per account and transaction. */
  async patch(
    transaction: Transaction,
    key: UserKey,
    change: Partial<AccountRecord>,
  ): Promise<void> {
    const account = this.find(key);
    if (account) await this.put(transaction, { ...account, ...change });
  }

  update(key: UserKey, change: Partial<AccountRecord>): Promise<void> {
    return this.base.store.write((transaction) => this.patch(transaction, key, change));
  }

  async remove(transaction: Transaction, key: UserKey): Promise<void> {
    await transaction.query('DELETE FROM accounts WHERE agencyId = ? AND userId = ?', [
      key.agencyId,
      key.userId,
    ]);
    transaction.afterCommit(() => this.replace(key, []));
  }

  private replace(key: UserKey, replacement: AccountRecord[]): void {
    this.all = [...this.all.filter((account) => !isSameUser(key, account)), ...replacement];
    this.changed.emit();
  }
}
