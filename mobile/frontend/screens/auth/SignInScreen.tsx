import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';

export function SignInScreen() {
  const { t } = useTranslation('account');
  return <Screen header={<Header title={t('signIn.title')} back />} />;
}
