import type { Me } from '@quadhop/contract';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogContext';
import { useMe } from '@/hooks/useMe';
import { usePersonalForm } from '@/hooks/usePersonalForm';
import { openTab } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { useStudentForm } from './application/forms';
import { PayoutStep } from './application/PayoutStep';
import { firstOpenStep, STEPS, useBegun, type Step } from './application/progress';
import { ReviewStep } from './application/ReviewStep';
import { StudentStep } from './application/StudentStep';
import { YouStep } from './application/YouStep';

export function CourierApplicationScreen({ navigation }: ScreenProps<'CourierApplication'>) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'wizard.leave' });
  const dialog = useDialog();
  const me = useMe();
  const { begun, setBegun } = useBegun();
  const [step, setStep] = useState<Step>(begun ? firstOpenStep(me) : 'you');
  const [openedAs] = useState(me.courierStatus);
  const isOver = me.courierStatus !== openedAs;

  // The forms live here, so that going back a step loses nothing.
  const personal = usePersonalForm(me);
  const student = useStudentForm(me);
  const unsaved = [personal.formState.isDirty, student.formState.isDirty].includes(true);
  const previous = openedAs === 'none' ? STEPS[STEPS.indexOf(step) - 1] : step !== 'review' && 'review';

  usePreventRemove(!isOver && (unsaved || !!previous), async ({ data: { action } }) => {
    if (previous && action.type !== 'POP_TO') return setStep(previous);
    const question = {
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      cancelLabel: t('cancel'),
    };
    if (!unsaved || (await dialog.confirm(question))) navigation.dispatch(action);
  });

  // It was sent, or the operator decided while it was being edited.
  useEffect(() => {
    if (!isOver) return;
    void setBegun(false);
    openTab(navigation, 'Courier');
  }, [isOver, navigation, setBegun]);

  function advance(saved: Me) {
    void setBegun(saved.courierStatus === 'none');
    setStep(firstOpenStep(saved));
  }

  if (step === 'you') return <YouStep form={personal} onDone={advance} />;
  if (step === 'student') return <StudentStep form={student} onDone={advance} />;
  if (step === 'payout') return <PayoutStep onDone={advance} />;
  return <ReviewStep onEdit={setStep} onClose={navigation.goBack} />;
}
