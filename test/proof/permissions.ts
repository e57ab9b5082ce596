import { ATTESTATION, MINUTE } from '@quadhop/contract';
import { Debt } from '../../mobile/backend/src/models';
import { flagStalled } from '../../mobile/backend/src/services/orders/stall';
import { clock, deliver, jpeg, key, makeCampus, north, pickUp, uploadPhoto } from '../support';
import { claimCost, giveBack } from '../support/steps';
import { HOME, makeScene, ROLES, SIGNED_IN } from './scene';

// A row for every endpoint: who may call it, and a well-formed call. Its arguments go beside a new key and
// the order's id. A function gives them instead if the call needs a scene of its own, to ready or to use up.

const only = (may, prepare = {}, type = 'dining') => ({ may, prepare, type });
/** It acts on the caller's own account, or finds nothing of theirs to act on. */
const own = (prepare) => only(SIGNED_IN, prepare);
const open = (prepare) => only(ROLES, prepare);
const after = (ready, args) => async (scene) => {
  await ready(scene);
  return args;
};
const alone = (args) => () => args;

const BOTH = ['orderer', 'courier'];
const email = 'someone-new@example.edu';
const trip = {
  pickup: { name: 'The lawn', ...north(0) },
  dropoff: { name: 'The gym', detail: 'Court 2', ...north(300) },
};

const pickedUp = ({ courier, order }) => pickUp(courier, order);
const delivered = (scene) => pickedUp(scene).then(() => deliver(scene.courier, scene.order));
const unopenedCampus = async () => ({ id: (await makeCampus({ active: false })).id });

export const PERMISSIONS = {
  signUp: open({ email, name: 'Ana Silva', phone: '2025550143', acceptTerms: true }),
  requestCode: open({ email }),
  verifyCode: open({ email, code: '123456' }),
  signIn: open({ email, password: 'not the password' }),
  listCampuses: open(),
  suggestCollege: open({ email, name: 'Hillside College' }),

  signOut: own(alone()),
  getMe: own(),
  updateMe: own(alone({ name: 'Riley Park', notificationSettings: { chat: false } })),
  deleteMe: own(alone()),
  changePassword: own({ password: 'a new password' }),
  requestEmailChange: own({ email }),
  confirmEmailChange: own({ email, code: '123456' }),
  savePushToken: own({ token: 'device-1' }),
  listLocations: own(),
  saveLocation: only(['orderer'], ({ location }) => ({ ...HOME, id: location.id })),
  deleteLocation: own(({ location }) => ({ id: location.id })),
  listNotifications: own(),
  readNotifications: own(),

  sendReport: only([...BOTH, 'former'], ({ order }) => ({ kind: 'person', orderId: order.id, text: 'Rude' })),
  blockPerson: only([...BOTH, 'former'], alone()),
  listBlocks: own(after(({ courier, order }) => courier.call('blockPerson', { id: order.id }))),
  unblock: own(async ({ orderer, order }) => {
    await orderer.call('blockPerson', { id: order.id });
    return { id: (await orderer.call('listBlocks')).items[0].id };
  }),

  chooseCampus: own(({ campus }) => ({ campusId: campus.id })),
  joinWaitlist: own(unopenedCampus),
  leaveWaitlist: own(async ({ orderer }) => {
    const campus = await unopenedCampus();
    await orderer.call('joinWaitlist', campus);
    return campus;
  }),
  listPlaces: own(),
  saveCourierDetails: own({ studentId: 'A1234567', attestationVersion: ATTESTATION.version }),
  submitApplication: own(),
  withdrawApplication: own(alone()),
  updateCourier: own(alone({ onDuty: false })),

  quote: own(trip),
  createOrder: own({ ...trip, type: 'dining', description: 'Soup', holdCents: 400 }),
  findCheckout: own(async ({ orderer }) => {
    const id = key();
    await orderer.call('createOrder', {
      ...trip,
      key: id,
      type: 'dining',
      description: 'Blue door',
      holdCents: 400,
    });
    return { id };
  }),
  listOrders: own({ scope: 'active' }),
  getOrder: only(['orderer']),
  cancelOrder: only(['orderer'], alone({ chargeCents: 200 })),
  confirmOrder: only(
    ['orderer'],
    after(({ courier, order }) => giveBack(courier, order, 'place_closed')),
  ),
  findAnotherCourier: only(['orderer'], async ({ order }) => {
    clock.advance(45 * MINUTE);
    await flagStalled(order.id);
  }),
  answerCost: only(
    ['orderer'],
    after(({ courier, order }) => claimCost(courier, order, 900), { amountCents: 900, approve: true }),
  ),
  changeTip: only(['orderer'], after(delivered, { tipCents: 300 })),
  rateOrder: only(BOTH, after(delivered, { stars: 5 })),

  correctContact: only(
    ['orderer'],
    { party: 'recipient', name: 'Al Kim', phone: '2025550199' },
    'person_to_person',
  ),
  replaceLink: only(['orderer'], { party: 'recipient' }, 'person_to_person'),
  tellPresence: only(['orderer'], { inMinutes: 5 }, 'person_to_person'),

  listMessages: only(BOTH),
  sendMessage: only(BOTH, { body: 'Hello' }),
  readMessages: only(BOTH),
  getPhoto: only(BOTH, ({ photoId }) => ({ id: photoId })),
  uploadPhoto: only(['orderer'], async ({ photoId }) => {
    const form = new FormData();
    form.append('photo', new Blob([await jpeg('red')]), 'photo.jpg');
    return { id: photoId, form };
  }),

  listOpenJobs: only(['stranger', 'otherCampus', 'former', 'courier']),
  listMyJobs: own(),
  listEndedJobs: own(),
  getJob: only(['courier']),
  acceptJob: only(
    ['stranger'],
    after(({ courier, order }) => giveBack(courier, order)),
  ),
  claimCost: only(['courier'], { amountCents: 900 }),
  pickUp: only(['courier'], alone()),
  reportNobodyThere: only(['courier'], after(pickedUp)),
  deliver: only(['courier'], async (scene) => {
    await pickedUp(scene);
    return { photoId: await uploadPhoto(scene.courier) };
  }),
  giveBack: only(['courier'], alone({ reason: 'other' })),
  claimPurchase: only(['former'], async ({ former }) => ({
    amountCents: 900,
    photoId: await uploadPhoto(former),
  })),

  startPaymentSetup: own({ kind: 'card', returnUrl: 'quadhop://payment-return' }),
  savePaymentMethod: own(({ server, orderer }) => ({
    kind: 'card',
    token: server.sandbox.issueToken({ kind: 'card', customer: orderer.id, behavior: 'declined' }),
  })),
  removeCard: own(alone()),
  payDebt: only(['orderer'], async ({ orderer, order }) => ({
    id: (await Debt.create({ userId: orderer.id, orderId: order.id, amountCents: 900 })).id,
  })),
  getEarningTotals: own(),
  listEarnings: own(),
  listPayouts: own(),
};

const sharedScenes = {};

/** A scene that is ready for this endpoint, and a maker of its well-formed arguments. */
export async function stage(server, name) {
  const { prepare, type } = PERMISSIONS[name];
  const isAlone = typeof prepare === 'function';
  const scene = await (isAlone ? makeScene(server, type) : (sharedScenes[type] ??= makeScene(server, type)));
  const given = isAlone ? await prepare(scene) : prepare;
  return { scene, args: () => ({ id: scene.order.id, key: key(), ...given }) };
}
