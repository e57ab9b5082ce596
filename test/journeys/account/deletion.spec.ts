import { deliver, expect, makePair, openTab, orderAt, shot, test } from '../../browser';
import { answerDialog, button, enterMailedCode, heading, textbox } from '../../browser/account';

test('deleting waits for the order under way, then leaves nothing on the phone', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('picked_up', orderer, courier);
  const page = await open(orderer);
  await openTab(page, 'Profile');
  await button(page, 'Delete account').click();
  await shot(page, 'deletion');
  await button(page, 'Delete my account').click();
  await shot(page, 'deletion-confirm');
  await answerDialog(page, 'Delete for good');
  await expect(page.getByRole('alert')).toContainText('Finish or cancel your active orders');
  await shot(page, 'deletion-blocked');

  await deliver(courier, order);
  await button(page, 'Delete my account').click();
  await answerDialog(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await shot(page, 'welcome-deleted');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify([localStorage, sessionStorage])))
    .not.toMatch(new RegExp(`Rivera|Room 214|${orderer.token}`));

  const couriersPhone = await open(courier);
  await openTab(couriersPhone, 'Earnings');
  await expect(couriersPhone.getByText('$3.20', { exact: true }).first()).toBeVisible();
});

test('someone without the app reads our pages and deletes their account on the web', async ({
  server,
  page,
}) => {
  const { orderer } = await makePair(server);
  await page.goto(`${server.url}/delete-account`);
  for (const [name, title] of Object.entries({
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    contact: 'Contact us',
    deletion: 'Delete your account',
  })) {
    await page.getByRole('navigation').getByRole('link', { name: title }).click();
    await expect(heading(page, title)).toBeVisible();
    await shot(page, `web-${name}`);
  }

  await textbox(page, 'Your account’s email').fill(orderer.email);
  await button(page, 'Email me a code').click();
  await textbox(page, 'Code').fill('12');
  await button(page, 'Delete my account for good').click();
  await expect(page.getByRole('alert')).toHaveText('Enter the 6 digits');
  await shot(page, 'web-deletion-code');
  await enterMailedCode(page, server, orderer.email);
  await button(page, 'Delete my account for good').click();
  await expect(heading(page, 'Your account has been deleted')).toBeVisible();
  await expect(orderer.call('getMe')).rejects.toThrow('Sign in');
});
