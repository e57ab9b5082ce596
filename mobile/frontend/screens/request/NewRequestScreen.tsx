import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function NewRequestScreen() {
  const { t } = useTranslation('request');
  return <Screen header={<Header title={t('newRequest.title')} back />} />;
}
