import { WINDOWS } from '@quadhop/contract';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { hub } from '../../mobile/backend/src/sockets/hub';
import { createLiveSocket } from '../../mobile/frontend/services/liveSocket';
import { clock, makePair, placeOrder } from '../support';
import { useServer } from '../support/useServer';

const server = useServer();
afterEach(clock.reset);

test('the app’s socket comes back when the server drops it, until its sign-in has ended', async () => {
  const { orderer, courier } = await makePair(server);
  const live = createLiveSocket(server.url, courier.token);
  const [states, cards] = [[], []];
  live.on('job:listed', (card) => cards.push(card));
  onTestFinished(live.open((state) => states.push(state)));
  await expect.poll(() => states).toEqual(['connected']);

  hub().local.disconnectSockets(true);
  await expect.poll(() => states).toEqual(['connected', 'dropped', 'connected']);
  const { id } = await placeOrder(orderer);
  await expect.poll(() => cards).toMatchObject([{ id }]);

  clock.advance(WINDOWS.session);
  hub().local.disconnectSockets(true);
  await expect.poll(() => states.at(-1)).toBe('signed_out');
});
