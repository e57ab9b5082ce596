import { best, MOST_RESULTS, standingOf } from './best';
import type { CollegeIndex, Entry, Meaning } from './buildIndex';
import type { Term } from './describe';
import { meaningsOf } from './spelling';
import { countBits, FILLERS, GENERIC, isOneSlip } from './words';

export type Scores = Map<Entry, number>;

const FEW = 3;
const MOST_GUESSES = 30;
const MOST_PER_WORD = 300;

interface Tally {
  entry: Entry;
  sum: number;
  /** How many of the query's telling words it has. */
  found: number;
  covers: number;
  /** Its best match for the word in hand. */
  best: number;
  bestCovers: number;
}

const importanceOf = (word: string) =>
  FILLERS.has(word) ? 0.15 : GENERIC.has(word) || word === 'u' ? 0.5 : 1;

const shareOf = (part: number, covers: number) =>
  (part & covers) === 0 ? 0 : countBits(part & covers) / countBits(part);

const isNamed = ({ entry, covers, sum, found }: Tally) =>
  shareOf(entry.stem | entry.branch, covers) === 1 && sum >= found;

/** "michigan" says all of University of Michigan, and only half of Michigan State. */
const completeness = ({ entry: { stem, branch, wordCount }, covers }: Tally) =>
  0.25 * Math.max(shareOf(stem, covers), 0.7 * shareOf(branch, covers)) -
  0.01 * (wordCount - countBits(covers));

/** Thousands of colleges match "college" or "co", and only the largest can win on that alone. */
function largestWith(meanings: Meaning[], most: number): number[] {
  const matches = meanings.reduce((sum, { word }) => sum + word.places.length, 0);
  return meanings.flatMap(({ word: { places }, likeness }) =>
    places.slice(0, likeness === 1 ? most : Math.ceil((most * places.length) / matches)),
  );
}

/** An empty tally for each college that is worth scoring, by its place in the index. */
function candidatesFor(index: CollegeIndex, words: string[]) {
  const byPlace = new Array<Tally | undefined>(index.entries.length);
  const tallies: Tally[] = [];
  // Several common words together may single out a small college.
  const most = MOST_PER_WORD * (words.filter(({ length }) => length > 1).length || 1);
  for (const typed of words) {
    // One letter starts a thousand words, so it only narrows down what came before it.
    if (typed.length === 1 && tallies.length > 0) continue;
    for (const place of largestWith(meaningsOf(index, typed), most)) {
      const entry = index.entries[place];
      if (entry && !byPlace[place])
        tallies.push((byPlace[place] = { entry, sum: 0, found: 0, covers: 0, best: 0, bestCovers: 0 }));
    }
  }
  return { byPlace, tallies };
}

function consider(tally: Tally, likeness: number, { weight, covers }: Term) {
  // Part of an acronym says little, and so does a word of the name that was already said.
  const isVague = likeness < 1 && weight < 1 && countBits(covers) > 1;
  const match = likeness * weight * (isVague || (covers !== 0 && (covers & ~tally.covers) === 0) ? 0.6 : 1);
  if (match <= tally.best) return;
  tally.best = match;
  tally.bestCovers = isVague ? 0 : covers;
}

/** Scores the best of the colleges that have the most of these words, in any order. */
export function scoreWords(index: CollegeIndex, words: string[]): Scores {
  const { byPlace, tallies } = candidatesFor(index, words);
  let [total, telling, mostFound] = [0, 0, 0];

  for (const typed of words) {
    const importance = importanceOf(typed);
    // The college tends to come first, and a place or team after it: "tufts boston".
    const say = typed === words[0] ? 1.25 * importance : importance;
    total += say;
    if (importance === 1) telling++;
    for (const { word, likeness } of meaningsOf(index, typed)) {
      word.places.forEach((place, at) => {
        const tally = byPlace[place];
        const term = tally && word.terms[at];
        if (term) consider(tally, likeness, term);
      });
    }
    for (const tally of tallies) {
      if (tally.best === 0) continue;
      tally.sum += say * tally.best;
      tally.covers |= tally.bestCovers;
      if (importance === 1) mostFound = Math.max(mostFound, ++tally.found);
      tally.best = 0;
    }
  }

  let kept = tallies.filter(({ found }) => found === mostFound);
  // "florida gators" still means Florida, but "nowhere state" does not mean every state college.
  if (2 * mostFound < telling) return new Map();
  if (mostFound < telling && kept.length > MOST_GUESSES)
    kept = kept.filter(({ entry, covers }) => shareOf(entry.stem, covers) === 1);
  // A short list has room for a college that was named in full, beside one word too many.
  if (kept.length < FEW && mostFound > 1)
    kept.push(...tallies.filter((tally) => tally.found === mostFound - 1 && isNamed(tally)));
  const scoreOf = (tally: Tally) => (tally.sum / total) * (1 + completeness(tally));
  const shortList = best(kept, (tally) => scoreOf(tally) + standingOf(tally.entry.college), 2 * MOST_RESULTS);
  return new Map(shortList.map((tally) => [tally.entry, scoreOf(tally)]));
}

/** Scores the colleges of which the query, spaces aside, is a whole name or nearly so. */
export function scoreWhole(index: CollegeIndex, typed: string): Scores {
  const scores: Scores = new Map(index.wholes.get(typed)?.map(({ entry, bonus }) => [entry, bonus]));
  for (let length = typed.length - 1; length <= typed.length + 1; length++) {
    for (const { entry, name, bonus } of index.namesByLength.get(length) ?? []) {
      if (isOneSlip(typed, name)) scores.set(entry, Math.max(bonus, scores.get(entry) ?? 0));
    }
  }
  return scores;
}
