import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogContext';
import { errorMessage } from '@/services/errorMessage';

/** An `onError` for a change that has no form to show its failure on. */
export function useNotSaved() {
  const { t } = useTranslation('account');
  const dialog = useDialog();
  return (error: unknown) =>
    void dialog.error({ title: t('profile.notSaved'), message: errorMessage(error) });
}
