import { ATTESTATION } from '@quadhop/contract';
import { describe, expect, test } from 'vitest';
import { Report, User } from '../../../mobile/backend/src/models';
import { admin, makeCampus, makeCourier, makeUser, OPERATOR_EMAIL } from '../../support';
import { makeApplicant } from '../../support/applicants';
import { useServer } from '../../support/useServer';

const server = useServer();

const openReports = (userId) => Report.findAll({ where: { userId, status: 'open' }, raw: true });

test('an application needs each part but no card, and reaches the operator once', async () => {
  const riley = await makeUser(server, await makeCampus(), { card: null });
  await expect(riley.call('submitApplication')).rejects.toThrow('student ID');
  await riley.call('saveCourierDetails', { studentId: '118204417' });
  await expect(riley.call('submitApplication')).rejects.toThrow('background-check');
  await expect(riley.call('saveCourierDetails', { attestationVersion: 0 })).rejects.toThrow('Update the app');
  await riley.call('saveCourierDetails', { attestationVersion: ATTESTATION.version });
  await expect(riley.call('submitApplication')).rejects.toMatchObject({ code: 'payout_account_required' });
  await riley.usePayoutAccount('works');

  await Promise.all([1, 2, 3].map(() => riley.call('submitApplication')));
  expect(await User.findByPk(riley.id, { raw: true })).toMatchObject({
    courierStatus: 'pending',
    attestationVersion: ATTESTATION.version,
    attestedAt: expect.any(Date),
  });
  expect(await Report.count({ where: { userId: riley.id } })).toBe(1);
  await server.drain();
  const mail = await server.inbox.waitFor(OPERATOR_EMAIL, new RegExp(riley.email));
  expect(mail.subject).toBe('New courier application');
  expect(mail.text).not.toContain('118204417');
});

test('applying needs a campus', async () => {
  const { call } = await makeUser(server, null);
  await expect(call('saveCourierDetails', { studentId: '118204417' })).rejects.toMatchObject({
    code: 'campus_required',
  });
});

describe('a student ID', () => {
  test('is stored encrypted, and comes back masked', async () => {
    const { id, call } = await makeApplicant(server, await makeCampus(), { studentId: 'a118-204 417' });
    const me = await call('getMe');
    expect(me.studentIdLast4).toBe('4417');
    expect(JSON.stringify([me, await User.findByPk(id)])).not.toMatch(/118-?204/);
    expect((await call('saveCourierDetails', { studentId: '9071' })).studentIdLast4).toBe('71');
  });

  test.each(['', '12', 'none', '1234; DROP', '1'.repeat(21)])('%j is refused', async (studentId) => {
    const { call } = await makeUser(server, await makeCampus(), { card: null });
    await expect(call('saveCourierDetails', { studentId })).rejects.toMatchObject({
      body: { fields: { studentId: expect.any(String) } },
    });
  });

  test('is unique on its campus however it is written, and free on another', async () => {
    const campus = await makeCampus();
    await makeApplicant(server, campus, { studentId: '00123456' });
    const { call } = await makeUser(server, campus);
    for (const studentId of ['00123456', ' 0012-3456 ', '#123456'])
      await expect(call('saveCourierDetails', { studentId })).rejects.toMatchObject({
        code: 'student_id_taken',
      });
    await makeApplicant(server, await makeCampus(), { studentId: '00123456' });
  });

  test('goes to one of several who enter it at once', async () => {
    const campus = await makeCampus();
    const people = await Promise.all([1, 2, 3].map(() => makeUser(server, campus, { card: null })));
    const save = ({ call }) =>
      call('saveCourierDetails', { studentId: '424242' }).then(
        () => 'saved',
        ({ code }) => code,
      );
    expect((await Promise.all(people.map(save))).sort()).toEqual([
      'saved',
      'student_id_taken',
      'student_id_taken',
    ]);
  });

  test('that someone else entered first can be freed for its owner', async () => {
    const campus = await makeCampus();
    const [other, owner] = [await makeUser(server, campus), await makeUser(server, campus)];
    const enter = ({ call }) => call('saveCourierDetails', { studentId: '777123' });
    await enter(other);
    await Promise.allSettled([enter(owner), enter(owner)]);
    expect(await openReports(owner.id)).toMatchObject([{ aboutUserId: other.id }]);
    await admin('couriers', 'reject', other.email, '--reason', 'That number is not yours');
    expect((await enter(owner)).studentIdLast4).toBe('7123');
  });

  test('cannot be guessed at without end', async () => {
    const { call } = await makeUser(server, await makeCampus());
    const guessAll = async () => {
      for (let guess = 1000; guess < 1030; guess++)
        await call('saveCourierDetails', { studentId: String(guess) });
    };
    await expect(guessAll()).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('that changes during the review is news to the operator', async () => {
    const { id, call } = await makeApplicant(server, await makeCampus());
    expect((await call('saveCourierDetails', { studentId: '31415926' })).courierStatus).toBe('pending');
    expect(await openReports(id)).toMatchObject([{ text: expect.stringContaining('Changed') }]);
  });
});

test('withdrawing erases the ID and takes the application off the operator’s list', async () => {
  const { id, call } = await makeApplicant(server, await makeCampus());
  expect(await call('withdrawApplication')).toMatchObject({
    courierStatus: 'none',
    studentIdLast4: null,
    appliedAt: null,
  });
  expect((await User.findByPk(id)).studentIdSealed).toBeNull();
  expect(await openReports(id)).toEqual([]);
});

test.each(['approved', 'suspended'])(
  'a courier who is %s cannot edit, resend or withdraw',
  async (courierStatus) => {
    const { call } = await makeCourier(server, await makeCampus(), { courierStatus });
    for (const name of ['saveCourierDetails', 'submitApplication', 'withdrawApplication'])
      await expect(call(name, { studentId: '123456' })).rejects.toMatchObject({ code: 'wrong_status' });
    expect((await call('getMe')).courierStatus).toBe(courierStatus);
  },
);
