import { Refusal, type Input } from '@quadhop/contract';
import { lockName, Report, transaction, User } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { spendAllowance } from '../rateLimit';
import { fileReport } from '../reports/file';
import { keyedDigest, seal } from '../secrets';
import { lockApplicant, sendForReview } from './application';

const storedForms = (studentId: string) => ({
  studentIdSealed: seal(studentId),
  // Cards print leading zeros that people leave out.
  studentIdDigest: keyedDigest('student-id', studentId.replace(/^0+/, '')),
  // A short ID still keeps two characters hidden.
  studentIdLast4: studentId.slice(2).slice(-4),
});

/** The second person may be the ID's real owner, and only the operator can tell. */
async function reportClash(user: User, holder: User): Promise<void> {
  const clash = {
    kind: 'problem',
    userId: user.id,
    text: 'Both entered the same student ID. Rejecting the other application frees it for this person.',
  } as const;
  const known = await Report.count({ where: { ...clash, status: 'open' } });
  if (!known) await fileReport({ ...clash, aboutUserId: holder.id });
}

export async function saveCourierDetails(
  viewer: Viewer,
  { studentId, attestationVersion }: Input<'saveCourierDetails'>,
): Promise<void> {
  if (studentId) await spendAllowance('application', viewer.id);
  const saved = await transaction(async () => {
    const { user, campus } = await lockApplicant(viewer);
    if (studentId) {
      const forms = storedForms(studentId);
      const { studentIdDigest } = forms;
      await lockName(studentIdDigest);
      const holder = await User.findOne({ where: { campusId: campus.id, studentIdDigest } });
      if (holder && holder.id !== user.id) {
        await reportClash(user, holder);
        return false;
      }
      await user.update(forms);
      // The operator may already have checked the former number.
      if (!holder && user.courierStatus === 'pending') await sendForReview(user, campus);
    }
    if (attestationVersion) await user.update({ attestationVersion, attestedAt: new Date() });
    return true;
  });
  if (!saved) throw new Refusal('student_id_taken');
}
