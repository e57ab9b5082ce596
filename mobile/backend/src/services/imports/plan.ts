import { isDeepStrictEqual } from 'node:util';
import type { Problem } from './table';

/** What an import does, or with a dry run would do. */
export interface ImportPlan {
  added: string[];
  changed: { name: string; fields: string[] }[];
  unchanged: number;
  /** Rows that differ from what the operator has made of them. */
  kept: string[];
  problems: Problem[];
  notes: string[];
  apply(): Promise<void>;
}

interface Matching<Row, Stored> {
  keysOf(item: Row | Stored): string[];
  /** How far apart the two are, or null if they cannot be the same thing. */
  gap(row: Row, stored: Stored): number | null;
  /** What the row says the stored one should be. An undefined value says nothing. */
  wanted(row: Row, stored: Stored): Partial<Stored>;
}

/** Pairs rows with stored ones that share a key, closest first, so that namesakes keep their own. */
function pairUp<Row, Stored>(
  rows: Row[],
  stored: Stored[],
  { keysOf, gap }: Matching<Row, Stored>,
): Map<Row, Stored> {
  const byKey = new Map<string, Stored[]>();
  for (const item of stored)
    for (const key of keysOf(item)) byKey.set(key, [...(byKey.get(key) ?? []), item]);

  const candidates = rows.flatMap((row) =>
    keysOf(row)
      .flatMap((key) => byKey.get(key) ?? [])
      .flatMap((item) => {
        const apart = gap(row, item);
        return apart === null ? [] : { row, item, apart };
      }),
  );
  const pairs = new Map<Row, Stored>();
  const taken = new Set<Stored>();
  for (const { row, item } of candidates.sort((a, b) => a.apart - b.apart)) {
    if (pairs.has(row) || taken.has(item)) continue;
    pairs.set(row, item);
    taken.add(item);
  }
  return pairs;
}

/** Sorts a file's rows into new, changed, unchanged, and those whose stored twin the operator has edited. */
export function compare<Row extends { name: string }, Stored extends { edited: boolean }>(
  rows: Row[],
  stored: Stored[],
  matching: Matching<Row, Stored>,
) {
  const pairs = pairUp(rows, stored, matching);
  const fresh = rows.filter((row) => !pairs.has(row));
  const differing = [...pairs].flatMap(([row, item]) => {
    const changes = Object.entries(matching.wanted(row, item)).filter(
      ([name, value]) => value !== undefined && !isDeepStrictEqual(value, item[name as keyof Stored]),
    );
    return changes.length > 0
      ? { name: row.name, item, changes: Object.fromEntries(changes) as Partial<Stored> }
      : [];
  });
  const updates = differing.filter(({ item }) => !item.edited);
  const summary = {
    added: fresh.map((row) => row.name),
    changed: updates.map(({ name, changes }) => ({ name, fields: Object.keys(changes) })),
    unchanged: pairs.size - differing.length,
    kept: differing.filter(({ item }) => item.edited).map(({ name }) => name),
  };
  return { fresh, updates, summary };
}
