import { centerOf, type Point } from '@quadhop/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useCampus } from '@/hooks/useMe';

/** Follows a walking courier while the screen is in front. The position never leaves the phone. */
export function useCourierPosition(lastSeenAt?: Point) {
  const campus = useCampus();
  const position = useDevicePosition(lastSeenAt ?? centerOf(campus));
  useFocusEffect(position.follow);
  return position;
}
