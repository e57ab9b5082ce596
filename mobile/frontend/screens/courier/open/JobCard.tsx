import { formatCents, formatDistance, type JobCard as OpenJob } from '@quadhop/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow, ListRow } from '@/components/cards';
import { Badge, Button, Column, Row, Text } from '@/components/ui';
import { orderTypeIcons } from '@/constants/orderTypes';
import { formatTime } from '@/services/time';
import { END_ICONS } from '../ends';
import { dotted } from '../words';

const ON_YOUR_WAY_MINUTES = 5;

interface JobCardProps {
  card: OpenJob;
  minutesLeft: number;
  metersAway: number | null;
  extraMinutes: number | null;
  disabled: boolean;
  busy: boolean;
  onAccept(job: { id: string }): void;
}

function Detour({ minutes }: { minutes: number }) {
  const { t } = useTranslation('courier');
  const slight = minutes <= ON_YOUR_WAY_MINUTES;
  return (
    <Badge
      tone={slight ? 'success' : 'neutral'}
      label={t(slight ? 'open.onYourWay' : 'open.detour', { minutes })}
    />
  );
}

export const JobCard = memo(function JobCard(props: JobCardProps) {
  const { card, minutesLeft, metersAway, extraMinutes, disabled, busy, onAccept } = props;
  const { t } = useTranslation(['courier', 'common']);
  const type = t(`common:orderType.${card.type}`);
  const about = dotted(card.description, card.itemSize && t(`size.${card.itemSize}`));

  return (
    <Card label={t('typedTrip', { type, pickupName: card.pickup.name, dropoffName: card.dropoff.name })}>
      <ListRow
        icon={orderTypeIcons[card.type]}
        title={type}
        subtitle={dotted(
          formatDistance(card.distanceMeters),
          t('open.minutesLeft', { minutes: minutesLeft }),
        )}
        trailing={
          <>
            <Text variant="title">{formatCents(card.payoutCents)}</Text>
            <Text variant="caption" color="muted">
              {card.tipCents > 0
                ? t('open.withTip', { amount: formatCents(card.tipCents) })
                : t('open.noTip')}
            </Text>
          </>
        }
      />
      <Row align="flex-start">
        {(['pickup', 'dropoff'] as const).map((end) => (
          <Column key={end} fill>
            <InfoRow icon={END_ICONS[end]} label={t(`end.${end}`)} value={card[end].name} lines={3} />
          </Column>
        ))}
      </Row>
      {!!about && (
        <Text color="muted" numberOfLines={3}>
          {about}
        </Text>
      )}
      <Row gap="sm">
        <Row fill wrap gap="xs">
          {extraMinutes !== null && <Detour minutes={Math.round(extraMinutes)} />}
          {metersAway !== null && (
            <Badge tone="neutral" label={t('open.away', { distance: formatDistance(metersAway) })} />
          )}
          {card.readyAt && <Badge label={t('readyAt', { time: formatTime(card.readyAt) })} />}
          {card.frontCents > 0 && (
            <Badge tone="warning" label={t('open.front', { amount: formatCents(card.frontCents) })} />
          )}
        </Row>
        <Button
          small
          label={t('open.accept')}
          disabled={disabled}
          busy={busy}
          onPress={() => onAccept({ id: card.id })}
        />
      </Row>
    </Card>
  );
});
