import { DAY, HOUR, MINUTE } from '@quadhop/contract';

// docs/rules.md once more, sharing no code with the server. Each rule names the refusals that apply
// to a call, and what the call does when none does.

export const isHeld = (order) => ['accepted', 'picked_up'].includes(order.status);
export const isActive = (order) => order.status === 'open' || isHeld(order);
export const heldForItems = (order) => order.estimate + Math.floor(order.estimate / 5);
export const secondHold = (order, cost = order.approved) =>
  cost - heldForItems(order) >= 50 ? cost - heldForItems(order) : 0;
export const cancelCharge = (order) => (order.status === 'accepted' ? order.fee / 2 : 0);

const agreed = (order) => Math.max(heldForItems(order), order.approved);

const notTheirs = ({ order, courier }) => ({
  not_found: order.courier !== courier && !order.former.includes(courier),
  job_ended: order.former.includes(courier) || (order.courier === courier && !isHeld(order)),
});

function nameCost(order, cost) {
  if (order.status === 'picked_up') order.spent = cost;
  if (cost <= agreed(order)) order.asked = null;
  else if (cost !== order.asked?.cost) order.asked = { cost, at: Date.now(), declined: false };
}

function chargeFee(order, fee) {
  order.bill += fee;
  order.courier.due += (fee / 5) * 4;
  order.margin += fee / 5;
}

/** A tip, or a change to it, taking effect. */
export function moveTip(order, change) {
  const { courier } = order;
  order.bill += change;
  courier.due += Math.max(0, change - courier.unrecovered);
  courier.unrecovered = Math.max(0, courier.unrecovered - change);
}

export function expireDue({ orders }) {
  for (const order of orders)
    if (order.status === 'open' && Date.now() >= order.deadline) order.status = 'expired';
}

export const rules = {
  createOrder: {
    refusals: ({ order: { orderer } }, { orders }) => ({
      debt_owed: orderer.debts.length > 0,
      limit_reached: orders.filter((order) => order.orderer === orderer && isActive(order)).length >= 10,
    }),
    apply({ order }, { orders }, { id }) {
      orders.push(Object.assign(order, { id, status: 'open', deadline: Date.now() + HOUR }));
    },
  },
  acceptJob: {
    refusals: ({ order, courier }, { orders }) =>
      order.courier === courier && isHeld(order)
        ? {}
        : {
            already_taken: order.courier !== null,
            job_unavailable:
              order.status !== 'open' ||
              order.hidden ||
              Date.now() >= order.deadline ||
              order.former.includes(courier),
            at_capacity: orders.filter((each) => each.courier === courier && isHeld(each)).length >= 3,
            accepts_paused:
              courier.giveBackDays.filter((day) => day === Math.floor(Date.now() / DAY)).length >= 3,
          },
    apply({ order, courier }) {
      if (order.status === 'open') Object.assign(order, { status: 'accepted', courier });
    },
  },
  giveBack: {
    refusals: (call) => ({ ...notTheirs(call), wrong_status: call.order.status === 'picked_up' }),
    apply({ order, courier, args }) {
      order.former.push(courier);
      courier.giveBackDays.push(Math.floor(Date.now() / DAY));
      const hidden = args.reason === 'place_closed';
      Object.assign(order, {
        status: 'open',
        courier: null,
        asked: null,
        approved: 0,
        hidden,
        deadline: Date.now() + HOUR,
      });
    },
  },
  confirmOrder: {
    refusals: ({ order }) => ({
      wrong_status: order.status !== 'open' || !order.hidden || Date.now() >= order.deadline,
    }),
    apply: ({ order }) => Object.assign(order, { hidden: false, deadline: Date.now() + HOUR }),
  },
  cancelOrder: {
    refusals: ({ order, args }) => ({
      wrong_status: !['open', 'accepted'].includes(order.status),
      amount_changed: args.chargeCents !== cancelCharge(order),
    }),
    apply({ order }) {
      if (order.courier) chargeFee(order, cancelCharge(order));
      order.status = 'cancelled';
    },
  },
  claimCost: {
    refusals: notTheirs,
    apply: ({ order, args }) => nameCost(order, args.amountCents),
  },
  answerCost: {
    refusals: ({ order, args }) => ({
      wrong_status: !isHeld(order) || !order.asked,
      amount_changed: args.amountCents !== order.asked?.cost,
    }),
    apply({ order, args }) {
      if (args.approve) Object.assign(order, { approved: args.amountCents, asked: null });
      else order.asked.declined = true;
    },
  },
  pickUp: {
    refusals: (call) => ({ ...notTheirs(call), wrong_status: call.order.status === 'picked_up' }),
    apply({ order, args }) {
      order.status = 'picked_up';
      nameCost(order, args.itemCostActualCents);
    },
  },
  deliver: {
    refusals({ order, courier, args }) {
      const { asked } = order;
      const mayGoShort =
        asked && args.atHeldAmount && (asked.declined || Date.now() >= asked.at + 10 * MINUTE);
      return {
        ...notTheirs({ order, courier }),
        wrong_status: order.status === 'accepted',
        cost_unapproved: asked && !mayGoShort,
      };
    },
    apply({ order, courier }) {
      const repaid = Math.min(order.spent, agreed(order));
      const charged = Math.min(repaid, heldForItems(order)) + secondHold(order, repaid);
      Object.assign(order, {
        status: 'delivered',
        deliveredAt: Date.now(),
        bill: charged,
        absorbed: repaid - charged,
      });
      courier.due += repaid;
      chargeFee(order, order.fee);
      moveTip(order, order.tip);
    },
  },
  // These two take effect when the provider says so, which may be steps later: see checks.ts.
  changeTip: {
    refusals: ({ order, args }) => ({
      wrong_status: order.status !== 'delivered' || Date.now() >= order.deliveredAt + DAY,
      invalid: args.tipCents > order.tip && args.tipCents < order.tip + 50,
    }),
  },
  payDebt: { refusals: () => ({}) },
};
