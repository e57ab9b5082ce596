import { pathTo, type Instant } from '@quadhop/contract';

export function iso(instant: Instant): string;
export function iso(instant: Instant | null): string | null;
export function iso(instant: Instant | null): string | null {
  return instant === null ? null : (instant instanceof Date ? instant : new Date(instant)).toISOString();
}

export const photoUrl = (photoId: string | null): string | null => photoId && pathTo('getPhoto', photoId);

export const presentRating = ({ ratingSum, ratingCount }: { ratingSum: number; ratingCount: number }) => ({
  ratingAvg: ratingCount === 0 ? 0 : Math.round((ratingSum / ratingCount) * 100) / 100,
  ratingCount,
});
