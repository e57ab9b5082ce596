import { useEffect } from 'react';
import { useAccount } from '@/context/SessionContext';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { apiQuery, pagedQuery } from '@/hooks/useApiQuery';
import { useCampus, useMe } from '@/hooks/useMe';
import { openJobsQuery } from '@/services/jobs/openJobs';

/** Each screen refetches its own list as it opens. */
const ONCE = { staleTime: Infinity, gcTime: Infinity };

/** Once Home is showing, loads the lists that are a tap away, so that they open with no spinner. */
export function Prefetch() {
  const account = useAccount();
  const campusId = useCampus().id;
  const { courierStatus, onDuty } = useMe();
  const delivering = courierStatus === 'approved' && onDuty;
  const started = useAfterPaint();

  useEffect(() => {
    if (!started) return;
    const { call, queries } = account;
    void queries.prefetchQuery({ ...apiQuery(call, 'listPlaces', { campusId }), ...ONCE });
    void queries.prefetchQuery({ ...apiQuery(call, 'listLocations'), ...ONCE });
    void queries.prefetchInfiniteQuery({ ...pagedQuery(call, 'listNotifications'), ...ONCE });
    if (!delivering) return;
    void queries.prefetchQuery({ ...openJobsQuery(account, campusId), ...ONCE });
    void queries.prefetchQuery({ ...apiQuery(call, 'getEarningTotals'), ...ONCE });
    void queries.prefetchInfiniteQuery({ ...pagedQuery(call, 'listEarnings'), ...ONCE });
  }, [started, account, campusId, delivering]);

  return null;
}
