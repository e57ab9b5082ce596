import { firstName, type LocationView, type Me, type PaymentMethodView } from '@quadhop/contract';
import type { PaymentMethod, SavedLocation } from '../models';
import type { Account } from '../services/accounts/users';
import { presentCampus } from './campus';
import { iso, photoUrl, presentRating } from './values';

const presentMethod = (method: PaymentMethod | null): PaymentMethodView | null =>
  method && { brand: method.brand, last4: method.last4, expires: method.expires };

export const presentMe = ({ user, campus, debts, waitlist }: Account): Me => ({
  id: user.id,
  name: user.name,
  email: user.email,
  phone: user.phone,
  photoUrl: photoUrl(user.photoId),
  hasPassword: user.passwordHash !== null,
  campus: campus && presentCampus(campus),
  waitlistCampusIds: waitlist.map((entry) => entry.campusId),
  roles: ['approved', 'suspended'].includes(user.courierStatus) ? ['orderer', 'courier'] : ['orderer'],
  courierStatus: user.courierStatus,
  onDuty: user.onDuty,
  courierStatusReason: user.courierStatusReason,
  acceptsPausedUntil: iso(user.acceptsPausedUntil),
  courierIntroSeen: user.courierIntroSeen,
  studentIdLast4: user.studentIdLast4,
  attestedAt: iso(user.attestedAt),
  appliedAt: iso(user.appliedAt),
  ...presentRating(user),
  card: presentMethod(user.card),
  payoutAccount: presentMethod(user.payoutAccount),
  debts: debts.map(({ id, orderId, amountCents, inherited }) => ({ id, orderId, amountCents, inherited })),
  notificationSettings: user.notificationSettings,
  createdAt: iso(user.createdAt),
});

export const presentLocation = ({ id, label, building, room, lat, lng }: SavedLocation): LocationView => ({
  id,
  label,
  building,
  room,
  lat,
  lng,
});

export const presentBlock = ({ id, name, createdAt }: { id: string; name: string; createdAt: Date }) => ({
  id,
  firstName: firstName(name),
  createdAt: iso(createdAt),
});
