import { WINDOWS } from '@quadhop/contract';
import { expect, shot, test } from '../../browser';
import { markDelivered } from '../../browser/courier';
import { button, card, choice } from '../../browser/orderer';
import { favorAt } from '../../support/handoffs';
import { codeBoxes, codeOn, custody, glanceAt, headline, openBoth, openLink, shotAt } from './steps';

test('the recipient is absent, so it goes back for a fresh code', async ({
  server,
  open,
  context,
  advanceClock,
}) => {
  const favor = await favorAt('picked_up', server);
  const { sam, riley } = await openBoth(open, favor);
  const jordan = await openLink(context, favor.sender.linkUrl);
  await expect(headline(jordan)).toHaveText('On its way to Alex');
  await expect(codeBoxes(jordan)).toBeHidden();

  await button(riley, 'Nobody is here').click();
  await expect(custody(sam)).toContainText('Riley waits for Alex, then brings it back');
  await shot(sam, 'p2p-order-waiting');
  const alex = await openLink(context, favor.recipient.linkUrl);
  await expect(headline(alex)).toHaveText('Your courier is waiting');
  await shot(alex, 'link-waiting');

  await advanceClock(WINDOWS.nobodyThere);
  await choice(riley, 'Bring it back').click();
  await glanceAt(jordan);
  await expect(headline(jordan)).toHaveText('Coming back to you');
  await shot(jordan, 'link-coming-back');
  await button(jordan, 'Send').click();
  for (const page of [sam, riley])
    await expect(page.getByText('Jordan is there and waiting').last()).toBeVisible();
  await shot(riley, 'p2p-job-return');
  await markDelivered(riley, { code: await codeOn(jordan) });

  await expect(custody(sam)).toContainText(
    /With Jordan.*Riley brought it back to Jordan.*· confirmed by code/,
  );
  await expect(button(sam, 'Send it back')).toBeHidden();
  await shotAt(custody(sam), 'p2p-order-returned');
  await glanceAt(alex);
  await expect(headline(alex)).toHaveText('Returned');
  await shot(alex, 'link-returned');
});

test('the sender is absent, so the job is given back and cancelled for free', async ({
  server,
  open,
  context,
}) => {
  const favor = await favorAt('accepted', server);
  const { sam, riley } = await openBoth(open, favor);

  await button(riley, 'Give this job back').click();
  await choice(riley, 'The sender isn’t here').click();
  await button(riley, 'Give it back').click();
  await expect(custody(sam)).toContainText(/With Jordan.*A courier could not find Jordan/);
  await shot(sam, 'p2p-order-sender-absent');
  const jordan = await openLink(context, favor.sender.linkUrl);
  await expect(jordan.getByText('A courier could not find you')).toBeVisible();
  await shot(jordan, 'link-on-hold');

  await button(sam, 'Cancel order').click();
  await button(sam, 'Cancel for free').click();
  await expect(card(sam, 'Status')).toContainText('You were not charged');
  await server.drain();
  expect(server.sandbox.ledger.order(favor.id)).toMatchObject({ captured: 0, openHolds: 0 });
  await glanceAt(jordan);
  await expect(headline(jordan)).toHaveText('Cancelled');
  await shot(jordan, 'link-cancelled');
});
