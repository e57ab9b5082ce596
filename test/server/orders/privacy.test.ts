import { expect, test } from 'vitest';
import {
  accept,
  admin,
  BETWEEN_FRIENDS,
  deliver,
  key,
  makeCampus,
  makeCourier,
  makePair,
  makeUser,
  orderAt,
  pickUp,
  placeOrder,
  uploadPhoto,
} from '../../support';
import { answerTo, cancel, giveBack, sendMessage } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

async function privateOrder() {
  const campus = await makeCampus();
  const orderer = await makeUser(server, campus, { name: 'Marguerite Okafor', phone: '+12025550177' });
  const courier = await makeCourier(server, campus);
  const live = await courier.listen();
  const photoId = await uploadPhoto(orderer);
  const order = await placeOrder(orderer, {
    ...BETWEEN_FRIENDS,
    useCodes: false,
    pickup: { name: 'Oak House', detail: 'Suite 9Z', lat: 40.001234, lng: -75.002345 },
    dropoff: { name: 'Elm House', detail: 'Room 77Q', lat: 40.005678, lng: -75.006789 },
    note: 'Knock twice',
    photoIds: [photoId],
    tipCents: 150,
  });
  const secrets = [
    ...['Marguerite', 'Jordan', 'Alex', '2025550177', '2025550111', '2025550122', 'Suite 9Z', 'Room 77Q'],
    ...['40.001234', '75.002345', '40.005678', '75.006789', 'Knock twice', 'Blue door', photoId],
  ];
  const reads = [
    'listOpenJobs',
    'listMyJobs',
    'listEndedJobs',
    'getJob',
    'getOrder',
    'listMessages',
    'listEarnings',
    'listNotifications',
  ];

  /** The private details that the courier can fetch now, or has heard since the last look. */
  async function seen() {
    const answers = await Promise.all(
      reads.map((name) => courier.call(name, { id: order.id }).catch(({ body }) => body)),
    );
    const text = JSON.stringify([answers, live.events.splice(0)]);
    return secrets.filter((secret) => text.includes(secret));
  }
  return { orderer, courier, order, photoId, secrets, seen };
}

test('before accepting, a courier sees buildings, rounded pins and the pay', async () => {
  const { courier, seen } = await privateOrder();
  expect((await courier.call('listOpenJobs')).items).toMatchObject([
    {
      pickup: { name: 'Oak House', lat: 40.001, lng: -75.002 },
      dropoff: { name: 'Elm House', lat: 40.006, lng: -75.007 },
      distanceMeters: 600,
      description: 'Laptop charger, white',
      payoutCents: 470,
      tipCents: 150,
      frontCents: 0,
    },
  ]);
  expect(await seen()).toEqual([]);
});

test.each([
  ['delivered', ({ courier, order }) => pickUp(courier, order).then(() => deliver(courier, order))],
  ['cancelled', ({ orderer, order }) => cancel(orderer, order, 200)],
  ['given back', ({ courier, order }) => giveBack(courier, order)],
])('a courier sees everything while they hold a job, and nothing once it is %s', async (_ending, end) => {
  const scene = await privateOrder();
  const { orderer, courier, order, photoId, secrets, seen } = scene;
  await accept(courier, order);
  await sendMessage(orderer, order, 'Blue door');
  expect(await answerTo(courier.call('getPhoto', { id: photoId }))).toBe('ok');
  expect(await seen()).toEqual(secrets);

  await end(scene);

  expect(await seen()).toEqual([]);
  expect(await answerTo(courier.call('getPhoto', { id: photoId }))).toBe('not_found');
});

test.each(['kiosk', 'package'])(
  'a %s description, which holds order numbers, is for the assigned courier',
  async (type) => {
    const { orderer, courier } = await makePair(server);
    const order = await placeOrder(orderer, { type, description: 'Order 8841' });
    expect((await courier.call('listOpenJobs')).items).toMatchObject([{ description: null }]);
    expect(await accept(courier, order)).toMatchObject({ description: 'Order 8841' });
    await pickUp(courier, order);
    expect(await deliver(courier, order)).toMatchObject({ description: '' });
  },
);

test('a courier is never sent the hand-off codes or links, nor the orderer more than a first name', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await placeOrder(orderer, BETWEEN_FRIENDS);
  const job = JSON.stringify(await accept(courier, order));
  expect(order.handoffs).toHaveLength(2);
  for (const { code, linkUrl } of order.handoffs) {
    expect(job).not.toContain(`"${code}"`);
    expect(job).not.toContain(linkUrl);
  }
  const seen = JSON.stringify(await orderer.call('getOrder', { id: order.id }));
  expect(seen).toContain('Riley');
  expect(seen).not.toMatch(/Chen|2025550188/);
});

test('a courier is not told of the orderer’s refunds, nor of a tip cut that is under review', async () => {
  const { orderer, courier } = await makePair(server);
  const { id } = await orderAt('delivered', orderer, courier, { tipCents: 5000 });
  await orderer.call('changeTip', { id, key: key(), tipCents: 0 });
  await admin('orders', 'refund', id, '--amount', '1');

  const kinds = ({ events }) => events.map(({ kind }) => kind);
  expect(kinds(await orderer.call('getOrder', { id })).slice(-2)).toEqual(['tip_under_review', 'refunded']);
  expect(kinds(await courier.call('getJob', { id }))).toEqual(['accepted', 'picked_up', 'delivered']);
});
