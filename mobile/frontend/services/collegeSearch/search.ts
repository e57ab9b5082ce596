import { campusesForEmail, domainOf, LIMITS, schoolDomainsOf, type College } from '@quadhop/contract';
import { best, largestFirst, standingOf } from './best';
import type { CollegeIndex } from './buildIndex';
import { scoreWhole, scoreWords } from './score';
import { unglued } from './spelling';
import { FILLERS, wordsOf } from './words';

/** The colleges that would accept the address or, while it is half typed, those that it may become. */
function byAddress(index: CollegeIndex, address: string): College[] {
  const domain = domainOf(address).replace(/^(https?:\/\/)?(www\.)?|\/.*$/g, '');
  const alike = (text: string) => index.byDomainInitial.get(text.charAt(0)) ?? [];
  const holders = campusesForEmail(domain, [...new Set(schoolDomainsOf(domain).flatMap(alike))]);
  if (holders.length > 0) return largestFirst(holders);
  return largestFirst(alike(domain).filter(({ domains }) => domains.some((held) => held.startsWith(domain))));
}

/** Two words may have run together, and the last may be the start of a filler: "university o". */
function otherReadings(index: CollegeIndex, words: string[]): string[][] {
  const last = words.at(-1) ?? '';
  const startsFiller = [...FILLERS].some((filler) => filler !== last && filler.startsWith(last));
  const readings = [words.flatMap((word) => unglued(index, word)), startsFiller ? words.slice(0, -1) : words];
  return readings.filter(({ length }) => length !== words.length);
}

function byName(index: CollegeIndex, text: string): College[] {
  const typed = wordsOf(text);
  const whole = typed.join('');
  // Only a query of one letter is found here.
  const starters = index.byInitial.get(whole);
  if (starters) return largestFirst(starters);

  // A filler at the end may be the start of a word ("wake for") or a state ("in").
  const words = [...new Set(typed.filter((word, at) => !FILLERS.has(word) || at === typed.length - 1))];
  const scores = scoreWords(index, words);

  for (const reading of otherReadings(index, words)) {
    for (const [entry, score] of scoreWords(index, reading))
      scores.set(entry, Math.max(0.75 * score, scores.get(entry) ?? 0));
  }

  // Without its fillers, "w&m" is a domain.
  const bonuses = [...new Set([words.join(''), whole])].flatMap((text) => [...scoreWhole(index, text)]);
  for (const [entry, bonus] of new Map(bonuses))
    scores.set(entry, Math.max(scores.get(entry) ?? 0, 1) + bonus);

  return best([...scores], ([{ college, names }, score]) => {
    const inOrder =
      typed.length > 1 && names.some((name) => name.startsWith(whole) || whole.startsWith(name));
    return score + standingOf(college) + (inOrder ? 0.1 : 0);
  }).map(([{ college }]) => college);
}

/** The colleges that a student most likely means, best first. */
export function searchColleges(index: CollegeIndex, query: string): College[] {
  const text = query.trim().slice(0, LIMITS.placeChars);
  if (!/[a-z\d]/i.test(text.normalize('NFKD'))) return [];
  if (!/^\S*[@.]\S*$/.test(text)) return byName(index, text);
  const found = byAddress(index, text);
  // "st.olaf" is a name, but an address that no college holds must not find a look-alike.
  return found.length > 0 || /@|\.(edu|com|org|net)\b/i.test(text) ? found : byName(index, text);
}
