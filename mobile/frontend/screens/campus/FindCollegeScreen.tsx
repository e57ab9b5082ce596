import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function FindCollegeScreen() {
  const { t } = useTranslation('campus');
  return <Screen header={<Header title={t('findCollege.title')} back />} />;
}
