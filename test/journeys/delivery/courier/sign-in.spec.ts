import { answerDialog, enterMailedCode, textbox } from '../../../browser/account';
import {
  button,
  expect,
  goOffline,
  goOnline,
  heading,
  key,
  makeCourier,
  makePair,
  markPickedUp,
  openMyJobs,
  openNextStop,
  openTab,
  orderAt,
  test,
  text,
} from './helpers';

async function signIn(page, server, { email }) {
  await textbox(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await enterMailedCode(page, server, email);
}

async function signOut(page) {
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await answerDialog(page, 'Sign out');
  await button(page, 'Sign in').click();
}

async function withQueuedPickup(server, open) {
  const { campus, orderer, courier } = await makePair(server);
  const { id } = await orderAt('accepted', orderer, courier);
  const page = await open(courier);
  await openNextStop(page);
  await goOffline(page);
  await markPickedUp(page);
  const history = async () => (await orderer.call('getOrder', { id })).events.map(({ kind }) => kind);
  return { campus, orderer, courier, id, page, history };
}

test('an expired sign-in keeps the job and its queued tap, which is then sent once', async ({
  server,
  open,
}) => {
  const { courier, page, history } = await withQueuedPickup(server, open);
  await courier.call('signOut');
  await goOnline(page);
  await expect(text(page, 'Your sign-in expired')).toBeVisible();
  expect(await history()).toEqual(['placed', 'accepted']);

  await signIn(page, server, courier);
  await openNextStop(page);
  await expect(button(page, 'Nobody is here')).toBeEnabled();
  expect(await history()).toEqual(['placed', 'accepted', 'picked_up']);
});

test('on a shared phone, nothing of one courier’s is shown, sent or notified to the next', async ({
  server,
  open,
}) => {
  const { campus, orderer, courier, id, page, history } = await withQueuedPickup(server, open);
  await button(page, 'Back').click();
  await signOut(page);
  await goOnline(page);

  await signIn(page, server, await makeCourier(server, campus, { name: 'Morgan Diaz' }));
  await openMyJobs(page);
  await orderer.call('sendMessage', { id, key: key(), body: 'Are you close?' });
  await server.drain();
  await expect(heading(page, 'You hold no jobs')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Maple Hall|Veggie wrap|Waiting to sync/);
  expect(await page.evaluate(() => window.quadhop.push.shown)).toEqual([]);
  expect(await history()).toEqual(['placed', 'accepted']);

  await signOut(page);
  await signIn(page, server, courier);
  await expect.poll(history).toEqual(['placed', 'accepted', 'picked_up']);
});
