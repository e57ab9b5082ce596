import {
  detourMinutes,
  distanceMeters,
  LIMITS,
  toMillis,
  type JobCard,
  type Page,
  type Point,
} from '@quadhop/contract';
import { queryOptions } from '@tanstack/react-query';
import type { LiveConnection, SignedInBackend } from '../backend';

type Change = (cards: JobCard[]) => JobCard[];

export const without = (cards: JobCard[], id: string): JobCard[] => cards.filter((card) => card.id !== id);

/** Returns a function that stops listening. */
export function onListChange(live: LiveConnection, apply: (change: Change) => void): () => void {
  const stops = [
    live.on('job:listed', (card) => apply((cards) => [card, ...without(cards, card.id)])),
    live.on('job:unlisted', ({ id }) => apply((cards) => without(cards, id))),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Every page, since sorting is over them all. What was announced meanwhile is applied on top. */
async function fetchOpenJobs({ call, live }: SignedInBackend): Promise<JobCard[]> {
  const missed: Change[] = [];
  const stop = onListChange(live, (change) => missed.push(change));
  try {
    const cards: JobCard[] = [];
    let cursor: number | undefined;
    do {
      const page: Page<JobCard> = await call('listOpenJobs', { cursor, limit: LIMITS.pageSize });
      cards.push(...page.items);
      cursor = page.next ?? undefined;
    } while (cursor !== undefined);
    return missed.reduce((list, change) => change(list), cards);
  } finally {
    stop();
  }
}

export const openJobsQuery = (server: SignedInBackend, campusId: string) =>
  queryOptions({ queryKey: ['listOpenJobs', { campusId }], queryFn: () => fetchOpenJobs(server) });

export const SORTS = ['nearest', 'bestPaid', 'newest'] as const;
export type Sort = (typeof SORTS)[number];

export interface RankedJob {
  card: JobCard;
  metersAway: number;
  /** Null unless the courier has said where they are heading. */
  extraMinutes: number | null;
}

const RANKS: Record<Sort, (card: JobCard, metersAway: number) => number> = {
  nearest: (_card, metersAway) => metersAway,
  bestPaid: (card) => -card.payoutCents,
  newest: (card) => -toMillis(card.createdAt),
};

/** A destination overrides the sort. Among equals, the better paid comes first. */
export function rankJobs(cards: JobCard[], sort: Sort, from: Point, headingTo: Point | null): RankedJob[] {
  return cards
    .map((card) => {
      const metersAway = distanceMeters(from, card.pickup);
      const extraMinutes = headingTo && detourMinutes(from, headingTo, card);
      return { card, metersAway, extraMinutes, rank: extraMinutes ?? RANKS[sort](card, metersAway) };
    })
    .sort((a, b) => a.rank - b.rank || b.card.payoutCents - a.card.payoutCents);
}
