import { canonicalEmail, Refusal } from '@quadhop/contract';
import {
  Block,
  LOCKED,
  Notification,
  Report,
  SavedLocation,
  sql,
  transaction,
  User,
  WaitlistEntry,
} from '../../models';
import { checkCode, forgetCodes, redeemCode } from '../accounts/codes';
import { endSessions, type Viewer } from '../accounts/sessions';
import { markAddress } from '../accounts/standing';
import { lockSelf } from '../accounts/users';
import { closeApplicationReport, NO_APPLICATION } from '../couriers/application';
import { requireNoActiveOrders } from '../orders/access';
import { unseal } from '../secrets';
import { sweepLingering } from './lingering';
import { mentionsOf, redact } from './mentions';
import { anonymizeOrders, eraseAsContact, removePhotosOf } from './orders';

/** What others reported of them stays readable, so that deleting an account buries no complaint. */
async function anonymizeReports(
  { id: userId, campusId }: User,
  { anywhere, onCampus, aboutThem }: ReturnType<typeof mentionsOf>,
) {
  await Report.update({ text: null }, { where: { userId } });
  await sql(`UPDATE reports SET ${redact('text')} WHERE about_user_id = $1`, userId, aboutThem);
  // The first test, for any address or phone number, is an index's own: it spares reading every report.
  await sql(
    `UPDATE reports SET ${redact('text')} WHERE text ~ '@|([0-9][-. ()]*){7}' AND text ~* $1`,
    anywhere,
    anywhere,
  );
  await sql(
    `UPDATE reports SET ${redact('text')}
     WHERE user_id = ANY(ARRAY(SELECT id FROM users WHERE campus_id = $1)) AND text ~* $2`,
    campusId,
    onCampus,
  );
}

/** The row stays, emptied, because orders and money refer to it. */
async function erase(user: User): Promise<void> {
  const { id: userId, name, phone, email, studentIdSealed } = user;
  await requireNoActiveOrders(userId);

  const mentions = mentionsOf({ name, phone, email, studentId: studentIdSealed && unseal(studentIdSealed) });
  await anonymizeOrders(user, mentions.aboutThem);
  await eraseAsContact(user);
  await anonymizeReports(user, mentions);
  await closeApplicationReport(user);
  await removePhotosOf(userId);

  const theirs = { where: { userId } };
  await SavedLocation.destroy(theirs);
  await WaitlistEntry.destroy(theirs);
  await Notification.destroy(theirs);
  await Block.destroy({ where: { blockerId: userId } });
  await forgetCodes(user);
  await endSessions({ userId });

  await markAddress(user);
  await user.update({
    ...NO_APPLICATION,
    authId: null,
    email: '',
    name: '',
    phone: '',
    passwordHash: null,
    campusId: null,
    courierStatus: user.courierStatus === 'suspended' ? 'suspended' : 'none',
    courierStatusReason: null,
    deletedAt: new Date(),
    lingering: true,
  });
  await sweepLingering(userId);
}

export const deleteAccount = (viewer: Viewer): Promise<void> =>
  transaction(async () => erase(await lockSelf(viewer)));

/** For someone without the app. */
export async function deleteAccountByCode(input: { email: string; code: string }): Promise<void> {
  await redeemCode(await checkCode('deletion', input), async () => {
    const user = await User.findOne({ where: { authId: canonicalEmail(input.email) }, ...LOCKED });
    if (!user) throw new Refusal('not_found', { message: 'No account uses that email' });
    await erase(user);
  });
}
