import type { Point } from '@quadhop/contract';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { degreesPerPoint } from '@/components/map/camera';
import { useTheme } from '@/constants/theme';
import type { TileMapProps } from '@/services/tileMap';

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

export function GoogleMap({ pins, line, camera, size, onPick, onLoaded }: TileMapProps) {
  const { colors, tones, dark } = useTheme();
  const map = useRef<MapView>(null);
  const still = !onPick;
  const pinned = pins.length > 0;
  const { lat, lng } = camera.center;
  const step = degreesPerPoint(camera);
  const region = {
    ...toLatLng(camera.center),
    latitudeDelta: step.lat * size.height,
    longitudeDelta: step.lng * size.width,
  };

  // Follows the pin, and leaves the zoom as the user set it.
  useEffect(() => {
    if (!still && pinned) map.current?.animateCamera({ center: toLatLng({ lat, lng }) });
  }, [still, pinned, lat, lng]);

  function pick({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: still ? 'none' : 'auto' }]}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        {...(still ? { region, liteMode: true } : { initialRegion: region })}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapLoaded={onLoaded}
        onPress={pick}
        onPoiClick={pick}
      >
        {line && (
          <Polyline
            coordinates={pins.map(toLatLng)}
            strokeColor={colors.link}
            strokeWidth={3}
            lineDashPattern={[4, 10]}
          />
        )}
        {pins.map((pin, index) => (
          <Marker
            key={`${pin.kind}${index}`}
            coordinate={toLatLng(pin)}
            title={pin.label}
            pinColor={pin.kind === 'dropoff' ? tones.success.text : colors.primary}
          />
        ))}
      </MapView>
    </View>
  );
}
