import { costStanding, isRefusal, type Refusal } from '@quadhop/contract';
import { onlineManager } from '@tanstack/react-query';
import type { Account } from '../account';
import { isFinalRefusal } from '../backend';
import { newKey } from '../keys';
import type { PhotoFiles } from '../photoFiles';
import { queryKey, refreshQueries } from '../queryKeys';
import { uploadPhoto } from '../uploadPhoto';
import { showJob } from './cache';
import { DRAFTS, jobDrafts } from './drafts';
import { MOVES, type Move } from './moves';

export type Tap = Omit<Move, 'key' | 'tappedAt' | 'refusal' | 'claimed'>;

/**
 * Every status tap goes through here, online or not. A move is on disk before it is sent and leaves only
 * once it is answered; its key makes a repeat harmless. Each job's moves go in order, apart from other jobs'.
 */
function createJobQueue({ call, queries, storage }: Account, photos: PhotoFiles) {
  const moves = storage.open(MOVES);
  const drafts = jobDrafts(storage.open(DRAFTS), photos);
  const running = new Map<string, Promise<void>>();
  const askedAgain = new Set<string>();

  const amend = ({ key }: Move, fields: Partial<Move>) =>
    moves.update((all) => all.map((move) => (move.key === key ? { ...move, ...fields } : move)));

  async function send({ kind, jobId: id, key, tappedAt, proof, photo, costCents, outcome }: Move) {
    const photoId = photo && (await uploadPhoto(call, photos, photo));
    const tap = { id, key, tappedAt, proof };
    // The items have changed hands by now, so a cost left unapproved can only go to the operator.
    if (kind === 'deliver')
      return call('deliver', { ...tap, photoId: photoId ?? '', outcome, atHeldAmount: true });
    return call('pickUp', { ...tap, photoId, itemCostActualCents: costCents }).catch((error: unknown) => {
      // Already picked up, from another phone.
      if (isRefusal(error, 'wrong_status')) return call('getJob', { id });
      throw error;
    });
  }

  async function claimIfBought({ jobId: id, key, photo, costCents }: Move, refusal: Refusal) {
    if (refusal.code !== 'job_ended' || !photo || !costCents) return false;
    try {
      await call('claimPurchase', { id, key, amountCents: costCents, photoId: photo });
      return true;
    } catch (error) {
      if (isFinalRefusal(error)) return false;
      throw error;
    }
  }

  async function settle(move: Move) {
    try {
      showJob(queries, await send(move));
    } catch (error) {
      if (!isFinalRefusal(error) || error.code === 'cost_unapproved') throw error;
      await amend(move, { refusal: error.body, claimed: await claimIfBought(move, error) });
      return void refreshQueries(queries, { queryKey: queryKey('listMyJobs') });
    }
    await moves.update((all) => all.filter(({ key }) => key !== move.key));
    await (move.kind === 'deliver' ? drafts.discard : drafts.discardCost)(move.jobId);
  }

  async function waitsForApproval({ kind, jobId }: Move) {
    const job = queries.getQueryData(queryKey('listMyJobs'))?.find(({ id }) => id === jobId);
    if (kind !== 'deliver' || !job || costStanding(job, Date.now()) !== 'waiting') return false;
    // On a patchy signal the news of an answer is easily missed.
    return costStanding(await call('getJob', { id: jobId }), Date.now()) === 'waiting';
  }

  async function drain(id: string) {
    try {
      for (;;) {
        const move = (await moves.read()).find(({ jobId }) => jobId === id);
        if (!move || move.refusal || !onlineManager.isOnline() || (await waitsForApproval(move))) return;
        await settle(move);
      }
    } catch {
      // Nothing was decided, so the move waits for the next sync.
    }
  }

  /** News that comes during a try, such as an approval, may be newer than what stopped that try. */
  async function drainAsAsked(id: string) {
    do await drain(id);
    while (askedAgain.delete(id));
    running.delete(id);
  }

  /** Never rejects. */
  function syncJob(id: string): Promise<void> {
    if (running.has(id)) askedAgain.add(id);
    const run = running.get(id) ?? drainAsAsked(id);
    running.set(id, run);
    return run;
  }

  const jobIds = async () => [...new Set((await moves.read()).map(({ jobId }) => jobId))];

  return {
    drafts,
    syncJob,
    sync: async () => void (await Promise.all((await jobIds()).map(syncJob))),
    tidy: async () => drafts.discardOld(await jobIds()),

    /** A second tap changes nothing, unless the first was refused: it then takes that one's place and time. */
    add: (tap: Tap) =>
      moves.update((all) => {
        const earlier = all.find(({ jobId, kind }) => jobId === tap.jobId && kind === tap.kind);
        const sameHandoff = earlier && earlier.outcome === tap.outcome;
        const move = {
          ...tap,
          key: newKey(),
          tappedAt: sameHandoff ? earlier.tappedAt : new Date().toISOString(),
        };
        if (!earlier) return [...all, move];
        return earlier.refusal ? all.map((other) => (other === earlier ? move : other)) : all;
      }),

    async dismiss(id: string) {
      await moves.update((all) => all.filter(({ jobId }) => jobId !== id));
    },
  };
}

export type JobQueue = ReturnType<typeof createJobQueue>;

const queues = new WeakMap<Account, JobQueue>();

export function jobQueueOf(account: Account, photos: PhotoFiles): JobQueue {
  const queue = queues.get(account) ?? createJobQueue(account, photos);
  queues.set(account, queue);
  return queue;
}
