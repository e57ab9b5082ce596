import { formatCents, LIMITS } from '@quadhop/contract';
import { InvalidArgumentError, type Command } from 'commander';

const escape = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** People's text must not move the cursor, recolor the terminal or reverse a line. */
export const printable = (text: string): string => text.replace(/(?!\n)[\p{Cc}\p{Bidi_Control}]/gu, escape);

export const say = (text: string): void => console.log(printable(text));

function cell(name: string, value: unknown): string {
  if (value === null || value === undefined) return '';
  if (value instanceof Date) return `${value.toISOString().slice(0, 16)}Z`;
  if (typeof value === 'number' && name.endsWith('Cents')) return formatCents(value);
  return (Array.isArray(value) ? value.join(', ') : String(value)).replace(/\s+/g, ' ');
}

export interface ListOptions {
  json?: boolean;
}

/** A table of `columns` (by default all), or with `--json` the whole rows. */
export function printRows<Row extends object>(
  rows: Row[],
  { json }: ListOptions,
  columns?: (keyof Row & string)[],
): void {
  if (json) return say(JSON.stringify(rows, null, 2));
  if (!rows[0]) return say('None.');
  const names = columns ?? (Object.keys(rows[0]) as (keyof Row & string)[]);
  const lines = [
    names.map((name) => name.replace(/Cents$/, '')),
    ...rows.map((row) => names.map((name) => cell(name, row[name]))),
  ];
  const widths = names.map((_, column) =>
    lines.reduce((widest, line) => Math.max(widest, line[column]?.length ?? 0), 0),
  );
  say(
    lines
      .map((line) =>
        line
          .map((text, column) => text.padEnd(widths[column] ?? 0))
          .join('  ')
          .trimEnd(),
      )
      .join('\n'),
  );
}

function parseLimit(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Give a whole number above zero.');
  return Number(text);
}

export const listCommand = (parent: Command, name: string, description: string): Command =>
  parent.command(name).description(description).option('--json', 'print a JSON array');

/** A list that grows with use, and so shows its first `--limit` rows. */
export function limitedList<Row extends object>(
  parent: Command,
  name: string,
  description: string,
  read: (limit: number) => Promise<Row[]>,
): Command {
  return listCommand(parent, name, description)
    .option('--limit <count>', 'the most rows to show', parseLimit, LIMITS.pageSize)
    .action(async (options: ListOptions & { limit: number }) => {
      const rows = await read(options.limit + 1);
      printRows(rows.slice(0, options.limit), options);
      if (rows.length > options.limit) console.error('There are more. Raise --limit to see them.');
    });
}
