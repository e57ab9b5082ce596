import { centerOf, ERRORS, isInsideArea, type PlaceView, type Point } from '@quadhop/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapView } from '@/components/map';
import { Button, Column, Strip } from '@/components/ui';
import { makeStyles, space } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import { useDevicePosition, type DevicePosition } from '@/hooks/useDevicePosition';
import { useCampus } from '@/hooks/useMe';
import { usePlaces } from '@/hooks/usePlaces';
import type { MapPin } from '@/services/tileMap';

interface PinPickerProps {
  value: Point | null;
  label: string;
  kind: MapPin['kind'];
  onChange(point: Point, place?: PlaceView): void;
}

/** Fills a sheet or screen that does not scroll. */
export function PinPicker({ value, label, kind, onChange }: PinPickerProps) {
  const { t } = useTranslation('request');
  const styles = useStyles();
  const campus = useCampus();
  const { apps } = useDevice();
  const { data: places } = usePlaces();
  const { locate, locating } = useDevicePosition(centerOf(campus));
  const [source, setSource] = useState<DevicePosition['source']>();
  const taps = useRef(0);

  async function pinMyLocation() {
    const tapsBefore = taps.current;
    const found = await locate();
    // A slow answer must not move a pin that was placed in the meantime.
    if (taps.current !== tapsBefore) return;
    setSource(found.source);
    onChange(found.point);
  }

  function pick(point: Point, place?: PlaceView) {
    taps.current += 1;
    setSource(undefined);
    onChange(point, place);
  }

  return (
    <Column fill gap="sm">
      <Column fill>
        <MapView
          height="fill"
          area={campus}
          places={places}
          pins={value ? [{ lat: value.lat, lng: value.lng, kind, label: label || t('pin.unnamed') }] : []}
          onPick={pick}
        />
        <Button
          small
          variant="outline"
          icon="crosshair"
          label={t('pin.locate')}
          busy={locating}
          onPress={pinMyLocation}
          style={styles.locate}
        />
      </Column>
      {value && !isInsideArea(campus, value) && <Strip tone="danger" text={ERRORS.outside_area[1]} />}
      {source === 'unavailable' && <Strip tone="warning" text={t('pin.unavailable')} />}
      {source === 'denied' && (
        <Strip
          tone="warning"
          text={t('pin.denied')}
          trailing={
            <Button variant="text" label={t('pin.settings')} onPress={() => void apps.openSettings()} />
          }
        />
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The lower corners hold the zoom buttons and the tiles' credit.
  locate: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
