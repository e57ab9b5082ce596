import { expect, test } from 'vitest';
import { Campus, Place } from '../../../mobile/backend/src/models';
import { accept, deliver, key, makePair, north, orderAt, pickUp, placeOrder } from '../../support';
import { answerTo, reread } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();
const pin = (meters) => ({ name: 'The lawn', ...north(meters) });
const HOME = { label: 'Home', building: 'Birch Hall', room: '12', ...north(500) };

test.each([
  [0, 300],
  [999, 400],
  [1000, 400],
  [1001, 500],
  [2300, 600],
  [5500, 800],
])(
  'a trip of %i m costs %i¢ in the quote, on the receipt and on the card',
  async (distanceMeters, feeCents) => {
    const { orderer, courier } = await makePair(server);
    const trip = { pickup: pin(-2750), dropoff: pin(distanceMeters - 2750) };
    expect(await orderer.call('quote', trip)).toEqual({ distanceMeters, feeCents });

    const order = await orderAt('delivered', orderer, courier, { ...trip, holdCents: feeCents });
    await server.drain();
    expect(order.receipt).toMatchObject({ feeCents, totalCents: feeCents });
    expect(server.sandbox.ledger.order(order.id).captured).toBe(feeCents);
  },
);

test.each(['pickup', 'dropoff'])(
  'a %s on the boundary is inside, and a meter further is not',
  async (end) => {
    const { orderer } = await makePair(server);
    const trip = (meters) => ({ pickup: pin(0), dropoff: pin(0), [end]: pin(meters), holdCents: 600 });
    for (const meters of [3001, 9000]) {
      await expect(placeOrder(orderer, trip(meters))).rejects.toMatchObject({
        body: { code: 'outside_area', fields: { [end]: 'Outside the delivery area' } },
      });
    }
    expect(await answerTo(placeOrder(orderer, trip(3000)))).toBe('ok');
  },
);

test('an order keeps its address, pin and fee when its location and place are edited, then deleted', async () => {
  const { campus, orderer } = await makePair(server);
  const { id } = await orderer.call('saveLocation', { id: key(), ...HOME });
  const order = await placeOrder(orderer, { dropoff: { locationId: id } });
  expect(order).toMatchObject({
    dropoff: { name: 'Birch Hall', detail: '12', ...north(500) },
    feeCents: 400,
  });
  const where = { id: campus.dining.id };

  await orderer.call('saveLocation', { id, label: 'Home', building: 'Far Hall', room: '1', ...north(2500) });
  await Place.update({ name: 'South Dining', ...north(-2000) }, { where });
  expect(await reread(orderer, order)).toEqual(order);

  await orderer.call('deleteLocation', { id });
  await Place.destroy({ where });
  expect(await reread(orderer, order)).toEqual(order);
});

test('a one-off drop-off is not saved', async () => {
  const { orderer } = await makePair(server);
  await placeOrder(orderer, { dropoff: pin(200) });
  expect(await orderer.call('listLocations')).toEqual([]);
});

test('someone else’s location and another campus’s place cannot be used', async () => {
  const { orderer, courier } = await makePair(server);
  const { id: locationId } = await courier.call('saveLocation', { id: key(), ...HOME });
  const placeId = (await makePair(server)).campus.dorm.id;
  for (const dropoff of [{ locationId }, { placeId }]) {
    await expect(placeOrder(orderer, { dropoff, holdCents: 400 })).rejects.toThrow('no longer listed');
  }
});

test('a campus that closes takes no new orders, and finishes those under way', async () => {
  const { campus, orderer, courier } = await makePair(server);
  const order = await placeOrder(orderer);
  await Campus.update({ active: false }, { where: { id: campus.id } });

  expect(await answerTo(placeOrder(orderer, { holdCents: 400 }))).toBe('campus_closed');
  await accept(courier, order);
  await pickUp(courier, order);
  expect(await deliver(courier, order)).toMatchObject({ status: 'delivered' });
});
