import type { Clock } from '../platform';

/** One timer that can be moved or cancelled. */
export class Alarm {
  private cancelTimer?: () => void;

  constructor(
    private readonly clock: Clock,
    private readonly ring: () => void,
  ) {}

  get isSet(): boolean {
    return this.cancelTimer !== undefined;
  }

  set(delayMs: number): void {
    this.cancel();
    this.cancelTimer = this.clock.setTimer(() => {
      this.cancelTimer = undefined;
      this.ring();
    }, delayMs);
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }
}
