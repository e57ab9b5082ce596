import { sql } from '../../mobile/backend/src/models';
import type { TestServer } from '../support';

/** Counting refused calls is the work of the first; the second carries live events. */
const BOOKKEEPING = ['rate_limits', 'socket_io_attachments'];

let query: string | undefined;

/** Changes whenever any row or job is added, written or removed, or the provider is asked for anything new. */
export async function fingerprint(server: TestServer) {
  query ??= (
    await sql<{ name: string }>(
      `SELECT schemaname || '.' || tablename AS name FROM pg_tables
       WHERE (schemaname = 'public' AND tablename <> ALL($1)) OR tablename = '_private_jobs'`,
      BOOKKEEPING,
    )
  )
    // `xmin` is the transaction that last wrote the row.
    .map(({ name }) => `(SELECT count(*) || ' ' || sum(xmin::text::bigint) FROM ${name}) AS "${name}"`)
    .join(', ');
  const [tables] = await sql(`SELECT ${query}`);
  return { ...tables, provider: server.sandbox.ledger.operations().length };
}
