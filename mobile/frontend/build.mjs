// Exports the iOS and Android bundles to dist/, and checks that they hold only shipped code.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const UNSHIPPED = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;

const readJson = (path) => JSON.parse(readFileSync(join(import.meta.dirname, 'dist', path), 'utf8'));

function exportBundles() {
  const options = ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  // Metro's cache would keep an earlier build's API address, so each build starts with an empty one.
  const cache = mkdtempSync(join(tmpdir(), 'quadhop-export-'));
  const { status } = spawnSync('expo', ['export', ...options], {
    cwd: import.meta.dirname,
    env: { ...process.env, TMPDIR: cache, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  rmSync(cache, { recursive: true, force: true });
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
