import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogContext';
import { haptics } from '@/services/haptics';
import type { HeldJob, Move } from '@/services/jobs/moves';
import type { Tap } from '@/services/jobs/queue';
import { useJobQueue } from './useJobQueue';

/** On a weak signal the courier walks on after this long, and the move keeps trying. */
const PATIENCE_MS = 8000;

export type TapFields = Omit<Tap, 'jobId' | 'pickupName' | 'dropoffName'>;

/** Queues a status tap. `sending` names it while the server's answer is still worth waiting for. */
export function useTap(job: HeldJob) {
  const { t } = useTranslation('courier');
  const queue = useJobQueue();
  const dialog = useDialog();
  const [sending, setSending] = useState<Move['kind'] | null>(null);

  async function tap(fields: TapFields) {
    setSending(fields.kind);
    try {
      await queue.add({
        ...fields,
        jobId: job.id,
        pickupName: job.pickup.name,
        dropoffName: job.dropoff.name,
      });
      haptics.success();
    } catch {
      void dialog.error({ title: t('sync.notSaved'), message: t('sync.notSavedHint') });
    }
    await Promise.race([queue.syncJob(job.id), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
    setSending(null);
  }

  return { tap, sending };
}
