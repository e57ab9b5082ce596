import { useEffect } from 'react';
import { useAccount, useSession } from '@/context/SessionContext';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useApiQuery, useRefresh } from '@/hooks/useApiQuery';
import { useLiveEvent } from '@/hooks/useLiveEvent';
import { useOnline } from '@/hooks/useOnline';
import { markOffline } from '@/services/connection';
import { isCatalog } from '@/services/queryCache';
import { refreshQueries } from '@/services/queryKeys';

/** Holds the live connection, and refetches what the server says has changed. */
export function LiveUpdates() {
  const { backend, expire } = useSession();
  const { live, queries } = useAccount();
  const online = useOnline();
  const refresh = useRefresh();
  // A refetch that began as the app mounted would draw every reader of the account twice.
  useApiQuery('getMe', {}, { enabled: useAfterPaint() });

  useEffect(() => {
    if (!online) return;
    return live.open(async (state) => {
      if (state === 'signed_out') await expire();
      // Events are not kept for a socket that was away.
      if (state === 'connected') await refreshQueries(queries, { predicate: (query) => !isCatalog(query) });
      if (state === 'dropped' && !(await backend.isUp())) markOffline();
    });
  }, [online, live, queries, backend, expire]);

  useLiveEvent('account:changed', () => refresh('getMe'));
  useLiveEvent('notification:new', () => refresh('listNotifications'));
  useLiveEvent('order:changed', ({ id }) => {
    refresh('getOrder', { id });
    refresh('listOrders');
    refresh('getJob', { id });
    refresh('listMyJobs');
    refresh('listEndedJobs');
  });
  useLiveEvent('earnings:changed', () => {
    refresh('getEarningTotals');
    refresh('listEarnings');
    refresh('listPayouts');
  });

  return null;
}
