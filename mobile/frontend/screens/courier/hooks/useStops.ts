import { planRoute, toMillis, type Errand, type RouteStop } from '@quadhop/contract';
import { useNow } from '@/hooks/useNow';
import { useStored } from '@/hooks/useStored';
import { DRAFTS } from '@/services/jobs/drafts';
import type { HeldJob } from '@/services/jobs/moves';
import { endOf, type End } from '../ends';
import { useCourierPosition } from './useCourierPosition';

export interface Stop extends Pick<RouteStop<Errand>, 'meters' | 'doneAt'> {
  job: HeldJob;
  end: End;
}

const pickupTime = (job: HeldJob) => toMillis(job.pickedUpAt ?? job.moves[0]?.tappedAt ?? 0);

/** The stops still to make, in the quickest order. */
export function useStops(jobs: HeldJob[] = []): Stop[] {
  const now = useNow();
  const [drafts] = useStored(DRAFTS);
  const [latest] = jobs
    .filter(({ next }) => next === 'deliver')
    .sort((a, b) => pickupTime(b) - pickupTime(a));
  const { point } = useCourierPosition(latest?.pickup);

  const errands = jobs
    .filter(({ next }) => next)
    .map((job) => {
      const last = endOf(job, drafts?.[job.id]?.outcome === 'returned' ? 'return' : 'dropoff');
      return {
        job,
        last,
        pickup: job.next === 'pickUp' ? job.pickup : null,
        dropoff: last.spot,
        readyAt: job.readyAt,
      };
    });

  return planRoute(errands, point, now).map(({ errand: { job, last }, kind, meters, doneAt }) => ({
    job,
    end: kind === 'pickup' ? endOf(job, 'pickup') : last,
    meters,
    doneAt,
  }));
}
