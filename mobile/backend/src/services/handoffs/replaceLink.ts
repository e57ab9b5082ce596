import { Refusal, type Input } from '@quadhop/contract';
import type { Viewer } from '../accounts/sessions';
import { asOrderer } from '../orders/access';
import { recordEvent } from '../orders/history';
import { requirePersonToPerson } from './access';
import { renewHandoff } from './codes';
import { linksAreOpen } from './links';

export const replaceLink = (viewer: Viewer, input: Input<'replaceLink'>) =>
  asOrderer(viewer, 'replaceLink', input, async (order, by) => {
    requirePersonToPerson(order);
    if (!linksAreOpen(order))
      throw new Refusal('wrong_status', { message: 'This order’s links have closed' });
    await renewHandoff(order, input.party);
    await recordEvent(order, 'link_replaced', by, { party: input.party });
  });
