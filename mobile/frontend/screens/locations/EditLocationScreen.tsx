import { zodResolver } from '@hookform/resolvers/zod';
import { LocationInput, type Point } from '@quadhop/contract';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/components/forms';
import { EditScreen } from '@/components/navigation';
import { SpotPicker } from '@/components/places';
import { IconButton, Text } from '@/components/ui';
import { useSaveLocation } from '@/hooks/useLocations';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScreenProps } from '@/navigation/params';
import { newKey } from '@/services/keys';
import { PinField } from './PinField';

const { lat, lng, ...words } = LocationInput.shape;

export function EditLocationScreen({ route: { params: saved } }: ScreenProps<'EditLocation'>) {
  const { t } = useTranslation('account');
  const save = useSaveLocation();
  const [id] = useState(() => saved?.id ?? newKey());
  const [finding, setFinding] = useState(false);
  const form = useForm({
    resolver: zodResolver(z.object({ ...words, pin: z.object({ lat, lng }, t('locations.pinMissing')) })),
    defaultValues: {
      label: saved?.label ?? '',
      building: saved?.building ?? '',
      room: saved?.room ?? '',
      pin: saved && { lat: saved.lat, lng: saved.lng },
    },
  });
  const { control } = form;
  const pin = useController({ control, name: 'pin' });
  const [label, building] = useWatch({ control, name: ['label', 'building'] });
  const submit = useSubmit(
    form,
    ({ pin: point, ...fields }) => save.mutateAsync({ id, ...fields, ...point }),
    { outside_area: 'pin' },
  );

  function moveTo(point: Point, placeName?: string) {
    pin.field.onChange({ lat: point.lat, lng: point.lng });
    if (placeName) form.setValue('building', placeName, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <EditScreen
      title={t(saved ? 'locations.editTitle' : 'locations.newTitle')}
      control={control}
      endsWith="pin"
      submitLabel={t('locations.submit')}
      onSubmit={submit}
    >
      <FormField
        control={control}
        name="label"
        label={t('locations.label')}
        placeholder={t('locations.labelExample')}
      />
      <FormField
        control={control}
        name="building"
        label={t('locations.building')}
        hint={t('locations.buildingHint')}
        autoCapitalize="words"
        trailing={
          <IconButton
            icon="search"
            variant="plain"
            color="link"
            label={t('locations.find')}
            onPress={() => setFinding(true)}
          />
        }
      />
      <FormField control={control} name="room" label={t('locations.room')} autoCorrect={false} />
      <PinField
        value={pin.field.value ?? null}
        label={label || building || t('locations.pin')}
        error={pin.fieldState.error?.message}
        onChange={(point, place) => moveTo(point, building ? undefined : place?.name)}
      />
      {saved && (
        <Text variant="caption" color="muted">
          {t('locations.editNote')}
        </Text>
      )}
      <SpotPicker
        visible={finding}
        kind="heading"
        title={t('locations.find')}
        onChange={(spot) => moveTo(spot, spot.name)}
        onClose={() => setFinding(false)}
      />
    </EditScreen>
  );
}
