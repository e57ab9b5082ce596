import { canonicalEmail, isActive, Refusal, type Me } from '@quadhop/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { DONE, now, type Routes, type User, type World } from './world';

export function addUser(world: World, fields: Pick<Me, 'name' | 'email' | 'phone'> & Partial<Me>): User {
  const me: Me = {
    id: randomUUID(),
    photoUrl: null,
    hasPassword: false,
    campus: null,
    waitlistCampusIds: [],
    roles: ['orderer'],
    courierStatus: 'none',
    onDuty: true,
    courierStatusReason: null,
    acceptsPausedUntil: null,
    courierIntroSeen: false,
    studentIdLast4: null,
    attestedAt: null,
    appliedAt: null,
    ratingAvg: 0,
    ratingCount: 0,
    card: null,
    payoutAccount: null,
    debts: [],
    notificationSettings: { orders: true, chat: true, newJobs: true, payouts: true, email: true },
    createdAt: now(),
    ...fields,
  };
  const user: User = { me, locations: [], notifications: [], earnings: [], photoIds: new Set() };
  world.users.add(user);
  return user;
}

export function startSession(world: World, user: User) {
  const token = randomUUID();
  world.sessions.set(token, user);
  return { token, me: user.me };
}

export function endSessions(world: World, user: User) {
  for (const [token, owner] of world.sessions) if (owner === user) world.sessions.delete(token);
}

export const userAt = (world: World, email: string) =>
  [...world.users].find(({ me }) => canonicalEmail(me.email) === canonicalEmail(email));

function mailCode(world: World, email: string) {
  world.codes.set(canonicalEmail(email), String(randomInt(100_000, 1_000_000)));
  return DONE;
}

export const authRoutes: Routes = {
  signUp(input, { world }) {
    world.signUps.set(canonicalEmail(input.email), input);
    return mailCode(world, input.email);
  },

  requestCode: ({ email }, { world }) => mailCode(world, email),

  verifyCode({ email, code, password, signUp: details }, { world }) {
    const address = canonicalEmail(email);
    if (world.codes.get(address) !== code) throw new Refusal('wrong_code');
    const signUp = details ?? world.signUps.get(address);
    const user =
      userAt(world, email) ?? (signUp && addUser(world, { name: signUp.name, phone: signUp.phone, email }));
    if (!user) throw new Refusal('sign_up_required');
    world.codes.delete(address);
    world.signUps.delete(address);
    user.password = password ?? user.password;
    user.me.hasPassword = user.password !== undefined;
    return startSession(world, user);
  },

  signIn({ email, password }, { world }) {
    const user = userAt(world, email);
    if (user?.password !== password) throw new Refusal('wrong_credentials');
    return startSession(world, user);
  },

  signOut(_input, { world, token }) {
    world.sessions.delete(token);
    return DONE;
  },

  deleteMe(_input, { world, user }) {
    const mine = world.orders.filter(({ orderer, courier }) => orderer === user || courier === user);
    if (mine.some(({ view }) => isActive(view.status))) throw new Refusal('active_orders');
    endSessions(world, user);
    world.users.delete(user);
    return DONE;
  },
};
