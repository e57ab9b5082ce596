import { missingParts, Refusal, type ApplicationPart } from '@quadhop/contract';
import { LOCKED, Order, type User } from '../../models';
import { announceAccount } from '../../sockets/announce';
import type { NotificationKind } from '../notifications/catalog';
import { notify } from '../notifications/notify';
import { BY_OPERATOR } from '../orders/history';
import { releaseOrder } from '../orders/release';
import { closeApplicationReport, NO_APPLICATION } from './application';

// The operator's decisions, each on a locked user.

const PART_NAMES: Record<ApplicationPart, string> = {
  studentIdLast4: 'a student ID number',
  attestedAt: 'the background-check attestation',
  payoutAccount: 'a payout account',
};

export function whyNotApplied(user: User): string {
  const missing = [
    ...(user.campusId ? [] : ['a campus']),
    ...missingParts(user).map((part) => PART_NAMES[part]),
  ];
  return missing.length > 0
    ? `Still missing: ${missing.join(', ')}.`
    : 'Everything is filled in, but they have not tapped "Send application".';
}

function cannotDecide(user: User): Refusal {
  const why = {
    none: `has not applied${user.courierStatusReason ? ' since being rejected' : ''}. ${whyNotApplied(user)}`,
    pending: 'is awaiting approval. Use approve or reject.',
    approved: 'is already approved. To stop them delivering, use suspend.',
    suspended: 'is suspended. To lift that, use reinstate.',
  }[user.courierStatus];
  return new Refusal('wrong_status', { message: `${user.email} ${why}` });
}

async function announce(user: User, kind: NotificationKind): Promise<void> {
  await closeApplicationReport(user);
  await notify(user.id, kind);
  announceAccount(user);
}

export async function approveCourier(user: User): Promise<void> {
  if (user.courierStatus !== 'pending') throw cannotDecide(user);
  await user.update({ courierStatus: 'approved', onDuty: true });
  await announce(user, 'courier_approved');
}

/** It frees the student ID, so it also applies to an application that was begun and never sent. */
export async function rejectCourier(user: User, reason: string): Promise<void> {
  const begun = user.courierStatus === 'none' && user.studentIdDigest;
  if (user.courierStatus !== 'pending' && !begun) throw cannotDecide(user);
  await user.update({ ...NO_APPLICATION, courierStatus: 'none', courierStatusReason: reason });
  await announce(user, 'courier_rejected');
}

/** Gives the number of jobs released. It takes anyone, so that changing campus first is no escape. */
export async function suspendCourier(user: User, reason: string): Promise<number> {
  if (user.courierStatus === 'suspended') throw cannotDecide(user);
  await user.update({
    appliedAt: user.courierStatus === 'approved' ? user.appliedAt : null,
    courierStatus: 'suspended',
    courierStatusReason: reason,
  });
  // First, so that their sockets have left the campus's room when the jobs are listed again.
  await announce(user, 'courier_suspended');
  const jobs = await Order.findAll({
    where: { courierId: user.id, status: 'accepted' },
    order: ['seq'],
    ...LOCKED,
  });
  for (const job of jobs) await releaseOrder(job, BY_OPERATOR);
  return jobs.length;
}

/** While suspended, `appliedAt` remains only for someone who was approved at their present campus. */
export async function reinstateCourier(user: User): Promise<void> {
  if (user.courierStatus !== 'suspended') {
    throw new Refusal('wrong_status', { message: `${user.email} is not suspended.` });
  }
  await user.update({ courierStatus: user.appliedAt ? 'approved' : 'none', courierStatusReason: null });
  await announce(user, user.appliedAt ? 'courier_reinstated' : 'courier_may_apply');
}
