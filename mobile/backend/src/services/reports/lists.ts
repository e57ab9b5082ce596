import { sql } from '../../models';
import { RECEIPT_STATE } from './claims';

// What waits for the operator, oldest first.

const list = (query: string) => (limit: number) => sql(`${query} LIMIT $1`, limit);
const emailOf = (column: string) => `(SELECT email FROM users WHERE users.id = ${column})`;

export const listStalled = list(
  `SELECT id, type, status, ${emailOf('orderer_id')} AS orderer, ${emailOf('courier_id')} AS courier, stalls_at AS "stalledAt"
   FROM orders WHERE stalled ORDER BY seq`,
);

export const listReports = list(
  `SELECT id, kind, ${emailOf('user_id')} AS person, ${emailOf('about_user_id')} AS about, order_id AS "orderId",
     amount_cents AS "amountCents", ${RECEIPT_STATE} AS receipt, created_at AS "createdAt", text
   FROM reports r WHERE status = 'open' ORDER BY seq`,
);

export const listDebts = list(
  `SELECT id, ${emailOf('user_id')} AS orderer, order_id AS "orderId", amount_cents AS "amountCents", created_at AS "createdAt"
   FROM debts WHERE settled_at IS NULL ORDER BY seq`,
);

export const listFailedPayouts = list(
  `SELECT id, courier_id AS "courierId", ${emailOf('courier_id')} AS courier, amount_cents AS "amountCents", status,
     retries, next_retry_at AS "nextRetryAt",
     (SELECT failure FROM payment_operations WHERE queue_id = payouts.id ORDER BY seq DESC LIMIT 1) AS failure
   FROM payouts WHERE status = 'failed' ORDER BY seq`,
);

export const listActions = list(
  `SELECT created_at AS at, operator, action, subject_id AS "subjectId", amount_cents AS "amountCents"
   FROM operator_actions ORDER BY seq DESC`,
);
