import { config } from 'dotenv';
import pg from 'pg';

const LOCAL_DEFAULT = 'postgres://postgres:postgres@127.0.0.1:5432/quadhop';
const ADDRESS = /^(postgres(?:ql)?:\/\/[^/?]*)[^?]*/;
const NO_SUCH_DATABASE = '3D000';

/** The only setting that development and tests take from outside, so that they reach no real service. */
export const databaseUrl =
  process.env.DATABASE_URL || config({ quiet: true, processEnv: {} }).parsed?.DATABASE_URL || LOCAL_DEFAULT;

/** Another database on the same server. */
export const urlOf = (database: string) => databaseUrl.replace(ADDRESS, `$1/${database}`);

/** Something that the developer must put right. Its message says how. */
export class SetupError extends Error {}

export async function query<Row extends object>(url: string, statement: string): Promise<Row[]> {
  const advice = `set DATABASE_URL, in the environment or .env, to an address like ${LOCAL_DEFAULT}`;
  if (!ADDRESS.test(url)) throw new SetupError(`DATABASE_URL is not a PostgreSQL address.\nPlease ${advice}`);
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect().catch((cause: NodeJS.ErrnoException) => {
      const problem = `Cannot use PostgreSQL at ${client.host}:${client.port}: ${cause.message || cause.code}.`;
      throw new SetupError(`${problem}\nStart it, or ${advice}`, { cause });
    });
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseNamed(name: string) {
  const statement = `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`;
  await query(urlOf('postgres'), statement).catch((error: Error) => {
    if (error instanceof SetupError) throw error;
    throw new SetupError(
      `Cannot create the database ${name}: ${error.message}.\nGive DATABASE_URL's role that right: ALTER ROLE … CREATEDB`,
    );
  });
}

export const dropDatabaseNamed = (name: string) =>
  query(urlOf('postgres'), `DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`);

export const databaseName = () => new pg.Client(databaseUrl).database ?? '';

export async function createDatabaseIfMissing() {
  await query(databaseUrl, 'SELECT').catch((error: Error) => {
    if (!(error.cause instanceof pg.DatabaseError && error.cause.code === NO_SUCH_DATABASE)) throw error;
    return createDatabaseNamed(databaseName());
  });
}
