import type { CourierStatus, NotificationSettings, PaymentMethodView } from '@quadhop/contract';
import { column, defaulted, defineModel, nullable } from './define';

export type PaymentMethod = PaymentMethodView & { token: string };

export const User = defineModel('users', {
  id: column.id,
  /** The canonical form of the proven address. Null once the account is deleted. */
  authId: nullable(column.text),
  email: column.text,
  name: column.text,
  phone: column.text,
  photoId: nullable(column.uuid),
  passwordHash: nullable(column.text),
  termsVersion: column.integer,
  campusId: nullable(column.uuid),
  courierStatus: defaulted(column.oneOf<CourierStatus>()),
  courierStatusReason: nullable(column.text),
  onDuty: defaulted(column.boolean),
  acceptsPausedUntil: nullable(column.date),
  courierIntroSeen: defaulted(column.boolean),
  studentIdSealed: nullable(column.text),
  studentIdDigest: nullable(column.text),
  studentIdLast4: nullable(column.text),
  attestationVersion: nullable(column.integer),
  attestedAt: nullable(column.date),
  appliedAt: nullable(column.date),
  ratingSum: defaulted(column.integer),
  ratingCount: defaulted(column.integer),
  deliveryCount: defaulted(column.integer),
  unrecoveredTipCutCents: defaulted(column.integer),
  card: nullable(column.json<PaymentMethod>()),
  payoutAccount: nullable(column.json<PaymentMethod>()),
  notificationSettings: defaulted(column.json<NotificationSettings>()),
  createdAt: column.now,
  deletedAt: nullable(column.date),
  /** Deleted, but its payment tokens or address marks are still needed. */
  lingering: defaulted(column.boolean),
});
export type User = InstanceType<typeof User>;
