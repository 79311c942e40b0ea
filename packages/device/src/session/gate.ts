import type { Base } from '../base';
import { keptIfSame } from '../publish';
import { Refusal } from '../refusal';
import { Signal } from '../signal';
import type { Account, ActiveSession } from '../state';
import { isSameUser, pinBarOf, type AccountRecord, type UserKey } from './account-record';
import type { Accounts } from './accounts';
import { IdleLock } from './idle-lock';

/** What a restart remembers of the session. */
export interface StoredSession extends UserKey {
  needsShift: boolean;
  /** Steady time. */
  shiftSetAt?: number;
}

/** Which of the user's own charts the session may read. A lock covers them but leaves this alone. */
type Reach = 'all' | ReadonlySet<string>;

/** Who is at the tablet, and which charts they may reach. */
export class Gate {
  readonly locked = new Signal();
  /** The user or their reach changed, so whatever is on show has to be judged again. */
  readonly reachChanged = new Signal();
  readonly idle: IdleLock;
  access: ActiveSession['access'] = 'locked';
  private reach: Reach = new Set();
  private readonly loaders: (() => Promise<void>)[] = [];
  private openChartIds: readonly string[] = [];

  constructor(
    private readonly base: Base,
    private readonly accounts: Accounts,
    public session: StoredSession | undefined,
  ) {
    this.idle = new IdleLock(base, () => this.lock());
    accounts.changed.listen(() => this.publish());
  }

  get account(): AccountRecord | undefined {
    return this.accounts.find(this.session);
  }

  get reachesAnything(): boolean {
    return this.reach === 'all' || this.reach.size > 0;
  }

  reaches(chart: { agencyId: string; authorId: string; chartId: string }): boolean {
    if (!isSameUser(this.session, { agencyId: chart.agencyId, userId: chart.authorId }))
      return false;
    return this.reach === 'all' || this.reach.has(chart.chartId);
  }

  /** Lets an emergency session reach a chart that it has just begun. */
  admit(chartId: string): void {
    if (this.reach !== 'all') this.reach = new Set([...this.reach, chartId]);
  }

  requireUnlocked(): AccountRecord {
    this.idle.check();
    const { account } = this;
    if (!account || this.access === 'locked') throw new Refusal('Unlock the tablet first');
    return account;
  }

  requireOpen(): AccountRecord {
    const account = this.requireUnlocked();
    if (this.access !== 'open') throw new Refusal('Sign in with your password first');
    return account;
  }

  /** Registers something that must be loaded for a session before the screens see it. */
  beforeShowing(load: () => Promise<void>): void {
    this.loaders.push(load);
  }

  async enter(session: StoredSession | undefined, reach: Reach): Promise<void> {
    this.session = session;
    this.reach = reach;
    this.access = !session ? 'locked' : reach === 'all' ? 'open' : 'emergency';
    if (session) this.idle.start();
    else this.idle.stop();
    this.reachChanged.emit();
    await this.show();
  }

  async show(): Promise<void> {
    try {
      await Promise.all(this.loaders.map((load) => load()));
    } finally {
      this.publish();
    }
  }

  lock(): void {
    if (this.access === 'locked') return;
    this.access = 'locked';
    this.idle.stop();
    this.publish();
    this.locked.emit();
  }

  /** Told which charts, begun under a PIN or password, the session has open. */
  noteOpenCharts(chartIds: readonly string[]): void {
    this.openChartIds = chartIds;
    if (this.access === 'locked') this.publish();
  }

  /** The charts that this user's PIN still opens after the 72 hours: those of a call under way. */
  chartsInHand(user: UserKey): readonly string[] {
    return isSameUser(this.session, user) ? this.openChartIds : [];
  }

  pinBarOf(account: AccountRecord): Account['pinBarred'] {
    const bar = pinBarOf(account, this.base.time.now());
    if (bar !== 'expired') return bar;
    const isOpen = this.access === 'open' && isSameUser(this.session, account);
    return isOpen || this.chartsInHand(account).length > 0 ? undefined : bar;
  }

  publish(): void {
    const { state } = this.base;
    const shown = (account: AccountRecord): Account => ({
      user: account.user,
      agency: account.agency,
      pinBarred: this.pinBarOf(account),
    });
    const byName = (a: Account, b: Account): number =>
      a.user.displayName.localeCompare(b.user.displayName);
    state.accounts = keptIfSame(state.accounts, this.accounts.all.map(shown).sort(byName));
    const { account, session } = this;
    state.session =
      account &&
      session &&
      keptIfSame(state.session, {
        ...shown(account),
        access: this.access,
        needsPassword: account.needsPassword,
        shift: account.shift,
        // Nothing stands between an emergency and its chart, where unit and crew can be changed.
        needsShift: session.needsShift && this.access !== 'emergency',
      });
  }
}
