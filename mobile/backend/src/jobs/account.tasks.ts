import { mailCode, sweepCodes } from '../services/accounts/codes';
import { sweepSessions } from '../services/accounts/sessions';
import { sweepBurdens } from '../services/accounts/standing';
import { sweepLingering } from '../services/deletion/lingering';
import { sweepContacts } from '../services/deletion/orders';

export const accountTasks = { mailCode };

/** Run every minute. */
export const accountSweeps: (() => Promise<void>)[] = [
  sweepCodes,
  sweepSessions,
  sweepBurdens,
  sweepLingering,
  sweepContacts,
];
