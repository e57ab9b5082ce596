import { Refusal } from '@quadhop/contract';
import { CsvError, parse } from 'csv-parse/sync';
import { nameKey } from '../campuses/values';

const SEPARATORS = [',', ';', '\t', '|'];
/** Titles and notes may stand above the header. */
const HEADER_WITHIN = 30;

export interface Problem {
  line: number;
  cause: string;
}

export interface Layout<Field extends string> {
  /** The headings that each field may have, best first, as `nameKey` spells them. */
  headings: Record<Field, string[]>;
  required: NoInfer<Field>[];
}

export const refuseFile = (cause: string): Refusal =>
  new Refusal('invalid', { message: `${cause}. Nothing was imported.` });

function splitRows(bytes: Buffer, delimiter: string, to?: number) {
  const records = parse(bytes, {
    delimiter,
    to,
    bom: true,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    // Under the wrong separator, a sound file's quotes look broken.
    skip_records_with_error: to !== undefined,
  });
  // The parser's own count takes a quoted CRLF for two lines.
  let next = 1;
  return records.map((record) => {
    const line = next;
    next += record.join().split(/\r\n?|\n/).length;
    return { line, cells: record.map((cell) => cell.trim()) };
  });
}

function findHeader<Field extends string>(bytes: Buffer, { headings, required }: Layout<Field>) {
  const candidates = SEPARATORS.flatMap((separator) =>
    splitRows(bytes, separator, HEADER_WITHIN).map(({ line, cells }) => {
      const names = cells.map(nameKey);
      return {
        separator,
        line,
        names,
        missing: required.filter((field) => !headings[field].some((name) => names.includes(name))),
      };
    }),
  );
  const [header] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  if (!header) throw refuseFile('The file is empty');
  if (header.missing.length > 0) {
    throw refuseFile(
      `No column is headed ${header.missing.join(' or ')}. The file must be CSV in UTF-8, with the columns ${required.join(', ')}`,
    );
  }
  return header;
}

/** Reads CSV as spreadsheets save it, giving each row's text by field. A missing column reads as empty. */
export function readTable<Field extends string>(bytes: Buffer, layout: Layout<Field>) {
  const { separator, line: headerLine, names } = findHeader(bytes, layout);
  const width = names.findLastIndex(Boolean) + 1;
  const positions = Object.entries<string[]>(layout.headings).map(([field, headings]) => {
    const heading = headings.find((name) => names.includes(name));
    if (heading && names.indexOf(heading) !== names.lastIndexOf(heading))
      throw refuseFile(`Two columns are headed “${heading}”`);
    return [field, heading ? names.indexOf(heading) : -1] as const;
  });

  const rows: { line: number; values: Record<Field, string> }[] = [];
  const problems: Problem[] = [];
  try {
    for (const { line, cells } of splitRows(bytes, separator)) {
      const isHeader = cells.every((cell, index) => nameKey(cell) === (names[index] ?? ''));
      if (line <= headerLine || isHeader || !cells.some(Boolean)) continue;
      const values = Object.fromEntries(positions.map(([field, index]) => [field, cells[index] ?? '']));
      if (Object.values(values).some((value) => value.includes('\uFFFD'))) {
        throw refuseFile(`Line ${line} is not UTF-8 text. Save the file as “CSV UTF-8”`);
      }
      if (cells.slice(width).some(Boolean)) {
        problems.push({
          line,
          cause: `More values than columns: put quotes around any value that holds “${separator}”`,
        });
      } else {
        rows.push({ line, values: values as Record<Field, string> });
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? refuseFile(`The file is not sound CSV (${error.message})`) : error;
  }
  return { rows, problems };
}
