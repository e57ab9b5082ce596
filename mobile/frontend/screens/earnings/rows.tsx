import { formatCents, type EarningView, type PayoutStatus, type PayoutView } from '@quadhop/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/cards';
import { Badge, Text } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';
import { formatDayAndTime, formatTime } from '@/services/time';
import { dotted } from '@/services/words';

const STATUS_TONES = { pending: 'warning', sent: 'success', failed: 'danger' } as const;

function Status({ status }: { status: PayoutStatus }) {
  const { t } = useTranslation('courier');
  return <Badge tone={STATUS_TONES[status]} label={t(`earnings.status.${status}`)} />;
}

function explain(t: TFunction<'courier'>, earning: EarningView): string {
  const { kind, outcome, feeShareCents, tipCents, repaidCents, recoveredCents } = earning;
  const part = (name: 'fee' | 'tip' | 'repaid' | 'recovered' | 'tipLowered', cents: number) =>
    cents > 0 && t(`earnings.${name}`, { amount: formatCents(cents) });
  const lines = {
    delivery: [
      dotted(part('fee', feeShareCents), part('tip', tipCents)),
      part('repaid', repaidCents),
      outcome && outcome !== 'handed_over' && t(`ending.${outcome}`),
    ],
    cancel: [t('earnings.cancel')],
    tip_change: [part('tipLowered', -tipCents) || t('earnings.tipRaised')],
    repayment: [t('earnings.repayment')],
  };
  return [...lines[kind], part('recovered', recoveredCents)].filter(Boolean).join('\n');
}

export function EarningRow({ earning }: { earning: EarningView }) {
  const { t } = useTranslation('courier');
  const earnedCents = earning.feeShareCents + earning.tipCents - earning.recoveredCents;
  return (
    <ListRow
      icon={TYPE_ICONS[earning.orderType]}
      title={dotted(earning.dropoffName, formatTime(earning.createdAt))}
      subtitle={explain(t, earning)}
      trailing={
        // A lowered tip counts in the row that makes up for it.
        earning.tipCents >= 0 && (
          <>
            <Text variant="section" color={earnedCents > 0 ? 'text' : 'muted'}>
              {formatCents(earning.kind === 'repayment' ? earning.repaidCents : earnedCents)}
            </Text>
            {earning.payoutStatus && <Status status={earning.payoutStatus} />}
          </>
        )
      }
    />
  );
}

export function PayoutRow({
  payout: { amountCents, status, createdAt, sentAt, nextRetryAt },
}: {
  payout: PayoutView;
}) {
  const { t } = useTranslation('courier');
  const standing = {
    sent: formatDayAndTime(sentAt ?? createdAt),
    pending: t('earnings.sending', { time: formatTime(createdAt) }),
    failed: nextRetryAt ? t('earnings.retryAt', { time: formatTime(nextRetryAt) }) : t('earnings.stopped'),
  };
  return (
    <ListRow
      icon="arrow-up-right"
      title={formatCents(amountCents)}
      subtitle={standing[status]}
      trailing={<Status status={status} />}
    />
  );
}
