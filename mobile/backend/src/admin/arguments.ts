import { field, LIMITS, parseCents, Refusal } from '@quadhop/contract';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { z } from 'zod';
import { latitude, longitude } from '../services/campuses/values';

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

export const CAMPUS_HELP = 'its id, its name, or a domain that no other campus shares';

export const positionOptions = (command: Command, { required = false } = {}): Command =>
  command
    .addOption(
      new Option('--lat <degrees>', 'latitude').argParser(parsedAs(latitude)).makeOptionMandatory(required),
    )
    .addOption(
      new Option('--lng <degrees>', 'longitude').argParser(parsedAs(longitude)).makeOptionMandatory(required),
    );

export function requireChanges<Options extends object>(options: Options): Options {
  if (Object.keys(options).length === 0)
    throw new Refusal('invalid', { message: 'Say what to change. See --help.' });
  return options;
}
