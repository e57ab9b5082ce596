import { isRefusal } from '@quadhop/contract';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { errorMessage } from './errorMessage';

/**
 * Puts a failure beside the fields that it names, and otherwise in `errors.root`.
 * `fieldFor` gives the form's field for an error code, or for a field that the server names differently.
 */
export function putErrorOnForm<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  fieldFor: Partial<Record<string, Path<Values>>> = {},
): void {
  const named = isRefusal(error) ? Object.entries(error.body.fields ?? {}) : [];
  const faults =
    named.length > 0 ? named : [[isRefusal(error) ? error.code : '', errorMessage(error)] as const];
  const values = form.getValues();

  for (const [path, message] of faults) {
    const [head = ''] = path.split('.');
    const field = fieldFor[path] ?? fieldFor[head] ?? (head in values ? (head as Path<Values>) : 'root');
    form.setError(field, { type: 'server', message }, { shouldFocus: true });
  }
}
