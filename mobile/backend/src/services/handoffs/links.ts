import { after, hasPassed, WINDOWS } from '@quadhop/contract';
import { runtime } from '../../runtime';
import { digest, keyedDigest, randomToken } from '../secrets';

export const LINK_PATH = '/h';

/** 132 bits. The database holds its seed and digest, which without the secret key open nothing. */
const tokenOf = (seed: string) => keyedDigest('link', seed).slice(0, 22);

export function newLink(): { linkSeed: string; linkDigest: string } {
  const linkSeed = randomToken();
  return { linkSeed, linkDigest: digest(tokenOf(linkSeed)) };
}

export const linkUrl = (seed: string): string =>
  `${runtime().settings.PUBLIC_URL}${LINK_PATH}/${tokenOf(seed)}`;

export const linksAreOpen = (order: { endedAt: Date | null }): boolean =>
  order.endedAt === null || !hasPassed(after(order.endedAt, WINDOWS.linkAfterEnd), Date.now());
