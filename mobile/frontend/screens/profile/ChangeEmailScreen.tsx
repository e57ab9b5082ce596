import { zodResolver } from '@hookform/resolvers/zod';
import { Address, invalidField } from '@quadhop/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { EmailField, thenSubmit } from '@/components/forms/personal';
import { FormScreen } from '@/components/navigation';
import { Strip } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useChosenCollege } from '@/hooks/useChosenCollege';
import { useMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import { CodeStep } from '@/screens/auth/CodeStep';

export function ChangeEmailScreen() {
  const { t } = useTranslation('account');
  const { call } = useSession();
  const me = useMe();
  const { college } = useChosenCollege();
  const [email, setEmail] = useState<string>();
  const form = useForm({ resolver: zodResolver(Address), defaultValues: { email: '' } });
  const submit = useSubmit(form, async (address) => {
    if (address.email === me.email) throw invalidField('email', t('changeEmail.same'));
    await call('requestEmailChange', address);
    setEmail(address.email);
  });

  if (email) {
    return (
      <CodeStep
        closeWhenDone
        email={email}
        verify={(code) => call('confirmEmailChange', { email, code })}
        resend={() => call('requestEmailChange', { email })}
        onBack={() => setEmail(undefined)}
      />
    );
  }

  const domain = college?.domains[0];
  return (
    <FormScreen
      title={t('changeEmail.title')}
      subtitle={college?.name}
      control={form.control}
      submitLabel={t('code.send')}
      onSubmit={submit}
    >
      <Card>
        <InfoRow icon="mail" label={t('changeEmail.current')} value={me.email} />
      </Card>
      <EmailField
        control={form.control}
        name="email"
        label={t('changeEmail.label')}
        domain={domain ?? me.campus?.emailDomain}
        hint={domain ? t('signUp.domainHint', { domain }) : t('changeEmail.hint')}
        {...thenSubmit(submit)}
      />
      {me.campus && (
        <Strip
          tone="warning"
          icon="alert-triangle"
          text={t('changeEmail.leaving', { campus: me.campus.name })}
        />
      )}
    </FormScreen>
  );
}
