import { feeForDistance, formatCents, formatDistance, quoteTrip } from '@quadhop/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCampus } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import type { RequestForm } from './draft';
import { PriceBar } from './PriceBar';

const SHORTEST_TRIP_METERS = 1;

/** The fee as the form is filled in, beside the way to checkout. */
export function QuoteBar({ form: { control }, onPress }: { form: RequestForm; onPress(): void }) {
  const { t } = useTranslation('request');
  const campus = useCampus();
  const online = useOnline();
  const [pickup, dropoff] = useWatch({ control, name: ['pickup', 'dropoff'] });
  const quote = pickup && dropoff && quoteTrip(campus, pickup, dropoff);
  const unquoted =
    pickup && dropoff
      ? t('form.tooFar')
      : t('form.feeFrom', { amount: formatCents(feeForDistance(SHORTEST_TRIP_METERS)) });

  return (
    <PriceBar
      label={t('form.quote')}
      amount={quote ? formatCents(quote.feeCents) : unquoted}
      caption={
        quote ? t('form.fee', { distance: formatDistance(quote.distanceMeters) }) : t('form.feeUnknown')
      }
      muted={!quote}
      action={{ label: t('form.next'), disabled: !online || !campus.active, onPress }}
    />
  );
}
