import { createHash } from 'node:crypto';
import type { Random } from '../platform';

export interface SeededRandom extends Random {
  /** From 0 up to, but not including, 1. */
  fraction(): number;
}

/** The same seed gives the same bytes, ids and fractions. */
export function seededRandom(seed: number | string): SeededRandom {
  let drawn = 0;
  const draw = (count: number): Buffer =>
    createHash('shake256', { outputLength: count }).update(`${seed}:${drawn++}`).digest();
  return {
    bytes: async (count) => new Uint8Array(draw(count)),
    uuid: () =>
      draw(15)
        .toString('hex')
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
    fraction: () => draw(6).readUIntBE(0, 6) / 2 ** 48,
  };
}
