import { centerOf, distanceMeters, formatDistance, type DeliveryArea, type Point } from '@quadhop/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Column, IconButton } from '@/components/ui';
import { makeStyles, space } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import { useGestures } from '@/hooks/useGestures';
import type { MapPin, MapSize } from '@/services/tileMap';
import { fit, gapBetween, heartOf, isInView, pan, toPoint, toScreen, zoom, type ScreenPoint } from './camera';
import { MapDrawing, type MapPlace } from './MapDrawing';

/** A tap this near a place's dot means that place. */
const SNAP = 14;

export interface MapContent<Place extends MapPlace> {
  pins: readonly MapPin[];
  /** Joins the first two pins, and says how far apart they are. */
  line?: boolean;
  places?: readonly Place[];
  area?: DeliveryArea;
  /** Makes the map pan, zoom and take a tap. */
  onPick?: (point: Point, place?: Place) => void;
}

/** The drawing lies over the tile map until its tiles arrive, so pins show even if they never do. */
export function MapSurface<Place extends MapPlace>({
  pins,
  line = false,
  places = [],
  area,
  onPick,
  size,
}: MapContent<Place> & { size: MapSize }) {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  const { TileMap } = useDevice();
  const [tiled, setTiled] = useState(false);

  const heart = useMemo(() => (area ? heartOf(centerOf(area), places) : []), [area, places]);
  const fitted = fit(pins.length > 0 ? pins : heart, size);
  const [steered, steer] = useState(fitted);
  const camera = onPick ? steered : fitted;

  // A pin may be moved from outside, as by "Use my location", to where the camera isn't looking,
  // or be cut off when a message takes some of the map's room.
  const positions = [size.height, ...pins.map(({ lat, lng }) => `${lat},${lng}`)].join();
  const [followed, setFollowed] = useState(positions);
  if (followed !== positions) {
    setFollowed(positions);
    if (pins.some((pin) => !isInView(toScreen(pin, camera, size), size))) steer(fitted);
  }

  function pickAt(spot: ScreenPoint) {
    const reach = (place: Place) => gapBetween(spot, toScreen(place, camera, size));
    const [place] = places.filter((near) => reach(near) <= SNAP).sort((a, b) => reach(a) - reach(b));
    onPick?.(place ? { lat: place.lat, lng: place.lng } : toPoint(spot, camera, size), place);
  }

  const zoomBy = (factor: number) => steer((now) => zoom(now, factor));
  const gestures = useGestures({
    onTap: pickAt,
    onDrag: (by) => steer((now) => pan(now, by)),
    onPinch: zoomBy,
  });
  const [from, to] = line ? pins : [];
  const distance = from && to && formatDistance(distanceMeters(from, to));
  const names = pins.map(({ label }) => label).join(', ');

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={names ? t('map.withPins', { pins: names }) : t('map.empty')}
        style={styles.layer}
      >
        {TileMap && (
          <TileMap
            pins={pins}
            line={line}
            camera={fitted}
            size={size}
            onPick={onPick}
            onLoaded={() => setTiled(true)}
          />
        )}
        {!tiled && (
          <View aria-hidden {...(onPick && gestures)} style={[styles.layer, styles.drawing]}>
            <MapDrawing
              pins={pins}
              places={places}
              area={area}
              distance={distance}
              camera={camera}
              size={size}
            />
          </View>
        )}
      </View>
      {tiled && distance && (
        <View style={styles.distance}>
          <Badge label={distance} />
        </View>
      )}
      {onPick && !tiled && (
        <Column gap="sm" style={styles.controls}>
          <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => zoomBy(2)} style={styles.control} />
          <IconButton
            icon="minus"
            label={t('map.zoomOut')}
            onPress={() => zoomBy(0.5)}
            style={styles.control}
          />
        </Column>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0 },
  drawing: { backgroundColor: colors.sunken, pointerEvents: 'box-only', userSelect: 'none' },
  // At the top, clear of Google's attribution.
  distance: { position: 'absolute', top: space.sm, right: space.sm },
  controls: { position: 'absolute', right: space.md, bottom: space.md },
  control: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
