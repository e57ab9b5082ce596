import { Debt } from '../../models';
import { tell } from '../../sockets/announce';
import { notify } from '../notifications/notify';

export async function recordDebt(userId: string, orderId: string, amountCents: number): Promise<void> {
  await Debt.create({ userId, orderId, amountCents });
  await notify(userId, 'debt_owed', { order: { id: orderId }, amountCents });
  tell([userId], 'account:changed');
}

export async function settleDebtPayment(userId: string, holdId: string, paid: boolean): Promise<void> {
  await Debt.update(paid ? { settledAt: new Date() } : { holdId: null }, { where: { holdId } });
  tell([userId], 'account:changed');
}
