import { createProgram } from '../../mobile/backend/src/admin/program';

/** Runs an operator's command on the test server's database, and gives what it printed. */
export async function admin(...args: string[]): Promise<string> {
  const lines: string[] = [];
  const { log } = console;
  console.log = (line) => lines.push(line);
  try {
    await createProgram().parseAsync(args, { from: 'user' });
  } finally {
    console.log = log;
  }
  return lines.join('\n');
}

export const adminList = async (...args: string[]) => JSON.parse(await admin(...args, '--json'));
