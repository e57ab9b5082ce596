import { formatCents, isHeld, isRefusal, settleDelivery, type JobView } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card } from '@/components/cards';
import { Header, Screen } from '@/components/navigation';
import { RatingCard } from '@/components/order';
import { Button, Divider, EmptyState, StateView, Strip } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { openTab } from '@/navigation/actions';
import { queryState } from '@/services/queryState';
import { useEndedJobs, useMyJobs } from '../hooks/useMyJobs';
import { RefusalCard } from './MoveCards';
import { PurchaseClaim } from './PurchaseClaim';

function Delivered({ job }: { job: JobView }) {
  const { t } = useTranslation('courier');
  const { feeShareCents, repaidCents, shortfallCents } = settleDelivery(job);
  return (
    <>
      <EmptyState
        hero
        icon="check"
        tone="success"
        title={t(`ending.${job.outcome ?? 'handed_over'}`)}
        message={t('ended.thanks')}
      />
      <Card label={t('ended.pay')}>
        <AmountRow label={t('ended.fee')} cents={feeShareCents} />
        <AmountRow label={t('ended.tip')} cents={job.tipCents} />
        <Divider />
        <AmountRow total label={t('ended.earned')} cents={job.payoutCents} />
        {repaidCents > 0 && <AmountRow label={t('ended.repaid')} cents={repaidCents} />}
        {shortfallCents > 0 && <Strip text={t('ended.shortfall', { amount: formatCents(shortfallCents) })} />}
      </Card>
      <RatingCard orderId={job.id} name={t('job.theOrderer')} myStars={job.myStars} />
    </>
  );
}

/** A job that is not among those held: how it ended, and what is left to rate or claim. */
export function EndedJob({ id }: { id: string }) {
  const { t } = useTranslation(['courier', 'common']);
  const navigation = useAppNavigation();
  const query = useApiQuery('getJob', { id });
  const summary = useEndedJobs().data?.find((ended) => ended.id === id);
  const moreToDo = useMyJobs().jobs?.some(({ next }) => next);

  // The cache may still have the job as it was while held.
  const job = query.data && !isHeld(query.data.status) ? query.data : undefined;
  const released = summary?.ending === 'released' || isRefusal(query.error, 'job_ended', 'not_found');
  const cancelled = summary?.ending === 'cancelled' || job?.status === 'cancelled';
  const lost = released ? 'released' : cancelled && (job?.pickedUpAt ? 'closed' : 'cancelled');
  const trip = summary && t('trip', { pickupName: summary.pickupName, dropoffName: summary.dropoffName });

  return (
    <Screen
      header={<Header back title={t('job.title')} subtitle={trip} />}
      footer={
        <Button
          label={t('common:done')}
          onPress={() => openTab(navigation, 'Courier', { list: moreToDo ? 'mine' : 'open' })}
        />
      }
    >
      {lost ? (
        <EmptyState icon="slash" tone="warning" title={t(`ended.${lost}`)} message={t(`ended.${lost}Hint`)} />
      ) : (
        <StateView {...queryState({ ...query, data: job })}>{job && <Delivered job={job} />}</StateView>
      )}
      <RefusalCard id={id} held={false} />
      {summary && <PurchaseClaim job={summary} />}
      {job && (
        <Button
          variant="text"
          label={t('job.report')}
          onPress={() => navigation.navigate('Report', { orderId: id })}
        />
      )}
    </Screen>
  );
}
