import { HOUR, MINUTE } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { admin, adminList, makePair, orderAt } from '../../support';
import { mailSubjects, reportsOn, wait } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

async function deliveredWith(payoutAccount) {
  const { orderer, courier } = await makePair(server);
  await courier.usePayoutAccount(payoutAccount);
  const order = await orderAt('delivered', orderer, courier);
  return {
    courier,
    order,
    payout: async () => (await courier.call('listPayouts')).items[0],
    paidOut: () => server.sandbox.ledger.customer(courier.id).paidOut,
    keysUsed: () =>
      server.sandbox.ledger.operations().filter(({ request }) => request.customer === courier.id).length,
  };
}

test('a payout exists as soon as the delivery does, and is sent at once', async () => {
  const { payout, paidOut } = await deliveredWith('works');
  expect(await payout()).toMatchObject({ amountCents: 320, status: 'pending', sentAt: null });
  await server.drain();
  expect(await payout()).toMatchObject({ status: 'sent', sentAt: expect.any(String) });
  expect(paidOut()).toBe(320);
});

test.each(['error_before', 'error_after', 'drop_before', 'drop_after', 'late'])(
  'after the provider’s %s a payout stays pending, and goes once under the same key',
  async (fault) => {
    server.sandbox.faults.next('payout', fault);
    const { payout, paidOut, keysUsed } = await deliveredWith('works');
    await server.drain();
    expect((await payout()).status).not.toBe('failed');
    await wait(server, MINUTE);
    expect([(await payout()).status, paidOut(), keysUsed()]).toEqual(['sent', 320, 1]);
  },
);

test('a failed payout is tried again after an hour, and not before', async () => {
  server.sandbox.faults.next('payout', 'decline');
  const { payout, paidOut, keysUsed } = await deliveredWith('works');
  await server.drain();
  await wait(server, 59 * MINUTE);
  expect([(await payout()).status, paidOut(), keysUsed()]).toEqual(['failed', 0, 1]);
  await wait(server, MINUTE);
  expect([(await payout()).status, paidOut(), keysUsed()]).toEqual(['sent', 320, 2]);
});

test('after 24 hourly retries it stays failed and owed, until the operator or a new account restarts it', async () => {
  const { courier, order, payout, paidOut, keysUsed } = await deliveredWith('payouts_fail');
  await server.drain();
  for (let hour = 1; hour <= 26; hour++) {
    await wait(server, HOUR);
    expect(keysUsed()).toBe(1 + Math.min(hour, 24));
  }
  const { id, ...stopped } = await payout();
  expect(stopped).toMatchObject({ status: 'failed', amountCents: 320, nextRetryAt: null });
  expect(mailSubjects(server, courier)).toEqual(['Your payout of $3.20 failed', 'We still owe you $3.20']);
  expect(await adminList('payouts', 'failed')).toMatchObject([
    { id, failure: 'The bank refused the payout.' },
  ]);
  expect(await reportsOn(order)).toMatchObject([{ kind: 'payout_stopped' }]);

  await admin('payouts', 'retry', id);
  await server.drain();
  await wait(server, HOUR);
  expect(keysUsed()).toBe(27);

  await courier.usePayoutAccount('works');
  await server.drain();
  expect(await payout()).toMatchObject({ id, status: 'sent' });
  await wait(server, 2 * HOUR);
  expect(paidOut()).toBe(320);
  expect(await reportsOn(order)).toEqual([]);
  await expect(admin('payouts', 'retry', id)).rejects.toThrow('No failed payout');
});

test('a new account does not send again a payout whose answer is unknown', async () => {
  server.sandbox.faults.next('payout', 'drop_after', Infinity);
  const { courier, paidOut } = await deliveredWith('works');
  await server.drain();
  await courier.usePayoutAccount('works');
  server.sandbox.faults.clear();
  await wait(server, 2 * HOUR);
  expect(paidOut()).toBe(320);
});
