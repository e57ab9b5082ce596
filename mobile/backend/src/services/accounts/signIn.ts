import { canonicalEmail, Refusal, TERMS_VERSION, type Input } from '@quadhop/contract';
import { LOCKED, transaction, User, type MailCode } from '../../models';
import { checkCode, redeemCode } from './codes';
import { hashProvenPassword, isRightPassword } from './passwords';
import { endSessions, startSession } from './sessions';
import { takeAddress } from './standing';
import { lockUser } from './users';

export interface Admission {
  userId: string;
  token: string;
}

const admit = async (user: User): Promise<Admission> => ({
  userId: user.id,
  token: await startSession(user.id),
});

async function createAccount(email: string, details: MailCode['signUp']): Promise<User> {
  if (!details) throw new Refusal('sign_up_required');
  const { name, phone } = details;
  const user = await User.create({
    authId: canonicalEmail(email),
    email,
    name,
    phone,
    termsVersion: TERMS_VERSION,
  });
  await takeAddress(user);
  return user;
}

/** Sign-up, sign-in and password reset are one act: proving the mailbox. */
export async function signInByCode({
  email,
  code,
  password,
  signUp,
}: Input<'verifyCode'>): Promise<Admission> {
  const proof = await checkCode('sign_in', { email, code });
  const passwordHash = password && (await hashProvenPassword(proof, password));
  return redeemCode(proof, async () => {
    const user =
      (await User.findOne({ where: { authId: canonicalEmail(email) }, ...LOCKED })) ??
      (await createAccount(proof.email, signUp ?? proof.signUp));
    if (passwordHash) {
      await user.update({ passwordHash });
      await endSessions({ userId: user.id });
    }
    return admit(user);
  });
}

export async function signInByPassword({ email, password }: Input<'signIn'>): Promise<Admission> {
  const found = await User.findOne({
    where: { authId: canonicalEmail(email) },
    attributes: ['id', 'passwordHash'],
    raw: true,
  });
  if (!(await isRightPassword(email, password, found?.passwordHash)) || !found)
    throw new Refusal('wrong_credentials');
  return transaction(async () => {
    const user = await lockUser(found.id);
    // A reset or a deletion may have finished during the comparison.
    if (user.passwordHash !== found.passwordHash) throw new Refusal('wrong_credentials');
    return admit(user);
  });
}
