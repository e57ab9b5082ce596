import { MINUTE } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { BETWEEN_FRIENDS, clock, deliver, key, makePair, orderAt } from '../../support';
import { answerTo, mailSubjects, reread } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();
const nobodyThere = (courier, { id }) => courier.call('reportNobodyThere', { id, key: key() });

test.each([
  ['food', {}, 'left', 'returned', 'Your order was left at the drop-off'],
  ['food to be brought back', { ifAbsent: 'return' }, 'returned', 'left', 'Your order was brought back'],
  [
    'a friend’s item',
    { ...BETWEEN_FRIENDS, useCodes: false },
    'returned',
    'left',
    'Your order was brought back',
  ],
])(
  'after five minutes, %s ends as the orderer chose, at no extra charge',
  async (_what, fields, outcome, other, subject) => {
    const { orderer, courier } = await makePair(server);
    const order = await orderAt('picked_up', orderer, courier, fields);
    expect(await answerTo(deliver(courier, order, { outcome }))).toBe('still_waiting');

    await nobodyThere(courier, order);
    clock.advance(4 * MINUTE);
    await nobodyThere(courier, order);
    expect(await answerTo(deliver(courier, order, { outcome }))).toBe('still_waiting');
    clock.advance(MINUTE);
    expect(await answerTo(deliver(courier, order, { outcome: other }))).toBe('invalid');
    await deliver(courier, order, { outcome });
    await server.drain();

    expect(await reread(orderer, order)).toMatchObject({ status: 'delivered', outcome });
    expect((await courier.call('listEarnings')).items).toMatchObject([{ outcome }]);
    expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 400, paidOut: 320 });
    expect(mailSubjects(server, orderer)).toEqual(['Riley is waiting at the drop-off', subject]);
  },
);

test('someone who turns up during the wait is handed the order', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('picked_up', orderer, courier);
  await nobodyThere(courier, order);
  expect(await deliver(courier, order)).toMatchObject({ outcome: 'handed_over' });
});

test('the wait cannot start before pickup', async () => {
  const { orderer, courier } = await makePair(server);
  expect(await answerTo(nobodyThere(courier, await orderAt('accepted', orderer, courier)))).toBe(
    'wrong_status',
  );
});
