import { hasPassed } from '@quadhop/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import type { ChosenSpot } from '@/components/places';
import { useAccount } from '@/context/SessionContext';
import { useCampus } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useStored } from '@/hooks/useStored';
import { openJobsQuery, rankJobs, SORTS, without, type Sort } from '@/services/jobs/openJobs';
import type { Slot } from '@/services/storage';
import { useCourierPosition } from '../hooks/useCourierPosition';

export const SORT: Slot<Sort> = { name: 'jobSort', version: 1, schema: z.enum(SORTS), empty: 'newest' };

export function useOpenJobs() {
  const account = useAccount();
  const options = openJobsQuery(account, useCampus().id);
  const query = useQuery(options);
  const now = Math.max(useNow(), query.dataUpdatedAt);
  const position = useCourierPosition();
  const [sort = SORT.empty, storedSort] = useStored(SORT);
  const [headingTo, setHeadingTo] = useState<ChosenSpot | null>(null);

  const { data } = query;
  const { lat, lng } = position.point;
  const all = useMemo(
    () => rankJobs(data ?? [], sort, { lat, lng }, headingTo),
    [data, sort, lat, lng, headingTo],
  );
  const ranked = useMemo(() => all.filter(({ card }) => !hasPassed(card.expiresAt, now)), [all, now]);

  return {
    query,
    ranked,
    now,
    position,
    sort,
    headingTo,
    // The phone is asked where it is only once the courier wants something measured from there.
    sortBy(chosen: Sort) {
      void storedSort.set(chosen);
      if (chosen === 'nearest') void position.locate();
    },
    headTo(spot: ChosenSpot | null) {
      setHeadingTo(spot);
      if (spot) void position.locate();
    },
    remove: (id: string) =>
      void account.queries.setQueryData(options.queryKey, (cards) => cards && without(cards, id)),
  };
}

export type OpenJobsState = ReturnType<typeof useOpenJobs>;
