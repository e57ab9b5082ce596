import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { HOUR, MINUTE, pathTo } from '@quadhop/contract';
import { expect, onTestFinished, test } from 'vitest';
import { ALLOWANCES, rateLimiter } from '../../mobile/backend/src/services/rateLimit';
import { clock, key, makePair, uploadPhoto } from '../support';
import { answerTo } from '../support/steps';
import { useServer } from '../support/useServer';

const server = useServer();

function startRequest(person, method, path, headers) {
  const outgoing = request(server.url + path, {
    method,
    agent: false,
    headers: { authorization: `Bearer ${person.token}`, 'content-type': 'application/json', ...headers },
    signal: AbortSignal.timeout(10_000),
  });
  onTestFinished(() => void outgoing.destroy());
  return outgoing;
}
const answerOf = async (outgoing) => json((await once(outgoing, 'response'))[0]);

test('a body may be 32 kB, and not a byte more', async () => {
  const { orderer } = await makePair(server);
  const send = (bytes) =>
    answerOf(startRequest(orderer, 'PATCH', pathTo('updateMe')).end('{"name":"Ana"}'.padEnd(bytes)));
  expect(await send(32 * 1024 + 1)).toEqual({ code: 'too_large', message: 'Send at most 32 kB' });
  expect(await send(32 * 1024)).toMatchObject({ name: 'Ana' });
});

test.each([
  ['JSON', 'PATCH', pathTo('updateMe'), 'application/json'],
  ['a photo', 'PUT', pathTo('uploadPhoto', key()), 'multipart/form-data; boundary=edge'],
])('100 MB of %s is refused before any of it is sent', async (_what, method, path, type) => {
  const { orderer } = await makePair(server);
  const outgoing = startRequest(orderer, method, path, {
    'content-type': type,
    'content-length': 100 * 1024 * 1024,
  });
  outgoing.flushHeaders();
  expect(await answerOf(outgoing)).toMatchObject({ code: 'too_large' });
});

test('the deepest nesting that fits in a body is refused like any wrong value', async () => {
  const { orderer } = await makePair(server);
  for (const nested of [
    '['.repeat(16_000) + ']'.repeat(16_000),
    `${'{"chat":'.repeat(3600)}1${'}'.repeat(3600)}`,
  ]) {
    const outgoing = startRequest(orderer, 'PATCH', pathTo('updateMe')).end(
      `{"notificationSettings":${nested}}`,
    );
    expect(await answerOf(outgoing)).toMatchObject({ code: 'invalid' });
  }
});

test('a page is at most 200 rows', async () => {
  const { courier } = await makePair(server);
  expect(await answerTo(courier.call('listOpenJobs', { limit: 200 }))).toBe('ok');
  expect(await answerTo(courier.call('listOpenJobs', { limit: 201 }))).toBe('invalid');
});

test('a socket that sends over 1 kB is dropped', async () => {
  const { socket } = await (await makePair(server)).courier.listen();
  socket.emit('hello', 'x'.repeat(1024));
  await expect.poll(() => socket.connected).toBe(false);
});

test.each([
  ['writes', 240, MINUTE, (person) => person.call('readNotifications')],
  ['uploads', 120, HOUR, (person) => uploadPhoto(person)],
])(
  'an account’s %s stop at %i, which hinders neither its reads, nor others, nor later ones',
  async (name, most, span, act) => {
    const { orderer, courier } = await makePair(server);
    await rateLimiter(name).set(orderer.id, most - 1, ALLOWANCES[name].duration);
    expect(await answerTo(act(orderer))).toBe('ok');
    expect(await answerTo(act(orderer))).toBe('rate_limited');

    expect(await answerTo(orderer.call('getMe'))).toBe('ok');
    expect(await answerTo(act(courier))).toBe('ok');
    clock.advance(span);
    expect(await answerTo(act(orderer))).toBe('ok');
  },
);
