import { campusesForEmail, Refusal, schoolDomainsOf } from '@quadhop/contract';
import { Op } from 'sequelize';
import { Campus, transaction, WaitlistEntry, type User } from '../../models';
import { announceAccount } from '../../sockets/announce';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';
import { closeApplicationReport, NO_APPLICATION } from '../couriers/application';
import { requireNoActiveOrders } from '../orders/access';

async function addressMatches(email: string, campusId: string): Promise<boolean> {
  const holders = await Campus.findAll({
    where: { domains: { [Op.overlap]: schoolDomainsOf(email) } },
    raw: true,
  });
  return campusesForEmail(email, holders).some(({ id }) => id === campusId);
}

/** An application and its approval belong to one campus. A suspension belongs to the person. */
async function moveTo(user: User, campusId: string | null): Promise<void> {
  const formerCampusId = user.campusId;
  await requireNoActiveOrders(user.id);
  await user.update({
    campusId,
    ...NO_APPLICATION,
    ...(user.courierStatus !== 'suspended' && { courierStatus: 'none', courierStatusReason: null }),
  });
  await closeApplicationReport(user);
  announceAccount(user, formerCampusId);
}

export const chooseCampus = (viewer: Viewer, { campusId }: { campusId: string }): Promise<void> =>
  transaction(async () => {
    const user = await lockSelf(viewer);
    if (user.campusId === campusId) return;
    const campus = await Campus.findByPk(campusId, { rejectOnEmpty: new Refusal('not_found') });
    if (!campus.active) {
      throw new Refusal('campus_closed', { message: `${campus.name} is not open yet. Join its waitlist` });
    }
    if (!(await addressMatches(user.email, campusId))) {
      const domains = campus.domains.join(' or ');
      throw new Refusal('domain_mismatch', { message: `${campus.name} needs a student email at ${domains}` });
    }
    await moveTo(user, campusId);
    await WaitlistEntry.destroy({ where: { userId: user.id, campusId } });
  });

/** After a locked user's address has changed: takes them out of a campus that it does not match. */
export async function followAddress(user: User): Promise<void> {
  if (user.campusId && !(await addressMatches(user.email, user.campusId))) await moveTo(user, null);
}
