import { LIMITS, WINDOWS } from '@quadhop/contract';
import { expect } from 'vitest';
import {
  accept,
  BETWEEN_FRIENDS,
  clock,
  deliver,
  key,
  north,
  orderAt,
  orderRequest,
  pickUp,
  placeOrder,
  uploadPhoto,
} from '../support';
import { refused, useBothServers } from './compare';

const bothAgreeOn = useBothServers();

const pin = (meters) => ({ name: 'The oak', ...north(meters) });
const cancel = (orderer, { id }, chargeCents) => orderer.call('cancelOrder', { id, key: key(), chargeCents });

async function readEarnings(courier) {
  await courier.call('listEndedJobs');
  await courier.call('listEarnings');
  await courier.call('listPayouts');
  return (await courier.call('getEarningTotals')).todayCents;
}

bothAgreeOn('quotes', async ({ orderer }) => {
  const quote = (meters) => orderer.call('quote', { pickup: pin(0), dropoff: pin(meters) });
  expect(await quote(2300)).toMatchObject({ feeCents: 600 });
  await refused('outside_area', quote(9000));
});

bothAgreeOn('checkout, its repeat and its refusals', async ({ orderer, cardless }) => {
  await refused('invalid', placeOrder(orderer, { type: 'kiosk', photoIds: [] }));
  await refused('photo_missing', placeOrder(orderer, { type: 'kiosk', photoIds: [key()] }));
  await refused('amount_changed', placeOrder(orderer, { holdCents: 1 }));
  await refused('card_required', placeOrder(cardless));

  const request = await orderRequest(orderer);
  const { id } = await orderer.call('createOrder', request);
  expect(await orderer.call('createOrder', request)).toMatchObject({ id });
  await refused('not_found', cardless.call('getOrder', { id }));
});

bothAgreeOn('what each kind of request shows a courier', async ({ orderer, courier }) => {
  const kinds = [
    { type: 'restaurant', itemCostEstimateCents: 999, note: 'Knock twice' },
    { type: 'kiosk' },
    { type: 'package', dropoff: pin(1234) },
    { ...BETWEEN_FRIENDS, ordererIs: 'sender', useCodes: false },
  ];
  for (const fields of kinds) {
    const order = await placeOrder(orderer, fields);
    expect((await courier.call('listOpenJobs')).items).toMatchObject([{ id: order.id }]);
    await accept(courier, order);
    await pickUp(courier, order, { photoId: await uploadPhoto(courier) });
    await deliver(courier, order);
  }
});

bothAgreeOn('who may accept', async ({ orderer, courier, rival, resting, pending }) => {
  const order = await placeOrder(orderer);
  await refused('not_courier', pending.call('listOpenJobs'));
  await refused('not_courier', accept(pending, order));
  await refused('off_duty', accept(resting, order));
  await refused('own_order', accept(rival, await placeOrder(rival)));

  const attempt = { id: order.id, key: key() };
  await courier.call('acceptJob', attempt);
  await courier.call('acceptJob', attempt);
  await refused('already_taken', accept(rival, order));

  for (let held = 1; held < LIMITS.activeJobs; held++) await orderAt('accepted', orderer, courier);
  await refused('at_capacity', accept(courier, await placeOrder(orderer)));
  await courier.call('listMyJobs');
});

bothAgreeOn('a delivery, its rating and its tip', async ({ campus, orderer, courier }) => {
  const fields = { dropoff: { placeId: campus.lab.id }, itemCostEstimateCents: 1000, tipCents: 200 };
  const order = await orderAt('accepted', orderer, courier, fields);
  const { id } = order;
  const changeTip = (tipCents) => orderer.call('changeTip', { id, key: key(), tipCents });

  await refused('wrong_status', deliver(courier, order));
  await pickUp(courier, order, { itemCostActualCents: 940 });
  await refused('wrong_status', cancel(orderer, order, 0));
  await refused('wrong_status', orderer.call('rateOrder', { id, stars: 5 }));
  await refused('invalid', courier.call('deliver', { id, key: key() }));
  await deliver(courier, order);
  expect(await readEarnings(courier)).toBe(600);

  await orderer.call('rateOrder', { id, stars: 5 });
  await refused('wrong_status', orderer.call('rateOrder', { id, stars: 1 }));
  await refused('invalid', changeTip(210));
  await changeTip(300);
  await changeTip(100);
  await readEarnings(courier);
  await orderer.call('listOrders', { scope: 'past' });

  clock.advance(WINDOWS.tipChange);
  await refused('wrong_status', changeTip(500));
});

bothAgreeOn('cancelling', async ({ orderer, courier }) => {
  await cancel(orderer, await placeOrder(orderer), 0);

  const order = await orderAt('accepted', orderer, courier);
  await refused('amount_changed', cancel(orderer, order, 0));
  await cancel(orderer, order, 200);
  await refused('job_ended', pickUp(courier, order));
  await courier.call('getJob', { id: order.id });
  expect(await readEarnings(courier)).toBe(160);
});

bothAgreeOn('expiry', async ({ orderer, courier }) => {
  const order = await placeOrder(orderer);
  clock.advance(WINDOWS.openOrder);
  await refused('job_unavailable', accept(courier, order));
  expect(await orderer.call('getOrder', { id: order.id })).toMatchObject({ status: 'expired' });
});

bothAgreeOn('chat', async ({ orderer, courier, rival }) => {
  const { id } = await placeOrder(orderer);
  const message = { id, key: key(), body: ' By the side door ' };
  await refused('wrong_status', orderer.call('sendMessage', message));
  await accept(courier, { id });
  await refused('invalid', orderer.call('sendMessage', { ...message, body: '  ' }));
  await orderer.call('sendMessage', message);
  await orderer.call('sendMessage', message);
  expect((await courier.call('listMessages', { id })).items).toMatchObject([{ mine: false }]);
  await courier.call('readMessages', { id });
  await refused('not_found', rival.call('listMessages', { id }));
});
