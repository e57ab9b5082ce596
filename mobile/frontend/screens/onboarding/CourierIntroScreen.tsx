import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';
import { Button, Strip } from '@/components/ui';
import { useChosenCollege } from '@/hooks/useChosenCollege';
import type { ScreenProps } from '@/navigation/params';
import { WhatToExpect } from './WhatToExpect';

/** Between finding one's college and having an account. */
export function CourierIntroScreen({ navigation }: ScreenProps<'CourierIntro'>) {
  const { t } = useTranslation('onboarding');
  const { college } = useChosenCollege();
  if (!college) return null;

  return (
    <Screen
      header={<Header back title={t('expect.title')} subtitle={college.name} />}
      footer={
        <Button
          label={t(college.active ? 'become' : 'expect.waitlist')}
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      {!college.active && <Strip icon="bell" text={t('expect.notOpen')} />}
      <WhatToExpect college={college} />
      <Button variant="text" label={t('expect.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Screen>
  );
}
