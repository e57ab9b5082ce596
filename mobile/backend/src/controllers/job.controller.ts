import { toPage } from '../models';
import { presentCard, presentEndedJob, presentJob } from '../presenters/job';
import type { Viewer } from '../services/accounts/sessions';
import { acceptJob } from '../services/deliveries/accept';
import { claimCost } from '../services/deliveries/claimCost';
import { claimPurchase } from '../services/deliveries/claimPurchase';
import { deliver } from '../services/deliveries/deliver';
import { giveBack } from '../services/deliveries/giveBack';
import { reportNobodyThere } from '../services/deliveries/nobodyThere';
import { pickUp } from '../services/deliveries/pickUp';
import { readEndedJobs, readHeldJobs, readJob, readOpenJobs } from '../services/deliveries/read';
import { thenDone, thenShow, type Controllers } from './controller';

const showJob = async ({ viewer, input }: { viewer: Viewer; input: { id: string } }) =>
  presentJob(await readJob(viewer, input.id));

const thenJob = thenShow(showJob);

export const jobController = {
  listOpenJobs: async ({ viewer, input }) => toPage(await readOpenJobs(viewer, input), input, presentCard),
  listMyJobs: async ({ viewer }) => (await readHeldJobs(viewer)).map(presentJob),
  listEndedJobs: async ({ viewer }) => (await readEndedJobs(viewer)).map(presentEndedJob),
  getJob: showJob,
  acceptJob: thenJob(acceptJob),
  claimCost: thenJob(claimCost),
  pickUp: thenJob(pickUp),
  reportNobodyThere: thenJob(reportNobodyThere),
  deliver: thenJob(deliver),
  giveBack: thenDone(giveBack),
  claimPurchase: thenDone(claimPurchase),
} satisfies Partial<Controllers>;
