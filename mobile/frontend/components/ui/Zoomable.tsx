import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useGestures } from '@/hooks/useGestures';

const MAX_ZOOM = 4;

const within = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

function ScrollZoom({ children }: { children: ReactNode }) {
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM} contentContainerStyle={styles.stage}>
      {children}
    </ScrollView>
  );
}

export function PinchZoom({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const [view, setView] = useState({ scale: 1, x: 0, y: 0 });

  const move = (factor: number, by = { x: 0, y: 0 }) =>
    setView((now) => {
      const scale = within(now.scale * factor, 1, MAX_ZOOM);
      const shifted = (axis: 'x' | 'y', length: number) => {
        const overhang = ((scale - 1) * length) / 2;
        return within((now[axis] * scale) / now.scale + by[axis], -overhang, overhang);
      };
      return { scale, x: shifted('x', width), y: shifted('y', height) };
    });
  const gestures = useGestures({ onDrag: (by) => move(1, by), onPinch: move });

  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    <View {...gestures} style={styles.frame}>
      <View style={[styles.stage, { transform }]}>{children}</View>
    </View>
  );
}

/** Only iOS's scroll view zooms by itself. */
export const Zoomable = Platform.OS === 'ios' ? ScrollZoom : PinchZoom;

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  stage: { flexGrow: 1, justifyContent: 'center' },
});
