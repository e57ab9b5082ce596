import { correctContact } from '../services/handoffs/correctContact';
import { tellPresence } from '../services/handoffs/presence';
import { replaceLink } from '../services/handoffs/replaceLink';
import type { Controllers } from './controller';
import { thenOrder } from './order.controller';

export const handoffController = {
  correctContact: thenOrder(correctContact),
  replaceLink: thenOrder(replaceLink),
  tellPresence: thenOrder(tellPresence),
} satisfies Partial<Controllers>;
