import { costStanding, hasItemCost, isHeld, LIMITS, Refusal, settleDelivery } from '@quadhop/contract';
import { earn } from './earnings';
import { attachment, charge, move } from './moves';
import { jobCard, jobView } from './views';
import { campusOf, found, now, paged, type Caller, type Routes } from './world';

function campusOrders({ world, user }: Caller) {
  if (user.me.courierStatus !== 'approved') throw new Refusal('not_courier');
  if (!user.me.onDuty) throw new Refusal('off_duty');
  return world.orders.filter(({ campus }) => campus.id === campusOf(user).id);
}

const jobsOf = ({ world, user }: Caller) => world.orders.filter(({ courier }) => courier === user);
const heldJobs = (caller: Caller) => jobsOf(caller).filter(({ view }) => isHeld(view.status));
const jobOf = (id: string, caller: Caller) => found(jobsOf(caller).find(({ view }) => view.id === id));

function heldJob(id: string, caller: Caller) {
  const job = jobOf(id, caller);
  if (!isHeld(job.view.status)) throw new Refusal('job_ended');
  return job;
}

export const jobRoutes: Routes = {
  listOpenJobs(page, caller) {
    const open = campusOrders(caller).filter(
      ({ view, orderer }) => view.status === 'open' && orderer !== caller.user,
    );
    return paged(open.map(jobCard), page);
  },

  listMyJobs: (_input, caller) => heldJobs(caller).map(jobView).reverse(),

  listEndedJobs: (_input, caller) =>
    jobsOf(caller)
      .filter(({ view }) => !isHeld(view.status))
      .map(({ view, stars }) => ({
        ...view,
        pickupName: view.pickup.name,
        dropoffName: view.dropoff.name,
        ending: view.status === 'delivered' ? 'delivered' : 'cancelled',
        endedAt: view.endedAt ?? now(),
        canRate: view.status === 'delivered' && !stars.has(caller.user),
        claim: view.status === 'cancelled' && hasItemCost(view.type) ? 'possible' : null,
      })),

  getJob: ({ id }, caller) => jobView(jobOf(id, caller)),

  acceptJob({ id }, caller) {
    const order = found(campusOrders(caller).find(({ view }) => view.id === id));
    if (order.orderer === caller.user) throw new Refusal('own_order');
    if (order.view.status !== 'open') throw new Refusal(order.courier ? 'already_taken' : 'job_unavailable');
    if (heldJobs(caller).length >= LIMITS.activeJobs) throw new Refusal('at_capacity');
    order.courier = caller.user;
    order.view.acceptedAt = now();
    move(caller.world, order, 'accepted', 'courier');
    return jobView(order);
  },

  pickUp({ id, photoId, itemCostActualCents, tappedAt }, caller) {
    const job = heldJob(id, caller);
    const { view } = job;
    const bought = hasItemCost(view.type);
    const photos = photoId ? [attachment(caller.user, photoId, bought ? 'receipt' : 'item', true)] : [];
    move(caller.world, job, 'picked_up', 'courier');
    view.attachments.push(...photos);
    view.pickedUpAt = tappedAt ?? now();
    if (bought) view.itemCostActualCents = itemCostActualCents ?? view.itemCostEstimateCents;
    return jobView(job);
  },

  deliver({ id, photoId, outcome, tappedAt }, caller) {
    const job = heldJob(id, caller);
    const { view } = job;
    if (costStanding(view, now()) !== 'clear') throw new Refusal('cost_unapproved');
    const photo = attachment(caller.user, photoId, 'dropoff', true);
    move(caller.world, job, 'delivered', 'courier', { outcome });
    view.attachments.push(photo);
    view.deliveredAt = tappedAt ?? now();
    view.outcome = outcome;
    const settlement = settleDelivery(view);
    charge(job, { ...view, itemCents: settlement.itemChargeCents });
    earn(caller.world, job, 'delivery', { ...settlement, tipCents: view.tipCents });
    return jobView(job);
  },
};
