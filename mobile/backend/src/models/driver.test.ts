import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { log } from '../log';
import { connect } from './database';

const message = (type, body) => `${type}\0\0\0${String.fromCharCode(body.length + 4)}${body}`;
const SIGNED_IN_READY_AND_TERMINATED =
  message('R', '\0\0\0\0') + message('Z', 'I') + message('E', 'SFATAL\0C57P01\0Mterminating connection\0\0');

test('a connection that is cut just as it opens fails its query, and not the process', async () => {
  log.level = 'silent';
  const postgres = createServer((socket) =>
    socket.once('data', () => socket.end(SIGNED_IN_READY_AND_TERMINATED)),
  );
  await once(postgres.listen(0, '127.0.0.1'), 'listening');
  const database = connect(`postgres://quadhop@127.0.0.1:${postgres.address().port}/quadhop`);
  onTestFinished(async () => {
    await database.close();
    postgres.close();
  });

  await expect(database.authenticate()).rejects.toThrow('connection');
});
