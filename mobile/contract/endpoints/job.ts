import { z } from 'zod';
import { GIVE_BACK_REASONS } from '../rules/status';
import { Done, Keyed, pageOf, PageQuery } from '../schemas/fields';
import { EndedJob, JobCard, JobView } from '../schemas/job';
import { CostClaim, Deliver, PickUp } from '../schemas/request';
import type { EndpointTable } from './endpoint';

export const jobEndpoints = {
  listOpenJobs: {
    method: 'get',
    path: '/jobs/open',
    summary: 'List the open jobs on your campus, newest first',
    input: PageQuery,
    output: pageOf(JobCard),
  },
  listMyJobs: {
    method: 'get',
    path: '/jobs/mine',
    summary: 'List the jobs that you hold',
    output: z.array(JobView),
  },
  listEndedJobs: {
    method: 'get',
    path: '/jobs/ended',
    summary: 'List your jobs that ended in the last day, newest first',
    output: z.array(EndedJob),
  },
  getJob: { method: 'get', path: '/jobs/:id', summary: 'Read a job of yours', output: JobView },
  acceptJob: {
    method: 'post',
    path: '/jobs/:id/accept',
    summary: 'Accept an open job',
    input: Keyed,
    output: JobView,
  },
  claimCost: {
    method: 'post',
    path: '/jobs/:id/cost',
    summary: 'Ask for a higher item cost before buying, or change the cost after pickup',
    input: CostClaim,
    output: JobView,
  },
  pickUp: {
    method: 'post',
    path: '/jobs/:id/pick-up',
    summary: 'Mark a job picked up',
    input: PickUp,
    output: JobView,
  },
  reportNobodyThere: {
    method: 'post',
    path: '/jobs/:id/nobody-there',
    summary: 'Start the wait at the drop-off',
    input: Keyed,
    output: JobView,
  },
  deliver: {
    method: 'post',
    path: '/jobs/:id/deliver',
    summary: 'Mark a job delivered',
    input: Deliver,
    output: JobView,
  },
  giveBack: {
    method: 'post',
    path: '/jobs/:id/give-back',
    summary: 'Give an accepted job back',
    input: Keyed.extend({ reason: z.enum(GIVE_BACK_REASONS) }),
    output: Done,
  },
  claimPurchase: {
    method: 'post',
    path: '/jobs/:id/purchase-claim',
    summary: 'Ask to be repaid for items bought before the job ended',
    input: CostClaim.extend({
      amountCents: CostClaim.shape.amountCents.min(1, 'Enter what you paid'),
      photoId: z.uuid('Add the receipt').toLowerCase(),
    }),
    output: Done,
  },
} as const satisfies EndpointTable;
