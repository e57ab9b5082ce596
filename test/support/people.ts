import { randomBytes } from 'node:crypto';
import { ATTESTATION, canonicalEmail, TERMS_VERSION, type MethodKind, type Point } from '@quadhop/contract';
import type { CreationAttributes } from 'sequelize';
import type { Behavior } from '../../dev/payments';
import { Campus, Place, User } from '../../mobile/backend/src/models';
import { startSession } from '../../mobile/backend/src/services/accounts/sessions';
import { apiClient, listen } from './client';
import type { TestServer } from './server';

type Server = Pick<TestServer, 'url' | 'sandbox'>;

const unique = () => randomBytes(4).toString('hex');

export const CENTER = { lat: 40, lng: -75 };

/** A point this many meters north of the campus's center. */
export const north = (meters: number): Point => ({ lat: CENTER.lat + meters / 111_195.08, lng: CENTER.lng });

/** An open campus in New York's time zone. From `dining`, `dorm` is a 400¢ trip and `lab` a 500¢ one. */
export async function makeCampus(fields: Partial<CreationAttributes<Campus>> = {}) {
  const campus = await Campus.create({
    name: `Lakeside University ${unique()}`,
    city: 'Lakeside',
    state: 'PA',
    domains: [`lakeside-${unique()}.edu`],
    centerLat: CENTER.lat,
    centerLng: CENTER.lng,
    timeZone: 'America/New_York',
    active: true,
    ...fields,
  });
  const place = async (name: string, kind: Place['kind'], point: Point) =>
    (await Place.create({ campusId: campus.id, name, kind, ...point })).get();
  return {
    ...campus.get(),
    dining: await place('North Dining', 'dining_hall', north(0)),
    restaurant: await place('Noodle Corner', 'restaurant', { lat: 40.002, lng: -75.004 }),
    kiosk: await place('Union Kiosk', 'kiosk', { lat: 40.001, lng: -74.997 }),
    mailRoom: await place('Campus Mail Room', 'mail_room', { lat: 40.003, lng: -74.995 }),
    library: await place('Main Library', 'other', { lat: 40.004, lng: -75.002 }),
    dorm: await place('Maple Hall', 'other', north(800)),
    lab: await place('Physics', 'other', north(1300)),
  };
}
export type TestCampus = Awaited<ReturnType<typeof makeCampus>>;

type PersonFields = Partial<Omit<CreationAttributes<User>, 'card' | 'payoutAccount'>> & {
  /** How the sandbox treats it, or null for none. */
  card?: Behavior | null;
  payoutAccount?: Behavior | null;
};

/** A signed-in student with a working card. */
export async function makeUser(
  server: Server,
  campus: TestCampus | null,
  { card = 'works', payoutAccount, ...fields }: PersonFields = {},
) {
  const email = fields.email ?? `student-${unique()}@${campus?.domains[0] ?? 'example.com'}`;
  const user = await User.create({
    authId: canonicalEmail(email),
    email,
    name: 'Sam Rivera',
    phone: '+12025550143',
    termsVersion: TERMS_VERSION,
    campusId: campus?.id,
    ...fields,
  });
  const token = await startSession(user.id);
  const call = apiClient(server.url, token);
  const use = (kind: MethodKind) => (behavior: Behavior) =>
    call('savePaymentMethod', {
      kind,
      token: server.sandbox.issueToken({ kind, customer: user.id, behavior }),
    });
  const person = {
    id: user.id,
    name: user.name,
    phone: user.phone,
    email,
    campus: campus as TestCampus,
    token,
    call,
    listen: () => listen(server.url, token),
    useCard: use('card'),
    usePayoutAccount: use('payout_account'),
  };
  if (card) await person.useCard(card);
  if (payoutAccount) await person.usePayoutAccount(payoutAccount);
  return person;
}
export type TestUser = Awaited<ReturnType<typeof makeUser>>;

/** An approved courier with a working payout account. */
export const makeCourier = (server: Server, campus: TestCampus, fields: PersonFields = {}) =>
  makeUser(server, campus, {
    name: 'Riley Chen',
    phone: '+12025550188',
    courierStatus: 'approved',
    courierIntroSeen: true,
    studentIdLast4: '4321',
    attestationVersion: ATTESTATION.version,
    attestedAt: new Date(),
    appliedAt: new Date(),
    payoutAccount: 'works',
    ...fields,
  });

/** A new campus with one orderer and one courier. */
export async function makePair(server: Server) {
  const campus = await makeCampus();
  return { campus, orderer: await makeUser(server, campus), courier: await makeCourier(server, campus) };
}
