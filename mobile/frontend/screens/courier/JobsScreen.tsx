import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function JobsScreen() {
  const { t } = useTranslation('courier');
  return <Screen header={<Header title={t('jobs.title')} />} />;
}
