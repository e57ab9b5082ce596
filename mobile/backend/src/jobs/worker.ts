import { setTimeout } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import { log } from '../log';
import { createPool } from '../models';
import { workerLogger } from './logger';
import { sweep } from './sweep';
import { tasks } from './tasks';

const CONCURRENCY = 8;
const RESTART_MS = 1000;

const taskList: TaskList = { sweep };
for (const [name, task] of Object.entries(tasks)) {
  taskList[name] = (payload) => task((payload as { id: string }).id);
}

export const workerOptions = {
  taskList,
  logger: workerLogger,
  useNodeTime: true,
  noHandleSignals: true,
  // Only batched completions are awaited on stop. Otherwise a job that ends then would run again.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
} satisfies RunnerOptions;

export async function startWorker(databaseUrl: string): Promise<{ stop(): Promise<void> }> {
  const pgPool = createPool(databaseUrl, CONCURRENCY);
  let stopping = false;
  let current: Promise<Runner | undefined> = start();

  async function start() {
    const runner = await run({
      ...workerOptions,
      pgPool,
      concurrency: CONCURRENCY,
      crontab: '* * * * * sweep ?max=1',
    });
    // A runner shuts itself down when it fails to record a job's end, and its promise may then never settle.
    runner.events.once('pool:gracefulShutdown', () => {
      if (!stopping) current = replace(runner);
    });
    return runner;
  }

  async function replace(failed: Runner) {
    log.warn('The job runner has shut down, and is being replaced');
    while (!stopping) {
      await setTimeout(RESTART_MS);
      // This ends its cron, and is refused if it has already stopped.
      failed.stop().catch(() => undefined);
      try {
        return await start();
      } catch (err) {
        log.warn({ err }, 'The job runner cannot start yet');
      }
    }
  }

  await current;
  return {
    async stop() {
      stopping = true;
      await (await current)?.stop();
      await pgPool.end();
    },
  };
}
