import { randomUUID } from 'node:crypto';
import { canonicalEmail, LIMITS, Refusal, WINDOWS } from '@quadhop/contract';
import { Op } from 'sequelize';
import { enqueue } from '../../jobs/enqueue';
import { lockName, MailCode, transaction, User, type CodePurpose } from '../../models';
import { runtime } from '../../runtime';
import { spendAllowance } from '../rateLimit';
import { keyedDigest, randomDigits } from '../secrets';
import { codeLetter } from './letters';
import { addressDigest, limitedGuess } from './tries';

interface Asker {
  email: string;
  userId?: string;
}

const digestOf = (purpose: CodePurpose, email: string, code: string) =>
  keyedDigest(purpose, `${canonicalEmail(email)}:${code}`);

const wrongCode = () => new Refusal('wrong_code', { message: 'That code is not right, or has expired' });

/** Replaces any earlier code. It never looks for an account, so its timing cannot tell of one. */
export async function requestCode(
  purpose: CodePurpose,
  { email, userId, signUp }: Asker & Partial<Pick<MailCode, 'signUp'>>,
): Promise<void> {
  const slot = { purpose, addressDigest: addressDigest(email) };
  await spendAllowance('codeMails', slot.addressDigest);
  await transaction(async () => {
    await lockName(slot.addressDigest);
    const earlier = await MailCode.findOne({ where: slot });
    await MailCode.destroy({ where: slot });
    const request = await MailCode.create({ ...slot, email, userId, signUp: signUp ?? earlier?.signUp });
    await enqueue('mailCode', request.id);
  });
}

/** Each attempt makes its own code, so none is ever stored and a delayed one still has its full time. */
export async function mailCode(id: string): Promise<void> {
  const request = await MailCode.findByPk(id);
  if (!request) return;
  const { purpose, email } = request;
  const owner = await User.findOne({ where: { authId: canonicalEmail(email) } });
  const code = randomDigits(LIMITS.signInCodeDigits);
  // Where a mail server treats `+` as a letter, only the proven spelling is surely the owner's.
  const to = owner && purpose !== 'email_change' ? owner.email : email;
  await request.update({ email: to, codeDigest: digestOf(purpose, email, code), sentAt: new Date() });
  await runtime().mail.send({ id: randomUUID(), to, ...codeLetter(request, code, owner !== null) });
}

/** Call it before the transaction that redeems the code: no rollback may undo a wrong try. */
export async function checkCode(
  purpose: CodePurpose,
  { email, userId, code }: Asker & { code: string },
): Promise<MailCode> {
  const proof = await limitedGuess('codeTries', email, () =>
    MailCode.findOne({
      where: {
        purpose,
        addressDigest: addressDigest(email),
        userId: userId ?? null,
        codeDigest: digestOf(purpose, email, code),
        sentAt: { [Op.gt]: new Date(Date.now() - WINDOWS.signInCode) },
      },
    }),
  );
  if (!proof) throw wrongCode();
  return proof;
}

/** Spends a code on `work`, holding its address's lock. If `work` refuses, the code is still good. */
export const redeemCode = <T>(proof: MailCode, work: () => Promise<T>): Promise<T> =>
  transaction(async () => {
    await lockName(proof.addressDigest);
    if (!(await MailCode.findByPk(proof.id))) throw wrongCode();
    const result = await work();
    // Last, because a deletion locks the user first and their codes second.
    await proof.destroy();
    return result;
  });

/** Cancels what was asked by a user, or for their address. */
export async function forgetCodes({ id, email }: User): Promise<void> {
  await MailCode.destroy({ where: { [Op.or]: { userId: id, addressDigest: addressDigest(email) } } });
}

export async function sweepCodes(): Promise<void> {
  await MailCode.destroy({
    where: { createdAt: { [Op.lte]: new Date(Date.now() - WINDOWS.unprovenSignUp) } },
  });
}
