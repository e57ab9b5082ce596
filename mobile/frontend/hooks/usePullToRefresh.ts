import { useState } from 'react';
import { useOnline } from './useOnline';

/** The spinner stays until `reload` settles. Offline, where a refetch waits for the connection, there is none. */
export function usePullToRefresh(reload?: () => Promise<unknown>) {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  async function onRefresh() {
    setPulled(true);
    await Promise.allSettled([reload?.()]);
    setPulled(false);
  }

  return { refreshing: pulled && online, onRefresh };
}
