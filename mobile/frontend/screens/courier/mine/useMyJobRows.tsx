import { after, formatDistance, hasPassed, MINUTE } from '@quadhop/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle, Strip } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useStored } from '@/hooks/useStored';
import { MOVES } from '@/services/jobs/moves';
import { formatTime } from '@/services/time';
import { useEndedJobs, useMyJobs } from '../hooks/useMyJobs';
import { useStops } from '../hooks/useStops';
import { RefusalCard, UnsyncedCard } from '../job/MoveCards';
import { EndedCard } from './EndedCard';
import { LaterStop, NextStop } from './StopCards';

/** For this long, the courier may still be walking to a cancelled job's pickup. */
const CANCEL_NEWS = 10 * MINUTE;

/** My Jobs from top to bottom: what needs attention, the stops, what waits to sync, and what has ended. */
export function useMyJobRows() {
  const { t } = useTranslation('courier');
  const { query, jobs = [] } = useMyJobs();
  const endedQuery = useEndedJobs();
  const [moves = []] = useStored(MOVES);
  const stops = useStops(jobs);
  const now = useNow();

  const ended = endedQuery.data ?? [];
  const refused = moves.filter(({ refusal }) => refusal);
  const justCancelled = ended.filter(
    ({ id, ending, endedAt }) =>
      ending === 'cancelled' &&
      !hasPassed(after(endedAt, CANCEL_NEWS), now) &&
      !refused.some(({ jobId }) => jobId === id),
  );
  const last = stops.at(-1);

  const rows: (ReactElement | false | undefined)[] = [
    ...justCancelled.map(({ id, pickupName }) => (
      <Strip key={`cancelled ${id}`} tone="warning" text={t('mine.justCancelled', { pickupName })} />
    )),
    ...refused.map(({ jobId }) => (
      <RefusalCard key={`refused ${jobId}`} id={jobId} held={jobs.some(({ id }) => id === jobId)} />
    )),
    last && (
      <SectionTitle
        key="stops"
        title={t('mine.stops', { count: stops.length })}
        hint={t('mine.plan', {
          distance: formatDistance(stops.reduce((sum, { meters }) => sum + meters, 0)),
          time: formatTime(last.doneAt),
        })}
      />
    ),
    ...stops.map((stop, index) => {
      const key = `${stop.end.kind} ${stop.job.id}`;
      return index === 0 ? (
        <NextStop key={key} stop={stop} />
      ) : (
        <LaterStop key={key} stop={stop} number={index + 1} />
      );
    }),
    ...jobs.map((job) => !job.next && !job.refused && <UnsyncedCard key={`unsynced ${job.id}`} job={job} />),
    ended.length > 0 && <SectionTitle key="ended" title={t('mine.ended')} />,
    ...ended.map((job) => <EndedCard key={`ended ${job.id}`} job={job} now={now} />),
  ];

  return {
    query,
    rows: rows.flatMap((row) => row || []),
    idle: jobs.length + refused.length + justCancelled.length === 0,
    refresh: () => Promise.all([query.refetch(), endedQuery.refetch()]),
  };
}
