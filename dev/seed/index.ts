import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import { workerOptions } from '../../mobile/backend/src/jobs/worker';
import { Campus } from '../../mobile/backend/src/models';
import { admin } from '../../test/support/admin';
import { createDemoCampus } from './campus';
import { isSeeded, markSeeded } from './guard';
import { createLogin, testLogins } from './logins';
import { createHistory, postSampleJobs } from './orders';

/** Furnishes the database of the API in this process, once. Run it before the worker: it moves the clock. */
export async function seed(apiUrl: string, databaseUrl: string) {
  if (await isSeeded(databaseUrl)) return;
  await markSeeded(databaseUrl);

  // A directory that the operator imported is better than ours.
  if ((await Campus.count()) === 0)
    await admin('campuses', 'import', join(import.meta.dirname, 'colleges.csv'));
  const campusId = await createDemoCampus();
  for (const login of Object.values(testLogins)) await createLogin(apiUrl, campusId, login);
  const runJobs = () => runOnce({ ...workerOptions, connectionString: databaseUrl });
  await createHistory(apiUrl, runJobs);
  await postSampleJobs(apiUrl);
  await runJobs();
}
