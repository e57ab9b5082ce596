import { createProgram } from '../../mobile/backend/src/admin/program';

/** Runs an operator's command on the test server's database, and gives its standard output. */
export async function admin(...args: string[]): Promise<string> {
  const lines: string[] = [];
  const { log, error } = console;
  Object.assign(console, { log: (line: string) => lines.push(line), error: () => undefined });
  try {
    await createProgram().parseAsync(args, { from: 'user' });
  } finally {
    Object.assign(console, { log, error });
  }
  return lines.join('\n');
}

export const adminList = async (...args: string[]) => JSON.parse(await admin(...args, '--json'));
