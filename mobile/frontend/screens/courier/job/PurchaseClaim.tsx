import { formatSpan, WINDOWS, type EndedJob } from '@quadhop/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/cards';
import { Button, SectionTitle, Strip } from '@/components/ui';
import { useAccount } from '@/context/SessionContext';
import { useUploadPhoto } from '@/hooks/useUploadPhoto';
import { newKey } from '@/services/keys';
import { queryKey, refreshQueries } from '@/services/queryKeys';
import { useCostEntry } from '../hooks/useCostEntry';
import { CostSheet } from './CostFields';

export const CLAIM_TONES = {
  possible: 'neutral',
  sent: 'info',
  repaid: 'success',
  refused: 'warning',
} as const;

function ClaimSheet({ id, onClose }: { id: string; onClose(): void }) {
  const { t } = useTranslation('courier');
  const { call, queries } = useAccount();
  const upload = useUploadPhoto();
  const entry = useCostEntry(id);

  const claim = useMutation({
    async mutationFn({ amountCents, photo }: { amountCents: number; photo: string }) {
      // The server takes one claim for a job, whatever its key.
      await call('claimPurchase', { id, key: newKey(), amountCents, photoId: await upload(photo) });
      await refreshQueries(queries, { queryKey: queryKey('listEndedJobs') });
    },
    onSuccess: onClose,
  });

  function send() {
    const cost = entry.check(true);
    if (cost?.photo) claim.mutate({ ...cost, photo: cost.photo });
  }

  return (
    <CostSheet
      title={t('claim.title')}
      hint={t('claim.hint')}
      action={t('claim.send')}
      entry={entry}
      sending={claim}
      onSend={send}
      onClose={onClose}
    />
  );
}

/** Repayment for items that were bought before the job ended undelivered. */
export function PurchaseClaim({ job: { id, claim } }: { job: EndedJob }) {
  const { t } = useTranslation('courier');
  const [claiming, setClaiming] = useState(false);
  if (!claim) return null;
  if (claim !== 'possible') return <Strip tone={CLAIM_TONES[claim]} text={t(`claim.about.${claim}`)} />;
  return (
    <Card>
      <SectionTitle
        title={t('claim.ask')}
        hint={t('claim.askHint', { span: formatSpan(WINDOWS.purchaseClaim) })}
      />
      <Button
        small
        variant="outline"
        icon="file-text"
        label={t('claim.open')}
        onPress={() => setClaiming(true)}
      />
      {claiming && <ClaimSheet id={id} onClose={() => setClaiming(false)} />}
    </Card>
  );
}
