import { zodResolver } from '@hookform/resolvers/zod';
import { field, LIMITS } from '@quadhop/contract';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, ListRow } from '@/components/cards';
import { FormChips, FormFailure, FormField, FormSwitch } from '@/components/forms';
import { Body } from '@/components/ui/Body';
import { useSaveLocation } from '@/hooks/useLocations';
import { useSubmit } from '@/hooks/useSubmit';
import { newKey } from '@/services/keys';
import { spotAtLocation, type ChosenSpot } from './spot';
import { StepButtons } from './StepButtons';

const Details = z.object({
  room: field.line(LIMITS.placeChars),
  save: z.boolean(),
  label: field.line(LIMITS.nameChars),
});

interface DetailStepProps {
  spot: ChosenSpot;
  onBack(): void;
  onDone(spot: ChosenSpot): void;
}

/** The room or meeting spot, and whether to keep the location for next time. */
export function DetailStep({ spot, onBack, onDone }: DetailStepProps) {
  const { t } = useTranslation(['request', 'common']);
  const saveLocation = useSaveLocation();
  const [id] = useState(newKey);
  const form = useForm({
    resolver: zodResolver(Details),
    defaultValues: { room: spot.detail ?? '', save: false, label: '' },
  });
  const { control, formState } = form;
  const saving = useWatch({ control, name: 'save' });
  const spots = [t('detail.entrance'), t('detail.lobby'), t('detail.desk')];

  const confirm = useSubmit(form, async ({ room, save, label }) => {
    if (!save) return onDone({ ...spot, detail: room || null });
    const { name: building, lat, lng } = spot;
    const location = { id, label: label || building.slice(0, LIMITS.nameChars), building, room, lat, lng };
    onDone(spotAtLocation(await saveLocation.mutateAsync(location)));
  });

  return (
    <Body
      bottomInset={0}
      footer={
        <StepButtons
          label={t('common:done')}
          busy={formState.isSubmitting}
          onBack={onBack}
          onPress={confirm}
        />
      }
    >
      <Card>
        <ListRow icon="map-pin" title={spot.name} />
      </Card>
      <FormField
        control={control}
        name="room"
        label={t('detail.label')}
        placeholder={t('detail.placeholder')}
        hint={t('detail.hint')}
        enterKeyHint="done"
      />
      <FormChips
        control={control}
        name="room"
        hideLabel
        label={t('detail.presets')}
        options={spots.map((value) => ({ value, label: value }))}
      />
      <Card>
        <FormSwitch
          control={control}
          name="save"
          icon="home"
          label={t('detail.save')}
          hint={t('detail.saveHint')}
        />
        {saving && (
          <FormField
            control={control}
            name="label"
            label={t('detail.name')}
            placeholder={t('detail.namePlaceholder')}
          />
        )}
      </Card>
      <FormFailure errors={formState.errors} />
    </Body>
  );
}
