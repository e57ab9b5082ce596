import {
  useController,
  type Control,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Strip } from '@/components/ui';
import { Checkbox, type CheckboxProps } from './Checkbox';
import { Chips, type ChipsProps } from './Chips';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

/** A control's props, with its value and error taken from a react-hook-form field. */
type Bound<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange' | 'onChangeText'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<TextFieldProps, Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormChips<Values extends FieldValues, Output, T>({
  control,
  name,
  ...rest
}: Bound<ChipsProps<T>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Chips<T> value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />
  );
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<CheckboxProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Checkbox value={!!field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<SwitchRowProps, Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={!!field.value} onChange={field.onChange} {...rest} />;
}

/** A failure that belongs to none of the form's fields. */
export const FormFailure = ({ errors: { root } }: { errors: Pick<FieldErrors, 'root'> }) =>
  root?.message ? <Strip tone="danger" text={root.message} /> : null;
