import { zodResolver } from '@hookform/resolvers/zod';
import { Address, Credentials, isRefusal, parseOrRefuse } from '@quadhop/contract';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFailure } from '@/components/forms';
import { EmailField, PasswordField, thenGoTo, thenSubmit } from '@/components/forms/personal';
import { Header, Screen } from '@/components/navigation';
import { Button, Column, Divider, Row, Strip, Text } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScreenProps } from '@/navigation/params';
import { putErrorOnForm } from '@/services/formErrors';
import { CodeSignIn } from './CodeSignIn';

const Rule = () => (
  <Column fill>
    <Divider />
  </Column>
);

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const { call, signIn, ending } = useSession();
  const form = useForm({ resolver: zodResolver(Credentials), defaultValues: { email: '', password: '' } });
  const { control } = form;
  const { errors, isSubmitting } = form.formState;

  const byPassword = useSubmit(form, async (credentials) => {
    try {
      await signIn(await call('signIn', credentials));
    } catch (error) {
      if (!isRefusal(error, 'wrong_credentials')) throw error;
      form.setError('password', { message: t('signIn.mismatch') });
    }
  });
  const byCode = useMutation({
    async mutationFn() {
      form.clearErrors();
      const address = parseOrRefuse(Address, form.getValues());
      await call('requestCode', address);
      return address;
    },
    onError: (error) => putErrorOnForm(form, error),
  });

  if (byCode.data) return <CodeSignIn claim={byCode.data} onBack={byCode.reset} />;

  return (
    <Screen header={<Header back title={t('signIn.title')} subtitle={t('signIn.subtitle')} />}>
      {ending === 'expired' && <Strip tone="warning" icon="clock" text={t('signIn.expired')} />}
      <Column gap="xl">
        <Column>
          <EmailField control={control} name="email" {...thenGoTo(() => form.setFocus('password'))} />
          <Button label={t('signIn.byCode')} busy={byCode.isPending} onPress={() => byCode.mutate()} />
          <FormFailure errors={errors} />
        </Column>
        <Row>
          <Rule />
          <Text variant="caption" color="muted">
            {t('signIn.or')}
          </Text>
          <Rule />
        </Row>
      </Column>
      <PasswordField control={control} name="password" {...thenSubmit(byPassword)} />
      <Button variant="outline" label={t('signIn.submit')} busy={isSubmitting} onPress={byPassword} />
      <Row wrap gap="xs" justify="space-between">
        <Button
          variant="text"
          label={t('signIn.forgot')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
        <Button variant="text" label={t('signIn.newcomer')} onPress={() => navigation.replace('SignUp')} />
      </Row>
    </Screen>
  );
}
