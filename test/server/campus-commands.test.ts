import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { admin, adminList, key, makePair, makeUser, orderAt, deliver, placeOrder } from '../support';
import { useServer } from '../support/useServer';

const server = useServer();
const folder = mkdtempSync(join(tmpdir(), 'quadhop-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(...lines) {
  const path = join(folder, key());
  writeFileSync(path, lines.join('\n'));
  return path;
}

const HEADER = 'name,aliases,city,state,email_domains,lat,lng,size';
const listed = async (name) => (await adminList('campuses', 'list')).filter((campus) => campus.name === name);
const open = (campus, ...more) => admin('campuses', 'open', campus, '--timezone', 'America/Chicago', ...more);

test('an import fills the directory; a dry run and a second import change nothing', async () => {
  const colleges = file(HEADER, 'Birch College,BC|Birches,Ames,IA,birch.edu|mail.birch.org,42,-93.6,3');
  expect(await admin('campuses', 'import', colleges, '--dry-run')).toContain('Would add Birch College');
  expect(await listed('Birch College')).toEqual([]);

  await admin('campuses', 'import', colleges);
  const first = await listed('Birch College');
  expect(first).toMatchObject([
    {
      emailDomain: 'birch.edu',
      aliases: ['BC', 'Birches'],
      centerLat: 42,
      centerLng: -93.6,
      radiusKm: 3,
      active: false,
    },
  ]);
  expect(await admin('campuses', 'import', colleges)).toContain('0 added, 0 changed, 1 unchanged');
  expect(await listed('Birch College')).toEqual(first);
});

test('an import updates a college, but never one that the operator has edited', async () => {
  const rows = (size) =>
    file(
      HEADER,
      `Cedar College,,Ada,OH,cedar.edu,40.7,-83.8,${size}`,
      `Cedar College,,Ada,OK,cedarok.edu,34.7,-96.6,${size}`,
    );
  await admin('campuses', 'import', rows(1));
  await expect(open('Cedar College')).rejects.toThrow('2 campuses share');
  expect(await open('cedar college, OH')).toContain('Email domains: cedar.edu');
  await admin(
    'campuses',
    'edit',
    'CEDAR.edu',
    '--name',
    'Cedar University',
    '--domains',
    'cedar.edu, cedaru.edu',
    '--radius',
    '1,5',
  );

  expect(await admin('campuses', 'import', rows(2))).toContain('0 added, 1 changed');
  expect(await listed('Cedar University')).toMatchObject([
    { active: true, size: 1, radiusKm: 1.5, domains: ['cedar.edu', 'cedaru.edu'] },
  ]);
  expect(await listed('Cedar College')).toMatchObject([{ state: 'OK', size: 2 }]);
});

test('the federal directory takes its domains from the list, or only suggests one', async () => {
  const federal = file(
    'UNITID,INSTNM,IALIAS,CITY,STABBR,WEBADDR,SECTOR,CYACTIVE,INSTSIZE,LONGITUD,LATITUDE',
    '1,Elm State-Main,ESU  Elm State,Elko,NV,https://main.elm.edu/,1,1,5,-115.7,40.8',
    '2,Elm State-North, ,Reno,NV,www.n.elm.edu/about,1,1,3,-119.8,39.5',
    '3,Fir Institute,,Ely,NV,www.fir.edu/,2,1,-2,-114.8,39.2',
    '4,Elm System Office,,Elko,NV,elm.edu,0,1,-2,-115.7,40.8',
    '5,Gone College,,Ely,NV,gone.edu,2,3,1,-114.8,39.2',
  );
  const domains = file(
    JSON.stringify([
      { domains: ['elm.edu', 'elmmail.edu'], web_pages: ['http://www.elm.edu/'] },
      { domains: ['n.elm.edu'], web_pages: ['http://n.elm.edu'] },
    ]),
  );
  const printed = await admin('campuses', 'import', federal, '--domains', domains);
  expect(printed).toMatch(/line 5: An administrative office.*\n.*line 6: Closed or merged\n3 added/);
  expect(await listed('Elm State-Main')).toMatchObject([
    { domains: ['elm.edu', 'elmmail.edu'], aliases: ['ESU', 'Elm State'] },
  ]);
  expect(await listed('Elm State-North')).toMatchObject([
    { domains: ['n.elm.edu'], domainsSuggested: false },
  ]);

  expect(await admin('campuses', 'import', federal)).toContain('0 added, 0 changed');
  await expect(open('Fir Institute')).rejects.toThrow('Confirm it with --domains fir.edu');
  expect(await open('Fir Institute', '--domains', 'students.fir.edu')).toContain(
    'Email domains: students.fir.edu',
  );
});

test('opening needs a real time zone, and mails the waitlist once', async () => {
  await admin('campuses', 'add', 'Gum College', '--domains', 'gum.edu', '--lat', '35', '--lng', '-90');
  const [{ id }] = await listed('Gum College');
  const student = await makeUser(server, null, { email: 'lee@gum.edu' });
  await student.call('joinWaitlist', { id });
  expect(await adminList('campuses', 'waitlist')).toMatchObject([{ name: 'Gum College', waiting: 1 }]);

  await expect(admin('campuses', 'open', id)).rejects.toThrow('Give its time zone');
  await open(id);
  await open(id);
  await server.drain();
  await admin('campuses', 'close', id);
  await admin('campuses', 'open', id);
  await server.drain();
  expect(server.inbox.messages.filter(({ to }) => to === student.email)).toMatchObject([
    { subject: 'Quadhop is open at Gum College' },
  ]);
  expect((await adminList('history')).slice(0, 2)).toMatchObject([
    { action: 'campuses open', subjectId: id },
    { action: 'campuses close' },
  ]);
});

test('a closed campus takes no new orders and finishes those under way', async () => {
  const { campus, orderer, courier } = await makePair(server);
  const order = await orderAt('picked_up', orderer, courier);
  await admin('campuses', 'close', campus.id);
  await expect(placeOrder(orderer, { holdCents: 400 })).rejects.toMatchObject({ code: 'campus_closed' });
  expect(await deliver(courier, order)).toMatchObject({ status: 'delivered' });
});

test('places keep their namesakes apart, and the operator’s edits survive an import', async () => {
  await admin('campuses', 'add', 'Hazel College', '--domains', 'hazel.edu', '--lat', '40', '--lng', '-75');
  const rows = [
    'name,lat,lng',
    'Lot D,40.001,-75',
    'Lot D,40.002,-75',
    'Gym,40.003,-75',
    'Old Mill,40.004,-75',
  ];
  await admin('places', 'import', 'hazel.edu', file(...rows, 'Pool,40.005,-75'));
  await expect(admin('places', 'remove', 'hazel.edu', 'Lot D')).rejects.toThrow('2 places share that name');
  await admin('places', 'remove', 'hazel.edu', 'old mill');
  await admin('places', 'edit', 'hazel.edu', 'Gym', '--name', 'Arena', '--kind', 'Kiosk');
  await admin(
    'places',
    'add',
    'hazel.edu',
    'Bakery',
    '--lat',
    '40',
    '--lng',
    '-75.001',
    '--kind',
    'restaurant',
  );
  await expect(admin('places', 'add', 'hazel.edu', 'Farm', '--lat', '41', '--lng', '-75')).rejects.toThrow(
    'Outside the delivery area',
  );
  await expect(admin('places', 'import', 'hazel.edu', file('name,lat,lng', 'Turned,-75,40'))).rejects.toThrow(
    'swapped',
  );

  expect(await admin('places', 'import', 'hazel.edu', file(...rows, 'Pool,40.006,-75'))).toContain(
    '0 added, 1 changed, 4 unchanged',
  );
  const places = await adminList('places', 'list', 'hazel.edu');
  expect(places.map(({ name, kind, lat }) => `${name} ${kind} ${lat}`)).toEqual([
    'Arena kiosk 40.003',
    'Bakery restaurant 40',
    'Lot D other 40.001',
    'Lot D other 40.002',
    'Pool other 40.006',
  ]);
});
