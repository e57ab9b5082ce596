import { canonicalEmail, Refusal, type CourierStatus } from '@quadhop/contract';
import { LOCKED, sql, User } from '../../models';

export async function lockByEmail(email: string): Promise<User> {
  const user = await User.findOne({ where: { authId: canonicalEmail(email) }, ...LOCKED });
  if (user) return user;
  throw new Refusal('not_found', {
    message: `No account has the address ${email}. They must sign up and enter their code first.`,
  });
}

/** Applications come first, the one that has waited longest on top. */
export const listCouriers = (limit: number, only: { status?: CourierStatus; campusId?: string }) =>
  sql(
    `SELECT u.email, u.name, c.name AS campus, u.courier_status AS status, u.student_id_last4 AS "idEnding",
       u.applied_at AS "appliedAt", u.delivery_count AS deliveries
     FROM users u LEFT JOIN campuses c ON c.id = u.campus_id
     WHERE u.courier_status <> 'none' AND u.deleted_at IS NULL
       AND ($2::text IS NULL OR u.courier_status = $2) AND ($3::uuid IS NULL OR u.campus_id = $3)
     ORDER BY u.courier_status <> 'pending', u.applied_at LIMIT $1`,
    limit,
    only.status ?? null,
    only.campusId ?? null,
  );
