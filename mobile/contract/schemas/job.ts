import { z } from 'zod';
import { PARTIES } from '../rules/handoff';
import { field } from './fields';
import { OrderCore, orderHistory, Person, Presence, Spot } from './order';

const { id, instant } = field;
const PublicSpot = Spot.pick({ name: true, lat: true, lng: true });

/** An open order as every courier on its campus may see it. */
export const JobCard = OrderCore.pick({
  id: true,
  type: true,
  distanceMeters: true,
  itemSize: true,
  tipCents: true,
  readyAt: true,
  createdAt: true,
  expiresAt: true,
}).extend({
  pickup: PublicSpot,
  dropoff: PublicSpot,
  description: z.string().nullable(),
  /** Fee share and tip. */
  payoutCents: z.int(),
  /** The most that the courier may have to pay for the items. */
  frontCents: z.int(),
});
export type JobCard = z.infer<typeof JobCard>;

/** An order as its courier sees it. Once it ends, all that its card did not show is null or empty. */
export const JobView = OrderCore.extend({
  ...orderHistory,
  payoutCents: z.int(),
  orderer: Person.extend({ phone: z.string() }).nullable(),
  handoffs: z.array(z.object({ party: z.enum(PARTIES), triesLeft: z.int(), presence: Presence.nullable() })),
});
export type JobView = z.infer<typeof JobView>;

/** A job that left the courier's hands in the last day. */
export const EndedJob = z.object({
  id,
  type: OrderCore.shape.type,
  pickupName: z.string(),
  dropoffName: z.string(),
  ending: z.enum(['delivered', 'cancelled', 'released']),
  outcome: OrderCore.shape.outcome,
  endedAt: instant,
  canRate: z.boolean(),
  /** For items bought before the job ended undelivered. Null when there can be none. */
  claim: z.enum(['possible', 'sent', 'repaid', 'refused']).nullable(),
});
export type EndedJob = z.infer<typeof EndedJob>;
