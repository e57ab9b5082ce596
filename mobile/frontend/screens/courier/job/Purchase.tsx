import { coveredCost, type JobView } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Strip, Text } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { errorMessage } from '@/services/errorMessage';
import { useClaimCost, type CostEntry } from '../hooks/useCostEntry';
import { CostField, ReceiptField } from './CostFields';
import { costWords } from './costWords';

function AskFirst({ job, cents, photo }: { job: JobView; cents: number; photo?: string }) {
  const { t } = useTranslation('courier');
  const online = useOnline();
  const ask = useClaimCost(job.id);
  const words = costWords(job, cents);
  return (
    <>
      <Strip
        tone={ask.error ? 'danger' : 'warning'}
        text={ask.error ? errorMessage(ask.error) : t('cost.over', words)}
      />
      <Button
        small
        variant="outline"
        label={t('cost.ask', words)}
        busy={ask.isPending}
        disabled={!online}
        onPress={() => ask.mutate({ amountCents: cents, photo })}
      />
    </>
  );
}

function Answer({ job }: { job: JobView }) {
  const { t } = useTranslation('courier');
  const words = costWords(job, job.costAskedCents ?? 0);
  switch (job.costAnswer) {
    case 'waiting':
      return <Strip icon="clock" text={t('cost.asked', words)} />;
    case 'approved':
      return <Strip tone="success" text={t('cost.approved', words)} />;
    case 'declined':
      return <Strip tone="warning" text={`${t('cost.declined', words)} ${t('cost.stayWithin', words)}`} />;
    case null:
      return null;
  }
}

/** At the till: the price, the orderer's leave if it is above what is covered, and the receipt. */
export function Purchase({ job, entry }: { job: JobView; entry: CostEntry }) {
  const { t } = useTranslation('courier');
  const covered = coveredCost(job);
  const [paying, setPaying] = useState(covered > 0 || entry.cents !== 0 || !!job.costAnswer);
  const { cents = 0, photo } = entry;

  if (!paying) {
    return (
      <>
        <Text color="muted">{t('step.nothingToPay')}</Text>
        <Button small variant="outline" label={t('step.hadToPay')} onPress={() => setPaying(true)} />
      </>
    );
  }

  return (
    <>
      <CostField
        entry={entry}
        hint={cents > covered || job.costAnswer ? undefined : t('cost.hint', costWords(job, cents))}
      />
      {cents > covered && cents !== job.costAskedCents ? (
        <AskFirst job={job} cents={cents} photo={photo} />
      ) : (
        <Answer job={job} />
      )}
      <ReceiptField entry={entry} />
    </>
  );
}
