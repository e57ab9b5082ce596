const SPELLED_OUT = new Map([
  ['st', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['fla', 'florida'],
  ['miss', 'mississippi'],
  ['nyc', 'york'],
]);

/** People leave these out, and acronyms do. */
export const FILLERS = new Set(['of', 'the', 'at', 'and', 'in', 'for', 'de', 'del']);

/** These say little about which college is meant. */
export const GENERIC = new Set(['university', 'universidad', 'college', 'campus']);

/** Lower-case words without accents or marks, and with "&" as "and". */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻ`]/g, '')
    .replace(/&/g, ' and ')
    .match(/[a-z\d]+/g) ?? [];

export const spelledOut = (word: string): string => SPELLED_OUT.get(word) ?? word;

/** Whether one letter added, dropped or changed, or two swapped, turns one text into the other. */
export function isOneSlip(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let start = 0;
  while (start < a.length && a[start] === b[start]) start++;
  let [endA, endB] = [a.length, b.length];
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) {
    endA--;
    endB--;
  }
  const differing = Math.max(endA, endB) - start;
  return (
    differing === 1 ||
    (differing === 2 && endA === endB && a[start] === b[start + 1] && a[start + 1] === b[start])
  );
}

/** The consonants that are heard, so that "markette" is "marquette". */
export const soundOf = (word: string): string =>
  word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/\B(gh|[aeiouyhw])/g, '')
    .replace(/(.)\1+/g, '$1');

/** A bit for each letter that the word holds. */
export function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) % 32);
  return letters;
}

/** The letters that `soundOf` leaves as they are. */
export const ALWAYS_HEARD = lettersOf('bdjlmnrtvx');

export function countBits(bits: number): number {
  let count = 0;
  for (; bits !== 0; bits &= bits - 1) count++;
  return count;
}
