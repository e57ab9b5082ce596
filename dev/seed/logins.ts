import { randomUUID } from 'node:crypto';
import { ATTESTATION, TERMS_VERSION, type MethodKind } from '@quadhop/contract';
import { User } from '../../mobile/backend/src/models';
import { startSession } from '../../mobile/backend/src/services/accounts/sessions';
import { admin } from '../../test/support/admin';
import { apiClient } from '../../test/support/client';
import { issueToken } from '../payments/methods';
import { demoCampus, type DemoPlace, demoPlaces } from './campus';

export const TEST_PASSWORD = 'hop-the-quad';

const login = (name: string, role: 'orderer' | 'courier' | 'applicant', home: DemoPlace, room: number) => ({
  name,
  role,
  home,
  room: String(room),
  email: `${name.replace(/ .*/, '').toLowerCase()}@${demoCampus.domains[0]}`,
  phone: `+120255501${room % 100}`,
});

export const testLogins = {
  maya: login('Maya Chen', 'orderer', 'Birch Hall', 214),
  priya: login('Priya Nair', 'orderer', 'Juniper Hall', 331),
  jordan: login('Jordan Reyes', 'courier', 'Hawthorn Hall', 118),
  tomas: login('Tomas Novak', 'courier', 'Linden Towers', 922),
  sam: login('Sam Okafor', 'applicant', 'Sycamore Apartments', 447),
};

export type TestLogin = ReturnType<typeof login>;

export async function signInAs(apiUrl: string, { email }: TestLogin) {
  const user = await User.findOne({ where: { authId: email } });
  if (!user) throw new Error(`${email} is gone. Start again with: npm run dev -- --reset`);
  const token = await startSession(user.id);
  return { token, call: apiClient(apiUrl, token) };
}

export const approveCourier = (email: string) => admin('couriers', 'approve', '--', email);

/** Skips the mailed code. Every later step is the call that the app would make. */
export async function createLogin(apiUrl: string, campusId: string, person: TestLogin) {
  const { name, email, phone, role, home, room } = person;
  const { id } = await User.create({
    authId: email,
    email,
    name,
    phone,
    campusId,
    termsVersion: TERMS_VERSION,
  });
  const { call } = await signInAs(apiUrl, person);
  const add = (kind: MethodKind) =>
    call('savePaymentMethod', { kind, token: issueToken({ kind, customer: id }) });

  await call('changePassword', { password: TEST_PASSWORD });
  await call('saveLocation', {
    id: randomUUID(),
    label: 'My room',
    building: home,
    room,
    ...demoPlaces[home],
  });
  await add('card');
  if (role === 'orderer') return;

  await add('payout_account');
  await call('saveCourierDetails', { studentId: `A20417${room}`, attestationVersion: ATTESTATION.version });
  await call('submitApplication');
  if (role === 'applicant') return;

  await approveCourier(email);
  await call('updateCourier', { introSeen: true });
}
