import type { Args, Party } from '@quadhop/contract';
import { accept, BETWEEN_FRIENDS, deliver, key, pickUp, placeOrder } from './orders';
import { makePair } from './people';
import type { TestServer } from './server';

/** Sam has Riley carry Jordan's charger to Alex, with codes, as far as `status`. */
export async function favorAt(
  status: 'open' | 'accepted' | 'picked_up' | 'delivered',
  server: TestServer,
  fields: Partial<Args<'createOrder'>> = {},
) {
  const { campus, orderer, courier } = await makePair(server);
  const order = await placeOrder(orderer, {
    ...BETWEEN_FRIENDS,
    pickup: { placeId: campus.library.id, detail: '2nd floor' },
    dropoff: { placeId: campus.lab.id, detail: 'Lab B-12' },
    ...fields,
  });
  const { id } = order;
  const read = () => orderer.call('getOrder', { id });
  /** That person's link and code as they are now. */
  const end = async (party: Party) => (await read()).handoffs.find((handoff) => handoff.party === party);
  const [sender, recipient] = [await end('sender'), await end('recipient')];

  const moves = {
    accepted: () => accept(courier, order),
    picked_up: () => pickUp(courier, order, { proof: { code: sender.code } }),
    delivered: () => deliver(courier, order, { proof: { code: recipient.code } }),
  };
  for (const move of Object.values(moves).slice(0, Object.keys(moves).indexOf(status) + 1)) await move();

  const nobodyThere = () => courier.call('reportNobodyThere', { id, key: key() });
  return { campus, orderer, courier, order, id, sender, recipient, read, end, moves, nobodyThere };
}
