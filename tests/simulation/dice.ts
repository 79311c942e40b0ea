import { seededRandom } from '@ems/device/testing';

/** Every choice in a run comes from here, so a seed repeats it exactly. */
export class Dice {
  private readonly random;

  constructor(seed: number) {
    this.random = seededRandom(`dice ${seed}`);
  }

  chance(share: number): boolean {
    return this.random.fraction() < share;
  }

  /** From 0 up to, but not including, the limit. */
  below(limit: number): number {
    return Math.floor(this.random.fraction() * limit);
  }

  oneOf<T>(items: readonly T[]): T {
    return items[this.below(items.length)];
  }

  weighted<T extends { weight: number }>(items: Record<string, T>): [string, T] {
    return this.oneOf(Object.entries(items).flatMap((entry) => Array(entry[1].weight).fill(entry)));
  }
}
