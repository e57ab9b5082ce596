import { isInsideArea, type PlaceView, type Point } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms';
import { MapView } from '@/components/map';
import { PinPicker } from '@/components/places';
import { Button, Column, Sheet } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCampus } from '@/hooks/useMe';
import { usePlaces } from '@/hooks/usePlaces';

interface PinFieldProps {
  value: Point | null;
  label: string;
  error?: string;
  onChange(point: Point, place?: PlaceView): void;
}

export function PinField({ value, label, error, onChange }: PinFieldProps) {
  const { t } = useTranslation('account');
  const campus = useCampus();
  const { data: places } = usePlaces();
  const [moving, setMoving] = useState<{ point: Point | null; place?: PlaceView }>();
  const point = moving?.point ?? null;
  const action = t(value ? 'locations.movePin' : 'locations.placePin');

  function keep() {
    if (point) onChange(point, moving?.place);
    setMoving(undefined);
  }

  return (
    <Field label={t('locations.pin')} error={error}>
      <Column gap="sm">
        {value && <MapView pins={[{ ...value, kind: 'saved', label }]} area={campus} places={places} />}
        <Button
          small
          variant="outline"
          icon="map-pin"
          label={action}
          onPress={() => setMoving({ point: value })}
        />
      </Column>
      <Sheet
        visible={!!moving}
        scroll={false}
        title={action}
        subtitle={t('locations.pinHint')}
        onClose={() => setMoving(undefined)}
        footer={
          <Button
            label={t('locations.usePin')}
            disabled={!point || !isInsideArea(campus, point)}
            onPress={keep}
          />
        }
      >
        <Column fill style={{ padding: space.lg }}>
          <PinPicker
            value={point}
            label={label}
            kind="saved"
            onChange={(picked, place) => setMoving({ point: picked, place })}
          />
        </Column>
      </Sheet>
    </Field>
  );
}
