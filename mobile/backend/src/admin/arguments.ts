import { field, LIMITS, parseCents } from '@quadhop/contract';
import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Makes a commander argument parser of a schema. */
export const parsedAs =
  <S extends z.ZodType>(schema: S, message?: string) =>
  (text: string): z.output<S> => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`${message ?? result.error.issues[0]?.message}.`);
    return result.data;
  };

export const parseId = parsedAs(field.id, 'Give the whole id, as the list shows it');

export const parseReason = parsedAs(field.line(LIMITS.noteChars, 'Give a reason'));

export function parseDollars(text: string): number {
  const cents = parseCents(text);
  if (cents === null) throw new InvalidArgumentError('Give dollars, like 3.75.');
  return cents;
}
