import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createGateways } from '../mobile/backend/src/gateways';
import { startWorker } from '../mobile/backend/src/jobs/worker';
import { startApi } from '../mobile/backend/src/server';
import {
  createDatabaseIfMissing,
  databaseName,
  databaseUrl,
  dropDatabaseNamed,
  SetupError,
} from './database';
import { startExpo } from './expo';
import { startInbox } from './inbox';
import { readOptions } from './options';
import { startPanel } from './panel';
import { startSandbox } from './payments';
import { seed } from './seed';
import { isSeeded } from './seed/guard';
import { TEST_PASSWORD, testLogins } from './seed/logins';
import { devSettings } from './settings';
import { listen, LOOPBACK } from './web/listen';

const { port, host, reset } = readOptions();
const ports = { app: port, api: port + 1, payments: port + 2, inbox: port + 3, panel: port + 4 };
const appUrl = `http://localhost:${ports.app}`;
const apiUrl = `http://${host}:${ports.api}`;

/** In the order of starting. */
const stops: (() => Promise<void>)[] = [];

const interrupted = new Promise<void>((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
});

async function startServers() {
  await createDatabaseIfMissing();
  const ledgerFile = join(import.meta.dirname, '.state', `${encodeURIComponent(databaseName())}.jsonl`);
  const seeded = await isSeeded(databaseUrl);
  // Taking the app's port first also keeps a reset away from a copy that is still running.
  await (await listen(() => undefined, { host: 'localhost', port: ports.app })).close();
  console.log(seeded && !reset ? 'Starting…' : `Seeding the database ${databaseName()}…`);
  if (seeded && reset) {
    await dropDatabaseNamed(databaseName());
    rmSync(ledgerFile, { force: true });
    await createDatabaseIfMissing();
  }

  const sandbox = await startSandbox({
    key: devSettings.PAYMENTS_KEY,
    host,
    port: ports.payments,
    ledgerFile,
  });
  stops.push(sandbox.close);
  const inbox = await startInbox({ port: ports.inbox });
  stops.push(inbox.close);

  const settings = {
    ...devSettings,
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: ports.api,
    PUBLIC_URL: apiUrl,
    SMTP_URL: inbox.smtpUrl,
    PAYMENTS_URL: sandbox.url,
  };
  stops.push((await startApi(settings, createGateways(settings))).stop);
  await seed(apiUrl, databaseUrl);
  // The seed's own mail would bury the developer's.
  inbox.messages.length = 0;
  stops.push((await startWorker(databaseUrl)).stop);

  const panel = await startPanel({ port: ports.panel, apiUrl, appUrl, inbox });
  stops.push(panel.close);
  return { sandbox, inbox, panel };
}

async function run() {
  const { sandbox, inbox, panel } = await startServers();
  const expo = startExpo({ host, appUrl, apiUrl, panelUrl: panel.url });
  stops.push(expo.close);

  const lines = [
    `App         ${appUrl}  (the first load waits for the bundler)`,
    ...(host === LOOPBACK ? [] : [`On a phone  exp://${host}:${ports.app}`]),
    `API         ${apiUrl}`,
    `Inbox       ${inbox.webUrl}`,
    `Payments    ${sandbox.url}`,
    `Orderer     ${testLogins.maya.email}`,
    `Courier     ${testLogins.jordan.email}`,
    `Password    ${TEST_PASSWORD}`,
  ];
  void expo
    .ready()
    .then(() => console.log(`\nQuadhop is running. Ctrl-C stops it.\n\n  ${lines.join('\n  ')}\n`));
  if (await Promise.race([interrupted, expo.exitCode]))
    throw new SetupError('Expo stopped, as it says above.');
}

function explain(error: NodeJS.ErrnoException & { port?: number }) {
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use.\nStop what uses it, or move Quadhop: npm run dev -- --port ${port + 10}`;
  }
  if (error.code === 'EADDRNOTAVAIL') return `${host} is not one of this computer’s addresses.`;
  return error instanceof SetupError ? error.message : error;
}

await run().catch((error: Error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
for (const stop of stops.reverse()) await stop();
process.exit();
