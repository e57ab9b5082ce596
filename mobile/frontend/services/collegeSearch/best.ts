import type { College } from '@quadhop/contract';

export const MOST_RESULTS = 25;

/** Between equal matches, more students mean the larger college, and the open one. */
export const standingOf = ({ size, active }: College): number => 0.06 * size + (active ? 0.08 : 0);

/** One letter matches thousands of colleges, so they are not all sorted. */
export function best<T>(items: readonly T[], scoreOf: (item: T) => number, count = MOST_RESULTS): T[] {
  const top: { item: T; score: number }[] = [];
  let bar = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score <= bar) continue;
    const place = top.findIndex((other) => other.score < score);
    top.splice(place < 0 ? top.length : place, 0, { item, score });
    if (top.length > count) bar = top.pop()?.score ?? bar;
  }
  return top.map(({ item }) => item);
}

export const largestFirst = (colleges: readonly College[]): College[] => best(colleges, standingOf);
