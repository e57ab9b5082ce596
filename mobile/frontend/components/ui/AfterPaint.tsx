import type { ReactNode } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';

/** The foot of a long screen, drawn once its head is showing. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useAfterPaint() ? children : null;
}
