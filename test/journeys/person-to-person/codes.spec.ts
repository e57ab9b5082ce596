import { expect, goOffline, goOnline, shot, test } from '../../browser';
import { markDelivered, markPickedUp, tapDelivered, tapPickedUp } from '../../browser/courier';
import { alert, button, card, choice, textbox } from '../../browser/orderer';
import { favorAt } from '../../support/handoffs';
import { wrongFor } from '../../support/steps';
import { custody, openBoth, openLink, shotAt } from './steps';

test('a wrong code is corrected, and after five the courier goes on with a reason', async ({
  server,
  open,
}) => {
  const favor = await favorAt('accepted', server);
  const { sam, riley } = await openBoth(open, favor);

  await tapPickedUp(riley, { code: wrongFor(favor.sender.code) });
  await expect(alert(riley, 'That code is not right')).toBeVisible();
  await expect(riley.getByText('4 tries left')).toBeVisible();
  await expect(custody(sam)).toContainText('With Jordan');
  await shot(riley, 'p2p-job-wrong-code');
  await markPickedUp(riley, { code: favor.sender.code });

  for (const [index, left] of ['4 tries', '3 tries', '2 tries', '1 try', 'No tries'].entries()) {
    await tapDelivered(riley, {
      code: wrongFor(favor.recipient.code, index + 1),
      photo: index ? '' : 'teal',
    });
    await expect(riley.getByText(`${left} left`)).toBeVisible();
  }
  await expect(textbox(riley, 'Hand-off code')).toBeHidden();
  await shot(riley, 'p2p-job-code-locked');
  await choice(riley, 'Their code did not work').click();
  await markDelivered(riley, { photo: '' });
  await expect(custody(sam)).toContainText(
    /· confirmed by code.*not confirmed by code.*Their code did not work/,
  );
});

test('without a code the courier gives a reason, and everyone is told the truth', async ({
  server,
  open,
  context,
}) => {
  const favor = await favorAt('picked_up', server);
  const { sam, riley } = await openBoth(open, favor);

  await tapDelivered(riley);
  await expect(alert(riley, 'Enter the code, or say why there is none')).toBeVisible();
  await button(riley, 'No code?').click();
  await choice(riley, 'Someone else came for them').click();
  await shot(riley, 'p2p-job-no-code');
  await markDelivered(riley, { photo: '' });

  await expect(custody(sam)).toContainText(/handed it to someone else.*Someone else came for them/);
  await shotAt(custody(sam), 'p2p-order-no-code');
  expect((await server.inbox.waitFor(favor.orderer.email, /Riley gave/)).subject).toContain(
    'without its code',
  );
  const alex = await openLink(context, favor.recipient.linkUrl);
  await expect(alex.getByText('Riley handed it to someone else')).toHaveCount(2);
  await shot(alex, 'link-someone-else');
});

test('a wrong code entered offline is caught at sync, and the rest of the job is kept', async ({
  server,
  open,
}) => {
  const favor = await favorAt('accepted', server);
  const { sam, riley } = await openBoth(open, favor);

  await goOffline(riley);
  await markPickedUp(riley, { code: wrongFor(favor.sender.code), photo: 'red' });
  await tapDelivered(riley, { code: favor.recipient.code, photo: 'blue' });
  await button(riley, 'Back to My Jobs').click();

  await goOnline(riley);
  const question = riley.getByRole('alertdialog');
  await expect(question).toContainText('That code is not right');
  await button(question, 'Open job').click();
  await expect(textbox(riley, 'Hand-off code')).toHaveValue(wrongFor(favor.sender.code));
  await expect(riley.getByText('4 tries left')).toBeVisible();
  await expect(button(riley, 'No code?')).toBeVisible();
  await expect(custody(sam)).toContainText('With Jordan');
  await shot(riley, 'p2p-job-offline-wrong-code');

  await tapPickedUp(riley, { code: favor.sender.code });
  await expect(card(riley, 'Your pay')).toBeVisible();
  await expect(custody(sam).getByText('· confirmed by code')).toHaveCount(2);
  await expect(button(custody(sam), /^Enlarge/)).toHaveCount(2);
});
