import { MethodKind } from '@quadhop/contract';
import { z } from 'zod';
import type { PaymentMethodDetails, PaymentOutcome, PaymentRequest } from './payment.gateway';

// The bodies of docs/payment-protocol.md.

const id = z.string().min(1).max(200);
const amountCents = z.int().positive();
const pageUrl = z.url({ protocol: /^https?$/ });

export const setupRequest = z.object({ kind: MethodKind, customer: id, returnUrl: z.url().max(2000) });

export const setupAnswer = z.object({ url: pageUrl });

export const methodAnswer = z.object({
  kind: MethodKind,
  customer: id,
  brand: z.string().min(1).max(60),
  last4: z.string().regex(/^\d{4}$/),
  expires: z
    .string()
    .regex(/^\d\d\/\d\d$/)
    .nullable(),
}) satisfies z.ZodType<PaymentMethodDetails>;

export const operationRequest = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['authorize', 'payout']),
    customer: id,
    method: id,
    amountCents,
    currency: z.string().length(3),
    reference: id,
  }),
  z.object({ kind: z.enum(['capture', 'refund']), hold: id, amountCents }),
  z.object({ kind: z.literal('release'), hold: id }),
]) satisfies z.ZodType<PaymentRequest>;

/** `unknown` is never sent: it is what the client concludes from any other answer. */
export const operationAnswer = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['succeeded', 'pending']) }),
  z.object({ status: z.literal('action_required'), actionUrl: pageUrl }),
  z.object({ status: z.literal('failed'), reason: z.string().min(1).max(200) }),
]) satisfies z.ZodType<PaymentOutcome>;
