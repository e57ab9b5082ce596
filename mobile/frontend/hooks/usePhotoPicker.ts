import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/DeviceContext';
import { useDialog } from '@/context/DialogContext';
import { pickJpeg, toJpeg, type PhotoOrigin } from '@/services/pickJpeg';
import { takeStrandedPhoto } from '@/services/strandedPhoto';

/** `pick` gives the key of a kept JPEG, or null after a change of mind or a problem that it has explained. */
export function usePhotoPicker() {
  const { t } = useTranslation('kit');
  const { photos, apps } = useDevice();
  const dialog = useDialog();
  const [busy, setBusy] = useState(false);

  const askForSource = (stranded?: string) =>
    dialog.choose<PhotoOrigin | { uri: string }>({
      title: t('photo.add'),
      icon: 'camera',
      options: [
        ...(stranded ? [{ value: { uri: stranded }, label: t('photo.stranded') }] : []),
        { value: 'camera', label: t('photo.camera'), variant: 'primary' },
        { value: 'library', label: t('photo.library') },
      ],
    });

  async function explainDenial(source: PhotoOrigin) {
    const wanted = await dialog.confirm({
      title: t(`permission.${source}`),
      message: t(`permission.${source}Hint`),
      icon: 'camera-off',
      confirmLabel: t('permission.openSettings'),
      cancelLabel: t('notNow'),
    });
    if (wanted) await apps.openSettings();
  }

  async function pick(): Promise<string | null> {
    const source = await askForSource(await takeStrandedPhoto());
    if (!source) return null;
    setBusy(true);
    try {
      if (typeof source === 'object') return await photos.keep(await toJpeg(source.uri));
      const result = await pickJpeg(source);
      if (result.status === 'picked') return await photos.keep(result.uri);
      if (result.status === 'denied') await explainDenial(source);
    } catch {
      void dialog.error({ title: t('photo.failed'), message: t('photo.failedHint') });
    } finally {
      setBusy(false);
    }
    return null;
  }

  return { pick, busy };
}
