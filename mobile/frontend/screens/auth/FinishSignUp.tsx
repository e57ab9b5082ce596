import { zodResolver } from '@hookform/resolvers/zod';
import { SignUpDetails } from '@quadhop/contract';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { NameField, PhoneField, TermsField, thenGoTo } from '@/components/forms/personal';
import { FormScreen } from '@/components/navigation';
import { Strip } from '@/components/ui';
import { useSubmit } from '@/hooks/useSubmit';

interface FinishSignUpProps {
  email: string;
  onSubmit(details: z.output<typeof SignUpDetails>): Promise<unknown>;
  onBack(): void;
}

/** For someone who proved a mailbox that has no account. */
export function FinishSignUp({ email, onSubmit, onBack }: FinishSignUpProps) {
  const { t } = useTranslation('account');
  const form = useForm({
    resolver: zodResolver(SignUpDetails),
    defaultValues: { name: '', phone: '', acceptTerms: false },
  });
  const { control } = form;
  const submit = useSubmit(form, onSubmit);
  return (
    <FormScreen
      title={t('signUp.finishTitle')}
      subtitle={email}
      onBack={onBack}
      control={control}
      endsWith="acceptTerms"
      submitLabel={t('signUp.submit')}
      onSubmit={submit}
    >
      <Strip icon="info" text={t('signUp.finishNote')} />
      <NameField control={control} name="name" {...thenGoTo(() => form.setFocus('phone'))} />
      <PhoneField control={control} name="phone" />
      <TermsField control={control} name="acceptTerms" />
    </FormScreen>
  );
}
