import { type Args, DAY, HOUR, MINUTE, type OrderType, totalHold } from '@quadhop/contract';
import { clock } from '../../test/support/clock';
import { key, uploadPhoto } from '../../test/support/orders';
import type { DemoPlace } from './campus';
import { signInAs, type TestLogin, testLogins } from './logins';
import { bagAtDoor, ticket } from './pictures';

const { maya, priya, sam, jordan, tomas } = testLogins;

interface Errand extends Partial<Args<'createOrder'>> {
  type: OrderType;
  from: DemoPlace;
  description: string;
  tipCents: number;
}

const errands = {
  bowl: {
    type: 'dining',
    from: 'North Commons',
    description: 'Chicken rice bowl and a lemonade',
    itemCostEstimateCents: 1150,
    tipCents: 200,
  },
  ramen: {
    type: 'restaurant',
    from: 'Noodle Lab',
    description: 'Spicy miso ramen, extra egg',
    itemCostEstimateCents: 1475,
    tipCents: 300,
  },
  burger: {
    type: 'kiosk',
    from: 'Union Grill Kiosk',
    description: 'Order 147: veggie burger and fries',
    tipCents: 100,
  },
  parcel: {
    type: 'package',
    from: 'Central Mail Room',
    description: 'Small box of textbooks, locker 52',
    tipCents: 150,
  },
  charger: {
    type: 'person_to_person',
    from: 'Main Library',
    description: 'Laptop charger, white',
    tipCents: 200,
    ordererIs: 'recipient',
    senderName: 'Alex Kim',
    senderPhone: '+12025550160',
    itemSize: 'pocket',
    itemConfirmed: true,
    useCodes: true,
  },
} satisfies Record<string, Errand>;

async function place(apiUrl: string, orderer: TestLogin, { from, ...errand }: Errand) {
  const { call } = await signInAs(apiUrl, orderer);
  const places = await call('listPlaces');
  const idOf = (wanted: DemoPlace) => places.find(({ name }) => name === wanted)?.id;
  const request = {
    key: key(),
    pickup: { placeId: idOf(from) },
    dropoff: { placeId: idOf(orderer.home), detail: `Room ${orderer.room}` },
    photoIds: errand.type === 'kiosk' ? [await uploadPhoto({ call }, await ticket(from, '147'))] : [],
    itemCostEstimateCents: 0,
    ...errand,
  };
  const holdCents = totalHold({ ...request, ...(await call('quote', request)) });
  return { call, order: await call('createOrder', { ...request, holdCents }) };
}

/** Past deliveries, made with the clock set back. `runJobs` pays each one out at its own time. */
export async function createHistory(apiUrl: string, runJobs: () => Promise<void>) {
  const past: [number, TestLogin, TestLogin, Errand][] = [
    [6 * DAY, priya, tomas, errands.bowl],
    [3 * DAY + 2 * HOUR, maya, jordan, errands.parcel],
    [2 * DAY, maya, tomas, errands.burger],
    [DAY + HOUR, priya, jordan, errands.ramen],
    [45 * MINUTE, maya, jordan, errands.bowl],
  ];
  for (const [ago, orderer, courierLogin, errand] of past) {
    clock.advance(-ago);
    const { call, order } = await place(apiUrl, orderer, errand);
    const { id } = order;
    const courier = await signInAs(apiUrl, courierLogin);
    clock.advance(2 * MINUTE);
    await courier.call('acceptJob', { id, key: key() });
    clock.advance(9 * MINUTE);
    await courier.call('pickUp', { id, key: key() });
    clock.advance(11 * MINUTE);
    await courier.call('deliver', { id, key: key(), photoId: await uploadPhoto(courier, await bagAtDoor()) });
    await call('rateOrder', { id, stars: errand.type === 'kiosk' ? 4 : 5 });
    await courier.call('rateOrder', { id, stars: 5 });
    await runJobs();
    clock.reset();
  }
}

const samples: [TestLogin, Errand][] = [
  [priya, errands.ramen],
  [sam, errands.burger],
  [priya, errands.charger],
  [sam, errands.parcel],
  [priya, errands.bowl],
];

/** Posts the next few of the sample jobs, which take turns. */
export async function postSampleJobs(apiUrl: string, count = samples.length) {
  const next = samples.splice(0, count);
  samples.push(...next);
  for (const [orderer, errand] of next) await place(apiUrl, orderer, errand);
}
