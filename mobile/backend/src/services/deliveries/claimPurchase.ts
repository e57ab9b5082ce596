import { formatSpan, Refusal, WINDOWS, type Input } from '@quadhop/contract';
import { transaction } from '../../models';
import { presentEndedJob } from '../../presenters/job';
import { tell } from '../../sockets/announce';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';
import { attachPhotos } from '../photos/attach';
import { fileReport } from '../reports/file';
import { readEndedJobs } from './read';

/** One claim for each job that ended undelivered; a second changes nothing. The operator repays it. */
export const claimPurchase = (
  viewer: Viewer,
  { id, amountCents, photoId }: Input<'claimPurchase'>,
): Promise<void> =>
  transaction(async () => {
    await lockSelf(viewer);
    const job = (await readEndedJobs(viewer)).find((ended) => ended.id === id);
    if (!job)
      throw new Refusal('not_found', {
        message: `Only a job of yours that ended in the last ${formatSpan(WINDOWS.purchaseClaim)} can be claimed`,
      });
    const { claim } = presentEndedJob(job);
    if (claim === null) throw new Refusal('wrong_status', { message: 'This job has no purchase to claim' });
    if (claim !== 'possible') return;

    await attachPhotos(id, 'receipt', [photoId], viewer.id);
    await fileReport({ kind: 'purchase_claim', userId: viewer.id, orderId: id, amountCents });
    tell([viewer.id], 'order:changed', { id });
  });
