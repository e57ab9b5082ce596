import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useMemo, type ReactNode } from 'react';
import type { Account, Ending } from '@/services/account';
import type { Session, SessionState } from '@/services/session';

interface SessionValue extends Omit<Session, 'get' | 'subscribe' | 'restore'> {
  account: Account | null;
  /** While signed out: how the last sign-in ended, if it did since the app started. */
  ending: Ending | null;
}

const SessionContext = createContext<SessionValue | null>(null);

interface Props {
  session: Session;
  state: Extract<SessionState, { status: 'signedIn' | 'signedOut' }>;
  children: ReactNode;
}

/** All that is below starts afresh for each person, so that no state passes from one to the next. */
export function SessionProvider({ session, state, children }: Props) {
  const value = useMemo(
    () =>
      state.status === 'signedIn'
        ? { ...session, call: state.account.call, account: state.account, ending: null }
        : { ...session, account: null, ending: state.ending },
    [session, state],
  );
  const { queries } = state.status === 'signedIn' ? state.account : state;
  return (
    <SessionContext key={value.account?.id ?? value.ending} value={value}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): SessionValue {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider above it.');
  return session;
}

export function useAccount(): Account {
  const { account } = useSession();
  if (!account) throw new Error('useAccount is for screens that need a sign-in.');
  return account;
}
