import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function CourierApplicationScreen() {
  const { t } = useTranslation('onboarding');
  return <Screen header={<Header title={t('courierApplication.title')} back />} />;
}
