import type { Option } from '@ems/device';

export type Pickable = Pick<Option, 'code' | 'label'> & Partial<Pick<Option, 'synonyms'>>;

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

const SYNONYM_HANDICAP = 0.5;

/** Lower is better: the whole name, its beginning, then the beginnings of its words. */
function rank(name: readonly string[], typed: readonly string[]): number {
  if (!typed.every((part) => name.some((word) => word.startsWith(part)))) return Infinity;
  const [whole, sought] = [name.join(' '), typed.join(' ')];
  if (whole === sought) return 0;
  return whole.startsWith(sought) ? 1 : 2;
}

/** Searches labels, brand names and abbreviations. Among equal matches, the most used come first. */
export function searcher(
  options: readonly Pickable[],
  mostUsed: readonly string[],
): (query: string) => Pickable[] {
  const positions = new Map(mostUsed.map((code, position) => [code, position]));
  const usage = ({ code }: Pickable): number => positions.get(code) ?? mostUsed.length;
  const ordered = [...options].sort((a, b) => usage(a) - usage(b));
  const names = ordered.map(({ label, synonyms = [] }) => [label, ...synonyms].map(wordsOf));
  return (query) => {
    const typed = wordsOf(query);
    if (typed.length === 0) return ordered;
    return ordered
      .map((option, position) => ({
        option,
        best: Math.min(
          ...(names[position] ?? []).map(
            (name, at) => rank(name, typed) + (at === 0 ? 0 : SYNONYM_HANDICAP),
          ),
        ),
      }))
      .filter(({ best }) => best < Infinity)
      .sort((a, b) => a.best - b.best)
      .map(({ option }) => option);
  };
}
