import type { OrderType, PlaceKind } from '@quadhop/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { FieldError } from '@/components/forms';
import { spotLabel, SpotPicker } from '@/components/places';
import { Column } from '@/components/ui';
import { END_ICONS } from '@/constants/icons';
import type { RequestForm } from '../draft';

const usualPickup: Partial<Record<OrderType, PlaceKind>> = {
  dining: 'dining_hall',
  restaurant: 'restaurant',
  kiosk: 'kiosk',
  package: 'mail_room',
};

function EndField({ form, end }: { form: RequestForm; end: 'pickup' | 'dropoff' }) {
  const { t } = useTranslation('request');
  const [picking, setPicking] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: end });
  return (
    <Column gap="xs">
      <InfoRow
        icon={END_ICONS[end]}
        label={t(`route.${end}.label`)}
        value={field.value && spotLabel(field.value)}
        placeholder={t(`route.${end}.placeholder`)}
        onPress={() => setPicking(true)}
      />
      <FieldError error={fieldState.error?.message} />
      <SpotPicker
        visible={picking}
        title={t(`route.${end}.label`)}
        kind={end}
        value={field.value}
        prefer={end === 'pickup' ? usualPickup[form.getValues('type')] : undefined}
        askDetail={end === 'dropoff'}
        onChange={(spot) => {
          field.onChange(spot);
          void form.trigger(end);
        }}
        onClose={() => setPicking(false)}
      />
    </Column>
  );
}

export function RouteFields({ form }: { form: RequestForm }) {
  return (
    <Card divided>
      <EndField form={form} end="pickup" />
      <EndField form={form} end="dropoff" />
    </Card>
  );
}
