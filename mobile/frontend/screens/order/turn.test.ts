import { MINUTE } from '@quadhop/contract';
import { createFakeServer } from '../../../../dev/fake';
import { orderRequest } from '../../../../dev/fake/requests';
import { turnOf } from './turn';

const NOW = new Date(2026, 9, 5, 12, 0).getTime();
const minutes = (count) => new Date(NOW + count * MINUTE).toISOString();

const accepted = { status: 'accepted', courier: { firstName: 'Riley' }, acceptedAt: minutes(-1) };
const carried = { ...accepted, status: 'picked_up', acceptedAt: minutes(-50), pickedUpAt: minutes(-4) };
const forAlex = { ...carried, type: 'person_to_person', ordererIs: 'sender', recipientName: 'Alex Kim' };
const handed = { ...forAlex, status: 'delivered', outcome: 'handed_over', deliveredAt: minutes(0) };

test.each(
  [
    [{ expiresAt: minutes(60.1) }, 'Looking for a courier. 60 min left.'],
    [{ expiresAt: minutes(0) }, 'Time is up. Releasing the hold on your card.'],
    [accepted, 'Riley is heading to North Dining. Drop-off in about 15 min.'],
    [{ ...accepted, readyAt: minutes(30) }, 'Riley will pick up your food when it’s ready, at 12:30 PM.'],
    [{ ...accepted, acceptedAt: minutes(-20) }, 'Riley has yet to pick up your food at North Dining.'],
    [carried, 'Riley has your food. About 6 min away.'],
    [
      { ...carried, pickedUpAt: minutes(-25) },
      'Riley has your food, and is taking longer than we estimated.',
    ],
    [{ ...carried, stalled: true }, 'Riley has your food but is overdue. We have told the Quadhop team.'],
    [
      { ...carried, costAnswer: 'waiting', costAskedCents: 1500 },
      'Your turn: Riley asks you to approve $15.00 for the items.',
    ],
    [
      { ...forAlex, ifAbsent: 'return', waitingSince: minutes(-5) },
      'Riley is at Maple Hall, Room 214 and can’t find Alex. It may now be taken back.',
    ],
    [
      { ...handed, events: [{ kind: 'delivered', at: minutes(-20) }] },
      'Riley handed it to Alex at 11:40 AM.',
    ],
    [
      { ...handed, events: [{ kind: 'delivered', at: minutes(0), noCodeReason: 'someone_else' }] },
      'Riley handed it to someone else at the drop-off, at 12:00 PM.',
    ],
    [
      { status: 'expired', events: [{ kind: 'released', giveBackReason: 'place_closed' }] },
      'This was given back and not posted again in time. The hold on your card was released.',
    ],
  ].map(([fields, text]) => ({ fields, text })),
)('$text', async ({ fields, text }) => {
  const server = createFakeServer();
  const campus = server.addCampus();
  const order = await server.addStudent(campus).call('createOrder', orderRequest(campus));
  expect(turnOf({ ...order, createdAt: minutes(-55), ...fields }, NOW).text).toBe(text);
});
