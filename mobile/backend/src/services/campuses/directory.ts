import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Campus, sql } from '../../models';
import { presentCollege } from '../../presenters/campus';

/** The database changes it whenever any campus changes. */
export async function directoryVersion(): Promise<string> {
  const [row] = await sql<{ version: string }>('SELECT version FROM directory');
  if (!row) throw new Error('The directory has no version');
  return row.version;
}

async function pack() {
  const campuses = await Campus.findAll({ order: ['name', 'state'], raw: true });
  const json = Buffer.from(JSON.stringify(campuses.map(presentCollege)));
  return { json, gzipped: await promisify(gzip)(json) };
}

let latest: { version: string; packed: ReturnType<typeof pack> } | undefined;

/** Anyone may ask for these thousands of rows, so each process reads and compresses a version once. */
export function packedDirectory(version: string): ReturnType<typeof pack> {
  if (latest?.version !== version) {
    latest = { version, packed: pack() };
    latest.packed.catch(() => (latest = undefined));
  }
  return latest.packed;
}
