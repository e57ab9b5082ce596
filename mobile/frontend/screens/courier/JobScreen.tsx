import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function JobScreen() {
  const { t } = useTranslation('courier');
  return <Screen header={<Header title={t('job.title')} back />} />;
}
