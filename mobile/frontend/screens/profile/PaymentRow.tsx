import type { MethodKind } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/cards';
import { useDialog } from '@/context/DialogContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useMe } from '@/hooks/useMe';
import { useNotSaved } from '@/hooks/useNotSaved';
import { usePaymentSetup } from '@/hooks/usePaymentSetup';
import { methodName } from '@/services/words';

/** A payout account can be replaced but not removed: money may still be owed to it. */
export function PaymentRow({ kind }: { kind: MethodKind }) {
  const { t } = useTranslation('account');
  const me = useMe();
  const dialog = useDialog();
  const onError = useNotSaved();
  const setUp = usePaymentSetup(kind);
  const removeCard = useApiMutation('removeCard', { onError });
  const method = kind === 'card' ? me.card : me.payoutAccount;
  const subtitle = method ? methodName(method) : t('payment.none');
  const busy = setUp.isPending || removeCard.isPending;

  async function change() {
    const options = (['replace', 'remove'] as const).map((value) => ({
      value,
      label: t(`payment.${value}`),
    }));
    const choice =
      kind === 'card' && method
        ? await dialog.choose({ title: subtitle, icon: 'credit-card', options })
        : 'replace';
    if (choice === 'replace') setUp.mutate(undefined, { onError });
    if (choice === 'remove') removeCard.mutate();
  }

  return (
    <ListRow
      icon={kind === 'card' ? 'credit-card' : 'dollar-sign'}
      title={t(`payment.${kind}`)}
      subtitle={subtitle}
      trailing={busy && <ActivityIndicator aria-hidden />}
      disabled={busy}
      onPress={change}
    />
  );
}
