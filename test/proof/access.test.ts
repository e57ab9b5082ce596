import { endpointNames, endpoints, ERRORS } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { answerTo } from '../support/steps';
import { useServer } from '../support/useServer';
import { fingerprint } from './fingerprint';
import { PERMISSIONS, stage } from './permissions';
import { OUTSIDERS, ROLES, SECRETS } from './scene';

const server = useServer();
const DENIALS = ['not_found', 'job_ended', 'job_unavailable', 'not_courier'];

const whatBothSidesSee = ({ orderer, courier, order }) =>
  Promise.all([
    ...['getMe', 'getOrder', 'listLocations', 'listBlocks'].map((name) =>
      orderer.call(name, { id: order.id }),
    ),
    orderer.call('listNotifications').then(({ unreadCount }) => unreadCount),
    ...['getMe', 'listMyJobs'].map((name) => courier.call(name)),
  ]);

test('every endpoint has a row, and only the public ones are open to someone signed out', () => {
  expect(Object.keys(PERMISSIONS).toSorted()).toEqual(endpointNames.toSorted());
  const open = endpointNames.filter((name) => PERMISSIONS[name].may.includes('signedOut'));
  expect(open).toEqual(endpointNames.filter((name) => endpoints[name].public));
});

test.each(endpointNames)('%s', async (name) => {
  const { may } = PERMISSIONS[name];
  const { scene, args } = await stage(server, name);
  async function callAs(role) {
    const reply = scene[role].call(name, args());
    const answer = await answerTo(reply);
    const isInside = ['orderer', 'courier'].includes(role) || (name === 'acceptJob' && answer === 'ok');
    if (!isInside) expect(JSON.stringify(await reply.catch(({ body }) => body)), role).not.toMatch(SECRETS);
    return answer;
  }

  const untouched = await fingerprint(server);
  for (const role of ROLES.filter((each) => !may.includes(each))) {
    expect(role === 'signedOut' ? ['signed_out'] : DENIALS, role).toContain(await callAs(role));
  }
  expect(await fingerprint(server)).toEqual(untouched);

  if (!OUTSIDERS.every((role) => may.includes(role))) {
    for (const role of may) expect(await callAs(role), role).toBe('ok');
    return;
  }

  // Anyone may ask. Their own standing decides the answer, and nothing of anyone else's changes.
  const isLetIn = (answer) => answer === 'ok' || ![401, 500].includes(ERRORS[answer][0]);
  const seen = await whatBothSidesSee(scene);
  for (const role of may.slice(0, -2)) expect(await callAs(role), role).toSatisfy(isLetIn);
  expect(await whatBothSidesSee(scene)).toEqual(seen);
  for (const role of may.slice(-2)) expect(await callAs(role), role).toSatisfy(isLetIn);
});
