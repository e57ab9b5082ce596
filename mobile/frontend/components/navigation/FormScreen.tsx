import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { FormFailure } from '@/components/forms';
import { Button } from '@/components/ui';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useLastErrorInView } from '@/hooks/useLastErrorInView';
import { Header } from './Header';
import { Screen } from './Screen';

interface FormScreenProps<Values extends FieldValues, Checked> {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  control: Control<Values, unknown, Checked>;
  /** A last field that cannot take focus, such as a checkbox. It is scrolled to when it alone is wrong. */
  endsWith?: keyof Values;
  submitLabel: string;
  onSubmit(): void;
  children: ReactNode;
}

/** A screen that is one form. A failure that belongs to no field stands above its button. */
export function FormScreen<Values extends FieldValues, Checked>({
  control,
  endsWith,
  submitLabel,
  onSubmit,
  children,
  ...header
}: FormScreenProps<Values, Checked>) {
  const { errors, isSubmitting } = useFormState({ control });
  const scroller = useLastErrorInView(control, endsWith);

  return (
    <Screen
      scrollRef={scroller}
      header={<Header back {...header} />}
      footer={
        <>
          <FormFailure errors={errors} />
          <Button label={submitLabel} busy={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

/** A form that closes once it is saved, and asks before closing otherwise. */
export function EditScreen<Values extends FieldValues, Checked>(props: FormScreenProps<Values, Checked>) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitSuccessful: saved } = useFormState({ control: props.control });

  usePreventRemove(isDirty && !saved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return <FormScreen {...props} />;
}
