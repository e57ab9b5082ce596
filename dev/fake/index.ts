import {
  canonicalEmail,
  type CampusView,
  type Me,
  type NotificationView,
  type PlaceView,
} from '@quadhop/contract';
import { randomUUID } from 'node:crypto';
import { addUser, endSessions, startSession, userAt } from './auth';
import { createNetwork } from './network';
import { found, now, World } from './world';

const COURIER: Partial<Me> = {
  roles: ['orderer', 'courier'],
  courierStatus: 'approved',
  courierIntroSeen: true,
  payoutAccount: { brand: 'Bank', last4: '6789', expires: null },
};

/**
 * The main routes in memory, for the app's tests. Payments always succeed, and there are no hand-off codes
 * or links, cost approvals, give-backs or unread counts. test/conformance holds it to the real server.
 */
export function createFakeServer() {
  const world = new World();
  const { reviewSockets, ...network } = createNetwork(world);
  const userOf = ({ email }: Pick<Me, 'email'>) => found(userAt(world, email));

  function addCampus(fields: Partial<CampusView> = {}) {
    const { emailDomain = 'maple.edu' } = fields;
    const campus: CampusView = {
      id: randomUUID(),
      name: 'Maple State University',
      aliases: [],
      city: 'Maple Falls',
      state: 'MD',
      emailDomain,
      domains: [emailDomain],
      size: 3,
      active: true,
      centerLat: 39,
      centerLng: -77,
      radiusKm: 3,
      timeZone: 'America/New_York',
      ...fields,
    };
    world.campuses.push(campus);
    return campus;
  }

  function addPlace(campus: CampusView, fields: Pick<PlaceView, 'name'> & Partial<PlaceView>) {
    const { id: campusId, centerLat: lat, centerLng: lng } = campus;
    const place: PlaceView = { id: randomUUID(), campusId, kind: 'other', lat, lng, ...fields };
    world.places.push(place);
    return place;
  }

  /** A new session, and a way to call as that person. */
  function signIn(person: Pick<Me, 'email'>) {
    const { token, me } = startSession(world, userOf(person));
    return { token, me: { ...me }, call: network.backend.withToken(token).call };
  }

  function addStudent(campus: CampusView | null, fields: Partial<Me> = {}) {
    const { me } = addUser(world, {
      name: 'Sam Rivera',
      email: `${randomUUID()}@${campus?.emailDomain ?? 'maple.edu'}`,
      phone: '+12025550143',
      card: { brand: 'Visa', last4: '4242', expires: '08/29' },
      campus,
      ...fields,
    });
    return signIn(me);
  }

  return {
    ...network,
    addCampus,
    addPlace,
    addStudent,
    signIn,
    addCourier: (campus: CampusView, fields: Partial<Me> = {}) =>
      addStudent(campus, { name: 'Riley Chen', ...COURIER, ...fields }),
    codeMailedTo: (email: string) => world.codes.get(canonicalEmail(email)),
    pushTokenOf: (person: Me) => userOf(person).pushToken,

    expireSessions(person: Me) {
      endSessions(world, userOf(person));
      reviewSockets();
    },

    /** As the operator would. */
    changeAccount(person: Me, fields: Partial<Me>) {
      Object.assign(userOf(person).me, fields);
      world.tell(userOf(person), 'account:changed');
    },

    notify(person: Me, fields: Pick<NotificationView, 'title' | 'body' | 'opens' | 'orderId'>, alert = true) {
      const notification = { id: randomUUID(), read: false, createdAt: now(), ...fields };
      userOf(person).notifications.unshift(notification);
      world.tell(userOf(person), 'notification:new', { ...notification, alert });
    },
  };
}
