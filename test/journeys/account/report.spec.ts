import { expect, makePair, openTab, OPERATOR_EMAIL, orderAt, placeOrder, shot, test } from '../../browser';
import { answerDialog, button, heading, textbox } from '../../browser/account';

test('an orderer reports and blocks a courier, then lifts the block', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  await orderAt('delivered', orderer, courier);
  const page = await open(orderer);
  await button(page, /Inbox/).click();
  await button(page, /Your order was delivered/).click();
  await button(page, /Report/).click();
  await page.getByRole('radio', { name: 'The other person' }).click();
  await textbox(page, 'What happened?').fill('They shouted at my roommate.');
  await shot(page, 'report-person');

  await button(page, 'Block this person').click();
  await answerDialog(page, 'Block');
  await expect(page.getByText('You will not be matched again')).toBeVisible();
  await button(page, 'Send report').click();
  await expect(page.getByRole('alertdialog', { name: 'Report sent' })).toBeVisible();
  await shot(page, 'report-sent');
  await answerDialog(page, 'OK');
  expect((await server.inbox.waitFor(OPERATOR_EMAIL, /shouted at my roommate/)).text).toContain(
    courier.email,
  );
  await placeOrder(orderer);
  expect((await courier.call('listOpenJobs')).items).toEqual([]);

  await expect(heading(page, 'Report')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await button(page, 'Blocked people').click();
  await expect(button(page, 'Unblock Riley')).toBeVisible();
  await shot(page, 'blocked-people');
  await button(page, 'Unblock Riley').click();
  await answerDialog(page, 'Unblock');
  await expect(heading(page, 'You haven’t blocked anyone')).toBeVisible();
  await shot(page, 'blocked-nobody');
  expect((await courier.call('listOpenJobs')).items).toHaveLength(1);
});

test('a problem that concerns no order is reported from Profile', async ({ server, open }) => {
  const { courier } = await makePair(server);
  const page = await open(courier);
  await openTab(page, 'Profile');
  await button(page, 'Report a problem').click();
  await button(page, 'Send report').click();
  await expect(page.getByRole('alert')).toContainText('Say what happened');
  await textbox(page, 'What happened?').fill('The mail room has moved.');
  await shot(page, 'report-problem');
  await button(page, 'Send report').click();
  await answerDialog(page, 'OK');
  await expect(heading(page, 'Profile')).toBeVisible();
  expect((await server.inbox.waitFor(OPERATOR_EMAIL, /mail room has moved/)).text).toContain(courier.email);
});
