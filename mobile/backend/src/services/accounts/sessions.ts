import { after, Refusal, WINDOWS, type Input } from '@quadhop/contract';
import type { WhereOptions } from 'sequelize';
import { Session, sql, type User } from '../../models';
import { disconnectSessions } from '../../sockets/announce';
import { digest, randomToken } from '../secrets';

/** Who is calling, as of the start of the call. */
export type Viewer = Pick<User, 'id' | 'campusId' | 'courierStatus' | 'onDuty'> & {
  sessionId: string;
  sessionExpiresAt: Date;
};

/** Gives the bearer token, of which only a digest is stored. */
export async function startSession(userId: string): Promise<string> {
  const token = randomToken();
  await Session.create({ userId, tokenDigest: digest(token), expiresAt: after(Date.now(), WINDOWS.session) });
  return token;
}

/** Ends sessions, and drops their sockets. */
export async function endSessions(where: WhereOptions<Session>): Promise<void> {
  const ids = (await Session.findAll({ where, attributes: ['id'] })).map((session) => session.id);
  await Session.destroy({ where: { id: ids } });
  disconnectSessions(ids);
}

/** A token names a phone, so only the newest session on that phone keeps it. */
export async function savePushToken(viewer: Viewer, { token }: Input<'savePushToken'>): Promise<void> {
  await Session.update({ pushToken: null }, { where: { pushToken: token } });
  await Session.update({ pushToken: token }, { where: { id: viewer.sessionId } });
}

export async function sweepSessions(): Promise<void> {
  await sql('DELETE FROM sessions WHERE expires_at <= $1', new Date());
}

export async function authenticate(token: unknown): Promise<Viewer> {
  if (typeof token !== 'string') throw new Refusal('signed_out');
  const [viewer] = await sql<Viewer>(
    `SELECT u.id, u.campus_id AS "campusId", u.courier_status AS "courierStatus", u.on_duty AS "onDuty",
       s.id AS "sessionId", s.expires_at AS "sessionExpiresAt"
     FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE s.token_digest = $1 AND s.expires_at > $2`,
    digest(token),
    new Date(),
  );
  if (!viewer) throw new Refusal('signed_out');
  return viewer;
}
