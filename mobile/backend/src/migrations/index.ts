import { runMigrations } from 'graphile-worker';
import { Umzug } from 'umzug';
import { workerLogger } from '../jobs/logger';
import { database, lockName, sql, transaction } from '../models';
import { campuses } from './001-campuses';
import { people } from './002-people';
import { orders } from './003-orders';
import { money } from './004-money';
import { operations } from './005-operations';
import { deletion } from './006-deletion';

/** In order. A released migration never changes: add another. */
const MIGRATIONS = {
  '001-campuses': campuses,
  '002-people': people,
  '003-orders': orders,
  '004-money': money,
  '005-operations': operations,
  '006-deletion': deletion,
};

const umzug = new Umzug({
  migrations: Object.entries(MIGRATIONS).map(([name, text]) => ({ name, up: () => database().query(text) })),
  storage: {
    executed: async () => (await sql<{ name: string }>('SELECT name FROM migrations')).map((row) => row.name),
    logMigration: async ({ name }) => void (await sql('INSERT INTO migrations VALUES ($1)', name)),
    unlogMigration: async ({ name }) => void (await sql('DELETE FROM migrations WHERE name = $1', name)),
  },
  logger: undefined,
});

/** Applies all pending migrations or none, and gives their names. Servers may start together. */
export const migrate = (databaseUrl: string): Promise<string[]> =>
  transaction(async () => {
    await lockName('migrations');
    await sql('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    await runMigrations({ connectionString: databaseUrl, logger: workerLogger });
    return (await umzug.up()).map((migration) => migration.name);
  });
