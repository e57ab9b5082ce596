import { Logger } from 'graphile-worker';
import { log } from '../log';

export const workerLogger = new Logger(() => (level, message) => {
  log[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
});
