import type { College } from '@quadhop/contract';
import { standingOf } from './best';
import { describe, type Term } from './describe';
import { lettersOf } from './words';

export interface Entry extends Omit<ReturnType<typeof describe>, 'terms' | 'wholes' | 'slips'> {
  college: College;
}

export interface Word {
  text: string;
  letters: number;
  /** Where its colleges stand in `entries`. Plain numbers, since one key may pass over thousands. */
  places: number[];
  /** What it is to each of them. */
  terms: Term[];
}

/** A word of the directory that a typed word may mean, and how likely that is, up to 1. */
export interface Meaning {
  word: Word;
  likeness: number;
}

export class CollegeIndex {
  readonly entries: Entry[] = [];
  readonly byInitial = new Map<string, College[]>();
  readonly byDomainInitial = new Map<string, College[]>();
  readonly words = new Map<string, Word>();
  /** Each word is under its first letter, and under its first two. */
  readonly wordsByStart = new Map<string, Word[]>();
  readonly wordsByLength = new Map<number, Word[]>();
  readonly wholes = new Map<string, { entry: Entry; bonus: number }[]>();
  readonly namesByLength = new Map<number, { entry: Entry; name: string; bonus: number }[]>();
  readonly lookedUp = new Map<string, Meaning[]>();

  add(college: College): void {
    this.lookedUp.clear();
    const { terms, wholes, slips, names, wordCount, stem, branch } = describe(college);
    const entry = { college, names, wordCount, stem, branch };
    const place = this.entries.push(entry) - 1;
    for (const initial of firstLetters(names)) append(this.byInitial, initial, college);
    for (const initial of firstLetters(college.domains)) append(this.byDomainInitial, initial, college);
    terms.forEach((term, text) => this.addWord(text, place, term));
    wholes.forEach((bonus, text) => append(this.wholes, text, { entry, bonus }));
    slips.forEach((bonus, name) => append(this.namesByLength, name.length, { entry, name, bonus }));
  }

  private addWord(text: string, place: number, term: Term): void {
    const known = this.words.get(text);
    if (known) {
      known.places.push(place);
      known.terms.push(term);
      return;
    }
    const word = { text, letters: lettersOf(text), places: [place], terms: [term] };
    this.words.set(text, word);
    append(this.wordsByStart, text.charAt(0), word);
    if (text.length > 1) append(this.wordsByStart, text.slice(0, 2), word);
    append(this.wordsByLength, text.length, word);
  }
}

const firstLetters = (texts: string[]) => new Set(texts.map((text) => text.charAt(0)));

function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value) {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** There are only a dozen standings, so grouping is far quicker than sorting. */
function byStanding(colleges: readonly College[]): College[] {
  const groups = new Map<number, College[]>();
  for (const college of colleges) append(groups, standingOf(college), college);
  return [...groups].sort(([a], [b]) => b - a).flatMap(([, group]) => group);
}

/** Small enough that a slow phone draws and takes keys between two slices. */
const COLLEGES_PER_SLICE = 50;
const LARGEST = 10 * COLLEGES_PER_SLICE;

/** The largest colleges go in first. `onLargest` can search those while the rest are added. */
export async function buildIndex(
  colleges: readonly College[],
  onLargest?: (index: CollegeIndex) => void,
): Promise<CollegeIndex> {
  const index = new CollegeIndex();
  for (const college of byStanding(colleges)) {
    index.add(college);
    if (index.entries.length === LARGEST) onLargest?.(index);
    if (index.entries.length % COLLEGES_PER_SLICE === 0) await new Promise((resume) => setTimeout(resume));
  }
  return index;
}
