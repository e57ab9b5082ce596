import { centerOf, type Point } from '@quadhop/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useCampus } from '@/hooks/useMe';

const RELOCATE_MS = 45_000;

/** Follows a walking courier while the screen is in front. The position never leaves the phone. */
export function useCourierPosition(lastSeenAt?: Point) {
  const campus = useCampus();
  const position = useDevicePosition(lastSeenAt ?? centerOf(campus), { onMount: true });
  const { source, locate } = position;
  const following = useIsFocused() && source === 'device';

  useEffect(() => {
    if (!following) return;
    const timer = setInterval(locate, RELOCATE_MS);
    void locate();
    return () => clearInterval(timer);
  }, [following, locate]);

  return position;
}
