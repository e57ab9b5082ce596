import { randomUUID } from 'node:crypto';
import { totalHold, type Args } from '@quadhop/contract';
import sharp from 'sharp';
import type { TestUser } from './people';

export const key = randomUUID;

export const jpeg = (background = 'gray', size = 64) =>
  sharp({ create: { width: size, height: size, channels: 3, background } })
    .jpeg()
    .toBuffer();

export async function uploadPhoto(person: Pick<TestUser, 'call'>, bytes?: Buffer, id: string = key()) {
  const form = new FormData();
  form.append(
    'photo',
    new Blob([new Uint8Array(bytes ?? (await jpeg()))], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  await person.call('uploadPhoto', { id, form });
  return id;
}

type OrderFields = Partial<Args<'createOrder'>>;

/** What checkout sends. By default a dining order to the dorm, with a 400¢ fee and nothing else to pay. */
export async function orderRequest(
  orderer: TestUser,
  fields: OrderFields = {},
): Promise<Args<'createOrder'>> {
  const { dining, dorm } = orderer.campus;
  const request = {
    key: key(),
    type: 'dining' as const,
    description: 'Veggie wrap, iced tea',
    pickup: { placeId: dining.id },
    dropoff: { placeId: dorm.id, detail: 'Room 214' },
    itemCostEstimateCents: 0,
    tipCents: 0,
    ...(fields.type === 'kiosk' && { photoIds: fields.photoIds ?? [await uploadPhoto(orderer)] }),
    ...fields,
  };
  const holdCents = fields.holdCents ?? totalHold({ ...request, ...(await orderer.call('quote', request)) });
  return { ...request, holdCents };
}

/** Fields for an order between two friends of the orderer, with codes. */
export const BETWEEN_FRIENDS = {
  type: 'person_to_person',
  description: 'Laptop charger, white',
  ordererIs: 'neither',
  senderName: 'Jordan Lee',
  senderPhone: '+12025550111',
  recipientName: 'Alex Kim',
  recipientPhone: '+12025550122',
  itemSize: 'pocket',
  itemConfirmed: true,
  useCodes: true,
} satisfies OrderFields;

export const placeOrder = async (orderer: TestUser, fields?: OrderFields) =>
  orderer.call('createOrder', await orderRequest(orderer, fields));

type WithId = { id: string };

export const accept = (courier: TestUser, { id }: WithId) => courier.call('acceptJob', { id, key: key() });

export const pickUp = (courier: TestUser, { id }: WithId, fields: Partial<Args<'pickUp'>> = {}) =>
  courier.call('pickUp', { id, key: key(), ...fields });

export const deliver = async (courier: TestUser, { id }: WithId, fields: Partial<Args<'deliver'>> = {}) =>
  courier.call('deliver', {
    id,
    key: key(),
    photoId: fields.photoId ?? (await uploadPhoto(courier)),
    ...fields,
  });

/** An order without codes, placed and then carried as far as `status`. */
export async function orderAt(
  status: 'accepted' | 'picked_up' | 'delivered',
  orderer: TestUser,
  courier: TestUser,
  fields?: OrderFields,
) {
  const order = await placeOrder(orderer, fields);
  await accept(courier, order);
  if (status !== 'accepted') await pickUp(courier, order);
  if (status === 'delivered') await deliver(courier, order);
  return orderer.call('getOrder', { id: order.id });
}
