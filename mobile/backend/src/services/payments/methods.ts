import { invalidField, Refusal, type Input } from '@quadhop/contract';
import { log } from '../../log';
import { transaction, User } from '../../models';
import { runtime } from '../../runtime';
import { tell } from '../../sockets/announce';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';
import { restartPayouts } from '../earnings/payouts';
import { dropUnclaimedHolds } from './holds';

function unreachable(err: unknown): never {
  log.warn({ err }, 'The payment provider gave no answer');
  throw new Refusal('provider_unreachable');
}

export const startPaymentSetup = (viewer: Viewer, { kind, returnUrl }: Input<'startPaymentSetup'>) =>
  runtime().payments.startSetup({ kind, customer: viewer.id, returnUrl }).catch(unreachable);

export async function savePaymentMethod(
  viewer: Viewer,
  { kind, token }: Input<'savePaymentMethod'>,
): Promise<void> {
  const details = await runtime().payments.describeMethod(token).catch(unreachable);
  if (details?.customer !== viewer.id || details.kind !== kind) {
    throw invalidField('token', 'That payment method was not set up for your account');
  }
  const method = { token, brand: details.brand, last4: details.last4, expires: details.expires };
  await transaction(async () => {
    const user = await lockSelf(viewer);
    const isNewAccount = kind === 'payout_account' && user.payoutAccount?.token !== token;
    await user.update(kind === 'card' ? { card: method } : { payoutAccount: method });
    if (isNewAccount) await restartPayouts({ courierId: user.id });
    tell([user.id], 'account:changed');
  });
  // A hold is locked before its user, so this stays outside the transaction.
  if (kind === 'card') await dropUnclaimedHolds(viewer.id);
}

export async function removeCard(viewer: Viewer): Promise<void> {
  await User.update({ card: null }, { where: { id: viewer.id } });
  await dropUnclaimedHolds(viewer.id);
  tell([viewer.id], 'account:changed');
}
