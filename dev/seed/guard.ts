import { query, SetupError } from '../database';

const MARK = 'Seeded for development';

export const markSeeded = (url: string) => query(url, `COMMENT ON TABLE users IS '${MARK}'`);

/**
 * Refuses a database with users that the seed did not start. Ask before migrating or running jobs:
 * the sandbox would report real payouts as sent.
 */
export async function isSeeded(url: string): Promise<boolean> {
  const [users] = await query<{ mark: string | null }>(
    url,
    `SELECT obj_description(oid, 'pg_class') AS mark FROM pg_class WHERE oid = to_regclass('users')`,
  );
  if (users?.mark === MARK) return true;
  if (users && (await query(url, 'SELECT FROM users LIMIT 1')).length > 0) {
    throw new SetupError(
      'The database at DATABASE_URL holds real users, so it was left untouched.\nSet DATABASE_URL to a new or empty database for development.',
    );
  }
  return false;
}
