import { firstName, hasPassed, type Party } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { spotLabel, type ChosenSpot } from '@/components/places';
import { Button } from '@/components/ui';
import { END_ICONS } from '@/constants/icons';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/services/time';
import { dotted } from '@/services/words';
import type { FinishedValues } from './orderRequest';

interface RequestSummaryProps {
  values: FinishedValues;
  locked: boolean;
  onEdit(): void;
}

export function RequestSummary({ values, locked, onEdit }: RequestSummaryProps) {
  const { t } = useTranslation('request');
  const now = useNow();
  const { readyAt, photos } = values;

  const labelOf = (spot: ChosenSpot, party: Party) =>
    values.type === 'person_to_person' && values.ordererIs !== party
      ? t('checkout.withPerson', { name: firstName(values[`${party}Name`]), spot: spotLabel(spot) })
      : spotLabel(spot);
  const extras = [
    readyAt && !hasPassed(readyAt, now) && t('ready.at', { time: formatTime(readyAt) }),
    photos.length > 0 && t('checkout.photos', { count: photos.length }),
  ];

  return (
    <Card>
      <InfoRow
        icon={END_ICONS.pickup}
        label={t('route.pickup.label')}
        value={labelOf(values.pickup, 'sender')}
        trailing={
          <Button
            variant="text"
            label={t('checkout.edit')}
            aria-label={t('checkout.editLabel')}
            disabled={locked}
            onPress={onEdit}
          />
        }
      />
      <InfoRow
        icon={END_ICONS.dropoff}
        label={t('route.dropoff.label')}
        value={labelOf(values.dropoff, 'recipient')}
      />
      <InfoRow
        icon="file-text"
        label={t('checkout.items')}
        value={values.description.trim()}
        lines={2}
        detail={dotted(...extras)}
      />
    </Card>
  );
}
