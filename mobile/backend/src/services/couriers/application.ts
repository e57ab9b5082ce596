import { invalidField, missingParts, Refusal, type ApplicationPart } from '@quadhop/contract';
import { Campus, transaction, type User } from '../../models';
import { announceAccount } from '../../sockets/announce';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';
import { spendAllowance } from '../rateLimit';
import { closeReports, fileReport } from '../reports/file';

export const NO_APPLICATION = {
  studentIdSealed: null,
  studentIdDigest: null,
  studentIdLast4: null,
  attestationVersion: null,
  attestedAt: null,
  appliedAt: null,
};

const REFUSALS: Record<ApplicationPart, () => Refusal> = {
  studentIdLast4: () => invalidField('studentId', 'Enter your student ID number first'),
  attestedAt: () => invalidField('attestationVersion', 'Confirm the background-check statement first'),
  payoutAccount: () => new Refusal('payout_account_required'),
};

export async function lockApplicant(viewer: Viewer): Promise<{ user: User; campus: Campus }> {
  const user = await lockSelf(viewer);
  if (!user.campusId) throw new Refusal('campus_required');
  if (user.courierStatus === 'approved' || user.courierStatus === 'suspended') {
    throw new Refusal('wrong_status', { message: `Your courier account is already ${user.courierStatus}` });
  }
  return { user, campus: await Campus.findByPk(user.campusId, { rejectOnEmpty: true }) };
}

export const closeApplicationReport = (user: User): Promise<void> =>
  closeReports({ kind: 'courier_application', userId: user.id });

export async function sendForReview(user: User, campus: Campus): Promise<void> {
  const news = user.courierStatus === 'pending' ? 'Changed their student ID' : 'Applied';
  await user.update({ courierStatus: 'pending', courierStatusReason: null, appliedAt: new Date() });
  await closeApplicationReport(user);
  await fileReport({
    kind: 'courier_application',
    userId: user.id,
    text: `${news} at ${campus.name}. See "couriers show", then approve or reject.`,
  });
  announceAccount(user);
}

export async function submitApplication(viewer: Viewer): Promise<void> {
  await spendAllowance('application', viewer.id);
  await transaction(async () => {
    const { user, campus } = await lockApplicant(viewer);
    if (user.courierStatus === 'pending') return;
    const [missing] = missingParts(user);
    if (missing) throw REFUSALS[missing]();
    await sendForReview(user, campus);
  });
}

export const withdrawApplication = (viewer: Viewer): Promise<void> =>
  transaction(async () => {
    const { user } = await lockApplicant(viewer);
    await user.update({ ...NO_APPLICATION, courierStatus: 'none' });
    await closeApplicationReport(user);
    announceAccount(user);
  });
