import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone, SignUp } from '@quadhop/contract';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditScreen } from '@/components/navigation';
import { useSession } from '@/context/SessionContext';
import { useMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import { NameField, PhoneField, thenGoTo, thenSubmit } from '@/screens/auth/fields';

const Values = SignUp.pick({ name: true, phone: true });

export function EditDetailsScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { call } = useSession();
  const { name, phone } = useMe();
  const form = useForm({ resolver: zodResolver(Values), defaultValues: { name, phone: formatPhone(phone) } });
  const { control } = form;
  const submit = useSubmit(form, (values) => call('updateMe', values));
  return (
    <EditScreen title={t('details.title')} control={control} submitLabel={t('common:save')} onSubmit={submit}>
      <NameField
        control={control}
        name="name"
        hint={t('details.nameHint')}
        {...thenGoTo(() => form.setFocus('phone'))}
      />
      <PhoneField control={control} name="phone" {...thenSubmit(submit)} />
    </EditScreen>
  );
}
