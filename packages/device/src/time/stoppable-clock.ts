import type { Clock } from '../platform';

/** Lets closing the device end every timer at once, and keeps late work from setting another. */
export function stoppableClock(clock: Clock): Clock & { stop(): void } {
  const running = new Set<() => void>();
  let isStopped = false;
  return {
    now: () => clock.now(),
    monotonic: () => clock.monotonic(),
    offsetAt: (epochMs) => clock.offsetAt(epochMs),
    setTimer(callback, delayMs) {
      if (isStopped) return () => {};
      const cancel = clock.setTimer(() => {
        running.delete(cancel);
        callback();
      }, delayMs);
      running.add(cancel);
      return () => {
        running.delete(cancel);
        cancel();
      };
    },
    stop() {
      isStopped = true;
      for (const cancel of running) cancel();
    },
  };
}
