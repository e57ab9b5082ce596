import { after, costStanding, coveredCost, MINUTE, toMillis, WINDOWS } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { Button, Strip, Text } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import type { HeldJob } from '@/services/jobs/moves';
import { formatCountdown } from '@/services/time';
import { useClaimCost, useCostEntry } from '../hooks/useCostEntry';
import { useJobQueue } from '../hooks/useJobQueue';
import { CostSheet } from './CostFields';
import { costWords } from './costWords';

function ChangeCost({ job, onClose }: { job: HeldJob; onClose(): void }) {
  const { t } = useTranslation('courier');
  const { drafts } = useJobQueue();
  const covered = coveredCost(job);
  const entry = useCostEntry(job.id, Math.min(covered, job.itemCostActualCents ?? 0));
  const claim = useClaimCost(job.id);

  function send() {
    const hasReceipt = job.attachments.some(({ kind }) => kind === 'receipt');
    const cost = entry.check(!hasReceipt && (entry.cents ?? 0) > covered);
    if (cost) claim.mutate(cost, { onSuccess: () => void drafts.discardCost(job.id).finally(onClose) });
  }

  return (
    <CostSheet
      title={t('cost.changeTitle')}
      hint={t('cost.changeHint', costWords(job, covered))}
      action={t('cost.save')}
      entry={entry}
      sending={claim}
      onSend={send}
      onClose={onClose}
    />
  );
}

function Standing({ job, now }: { job: HeldJob; now: number }) {
  const { t } = useTranslation('courier');
  const online = useOnline();
  const words = costWords(job, job.itemCostActualCents ?? 0);
  const standing = costStanding(job, now);
  const { costAskedAt, costApprovedCents } = job;

  if (standing === 'clear') {
    return (
      costApprovedCents !== null && (
        <Strip tone="success" text={t('cost.approved', costWords(job, costApprovedCents))} />
      )
    );
  }
  if (standing === 'short') {
    const answer = t(job.costAnswer === 'declined' ? 'cost.declined' : 'cost.unanswered', words);
    return <Strip tone="warning" text={`${answer} ${t('cost.short', words)}`} />;
  }
  const queued = !online || job.moves.length > 0;
  return (
    <>
      <Strip
        icon="clock"
        text={t(queued ? 'cost.queued' : 'cost.asked', { ...words, minutes: WINDOWS.costAnswer / MINUTE })}
      />
      {!!costAskedAt && (
        <Text variant="caption" color="muted" role="timer">
          {t(job.next ? 'cost.countdown' : 'cost.queuedCountdown', {
            ...words,
            time: formatCountdown(
              after(costAskedAt, WINDOWS.costAnswer),
              Math.max(now, toMillis(costAskedAt)),
            ),
          })}
        </Text>
      )}
    </>
  );
}

/** What the courier paid, whether it is covered, and the ways on if it is not. */
export function CostCard({ job, now }: { job: HeldJob; now: number }) {
  const { t } = useTranslation('courier');
  const online = useOnline();
  const [changing, setChanging] = useState(false);
  const clear = costStanding(job, now) === 'clear';

  return (
    <Card>
      <InfoRow
        icon="shopping-bag"
        label={t('cost.label')}
        value={costWords(job, job.itemCostActualCents ?? 0).amount}
        detail={clear ? t('cost.repaid') : null}
        trailing={
          <Button
            variant="text"
            label={t(clear ? 'cost.change' : 'cost.lower')}
            disabled={!online || job.status !== 'picked_up'}
            onPress={() => setChanging(true)}
          />
        }
      />
      <Standing job={job} now={now} />
      {changing && <ChangeCost job={job} onClose={() => setChanging(false)} />}
    </Card>
  );
}
