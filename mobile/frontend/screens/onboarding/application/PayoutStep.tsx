import { useTranslation } from 'react-i18next';
import { Card, CheckRow, ListRow } from '@/components/cards';
import { Button } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { usePaymentSetup } from '@/hooks/usePaymentSetup';
import { methodName } from '@/services/words';
import { StepScreen, type StepProps } from './StepScreen';

export function PayoutStep({ onDone }: StepProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const me = useMe();
  const setup = usePaymentSetup('payout_account');
  const add = () => setup.mutate(undefined, { onSuccess: (saved) => saved && onDone(saved) });
  const action = me.payoutAccount
    ? { label: t('common:continue'), onPress: () => onDone(me) }
    : { label: t('payout.add'), onPress: add };

  return (
    <StepScreen
      step="payout"
      title={t('payout.title')}
      hint={t('payout.hint')}
      action={{ ...action, write: setup }}
    >
      {me.payoutAccount && (
        <Card>
          <CheckRow state="done" title={methodName(me.payoutAccount)} />
          <Button
            small
            variant="outline"
            label={t('payout.change')}
            disabled={setup.isPending}
            onPress={add}
          />
        </Card>
      )}
      <Card>
        <ListRow icon="shield" title={t('payout.secure')} subtitle={t('payout.secureDetail')} />
        <ListRow icon="gift" title={t('payout.noCard')} subtitle={t('payout.noCardDetail')} />
      </Card>
    </StepScreen>
  );
}
