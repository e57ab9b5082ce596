import { formatCents, isRefusal, settleCancel, type OrderView } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useOnline } from '@/hooks/useOnline';
import { errorMessage } from '@/services/errorMessage';
import { useOrderAction } from './useOrderAction';

export function CancelButton({ order }: { order: OrderView }) {
  const { t } = useTranslation('order');
  const dialog = useDialog();
  const online = useOnline();
  const cancel = useOrderAction('cancelOrder');

  async function ask(chargeCents: number, title: string): Promise<void> {
    const amount = formatCents(chargeCents);
    const agreed = await dialog.confirm({
      destructive: true,
      title,
      message: chargeCents ? t('cancel.charged', { amount }) : t('cancel.free'),
      confirmLabel: chargeCents ? t('cancel.confirmCharged', { amount }) : t('cancel.confirmFree'),
      cancelLabel: t('cancel.keep'),
    });
    if (!agreed) return;
    try {
      await cancel.mutateAsync({ id: order.id, chargeCents });
    } catch (error) {
      const changedTo = isRefusal(error, 'amount_changed') ? error.body.amountCents : undefined;
      if (changedTo !== undefined) return ask(changedTo, t('cancel.changedTitle'));
      await dialog.error({
        title: t(isRefusal(error) ? 'cancel.failed' : 'cancel.unconfirmed'),
        message: errorMessage(error),
      });
    }
  }

  return (
    <Button
      variant="dangerText"
      label={t('cancel.action')}
      busy={cancel.isPending}
      disabled={!online}
      onPress={() => ask(settleCancel(order).captureCents, t('cancel.title'))}
    />
  );
}
