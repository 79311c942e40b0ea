import type { Clock } from '@ems/device';

export const clock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  // Subtracting from zero keeps UTC from becoming -0.
  offsetAt: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
