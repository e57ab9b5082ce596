import { z } from 'zod';
import { ORDER_TYPES, OUTCOMES } from '../rules/status';
import { field } from './fields';

const { id, instant } = field;

export const EARNING_KINDS = ['delivery', 'cancel', 'tip_change', 'repayment'] as const;
export type EarningKind = (typeof EARNING_KINDS)[number];

export const PAYOUT_STATUSES = ['pending', 'sent', 'failed'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const EarningView = z.object({
  id,
  orderId: id,
  orderType: z.enum(ORDER_TYPES),
  outcome: z.enum(OUTCOMES).nullable(),
  dropoffName: z.string(),
  kind: z.enum(EARNING_KINDS),
  feeShareCents: z.int(),
  /** Negative for a lowered tip, which has no payout and comes out of later tips. */
  tipCents: z.int(),
  /** The part of this tip that made up for an earlier lowered one. */
  recoveredCents: z.int(),
  /** Item cost paid back. It is not earnings. */
  repaidCents: z.int(),
  payoutId: id.nullable(),
  payoutStatus: z.enum(PAYOUT_STATUSES).nullable(),
  createdAt: instant,
});
export type EarningView = z.infer<typeof EarningView>;

/** Fee shares and tips, less what was recovered, by the campus's days and weeks from Monday. */
export const EarningTotals = z.object({
  todayCents: z.int(),
  weekCents: z.int(),
  unrecoveredTipCutCents: z.int(),
});
export type EarningTotals = z.infer<typeof EarningTotals>;

export const PayoutView = z.object({
  id,
  amountCents: z.int(),
  status: z.enum(PAYOUT_STATUSES),
  createdAt: instant,
  sentAt: instant.nullable(),
  /** Null on a failed payout whose retries are used up. */
  nextRetryAt: instant.nullable(),
});
export type PayoutView = z.infer<typeof PayoutView>;
