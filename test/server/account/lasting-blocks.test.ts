import { DAY } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { sql, User } from '../../../mobile/backend/src/models';
import { accept, makePair, orderAt, placeOrder } from '../../support';
import { answerTo, openJobIds, wait } from '../../support/steps';
import { useServer } from '../../support/useServer';
import { changeEmail, findInDatabase, newAddress, signUp } from './helpers';

const server = useServer();

const blocksOf = async (person) => (await person.call('listBlocks')).items;
const marksOf = ({ id }) => sql('SELECT 1 FROM address_marks WHERE user_id = $1', id);

async function blockedOrderer() {
  const pair = await makePair(server);
  const { id } = await orderAt('delivered', pair.orderer, pair.courier);
  await pair.courier.call('blockPerson', { id });
  await server.drain();
  return pair;
}

/** Signs up with the person's first address, and places an order on their campus. */
async function orderAfresh({ email, campus }) {
  const { id, call } = await signUp(server, email);
  await call('chooseCampus', { campusId: campus.id });
  const token = server.sandbox.issueToken({ kind: 'card', customer: id });
  await call('savePaymentMethod', { kind: 'card', token });
  return placeOrder({ campus, call });
}

test('signing up again, however often, sheds no block, and the blocker can still lift it', async () => {
  const { orderer, courier } = await blockedOrderer();
  await orderer.call('deleteMe');
  await wait(server, 20 * DAY);
  await (await signUp(server, orderer.email.replace('@', '+new@'))).call('deleteMe');
  const order = await orderAfresh(orderer);

  expect(await openJobIds(courier)).toEqual([]);
  expect(await answerTo(accept(courier, order))).toBe('job_unavailable');
  const blocks = await blocksOf(courier);
  expect(blocks).toHaveLength(1);
  await courier.call('unblock', { id: blocks[0].id });
  await server.drain();
  expect(await answerTo(accept(courier, order))).toBe('ok');
  expect(await marksOf(orderer)).toEqual([]);
});

test.each(['kept', 'deleted'])(
  'nor does moving the account to another address, where it is %s, and no refusal gives the block away',
  async (fate) => {
    const { orderer, courier } = await blockedOrderer();
    await changeEmail(server, orderer, newAddress());
    if (fate === 'deleted') await orderer.call('deleteMe');
    expect(await answerTo(accept(courier, await orderAfresh(orderer)))).toBe('job_unavailable');
  },
);

test('a courier who is blocked just after signing up again is blocked in the new account', async () => {
  const { orderer, courier } = await makePair(server);
  const { id } = await orderAt('delivered', orderer, courier);
  await courier.call('deleteMe');
  await signUp(server, courier.email);
  await orderer.call('blockPerson', { id });
  await server.drain();
  expect(await blocksOf(orderer)).toMatchObject([{ firstName: 'Maya' }]);
});

test('a block keeps only the keyed hash of a deleted account, and only until the blocker leaves too', async () => {
  const { orderer, courier } = await blockedOrderer();
  const { card } = await User.findByPk(orderer.id);
  await orderer.call('deleteMe');
  expect(await findInDatabase([orderer.email, card.token])).toEqual([]);
  expect(await marksOf(orderer)).toHaveLength(1);

  await courier.call('deleteMe');
  await server.drain();
  expect(await marksOf(orderer)).toEqual([]);
});
