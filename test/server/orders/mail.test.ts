import { HOUR, MINUTE } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { makePair, orderAt, placeOrder } from '../../support';
import { claimCost, mailSubjects, noticeTitles, wait } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

test('mail waits while the mail server refuses it, holds nothing up, and then goes once', async () => {
  const { orderer, courier } = await makePair(server);
  server.inbox.refuseMail(true);
  const delivered = await orderAt('delivered', orderer, courier);
  await claimCost(courier, await orderAt('accepted', orderer, courier), 900);
  await server.drain();
  expect(server.inbox.messages).toEqual([]);
  expect(server.sandbox.ledger.order(delivered.id)).toMatchObject({ captured: 400, paidOut: 320 });

  server.inbox.refuseMail(false);
  await wait(server, 5 * MINUTE);
  await wait(server, 5 * MINUTE);
  expect(mailSubjects(server, courier)).toEqual(['We sent you $3.20']);
  expect(mailSubjects(server, orderer)).toEqual(['Your items cost $9.00']);
});

test('with email off, news stays in the app, except that of a debt', async () => {
  const { orderer, courier } = await makePair(server);
  await orderer.call('updateMe', { notificationSettings: { email: false } });
  await orderer.useCard('capture_fails');
  await placeOrder(orderer);
  await orderAt('delivered', orderer, courier);
  await wait(server, HOUR);

  expect(await noticeTitles(orderer)).toContain('No courier took your order');
  expect(mailSubjects(server, orderer)).toEqual(['You owe $4.00 for an order']);
});
