import { GIVE_BACK_REASONS, LIMITS, type GiveBackReason, type JobView } from '@quadhop/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/forms';
import { Button, FailureStrip, Sheet, Strip } from '@/components/ui';
import { useKeyedMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOnline } from '@/hooks/useOnline';
import { openTab } from '@/navigation/actions';
import { haptics } from '@/services/haptics';
import { dropJob } from '@/services/jobs/cache';
import { useJobQueue } from '../hooks/useJobQueue';

export function GiveBack({ job: { id, type }, disabled }: { job: JobView; disabled: boolean }) {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  const queries = useQueryClient();
  const queue = useJobQueue();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const [tried, setTried] = useState(false);
  const [reason, setReason] = useState<GiveBackReason>();
  const unfitting = type === 'person_to_person' ? 'place_closed' : 'sender_absent';

  const giveBack = useKeyedMutation('giveBack', {
    onSuccess() {
      haptics.success();
      setAsking(false);
      openTab(navigation, 'Courier', { list: 'mine' });
      dropJob(queries, id);
      void queue.dismiss(id);
    },
  });

  return (
    <>
      <Button
        variant="dangerText"
        label={t('giveBack.open')}
        disabled={disabled || !online}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={asking}
        title={t('giveBack.open')}
        subtitle={t('giveBack.subtitle')}
        onClose={() => setAsking(false)}
        footer={
          <Button
            variant="danger"
            label={t('giveBack.confirm')}
            busy={giveBack.isPending}
            onPress={() => (reason ? giveBack.mutate({ id, reason }) : setTried(true))}
          />
        }
      >
        <Chips
          label={t('giveBack.why')}
          options={GIVE_BACK_REASONS.filter((each) => each !== unfitting).map((value) => ({
            value,
            label: t(`giveBack.reason.${value}`),
          }))}
          value={reason}
          onChange={setReason}
          error={tried && !reason ? t('giveBack.whyMissing') : undefined}
        />
        <Strip tone="warning" text={t('giveBack.pause', { max: LIMITS.giveBacksPerDay })} />
        <FailureStrip error={giveBack.error} />
      </Sheet>
    </>
  );
}
