import { z } from 'zod';
import { parseStudentId } from '../rules/application';
import { LIMITS } from '../rules/limits';
import { formatCents, parseCents } from '../rules/money';
import { parsePhone } from '../rules/people';

// Control characters other than tabs and line breaks, and halves of a surrogate pair: PostgreSQL
// refuses or alters some, and terminals obey the rest.
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f-\u009f\ud800-\udfff]/u;

/** Trimmed text that may span lines. With `missing`, it may not be empty. */
const text = (max: number, missing?: string) =>
  z
    .string(missing)
    .trim()
    .min(missing ? 1 : 0, missing)
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unusual characters');

const line = (max: number, missing?: string) =>
  text(max, missing).overwrite((value) => value.replace(/\s+/g, ' '));

const cents = (max: number) =>
  z
    .int('Enter an amount in whole cents')
    .min(0, 'The amount cannot be negative')
    .max(max, `The most is ${formatCents(max)}`);

const parsedBy = <T>(parse: (typed: string) => T | null, message: string) =>
  z
    .string(message)
    .max(40, message)
    .transform((typed, context) => {
      const value = parse(typed);
      if (value === null) context.addIssue({ code: 'custom', message });
      return value ?? z.NEVER;
    });

/** The rules of each kind of input, shared by the app's forms and the server. */
export const field = {
  text,
  line,
  cents,
  id: z.uuid().toLowerCase(),
  /** Made by the client, so that a repeated write takes effect once. */
  key: z.uuid().toLowerCase(),
  instant: z.iso.datetime({ offset: true }),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  name: line(LIMITS.nameChars, 'Enter a name'),
  phone: parsedBy(parsePhone, 'Enter a full phone number, like (202) 555-0143'),
  studentId: parsedBy(parseStudentId, 'Enter the whole number on your student ID card'),
  email: z
    .string('Enter your email')
    .trim()
    .toLowerCase()
    .max(254)
    .pipe(z.email('Enter a full email address')),
  password: text(LIMITS.passwordMaxBytes, 'Enter a password')
    .min(LIMITS.passwordMinChars, `Use at least ${LIMITS.passwordMinChars} characters`)
    .refine(
      (value) => new TextEncoder().encode(value).length <= LIMITS.passwordMaxBytes,
      'Use a shorter password',
    ),
  signInCode: z
    .string()
    .overwrite((value) => value.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${LIMITS.signInCodeDigits}}$`), `Enter the ${LIMITS.signInCodeDigits} digits`),
  /** Dollars as typed into a form, giving cents. An empty field is zero. */
  typedCents: (max: number) =>
    parsedBy((typed) => (typed.trim() === '' ? 0 : parseCents(typed)), 'Enter an amount like 3.75').pipe(
      cents(max),
    ),
};

export const Done = z.object({ ok: z.literal(true) });

export const Keyed = z.object({ key: field.key });

export const PageQuery = z.object({
  /** The `next` of the page before. */
  cursor: z.coerce.number().int().min(0).max(Number.MAX_SAFE_INTEGER).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(30),
});
export type PageQuery = z.output<typeof PageQuery>;

export const pageOf = <S extends z.ZodType>(item: S) =>
  z.object({ items: z.array(item), next: z.int().nullable() });

export interface Page<T> {
  items: T[];
  next: number | null;
}
