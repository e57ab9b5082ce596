import { CommanderError } from 'commander';
import { config } from 'dotenv';
import { ConnectionError, DatabaseError } from 'sequelize';
import { log } from '../log';
import { migrate } from '../migrations';
import { connect } from '../models';
import { readDatabaseUrl } from '../settings';
import { openHub } from '../sockets/hub';
import { printable, say } from './output';
import { createProgram } from './program';

const UNDEFINED_TABLE = '42P01';

function explain(error: unknown): string {
  if (error instanceof ConnectionError)
    return `Cannot connect to the database at DATABASE_URL: ${error.message || error.name}`;
  const { code } = (error instanceof DatabaseError ? error.parent : error) as { code?: string };
  if (code === UNDEFINED_TABLE) {
    return 'This database is not set up. Run the migrate command first.';
  }
  return error instanceof Error ? error.message : String(error);
}

config({ quiet: true });
log.level = 'silent';

const open: { close(): Promise<void> }[] = [];
const program = createProgram().hook('preAction', async () => {
  const url = readDatabaseUrl(process.env);
  const database = connect(url);
  open.push(database);
  await database.authenticate();
  open.push(openHub(url));
});

program
  .command('migrate')
  .description('bring the database up to date')
  .action(async () => {
    const applied = await migrate(readDatabaseUrl(process.env));
    say(applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The database is up to date.');
  });

try {
  await program.parseAsync();
} catch (error) {
  // Commander has already printed its own message.
  if (!(error instanceof CommanderError)) console.error(printable(explain(error)));
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
} finally {
  await Promise.all(open.map((resource) => resource.close()));
}
