import { z } from 'zod';
import { Me, MethodKind } from '../schemas/account';
import { EarningTotals, EarningView, PayoutView } from '../schemas/earning';
import { field, Keyed, pageOf, PageQuery } from '../schemas/fields';
import type { EndpointTable } from './endpoint';

export const paymentEndpoints = {
  startPaymentSetup: {
    method: 'post',
    path: '/payment-methods/setup',
    summary: 'Get the provider’s page, which ends at `returnUrl?token=…`',
    input: z.object({ kind: MethodKind, returnUrl: field.line(500).pipe(z.url()) }),
    output: z.object({ url: z.string() }),
  },
  savePaymentMethod: {
    method: 'put',
    path: '/payment-methods',
    summary: 'Make that token your card or payout account',
    input: z.object({ kind: MethodKind, token: field.line(200, 'Give the token') }),
    output: Me,
  },
  removeCard: { method: 'delete', path: '/payment-methods/card', summary: 'Forget your card', output: Me },
  payDebt: {
    method: 'post',
    path: '/debts/:id/pay',
    summary: 'Pay a debt with your card',
    input: Keyed,
    output: Me,
  },
  getEarningTotals: {
    method: 'get',
    path: '/earnings/totals',
    summary: 'Read today’s and this week’s earnings',
    output: EarningTotals,
  },
  listEarnings: {
    method: 'get',
    path: '/earnings',
    summary: 'List your earning rows, newest first',
    input: PageQuery,
    output: pageOf(EarningView),
  },
  listPayouts: {
    method: 'get',
    path: '/payouts',
    summary: 'List your payouts, newest first',
    input: PageQuery,
    output: pageOf(PayoutView),
  },
} as const satisfies EndpointTable;
