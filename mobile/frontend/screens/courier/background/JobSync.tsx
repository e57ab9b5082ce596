import { useEffect, useRef } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { useAccount } from '@/context/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { forgetOtherJobs } from '@/services/jobs/cache';
import { keepCopiesOf } from '@/services/jobs/photoCopies';
import { useJobQueue } from '../hooks/useJobQueue';
import { useMyJobs } from '../hooks/useMyJobs';

/**
 * While there is a signal, sends the moves that wait and saves the held jobs' photos for when there is none.
 * Both are tried again whenever a job changes, and at each tick.
 */
export function JobSync() {
  const account = useAccount();
  const { photos } = useDevice();
  const queue = useJobQueue();
  const online = useOnline();
  const tick = useNow();
  const jobs = useMyJobs({ refetchOnMount: true }).query.data;
  const copying = useRef(Promise.resolve());

  useEffect(() => void queue.tidy(), [queue]);
  useEffect(() => jobs && forgetOtherJobs(account.queries, jobs), [account, jobs, tick]);

  useEffect(() => {
    if (!online) return;
    void queue.sync();
    if (!jobs) return;
    const paths = jobs.flatMap(({ attachments }) =>
      attachments.filter((photo) => !photo.byCourier).map(({ url }) => url),
    );
    copying.current = copying.current.then(() => keepCopiesOf(paths, account, photos));
  }, [account, photos, queue, online, jobs, tick]);

  return null;
}
