import { toPage } from '../models';
import { presentBlock } from '../presenters/account';
import { blockPerson, listBlocks, unblock } from '../services/accounts/blocks';
import { sendReport } from '../services/reports/send';
import { thenDone, type Controllers } from './controller';

export const safetyController = {
  sendReport: thenDone(sendReport),
  blockPerson: thenDone(blockPerson),
  listBlocks: async ({ viewer, input }) => toPage(await listBlocks(viewer, input), input, presentBlock),
  unblock: thenDone(unblock),
} satisfies Partial<Controllers>;
