import { mailCode } from '../services/accounts/codes';
import { mailOpening } from '../services/campuses/open';
import { remindOfMessage } from '../services/chat/remind';
import { retryPayout } from '../services/earnings/payouts';
import { mailNotification } from '../services/notifications/mail';
import { expireOrder } from '../services/orders/expire';
import { flagStalled } from '../services/orders/stall';
import { dropUnclaimedHold } from '../services/payments/holds';
import { runDueOperations } from '../services/payments/run';
import { mailReport } from '../services/reports/mail';

/** Each takes a row's id, checks that its work is still due, and is safe to run twice. */
export const tasks = {
  runDueOperations,
  dropUnclaimedHold,
  retryPayout,
  expireOrder,
  flagStalled,
  remindOfMessage,
  mailNotification,
  mailReport,
  mailCode,
  mailOpening,
} satisfies Record<string, (id: string) => Promise<void>>;

export type TaskName = keyof typeof tasks;
