import { zodResolver } from '@hookform/resolvers/zod';
import { CollegeSuggestion } from '@quadhop/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFailure, FormField } from '@/components/forms';
import { EmailField, thenSubmit } from '@/components/forms/personal';
import { Button, Sheet } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOptionalMe } from '@/hooks/useMe';
import { putErrorOnForm } from '@/services/formErrors';
import type { Observable } from '@/services/observable';

/** The search starts the form off, so that nothing is typed twice. */
export function NotListed({ typed }: { typed: Observable<string> }) {
  const { t } = useTranslation('campus');
  const dialog = useDialog();
  const me = useOptionalMe();
  const [visible, setVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(CollegeSuggestion),
    defaultValues: { name: '', city: '', email: '' },
  });
  const { control, formState } = form;
  const { errors, isDirty } = formState;

  const sending = useApiMutation('suggestCollege', {
    onError: (error) => putErrorOnForm(form, error),
    onSuccess(_done, { name, email }) {
      setVisible(false);
      form.reset();
      void dialog.success({ title: t('suggest.sent'), message: t('suggest.sentMessage', { name, email }) });
    },
  });
  const send = form.handleSubmit((values) => sending.mutate(values));

  function open() {
    const searched = typed.get().trim();
    if (!isDirty)
      form.reset({
        name: '',
        city: '',
        email: me?.email ?? '',
        [searched.includes('@') ? 'email' : 'name']: searched,
      });
    setVisible(true);
  }

  return (
    <>
      <Button variant="text" label={t('suggest.open')} onPress={open} />
      <Sheet
        visible={visible}
        title={t('suggest.title')}
        subtitle={t('suggest.subtitle')}
        onClose={() => setVisible(false)}
        footer={
          <>
            <FormFailure errors={errors} />
            <Button label={t('suggest.send')} busy={sending.isPending} onPress={send} />
          </>
        }
      >
        <FormField control={control} name="name" label={t('suggest.name')} autoCapitalize="words" />
        <FormField control={control} name="city" label={t('suggest.city')} autoCapitalize="words" />
        <EmailField
          control={control}
          name="email"
          label={t('suggest.email')}
          hint={t('suggest.emailHint')}
          {...thenSubmit(send)}
        />
      </Sheet>
    </>
  );
}
