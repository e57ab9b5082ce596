import { formatCents, type Me } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Button, Divider, FailureStrip } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useKeyedMutation } from '@/hooks/useApiMutation';
import { useOnline } from '@/hooks/useOnline';
import { CardRow } from './CardRow';

export function DebtCard({ debt, onOpenOrder }: { debt: Me['debts'][number]; onOpenOrder?: () => void }) {
  const { t } = useTranslation('order');
  const dialog = useDialog();
  const online = useOnline();
  const pay = useKeyedMutation('payDebt', {
    onSuccess: () => void dialog.success({ title: t('debt.paid') }),
  });
  const amount = formatCents(debt.amountCents);
  return (
    <Card>
      <ListRow
        icon="alert-circle"
        tone="danger"
        title={t('debt.title', { amount })}
        subtitle={t('debt.message')}
        onPress={onOpenOrder}
      />
      <Divider />
      <CardRow onChanged={pay.reset} />
      <FailureStrip error={pay.error} />
      <Button
        small
        label={t('debt.pay', { amount })}
        busy={pay.isPending}
        disabled={!online}
        onPress={() => pay.mutate({ id: debt.id })}
      />
    </Card>
  );
}
