import { field, LIMITS } from '@quadhop/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/SessionContext';
import { useActionKey } from '@/hooks/useActionKey';
import { useUploadPhoto } from '@/hooks/useUploadPhoto';
import { showJob } from '@/services/jobs/cache';
import { useJobDraft } from './useJobQueue';

const TypedCost = field.typedCents(LIMITS.actualCostCents);

export interface Cost {
  amountCents: number;
  photo?: string;
}

/** An item cost and its receipt, kept in the job's draft. */
export function useCostEntry(id: string, suggestedCents?: number) {
  const { t } = useTranslation('courier');
  const [draft, changeDraft] = useJobDraft(id);
  // The draft answers a moment late, which would move the caret.
  const [typed, setTyped] = useState<string>();
  const [checked, setChecked] = useState<{ needsReceipt: boolean }>();

  const text = typed ?? draft.cost ?? (suggestedCents === undefined ? '' : (suggestedCents / 100).toFixed(2));
  const parsed = text.trim() ? TypedCost.safeParse(text) : undefined;
  const cents = parsed?.data;
  const photo = draft.pickupPhoto;

  return {
    text,
    cents,
    photo,
    costError:
      checked && cents === undefined ? (parsed?.error?.issues[0]?.message ?? t('cost.missing')) : undefined,
    photoError: checked?.needsReceipt && !photo ? t('cost.receiptMissing') : undefined,
    setText(cost: string) {
      setTyped(cost);
      setChecked(undefined);
      changeDraft({ cost });
    },
    setPhoto: (pickupPhoto?: string) => changeDraft({ pickupPhoto }),
    /** Gives what was entered, or null after showing what is wrong with it. */
    check(needsReceipt: boolean): Cost | null {
      setChecked({ needsReceipt });
      return cents === undefined || (needsReceipt && !photo) ? null : { amountCents: cents, photo };
    },
  };
}

export type CostEntry = ReturnType<typeof useCostEntry>;

/** Tells the orderer of a cost: to ask before buying, or to correct it afterwards. */
export function useClaimCost(id: string) {
  const { call, queries } = useAccount();
  const upload = useUploadPhoto();
  const withKey = useActionKey();
  return useMutation({
    async mutationFn({ amountCents, photo }: Cost) {
      const claim = { id, amountCents, photoId: photo && (await upload(photo)) };
      showJob(queries, await withKey(claim, (key) => call('claimCost', { ...claim, key })));
    },
  });
}
