import { randomUUID } from 'node:crypto';
import { sql } from '../../../mobile/backend/src/models';
import { apiClient } from '../../support';

export const DETAILS = { name: 'Maya Okafor', phone: '(202) 555-0177', acceptTerms: true };
export const PASSWORD = 'correct horse battery';

export const newAddress = (domain = 'example.com') => `maya-${randomUUID().slice(0, 8)}@${domain}`;

export async function mailedCode(server, email) {
  await server.drain();
  return (await server.inbox.waitFor(email, /^\d{6}\b/)).match[0];
}

export async function askForCode(server, email) {
  await server.call('requestCode', { email });
  return mailedCode(server, email);
}

export async function signUp(server, email = newAddress(), password = undefined) {
  await server.call('signUp', { ...DETAILS, email });
  const code = await mailedCode(server, email);
  const { token, me } = await server.call('verifyCode', { email, code, password });
  return { id: me.id, email, me, token, call: apiClient(server.url, token) };
}

export async function changeEmail(server, person, email) {
  await person.call('requestEmailChange', { email });
  return person.call('confirmEmailChange', { email, code: await mailedCode(server, email) });
}

/** Searches every row of every table, the job queue's too, and gives `table: text` for each find. */
export async function findInDatabase(texts) {
  const tables = await sql(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const finds = [];
  for (const { name } of tables) {
    const content = JSON.stringify(await sql(`SELECT * FROM ${name}`)).toLowerCase();
    finds.push(
      ...texts.filter((text) => content.includes(text.toLowerCase())).map((text) => `${name}: ${text}`),
    );
  }
  return finds;
}
