// Exports the iOS and Android bundles, and checks that they hold only shipped code.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const UNSHIPPED = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;

const scratch = mkdtempSync(join(tmpdir(), 'quadhop-export-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

const settingsFile = join(import.meta.dirname, '.env');
if (existsSync(settingsFile)) process.loadEnvFile(settingsFile);

// Bundles without a real address must never ship, so they are only checked and then thrown away.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const output = join(apiUrl ? import.meta.dirname : scratch, 'dist');

const readJson = (path) => JSON.parse(readFileSync(join(output, path), 'utf8'));

function exportBundles() {
  const options = [
    '--output-dir',
    output,
    '--source-maps',
    ...PLATFORMS.flatMap((each) => ['--platform', each]),
  ];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  const { status } = spawnSync('npx', ['expo', 'export', ...options], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl || 'https://quadhop.invalid',
      // Metro's usual cache would keep an earlier build's address.
      TMPDIR: scratch,
    },
  });
  if (status !== 0) process.exit(1);
}

function checkSources(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const ours = readJson(`${bundle}.map`).sources.filter((path) => !path.includes('node_modules/'));
  if (!ours.some((path) => path.endsWith('mobile/frontend/index.ts'))) {
    throw new Error(`The ${platform} source map does not list the app's entry, so it cannot be checked`);
  }
  const strays = ours.filter((path) => UNSHIPPED.test(path));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds unshipped code: ${strays.join(', ')}`);
  console.log(`${platform}: ${ours.length} source files, none from dev/, test/ or bench/`);
}

exportBundles();
PLATFORMS.forEach(checkSources);
if (!apiUrl)
  console.log('The bundles were not kept. For a release, set EXPO_PUBLIC_API_URL to an https address.');
