import Fuse from 'fuse.js';
import type { CollegeIndex, Meaning, Word } from './buildIndex';
import { ALWAYS_HEARD, isOneSlip, lettersOf, soundOf, spelledOut } from './words';

function completionsOf(index: CollegeIndex, typed: string): Word[] {
  const words = index.wordsByStart.get(typed.slice(0, 2)) ?? [];
  return typed.length > 2 ? words.filter(({ text }) => text.startsWith(typed)) : words;
}

function soundAlikes(index: CollegeIndex, typed: string): Meaning[] {
  const [sound, letters] = [soundOf(typed), lettersOf(typed)];
  return completionsOf(index, typed.charAt(0))
    .filter((word) => ((word.letters ^ letters) & ALWAYS_HEARD) === 0)
    .filter(({ text }) => Math.abs(text.length - typed.length) < 3 && soundOf(text) === sound)
    .map((word) => ({ word, likeness: sound.length > 3 ? 0.7 : 0.6 }));
}

/** A nickname keeps the start of a word ("vandy", "mizzou") or its end ("bama"). */
function clippedFrom(index: CollegeIndex, typed: string): Meaning[] {
  const start = typed.replace('zz', 'ss').replace(/(...(.))\2?(y|ie)$/, '$1');
  const letters = lettersOf(typed);
  const endsSo = (word: Word) => (letters & ~word.letters) === 0 && word.text.endsWith(typed);
  const ended = [3, 4, 5].flatMap((cut) => index.wordsByLength.get(typed.length + cut)?.filter(endsSo) ?? []);
  return [...completionsOf(index, start), ...ended].map((word) => ({ word, likeness: 0.7 }));
}

/** fuse.js is slow over every word, so it gets those of about the same length and letters. */
function correctionsOf(index: CollegeIndex, typed: string, isKnown: boolean): Meaning[] {
  const letters = lettersOf(typed);
  const leeway = typed.length < 7 ? 1 : 2;
  const similar: Word[] = [];
  for (let length = typed.length - leeway; length <= typed.length + leeway; length++) {
    for (const word of index.wordsByLength.get(length) ?? []) {
      let differing = word.letters ^ letters;
      // Each step clears one bit, so this keeps the words that differ by up to two letters.
      differing &= differing - 1;
      if ((differing & (differing - 1)) === 0) similar.push(word);
    }
  }
  // It counts two swapped letters as two errors, and a word that merely holds the typed one as none.
  const slips = similar
    .filter(({ text }) => isOneSlip(typed, text))
    // A letter that the word lacks is a rarer slip than one dropped or moved.
    .map((word) => ({ word, likeness: letters & ~word.letters ? 0.7 : 0.75 }));
  if (isKnown || slips.length > 0 || typed.length < 5) return slips;
  return new Fuse(similar, { keys: ['text'], threshold: 0.35, distance: 10, includeScore: true })
    .search(typed, { limit: 5 })
    .map(({ item, score = 0 }) => ({
      word: item,
      likeness: (item.text.at(-1) === typed.at(-1) ? 0.75 : 0.6) - score / 2,
    }));
}

/** Keeps the list from going blank between a slip and the end of its word: "peppre". */
const mistypedStarts = (index: CollegeIndex, typed: string): Meaning[] =>
  completionsOf(index, typed.charAt(0))
    .filter(
      ({ text }) =>
        isOneSlip(typed, text.slice(0, typed.length)) || isOneSlip(typed, text.slice(0, typed.length + 1)),
    )
    .map((word) => ({ word, likeness: 0.6 }));

function lookUp(index: CollegeIndex, typed: string): Meaning[] {
  const exact = index.words.get(spelledOut(typed));
  const completions = completionsOf(index, typed)
    .filter((word) => word !== exact)
    .map((word) => ({ word, likeness: 0.7 + (0.2 * typed.length) / word.text.length }));
  const meanings = exact ? [{ word: exact, likeness: 1 }, ...completions] : completions;
  const isKnown = meanings.length > 0;
  // Even a real word may be a slip ("pittsburg"), but among short words nearly all are one slip apart.
  const shortest = exact ? 6 : isKnown ? 4 : 3;
  if (!isKnown && typed.length > 3) meanings.push(...clippedFrom(index, typed), ...soundAlikes(index, typed));
  if (typed.length >= shortest) meanings.push(...correctionsOf(index, typed, isKnown));
  return meanings.length > 0 || typed.length < 5 ? meanings : mistypedStarts(index, typed);
}

const MOST_REMEMBERED = 100;

/** A key changes only the last word, so the others are remembered. */
export function meaningsOf(index: CollegeIndex, typed: string): Meaning[] {
  const meanings = index.lookedUp.get(typed) ?? lookUp(index, typed);
  if (index.lookedUp.size >= MOST_REMEMBERED) index.lookedUp.clear();
  index.lookedUp.set(typed, meanings);
  return meanings;
}

/** Splits a word into two that are known: "wakeforest", or "umass" even if that is one college's domain. */
export function unglued(index: CollegeIndex, typed: string): string[] {
  const isStart = (text: string) => completionsOf(index, text).length > 0;
  if (typed.startsWith('u') && typed.length > 4 && isStart(typed.slice(1))) return ['u', typed.slice(1)];
  if (isStart(typed)) return [typed];
  for (let cut = typed.length - 2; cut > 0; cut--) {
    const [head, tail] = [typed.slice(0, cut), typed.slice(cut)];
    if (index.words.has(spelledOut(head)) && isStart(tail)) return [head, tail];
  }
  return [typed];
}
