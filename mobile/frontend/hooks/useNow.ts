import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

/** The time in milliseconds, renewed at this interval. On a covered screen it waits, and catches up on return. */
export function useNow(everyMs = 10_000): number {
  const screen = use(NavigationContext);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let behind = false;
    function tick() {
      behind = !!screen && !screen.isFocused();
      if (!behind) setNow(Date.now());
    }
    const timer = setInterval(tick, everyMs);
    const stopListening = screen?.addListener('focus', () => behind && tick());
    return () => {
      clearInterval(timer);
      stopListening?.();
    };
  }, [everyMs, screen]);
  return now;
}
