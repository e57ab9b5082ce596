import pg from 'pg';
import { log } from '../log';

// Counts, sums and sequence numbers all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const MOST_STATEMENTS = 500;
const names = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `q${names.size}`);
  return names.get(text);
}

/** Without a listener, a dropped connection would end the process. */
export function surviveDrops(client: pg.ClientBase): void {
  client.on('error', (err) => log.warn({ err }, 'A database connection dropped'));
}

/** Sequelize never names a statement, so PostgreSQL would plan each one afresh, which costs more than running it. */
class PreparingClient extends pg.Client {
  constructor(config: pg.ClientConfig) {
    super(config);
    // Sequelize itself starts listening only a moment after connecting.
    surviveDrops(this);
  }

  override query(...args: unknown[]): never {
    const [text, values, callback] = args;
    const isBound = typeof text === 'string' && Array.isArray(values);
    return Reflect.apply(
      super.query,
      this,
      isBound ? [{ name: nameOf(text), text }, values, callback] : args,
    ) as never;
  }
}

/** Sequelize's `dialectModule`. */
export const driver = { ...pg, Client: PreparingClient };
