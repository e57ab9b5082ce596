import { startTransition, useEffect, useState } from 'react';

/** Turns true once the first frame in which `drawn` held is on screen. For work that should not delay that frame. */
export function useAfterPaint(drawn = true): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    if (!drawn) return;
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, [drawn]);
  return painted;
}
