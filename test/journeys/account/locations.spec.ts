import { expect, key, makeCampus, makeUser, north, openTab, shot, test } from '../../browser';
import { answerDialog, button, heading, textbox } from '../../browser/account';

async function openLocations(page) {
  await openTab(page, 'Profile');
  await button(page, /Saved locations/).click();
}

test('a student adds, edits and deletes a location', async ({ server, open }) => {
  const campus = await makeCampus();
  const sam = await makeUser(server, campus);
  const page = await open(sam);
  await openLocations(page);
  await expect(heading(page, 'No saved locations')).toBeVisible();
  await shot(page, 'locations-empty');

  await button(page, 'Add a location').click();
  await button(page, 'Save location').click();
  await expect(page.getByRole('alert')).toHaveText([/label/, /dorm or building/, /Place the pin/]);
  await shot(page, 'location-errors');
  await textbox(page, 'Label').fill('My dorm');
  await textbox(page, 'Room (optional)').fill('214');
  await button(page, 'Find a campus place').click();
  await button(page, /Maple Hall/).click();
  await shot(page, 'location-new');
  const lab = await sam.call('saveLocation', {
    id: key(),
    label: 'The bench where I do my organic chemistry practicals on Thursdays',
    building: 'Featherstonehaugh-Cholmondeley Interdisciplinary Sciences Building',
    room: 'Basement, behind the freight elevator',
    ...north(1300),
  });
  await button(page, 'Save location').click();
  await expect(button(page, /^My dorm/)).toContainText('Maple Hall, room 214');
  await shot(page, 'locations');

  await button(page, /^My dorm/).click();
  await textbox(page, 'Room (optional)').fill('310');
  await button(page, 'Move the pin').click();
  await page
    .getByRole('dialog')
    .getByRole('img', { name: /^Map/ })
    .click({ position: { x: 110, y: 180 } });
  await shot(page, 'location-pin');
  await button(page, 'Use this pin').click();
  await button(page, 'Save location').click();
  await expect(button(page, /^My dorm/)).toContainText('room 310');
  expect((await sam.call('listLocations'))[0].lng).toBeLessThan(campus.dorm.lng);

  await button(page, 'Delete My dorm').click();
  await answerDialog(page, 'Delete');
  await expect(button(page, /^Delete /)).toHaveCount(1);
  expect(await sam.call('listLocations')).toEqual([lab]);
});

test('a missing pin is pointed out on a small phone, and one outside the delivery area cannot be used', async ({
  server,
  open,
}) => {
  const { lat: latitude, lng: longitude } = north(9000);
  const page = await open(await makeUser(server, await makeCampus()), {
    geolocation: { latitude, longitude },
    permissions: ['geolocation'],
  });
  await openLocations(page);
  await button(page, 'Add a location').click();
  await page.setViewportSize({ width: 320, height: 480 });
  await textbox(page, 'Label').fill('Home');
  await textbox(page, 'Dorm or building').fill('My parents’ house');
  await button(page, 'Save location').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 844 });

  await button(page, 'Place the pin').click();
  await button(page, 'Use my location').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Outside the delivery area');
  await expect(button(page, 'Use this pin')).toBeDisabled();
  await shot(page, 'location-outside');
});
