import { useState } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '@/constants/theme';
import type { MapSize } from '@/services/tileMap';
import type { MapPlace } from './MapDrawing';
import { MapSurface, type MapContent } from './MapSurface';

export function MapView<Place extends MapPlace>({
  height = 150,
  ...content
}: MapContent<Place> & { height?: number | 'fill' }) {
  const styles = useStyles();
  const [size, setSize] = useState<MapSize>();
  return (
    <View
      style={[styles.frame, height === 'fill' ? styles.fill : { height }]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && (content.area || content.pins.length > 0) && <MapSurface {...content} size={size} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.sunken },
  fill: { flex: 1 },
}));
