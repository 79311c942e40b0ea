import type { Base } from '../base';
import { isSameData, keptIfSameItems } from '../publish';
import { isSameUser, type UserKey } from '../session/account-record';
import type { Accounts } from '../session/accounts';
import type { Carriers } from '../session/carriers';
import type { Gate } from '../session/gate';
import { Signal } from '../signal';
import type { ChartSummary, QueueEntry } from '../state';
import type { Transaction } from '../store/store';
import { instantNow } from '../time/now';
import type { ChartKey } from './chart-key';
import {
  queueEntryOf,
  readRow,
  readRowsOf,
  readWaitingAuthors,
  summaryOf,
  type ListRow,
} from './list-rows';

const FINISHED_UPLOADS_SHOWN = 20;

interface Parts extends Base {
  accounts: Accounts;
  carriers: Carriers;
  gate: Gate;
}

interface Listed {
  row: ListRow;
  startedMs: number;
  summary: ChartSummary;
  entry?: QueueEntry;
}

/** Keeps the session's chart list and upload queue in step with the disk, one row at a time. */
export class ChartList {
  /** Any user's chart changed. Its row is undefined once it has been deleted. */
  readonly rowChanged = new Signal<[ChartKey, ListRow | undefined]>();
  private readonly listed = new Map<string, Listed>();
  private waitingAuthors: readonly UserKey[] = [];
  /** Set while every chart of this user is listed, so that unlocking reads nothing. */
  private wholeFor?: UserKey;
  private isPaused = false;

  constructor(private readonly parts: Parts) {
    parts.gate.reachChanged.listen(() => this.hideUnreachable());
    parts.gate.beforeShowing(() => this.load());
    parts.accounts.changed.listen(() => this.followPause());
  }

  /** Call last in every transaction that changes a chart or its upload. */
  async follow(transaction: Transaction, ...keys: ChartKey[]): Promise<void> {
    const changes: [ChartKey, ListRow | undefined][] = [];
    for (const key of keys) changes.push([key, await readRow(transaction, key)]);
    const waitingAuthors = await readWaitingAuthors(transaction);
    transaction.afterCommit(() => {
      this.waitingAuthors = waitingAuthors;
      this.publishOthers();
      if (changes.filter(([key, row]) => this.take(key, row)).length > 0) this.publish();
      for (const [key, row] of changes) this.rowChanged.emit(key, row);
    });
  }

  get hasWaitingUploads(): boolean {
    return this.waitingAuthors.length > 0;
  }

  private async load(): Promise<void> {
    const { gate, store } = this.parts;
    const { session, access } = gate;
    if (session && isSameUser(this.wholeFor, session)) return;
    await store.read(async (sql) => {
      const rows = session && gate.reachesAnything ? await readRowsOf(sql, session) : [];
      this.waitingAuthors = await readWaitingAuthors(sql);
      this.followPause();
      for (const row of rows) this.take(row, row);
      if (access === 'open' && gate.session === session) this.wholeFor = session;
      this.publishOthers();
      this.publish();
    });
  }

  /** Returns whether the list changed. */
  private take(key: ChartKey, row: ListRow | undefined): boolean {
    const known = this.listed.get(key.chartId);
    if (!row) return known?.row.agencyId === key.agencyId && this.listed.delete(key.chartId);
    if (!this.parts.gate.reaches(row) || (known && isSameData(known.row, row))) return false;
    this.list(row);
    return true;
  }

  private list(row: ListRow): void {
    const known = this.listed.get(row.chartId)?.summary;
    const fresh = summaryOf(row, this.isPaused);
    const summary = known && isSameData(known, fresh) ? known : fresh;
    this.listed.set(row.chartId, { row, startedMs: Date.parse(row.startedAt), summary });
  }

  private hideUnreachable(): void {
    const { gate } = this.parts;
    if (!gate.session || gate.access !== 'open' || !isSameUser(this.wholeFor, gate.session)) {
      this.wholeFor = undefined;
    }
    for (const [id, { row }] of this.listed) if (!gate.reaches(row)) this.listed.delete(id);
    this.publish();
  }

  private followPause(): void {
    const { carriers, gate } = this.parts;
    const isPaused = gate.session !== undefined && !carriers.existFor(gate.session.agencyId);
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    for (const { row } of this.listed.values()) if (row.state === 'queued') this.list(row);
    this.publish();
  }

  private publishOthers(): void {
    const { gate, state } = this.parts;
    const others = this.waitingAuthors.filter((author) => !isSameUser(gate.session, author));
    state.sync.othersWaiting = others.length;
  }

  private publish(): void {
    const { state } = this.parts;
    const all = [...this.listed.values()].sort((a, b) => b.startedMs - a.startedMs);
    const summaries = all.map((listed) => listed.summary);
    state.charts = keptIfSameItems(state.charts, summaries);
    const unfinished = all.filter(({ row }) =>
      ['queued', 'sending', 'failed'].includes(row.state ?? ''),
    );
    const finished = all
      .filter(({ row }) => row.state === 'done')
      .sort((a, b) => (b.row.doneAt ?? 0) - (a.row.doneAt ?? 0))
      .slice(0, FINISHED_UPLOADS_SHOWN);
    const queue = [...unfinished, ...finished].map((one) => (one.entry ??= this.entryOf(one.row)));
    state.sync.queue = keptIfSameItems(state.sync.queue, queue);
  }

  private entryOf(row: ListRow): QueueEntry {
    const { clock, time } = this.parts;
    const waitMs =
      row.state === 'queued' && !this.isPaused ? (row.nextAttemptAt ?? 0) - time.now() : 0;
    return queueEntryOf(row, waitMs > 0 ? instantNow(clock, waitMs) : undefined);
  }
}
