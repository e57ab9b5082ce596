import { isRoomNumber } from '@quadhop/contract';
import Fuse from 'fuse.js';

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

/** "Easton 4102" and "#4102 Easton" name a room as well as a building. */
function splitRoom(typed: string) {
  const parts = typed.split(/[\s,#]+/).filter(Boolean);
  const room = parts.findLast(isRoomNumber);
  return { room, name: parts.filter((part) => part !== room).join(' ') };
}

/**
 * The entries in which each typed word starts a word, in the order given, so that recent ones stay first.
 * When there are none, a room number and filler are set aside, and then near spellings are offered.
 */
export function searchPlaces<Entry>(
  entries: Entry[],
  textOf: (entry: Entry) => string,
  typed: string,
): { found: Entry[]; room?: string } {
  const startedBy = (wanted: string[]) =>
    entries.filter((entry) => {
      const words = wordsOf(textOf(entry));
      return wanted.every((start) => words.some((word) => word.startsWith(start)));
    });

  const asTyped = typed.trim() ? startedBy(wordsOf(typed)) : entries;
  const { name, room } = splitRoom(typed);
  const wanted = wordsOf(name).filter((word) => !FILLER.has(word));
  if (asTyped.length > 0 || wanted.length === 0) return { found: asTyped };

  const named = startedBy(wanted);
  if (named.length > 0) return { found: named, room };
  const spellings = new Fuse(
    entries.map((entry) => ({ entry, text: textOf(entry) })),
    { keys: ['text'], threshold: 0.3, ignoreLocation: true },
  );
  const near = spellings.search({ $and: wanted.map((text) => ({ text })) }, { limit: 20 });
  return { found: near.map(({ item }) => item.entry), room };
}
