import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { putErrorOnForm } from '@/services/formErrors';

/** Gives a function that checks a form, acts on its values and shows any failure on it. */
export function useSubmit<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  act: (values: Checked) => Promise<unknown>,
  fieldFor?: Partial<Record<string, Path<Values>>>,
): () => void {
  const { isSubmitting } = form.formState;
  const submit = form.handleSubmit((values) =>
    act(values).catch((error: unknown) => putErrorOnForm(form, error, fieldFor)),
  );
  return () => {
    if (!isSubmitting) void submit();
  };
}
