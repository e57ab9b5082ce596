import { randomBytes } from 'node:crypto';
import { config } from 'dotenv';
import pg from 'pg';

const saved = config({ quiet: true, processEnv: {} }).parsed;
const serverUrl =
  process.env.DATABASE_URL ?? saved?.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/quadhop';

function urlOf(database: string) {
  return serverUrl.replace(/^(postgres(?:ql)?:\/\/[^/?]*)[^?]*/, `$1/${database}`);
}

async function onServer(statement: string) {
  const client = new pg.Client(urlOf('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own, on the server at DATABASE_URL. */
export async function createDatabase() {
  const name = `quadhop_test_${randomBytes(6).toString('hex')}`;
  await onServer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return { name, url: urlOf(name), drop: () => onServer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
