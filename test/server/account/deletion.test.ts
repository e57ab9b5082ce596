import { ATTESTATION } from '@quadhop/contract';
import { describe, expect, test } from 'vitest';
import { sql, User } from '../../../mobile/backend/src/models';
import {
  accept,
  admin,
  adminList,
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
import { answerTo, sendMessage, wrongFor } from '../../support/steps';
import { useServer } from '../../support/useServer';
import { findInDatabase, mailedCode, newAddress, PASSWORD } from './helpers';

const server = useServer();
const rowOf = ({ id }) => User.findByPk(id, { raw: true });

test('an active order blocks it, for the orderer and the courier, until it ends', async () => {
  const { orderer, courier } = await makePair(server);
  const both = () => Promise.all([orderer, courier].map((person) => answerTo(person.call('deleteMe'))));
  const order = await placeOrder(orderer);
  expect(await answerTo(orderer.call('deleteMe'))).toBe('active_orders');
  for (const move of [accept, pickUp]) {
    await move(courier, order);
    expect(await both()).toEqual(['active_orders', 'active_orders']);
  }
  await deliver(courier, order);
  expect(await both()).toEqual(['ok', 'ok']);
  expect(await both()).toEqual(['signed_out', 'signed_out']);

  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 400, paidOut: 320 });
});

test('of a deletion and a checkout or an accept at the same moment, exactly one goes through', async () => {
  const { campus, orderer, courier } = await makePair(server);
  const order = await placeOrder(await makeUser(server, campus));
  for (const [person, act] of [
    [orderer, () => placeOrder(orderer, { holdCents: 400 })],
    [courier, () => accept(courier, order)],
  ]) {
    const outcomes = await Promise.all([act(), person.call('deleteMe')].map(answerTo));
    expect([
      ['ok', 'active_orders'],
      ['signed_out', 'ok'],
    ]).toContainEqual(outcomes);
  }
});

test('no table keeps a trace of the person, and everyone else’s history and totals stand', async () => {
  const { campus, orderer: sam, courier: riley } = await makePair(server);
  const email = `zq-unique@${campus.domains[0]}`;
  const zephyrine = await makeUser(server, campus, {
    name: 'Zephyrine Quillfeather',
    phone: '+13015550197',
    email,
    payoutAccount: 'works',
  });
  const { call } = zephyrine;
  await call('saveCourierDetails', { studentId: 'ZQ90817263', attestationVersion: ATTESTATION.version });
  await call('submitApplication');
  await admin('couriers', 'approve', email);
  await call('updateMe', { photoId: await uploadPhoto(zephyrine) });
  await call('changePassword', { password: PASSWORD });
  await call('savePushToken', { token: 'her-push-token' });
  const home = await call('saveLocation', {
    id: key(),
    label: 'Nest',
    building: '17 Wren Lane',
    room: 'Attic 9Z',
    lat: 40.003917,
    lng: -75.001733,
  });
  await server.call('suggestCollege', { name: 'Summer College', email });

  const placed = await orderAt('picked_up', zephyrine, riley, {
    ...BETWEEN_FRIENDS,
    ordererIs: 'recipient',
    useCodes: false,
    description: 'Notebook marked Quillfeather',
    note: 'Ring 301.555.0197',
    dropoff: { locationId: home.id },
    photoIds: [await uploadPhoto(zephyrine)],
    tipCents: 200,
  });
  await sendMessage(zephyrine, placed, 'I am in Attic 9Z');
  await sendMessage(riley, placed, 'Coming, Zephyrine');
  await deliver(riley, placed);
  await riley.call('rateOrder', { id: placed.id, stars: 2, comment: 'Zephyrine was late' });
  await riley.call('sendReport', {
    key: key(),
    kind: 'person',
    orderId: placed.id,
    text: `ZEPHYRINE (${email}, +1 (301) 555-0197, ID ZQ-9081-7263) was rude`,
  });
  await call('sendReport', { key: key(), kind: 'problem', text: 'I live at 17 Wren Lane' });
  const dropped = await placeOrder(zephyrine, { dropoff: { locationId: home.id } });
  await call('cancelOrder', { id: dropped.id, key: key(), chargeCents: 0, reason: 'Left Wren Lane' });

  const carried = await orderAt('picked_up', sam, zephyrine, { tipCents: 100 });
  await sendMessage(zephyrine, carried, 'Call me on 301-555-0197');
  await deliver(zephyrine, carried);
  await sam.call('rateOrder', { id: carried.id, stars: 5, comment: 'Thanks, Zephyrine' });

  const asContact = (party) => ({
    ...BETWEEN_FRIENDS,
    useCodes: false,
    description: 'Scarf for Zephy',
    [`${party}Name`]: 'Zephy Quillfeather',
    [`${party}Phone`]: '(301) 555-0197',
  });
  const sentByHer = await orderAt('delivered', sam, riley, asContact('sender'));
  const underWay = await orderAt('picked_up', sam, riley, {
    ...asContact('recipient'),
    dropoff: { placeId: campus.dorm.id, detail: 'Attic 9Z' },
  });
  await server.drain();

  // Mail to her is still queued, some of it after a failure, and her limits are counting.
  server.inbox.refuseMail(true);
  await server.call('requestCode', { email });
  await server.drain();
  await call('requestEmailChange', { email: 'zq-unique@example.com' });
  await answerTo(server.call('signIn', { email, password: 'a guess' }));

  const { studentIdSealed, studentIdDigest, passwordHash } = await rowOf(zephyrine);
  const traces = [
    'Zephy',
    'Quillfeather',
    'zq-unique',
    '3015550197',
    '555-0197',
    '555.0197',
    'Wren Lane',
    'Attic 9Z',
    '40.003917',
    '9081-7263',
    '"7263"',
    'her-push-token',
    studentIdSealed,
    studentIdDigest,
    passwordHash,
  ];
  const found = (await findInDatabase(traces)).join('\n');
  for (const trace of traces) expect(found).toContain(trace);
  const rileysBooks = () =>
    Promise.all([riley.call('getEarningTotals'), riley.call('listPayouts'), riley.call('getMe')]);
  const before = await rileysBooks();

  await call('deleteMe');

  expect(await rileysBooks()).toEqual(before);
  expect(await riley.call('getJob', { id: underWay.id })).toMatchObject({ recipientPhone: '+13015550197' });
  expect(await findInDatabase(['zq-unique', 'Zephyrine'])).toEqual([]);
  await deliver(riley, underWay);
  await server.drain();
  server.inbox.refuseMail(false);

  expect(await findInDatabase([...traces, 'ZQ90817263'])).toEqual([]);
  expect(await sql('SELECT id FROM photos WHERE owner_id = $1', zephyrine.id)).toEqual([]);
  expect(await sql('SELECT id FROM attachments WHERE order_id = $1', placed.id)).toEqual([]);

  expect((await riley.call('listEarnings')).items.at(-1)).toMatchObject({
    orderId: placed.id,
    feeShareCents: 320,
    tipCents: 200,
  });
  expect(await riley.call('getJob', { id: placed.id })).toMatchObject({
    status: 'delivered',
    pickup: { name: 'North Dining' },
    dropoff: { name: 'Removed address' },
  });
  expect(await sam.call('getOrder', { id: carried.id })).toMatchObject({
    description: 'Veggie wrap, iced tea',
    dropoff: { detail: 'Room 214' },
    courier: { firstName: 'Your courier', photoUrl: null },
    receipt: { totalCents: 500 },
    myStars: 5,
  });
  expect(await sam.call('getOrder', { id: sentByHer.id })).toMatchObject({
    description: 'Scarf for …',
    senderName: null,
    recipientName: 'Alex Kim',
  });
  expect((await sam.call('listNotifications')).items.at(-1).title).toBe('Your courier accepted your order');
  expect(await adminList('reports', 'list')).toContainEqual(
    expect.objectContaining({ text: '… (…, …, ID …) was rude' }),
  );
});

test('a name is plain text, whatever its punctuation', async () => {
  const { campus, courier } = await makePair(server);
  const orderer = await makeUser(server, campus, { name: "D'Arcy (.*) [\\ Zoë" });
  const order = await orderAt('delivered', orderer, courier);
  await courier.call('sendReport', {
    key: key(),
    kind: 'person',
    orderId: order.id,
    text: "D'Arcy and Zoë shouted",
  });
  await orderer.call('deleteMe');
  expect(await sql('SELECT text FROM reports WHERE order_id = $1', order.id)).toEqual([
    { text: '… and … shouted' },
  ]);
});

test('what was ordered stays as written, even if it shares a word with its courier’s name', async () => {
  const { campus, orderer } = await makePair(server);
  const courier = await makeCourier(server, campus, { name: 'Will Brown' });
  const written = { description: 'Brown rice bowl', note: 'I will be outside' };
  const { id } = await orderAt('delivered', orderer, courier, written);
  await courier.call('deleteMe');
  expect(await orderer.call('getOrder', { id })).toMatchObject(written);
});

test('a full name is blanked in its campus’s reports, and a namesake’s elsewhere is not', async () => {
  const campus = await makeCampus();
  const text = 'Dana Whitlock took my parcel';
  const reporters = [await makeUser(server, campus), await makeUser(server, await makeCampus())];
  for (const { call } of reporters) await call('sendReport', { key: key(), kind: 'problem', text });
  await (await makeUser(server, campus, { name: 'Dana Whitlock' })).call('deleteMe');
  const left = await Promise.all(
    reporters.map(({ id }) => sql('SELECT text FROM reports WHERE user_id = $1', id)),
  );
  expect(left.flat()).toEqual([{ text: '… took my parcel' }, { text }]);
});

test('an account that claims an orderer’s phone takes nothing out of their orders', async () => {
  const { campus, orderer, courier } = await makePair(server);
  const lent = { ...BETWEEN_FRIENDS, ordererIs: 'recipient', useCodes: false };
  const order = await orderAt('delivered', orderer, courier, lent);
  await (await makeUser(server, campus, { phone: orderer.phone })).call('deleteMe');
  expect(await orderer.call('getOrder', { id: order.id })).toEqual(order);
});

test('the link of a friend who has deleted their account cannot be replaced', async () => {
  const { campus, orderer, courier } = await makePair(server);
  const { id } = await orderAt('delivered', orderer, courier, { ...BETWEEN_FRIENDS, useCodes: false });
  await (await makeUser(server, campus, { phone: BETWEEN_FRIENDS.senderPhone })).call('deleteMe');
  expect(await answerTo(orderer.call('replaceLink', { id, key: key(), party: 'sender' }))).toBe('not_found');
});

describe('on the web', () => {
  async function post(fields) {
    const response = await fetch(`${server.url}/delete-account`, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });
    return `${response.status} ${await response.text()}`;
  }

  test('it takes a deletion code, which signs nobody in, and waits for an active order', async () => {
    const { orderer } = await makePair(server);
    const { email, call } = orderer;
    const order = await placeOrder(orderer);
    await post({ email });
    const code = await mailedCode(server, email);

    expect(await answerTo(server.call('verifyCode', { email, code }))).toBe('wrong_code');
    expect(await post({ email, code: wrongFor(code) })).toMatch(/^400 .*That code is not right/s);
    expect(await post({ email, code })).toMatch(/^409 .*Finish or cancel your active orders/s);
    await call('cancelOrder', { id: order.id, key: key(), chargeCents: 0 });
    expect(await post({ email, code })).toMatch(/^200 .*Your account has been deleted/s);
    expect(await answerTo(call('getMe'))).toBe('signed_out');
  });

  test('the page reads the same without an account, and typed text stays text', async () => {
    const pageFor = async (email) => (await post({ email })).replaceAll(email, '');
    expect(await pageFor((await makeUser(server, null)).email)).toBe(await pageFor(newAddress()));
    expect(await post({ email: '"><b>' })).toMatch(/^400 .*value="&quot;&gt;&lt;b&gt;".*Enter a full email/s);
  });

  test.each(['privacy', 'terms', 'contact', 'delete-account'])(
    '/%s names the operator from the settings',
    async (page) => {
      const text = await (await fetch(`${server.url}/${page}`)).text();
      expect(text).toContain('Quadhop Test Operator · 1 Test Quad, Testville');
      expect(text).not.toMatch(/undefined|NaN/);
    },
  );
});
