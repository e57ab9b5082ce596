import { isRefusal } from '@quadhop/contract';
import { i18n } from '@/locales';
import { Unreachable } from './backend';

/** What to tell a person about any failure. */
export function errorMessage(error: unknown): string {
  if (isRefusal(error)) return error.message;
  return i18n.t(error instanceof Unreachable ? 'errors.unreachable' : 'errors.unexpected');
}
