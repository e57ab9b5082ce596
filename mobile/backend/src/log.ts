import { destination, pino } from 'pino';

export const log = pino(
  // Database errors also carry their query's values, which are people's data.
  { serializers: { err: ({ name, message, stack }: Error) => ({ name, message, stack }) } },
  // Lines are written in batches, and what is left at exit.
  destination({ sync: false, minLength: 4096, periodicFlush: 100 }),
);
