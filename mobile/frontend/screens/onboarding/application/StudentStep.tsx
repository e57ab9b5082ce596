import { ATTESTATION, isRefusal } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/cards';
import { FormCheckbox, FormField } from '@/components/forms';
import { Strip, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLastErrorInView } from '@/hooks/useLastErrorInView';
import { useMe } from '@/hooks/useMe';
import { putErrorOnForm } from '@/services/formErrors';
import { studentValues, type useStudentForm } from './forms';
import { StepScreen, type StepProps } from './StepScreen';

export function StudentStep({ form, onDone }: StepProps & { form: ReturnType<typeof useStudentForm> }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { studentIdLast4: last4 } = useMe();
  const saving = useApiMutation('saveCourierDetails', {
    onError: (error) => putErrorOnForm(form, error, { student_id_taken: 'studentId' }),
    onSuccess(me) {
      form.reset(studentValues(me));
      onDone(me);
    },
  });
  const scroller = useLastErrorInView(form.control, 'attested');
  const save = form.handleSubmit(({ studentId }) =>
    saving.mutate({ studentId, attestationVersion: ATTESTATION.version }),
  );
  const isTaken = isRefusal(saving.error, 'student_id_taken');

  return (
    <StepScreen
      step="student"
      scrollRef={scroller}
      title={t('student.title')}
      hint={t('student.hint')}
      action={{ label: t('common:continue'), onPress: save, write: isTaken ? undefined : saving }}
    >
      <Card>
        <FormField
          control={form.control}
          name="studentId"
          label={t('student.id')}
          icon="lock"
          placeholder={last4 ? `•••• ${last4}` : undefined}
          hint={last4 ? t('student.saved', { last4 }) : t('student.idHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        {isTaken && <Strip text={t('student.taken')} />}
      </Card>
      <Card>
        <Text variant="strong">{t('student.attestTitle')}</Text>
        <FormCheckbox control={form.control} name="attested" label={ATTESTATION.text} />
      </Card>
      <Strip tone="neutral" icon="globe" text={t('student.visa')} />
    </StepScreen>
  );
}
