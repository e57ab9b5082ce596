import { randomBytes } from 'node:crypto';
import { createDatabaseNamed, dropDatabaseNamed, urlOf } from '../../dev/database';

/** An empty database of its own, on the server at DATABASE_URL. */
export async function createDatabase() {
  const name = `quadhop_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseNamed(name);
  return { name, url: urlOf(name), drop: () => dropDatabaseNamed(name) };
}
