import {
  accept,
  BETWEEN_FRIENDS,
  key,
  makeCampus,
  makeCourier,
  makeUser,
  north,
  orderAt,
  uploadPhoto,
} from '../support';
import { giveBack, sendMessage } from '../support/steps';

/** The stranger is an approved courier on the order's campus, and the former courier gave it back. */
export const OUTSIDERS = ['stranger', 'otherCampus', 'pending', 'suspended', 'former'];
export const SIGNED_IN = [...OUTSIDERS, 'courier', 'orderer'];
export const ROLES = ['signedOut', ...SIGNED_IN];

/** Of the orderer and their order, for no outsider. */
export const SECRETS = /Marguerite|Okafor|Alex Kim|2025550177|2025550122|Room 77Q|Knock twice|Blue door/;

export const HOME = { label: 'Home', building: 'Birch Hall', room: 'Room 77Q', ...north(500) };

/** An accepted order with a photo and a message, and someone in every position towards it. */
export async function makeScene(server, type = 'dining') {
  const [campus, farCampus] = await Promise.all([makeCampus(), makeCampus()]);
  const bystander = (courierStatus, home = campus) =>
    makeCourier(server, home, { courierStatus, card: null, payoutAccount: null });
  const [orderer, courier, former, stranger, otherCampus, pending, suspended] = await Promise.all([
    makeUser(server, campus, { name: 'Marguerite Okafor', phone: '+12025550177' }),
    makeCourier(server, campus, { card: null }),
    bystander('approved'),
    bystander('approved'),
    bystander('approved', farCampus),
    bystander('pending'),
    bystander('suspended'),
  ]);
  const photoId = await uploadPhoto(orderer);
  const location = await orderer.call('saveLocation', { id: key(), ...HOME });
  const order = await orderAt('accepted', orderer, former, {
    ...BETWEEN_FRIENDS,
    type,
    ordererIs: 'sender',
    dropoff: { locationId: location.id },
    note: 'Knock twice',
    photoIds: [photoId],
    holdCents: 400,
  });
  await giveBack(former, order);
  await accept(courier, order);
  await sendMessage(orderer, order, 'Blue door');

  const people = { signedOut: server, orderer, courier, former, stranger, otherCampus, pending, suspended };
  return { ...people, server, campus, order, photoId, location };
}
