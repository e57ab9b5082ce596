import { beforeAll, describe, expect, test } from 'vitest';
import { accept, admin, key, makeCampus, makeCourier, makeUser, placeOrder } from '../../support';
import { useServer } from '../../support/useServer';
import { makeApplicant } from '../../support/applicants';

const server = useServer();

describe('an address', () => {
  const campuses = {};
  beforeAll(async () => {
    const domains = {
      maryland: ['umd.edu'],
      twinCities: ['umn.edu'],
      duluth: ['d.umn.edu'],
      universityPark: ['psu.edu'],
      altoona: ['psu.edu'],
      charlotte: ['charlotte.edu', 'uncc.edu'],
    };
    for (const name of Object.keys(domains))
      campuses[name] = await makeCampus({ name, domains: domains[name] });
    await makeCampus({ domains: ['morris.umn.edu'], active: false });
  });

  test.each([
    ['sam@umd.edu', ['maryland']],
    ['Kim+Food@UMD.EDU', ['maryland']],
    ['sam@terpmail.umd.edu', ['maryland']],
    ['sam@umn.edu', ['twinCities']],
    ['sam@d.umn.edu', ['duluth']],
    ['sam@mail.d.umn.edu', ['duluth']],
    ['sam@psu.edu', ['universityPark', 'altoona']],
    ['sam@uncc.edu', ['charlotte']],
    ['sam@morris.umn.edu', []],
    ['sam@alumni.umd.edu', []],
    ['sam@notumd.edu', []],
    ['sam@umd.edu.example.com', []],
    ['umd.edu@gmail.com', []],
  ])('%s joins %j and no other', async (email, expected) => {
    const { call } = await makeUser(server, null, { email, card: null });
    const joined = [];
    for (const { id: campusId } of Object.values(campuses)) {
      await call('chooseCampus', { campusId }).then(
        (me) => joined.push(me.campus.name),
        (error) => expect(error.code).toBe('domain_mismatch'),
      );
    }
    expect(joined).toEqual(expected);
  });

  test('that does not match is told which domain is needed', async () => {
    const { call } = await makeUser(server, null);
    await expect(call('chooseCampus', { campusId: campuses.charlotte.id })).rejects.toThrow(
      'charlotte.edu or uncc.edu',
    );
  });
});

test('a campus must exist and be open, and its places are for its members', async () => {
  const [open, shut] = [
    await makeCampus({ domains: ['both.edu'] }),
    await makeCampus({ domains: ['both.edu'], active: false }),
  ];
  const { call } = await makeUser(server, null, { email: 'sam@both.edu' });
  await expect(call('listPlaces')).rejects.toMatchObject({ code: 'campus_required' });
  await expect(call('chooseCampus', { campusId: key() })).rejects.toMatchObject({ code: 'not_found' });
  await expect(call('chooseCampus', { campusId: shut.id })).rejects.toMatchObject({ code: 'campus_closed' });
  await call('chooseCampus', { campusId: open.id });
  expect(new Set((await call('listPlaces')).map(({ campusId }) => campusId))).toEqual(new Set([open.id]));
});

describe('changing campus', () => {
  async function twoCampuses() {
    const here = await makeCampus();
    return { here, there: { campusId: (await makeCampus({ domains: here.domains })).id } };
  }

  test('waits for active orders, in either role', async () => {
    const { here, there } = await twoCampuses();
    const [orderer, courier] = [await makeUser(server, here), await makeCourier(server, here)];
    await accept(courier, await placeOrder(orderer));
    for (const { call } of [orderer, courier])
      await expect(call('chooseCampus', there)).rejects.toMatchObject({ code: 'active_orders' });
  });

  test('resets the approval and frees the student ID, but choosing the same campus does not', async () => {
    const { here, there } = await twoCampuses();
    const { call, email } = await makeApplicant(server, here, { studentId: '555000111' });
    await admin('couriers', 'approve', email);
    expect((await call('chooseCampus', { campusId: here.id })).courierStatus).toBe('approved');

    const moved = await call('chooseCampus', there);
    expect(moved).toMatchObject({ courierStatus: 'none', studentIdLast4: null, attestedAt: null });
    expect(moved.payoutAccount).not.toBeNull();
    await makeApplicant(server, here, { studentId: '555000111' });
  });

  test('keeps a suspension, and lifting it there is no approval', async () => {
    const { here, there } = await twoCampuses();
    const { call, email } = await makeCourier(server, here);
    await admin('couriers', 'suspend', email, '--reason', 'Kept an order');
    expect(await call('chooseCampus', there)).toMatchObject({
      courierStatus: 'suspended',
      courierStatusReason: 'Kept an order',
    });
    expect(await admin('couriers', 'reinstate', email)).toMatch('must apply');
    expect((await call('getMe')).courierStatus).toBe('none');
  });
});
