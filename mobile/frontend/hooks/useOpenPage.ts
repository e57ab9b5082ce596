import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/DeviceContext';
import { useDialog } from '@/context/DialogContext';
import { useSession } from '@/context/SessionContext';
import type { ServerPage } from '@/services/backend';

export function useOpenPage() {
  const { t } = useTranslation('account');
  const { backend } = useSession();
  const { apps } = useDevice();
  const dialog = useDialog();
  return (page: ServerPage) => {
    const url = backend.pageUrl(page);
    apps
      .openWeb(url)
      .catch(() => dialog.error({ title: t('pages.failed'), message: t('pages.failedHint', { url }) }));
  };
}
