import type { College } from '@quadhop/contract';
import { STATE_NAMES } from './states';
import { FILLERS, GENERIC, isOneSlip, spelledOut, wordsOf } from './words';

/** How surely a word points to a college, by where it comes from. */
const TERM = { name: 1, acronym: 0.9, domain: 0.85, alias: 0.8, partAcronym: 0.75, place: 0.65 };

/** What a query earns by being, as a whole, one of a college's names. */
export const WHOLE = { name: 1, nameWithSlip: 0.75, domain: 0.3, alias: 0.22 };

export interface Term {
  weight: number;
  /** The words of the name that it stands for, a bit for each. */
  covers: number;
}

const bitsFor = (words: string[], test: (word: string, at: number) => boolean) =>
  words.reduce((bits, word, at) => (test(word, at) ? bits | (1 << at) : bits), 0);

const initialsOf = (words: string[]) => words.map((word) => word[0]).join('');

const telling = (text: string) =>
  wordsOf(text)
    .filter((word) => !FILLERS.has(word))
    .map(spelledOut);

/** Every word and whole name by which a student may look for a college. */
export function describe({ name, aliases, city, state, domains }: College) {
  const shortName = name.replace(/^the |[ -]main campus$/gi, '');
  const words = telling(shortName);
  // "University of Texas" in "University of Texas at Austin". The rest names the branch.
  const stemLength = telling(shortName.split(/-| at /)[0] ?? '').length;

  const terms = new Map<string, Term>();
  function addTerm(word: string, weight: number, covers = 0) {
    const known = terms.get(word) ?? { weight, covers };
    terms.set(word, { weight: Math.max(weight, known.weight), covers: covers | known.covers });
  }
  function addAcronym(from: number, to: number) {
    if (to - from < 2) return;
    const weight = to - from === words.length ? TERM.acronym : TERM.partAcronym;
    addTerm(
      initialsOf(words.slice(from, to)),
      weight,
      bitsFor(words, (_, at) => at >= from && at < to),
    );
  }

  const nicknames = aliases.flatMap((alias) => alias.split(/[/,;]/));
  const labels = domains.map((domain) => wordsOf(domain.split('.')[0] ?? '').join(''));
  words.forEach((word, at) => {
    addTerm(word, TERM.name, 1 << at);
    addAcronym(0, at + 1);
  });
  addAcronym(stemLength, words.length);
  for (const label of labels) addTerm(label, TERM.domain);
  // Colleges list misspellings of their own names among their aliases.
  for (const alias of nicknames.flatMap(telling))
    addTerm(
      alias,
      TERM.alias,
      bitsFor(words, (word) => word.length > 4 && isOneSlip(word, alias)),
    );
  const stateWords = telling(STATE_NAMES[state] ?? '');
  for (const word of [...telling(city), ...stateWords, ...wordsOf(state)]) addTerm(word, TERM.place);
  for (const word of telling(name).slice(words.length)) addTerm(word, TERM.place);
  // A name that starts with its state may be said with the state's code: "ga state".
  if (stateWords.length > 0 && stateWords.every((word, at) => words[at] === word))
    addTerm(
      state.toLowerCase(),
      TERM.partAcronym,
      bitsFor(stateWords, () => true),
    );

  const joined = (text: string) => wordsOf(text).join('');
  const names = [...new Set([name, shortName].map(joined))];
  return {
    terms,
    names,
    wholes: new Map([
      ...nicknames.map((nickname) => [joined(nickname), WHOLE.alias] as const),
      ...labels.map((label) => [label, WHOLE.domain] as const),
      ...names.map((whole) => [whole, WHOLE.name] as const),
    ]),
    wordCount: words.length,
    stem: bitsFor(words, (word, at) => at < stemLength && !GENERIC.has(word)),
    branch: bitsFor(words, (word, at) => at >= stemLength && !GENERIC.has(word)),
  };
}
