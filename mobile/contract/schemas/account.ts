import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { CampusView } from './campus';
import { field } from './fields';

export const COURIER_STATUSES = ['none', 'pending', 'approved', 'suspended'] as const;
export type CourierStatus = (typeof COURIER_STATUSES)[number];

export const NotificationSettings = z.object({
  orders: z.boolean(),
  chat: z.boolean(),
  newJobs: z.boolean(),
  payouts: z.boolean(),
  /** Whether what is switched on above may also come by email. */
  email: z.boolean(),
});
export type NotificationSettings = z.infer<typeof NotificationSettings>;

export const MethodKind = z.enum(['card', 'payout_account']);
export type MethodKind = z.infer<typeof MethodKind>;

export const PaymentMethodView = z.object({
  brand: z.string(),
  last4: z.string(),
  expires: z.string().nullable(),
});
export type PaymentMethodView = z.infer<typeof PaymentMethodView>;

export const Me = z.object({
  id: field.id,
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  photoUrl: z.string().nullable(),
  hasPassword: z.boolean(),
  campus: CampusView.nullable(),
  waitlistCampusIds: z.array(field.id),
  roles: z.array(z.enum(['orderer', 'courier'])),
  courierStatus: z.enum(COURIER_STATUSES),
  /** The courier's own on/off switch. */
  onDuty: z.boolean(),
  /** Why the application was rejected (with status `none`), or the courier suspended. */
  courierStatusReason: z.string().nullable(),
  acceptsPausedUntil: field.instant.nullable(),
  courierIntroSeen: z.boolean(),
  studentIdLast4: z.string().nullable(),
  attestedAt: field.instant.nullable(),
  appliedAt: field.instant.nullable(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  card: PaymentMethodView.nullable(),
  payoutAccount: PaymentMethodView.nullable(),
  /** Ordering waits until these are paid. An inherited one came from a deleted account, whose order stays closed. */
  debts: z.array(z.object({ id: field.id, orderId: field.id, amountCents: z.int(), inherited: z.boolean() })),
  notificationSettings: NotificationSettings,
  createdAt: field.instant,
});
export type Me = z.infer<typeof Me>;

export const SignedIn = z.object({ token: z.string(), me: Me });
export type SignedIn = z.infer<typeof SignedIn>;

export const SignUp = z.object({
  name: field.name,
  phone: field.phone,
  email: field.email,
  acceptTerms: z.boolean('Accept the terms to continue').refine(Boolean, 'Accept the terms to continue'),
});

export const SignUpDetails = SignUp.omit({ email: true });

export const Address = z.object({ email: field.email });
export const AddressProof = Address.extend({ code: field.signInCode });

export const Credentials = Address.extend({ password: field.text(200, 'Enter your password') });

/** A mailed sign-in code stands in for a forgotten `current`. */
export const PasswordChange = z.object({
  current: field.text(200).optional(),
  code: field.signInCode.optional(),
  password: field.password,
});

export const ReportInput = z.object({
  kind: z.enum(['problem', 'person']),
  text: field.text(LIMITS.reportChars, 'Say what happened'),
});

/** Raise a version whenever its wording changes: each acceptance is stored with it. */
export const TERMS_VERSION = 1;
export const ATTESTATION = {
  version: 1,
  text: 'I am an enrolled student at this college and have passed the same background checks as its other students.',
} as const;

export const CourierDetails = z.object({
  studentId: field.studentId.optional(),
  attestationVersion: z.literal(ATTESTATION.version, 'Update the app to read the current wording').optional(),
});
