import { canonicalEmail } from '@quadhop/contract';

// Patterns that find a person in what others typed, in PostgreSQL's dialect.

const literal = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

const anyOf = (patterns: string[]) => `(?<![[:alnum:]])(${patterns.join('|')})(?![[:alnum:]])`;

/** The characters, with any punctuation between them. */
const spaced = (characters: string) => [...characters].map(literal).join('[-. ()]{0,3}');

const NATIONAL_DIGITS = 10;

function phonePattern(e164: string): string {
  const digits = e164.slice(1);
  return `(\\+?${digits.slice(0, -NATIONAL_DIGITS)}[-. ]?|0)?\\(?${spaced(digits.slice(-NATIONAL_DIGITS))}`;
}

export interface Identity {
  name: string;
  phone: string;
  email?: string;
  studentId?: string | null;
}

export function mentionsOf({ name, phone, email, studentId }: Identity) {
  const unique = [
    phonePattern(phone),
    ...(email ? [literal(canonicalEmail(email)).replace('@', '(\\+[^@ ]*)?@')] : []),
  ];
  const words = name.split(' ');
  const names = [name, ...words.filter((word) => word.length > 1)].map(literal);
  return {
    /** What means this person in any text. */
    anywhere: anyOf(unique),
    /** Their full name too. Elsewhere it means a namesake, and a single word can mean anything. */
    onCampus: anyOf([...unique, ...(words.length > 1 ? [literal(name)] : [])]),
    /** The same and more, for text that is known to concern them: there, a first name is enough. */
    aboutThem: anyOf([...unique, ...names, ...(studentId ? [spaced(studentId.replace(/[-. ]/g, ''))] : [])]),
  };
}

/** Assignments that blank the pattern bound to `$2` out of these columns. One character cannot outgrow a length limit. */
export const redact = (...columns: string[]): string =>
  columns.map((column) => `${column} = regexp_replace(${column}, $2, '…', 'gi')`).join(', ');
