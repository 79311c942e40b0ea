import { MINUTE_MS } from '@ems/chart';
import type { Clock } from '../clock';

export const THROTTLE_WINDOW_MS = 15 * MINUTE_MS;

/** How many failures one key may have within the window. */
export interface Allowance {
  key: string;
  limit: number;
}

/** Counts failed sign-ins. Each costs a password hash, which bounds how many keys there can be. */
export class Throttle {
  /** In the order in which their windows began. */
  private readonly failures = new Map<string, { count: number; sinceMs: number }>();

  constructor(private readonly now: Clock) {}

  isSpent(allowances: Allowance[]): boolean {
    this.forgetOldWindows();
    return allowances.some(({ key, limit }) => (this.failures.get(key)?.count ?? 0) >= limit);
  }

  countFailure(allowances: Allowance[]): void {
    for (const { key } of allowances) {
      const { count, sinceMs } = this.failures.get(key) ?? { count: 0, sinceMs: this.now() };
      this.failures.set(key, { count: count + 1, sinceMs });
    }
  }

  private forgetOldWindows(): void {
    for (const [key, { sinceMs }] of this.failures) {
      // The distance either way: a clock that is set back must not prolong a lock-out.
      if (Math.abs(this.now() - sinceMs) < THROTTLE_WINDOW_MS) return;
      this.failures.delete(key);
    }
  }
}
