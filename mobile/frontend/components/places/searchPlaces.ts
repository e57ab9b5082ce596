import { isRoomNumber } from '@quadhop/contract';
import Fuse from 'fuse.js';
import { best } from '@/services/collegeSearch/best';
import { isOneSlip } from '@/services/collegeSearch/words';

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase()
    .split(/[\s,()/&-]+/)
    .filter(Boolean);

/** Words that students put around a name, as in "the Stamp" or "Easton dorm". */
const FILLER = new Set([
  'the',
  'at',
  'and',
  'for',
  'of',
  'dorm',
  'hall',
  'building',
  'bldg',
  'center',
  'room',
  'rm',
  'apt',
  'suite',
]);

const tellingWords = (text: string) => wordsOf(text).filter((word) => !FILLER.has(word));

/** "Easton 4102" and "#4102 Easton" name a room as well as a building. */
function splitRoom(typed: string) {
  const parts = typed.split(/[\s,#]+/).filter(Boolean);
  const room = parts.findLast(isRoomNumber);
  return { room, name: parts.filter((part) => part !== room).join(' ') };
}

/** A word that more places share, such as "parking", does not pick any of them out. */
const MOST_SHARING = 15;
const MOST_GUESSES = 20;

/** A short word must be whole to count alone: "in" does not mean the Indoor Track. */
const says = (typed: string, word: string) =>
  word === typed ||
  (typed.length > 3 && word.startsWith(typed)) ||
  (word.length > 5 && word[0] === typed[0] && isOneSlip(typed, word));

/** The places that have a distinctive word among those typed. Rare words count most, and then early ones. */
function bySomeWords<Place extends { words: string[] }>(places: Place[], wanted: string[]): Place[] {
  const clues = wanted.map((typed, at) => {
    const holders = new Set(places.filter(({ words }) => words.some((word) => says(typed, word))));
    const weight = Math.log(1 + places.length / holders.size) * 0.75 ** at;
    return { holders, weight, distinctive: typed.length > 2 && holders.size <= MOST_SHARING };
  });
  const scoreOf = (place: Place) =>
    clues.reduce((sum, { holders, weight }) => sum + (holders.has(place) ? weight : 0), 0);
  const named = places.filter((place) => clues.some((clue) => clue.distinctive && clue.holders.has(place)));
  return best(named, scoreOf, MOST_GUESSES);
}

/**
 * The entries in which each typed word starts a word, in the order given, so that recent ones stay first.
 * When there are none, a room number and filler are set aside; then near spellings are offered, and last
 * the entries that have only some of the words, as in "eppley gym".
 */
export function searchPlaces<Entry>(
  entries: Entry[],
  textOf: (entry: Entry) => string,
  typed: string,
): { found: Entry[]; room?: string } {
  if (!typed.trim()) return { found: entries };
  const places = entries.map((entry) => {
    const text = textOf(entry);
    return { entry, text, words: wordsOf(text) };
  });
  const entriesOf = (found: typeof places) => found.map(({ entry }) => entry);
  const startedBy = (wanted: string[]) =>
    places.filter(({ words }) => wanted.every((start) => words.some((word) => word.startsWith(start))));

  const asTyped = startedBy(wordsOf(typed));
  const { name, room } = splitRoom(typed);
  const wanted = tellingWords(name);
  if (asTyped.length > 0 || wanted.length === 0) return { found: entriesOf(asTyped) };

  const named = startedBy(wanted);
  if (named.length > 0) return { found: entriesOf(named), room };
  const near = new Fuse(places, { keys: ['text'], threshold: 0.3, ignoreLocation: true })
    .search({ $and: wanted.map((text) => ({ text })) }, { limit: MOST_GUESSES })
    .map(({ item }) => item);
  if (near.length > 0) return { found: entriesOf(near), room };

  // In "commons 3 mailroom" the number is part of the name.
  const guesses = bySomeWords(places, tellingWords(typed));
  if (!room || guesses[0]?.words.includes(room.toLowerCase())) return { found: entriesOf(guesses) };
  return { found: entriesOf(bySomeWords(places, wanted)), room };
}
