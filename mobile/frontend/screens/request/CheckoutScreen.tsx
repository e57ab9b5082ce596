import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function CheckoutScreen() {
  const { t } = useTranslation('request');
  return <Screen header={<Header title={t('checkout.title')} back />} />;
}
