import { sql, type Report, type ReportKind } from '../../models';

// A claim is a report in which a courier (`userId`) asks to be repaid for items.

const CLAIM_KINDS: ReportKind[] = ['purchase_claim', 'cost_shortfall'];

export const isClaim = (report: Report): boolean => CLAIM_KINDS.includes(report.kind);

/** For a report called `r`. */
export const IS_CLAIM = `r.kind IN ('${CLAIM_KINDS.join("', '")}')`;

/** Joins claim `r` to attachment `a`. Another courier's receipt for the same order does not back it. */
export const RECEIPT_OF_CLAIM = `a.order_id = r.order_id AND a.kind = 'receipt' AND a.uploaded_by = r.user_id`;

/** What the operator reads about the receipt of report `r`, or null if it is no claim. */
export const RECEIPT_STATE = `(SELECT CASE count(*) WHEN 0 THEN 'missing' ELSE 'attached' END
  FROM attachments a WHERE ${RECEIPT_OF_CLAIM} HAVING ${IS_CLAIM})`;

type ReceiptState = 'attached' | 'missing' | null;

export async function receiptStateOf({ id }: Report): Promise<ReceiptState> {
  const [row] = await sql<{ receipt: ReceiptState }>(
    `SELECT ${RECEIPT_STATE} AS receipt FROM reports r WHERE id = $1`,
    id,
  );
  return row?.receipt ?? null;
}
