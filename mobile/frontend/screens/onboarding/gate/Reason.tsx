import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';

/** Why the operator said no, and a way to answer them. */
export function Reason() {
  const { t } = useTranslation('onboarding');
  const navigation = useAppNavigation();
  const { courierStatusReason: reason } = useMe();
  return (
    <Card>
      {!!reason && <InfoRow icon="message-square" label={t('reason')} value={reason} />}
      <Button small variant="outline" label={t('contact')} onPress={() => navigation.navigate('Report')} />
    </Card>
  );
}
