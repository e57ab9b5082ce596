import pg from 'pg';

// Counts, sums and sequence numbers all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const MOST_STATEMENTS = 500;
const names = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `q${names.size}`);
  return names.get(text);
}

/** Sequelize never names a statement, so PostgreSQL would plan each one afresh, which costs more than running it. */
class PreparingClient extends pg.Client {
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
