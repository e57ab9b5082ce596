import { LIMITS, Refusal } from '@quadhop/contract';
import { Transaction } from 'sequelize';
import { Campus, sql, transaction, WaitlistEntry } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';

/** Any proven address may wait, since a college's domains are confirmed only when it opens. */
export const joinWaitlist = (viewer: Viewer, { id }: { id: string }): Promise<void> =>
  transaction(async () => {
    const { id: userId } = await lockSelf(viewer);
    // The lock makes an opening wait, so that its mail cannot miss this entry.
    const campus = await Campus.findByPk(id, {
      lock: Transaction.LOCK.SHARE,
      rejectOnEmpty: new Refusal('not_found'),
    });
    if (campus.active) throw new Refusal('wrong_status', { message: `${campus.name} is already open` });

    const entries = await WaitlistEntry.findAll({ where: { userId }, raw: true });
    if (entries.some(({ campusId }) => campusId === id)) return;
    if (entries.length >= LIMITS.waitlists) {
      throw new Refusal('limit_reached', {
        message: `You can wait for ${LIMITS.waitlists} colleges at once. Leave a waitlist first`,
      });
    }
    await WaitlistEntry.create({ userId, campusId: id });
  });

export const leaveWaitlist = (viewer: Viewer, { id }: { id: string }): Promise<number> =>
  WaitlistEntry.destroy({ where: { userId: viewer.id, campusId: id } });

export const listWaitlistDemand = (limit: number) =>
  sql(
    `SELECT c.id, c.name, c.state, c.email_domain AS "emailDomain", w.waiting
     FROM (SELECT campus_id, count(*) AS waiting FROM waitlist_entries GROUP BY 1) w
     JOIN campuses c ON c.id = w.campus_id AND NOT c.active ORDER BY w.waiting DESC, c.name LIMIT $1`,
    limit,
  );
