import { pino } from 'pino';

export const log = pino({
  // Database errors also carry their query's values, which are people's data.
  serializers: { err: ({ name, message, stack }: Error) => ({ name, message, stack }) },
});
