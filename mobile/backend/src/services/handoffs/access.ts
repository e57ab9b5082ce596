import { Refusal } from '@quadhop/contract';
import type { Order } from '../../models';
import { rateLimiter, spend } from '../rateLimit';

export const LINK_ALLOWANCES = {
  /** By IP address: a campus behind one can keep 500 pages open. */
  linkVisits: { points: 6000, duration: 60 },
  linkReads: { points: 120, duration: 60 },
  /** Each answer alerts two people. */
  linkAnswers: { points: 10, duration: 600 },
};

export const spendLinkAllowance = (name: keyof typeof LINK_ALLOWANCES, caller: string): Promise<void> =>
  spend(rateLimiter(name, LINK_ALLOWANCES[name]), caller);

export function requirePersonToPerson(order: Order): void {
  if (order.type !== 'person_to_person')
    throw new Refusal('wrong_status', { message: 'This is not a person-to-person order' });
}
