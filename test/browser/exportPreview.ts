import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../..', import.meta.url));
const SOURCES = ['dev/preview', 'mobile/frontend', 'mobile/contract'];
const NOT_BUNDLED = /^(node_modules|dist|android|ios|\..*)$|\.test\.tsx?$/;

export const PREVIEW_EXPORT = join(root, '.cache/preview');

const filesIn = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_BUNDLED.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(join(folder, entry.name)) : join(folder, entry.name)));

function fingerprint() {
  const hash = createHash('sha256');
  const files = [
    join(root, 'package-lock.json'),
    ...SOURCES.flatMap((folder) => filesIn(join(root, folder))),
  ];
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the app for the web, unless its sources are those of the last export. */
export default function exportPreview() {
  const stamp = join(PREVIEW_EXPORT, `${fingerprint()}.stamp`);
  if (existsSync(stamp)) return;

  console.log('Exporting the app for the browser…');
  // No address is built in: each worker's copy asks its own origin for one.
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'));
  const env = {
    ...Object.fromEntries(inherited),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
  };
  const { status, stdout, stderr } = spawnSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', PREVIEW_EXPORT],
    { cwd: join(root, 'dev/preview'), env, encoding: 'utf8' },
  );
  if (status !== 0) throw new Error(`The export failed:\n${stdout}${stderr}`);
  writeFileSync(stamp, '');
}
