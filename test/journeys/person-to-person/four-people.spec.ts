import { codeToQr } from '@quadhop/contract';
import { attachPhoto, expect, jpeg, makePair, shot, test, uploadPhoto } from '../../browser';
import { acceptJob, markDelivered, markPickedUp } from '../../browser/courier';
import {
  alert,
  button,
  card,
  choice,
  descriptionBox,
  goToCheckout,
  startRequest,
  submitOrder,
  textbox,
} from '../../browser/orderer';
import {
  chooseSpot,
  codeBoxes,
  codeOn,
  custody,
  endRow,
  glanceAt,
  headline,
  lastSent,
  openLink,
  shotAt,
} from './steps';

test('Sam has Riley carry a charger from Jordan to Alex, who have no app', async ({
  server,
  open,
  context,
}) => {
  const { orderer, courier } = await makePair(server);
  await courier.call('updateMe', { photoId: await uploadPhoto(courier, await jpeg('peru')) });
  const [sam, riley] = await Promise.all([open(orderer), open(courier)]);

  await test.step('Sam fills in the request', async () => {
    await startRequest(sam, 'Person to person');
    await shot(sam, 'p2p-request-empty');
    await sam.getByRole('tab', { name: 'For others' }).click();
    await goToCheckout(sam);
    await expect(alert(sam, 'Enter a name')).toHaveCount(2);
    await shot(sam, 'p2p-request-faults');

    await endRow(sam, 'Pick up from').click();
    await textbox(sam, 'Name').fill('Jordan Lee');
    await textbox(sam, 'Phone').fill('555');
    await endRow(sam, 'Where to meet').click();
    await chooseSpot(sam, 'Main Library', '2nd floor');
    await button(sam, 'Done').click();
    await expect(alert(sam, 'Enter a full phone number')).toBeVisible();
    await expect(textbox(sam, 'Phone')).toHaveValue('555');
    await shot(sam, 'p2p-request-person');
    await textbox(sam, 'Phone').fill('202.555.0111');
    await button(sam, 'Done').click();

    await endRow(sam, 'Hand to').click();
    await textbox(sam, 'Name').fill('Alex Kim');
    await textbox(sam, 'Phone').fill('+44 20 7946 0123');
    await endRow(sam, 'Where to meet').click();
    await chooseSpot(sam, 'Physics', '1204');
    await button(sam, 'Done').click();

    await descriptionBox(sam).fill('Laptop charger, white');
    await choice(sam, 'Pocket').click();
    await attachPhoto(button(sam, 'Add a photo'), 'slategray');
    await expect(button(sam, /^Remove photo/)).toBeEnabled();
    await expect(sam.getByRole('switch', { name: 'Hand-off codes' })).toBeChecked();
    await shot(sam, 'p2p-request');

    await goToCheckout(sam);
    await expect(alert(sam, 'Confirm that the item')).toBeInViewport();
    await shot(sam, 'p2p-request-unconfirmed');
    await button(sam, 'See prohibited items').click();
    await expect(sam.getByRole('dialog')).toContainText('Alcohol');
    await shot(sam, 'p2p-prohibited');
    await button(sam, 'Close').click();
    await sam.getByRole('checkbox', { name: /under 15 lb, worth \$200 or less/ }).click();
    await goToCheckout(sam);
    await submitOrder(sam);
    await shot(sam, 'p2p-order-open');
  });

  await button(sam, 'Share Jordan’s link').click();
  const jordan = await openLink(context, (await lastSent(sam)).url);
  await button(sam, 'Text Alex their link').click();
  const text = await lastSent(sam);
  expect(text).toMatchObject({ kind: 'text', detail: expect.stringContaining('+442079460123') });
  const alex = await openLink(context, text.url);
  await expect(headline(alex)).toHaveText('Finding a courier');
  await expect(card(sam, 'Alex')).toContainText('Link opened');
  await shot(alex, 'link-finding');

  await test.step('Jordan answers while the page updates, and hands it over', async () => {
    const note = jordan.getByLabel('Where to find you');
    await note.fill('By the atl');
    await acceptJob(riley);
    await expect(headline(jordan)).toHaveText('Have it ready');
    await expect(jordan.getByAltText('Photo of Riley')).toHaveJSProperty('naturalWidth', 168);
    await jordan.keyboard.type('ases');
    await button(jordan, 'Send').click();
    await expect(jordan.getByText(/You said you were there at .+: “By the atlases”/)).toBeVisible();
    await shotAt(jordan.locator('form'), 'link-answered');
    for (const page of [sam, riley])
      await expect(page.getByText('Jordan is there and waiting: “By the atlases”').last()).toBeVisible();
    await shot(riley, 'p2p-job-pickup');
    await markPickedUp(riley, { code: await codeOn(jordan), photo: 'slategray' });
    await expect(custody(sam)).toContainText(/With Riley.*Jordan handed it to Riley.* confirmed by code/);
  });

  await test.step('Alex shows the QR code', async () => {
    await glanceAt(alex);
    await expect(headline(alex)).toHaveText('On its way to you');
    await shot(alex, 'link-on-its-way');
    await choice(alex, 'In 5 min').check();
    await button(alex, 'Send').click();
    await expect(card(sam, 'Status')).toContainText('Alex expects to be there at');
    await shot(sam, 'p2p-order-carried');
    await shotAt(custody(sam), 'p2p-order-custody');

    await button(riley, 'Scan it').click();
    await textbox(riley, 'Scanned text').fill('https://example.com/menu');
    await button(riley, 'Simulate scan').click();
    await expect(alert(riley, 'That isn’t a Quadhop code')).toBeVisible();
    await shot(riley, 'p2p-job-scan');
    await textbox(riley, 'Scanned text').fill(codeToQr(await codeOn(alex)));
    await button(riley, 'Simulate scan').click();
    await shot(riley, 'p2p-job-dropoff');
    await markDelivered(riley);
  });

  await expect(custody(sam)).toContainText(/With Alex.*Riley handed it to Alex.* confirmed by code/);
  await expect(button(custody(sam), /^Enlarge/)).toHaveCount(2);
  await shotAt(custody(sam), 'p2p-order-delivered');
  for (const friend of [jordan, alex]) {
    await glanceAt(friend);
    await expect(headline(friend)).toHaveText('Delivered');
    await expect(friend.getByText('· confirmed by code')).toHaveCount(2);
    await expect(codeBoxes(friend).or(button(friend, 'Send'))).toHaveCount(0);
  }
  await shot(alex, 'link-delivered');
});
