import { DAY } from '@quadhop/contract';
import { describe, expect, test } from 'vitest';
import { sql, User } from '../../../mobile/backend/src/models';
import {
  accept,
  admin,
  adminList,
  clock,
  key,
  makeCampus,
  makeCourier,
  makePair,
  orderAt,
  placeOrder,
  uploadPhoto,
} from '../../support';
import { makeApplicant } from '../../support/applicants';
import { answerTo, cancel, changeTip, claimPurchase, giveBack, reportsOn, times } from '../../support/steps';
import { useServer } from '../../support/useServer';
import { changeEmail, findInDatabase, newAddress, signUp } from './helpers';

const server = useServer();
const rowOf = ({ id }) => User.findByPk(id, { raw: true });
const marksOf = async ({ id }) => (await sql('SELECT 1 FROM address_marks WHERE user_id = $1', id)).length;

describe('payment tokens', () => {
  test('go at once when nothing is owed, and the address is as new', async () => {
    const { orderer, courier } = await makePair(server);
    await orderAt('delivered', orderer, courier);
    await server.drain();
    const { card } = await rowOf(orderer);
    await orderer.call('deleteMe');
    expect(await findInDatabase([card.token])).toEqual([]);
    expect(await marksOf(orderer)).toBe(0);

    const again = await signUp(server, orderer.email);
    expect((await again.call('listOrders', { scope: 'past' })).items).toEqual([]);
  });

  test('stay for the day in which a tip can be raised', async () => {
    const { orderer, courier } = await makePair(server);
    const { id } = await orderAt('delivered', orderer, courier);
    await courier.call('deleteMe');
    clock.advance(0.9 * DAY);
    await server.drain();
    await server.drain();
    await orderer.call('changeTip', { id, key: key(), tipCents: 300 });
    await server.drain();
    expect(server.sandbox.ledger.order(id).paidOut).toBe(620);
  });

  test('stay until a failed payout has gone through, then go', async () => {
    const { orderer, courier } = await makePair(server);
    await server.drain();
    server.sandbox.faults.next('payout', 'decline', 2);
    const order = await orderAt('delivered', orderer, courier);
    const { payoutAccount } = await rowOf(courier);
    await courier.call('deleteMe');

    for (const paidOut of [0, 0, 320]) {
      await server.drain();
      expect(server.sandbox.ledger.order(order.id).paidOut).toBe(paidOut);
      clock.advance(2 * DAY);
    }
    await server.drain();
    expect(await findInDatabase([payoutAccount.token])).toEqual([]);
    expect(await marksOf(courier)).toBe(0);
  });

  test('stay, with the receipt, until a purchase is repaid', async () => {
    const { orderer, courier } = await makePair(server);
    const { id } = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000 });
    await orderer.call('cancelOrder', { id, key: key(), chargeCents: 200 });
    await courier.call('claimPurchase', {
      id,
      key: key(),
      amountCents: 900,
      photoId: await uploadPhoto(courier),
    });
    await Promise.all([orderer.call('deleteMe'), courier.call('deleteMe')]);
    clock.advance(2 * DAY);
    await server.drain();
    const receipts = () => sql('SELECT 1 FROM attachments WHERE order_id = $1', id);
    expect(await receipts()).toHaveLength(1);

    const claim = (await adminList('reports', 'list')).find(({ orderId }) => orderId === id);
    await admin('reports', 'repay', claim.id);
    await server.drain();
    await server.drain();
    expect(server.sandbox.ledger.order(id).paidOut).toBe(1060);
    expect(await receipts()).toEqual([]);
    expect(await rowOf(courier)).toMatchObject({ payoutAccount: null, lingering: false });
  });
});

describe('a receipt', () => {
  const receiptsOf = ({ id }) => sql('SELECT 1 FROM attachments WHERE uploaded_by = $1', id);

  test('is not kept for another courier’s claim on the same order', async () => {
    const { campus, orderer, courier } = await makePair(server);
    const order = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000 });
    const photoId = await uploadPhoto(courier);
    await courier.call('claimCost', { id: order.id, key: key(), amountCents: 900, photoId });
    await giveBack(courier, order);
    const next = await makeCourier(server, campus);
    await accept(next, order);
    await cancel(orderer, order, 200);
    await claimPurchase(next, order, 900);

    await courier.call('deleteMe');
    clock.advance(2 * DAY);
    await server.drain();
    expect(await receiptsOf(courier)).toEqual([]);
    expect(await receiptsOf(next)).toHaveLength(1);
  });

  test('goes with its claim, even if the deleted orderer had no card and something still stands', async () => {
    const { orderer, courier } = await makePair(server);
    const order = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000 });
    await cancel(orderer, order, 200);
    await claimPurchase(courier, order, 900);
    await admin('couriers', 'suspend', orderer.email, '--reason', 'Kept an order');
    await orderer.call('removeCard');
    await orderer.call('deleteMe');

    await admin('reports', 'repay', (await reportsOn(order))[0].id);
    clock.advance(2 * DAY);
    await server.drain();
    await server.drain();
    expect(await receiptsOf(courier)).toEqual([]);
  });
});

describe('signing up again', () => {
  async function makeDebtor() {
    const pair = await makePair(server);
    await pair.orderer.useCard('capture_fails');
    await orderAt('delivered', pair.orderer, pair.courier);
    await server.drain();
    return pair;
  }

  test('sheds no debt, which the new account can pay', async () => {
    const { campus, orderer } = await makeDebtor();
    await orderer.call('deleteMe');
    clock.advance(400 * DAY);
    await server.drain();
    expect((await rowOf(orderer)).card).not.toBeNull();

    const { id, me, call } = await signUp(server, orderer.email.replace('@', '+new@'));
    expect(me.debts).toMatchObject([{ amountCents: 400, inherited: true }]);
    await call('chooseCampus', { campusId: campus.id });
    await call('savePaymentMethod', {
      kind: 'card',
      token: server.sandbox.issueToken({ kind: 'card', customer: id }),
    });
    expect(await answerTo(placeOrder({ campus, call }))).toBe('debt_owed');
    await call('payDebt', { id: me.debts[0].id, key: key() });
    await server.drain();
    expect(await answerTo(placeOrder({ campus, call }))).toBe('ok');
    expect([(await rowOf(orderer)).card, await marksOf(orderer)]).toEqual([null, 0]);
  });

  test('sheds none by changing address first, with or without deleting', async () => {
    const { orderer } = await makeDebtor();
    await changeEmail(server, orderer, newAddress());
    expect(await answerTo(signUp(server, orderer.email))).toBe('email_taken');

    await orderer.call('deleteMe');
    const me = await changeEmail(server, await signUp(server), orderer.email);
    expect(me.debts).toMatchObject([{ amountCents: 400 }]);
  });

  test('sheds no tip cut, even one made after the new sign-up', async () => {
    const { orderer, courier } = await makePair(server);
    const { id } = await orderAt('delivered', orderer, courier, { tipCents: 1000 });
    await orderer.call('changeTip', { id, key: key(), tipCents: 700 });
    await courier.call('deleteMe');
    const again = await signUp(server, courier.email);
    expect((await rowOf(again)).unrecoveredTipCutCents).toBe(300);

    await orderer.call('changeTip', { id, key: key(), tipCents: 0 });
    await server.drain();
    expect((await rowOf(again)).unrecoveredTipCutCents).toBe(1000);
  });

  test('gives no fresh $20 of tip cuts on the deleted account’s deliveries', async () => {
    const { orderer, courier } = await makePair(server);
    const [first, second] = await times(2, () => orderAt('delivered', orderer, courier, { tipCents: 2000 }));
    await changeTip(orderer, first, 500);
    await courier.call('deleteMe');
    await signUp(server, courier.email);

    expect(await changeTip(orderer, second, 1500)).toMatchObject({ tipCents: 1500 });
    await server.drain();
    expect(await changeTip(orderer, second, 0)).toMatchObject({ tipCents: 1500, tipUnderReviewCents: 0 });
  });

  test('sheds no suspension, however often, until the operator lifts it', async () => {
    const { email, call } = await makeCourier(server, await makeCampus());
    await admin('couriers', 'suspend', email, '--reason', 'Riley kept an order');
    await call('deleteMe');
    expect(await findInDatabase(['Riley kept an order'])).toEqual([]);
    await (await signUp(server, email)).call('deleteMe');
    const third = await signUp(server, email);
    expect(third.me.courierStatus).toBe('suspended');

    await admin('couriers', 'reinstate', email);
    await third.call('deleteMe');
    expect((await signUp(server, email)).me.courierStatus).toBe('none');
  });

  async function suspendedAddress(campus) {
    const { email, call } = await makeCourier(server, campus);
    await admin('couriers', 'suspend', email, '--reason', 'Kept an order');
    await call('deleteMe');
    return email;
  }

  test('lifting an inherited suspension does not approve someone who had only applied', async () => {
    const campus = await makeCampus();
    const [applicant, email] = [await makeApplicant(server, campus), await suspendedAddress(campus)];
    expect((await changeEmail(server, applicant, email)).courierStatus).toBe('suspended');
    await admin('couriers', 'reinstate', email);
    expect((await applicant.call('getMe')).courierStatus).toBe('none');
  });

  test('an inherited suspension releases the jobs not yet picked up', async () => {
    const { campus, orderer, courier } = await makePair(server);
    const { id } = await orderAt('accepted', orderer, courier);
    await changeEmail(server, courier, await suspendedAddress(campus));
    expect(await orderer.call('getOrder', { id })).toMatchObject({ status: 'open', courier: null });
  });
});
