import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function ProfileScreen() {
  const { t } = useTranslation('account');
  return <Screen header={<Header title={t('profile.title')} />} />;
}
