import { formatPhone } from '@quadhop/contract';
import { Campus, type User } from '../models';
import { listFacts } from '../presenters/facts';
import { whyNotApplied } from '../services/couriers/review';
import { unseal } from '../services/secrets';

function studentIdOf({ studentIdSealed, studentIdLast4 }: User): string | null {
  const masked = studentIdLast4 && `ending ${studentIdLast4}`;
  const secret = process.env.SECRET_KEY;
  if (!studentIdSealed) return masked;
  if (!secret) return `${masked} (set SECRET_KEY to see all of it)`;
  try {
    return unseal(studentIdSealed, secret);
  } catch {
    return `${masked} (this SECRET_KEY is not the one that it was stored under)`;
  }
}

export async function describeCourier(user: User): Promise<string> {
  const { payoutAccount, attestedAt, ratingCount } = user;
  return listFacts({
    Name: user.name,
    Email: user.email,
    Phone: formatPhone(user.phone),
    Campus: user.campusId && (await Campus.findByPk(user.campusId))?.name,
    Status: user.courierStatus === 'none' ? `not applied. ${whyNotApplied(user)}` : user.courierStatus,
    [user.courierStatus === 'none' ? 'Rejected for' : 'Reason']: user.courierStatusReason,
    Applied: user.appliedAt?.toISOString(),
    'Student ID': studentIdOf(user),
    Attested: attestedAt && `${attestedAt.toISOString()}, wording version ${user.attestationVersion}`,
    'Payout account': payoutAccount && `${payoutAccount.brand} ending ${payoutAccount.last4}`,
    Photo: user.photoId ? 'added' : 'none',
    Deliveries: String(user.deliveryCount),
    Rating: ratingCount > 0 && `${(user.ratingSum / ratingCount).toFixed(1)} from ${ratingCount}`,
  });
}
