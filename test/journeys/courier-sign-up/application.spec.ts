import {
  admin,
  expect,
  goOffline,
  goOnline,
  makeCampus,
  makeUser,
  openTab,
  restart,
  saveOnProviderPage,
  shot,
  test,
  untilStored,
} from '../../browser';
import { answerDialog, button, heading, textbox } from '../../browser/account';
import { giveStudentId } from '../../browser/applicant';
import { makeApplicant } from '../../support/applicants';

const LONG = {
  campus: {
    name: 'Louisiana State University and Agricultural & Mechanical College-Shreveport Health Sciences Center',
    domains: ['students.healthsciences.shreveport-lsu.edu'],
  },
  name: 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Oyelaran de la Cruz',
};

test('the application keeps what was entered through refusals, going back and restarts', async ({
  server,
  open,
}) => {
  const campus = await makeCampus(LONG.campus);
  await makeApplicant(server, campus, { studentId: '700100200' });
  const page = await open(await makeUser(server, campus, { name: LONG.name, card: null }), {
    viewport: { width: 320, height: 568 },
  });
  async function resume(saved) {
    await untilStored(page, saved);
    await restart(page);
    await openTab(page, 'Courier');
    await expect(heading(page, 'Almost there')).toBeVisible();
    await shot(page, 'courier-almost-there');
    await button(page, 'Continue application').click();
  }

  await openTab(page, 'Courier');
  await shot(page, 'courier-not-applied');
  await button(page, 'Become a courier').click();
  await textbox(page, 'Phone').fill('555');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText(/full phone number/);
  await button(page, 'Back').click();
  await answerDialog(page, 'Keep going');
  await textbox(page, 'Phone').fill('202.555.0199');
  await button(page, 'Continue').click();
  await expect(page.getByText('Step 2 of 4')).toBeVisible();

  await resume('"phone":"+12025550199"');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText([/student ID card/, /Confirm this/]);
  await textbox(page, 'Student ID number').fill('700100200');
  await button(page, 'Continue').click();
  await expect(page.getByText('Confirm this to continue')).toBeInViewport();
  await giveStudentId(page, '700-100-200');
  await expect(page.getByRole('alert')).toHaveText(/already registered/);
  await shot(page, 'apply-student-taken');
  await button(page, 'Back').click();
  await expect(textbox(page, 'Phone')).toHaveValue('(202) 555-0199');
  await button(page, 'Continue').click();
  await expect(textbox(page, 'Student ID number')).toHaveValue('700-100-200');

  await goOffline(page);
  await giveStudentId(page, '700100201');
  await expect(page.getByRole('alert')).toHaveText(/couldn’t reach Quadhop/);
  await shot(page, 'apply-offline');
  await goOnline(page);
  await button(page, 'Continue').click();
  await expect(page.getByText('Step 3 of 4')).toBeVisible();

  await resume('"studentIdLast4":"0201"');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('700100201');
  await button(page, 'Add payout account').click();
  await saveOnProviderPage(page, 'works');
  await expect(heading(page, 'Check and send')).toBeVisible();
  await shot(page, 'apply-review-long');
  await button(page, 'Send application').click();
  await expect(heading(page, 'Awaiting approval')).toBeVisible();
  await shot(page, 'courier-awaiting-approval-long');
});

test('a rejection gives its reason, and a second application is approved', async ({ server, open }) => {
  const riley = await makeApplicant(server, await makeCampus());
  const page = await open(riley);
  await openTab(page, 'Courier');
  await expect(heading(page, 'Awaiting approval')).toBeVisible();

  const reason = 'The student ID number does not match your name.';
  await admin('couriers', 'reject', riley.email, '--reason', reason);
  await expect(page.getByText(reason)).toBeVisible();
  await server.inbox.waitFor(riley.email, /apply again/);
  await shot(page, 'courier-rejected');

  await button(page, 'Apply again').click();
  await button(page, 'Continue').click();
  await giveStudentId(page, '118204417');
  await button(page, 'Send application').click();
  await expect(heading(page, 'Awaiting approval')).toBeVisible();
  await expect(page.getByText(reason)).toBeHidden();

  await button(page, 'Edit application').click();
  await button(page, /Payout account/).click();
  await shot(page, 'apply-payout-saved');
  await admin('couriers', 'approve', riley.email);
  await expect(heading(page, 'You’re approved')).toBeVisible();
});

test('a pending application is edited, then withdrawn', async ({ server, open }) => {
  const riley = await makeApplicant(server, await makeCampus());
  const page = await open(riley);
  await openTab(page, 'Courier');
  await button(page, 'Edit application').click();
  await shot(page, 'apply-edit');
  for (const typed of ['900112233', '']) {
    await button(page, /Student ID number/).click();
    await giveStudentId(page, typed);
    await expect(button(page, /Ending 2233/)).toBeVisible();
  }
  await button(page, 'Done').click();
  await expect(page.getByRole('group', { name: 'Application checklist' })).toContainText('Ending 2233');

  await button(page, 'Withdraw application').click();
  await answerDialog(page, 'Withdraw');
  await expect(button(page, 'Become a courier')).toBeVisible();
  expect(await riley.call('getMe')).toMatchObject({ courierStatus: 'none', studentIdLast4: null });
});
