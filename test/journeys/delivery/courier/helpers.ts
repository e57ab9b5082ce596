import sharp from 'sharp';
import type { Page, TestServer, TestUser } from '../../../browser';
import { openOrder } from '../../../browser/orderer';

export * from '../../../browser';
export { heading } from '../../../browser/account';
export * from '../../../browser/courier';

/** Covered screens stay in the page, with their text. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).last();

export async function watchOrder(page: Page, description?: string) {
  await openOrder(page, description);
  return page;
}

export async function ledgerOf(server: TestServer, order: { id: string }) {
  await server.drain();
  return server.sandbox.ledger.order(order.id);
}

/** The strongest color of the order's photo of this kind. */
export async function photoColor(
  server: TestServer,
  orderer: TestUser,
  { id }: { id: string },
  kind: string,
) {
  const { attachments } = await orderer.call('getOrder', { id });
  const { url } = attachments.find((attachment) => attachment.kind === kind);
  const reply = await fetch(server.url + url, { headers: { Authorization: `Bearer ${orderer.token}` } });
  const { channels } = await sharp(await reply.arrayBuffer()).stats();
  const means = channels.map(({ mean }) => mean);
  return ['red', 'green', 'blue'][means.indexOf(Math.max(...means))];
}
