import { feeForDistance, formatCents, formatDistance, quoteTrip } from '@quadhop/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCampus } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import type { RequestForm } from './draft';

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
    <Row gap="sm">
      <Column fill gap="none" role="group" aria-label={t('form.quote')} aria-live="polite">
        <Text variant="title" color={quote ? 'text' : 'muted'}>
          {quote ? formatCents(quote.feeCents) : unquoted}
        </Text>
        <Text variant="caption" color="muted">
          {quote ? t('form.fee', { distance: formatDistance(quote.distanceMeters) }) : t('form.feeUnknown')}
        </Text>
      </Column>
      <Button
        label={t('form.next')}
        disabled={!online || !campus.active}
        onPress={onPress}
        style={styles.next}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ next: { flexGrow: 0.15, maxWidth: '60%', paddingHorizontal: space.lg } });
