import { useEffect } from 'react';
import { useAccount } from '@/context/SessionContext';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { apiQuery, pagedQuery, useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { useCampus, useMe } from '@/hooks/useMe';
import { SORT } from '@/screens/courier/open/useOpenJobs';
import { openJobsQuery } from '@/services/jobs/openJobs';

/** Each screen refetches its own list as it opens. */
const ONCE = { staleTime: Infinity, gcTime: Infinity };

/** Live events keep it current, so it opens at once and its hand-off code can be shown with no signal. */
function KeptOrder({ id }: { id: string }) {
  useApiQuery('getOrder', { id }, { refetchInterval: false, notifyOnChangeProps: [] });
  return null;
}

function ActiveOrders() {
  const { items } = usePagedQuery(
    'listOrders',
    { scope: 'active' },
    { staleTime: Infinity, refetchInterval: false },
  );
  return items.map(({ id }) => <KeptOrder key={id} id={id} />);
}

/** Once Home is showing, loads what is a tap away, so that it opens with no spinner. */
export function Prefetch() {
  const account = useAccount();
  const campusId = useCampus().id;
  const { courierStatus, onDuty } = useMe();
  const delivering = courierStatus === 'approved' && onDuty;
  const started = useAfterPaint();

  useEffect(() => {
    if (!started) return;
    const { call, queries, storage } = account;
    void queries.prefetchQuery({ ...apiQuery(call, 'listPlaces', { campusId }), ...ONCE });
    void queries.prefetchQuery({ ...apiQuery(call, 'listLocations'), ...ONCE });
    void queries.prefetchInfiniteQuery({ ...pagedQuery(call, 'listNotifications'), ...ONCE });
    if (!delivering) return;
    storage.open(SORT);
    void queries.prefetchQuery({ ...openJobsQuery(account, campusId), ...ONCE });
    void queries.prefetchQuery({ ...apiQuery(call, 'getEarningTotals'), ...ONCE });
    void queries.prefetchInfiniteQuery({ ...pagedQuery(call, 'listEarnings'), ...ONCE });
  }, [started, account, campusId, delivering]);

  return started && <ActiveOrders />;
}
