import { useTranslation } from 'react-i18next';
import { Card } from '@/components/cards';
import { NameField, PhoneField } from '@/components/forms/personal';
import { useApiMutation } from '@/hooks/useApiMutation';
import { personalValues, type usePersonalForm } from '@/hooks/usePersonalForm';
import { ProfilePhotoField } from '@/screens/profile/ProfilePhotoField';
import { StepScreen, type StepProps } from './StepScreen';

export function YouStep({ form, onDone }: StepProps & { form: ReturnType<typeof usePersonalForm> }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const saving = useApiMutation('updateMe', {
    onSuccess(me) {
      form.reset(personalValues(me));
      onDone(me);
    },
  });
  const save = form.handleSubmit((values) => saving.mutate(values));

  return (
    <StepScreen
      step="you"
      title={t('you.title')}
      hint={t('you.hint')}
      action={{ label: t('common:continue'), onPress: save, write: saving }}
    >
      <Card>
        <ProfilePhotoField />
        <NameField control={form.control} name="name" hint={t('you.nameHint')} />
        <PhoneField control={form.control} name="phone" onSubmitEditing={save} />
      </Card>
    </StepScreen>
  );
}
