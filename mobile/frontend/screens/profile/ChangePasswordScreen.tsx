import { zodResolver } from '@hookform/resolvers/zod';
import { PasswordChange } from '@quadhop/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NewPasswordField, PasswordField, thenGoTo, thenSubmit } from '@/components/forms/personal';
import { FormScreen } from '@/components/navigation';
import { Button, Strip } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useSession } from '@/context/SessionContext';
import { useMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScreenProps } from '@/navigation/params';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation('account');
  const { call } = useSession();
  const { email, hasPassword } = useMe();
  const [hadPassword] = useState(hasPassword);
  const dialog = useDialog();
  const form = useForm({
    resolver: zodResolver(PasswordChange),
    defaultValues: { current: '', password: '' },
  });
  const { control } = form;
  const submit = useSubmit(form, async (values) => {
    await call('changePassword', values);
    void dialog.success({ title: t('password.saved') });
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <FormScreen
      title={t('password.title')}
      control={control}
      submitLabel={t('password.submit')}
      onSubmit={submit}
    >
      {hadPassword && (
        <PasswordField
          control={control}
          name="current"
          label={t('password.current')}
          {...thenGoTo(() => form.setFocus('password'))}
        />
      )}
      <NewPasswordField control={control} name="password" {...thenSubmit(submit)} />
      <Strip icon="info" text={t('password.note')} />
      {hadPassword && (
        <Button
          variant="text"
          label={t('signIn.forgot')}
          onPress={() => navigation.replace('ResetPassword', { email })}
        />
      )}
    </FormScreen>
  );
}
