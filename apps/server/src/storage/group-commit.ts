import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from './tables';

const MAX_WRITES_PER_COMMIT = 32;

interface Waiting<T> {
  write: (db: Db) => Promise<T>;
  resolve: (result: T) => void;
  reject: (error: unknown) => void;
}

/** Lets writes that arrive together share one flush to disk. Each settles after its commit. */
export class GroupCommit<T> {
  private readonly waiting: Waiting<T>[] = [];
  private isDraining = false;

  constructor(private readonly db: Db) {}

  get backlog(): number {
    return this.waiting.length;
  }

  /** `write` may run twice, so it must change nothing outside the transaction. */
  run(write: (db: Db) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ write, resolve, reject });
      if (!this.isDraining) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    this.isDraining = true;
    while (this.waiting.length > 0) {
      await this.gather();
      await this.commit(this.waiting.splice(0, MAX_WRITES_PER_COMMIT));
    }
    this.isDraining = false;
  }

  /** Waits for as long as each turn of the event loop brings more, which is never long when quiet. */
  private async gather(): Promise<void> {
    let gathered;
    do {
      gathered = this.waiting.length;
      await nextTurn();
    } while (this.waiting.length > gathered && this.waiting.length < MAX_WRITES_PER_COMMIT);
  }

  private async commit(group: Waiting<T>[]): Promise<void> {
    try {
      const results = await this.db.transaction().execute(async (db) => {
        const done: [Waiting<T>, T][] = [];
        for (const member of group) done.push([member, await member.write(db)]);
        return done;
      });
      for (const [member, result] of results) member.resolve(result);
    } catch (error) {
      if (group.length === 1) return group[0]?.reject(error);
      // One at a time, so that only the write at fault fails.
      for (const member of group) await this.commit([member]);
    }
  }
}
