import { ATTESTATION } from '@quadhop/contract';
import { afterEach, expect, test, vi } from 'vitest';
import {
  accept,
  admin,
  adminList,
  deliver,
  makeCampus,
  makeCourier,
  makePair,
  makeUser,
  orderAt,
  placeOrder,
} from '../../support';
import { makeApplicant } from '../../support/applicants';
import { useServer } from '../../support/useServer';

const server = useServer();
afterEach(() => vi.unstubAllEnvs());

test('approval opens the jobs live, is mailed, and is on record', async () => {
  const { campus, orderer } = await makePair(server);
  const riley = await makeApplicant(server, campus);
  const live = await riley.listen();
  const listed = await adminList('couriers', 'list', '--campus', campus.id);
  expect(listed).toMatchObject([{ email: riley.email, status: 'pending' }, { status: 'approved' }]);
  expect(await adminList('couriers', 'list', '--campus', campus.id, '--status', 'approved')).toHaveLength(1);

  await admin('couriers', 'approve', riley.email.toUpperCase());
  await expect.poll(() => live.heard('account:changed')).not.toEqual([]);
  const { id } = await placeOrder(orderer);
  await expect.poll(() => live.heard('job:listed')).toMatchObject([{ id }]);
  await accept(riley, { id });
  await server.drain();
  await server.inbox.waitFor(riley.email, /Open jobs are waiting/);
  expect((await adminList('history'))[0]).toMatchObject({ action: 'couriers approve', subjectId: riley.id });
});

test('approving someone who has not applied says exactly what is missing', async () => {
  const approve = ({ email }) => admin('couriers', 'approve', email);
  await expect(approve({ email: 'nobody@example.edu' })).rejects.toThrow('No account has the address');
  await expect(approve(await makeUser(server, null))).rejects.toThrow(
    'Still missing: a campus, a student ID',
  );

  const sam = await makeUser(server, await makeCampus());
  await sam.call('saveCourierDetails', { studentId: '118204417' });
  await expect(approve(sam)).rejects.toThrow(
    'Still missing: the background-check attestation, a payout account.',
  );
  await sam.call('saveCourierDetails', { attestationVersion: ATTESTATION.version });
  await sam.usePayoutAccount('works');
  await expect(approve(sam)).rejects.toThrow('have not tapped "Send application"');
});

test('the whole student ID shows only with the server’s secret', async () => {
  const { email } = await makeApplicant(server, await makeCampus(), { studentId: '118204417' });
  const shownWith = (secret) => vi.stubEnv('SECRET_KEY', secret) && admin('couriers', 'show', email);
  expect(await shownWith('')).toMatch('Student ID: ending 4417 (set SECRET_KEY');
  expect(await shownWith('another')).toMatch('Student ID: ending 4417 (this SECRET_KEY is not');
  expect(await shownWith(server.environment.SECRET_KEY)).toMatch('Student ID: 118204417');
});

test('nobody who is pending, rejected, suspended or switched off sees, hears of or takes a job', async () => {
  const { campus, orderer, courier: working } = await makePair(server);
  const [pending, rejected] = [await makeApplicant(server, campus), await makeApplicant(server, campus)];
  const [suspended, off] = [await makeCourier(server, campus), await makeCourier(server, campus)];
  const people = [pending, rejected, suspended, off];
  const [witness, ...sockets] = await Promise.all([working, ...people].map((person) => person.listen()));
  await admin('couriers', 'reject', rejected.email, '--reason', 'Unreadable');
  await admin('couriers', 'suspend', suspended.email, '--reason', 'Rude');
  await off.call('updateCourier', { onDuty: false });

  const order = await placeOrder(orderer);
  await expect.poll(() => witness.heard('job:listed')).toHaveLength(1);
  for (const person of people) {
    const refusal = { code: person === off ? 'off_duty' : 'not_courier' };
    await expect(person.call('listOpenJobs')).rejects.toMatchObject(refusal);
    await expect(accept(person, order)).rejects.toMatchObject(refusal);
    if (person !== off)
      await expect(person.call('updateCourier', { onDuty: true })).rejects.toMatchObject(refusal);
  }
  expect(sockets.flatMap((socket) => socket.heard('job:listed'))).toEqual([]);
});

test('a suspension releases the jobs not yet picked up; the rest are finished and paid', async () => {
  const { orderer, courier } = await makePair(server);
  const waiting = await orderAt('accepted', orderer, courier);
  const carried = await orderAt('picked_up', orderer, courier);
  expect(await admin('couriers', 'suspend', courier.email, '--reason', 'Rude')).toMatch('Jobs released: 1');
  expect((await orderer.call('getOrder', { id: waiting.id })).status).toBe('open');

  await deliver(courier, carried);
  await server.drain();
  expect(server.sandbox.ledger.customer(courier.id).paidOut).toBeGreaterThan(0);

  await expect(admin('couriers', 'approve', courier.email)).rejects.toThrow('use reinstate');
  await admin('couriers', 'reinstate', courier.email);
  expect(await courier.call('getMe')).toMatchObject({ courierStatus: 'approved', courierStatusReason: null });
});

test('suspending and reinstating an applicant does not approve them', async () => {
  const { email, call } = await makeApplicant(server, await makeCampus());
  await admin('couriers', 'suspend', email, '--reason', 'Under investigation');
  await admin('couriers', 'reinstate', email);
  expect((await call('getMe')).courierStatus).toBe('none');
});
