import type { CampusView, Me } from '@quadhop/contract';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from './useApiQuery';

/** Null while signed out. `LiveUpdates` keeps it fresh, so reading it costs no request. */
export function useOptionalMe(): Me | null {
  const enabled = useSession().account !== null;
  return useApiQuery('getMe', {}, { enabled, refetchOnMount: false, refetchInterval: false }).data ?? null;
}

export function useMe(): Me {
  const me = useOptionalMe();
  if (!me) throw new Error('useMe is for screens that need a sign-in.');
  return me;
}

export function useCampus(): CampusView {
  const { campus } = useMe();
  if (!campus) throw new Error('useCampus is for screens that need a campus.');
  return campus;
}
