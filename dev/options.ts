import { networkInterfaces } from 'node:os';
import { InvalidArgumentError, program } from 'commander';
import { LOOPBACK } from './web/listen';

function portNumber(text: string) {
  const port = Number(text);
  if (Number.isInteger(port) && port >= 1024 && port <= 65_000) return port;
  throw new InvalidArgumentError('Give a number from 1024 to 65000.');
}

const networkAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address ??
  program.error('This computer is on no network that a phone could join.');

export function readOptions() {
  const { phone, host, port, reset } = program
    .name('npm run dev --')
    .option('--port <number>', 'the app’s port; the other servers take the next four', portNumber, 8081)
    .option('--phone', 'also serve a phone on this network')
    .option('--host <address>', 'as --phone, on this one of the computer’s IPv4 addresses')
    .option('--reset', 'drop the seeded database and start afresh')
    .parse()
    .opts<{ port: number; phone?: true; host?: string; reset?: true }>();
  return { port, reset, host: host ?? (phone ? networkAddress() : LOOPBACK) };
}
