import {
  attachPhoto,
  deliver,
  expect,
  goOffline,
  goOnline,
  key,
  makeCampus,
  makeCourier,
  makePair,
  makeUser,
  openTab,
  orderAt,
  pickUp,
  saveOnProviderPage,
  shot,
  test,
} from '../../browser';
import { answerDialog, button, enterMailedCode, heading, textbox } from '../../browser/account';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff de la Santísima Trinidad';

test('a student edits their name, phone, photo and card, then signs out', async ({ server, open }) => {
  const campus = await makeCampus({
    name: 'Pennsylvania State University-Penn State Fayette, The Eberly Campus',
  });
  const sam = await makeUser(server, campus, { card: null });
  const page = await open(sam);
  await openTab(page, 'Profile');
  await shot(page, 'profile');

  await button(page, /Name and phone/).click();
  await textbox(page, 'Full name').fill(LONG_NAME);
  await textbox(page, 'Phone').fill('+44 20 7946 0123');
  await shot(page, 'profile-details');
  await button(page, 'Back').click();
  await answerDialog(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect(button(page, /Name and phone/)).toContainText('+44 20 7946 0123');

  await attachPhoto(button(page, 'Add a profile photo'), 'teal');
  await expect(button(page, 'Change your profile photo')).toBeEnabled();
  await button(page, /Payment card/).click();
  await saveOnProviderPage(page, 'works');
  await expect(button(page, /Payment card/)).toContainText('ending');
  await shot(page, 'profile-long-name');

  await button(page, /Payment card/).click();
  await answerDialog(page, 'Remove card');
  await button(page, 'Change your profile photo').click();
  await answerDialog(page, 'Remove photo');
  await expect.poll(() => sam.call('getMe')).toMatchObject({ name: LONG_NAME, card: null, photoUrl: null });

  await button(page, 'Delete account').scrollIntoViewIfNeeded();
  await shot(page, 'profile-end');
  await button(page, 'Sign out').click();
  await answerDialog(page, 'Sign out');
  await expect(button(page, 'Sign up')).toBeVisible();
  await expect.poll(() => sam.call('getMe').catch((error) => error.code)).toBe('signed_out');
});

test('a student changes their email, sets a password and replaces a forgotten one', async ({
  server,
  open,
}) => {
  const campus = await makeCampus();
  const email = `sam.rivera@${campus.domains[0]}`;
  const page = await open(await makeUser(server, campus));
  await openTab(page, 'Profile');

  await button(page, /Email/).click();
  await textbox(page, 'New email').fill(email);
  await shot(page, 'profile-email');
  await button(page, 'Send code').click();
  await enterMailedCode(page, server, email);
  await expect(button(page, /Email/)).toContainText(email);

  await button(page, /Password/).click();
  await textbox(page, 'New password').fill('soon forgotten');
  await button(page, 'Save password').click();
  await answerDialog(page, 'OK');

  await button(page, /Password/).click();
  await textbox(page, 'Current password').fill('a guess');
  await textbox(page, 'New password').fill('one to remember');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText('not your current password');
  await shot(page, 'password-change');
  await button(page, 'Forgot password?').click();
  await expect(heading(page, 'Reset password')).toBeVisible();
  await textbox(page, 'New password').fill('one to remember');
  await button(page, 'Send code').click();
  await enterMailedCode(page, server, email);
  await expect(heading(page, 'Profile')).toBeVisible();
  expect((await server.call('signIn', { email, password: 'one to remember' })).me.email).toBe(email);
});

test('a courier switches off and changes their payout account', async ({ server, open }) => {
  const riley = await makeCourier(server, await makeCampus(), {
    ratingSum: 58,
    ratingCount: 12,
    payoutAccount: 'payouts_fail',
  });
  const before = await riley.call('getMe');
  const page = await open(riley);
  await openTab(page, 'Profile');
  await shot(page, 'profile-courier');
  await page.getByRole('switch', { name: 'Courier mode' }).click();
  await expect.poll(() => riley.call('listOpenJobs').catch((error) => error.code)).toBe('off_duty');

  await button(page, /Payout account/).click();
  await saveOnProviderPage(page, 'works');
  await expect(button(page, /Payout account/)).not.toContainText(before.payoutAccount.last4);
  await button(page, 'Notifications').click();
  await expect(page.getByRole('switch')).toHaveCount(5);
  await shot(page, 'notification-settings');
});

test('a topic that is switched off raises no alert, and a switch that fails says so', async ({
  server,
  open,
}) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier);
  const page = await open(orderer);
  await openTab(page, 'Profile');
  await button(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'Orders and jobs' }).click();
  await expect.poll(() => orderer.call('getMe')).toMatchObject({ notificationSettings: { orders: false } });

  await pickUp(courier, order);
  await courier.call('sendMessage', { id: order.id, key: key(), body: 'On my way' });
  await expect
    .poll(() => page.evaluate(() => window.quadhop.push.shown))
    .toMatchObject([{ title: 'New message' }]);

  await goOffline(page);
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect(page.getByRole('alertdialog', { name: 'That was not saved' })).toBeVisible();
  await answerDialog(page, 'OK');
  await goOnline(page);
  await expect(page.getByRole('switch', { name: 'Messages' })).toBeChecked();
});

test('the inbox fills live, and a row opens its own order', async ({ server, open }) => {
  const campus = await makeCampus();
  const orderer = await makeUser(server, campus);
  const courier = await makeCourier(server, campus, { name: 'Oluwatobilobaoreoluwa-Alexandrina Chen' });
  const page = await open(orderer);
  await button(page, /Inbox/).click();
  await expect(heading(page, 'Nothing here yet')).toBeVisible();
  await shot(page, 'inbox-empty');

  const first = await orderAt('picked_up', orderer, courier, { description: 'Dumplings' });
  await orderAt('accepted', orderer, courier);
  await deliver(courier, first);
  await expect(button(page, /New$/)).toHaveCount(4);
  await shot(page, 'inbox-unread');
  await button(page, /Your order was delivered/).click();
  await expect(page.getByRole('radio', { name: '5 stars' })).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /our order/)).toHaveCount(4);
  await expect(button(page, /New$/)).toHaveCount(0);
  await shot(page, 'inbox-read');
});
