import type { College } from '@quadhop/contract';
import { STATE_NAMES } from './states';
import { FILLERS, GENERIC, isOneSlip, spelledOut, wordsOf } from './words';

/** How surely a word points to a college, by where it comes from. */
const TERM = {
  owned: 1.03,
  name: 1,
  acronym: 0.9,
  domain: 0.85,
  alias: 0.8,
  partAcronym: 0.75,
  place: 0.65,
};

/** What a query earns by being, as a whole, one of a college's names. */
const WHOLE = { name: 1, nameWithSlip: 0.75, domain: 0.3, alias: 0.22, short: 0.2, shortWithSlip: 0.1 };

export interface Term {
  weight: number;
  /** The words of the name that it stands for, a bit for each. */
  covers: number;
}

/** Of a directory's 60,000 terms only about 150 differ, so equal ones share an object. */
const TERMS = new Map<number, Term>();
function termOf(weight: number, covers: number): Term {
  const key = 1000 * covers + Math.round(100 * weight);
  let term = TERMS.get(key);
  if (!term) TERMS.set(key, (term = { weight, covers }));
  return term;
}

const BRANCH = /-| at | in |(?<=University) and /;

const bitsFor = (words: string[], test: (word: string, at: number) => boolean) =>
  words.reduce((bits, word, at) => (test(word, at) ? bits | (1 << at) : bits), 0);

const initialsOf = (words: string[]) => words.map((word) => word[0]).join('');

const telling = (text: string) =>
  wordsOf(text)
    .filter((word) => !FILLERS.has(word))
    .map(spelledOut);

const STATE_WORDS = new Map(Object.entries(STATE_NAMES).map(([code, name = '']) => [code, telling(name)]));

/** Every word and whole name by which a student may look for a college. */
export function describe({ name, aliases, city, state, domains }: College) {
  const shortName = name.replace(/^the |[ -]main campus$/gi, '');
  const [stem = [], ...rest] = shortName.split(BRANCH).map(telling);
  const words = stem.concat(...rest);
  const [cityWords, stateWords] = [telling(city), STATE_WORDS.get(state) ?? []];
  const isOfState = words[0] === 'university' && words[1] === stateWords[0];
  // "University of Texas" in "University of Texas at Austin". The rest names the branch.
  const stemLength = isOfState && words.at(-1) === cityWords.at(-1) ? 1 + stateWords.length : stem.length;

  const initials = initialsOf(words);
  const terms = new Map<string, Term>();
  function addTerm(word: string, weight: number, covers = 0) {
    const known = terms.get(word);
    terms.set(word, termOf(Math.max(weight, known?.weight ?? 0), covers | (known?.covers ?? 0)));
  }
  function addAcronym(from: number, to: number) {
    if (to - from < 2) return;
    const weight = to - from === words.length ? TERM.acronym : TERM.partAcronym;
    addTerm(initials.slice(from, to), weight, (1 << to) - (1 << from));
  }

  const nicknames = aliases.join().match(/[^/,;]+/g) ?? [];
  const labels = domains.map((domain) => domain.replace(/-|\..*/g, ''));
  // The best-known campus often has the name for its domain.
  const owned = labels.concat(labels.map((label) => label.replace(/^u/, '')));
  words.forEach((word, at) => {
    addTerm(word, owned.includes(word) ? TERM.owned : TERM.name, 1 << at);
    addAcronym(0, at + 1);
    // As in "texas am", "austin cc".
    if (words[at - 1] === 'community' || (word.length === 1 && words[at - 1]?.length === 1))
      addAcronym(at - 1, at + 1);
  });
  addAcronym(stemLength, words.length);
  // Some turn their initials round: "cu denver".
  if (isOfState) addTerm(`${initials[1]}u`, TERM.place);
  // An alias or domain may clip or misspell a word.
  const saidBy = (text: string) =>
    bitsFor(
      words,
      (word) => text.length > 2 && word.length > 4 && (word.startsWith(text) || isOneSlip(word, text)),
    );
  for (const label of labels) addTerm(label, TERM.domain, saidBy(label));
  // The system, in d.umn.edu.
  for (const domain of domains) addTerm(domain.split('.').at(-2) ?? domain, TERM.place);
  for (const alias of nicknames.join('-').split(BRANCH).filter(Boolean).map(telling)) {
    for (const word of alias) addTerm(word, TERM.alias, saidBy(word));
    if (alias.length > 1) addTerm(initialsOf(alias), TERM.place);
  }
  for (const word of [...cityWords, ...stateWords, state.toLowerCase()]) addTerm(word, TERM.place);
  if (cityWords.length > 1) addTerm(initialsOf(cityWords), TERM.place);
  if (name !== shortName) for (const word of telling(name).slice(words.length)) addTerm(word, TERM.place);
  // The state in a name may be said by its code: "ga state", "western ky".
  if (stateWords.length > 0 && stateWords.every((word) => words.includes(word)))
    addTerm(
      state.toLowerCase(),
      TERM.acronym,
      bitsFor(words, (word) => stateWords.includes(word)),
    );

  const joined = (text: string) => wordsOf(text).join('');
  const spoken = wordsOf(shortName);
  const names = name === shortName ? [spoken.join('')] : [joined(name), spoken.join('')];
  // The other words tell what "est" means in "est virginia state". One word alone may be another's start.
  const kept = spoken.filter((word) => !FILLERS.has(word) && !GENERIC.has(word));
  const shorts = kept.length > 1 ? [kept.join('')] : [];
  const [slips, wholes] = [new Map<string, number>(), new Map<string, number>()];
  for (const short of shorts) {
    slips.set(short, WHOLE.shortWithSlip);
    wholes.set(short, WHOLE.short);
  }
  for (const nickname of nicknames) wholes.set(joined(nickname), WHOLE.alias);
  for (const label of labels) wholes.set(label, WHOLE.domain);
  for (const whole of names) {
    slips.set(whole, WHOLE.nameWithSlip);
    wholes.set(whole, WHOLE.name);
  }
  return {
    terms,
    names,
    slips,
    wholes,
    wordCount: words.length,
    stem: bitsFor(words, (word, at) => at < stemLength && !GENERIC.has(word)),
    branch: bitsFor(words, (word, at) => at >= stemLength && !GENERIC.has(word)),
  };
}
