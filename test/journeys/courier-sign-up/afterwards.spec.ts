import {
  admin,
  expect,
  makeCampus,
  makeCourier,
  makePair,
  openTab,
  orderAt,
  placeOrder,
  shot,
  test,
} from '../../browser';
import { button, enterMailedCode, heading, textbox } from '../../browser/account';
import { pickCollege } from '../../browser/applicant';
import { jobCards, markDelivered } from '../../browser/courier';

test('a suspended courier reads why, finishes the job in hand, and is reinstated', async ({
  server,
  open,
}) => {
  const { orderer, courier } = await makePair(server);
  await orderAt('picked_up', orderer, courier);
  await placeOrder(orderer);
  const page = await open(courier);
  await openTab(page, 'Courier');

  await admin('couriers', 'suspend', courier.email, '--reason', 'Two orders were reported as opened.');
  await expect(page.getByText('Delivering suspended')).toBeVisible();
  await expect(button(page, 'Accept')).toBeHidden();
  await shot(page, 'courier-suspended-with-job');
  await button(page, 'Open job').click();
  await markDelivered(page);
  await button(page, 'Done').click();
  await expect(page.getByText('Two orders were reported as opened.')).toBeVisible();
  await shot(page, 'courier-suspended');

  await admin('couriers', 'reinstate', courier.email);
  await openTab(page, 'Open Jobs');
  await expect(jobCards(page)).toHaveCount(1);
});

test('a courier who is switched off sees no jobs until switching on', async ({ server, open }) => {
  const { campus, orderer } = await makePair(server);
  await placeOrder(orderer);
  const page = await open(await makeCourier(server, campus, { onDuty: false }));
  await openTab(page, 'Courier');
  await expect(heading(page, 'Courier mode is off')).toBeVisible();
  await expect(jobCards(page)).toHaveCount(0);
  await shot(page, 'courier-switched-off');
  await button(page, 'Turn courier mode on').click();
  await expect(jobCards(page)).toHaveCount(1);
});

test('a courier moves to a sister campus, then transfers with a new address', async ({ server, open }) => {
  const first = await makeCampus();
  const sister = await makeCampus({
    name: 'Inter American University of Puerto Rico-School of Optometry and Allied Health Professions',
    domains: first.domains,
  });
  const elsewhere = await makeCampus();
  const riley = await makeCourier(server, first);
  const page = await open(riley);
  const campusRow = ({ name }) => button(page, new RegExp(name));

  await openTab(page, 'Profile');
  await campusRow(first).click();
  await expect(button(page, /Yours/)).toBeVisible();
  await shot(page, 'college-member');
  await pickCollege(page, sister.name);
  await expect(page.getByRole('dialog')).toContainText('you’ll need to apply again');
  await shot(page, 'college-change');
  await button(page, 'Join this campus').click();
  await openTab(page, 'Courier');
  await expect(button(page, 'Become a courier')).toBeVisible();

  await openTab(page, 'Profile');
  await campusRow(sister).click();
  await pickCollege(page, elsewhere.name);
  await shot(page, 'college-transfer');
  await button(page, 'Change my email').click();
  const email = `riley@${elsewhere.domains[0]}`;
  await textbox(page, 'New email').fill(email);
  await textbox(page, 'New email').press('Enter');
  await enterMailedCode(page, server, email);
  await expect.poll(async () => (await riley.call('getMe')).campus?.id).toBe(elsewhere.id);
  await openTab(page, 'Profile');
  await expect(campusRow(elsewhere)).toBeVisible();
});
