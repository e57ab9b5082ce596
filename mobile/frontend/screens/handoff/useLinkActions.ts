import type { OrderView, Party } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/DeviceContext';
import { useDialog } from '@/context/DialogContext';
import { useKeyedMutation } from '@/hooks/useApiMutation';
import { useKeepOrder } from '@/hooks/useKeepOrder';
import { errorMessage } from '@/services/errorMessage';
import { handoffOf, nameOf } from './people';

/** Each action takes the order, as a write's answer holds a newer link than the screen does. */
export function useLinkActions(party: Party) {
  const { t } = useTranslation('handoff');
  const { apps } = useDevice();
  const dialog = useDialog();
  const replaceLink = useKeyedMutation('replaceLink', { refresh: ['getOrder'], onSuccess: useKeepOrder() });

  async function send(order: OrderView, way: 'share' | 'text') {
    const url = handoffOf(order, party)?.linkUrl ?? '';
    const message = t(`links.message.${party}`, { name: nameOf(order, party), url });
    try {
      await (way === 'share' ? apps.share(message) : apps.text(order[`${party}Phone`] ?? '', message));
    } catch {
      await dialog.error({ title: t(`links.noApp.${way}`), message: t(`links.tryOther.${way}`) });
    }
  }

  async function offerNew(order: OrderView) {
    const wanted = await dialog.confirm({
      icon: 'link',
      title: t('links.readyTitle', { name: nameOf(order, party) }),
      message: t('links.readyMessage'),
      confirmLabel: t('links.readyShare'),
      cancelLabel: t('links.readyLater'),
    });
    if (wanted) await send(order, 'share');
  }

  async function replace(order: OrderView) {
    const agreed = await dialog.confirm({
      icon: 'refresh-cw',
      destructive: true,
      title: t('links.replaceTitle', { name: nameOf(order, party) }),
      message: t(handoffOf(order, party)?.code ? 'links.replaceBoth' : 'links.replaceLink'),
      confirmLabel: t('links.menu.replace'),
    });
    if (!agreed) return;
    await replaceLink
      .mutateAsync({ id: order.id, party })
      .then(offerNew, (error) =>
        dialog.error({ title: t('links.replaceFailed'), message: errorMessage(error) }),
      );
  }

  return { send, offerNew, replace, replacing: replaceLink.isPending };
}
