import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/DeviceContext';
import { useDialog } from '@/context/DialogContext';
import { useAccount } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCampus } from '@/hooks/useMe';
import { draftSlot, isSameValues, isStarted, newDraft, type RequestValues } from './draft';
import { requestRules } from './requestRules';
import { replaceDraft } from './useDraft';

/** Gives a function that opens a filled-in request under a new key: at checkout, if nothing is missing. */
export function useStartRequest() {
  const { t } = useTranslation(['request', 'common']);
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const campus = useCampus();
  const { storage } = useAccount();
  const { photos } = useDevice();

  return async (values: RequestValues, tipCents = 0): Promise<void> => {
    const { type } = values;
    const stored = storage.open(draftSlot(type));
    const kept = await stored.read();
    if (kept && isStarted(kept.values) && (kept.unanswered || !isSameValues(kept.values, values))) {
      const agreed = await dialog.confirm({
        icon: 'edit-3',
        title: t('replace.title'),
        message: t(kept.unanswered ? 'replace.unanswered' : 'replace.message', {
          type: t(`common:orderType.${type}`),
        }),
        confirmLabel: t('replace.confirm'),
        cancelLabel: t('replace.keep'),
      });
      if (!agreed) return;
    }
    await replaceDraft(stored, photos, newDraft(values, tipCents));
    navigation.navigate(requestRules(campus).safeParse(values).success ? 'Checkout' : 'NewRequest', { type });
  };
}
