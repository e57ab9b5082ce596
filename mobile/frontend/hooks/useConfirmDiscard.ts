import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogContext';

/** Gives a function that asks whether unsaved changes may be lost. */
export function useConfirmDiscard() {
  const { t } = useTranslation('account');
  const dialog = useDialog();
  return () =>
    dialog.confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
}
