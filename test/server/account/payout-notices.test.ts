import { MINUTE } from '@quadhop/contract';
import express from 'express';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { listen } from '../../../dev/web/listen';
import { clock, makePair, orderAt } from '../../support';
import { useServer } from '../../support/useServer';
import { signUp } from './helpers';

// Courier's Send API as its SDK describes it: POST /send with a bearer key, answered by 202 and a request id.
let received = [];
let faults = [];
const courierApi = await listen(
  express().post('/send', express.json(), (request, response) => {
    received.push({
      authorization: request.get('Authorization'),
      key: request.get('Idempotency-Key'),
      ...request.body,
    });
    const fault = faults.shift();
    if (fault === 'drop') request.socket.destroy();
    else if (fault) response.status(fault).json({ message: 'Refused', type: 'api_error' });
    else response.status(202).json({ requestId: `1-${received.length}` });
  }),
);
const server = useServer({
  environment: { COURIER_API_KEY: 'courier-test-key', COURIER_BASE_URL: courierApi.url },
});
afterAll(() => courierApi.close());
beforeEach(() => {
  received = [];
});

async function deliverOne(payoutAccount = 'works') {
  const { orderer, courier } = await makePair(server);
  await courier.usePayoutAccount(payoutAccount);
  const order = await orderAt('delivered', orderer, courier);
  await server.drain();
  return { courier, order, bySmtp: () => server.inbox.messages.filter(({ to }) => to === courier.email) };
}

test('with Courier’s key set, a payout notice goes through its Send API, and other mail does not', async () => {
  const { courier, bySmtp } = await deliverOne();
  await signUp(server);
  expect(bySmtp()).toEqual([]);
  expect(received).toEqual([
    {
      authorization: 'Bearer courier-test-key',
      key: expect.any(String),
      message: {
        to: { email: courier.email },
        content: { title: '{{subject}}', body: '{{text}}' },
        data: { subject: 'We sent you $3.20', text: expect.stringContaining('payout account') },
        routing: { method: 'single', channels: ['email'] },
      },
    },
  ]);
});

test('its 202 never marks a payout sent', async () => {
  const { courier, order } = await deliverOne('payouts_fail');
  expect(received).toMatchObject([{ message: { data: { subject: 'Your payout of $3.20 failed' } } }]);
  expect((await courier.call('listPayouts')).items).toMatchObject([{ status: 'failed', sentAt: null }]);
  expect(server.sandbox.ledger.order(order.id).paidOut).toBe(0);
});

test('a lost answer is repeated under the same key', async () => {
  faults = ['drop'];
  const { bySmtp } = await deliverOne();
  clock.advance(MINUTE);
  await server.drain();
  expect(received).toEqual([received[0], received[0]]);
  expect(bySmtp()).toEqual([]);
});

test.each([401, 500])('after a %i the notice goes by SMTP, and the payout stands', async (status) => {
  faults = [status];
  const { courier, bySmtp } = await deliverOne();
  expect(bySmtp()).toMatchObject([{ subject: 'We sent you $3.20' }]);
  expect((await courier.call('listPayouts')).items).toMatchObject([{ status: 'sent' }]);
});
