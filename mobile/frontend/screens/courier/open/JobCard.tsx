import { formatCents, formatDistance, walkingMinutes, type JobCard as OpenJob } from '@quadhop/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow, ListRow } from '@/components/cards';
import { Badge, Button, Column, Row, Text } from '@/components/ui';
import { END_ICONS, TYPE_ICONS } from '@/constants/icons';
import { formatTime } from '@/services/time';
import { dotted } from '@/services/words';

const ON_YOUR_WAY_MINUTES = 5;
/** Longer names get a line each. */
const SIDE_BY_SIDE_CHARS = 22;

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
  const about = dotted(card.description?.replace(/\s+/g, ' '), card.itemSize && t(`size.${card.itemSize}`));
  const short = Math.max(card.pickup.name.length, card.dropoff.name.length) <= SIDE_BY_SIDE_CHARS;
  const Ends = short ? Row : Column;

  return (
    <Card label={t('typedTrip', { type, pickupName: card.pickup.name, dropoffName: card.dropoff.name })}>
      <ListRow
        icon={TYPE_ICONS[card.type]}
        title={type}
        subtitle={dotted(
          formatDistance(card.distanceMeters),
          metersAway !== null &&
            t('open.away', { minutes: Math.max(1, Math.round(walkingMinutes(metersAway))) }),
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
      <Ends align="stretch">
        {(['pickup', 'dropoff'] as const).map((end) => (
          <Column key={end} fill={short}>
            <InfoRow icon={END_ICONS[end]} label={t(`end.${end}`)} value={card[end].name} lines={3} />
          </Column>
        ))}
      </Ends>
      {!!about && <Text color="muted">{about}</Text>}
      <Row gap="sm">
        <Row fill wrap gap="xs">
          {extraMinutes !== null && <Detour minutes={Math.round(extraMinutes)} />}

          <Badge tone="neutral" label={t('open.minutesLeft', { minutes: minutesLeft })} />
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
