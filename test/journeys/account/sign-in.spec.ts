import { DAY, MINUTE } from '@quadhop/contract';
import { User } from '../../../mobile/backend/src/models';
import { expect, goOffline, goOnline, makeCampus, makeUser, restart, shot, test } from '../../browser';
import { button, enterMailedCode, fillSignUp, heading, mailedCode, textbox } from '../../browser/account';

const PASSWORD = 'correct horse battery';
const homeTab = (page) => page.getByRole('tab', { name: 'Home' });

async function startSignIn(page, email) {
  await button(page, 'Sign in').click();
  await textbox(page, 'Email').fill(email);
}

test('a student signs up, mends their mistakes and proves their mailbox', async ({
  server,
  open,
  advanceClock,
}) => {
  const email = `maya.okafor-featherstonehaugh@${(await makeCampus()).domains[0]}`;
  const page = await open();
  await expect(button(page, 'Earn as a courier')).toBeVisible();
  await shot(page, 'welcome');
  await button(page, 'Sign up').click();
  await shot(page, 'sign-up');

  await textbox(page, 'Phone').fill('555');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([
    /name/,
    /email/,
    /full phone number/,
    /Accept the terms/,
  ]);
  await expect(textbox(page, 'Phone')).toHaveValue('555');
  await shot(page, 'sign-up-errors');
  await button(page, 'Terms of use').click();
  expect(await page.evaluate(() => window.quadhop.handOffs)).toEqual([
    { kind: 'web', detail: `${server.url}/terms` },
  ]);

  await fillSignUp(page, { email: 'typo@example.com', password: PASSWORD });
  await expect(heading(page, 'Enter your code')).toBeVisible();
  await button(page, 'Back').click();
  await textbox(page, 'Email').fill(email);
  await button(page, 'Create account').click();
  const code = await mailedCode(server, email);
  await shot(page, 'sign-in-code');
  await textbox(page, 'Code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await shot(page, 'sign-in-code-wrong');

  await advanceClock(MINUTE);
  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterMailedCode(page, server, email);
  await expect(page.getByRole('searchbox')).toBeVisible();
  expect((await server.call('signIn', { email, password: PASSWORD })).me).toMatchObject({
    name: 'Maya Okafor',
    phone: '+12025550177',
  });
});

test('the app closes before the code: signing in offers it again, and makes one account', async ({
  server,
  open,
}) => {
  const email = `maya@${(await makeCampus()).domains[0]}`;
  const page = await open();
  await button(page, 'Sign up').click();
  await fillSignUp(page, { email, password: PASSWORD });
  await mailedCode(server, email);
  await restart(page);

  await startSignIn(page, email);
  await textbox(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('ask for a code');
  await shot(page, 'sign-in-refused');
  await button(page, 'Email me a code').click();
  await enterMailedCode(page, server, email);
  await expect(page.getByRole('searchbox')).toBeVisible();
  expect(await User.findAll({ where: { email }, raw: true })).toMatchObject([{ name: 'Maya Okafor' }]);
});

test('someone with no account who asks for a code goes on to make one, however slowly', async ({
  server,
  open,
  advanceClock,
}) => {
  const email = `noor@${(await makeCampus()).domains[0]}`;
  const page = await open();
  await startSignIn(page, email);
  await button(page, 'Email me a code').click();
  await enterMailedCode(page, server, email);
  await textbox(page, 'Full name').fill('Noor Haddad');
  await textbox(page, 'Phone').fill('202.555.0166');
  await page.getByRole('checkbox').click();
  await shot(page, 'sign-up-finish');

  await advanceClock(11 * MINUTE);
  await button(page, 'Create account').click();
  await enterMailedCode(page, server, email);
  await expect(page.getByRole('searchbox')).toBeVisible();
  expect(await User.count({ where: { email, name: 'Noor Haddad' } })).toBe(1);
});

test('a member signs in by password once back online, and by code when that expires', async ({
  server,
  open,
  advanceClock,
}) => {
  const { email, call } = await makeUser(server, await makeCampus());
  await call('changePassword', { password: PASSWORD });
  const page = await open();
  await startSignIn(page, email);
  await shot(page, 'sign-in');
  await textbox(page, 'Password').fill(PASSWORD);
  await goOffline(page);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('couldn’t reach Quadhop');
  await shot(page, 'sign-in-offline');
  await goOnline(page);
  await textbox(page, 'Password').press('Enter');
  await expect(homeTab(page)).toBeVisible();

  await goOffline(page);
  await advanceClock(30 * DAY);
  await goOnline(page);
  await expect(page.getByText('Your sign-in expired')).toBeVisible();
  await shot(page, 'sign-in-expired');
  await textbox(page, 'Email').fill(email.toUpperCase());
  await button(page, 'Email me a code').click();
  await enterMailedCode(page, server, email);
  await expect(homeTab(page)).toBeVisible();
});

test('resetting a password signs the other phone out', async ({ server, open }) => {
  const sam = await makeUser(server, await makeCampus());
  const otherPhone = await open(sam);
  await expect(homeTab(otherPhone)).toBeVisible();
  const page = await open();
  await startSignIn(page, sam.email);
  await button(page, 'Forgot password?').click();
  await textbox(page, 'New password').fill(PASSWORD);
  await shot(page, 'password-reset');
  await button(page, 'Send code').click();
  await enterMailedCode(page, server, sam.email);

  await expect(homeTab(page)).toBeVisible();
  await expect(heading(otherPhone, 'Sign in')).toBeVisible();
  expect((await server.call('signIn', { email: sam.email, password: PASSWORD })).me.id).toBe(sam.id);
});
