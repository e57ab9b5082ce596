import { Activity, type ReactNode } from 'react';

/** Hides views in place of removing them. React draws hidden ones in its spare time, so they come back quickly. */
export function KeptReady({ shown, children }: { shown: boolean; children: ReactNode }) {
  return <Activity mode={shown ? 'visible' : 'hidden'}>{children}</Activity>;
}
