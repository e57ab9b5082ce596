import { invalidField, type Input } from '@quadhop/contract';
import bcrypt from 'bcrypt';
import { Op } from 'sequelize';
import { transaction, User } from '../../models';
import { endSessions, type Viewer } from './sessions';
import { limitedGuess } from './tries';
import { lockSelf } from './users';

const COST = 11;

/** Matches nothing, and takes as long to compare as a real hash. */
const NO_PASSWORD = bcrypt.genSaltSync(COST).padEnd(60, '.');

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(password, COST);

export const isRightPassword = (email: string, password: string, hash?: string | null): Promise<boolean> =>
  limitedGuess('passwordTries', email, () => bcrypt.compare(password, hash ?? NO_PASSWORD));

export async function changePassword(
  viewer: Viewer,
  { current, password }: Input<'changePassword'>,
): Promise<void> {
  const { email, passwordHash: checked } = await User.findByPk(viewer.id, { rejectOnEmpty: true });
  const wrong = invalidField(
    'current',
    current ? 'That is not your current password' : 'Enter your current password',
  );
  if (checked && !(current && (await isRightPassword(email, current, checked)))) throw wrong;
  const passwordHash = await hashPassword(password);
  await transaction(async () => {
    const user = await lockSelf(viewer);
    if (user.passwordHash !== checked) throw wrong;
    await user.update({ passwordHash });
    await endSessions({ userId: user.id, id: { [Op.ne]: viewer.sessionId } });
  });
}
