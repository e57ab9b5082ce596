import { once } from 'node:events';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { LIMITS, pathTo } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { jpeg, key, makePair } from '../support';
import { useServer } from '../support/useServer';

const server = useServer();

const MB = 1024 * 1024;
const PHOTO_START = '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
const PHOTO_END = '\r\n--edge--\r\n';

const json = { line: `PATCH ${pathTo('updateMe')}`, type: 'application/json' };
const photo = { line: `PUT ${pathTo('uploadPhoto', key())}`, type: 'multipart/form-data; boundary=edge' };
const form = (path) => ({ line: `POST ${path}`, type: 'application/x-www-form-urlencoded' });

function* chunked({ line, type, token, connection = 'keep-alive' }, chunks) {
  yield `${line} HTTP/1.1\r\nHost: quadhop\r\nAuthorization: Bearer ${token}\r\nConnection: ${connection}\r\n`;
  yield `Content-Type: ${type}\r\nTransfer-Encoding: chunked\r\n\r\n`;
  for (const chunk of chunks) yield* [`${chunk.length.toString(16)}\r\n`, chunk, '\r\n'];
  yield '0\r\n\r\n';
}

/** Unlike an HTTP client, it goes on sending whatever the answer. Gives all that came before the server hung up. */
async function send(bytes) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket, 'connect');
  let answer = '';
  socket.on('data', (data) => (answer += data)).on('error', () => undefined);
  Readable.from(bytes).pipe(socket, { end: false });
  await new Promise((resolve) => socket.once('close', resolve));
  return answer;
}

const statusesIn = (answer) => [...answer.matchAll(/HTTP\/1\.1 (\d+)/g)].map(([, status]) => Number(status));

test.each([
  ['JSON', 413, json, '{'],
  ['a photo', 413, photo, PHOTO_START],
  ['a photo form with no file', 413, photo, 'preamble'],
  ['the deletion form', 413, form('/delete-account'), 'email='],
  ['a hand-off form', 413, form('/h/unknown'), 'note='],
  ['JSON from someone signed out', 401, { ...json, token: 'unknown' }, '{'],
  ['a body that nothing reads', 200, { ...json, line: 'GET /health' }, '{'],
])('100 MB of %s, in chunks, is answered with %i and cut off', async (_what, status, target, start) => {
  const { token } = (await makePair(server)).orderer;
  const filler = Buffer.alloc(64 * 1024, ' ');
  let sent = 0;
  function* body() {
    yield start;
    for (; sent < 100 * MB; sent += filler.length) yield filler;
  }
  const last = chunked({ ...json, token, connection: 'close' }, ['{}']);
  function* requests() {
    yield* chunked({ token, ...target }, body());
    yield* last;
  }
  expect(statusesIn(await send(requests()))).toEqual([status]);
  expect(sent).toBeLessThan(100 * MB);
});

test('chunked bodies pass up to their limits, and a byte more costs the request but not the connection', async () => {
  const { token } = (await makePair(server)).orderer;
  const picture = await jpeg();
  const photoOf = (bytes) => [PHOTO_START, picture, Buffer.alloc(bytes - picture.length), PHOTO_END];
  const jsonOf = (bytes) => ['{"name":', '"Ana"}'.padEnd(bytes - '{"name":'.length)];

  const answer = await send([
    ...chunked({ ...photo, token: 'unknown' }, photoOf(LIMITS.photoBytes)),
    ...chunked({ ...photo, token }, photoOf(LIMITS.photoBytes + 1)),
    ...chunked({ ...photo, token }, photoOf(LIMITS.photoBytes)),
    ...chunked({ ...json, token }, jsonOf(LIMITS.bodyBytes + 1)),
    ...chunked({ ...json, token, connection: 'close' }, jsonOf(LIMITS.bodyBytes)),
  ]);
  expect(statusesIn(answer)).toEqual([401, 413, 200, 413, 200]);
  expect(answer).toContain('"name":"Ana"');
});
