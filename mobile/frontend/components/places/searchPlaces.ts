import Fuse from 'fuse.js';

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase()
    .split(/[\s,()/&-]+/)
    .filter(Boolean);

/**
 * The entries in which each typed word starts a word, in the order given, so that recent ones stay first.
 * When there are none, the text may hold a typo, and the nearest spellings are offered.
 */
export function searchPlaces<Entry>(
  entries: Entry[],
  textOf: (entry: Entry) => string,
  typed: string,
): Entry[] {
  const wanted = wordsOf(typed);
  if (wanted.length === 0) return entries;
  const matches = entries.filter((entry) => {
    const words = wordsOf(textOf(entry));
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  });
  if (matches.length > 0) return matches;
  const options = { keys: [{ name: 'text', getFn: textOf }], threshold: 0.3, ignoreLocation: true };
  return new Fuse(entries, options).search(typed.trim(), { limit: 20 }).map(({ item }) => item);
}
