import { after, Refusal, WINDOWS } from '@quadhop/contract';
import { Session, sql, type User } from '../../models';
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
