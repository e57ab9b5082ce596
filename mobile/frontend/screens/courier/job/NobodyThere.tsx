import { outcomeIfAbsent, toMillis, type JobView, type Outcome } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/cards';
import { Chips } from '@/components/forms';
import { Button, Column, SectionTitle, Text } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useOnline } from '@/hooks/useOnline';
import { errorMessage } from '@/services/errorMessage';
import type { HeldJob } from '@/services/jobs/moves';
import { formatCountdown } from '@/services/time';
import { endOf, ordererName } from '../ends';
import { useJobAction } from '../hooks/useJobAction';

/** The wait counts only once the orderer has been told, so it never queues. */
export function NobodyIsHere({ job }: { job: HeldJob }) {
  const { t } = useTranslation('courier');
  const dialog = useDialog();
  const online = useOnline();
  const report = useJobAction('reportNobodyThere', {
    onError: (error) => dialog.error({ title: t('wait.notStarted'), message: errorMessage(error) }),
  });
  return (
    <Column gap="none">
      <Button
        variant="text"
        label={t('wait.start')}
        busy={report.isPending}
        disabled={!online || job.status !== 'picked_up'}
        onPress={() => report.mutate({ id: job.id })}
      />
      {!online && (
        <Text variant="caption" color="muted" align="center">
          {t('wait.needsConnection')}
        </Text>
      )}
    </Column>
  );
}

export function WaitCard({ job, until, now }: { job: JobView; until: Date; now: number }) {
  const { t } = useTranslation('courier');
  return (
    <Card>
      <SectionTitle
        title={t('wait.title', { name: endOf(job, 'dropoff').name })}
        trailing={
          <Text variant="hero" color="warning" role="timer">
            {formatCountdown(until, Math.max(now, toMillis(job.waitingSince ?? now)))}
          </Text>
        }
      />
      <Text color="muted">{t(`wait.${job.ifAbsent}`, { orderer: ordererName(job) })}</Text>
    </Card>
  );
}

interface OutcomeChoiceProps {
  job: JobView;
  value: Outcome | undefined;
  onChange(outcome: Outcome): void;
  error?: string;
}

/** Nothing is chosen for the courier, so the record says what really happened. */
export function OutcomeChoice({ job, ...chips }: OutcomeChoiceProps) {
  const { t } = useTranslation('courier');
  const outcomes: Outcome[] = [outcomeIfAbsent(job.ifAbsent), 'handed_over'];
  return (
    <Chips
      {...chips}
      hideLabel
      label={t('wait.over')}
      hint={t(`wait.chose.${job.ifAbsent}`, { orderer: ordererName(job) })}
      options={outcomes.map((value) => ({ value, label: t(`wait.choice.${value}`) }))}
    />
  );
}
