import { invalidField, type Input } from '@quadhop/contract';
import bcrypt from 'bcrypt';
import { Op } from 'sequelize';
import { transaction, User, type MailCode } from '../../models';
import { rateLimiter } from '../rateLimit';
import { checkCode, redeemCode } from './codes';
import { endSessions, type Viewer } from './sessions';
import { limitedGuess } from './tries';
import { lockSelf } from './users';

const COST = 11;

/** Matches nothing, and takes as long to compare as a real hash. */
const NO_PASSWORD = bcrypt.genSaltSync(COST).padEnd(60, '.');

const hashPassword = (password: string): Promise<string> => bcrypt.hash(password, COST);

export const isRightPassword = (email: string, password: string, hash?: string | null): Promise<boolean> =>
  limitedGuess('passwordTries', email, () => bcrypt.compare(password, hash ?? NO_PASSWORD));

async function requireCurrent({ email, passwordHash }: User, current?: string): Promise<void> {
  if (!passwordHash) return;
  if (!current) throw invalidField('current', 'Enter your current password');
  if (!(await isRightPassword(email, current, passwordHash)))
    throw invalidField('current', 'That is not your current password');
}

/** For someone who has proven the mailbox, and whom others' guesses must not keep out. */
export async function hashProvenPassword(proof: MailCode, password: string): Promise<string> {
  await rateLimiter('passwordTries').delete(proof.addressDigest);
  return hashPassword(password);
}

export async function changePassword(
  viewer: Viewer,
  { current, code, password }: Input<'changePassword'>,
): Promise<void> {
  const before = await User.findByPk(viewer.id, { rejectOnEmpty: true });
  const proof = code ? await checkCode('sign_in', { email: before.email, code }) : null;
  if (!proof) await requireCurrent(before, current);
  const passwordHash = await (proof ? hashProvenPassword(proof, password) : hashPassword(password));

  async function save() {
    const user = await lockSelf(viewer);
    if (user.passwordHash !== before.passwordHash)
      throw invalidField('current', 'Your password has just been changed');
    await user.update({ passwordHash });
    await endSessions({ userId: user.id, id: { [Op.ne]: viewer.sessionId } });
  }
  await (proof ? redeemCode(proof, save) : transaction(save));
}
