import { toPage } from '../models';
import { presentOrder, presentSummary } from '../presenters/order';
import type { Viewer } from '../services/accounts/sessions';
import { answerCost } from '../services/orders/answerCost';
import { cancelOrder } from '../services/orders/cancel';
import { checkout, findCheckout } from '../services/orders/checkout';
import { quote } from '../services/orders/quote';
import { rateOrder } from '../services/orders/rate';
import { readOrder, readOrders } from '../services/orders/read';
import { confirmOrder, findAnotherCourier } from '../services/orders/release';
import { changeTip } from '../services/orders/tip';
import { thenDone, thenShow, type Controllers } from './controller';

const showOrder = async ({ viewer, input }: { viewer: Viewer; input: { id: string } }) =>
  presentOrder(await readOrder(viewer.id, input.id));

export const thenOrder = thenShow(showOrder);

export const orderController = {
  async quote({ viewer, input }) {
    const { distanceMeters, feeCents } = await quote(viewer, input);
    return { distanceMeters, feeCents };
  },
  createOrder: async ({ viewer, input }) =>
    showOrder({ viewer, input: { id: await checkout(viewer, input) } }),
  async findCheckout({ viewer, input }) {
    const id = await findCheckout(viewer, input.id);
    return { order: id ? await showOrder({ viewer, input: { id } }) : null };
  },
  listOrders: async ({ viewer, input }) => toPage(await readOrders(viewer.id, input), input, presentSummary),
  getOrder: showOrder,
  cancelOrder: thenOrder(cancelOrder),
  confirmOrder: thenOrder(confirmOrder),
  findAnotherCourier: thenOrder(findAnotherCourier),
  answerCost: thenOrder(answerCost),
  changeTip: thenOrder(changeTip),
  rateOrder: thenDone(rateOrder),
} satisfies Partial<Controllers>;
