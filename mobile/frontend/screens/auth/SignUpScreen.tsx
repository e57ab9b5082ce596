import { zodResolver } from '@hookform/resolvers/zod';
import { field, SignUp } from '@quadhop/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  EmailField,
  NameField,
  NewPasswordField,
  PhoneField,
  TermsField,
  thenGoTo,
} from '@/components/forms/personal';
import { FormScreen } from '@/components/navigation';
import { Button } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useChosenCollege } from '@/hooks/useChosenCollege';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScreenProps } from '@/navigation/params';
import { CodeSignIn, type Claim } from './CodeSignIn';

const Values = SignUp.extend({
  password: z
    .string()
    .transform((typed) => typed || undefined)
    .pipe(field.password.optional()),
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation('account');
  const { call } = useSession();
  const { college } = useChosenCollege();
  const [claim, setClaim] = useState<Claim>();
  const form = useForm({
    resolver: zodResolver(Values),
    defaultValues: { name: '', email: '', phone: '', password: '', acceptTerms: false },
  });
  const { control } = form;
  const submit = useSubmit(form, async ({ email, password, ...signUp }) => {
    await call('signUp', { email, ...signUp });
    setClaim({ email, password, signUp });
  });

  if (claim) return <CodeSignIn claim={claim} onBack={() => setClaim(undefined)} />;

  const domain = college?.domains[0];
  return (
    <FormScreen
      title={t('signUp.title')}
      subtitle={college?.name ?? t('signUp.subtitle')}
      control={control}
      endsWith="acceptTerms"
      submitLabel={t('signUp.submit')}
      onSubmit={submit}
    >
      <NameField control={control} name="name" {...thenGoTo(() => form.setFocus('email'))} />
      <EmailField
        control={control}
        name="email"
        domain={domain}
        hint={domain ? t('signUp.domainHint', { domain }) : t('signUp.emailHint')}
        {...thenGoTo(() => form.setFocus('phone'))}
      />
      <PhoneField control={control} name="phone" {...thenGoTo(() => form.setFocus('password'))} />
      <NewPasswordField
        control={control}
        name="password"
        label={t('signUp.password')}
        hint={t('signUp.passwordHint')}
      />
      <TermsField control={control} name="acceptTerms" />
      <Button variant="text" label={t('signUp.member')} onPress={() => navigation.replace('SignIn')} />
    </FormScreen>
  );
}
