import { useEffect } from 'react';
import { useAccount, useSession } from '@/context/SessionContext';
import { useApiQuery, useRefresh } from '@/hooks/useApiQuery';
import { useLiveEvent } from '@/hooks/useLiveEvent';
import { useOnline } from '@/hooks/useOnline';
import { markOffline } from '@/services/connection';
import { isCatalog } from '@/services/queryCache';

/** Holds the live connection, and refetches what the server says has changed. */
export function LiveUpdates() {
  const { backend, expire } = useSession();
  const { live, queries } = useAccount();
  const online = useOnline();
  const refresh = useRefresh();
  useApiQuery('getMe');

  useEffect(() => {
    if (!online) return;
    return live.open(async (state) => {
      if (state === 'signed_out') await expire();
      // Events are not kept for a socket that was away.
      if (state === 'connected') await queries.invalidateQueries({ predicate: (query) => !isCatalog(query) });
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
