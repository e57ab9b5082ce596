import {
  admin,
  attachPhoto,
  expect,
  makeCampus,
  makeUser,
  openTab,
  OPERATOR_EMAIL,
  placeOrder,
  restart,
  saveOnProviderPage,
  shot,
  test,
  untilStored,
} from '../../browser';
import { button, enterMailedCode, fillSignUp, heading, mailedCode, textbox } from '../../browser/account';
import { collegeRows, giveStudentId, pickCollege, searchFor } from '../../browser/applicant';
import { acceptJob, jobCards } from '../../browser/courier';
import { User } from '../../../mobile/backend/src/models';

test('from the first screen to the first accepted job', async ({ server, open }) => {
  const minnesota = (name, city, domain, size, active) =>
    makeCampus({ name, city, state: 'MN', domains: [domain], size, active });
  await minnesota('University of Minnesota-Twin Cities', 'Minneapolis', 'umn.edu', 5, true);
  await minnesota('Minnesota State University-Mankato', 'Mankato', 'mnsu.edu', 4, false);
  await minnesota('University of Minnesota-Morris', 'Morris', 'morris.umn.edu', 2, false);
  const duluth = await minnesota('University of Minnesota-Duluth', 'Duluth', 'd.umn.edu', 3, true);
  await placeOrder(await makeUser(server, duluth));
  const email = 'riley@d.umn.edu';
  const page = await open();

  await test.step('find the college before having an account', async () => {
    await button(page, 'Earn as a courier').click();
    await expect(collegeRows(page, 'Open now').first()).toBeVisible();
    await shot(page, 'college-start');
    await searchFor(page, 'minnesota');
    await expect(collegeRows(page)).toHaveCount(4);
    await expect(collegeRows(page).first()).toHaveText(/Twin Cities.*Minneapolis, MN · umn\.edu.*Open/);
    await shot(page, 'college-results');
    await pickCollege(page, 'dulth minesota');
    await expect(page.getByText('$3.20 to $4.00')).toBeVisible();
    await expect(page.getByText('Your d.umn.edu email')).toBeVisible();
    await shot(page, 'courier-what-to-expect');
  });

  await test.step('sign up, and arrive in the application', async () => {
    await button(page, 'Become a courier').click();
    await fillSignUp(page, { email, name: 'Riley Chen' });
    await enterMailedCode(page, server, email);
    await expect(heading(page, 'Who’s delivering?')).toBeVisible();
    await expect(textbox(page, 'Full name')).toHaveValue('Riley Chen');
  });

  await test.step('apply', async () => {
    await shot(page, 'apply-you');
    await attachPhoto(button(page, 'Add a profile photo'));
    await expect(button(page, 'Change your profile photo')).toBeEnabled();
    await button(page, 'Continue').click();
    await expect(page.getByText(/student visa/)).toBeVisible();
    await shot(page, 'apply-student');
    await giveStudentId(page, '5512-0934');
    await expect(page.getByText('Step 3 of 4')).toBeVisible();
    await shot(page, 'apply-payout');
    await button(page, 'Add payout account').click();
    await saveOnProviderPage(page, 'works');
    await expect(button(page, /Student ID number.*Ending 0934/)).toBeVisible();
    await shot(page, 'apply-review');
    await button(page, 'Send application').click();
    await expect(heading(page, 'Awaiting approval')).toBeVisible();
    await server.inbox.waitFor(OPERATOR_EMAIL, /riley@d\.umn\.edu/);
  });

  await test.step('be approved, read how it works once, and accept', async () => {
    await admin('couriers', 'approve', email);
    await expect(heading(page, 'You’re approved')).toBeVisible();
    await server.inbox.waitFor(email, /Open jobs are waiting/);
    await shot(page, 'courier-how-it-works');
    await button(page, 'See open jobs').click();
    await expect(jobCards(page)).toHaveCount(1);
    await untilStored(page, '"courierIntroSeen":true');
    await restart(page);
    await openTab(page, 'Courier');
    await acceptJob(page);
  });
});

test('the app closes before the code is entered: signing in finishes the sign-up', async ({
  server,
  open,
}) => {
  const campus = await makeCampus();
  const email = `kim@${campus.domains[0]}`;
  const page = await open();
  await button(page, 'Earn as a courier').click();
  await pickCollege(page, email);
  await button(page, 'Become a courier').click();
  await fillSignUp(page, { email, name: 'Kim Osei' });
  await mailedCode(server, email);

  await restart(page);
  await button(page, 'Sign in').click();
  expect(await User.count({ where: { email } })).toBe(0);
  await textbox(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await enterMailedCode(page, server, email);

  await expect(heading(page, 'Who’s delivering?')).toBeVisible();
  expect(await User.findAll({ where: { email }, raw: true })).toMatchObject([
    { name: 'Kim Osei', campusId: campus.id },
  ]);
});
