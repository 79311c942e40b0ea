import { toInstant, type Instant } from '@ems/chart';
import type { Clock } from '../platform';

/** The tablet's wall time, now or some milliseconds from now. */
export function instantNow(clock: Clock, aheadMs = 0): Instant {
  const epochMs = clock.now() + aheadMs;
  return toInstant(epochMs, clock.offsetAt(epochMs));
}
