import { expect } from 'vitest';
import { sql } from '../../../mobile/backend/src/models';
import { isActive, isHeld, moveTip, secondHold } from './rules';

const LEGAL_HISTORY =
  /^placed( accepted released)*( expired| cancelled| accepted( cancelled| picked_up( delivered)?)?)?$/;

const sum = (items, amount) => items.reduce((total, item) => total + amount(item), 0);
const owedFor = (order) => sum(order.orderer.debts, (debt) => (debt.orderId === order.id ? debt.cents : 0));

const readOrders = (campus) =>
  sql(
    `SELECT id, status, courier_id AS "courierId", tip_cents AS tip,
       (SELECT string_agg(kind, ' ' ORDER BY seq) FROM order_events WHERE order_id = o.id AND kind IN
         ('placed', 'accepted', 'released', 'picked_up', 'delivered', 'cancelled', 'expired')) AS history,
       ARRAY(SELECT (details->>'amountCents')::int FROM order_events
         WHERE order_id = o.id AND kind = 'tip_changed' ORDER BY seq) AS tips,
       ARRAY(SELECT json_build_object('id', id, 'orderId', order_id, 'cents', amount_cents) FROM debts
         WHERE order_id = o.id AND settled_at IS NULL ORDER BY seq) AS debts
     FROM orders o WHERE campus_id = $1 ORDER BY seq`,
    campus.id,
  );

/** The server says when a tip changed. That it was asked for, and what follows from it, is the model's to say. */
function followTips(order, tips) {
  for (const tip of tips.slice(order.tipChanges)) {
    const request = order.tipRequests.findLast((each) => each.args.tipCents === tip && !each.tookEffect);
    expect(request, `a request for a tip of ${tip}`).toBeDefined();
    request.tookEffect = true;
    moveTip(order, tip - order.tip);
    order.tip = tip;
    expect(order.courier.unrecovered).toBeLessThanOrEqual(2000);
  }
  order.tipChanges = tips.length;
}

export async function checkStep({ campus, orders, orderers, couriers }, { ledger }) {
  const rows = await readOrders(campus);
  expect(rows).toHaveLength(orders.length);
  for (const [index, order] of orders.entries()) {
    const { history, tips, debts: _debts, ...row } = rows[index];
    followTips(order, tips);
    expect(row).toEqual({
      id: order.id,
      status: order.status,
      courierId: order.courier?.id ?? null,
      tip: order.tip,
    });
    expect(history).toMatch(LEGAL_HISTORY);
    const { held, captured, refunded } = ledger.order(order.id);
    expect(refunded).toBeLessThanOrEqual(captured);
    expect(captured).toBeLessThanOrEqual(isActive(order) ? 0 : held);
  }
  for (const courier of couriers) {
    expect(rows.filter((row) => row.courierId === courier.id && isHeld(row)).length).toBeLessThanOrEqual(3);
    expect(ledger.customer(courier.id).paidOut).toBeLessThanOrEqual(courier.due);
  }
  for (const orderer of orderers) {
    orderer.debts = rows.flatMap((row, index) => (orders[index].orderer === orderer ? row.debts : []));
  }
}

function failedCaptures(ledger, order) {
  const operations = ledger.operations();
  const holds = operations.filter(({ request }) => request.reference === order.id).map(({ key }) => key);
  return operations.filter(
    ({ request, result }) =>
      request.kind === 'capture' && result.status === 'failed' && holds.includes(request.hold),
  );
}

/** Against the provider's own ledger, once every job has run. */
export function checkBooks({ orders, orderers, couriers }, { ledger }) {
  const holdsOf = (order) => (isActive(order) ? 1 + Math.sign(secondHold(order)) : 0);
  for (const order of orders) {
    const { captured, refunded, openHolds } = ledger.order(order.id);
    expect(captured - refunded + owedFor(order), 'paid or owed').toBe(order.bill);
    expect(owedFor(order)).toBeLessThanOrEqual(
      sum(failedCaptures(ledger, order), ({ request }) => request.amountCents),
    );
    expect(openHolds, `holds on an order that is ${order.status}`).toBe(holdsOf(order));
  }
  for (const courier of couriers) expect(ledger.customer(courier.id).paidOut, 'paid out').toBe(courier.due);

  const accounts = [...orderers, ...couriers].map(({ id }) => ledger.customer(id));
  expect(
    sum(accounts, (account) => account.openHolds),
    'holds in all',
  ).toBe(sum(orders, holdsOf));

  const kept = sum(accounts, ({ captured, refunded, paidOut }) => captured - refunded - paidOut);
  const lost = sum(orders, (order) => order.margin - owedFor(order)) - kept;
  const tooSmallToCharge = orders.filter((order) => order.absorbed > 0);
  expect(lost, 'lost by the platform').toBeLessThanOrEqual(
    2000 * couriers.length + 49 * tooSmallToCharge.length,
  );
}
