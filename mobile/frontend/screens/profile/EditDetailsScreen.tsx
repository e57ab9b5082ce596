import { useTranslation } from 'react-i18next';
import { NameField, PhoneField, thenGoTo, thenSubmit } from '@/components/forms/personal';
import { EditScreen } from '@/components/navigation';
import { useSession } from '@/context/SessionContext';
import { useMe } from '@/hooks/useMe';
import { usePersonalForm } from '@/hooks/usePersonalForm';
import { useSubmit } from '@/hooks/useSubmit';

export function EditDetailsScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { call } = useSession();
  const form = usePersonalForm(useMe());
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
