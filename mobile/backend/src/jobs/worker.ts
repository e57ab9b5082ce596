import { run, type RunnerOptions, type TaskList } from 'graphile-worker';
import { createPool } from '../models';
import { workerLogger } from './logger';
import { sweep } from './sweep';
import { tasks } from './tasks';

const CONCURRENCY = 8;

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
  const runner = await run({
    ...workerOptions,
    pgPool,
    concurrency: CONCURRENCY,
    crontab: '* * * * * sweep ?max=1',
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
