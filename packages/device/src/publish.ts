import { ref } from 'valtio/vanilla';

// Values reach the state as refs, so valtio never walks them, and an unchanged one keeps its
// identity, so screens do not redraw for it.

export function isSameData(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** For small values: compares contents. */
export function keptIfSame<T extends object>(previous: T | undefined, next: T): T {
  return previous && isSameData(previous, next) ? previous : ref(next);
}

/** For long lists: compares the identity of each item. */
export function keptIfSameItems<T>(previous: readonly T[], next: readonly T[]): readonly T[] {
  const isSame = previous.length === next.length && next.every((item, at) => item === previous[at]);
  return isSame ? previous : ref(next);
}
