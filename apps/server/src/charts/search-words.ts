const MAX_WORD_LENGTH = 40;

/** Lower-case runs of letters and digits, without accents. */
export function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '');
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).map(shorten);
}

/** Also holds `O'Brien` as one word, so that it is found with or without the mark. */
export function wordsToIndex(text: string): string[] {
  const words = text
    .split(/\s+/)
    .map(wordsOf)
    .flatMap((parts) => (parts.length > 1 ? [...parts, shorten(parts.join(''))] : parts));
  return [...new Set(words)];
}

function shorten(word: string): string {
  return [...word].slice(0, MAX_WORD_LENGTH).join('');
}
