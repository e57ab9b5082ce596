import { expect, makePair, openTab, placeOrder, shot, test } from '../browser';
import { heading } from '../browser/account';
import { jobCards } from '../browser/courier';
import { makeApplicant } from '../support/applicants';

test('12. Courier gate: a pending courier sees "Awaiting approval" and no jobs', async ({ server, open }) => {
  const { campus, orderer, courier } = await makePair(server);
  await placeOrder(orderer);
  const pending = await makeApplicant(server, campus);

  const page = await open(pending);
  await openTab(page, 'Courier');
  await expect(heading(page, 'Awaiting approval')).toBeVisible();
  await expect(jobCards(page)).toHaveCount(0);
  await shot(page, 'courier-awaiting-approval');

  await expect(pending.call('listOpenJobs')).rejects.toMatchObject({ code: 'not_courier' });
  expect((await courier.call('listOpenJobs')).items).toHaveLength(1);
});
