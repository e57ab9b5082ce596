import { Refusal } from '@quadhop/contract';
import { enqueue } from '../../jobs/enqueue';
import { Campus, LOCKED, User, WaitlistEntry } from '../../models';
import { runtime } from '../../runtime';
import { tell } from '../../sockets/announce';
import { editCampus } from './edit';

/** Gives how many people on its waitlist will be told. */
export async function openCampus(
  campus: Campus,
  changes: Partial<Pick<Campus, 'timeZone' | 'domains' | 'radiusKm'>>,
): Promise<number> {
  const wasOpen = (await campus.reload(LOCKED)).active;
  if (!(changes.timeZone ?? campus.timeZone)) {
    throw new Refusal('invalid', { message: 'Give its time zone, like --timezone America/New_York' });
  }
  if (campus.domainsSuggested && !changes.domains) {
    const message = `Its web address suggests ${campus.emailDomain}, but students’ mail may use another domain. Confirm it with --domains ${campus.emailDomain}`;
    throw new Refusal('invalid', { message });
  }
  await editCampus(campus, { ...changes, active: true });

  const waiting = wasOpen ? [] : await WaitlistEntry.findAll({ where: { campusId: campus.id }, raw: true });
  for (const entry of waiting) await enqueue('mailOpening', entry.id);
  return waiting.length;
}

/** Leaves the waitlist with the mail, so that nobody is told twice. */
export async function mailOpening(entryId: string): Promise<void> {
  const entry = await WaitlistEntry.findByPk(entryId);
  const [user, campus] = entry
    ? await Promise.all([User.findByPk(entry.userId), Campus.findByPk(entry.campusId)])
    : [];
  if (!entry || !user || user.deletedAt || !campus?.active) return;
  await runtime().mail.send({
    id: entry.id,
    to: user.email,
    subject: `Quadhop is open at ${campus.name}`,
    text: `You asked us to tell you. Open the app and choose ${campus.name} to order, or to start delivering.`,
  });
  await entry.destroy();
  tell([user.id], 'account:changed');
}
