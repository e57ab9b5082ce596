import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function OrderDetailScreen() {
  const { t } = useTranslation('order');
  return <Screen header={<Header title={t('orderDetail.title')} back />} />;
}
