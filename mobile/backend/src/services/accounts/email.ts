import { canonicalEmail, Refusal, type Input } from '@quadhop/contract';
import { User } from '../../models';
import { tell } from '../../sockets/announce';
import { followAddress } from '../campuses/membership';
import { spendAllowance } from '../rateLimit';
import { checkCode, forgetCodes, redeemCode, requestCode } from './codes';
import type { Viewer } from './sessions';
import { markAddress, takeAddress } from './standing';
import { lockSelf } from './users';

export async function requestEmailChange(
  viewer: Viewer,
  { email }: Input<'requestEmailChange'>,
): Promise<void> {
  // By asker as well as by address, or one account could mail any number of strangers.
  await spendAllowance('codeMails', viewer.id);
  await requestCode('email_change', { email, userId: viewer.id });
}

/** That an address is taken is told only to someone who has proven its mailbox. */
export async function confirmEmailChange(viewer: Viewer, input: Input<'confirmEmailChange'>): Promise<void> {
  const proof = await checkCode('email_change', { ...input, userId: viewer.id });
  const authId = canonicalEmail(proof.email);
  await redeemCode(proof, async () => {
    const user = await lockSelf(viewer);
    if (authId !== user.authId && (await User.count({ where: { authId } })) > 0)
      throw new Refusal('email_taken');
    await markAddress(user);
    await forgetCodes(user);
    await user.update({ authId, email: proof.email });
    await takeAddress(user);
    await followAddress(user);
    tell([user.id], 'account:changed');
  });
}
