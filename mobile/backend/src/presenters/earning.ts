import type { EarningView, PayoutView } from '@quadhop/contract';
import type { Payout } from '../models';
import type { EarningRow } from '../services/earnings/read';
import { iso } from './values';

export const presentEarning = ({ seq, createdAt, ...earning }: EarningRow): EarningView => ({
  ...earning,
  createdAt: iso(createdAt),
});

export const presentPayout = (payout: Payout): PayoutView => ({
  id: payout.id,
  amountCents: payout.amountCents,
  status: payout.status,
  createdAt: iso(payout.createdAt),
  sentAt: iso(payout.sentAt),
  nextRetryAt: iso(payout.nextRetryAt),
});
