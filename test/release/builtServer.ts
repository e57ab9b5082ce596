import { type ChildProcessWithoutNullStreams, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { createInterface } from 'node:readline';

const root = join(import.meta.dirname, '../..');
const SHIPPED = ['package.json', 'tsconfig.json', 'mobile/backend', 'mobile/contract'];
const NOT_SOURCE = ['node_modules', 'dist'];

/** Keeps all that a process prints. */
export function watch(child: ChildProcessWithoutNullStreams) {
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(() => ({ code: child.exitCode, output }));
  return { child, ended, output: () => output };
}

/** Builds the server in a copy without dev/, test/ or bench/, where only its production dependencies resolve. */
export function buildRelease() {
  const folder = mkdtempSync(join(tmpdir(), 'quadhop-release-'));
  for (const path of SHIPPED) {
    cpSync(join(root, path), join(folder, path), {
      recursive: true,
      filter: (each) => !NOT_SOURCE.includes(basename(each)),
    });
  }

  const { dependencies } = JSON.parse(readFileSync(join(root, 'mobile/backend/package.json'), 'utf8'));
  for (const name of [...Object.keys(dependencies), 'esbuild']) {
    const nested = join(root, 'mobile/backend/node_modules', name);
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(existsSync(nested) ? nested : join(root, 'node_modules', name), link);
  }
  execFileSync(join(root, 'node_modules/.bin/tsx'), ['mobile/backend/build.ts'], {
    cwd: folder,
    stdio: 'pipe',
  });
  rmSync(join(folder, 'node_modules/esbuild'));

  /** Runs a built program with these settings and no others. */
  const launch = (program: 'index' | 'admin', env: NodeJS.ProcessEnv, ...args: string[]) =>
    watch(spawn(process.execPath, [`mobile/backend/dist/${program}.js`, ...args], { cwd: folder, env }));

  async function serve(env: NodeJS.ProcessEnv) {
    const server = launch('index', { ...env, LOG_LEVEL: 'info' });
    const port = await new Promise<number>((resolve, reject) => {
      createInterface(server.child.stdout).on('line', (line) => {
        if (line.includes('Quadhop is listening')) resolve(JSON.parse(line).port);
      });
      void server.ended.then(({ output }) => reject(new Error(output)));
    });
    return { ...server, url: `http://127.0.0.1:${port}` };
  }

  return { launch, serve, remove: () => rmSync(folder, { recursive: true }) };
}
