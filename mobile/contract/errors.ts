import { z } from 'zod';
import { LIMITS } from './rules/limits';

/** Every refusal, with its HTTP status and usual message. The app branches on the code. */
export const ERRORS = {
  invalid: [400, 'Check what you entered'],
  signed_out: [401, 'Sign in to continue'],
  not_found: [404, 'We could not find that'],
  too_large: [413, 'That is too large'],
  rate_limited: [429, 'Too many tries. Wait a little and try again'],
  internal: [500, 'Something went wrong on our side. Try again'],
  unavailable: [503, 'Quadhop is busy. Try again in a moment'],

  wrong_credentials: [400, 'That email and password do not match'],
  wrong_code: [400, 'That code is not right'],
  sign_up_required: [409, 'No account uses that email yet. Add your name and phone to make one'],
  email_taken: [409, 'Another account uses that email'],
  active_orders: [409, 'Finish or cancel your active orders and jobs first'],

  campus_required: [403, 'Choose your campus first'],
  campus_closed: [409, 'This campus is not open for orders'],
  domain_mismatch: [403, 'Your email does not match this college'],
  student_id_taken: [409, 'That student ID is already registered at this campus'],
  payout_account_required: [409, 'Add a payout account first'],

  outside_area: [422, 'Outside the delivery area'],
  photo_missing: [422, 'A photo did not arrive. Add it again'],
  bad_photo: [422, 'That file is not a readable JPEG photo'],
  limit_reached: [409, 'You have reached the limit'],
  wrong_status: [409, 'That is no longer possible'],

  not_courier: [403, 'Only approved couriers can take jobs'],
  off_duty: [403, 'Turn courier mode on to take jobs'],
  accepts_paused: [403, `You gave back ${LIMITS.giveBacksPerDay} jobs today. You can accept again tomorrow`],
  own_order: [403, 'You cannot deliver your own order'],
  already_taken: [409, 'Already taken'],
  job_unavailable: [409, 'This job is no longer available'],
  at_capacity: [409, `You already hold ${LIMITS.activeJobs} jobs. Finish one first`],
  job_ended: [409, 'This job is no longer yours'],
  cost_unapproved: [409, 'The orderer has not approved the higher cost'],
  still_waiting: [409, 'The wait at the drop-off is not over'],
  code_required: [400, 'Enter the hand-off code, or say why there is none'],
  code_locked: [409, 'Too many wrong codes. Go on without one'],

  amount_changed: [409, 'The amount has changed. Check it and confirm again'],
  card_required: [402, 'Add a card first'],
  card_declined: [402, 'Your card was declined. Try another card'],
  action_required: [402, 'Your bank wants you to confirm this payment'],
  payment_pending: [409, 'The payment is still being confirmed. Try again in a moment'],
  provider_unreachable: [424, 'The payment provider did not answer. Try again in a moment'],
  debt_owed: [402, 'Pay what you owe before ordering again'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

export const ErrorBody = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
  /** A message for each refused field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With `amount_changed`: the amount as it is now. */
  amountCents: z.int().optional(),
  /** With `action_required`: the page to open before repeating the call. */
  actionUrl: z.string().optional(),
  /** With `wrong_code` at a hand-off. */
  triesLeft: z.int().optional(),
});
export type ErrorBody = z.infer<typeof ErrorBody>;

/** Thrown by the server's services, and again by the app's client when the answer arrives. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details: Partial<ErrorBody> = {}) {
    const message = details.message ?? ERRORS[code][1];
    super(message);
    this.code = code;
    this.body = { ...details, code, message };
  }
}

export const isRefusal = (error: unknown, ...codes: ErrorCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));

export const invalidField = (field: string, message: string): Refusal =>
  new Refusal('invalid', { message, fields: { [field]: message } });

/** The parsed value, or an `invalid` refusal that names each field. */
export function parseOrRefuse<S extends z.ZodType>(schema: S, value: unknown): z.output<S> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { issues } = result.error;
  const fields = Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]).reverse());
  throw new Refusal('invalid', { message: issues[0]?.message, fields });
}
