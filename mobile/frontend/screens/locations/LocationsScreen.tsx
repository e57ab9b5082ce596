import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function LocationsScreen() {
  const { t } = useTranslation('account');
  return <Screen header={<Header title={t('locations.title')} back />} />;
}
