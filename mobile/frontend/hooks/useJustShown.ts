import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** True while a tap may still be the second half of the double tap that brought this view up. */
export function useJustShown(): boolean {
  const [justShown, setJustShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustShown(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justShown;
}
