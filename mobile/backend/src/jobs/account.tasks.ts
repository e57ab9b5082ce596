import { mailCode, sweepCodes } from '../services/accounts/codes';
import { sweepSessions } from '../services/accounts/sessions';
import { sweepBurdens } from '../services/accounts/standing';

export const accountTasks = { mailCode };

/** Run every minute. */
export const accountSweeps: (() => Promise<void>)[] = [sweepCodes, sweepSessions, sweepBurdens];
