import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function SignUpScreen() {
  const { t } = useTranslation('account');
  return <Screen header={<Header title={t('signUp.title')} back />} />;
}
