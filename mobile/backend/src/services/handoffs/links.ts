import { after, hasPassed, Refusal, WINDOWS, type Party } from '@quadhop/contract';
import { Handoff, sql } from '../../models';
import { runtime } from '../../runtime';
import { tell } from '../../sockets/announce';
import { digest, keyedDigest, randomToken } from '../secrets';

export const LINK_PATH = '/h';

/**
 * 130 bits, in letters and digits, since a messenger may take `-` or `_` for punctuation.
 * The database holds its seed and digest, which without the secret key open nothing.
 */
const tokenOf = (seed: string) => keyedDigest('link', seed).replace(/[-_]/g, '').slice(0, 22);

export function newLink(): { linkSeed: string; linkDigest: string } {
  const linkSeed = randomToken();
  return { linkSeed, linkDigest: digest(tokenOf(linkSeed)) };
}

export const linkUrl = (seed: string): string =>
  `${runtime().settings.PUBLIC_URL}${LINK_PATH}/${tokenOf(seed)}`;

export const linksAreOpen = (order: { endedAt: Date | null }): boolean =>
  order.endedAt === null || !hasPassed(after(order.endedAt, WINDOWS.linkAfterEnd), Date.now());

export interface Link {
  linkDigest: string;
  linkOpenedAt: Date | null;
  party: Party;
  orderId: string;
  ordererId: string;
  ordererName: string;
  courierPhotoId: string | null;
  endedAt: Date | null;
  timeZone: string;
}

/** A link that was replaced or has closed is as unknown as one that never was. */
export async function findLink(token: string): Promise<Link> {
  const [link] = await sql<Link>(
    `SELECT h.link_digest AS "linkDigest", h.link_opened_at AS "linkOpenedAt", h.party,
       o.id AS "orderId", o.orderer_id AS "ordererId", o.ended_at AS "endedAt", u.name AS "ordererName",
       (SELECT photo_id FROM users WHERE id = o.courier_id) AS "courierPhotoId",
       (SELECT time_zone FROM campuses WHERE id = o.campus_id) AS "timeZone"
     FROM handoffs h JOIN orders o ON o.id = h.order_id JOIN users u ON u.id = o.orderer_id
     WHERE h.link_digest = $1 AND u.deleted_at IS NULL`,
    digest(token),
  );
  if (!link || !linksAreOpen(link)) throw new Refusal('not_found');
  return link;
}

export async function markOpened({ linkDigest, linkOpenedAt, orderId, ordererId }: Link): Promise<void> {
  if (linkOpenedAt) return;
  await Handoff.update({ linkOpenedAt: new Date() }, { where: { linkDigest, linkOpenedAt: null } });
  tell([ordererId], 'order:changed', { id: orderId });
}
