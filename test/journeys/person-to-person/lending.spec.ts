import { expect, pickUp, shot, test } from '../../browser';
import { button, card, choice, openOrder, startRequest, submitOrder, textbox } from '../../browser/orderer';
import { favorAt } from '../../support/handoffs';
import { chooseSpot, codeBoxes, codeOn, custody, endRow, ITEM, shotAt } from './steps';

test('Sam lends a charger with a code of their own, then has it sent back', async ({ server, open }) => {
  const { orderer, courier, order, id, moves } = await favorAt('accepted', server, { ordererIs: 'sender' });
  const sam = await open(orderer);
  await openOrder(sam, ITEM);
  await shot(sam, 'p2p-order-own-code');

  await choice(sam, 'In 5 min').click();
  await textbox(sam, 'Where to find you').fill('Red jacket');
  await button(sam, 'Send').click();
  await expect(card(sam, 'Tell Riley')).toContainText(/You said you will be there at .+: “Red jacket”/);
  await shotAt(card(sam, 'Tell Riley'), 'p2p-order-own-answer');
  const [{ presence }] = (await courier.call('getJob', { id })).handoffs;
  expect(presence).toMatchObject({ inMinutes: 5, note: 'Red jacket' });

  await pickUp(courier, order, { proof: { code: await codeOn(sam) } });
  await expect(custody(sam)).toContainText('You handed it to Riley');
  await expect(codeBoxes(sam)).toBeHidden();
  await moves.delivered();

  await button(sam, 'Send it back').click();
  await expect(button(sam, 'Place order')).toBeVisible();
  await shot(sam, 'p2p-send-back-checkout');
  await submitOrder(sam);
  await expect(custody(sam)).toContainText(/With Alex.*hands it to you/);
  expect((await orderer.call('listOrders', { scope: 'active' })).items).toMatchObject([
    {
      ordererIs: 'recipient',
      senderName: 'Alex Kim',
      senderPhone: order.recipientPhone,
      recipientName: 'Sam Rivera',
      pickup: order.dropoff,
      dropoff: order.pickup,
      description: order.description,
      useCodes: true,
    },
  ]);
});

test('a recent person is one tap away, and changes ends with the orderer', async ({ server, open }) => {
  const sam = await open((await favorAt('delivered', server)).orderer);
  await startRequest(sam, 'Person to person');
  await endRow(sam, 'Pick up from').click();
  await chooseSpot(sam, 'Maple Hall', '214');
  await expect(button(sam, /^Choose (Jordan Lee|Alex Kim)$/)).toHaveCount(2);
  await shot(sam, 'p2p-request-recent');

  await button(sam, 'Choose Alex Kim').click();
  await expect(endRow(sam, 'Hand to')).toContainText('Alex Kim · Physics, Lab B-12');
  await sam.getByRole('tab', { name: 'I’m receiving' }).click();
  await expect(endRow(sam, 'Hand to')).toContainText('You · Maple Hall, room 214');

  await sam.reload();
  await startRequest(sam, 'Person to person');
  await expect(endRow(sam, 'Pick up from')).toContainText('Alex Kim · Physics, Lab B-12');
  await endRow(sam, 'Pick up from').click();
  await expect(textbox(sam, 'Phone')).toHaveValue('(202) 555-0122');
});
