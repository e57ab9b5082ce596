import { isRefusal, type Point } from '@quadhop/contract';
import { requirePosition, SWAPPED, type PositionCheck } from '../campuses/position';
import { readTable, refuseFile, type Layout, type Problem } from './table';

export const POSITION_HEADINGS = {
  lat: ['lat', 'latitude', 'centerlat', 'y'],
  lng: ['lng', 'longitude', 'longitud', 'long', 'lon', 'centerlng', 'x'],
};

interface Reader<Field extends string, Row> extends Layout<Field> {
  /** Throws a refusal that says why the row cannot be used. */
  parse(values: Record<Field, string>): Row;
  checkPosition: PositionCheck;
  /** The same for two rows that mean the same thing. */
  identify(row: Row): string;
}

/** The usable rows of a file, and why each other one is not. A file that is mostly unusable is refused. */
export function readRows<Field extends string, Row extends Point>(
  bytes: Buffer,
  reader: Reader<Field, Row>,
): { rows: Row[]; problems: Problem[] } {
  const { rows: lines, problems } = readTable(bytes, reader);
  const rows: Row[] = [];
  const repeats: Problem[] = [];
  const seen = new Map<string, number>();

  for (const { line, values } of lines) {
    try {
      const row = reader.parse(values);
      requirePosition(reader.checkPosition, row);
      const first = seen.get(reader.identify(row));
      if (first) {
        repeats.push({ line, cause: `Repeats line ${first}` });
      } else {
        seen.set(reader.identify(row), line);
        rows.push(row);
      }
    } catch (error) {
      if (!isRefusal(error)) throw error;
      problems.push({ line, cause: error.message });
    }
  }

  const byLine = (a: Problem, b: Problem) => a.line - b.line;
  const total = rows.length + problems.length;
  const swapped = problems.filter(({ cause }) => cause === SWAPPED).length;
  if (total === 0) throw refuseFile('The file has no rows below its header');
  if (swapped > total / 2)
    throw refuseFile(`${SWAPPED} in ${swapped} of ${total} rows. Exchange the two columns’ headings`);
  if (rows.length < total / 10) {
    const causes = problems
      .sort(byLine)
      .slice(0, 5)
      .map(({ line, cause }) => `\nLine ${line}: ${cause}`);
    throw refuseFile(`${problems.length} of ${total} rows cannot be used, starting with:${causes.join('')}`);
  }
  return { rows, problems: [...problems, ...repeats].sort(byLine) };
}
