import type { ReactNode } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';

/** For what can wait until the screen is showing, such as the foot of a long one. */
export function AfterPaint({ children }: { children: ReactNode }) {
  return useAfterPaint() ? children : null;
}
