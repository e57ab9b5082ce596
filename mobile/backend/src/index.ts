import { config } from 'dotenv';
import { createGateways } from './gateways';
import { log } from './log';
import { startServer } from './server';
import { readSettings } from './settings';

config({ quiet: true });

try {
  const settings = readSettings(process.env);
  const server = await startServer(settings, createGateways(settings));
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, async () => {
      log.info('Finishing requests and jobs');
      await server.stop();
      process.exit(0);
    });
  }
  log.info({ port: server.port }, 'Quadhop is listening');
} catch (error) {
  console.error(`Quadhop cannot start:\n${error instanceof Error ? error.message || error.name : error}`);
  process.exit(1);
}
