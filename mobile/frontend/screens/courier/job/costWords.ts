import { coveredCost, formatCents, type JobView } from '@quadhop/contract';
import { ordererName } from '../ends';

/** What the sentences about an item cost are filled in with. */
export const costWords = (job: JobView, cents: number) => ({
  name: ordererName(job),
  amount: formatCents(cents),
  covered: formatCents(coveredCost(job)),
  extra: formatCents(cents - coveredCost(job)),
});
