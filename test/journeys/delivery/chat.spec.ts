import { Message } from '../../../mobile/backend/src/models';
import {
  deliver,
  expect,
  goOffline,
  goOnline,
  key,
  makePair,
  orderAt,
  restart,
  shot,
  test,
} from '../../browser';
import { openNextStop } from '../../browser/courier';
import { alert, button, goBack, openOrder, textbox } from '../../browser/orderer';

const bubbles = (page) => page.getByRole('article');
const bubble = (page, name) => page.getByRole('article', { name, exact: true });

async function tapFiveTimes(target) {
  await expect(target).toBeEnabled();
  await target.evaluate((element) => [1, 2, 3, 4, 5].forEach(() => element.click()));
}

async function openChat(page) {
  await openOrder(page);
  await button(page, /^Chat/).click();
}

async function write(page, text) {
  await textbox(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

test('both sides chat live, with unread counts, until the order ends', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('picked_up', orderer, courier);
  const [page, courierPage] = await Promise.all([open(orderer), open(courier)]);
  await openNextStop(courierPage);
  await button(courierPage, /^Chat/).click();
  await expect(courierPage.getByRole('heading', { name: 'No messages yet' })).toBeVisible();
  await shot(courierPage, 'chat-empty');
  await button(courierPage, 'On my way').click();
  await write(courierPage, 'Front door or <b>side</b> door?');

  await expect(button(page, /^Veggie wrap/)).toContainText('2 new messages');
  await expect(button(page, /^Inbox, \d+ unread/)).toBeVisible();
  await shot(page, 'home-active');
  await openOrder(page);
  await button(page, 'Chat, 2 unread').click();
  await expect(bubble(page, 'Received: Front door or <b>side</b> door?')).toBeVisible();
  await write(page, 'Side door, by the bike racks. I’ll come down when you’re close.');
  await expect(bubble(courierPage, /^Received: Side door/)).toBeInViewport();
  await shot(page, 'chat');
  await goBack(page);
  await button(page, 'Chat').click();

  await deliver(courier, order);
  await expect(courierPage.getByRole('heading', { name: 'This chat has ended' })).toBeVisible();
  await expect(textbox(page, 'Message')).toBeHidden();
  await expect(bubbles(page)).toHaveCount(3);
});

test('spaces and 1,001 characters are refused, and five taps send one message', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  const { id } = await orderAt('accepted', orderer, courier);
  const page = await open(orderer);
  await openChat(page);

  await textbox(page, 'Message').fill('   ');
  await expect(button(page, 'Send')).toBeDisabled();
  await textbox(page, 'Message').fill('a'.repeat(1001));
  await expect(alert(page, 'Use at most 1000 characters')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await textbox(page, 'Message').fill('Extra napkins, please');
  await tapFiveTimes(button(page, 'Send'));
  await tapFiveTimes(button(page, 'Thank you!'));
  await expect(bubbles(page)).toHaveCount(2);
  await expect(page.getByText('Sending…')).toHaveCount(0);
  const { items } = await courier.call('listMessages', { id });
  expect(items.map(({ body }) => body)).toEqual(['Thank you!', 'Extra napkins, please']);
});

test('a failed message survives a restart, and its retry sends it once', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  const { id } = await orderAt('accepted', orderer, courier);
  const page = await open(orderer);
  await openChat(page);
  await expect(page.getByRole('heading', { name: 'No messages yet' })).toBeVisible();

  await goOffline(page);
  await write(page, 'I’m in the basement');
  await expect(alert(page, 'Not sent')).toBeVisible();
  await shot(page, 'chat-failed');
  await goOnline(page);
  await restart(page);
  await openChat(page);
  await tapFiveTimes(button(page, 'Retry'));

  await expect(page.getByText(/Not sent|Sending…/)).toHaveCount(0);
  await expect(bubbles(page)).toHaveCount(1);
  expect((await courier.call('listMessages', { id })).items).toHaveLength(1);
});

test('a chat of 1,000 messages opens at the newest, pages back, and draws only a few', async ({
  server,
  open,
}) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier);
  const people = [orderer.id, courier.id];
  await Message.bulkCreate(
    Array.from({ length: 1000 }, (_, index) => ({
      id: key(),
      orderId: order.id,
      senderId: people[index % 2],
      recipientId: people[1 - (index % 2)],
      body: `Message ${index + 1}`,
    })),
  );
  const page = await open(orderer);
  await openChat(page);
  await expect(bubble(page, 'Received: Message 1000')).toBeInViewport();

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2500);
    await expect(bubble(page, 'Sent: Message 1')).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [150], timeout: 60_000 });
  expect(await bubbles(page).count()).toBeLessThan(100);

  await write(page, 'Back to the present');
  await expect(bubble(page, 'Sent: Back to the present')).toBeInViewport();
});

test('a half-written message outlasts a look at the order', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  await orderAt('accepted', orderer, courier);
  const page = await open(orderer);
  const leaveAndReturn = () => goBack(page).then(() => button(page, /^Chat/).click());
  await openChat(page);
  await textbox(page, 'Message').fill('I am on the steps');
  await leaveAndReturn();
  await button(page, 'Send').click();
  await leaveAndReturn();
  await expect(bubbles(page)).toContainText(['I am on the steps']);
  await expect(textbox(page, 'Message')).toHaveValue('');
});
