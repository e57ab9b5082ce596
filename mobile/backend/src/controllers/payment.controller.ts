import { toPage } from '../models';
import { presentEarning, presentPayout } from '../presenters/earning';
import { readEarnings, readEarningTotals, readPayouts } from '../services/earnings/read';
import { removeCard, savePaymentMethod, startPaymentSetup } from '../services/payments/methods';
import { payDebt } from '../services/payments/payDebt';
import { thenMe } from './account.controller';
import type { Controllers } from './controller';

export const paymentController = {
  startPaymentSetup: ({ viewer, input }) => startPaymentSetup(viewer, input),
  savePaymentMethod: thenMe(savePaymentMethod),
  removeCard: thenMe(removeCard),
  payDebt: thenMe(payDebt),
  getEarningTotals: ({ viewer }) => readEarningTotals(viewer),
  listEarnings: async ({ viewer, input }) => toPage(await readEarnings(viewer, input), input, presentEarning),
  listPayouts: async ({ viewer, input }) => toPage(await readPayouts(viewer, input), input, presentPayout),
} satisfies Partial<Controllers>;
