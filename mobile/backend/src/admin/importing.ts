import { readFile, stat } from 'node:fs/promises';
import { lockName, transaction } from '../models';
import type { ImportPlan } from '../services/imports/plan';
import { refuseFile } from '../services/imports/table';
import { recorded } from './audit';
import { say } from './output';

const MAX_FILE_MB = 20;

export async function readImportFile(path: string): Promise<Buffer> {
  const file = await stat(path).catch(() => null);
  if (!file || file.isDirectory()) throw refuseFile(`There is no file at ${path}`);
  if (file.size > MAX_FILE_MB * 1024 * 1024) throw refuseFile(`${path} is larger than ${MAX_FILE_MB} MB`);
  return readFile(path);
}

function printPlan({ added, changed, unchanged, kept, problems, notes }: ImportPlan, dryRun: boolean): void {
  if (dryRun) {
    for (const name of added) say(`Would add ${name}`);
    for (const { name, fields } of changed) say(`Would change ${name}: ${fields.join(', ')}`);
  }
  for (const name of kept) say(`Left as the operator set it: ${name}`);

  const linesByCause = new Map<string, number[]>();
  for (const { line, cause } of problems) linesByCause.set(cause, [...(linesByCause.get(cause) ?? []), line]);
  for (const [cause, lines] of linesByCause)
    say(`Skipped line${lines.length > 1 ? 's' : ''} ${lines.join(', ')}: ${cause}`);

  const counts = `${added.length} added, ${changed.length} changed, ${unchanged + kept.length} unchanged, ${problems.length} skipped.`;
  say([dryRun ? `Dry run, nothing written: ${counts}` : counts, ...notes].join('\n'));
}

export async function runImport(
  action: string,
  makePlan: () => Promise<ImportPlan>,
  { dryRun = false, subjectId }: { dryRun?: boolean; subjectId?: string },
): Promise<void> {
  const plan = await transaction(async () => {
    // Two imports at once would each add the same rows.
    await lockName('import');
    const made = await makePlan();
    if (!dryRun) await recorded(action, { subjectId }, made.apply);
    return made;
  });
  printPlan(plan, dryRun);
}
