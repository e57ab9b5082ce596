import { LIMITS } from '@quadhop/contract';
import { describe, expect, test } from 'vitest';
import { SavedLocation, sql } from '../../../mobile/backend/src/models';
import { key, makePair, north, orderAt, placeOrder, uploadPhoto } from '../../support';
import { answerTo, wrongFor } from '../../support/steps';
import { useServer } from '../../support/useServer';
import { askForCode, changeEmail, mailedCode, newAddress, PASSWORD, signUp } from './helpers';

const server = useServer();

test('a phone is stored in E.164 however it is typed, and a bad one changes nothing', async () => {
  const { call } = await signUp(server);
  for (const [typed, phone] of [
    ['(202) 555-0143', '+12025550143'],
    ['202.555.0143', '+12025550143'],
    ['+44 20 7946 0123', '+442079460123'],
  ]) {
    expect(await call('updateMe', { phone: typed })).toMatchObject({ phone, name: 'Maya Okafor' });
  }
  expect(await answerTo(call('updateMe', { name: 'Other', phone: '555' }))).toBe('invalid');
  expect(await call('updateMe', { courierStatus: 'approved' })).toMatchObject({
    name: 'Maya Okafor',
    courierStatus: 'none',
  });
});

test('a portrait must be one’s own upload, and a replaced one is deleted unless an order shows it', async () => {
  const { orderer, courier } = await makePair(server);
  const [first, onOrder] = [await uploadPhoto(orderer), await uploadPhoto(orderer)];
  await placeOrder(orderer, { photoIds: [onOrder] });
  expect(await answerTo(courier.call('updateMe', { photoId: first }))).toBe('photo_missing');
  for (const photoId of [first, onOrder])
    expect((await orderer.call('updateMe', { photoId })).photoUrl).toContain(photoId);
  expect((await orderer.call('updateMe', { photoId: null })).photoUrl).toBeNull();
  expect(await sql('SELECT id FROM photos WHERE owner_id = $1', orderer.id)).toEqual([{ id: onOrder }]);
});

test('someone signed in who forgot their password changes it by code', async () => {
  const { email, call } = await signUp(server, newAddress(), PASSWORD);
  const code = await askForCode(server, email);
  const change = (typed) => answerTo(call('changePassword', { code: typed, password: 'a brand new one' }));
  expect([await change(wrongFor(code)), await change(code), await change(code)]).toEqual([
    'wrong_code',
    'ok',
    'wrong_code',
  ]);
  expect(await answerTo(server.call('signIn', { email, password: 'a brand new one' }))).toBe('ok');
});

describe('a change of address', () => {
  test('waits for its code, which serves only whoever asked; then the old address no longer signs in', async () => {
    const [maya, other] = [await signUp(server, newAddress(), PASSWORD), await signUp(server)];
    const email = newAddress();
    await maya.call('requestEmailChange', { email });
    const code = await mailedCode(server, email);
    expect((await maya.call('getMe')).email).toBe(maya.email);
    expect(await answerTo(other.call('confirmEmailChange', { email, code }))).toBe('wrong_code');

    expect((await maya.call('confirmEmailChange', { email, code })).email).toBe(email);
    expect(await answerTo(server.call('signIn', { email, password: PASSWORD }))).toBe('ok');
    expect(await answerTo(server.call('signIn', { email: maya.email, password: PASSWORD }))).toBe(
      'wrong_credentials',
    );
  });

  test('tells that an address is taken only once it is proven', async () => {
    const [maya, { email }] = [await signUp(server), await signUp(server)];
    expect(await answerTo(maya.call('requestEmailChange', { email }))).toBe('ok');
    const code = await mailedCode(server, email);
    expect(await answerTo(maya.call('confirmEmailChange', { email, code }))).toBe('email_taken');
  });

  test('cannot mail any number of strangers', async () => {
    const { call } = await signUp(server);
    const ask = () => answerTo(call('requestEmailChange', { email: newAddress() }));
    for (let sent = 0; sent < LIMITS.codeMailsPerHour; sent++) expect(await ask()).toBe('ok');
    expect(await ask()).toBe('rate_limited');
  });

  test('keeps a campus that it matches, and leaves one that it does not once no job is held', async () => {
    const { campus, orderer, courier } = await makePair(server);
    const order = await orderAt('accepted', orderer, courier);
    expect(await changeEmail(server, courier, newAddress(`mail.${campus.domains[0]}`))).toMatchObject({
      campus: { id: campus.id },
      courierStatus: 'approved',
    });
    expect(await answerTo(changeEmail(server, courier, newAddress()))).toBe('active_orders');

    await orderer.call('cancelOrder', { id: order.id, key: key(), chargeCents: 200 });
    expect(await changeEmail(server, courier, newAddress())).toMatchObject({
      campus: null,
      courierStatus: 'none',
    });
  });
});

describe('a saved location', () => {
  const dorm = () => ({ id: key(), label: 'My dorm', building: 'Maple Hall', room: '214', ...north(800) });

  test('is saved once, edited and deleted, while an order to it keeps its address, pin and fee', async () => {
    const { orderer } = await makePair(server);
    const location = dorm();
    await Promise.all([orderer.call('saveLocation', location), orderer.call('saveLocation', location)]);
    expect(await orderer.call('listLocations')).toEqual([location]);
    const order = await placeOrder(orderer, { dropoff: { locationId: location.id } });

    await orderer.call('saveLocation', { ...location, building: 'Oak Hall', room: '', ...north(2500) });
    expect(await orderer.call('listLocations')).toMatchObject([{ building: 'Oak Hall', room: null }]);
    await orderer.call('deleteLocation', { id: location.id });
    expect(await orderer.call('listLocations')).toEqual([]);
    expect(await orderer.call('getOrder', { id: order.id })).toEqual(order);
  });

  test('is refused outside the delivery area, and past the limit', async () => {
    const { orderer } = await makePair(server);
    await expect(orderer.call('saveLocation', { ...dorm(), ...north(3001) })).rejects.toThrow(
      'Outside the delivery area',
    );
    const atTheEdge = await orderer.call('saveLocation', { ...dorm(), ...north(3000) });

    await SavedLocation.bulkCreate(
      Array.from({ length: LIMITS.savedLocations - 1 }, () => ({ ...dorm(), userId: orderer.id })),
    );
    expect(await answerTo(orderer.call('saveLocation', dorm()))).toBe('limit_reached');
    expect(await answerTo(orderer.call('saveLocation', atTheEdge))).toBe('ok');
  });

  test('is nobody else’s to read, edit or delete', async () => {
    const { orderer, courier } = await makePair(server);
    const location = await orderer.call('saveLocation', dorm());
    expect(await answerTo(courier.call('saveLocation', { ...location, label: 'Mine' }))).toBe('not_found');
    await courier.call('deleteLocation', { id: location.id });
    expect([await courier.call('listLocations'), await orderer.call('listLocations')]).toEqual([
      [],
      [location],
    ]);
  });
});
