import { expect, shot, test } from '../../browser';
import { alert, button, card, choice, openOrder, textbox } from '../../browser/orderer';
import { favorAt } from '../../support/handoffs';
import { codeOn, custody, glanceAt, headline, ITEM, lastSent, openBoth, openLink, shotAt } from './steps';

test.describe('with scripts off', () => {
  test.use({ javaScriptEnabled: false });

  test('a link is read, answered and refreshed, and asks nothing of any other server', async ({
    server,
    page,
  }) => {
    const { recipient, moves, end } = await favorAt('picked_up', server);
    const origins = new Set();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await page.goto(recipient.linkUrl);
    expect(await codeOn(page)).toBe(recipient.code);

    await choice(page, 'In 15 min').check();
    await page.getByLabel('Where to find you').fill('Café & <b>stairs</b>');
    await button(page, 'Send').click();
    await expect(page.getByText('“Café & <b>stairs</b>”')).toBeInViewport();
    expect((await end('recipient')).presence).toMatchObject({ inMinutes: 15, note: 'Café & <b>stairs</b>' });

    await moves.delivered();
    await page.getByRole('link', { name: 'Refresh' }).click();
    await expect(headline(page)).toHaveText('Delivered');
    expect([...origins]).toEqual([server.url]);
  });
});

test('a link without a signal says so, and keeps the note', async ({ server, context }) => {
  const alex = await openLink(context, (await favorAt('picked_up', server)).recipient.linkUrl);
  await context.setOffline(true);
  await glanceAt(alex);
  await alex.getByLabel('Where to find you').fill('By the stairs');
  await button(alex, 'Send').click();
  await expect(alex.getByText('This page can’t update')).toBeVisible();
  await expect(alert(alex, 'That was not sent')).toBeVisible();
  await shot(alex, 'link-offline');

  await context.setOffline(false);
  await button(alex, 'Send').click();
  await expect(alex.getByText('“By the stairs”')).toBeVisible();
  await expect(alex.getByText(/can’t update|was not sent/)).toBeHidden();
});

test('a replaced link goes blank in the hands of whoever has it', async ({ server, open, context }) => {
  const { orderer, recipient } = await favorAt('accepted', server);
  const stranger = await openLink(context, recipient.linkUrl);
  const sam = await open(orderer);
  await openOrder(sam, ITEM);

  await button(sam, 'More for Alex').click();
  await shot(sam, 'p2p-link-menu');
  await button(sam, 'Replace link').click();
  const question = sam.getByRole('alertdialog', { name: 'Replace Alex’s link?' });
  await shot(sam, 'p2p-link-replace');
  await button(question, 'Replace link').click();
  await button(sam, 'Share it').click();

  await glanceAt(stranger);
  await expect(headline(stranger)).toHaveText('This link has closed');
  await expect(stranger.locator('body')).not.toContainText(/Riley|Jordan|Physics|\d\s*\d\s*\d|\d:\d/);
  await shot(stranger, 'link-closed');
  const code = await codeOn(await openLink(context, (await lastSent(sam)).url));
  expect(code).not.toBe(recipient.code);
  await expect(card(sam, 'Alex')).toContainText(code);
});

test('a mistyped phone and room are corrected under way', async ({ server, open }) => {
  const favor = await favorAt('picked_up', server);
  const { sam, riley } = await openBoth(open, favor);

  await button(sam, 'More for Alex').click();
  await button(sam, 'Correct details').click();
  await textbox(sam, 'Phone').fill('(202) 555-0199');
  await textbox(sam, 'Room or meeting spot').fill('Lab B-21');
  await shot(sam, 'p2p-correct-contact');
  await button(sam, 'Save').click();
  await expect(sam.getByRole('alertdialog', { name: 'Alex has a new link' })).toBeVisible();
  await shot(sam, 'p2p-link-new');
  await button(sam, 'Share it').click();
  expect((await lastSent(sam)).url).toBe((await favor.end('recipient')).linkUrl);

  await expect(riley.getByText('Physics, Lab B-21').last()).toBeVisible();
  await button(riley, 'Call Alex').click();
  expect(await riley.evaluate(() => window.quadhop.handOffs)).toEqual([
    { kind: 'call', detail: '+12025550199' },
  ]);
});

test('the longest names fit the smallest phone', async ({ server, open, context }) => {
  const long = 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh';
  const favor = await favorAt('picked_up', server, {
    senderName: `Jo${long}`,
    recipientName: `Al${long}`,
    description: `${ITEM} ${'with the long braided cable and the travel adapter '.repeat(9)}`,
  });
  await favor.courier.call('updateMe', { name: `Ri${long}` });
  const { sam, riley } = await openBoth(open, favor);
  const alex = await openLink(context, favor.recipient.linkUrl);
  await shot(alex, 'link-long');
  await alex.getByLabel('Where to find you').fill(long);
  await button(alex, 'Send').click();
  await expect(card(sam, 'Status')).toContainText(`“${long}”`);

  await shotAt(alex.locator('form'), 'link-long-custody');
  await shot(riley, 'p2p-job-long');
  await shot(sam, 'p2p-order-long');
  await shotAt(custody(sam), 'p2p-order-long-custody');
  await shotAt(card(sam, 'Keep them posted'), 'p2p-order-long-links');
  for (const part of [
    alex.locator('html'),
    card(sam, 'Status'),
    custody(sam),
    card(sam, 'Keep them posted'),
  ]) {
    await part.page().setViewportSize({ width: 320, height: 568 });
    await expect.poll(() => part.evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
  }
});

test('the link that the courier needs next stays on top until it is opened', async ({
  server,
  open,
  context,
}) => {
  const { orderer, sender } = await favorAt('accepted', server, { ordererIs: 'recipient' });
  const sam = await open(orderer);
  await openOrder(sam, ITEM);
  await expect(button(sam, 'Share Jordan’s link')).toBeInViewport();
  await shot(sam, 'p2p-link-unopened');

  await glanceAt(await openLink(context, sender.linkUrl));
  await expect(button(sam, 'Share Jordan’s link')).not.toBeInViewport();
  await expect(card(sam, 'Your code')).toBeInViewport({ ratio: 1 });
});
