import { expect } from 'vitest';
import { key, north, placeOrder } from '../support';
import { refused, useBothServers } from './compare';

const bothAgreeOn = useBothServers();

async function signUp({ call, codeMailedTo }, email, password) {
  await call('signUp', { name: 'Noor Haddad', phone: '(202) 555-0143', email, acceptTerms: true });
  const code = await codeMailedTo(email);
  const signedIn = await call('verifyCode', { email, code, password });
  await refused('wrong_code', call('verifyCode', { email, code }));
  return signedIn;
}

bothAgreeOn('signing up, in and out', async (scene) => {
  const { call, as, campus } = scene;
  const email = `noor@${campus.domains[0]}`;
  await refused('signed_out', call('getMe'));
  await refused('invalid', call('signUp', { name: '', phone: '555', email, acceptTerms: true }));
  await signUp(scene, email, 'a long password');

  await refused('wrong_credentials', call('signIn', { email, password: 'another password' }));
  const { token } = await call('signIn', { email: email.toUpperCase(), password: 'a long password' });
  await as(token)('savePushToken', { token: 'push-token' });
  await as(token)('listNotifications');
  await as(token)('signOut');
  await refused('signed_out', as(token)('getMe'));
});

bothAgreeOn('choosing a campus', async (scene) => {
  const { as, campus } = scene;
  const outsider = as((await signUp(scene, 'noor@example.com')).token);
  await refused('domain_mismatch', outsider('chooseCampus', { campusId: campus.id }));
  await refused('campus_required', outsider('listPlaces'));

  const student = as((await signUp(scene, `noor@mail.${campus.domains[0]}`)).token);
  await student('chooseCampus', { campusId: campus.id });
  expect(await student('listPlaces')).toHaveLength(7);
});

bothAgreeOn('saved locations', async ({ orderer }) => {
  const location = { id: key(), label: 'Home', building: 'Maple Hall', ...north(800) };
  await orderer.call('saveLocation', location);
  await orderer.call('saveLocation', { ...location, room: '214' });
  await placeOrder(orderer, { dropoff: { locationId: location.id } });
  await orderer.call('deleteLocation', { id: location.id });
  expect(await orderer.call('listLocations')).toEqual([]);
});

bothAgreeOn('deleting an account', async ({ orderer }) => {
  const { id } = await placeOrder(orderer);
  await refused('active_orders', orderer.call('deleteMe'));
  await orderer.call('cancelOrder', { id, key: key(), chargeCents: 0 });
  await orderer.call('deleteMe');
  await refused('signed_out', orderer.call('getMe'));
});
