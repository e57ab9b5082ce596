import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function CourierIntroScreen() {
  const { t } = useTranslation('onboarding');
  return <Screen header={<Header title={t('courierIntro.title')} back />} />;
}
