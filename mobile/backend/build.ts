import { cpSync, readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

const source = join(import.meta.dirname, 'src');
const outdir = join(import.meta.dirname, 'dist');

rmSync(outdir, { recursive: true, force: true });

await build({
  entryPoints: { index: join(source, 'index.ts'), admin: join(source, 'admin/index.ts') },
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript, which Node cannot load, so only it is bundled in.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@quadhop/')),
  logLevel: 'info',
});

// A module finds its templates beside itself, and every module is now in this one folder.
for (const path of readdirSync(source, { recursive: true, encoding: 'utf8' })) {
  if (basename(path) === 'templates')
    cpSync(join(source, path), join(outdir, 'templates'), { recursive: true });
}
