import {
  admin,
  expect,
  goOffline,
  goOnline,
  makeCampus,
  makeUser,
  OPERATOR_EMAIL,
  restart,
  shot,
  test,
  untilStored,
} from '../../browser';
import { answerDialog, button, enterMailedCode, fillSignUp, heading, textbox } from '../../browser/account';
import { collegeRows, pickCollege, searchFor } from '../../browser/applicant';

const homeTab = (page) => page.getByRole('tab', { name: 'Home' });

test('the campuses that match the address are on top, and one tap joins', async ({ server, open }) => {
  const pennState = (name, city, size, active = true) =>
    makeCampus({ name: `Pennsylvania State University-${name}`, city, domains: ['psu.edu'], size, active });
  await pennState('Penn State Fayette-Eberly', 'Lemont Furnace', 1, false);
  await pennState('Main Campus', 'University Park', 5);
  const altoona = await pennState('Penn State Altoona', 'Altoona', 2);
  const sam = await makeUser(server, null, { email: 'sam@psu.edu' });

  const page = await open(sam);
  const matching = collegeRows(page, 'Matches your email');
  await expect(matching).toHaveText([/Main Campus/, /Altoona/, /Fayette.*Waitlist/]);
  await shot(page, 'college-matching');
  await matching.nth(1).click();
  await expect(homeTab(page)).toHaveAttribute('aria-selected', 'true');
  expect((await sam.call('getMe')).campus.id).toBe(altoona.id);
});

test('a Gmail address is told the domain it needs, and changes by code', async ({ server, open }) => {
  await makeCampus({
    name: 'University of Maryland-College Park',
    city: 'College Park',
    state: 'MD',
    domains: ['umd.edu'],
  });
  const page = await open();
  await button(page, 'Earn as a courier').click();
  await pickCollege(page, 'umcp');
  await button(page, 'Become a courier').click();
  await fillSignUp(page, { email: 'maya.okafor@gmail.com' });
  await enterMailedCode(page, server, 'maya.okafor@gmail.com');

  await expect(page.getByRole('dialog')).toContainText('Use your umd.edu email');
  await shot(page, 'college-wrong-address');
  await button(page, 'Close').click();
  await expect(page.getByText(/No college here uses gmail\.com/)).toBeVisible();
  await shot(page, 'college-unknown-address');

  await pickCollege(page, 'maryland');
  await button(page, 'Change my email').click();
  await textbox(page, 'New email').fill('maya@terpmail.umd.edu');
  await textbox(page, 'New email').press('Enter');
  await enterMailedCode(page, server, 'maya@terpmail.umd.edu');
  await expect(heading(page, 'Who’s delivering?')).toBeVisible();
});

test('from the waitlist to the opening', async ({ server, open }) => {
  const campus = await makeCampus({
    name: 'St Odile College',
    city: 'Northfield',
    state: 'VT',
    domains: ['stodile.edu'],
    active: false,
  });
  const email = 'ingrid@stodile.edu';
  const page = await open();
  await button(page, 'Earn as a courier').click();
  await pickCollege(page, 'saint odile');
  await shot(page, 'courier-what-to-expect-waitlist');
  await button(page, 'Sign up for the waitlist').click();
  await fillSignUp(page, { email });
  await enterMailedCode(page, server, email);
  await expect(heading(page, 'You’re on the waitlist')).toBeVisible();
  await shot(page, 'college-waiting');

  await button(page, 'Leave the waitlist').click();
  await expect(heading(page, 'Not open here yet')).toBeVisible();
  await shot(page, 'college-waitlist');
  await button(page, 'Join the waitlist').click();
  await button(page, 'Done').click();
  await expect(collegeRows(page, 'Matches your email')).toHaveText([/St Odile.*Waiting/]);

  await admin('campuses', 'open', campus.id);
  await expect(heading(page, 'Who’s delivering?')).toBeVisible();
  await admin('campuses', 'close', campus.id);
  await admin('campuses', 'open', campus.id);
  await server.drain();
  expect(server.inbox.messages.filter(({ subject }) => subject.includes('open at St Odile'))).toHaveLength(1);
});

test('the list follows what is typed, and a row picks the college that it now shows', async ({ open }) => {
  for (const at of [1, 2, 3, 4, 5, 6, 7]) await makeCampus({ name: `Larkspur College ${at}`, active: false });
  await makeCampus({ name: 'Wexcombe Institute', active: false });
  const page = await open();
  await button(page, 'Earn as a courier').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(collegeRows(page)).toHaveCount(0);

  await searchFor(page, 'larkspur');
  await expect(collegeRows(page)).toHaveText([...Array(5).fill(/Larkspur/), /Show more/]);
  await shot(page, 'college-many');
  await button(page, 'Show more').click();
  await expect(collegeRows(page)).toHaveText(Array(7).fill(/Larkspur/));
  await searchFor(page, 'larkspur c');
  await expect(collegeRows(page)).toHaveCount(6);

  await button(page, 'Clear').click();
  await expect(collegeRows(page)).toHaveCount(0);
  await expect(button(page, 'Clear')).toBeHidden();

  await searchFor(page, 'wexcombe');
  await expect(collegeRows(page)).toHaveText([/Wexcombe/]);
  await shot(page, 'college-one');
  await collegeRows(page).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(page.getByText('Wexcombe Institute').filter({ visible: true }).first()).toBeVisible();
});

test('a college that is not listed reaches the operator', async ({ server, open }) => {
  const page = await open();
  await button(page, 'Earn as a courier').click();
  await searchFor(page, 'Quillfeather Conservatory');
  await expect(heading(page, 'No college found')).toBeVisible();
  await shot(page, 'college-none-found');

  await button(page, 'My college isn’t listed').click();
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText(/email/);
  await shot(page, 'college-not-listed');
  await textbox(page, 'Your email').fill('noor@quillfeather.edu');
  await button(page, 'Send').click();
  await answerDialog(page, 'OK');
  await server.inbox.waitFor(OPERATOR_EMAIL, /Quillfeather Conservatory.*noor@quillfeather\.edu/);
});

test('the directory is kept on the phone, revalidated, and searched offline', async ({ server, open }) => {
  const campus = await makeCampus();
  const page = await open(await makeUser(server, null, { email: `sam@${campus.domains[0]}` }));
  await expect(collegeRows(page, 'Matches your email')).toHaveCount(1);
  await untilStored(page, 'listCampuses');
  await untilStored(page, '"getMe"');

  const asked = page.waitForResponse(`${server.url}/api/campuses`);
  await restart(page);
  expect((await asked).status()).toBe(304);

  await goOffline(page);
  await restart(page);
  await pickCollege(page, campus.name);
  await expect(page.getByRole('alert')).toHaveText(/couldn’t reach Quadhop/);
  await shot(page, 'college-offline');
  await goOnline(page);
  await button(page, 'Join this campus').click();
  await expect(homeTab(page)).toBeVisible();
});
