import { zodResolver } from '@hookform/resolvers/zod';
import { Address, field } from '@quadhop/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField, NewPasswordField, thenGoTo, thenSubmit } from '@/components/forms/personal';
import { FormScreen } from '@/components/navigation';
import { Text } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useOptionalMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScreenProps } from '@/navigation/params';
import { CodeSignIn } from './CodeSignIn';
import { CodeStep } from './CodeStep';

const Values = Address.extend({ password: field.password });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('account');
  const { call } = useSession();
  const me = useOptionalMe();
  const [claim, setClaim] = useState<{ email: string; password: string }>();
  const form = useForm({
    resolver: zodResolver(Values),
    defaultValues: { email: route.params.email, password: '' },
  });
  const { control } = form;
  const submit = useSubmit(form, async (values) => {
    await call('requestCode', { email: values.email });
    setClaim(values);
  });

  const back = () => setClaim(undefined);
  if (claim && !me) return <CodeSignIn claim={claim} onBack={back} />;
  if (claim) {
    const { email, password } = claim;
    return (
      <CodeStep
        closeWhenDone
        email={email}
        verify={(code) => call('changePassword', { code, password })}
        resend={() => call('requestCode', { email })}
        onBack={back}
      />
    );
  }

  return (
    <FormScreen title={t('reset.title')} control={control} submitLabel={t('code.send')} onSubmit={submit}>
      <Text color="muted">{t('reset.intro')}</Text>
      <EmailField
        control={control}
        name="email"
        editable={!me}
        {...thenGoTo(() => form.setFocus('password'))}
      />
      <NewPasswordField control={control} name="password" {...thenSubmit(submit)} />
    </FormScreen>
  );
}
