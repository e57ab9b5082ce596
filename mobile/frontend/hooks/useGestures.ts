import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { gapBetween, type ScreenPoint } from '@/components/map/camera';

/** A finger that travels less than this has tapped. */
const TAP_SLOP = 8;

interface Gestures {
  onTap?(spot: ScreenPoint): void;
  onDrag(by: ScreenPoint): void;
  onPinch(factor: number): void;
}

const fingersOf = ({ nativeEvent }: GestureResponderEvent): ScreenPoint[] =>
  nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY }));

export function useGestures({ onTap, onDrag, onPinch }: Gestures): ViewProps {
  const touch = useRef<{ fingers: ScreenPoint[]; moved: boolean }>({ fingers: [], moved: false });
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      touch.current = { fingers: fingersOf(event), moved: false };
      // On Android, this keeps a scrolling parent from taking the drag.
      return true;
    },
    onResponderMove(event) {
      const fingers = fingersOf(event);
      const [first, second] = fingers;
      const [wasFirst, wasSecond] = touch.current.fingers;
      if (!first || !wasFirst) return;
      if (!touch.current.moved && !second && gapBetween(first, wasFirst) < TAP_SLOP) return;
      touch.current = { fingers, moved: true };
      if (second && wasSecond)
        onPinch(gapBetween(first, second) / Math.max(1, gapBetween(wasFirst, wasSecond)));
      else if (!second && !wasSecond) onDrag({ x: first.x - wasFirst.x, y: first.y - wasFirst.y });
    },
    onResponderRelease({ nativeEvent }) {
      if (!touch.current.moved) onTap?.({ x: nativeEvent.locationX, y: nativeEvent.locationY });
    },
  };
}
