import { ErrorBody, HandoffProof, OUTCOMES, type JobView } from '@quadhop/contract';
import { z } from 'zod';
import type { Slot } from '../storage';

/** One tap on a status button, kept on the phone until the server has it. */
const moveSchema = z.object({
  key: z.string(),
  kind: z.enum(['pickUp', 'deliver']),
  jobId: z.string(),
  /** These name the job after it has left the courier's hands. */
  pickupName: z.string(),
  dropoffName: z.string(),
  tappedAt: z.string(),
  photo: z.string().optional(),
  proof: HandoffProof.optional(),
  costCents: z.int().optional(),
  outcome: z.enum(OUTCOMES).optional(),
  /** It holds up this job's later moves until the courier corrects or dismisses it. */
  refusal: ErrorBody.optional(),
  /** The job ended first, so the receipt went to the operator instead. */
  claimed: z.boolean().optional(),
});
export type Move = z.infer<typeof moveSchema>;

export const MOVES: Slot<Move[]> = { name: 'jobMoves', version: 1, schema: z.array(moveSchema), empty: [] };

/** A held job as it stands once its waiting moves have been sent. */
export interface HeldJob extends JobView {
  moves: Move[];
  /** Null when only syncing is left. */
  next: Move['kind'] | null;
  refused: Move | undefined;
}

export function withMoves(job: JobView, queued: Move[]): HeldJob {
  const moves = queued.filter(({ jobId }) => jobId === job.id);
  const pickedUp = moves.find(({ kind }) => kind === 'pickUp');
  const delivered = moves.some(({ kind }) => kind === 'deliver');
  return {
    ...job,
    itemCostActualCents: pickedUp?.costCents ?? job.itemCostActualCents,
    moves,
    next: delivered ? null : pickedUp || job.status === 'picked_up' ? 'deliver' : 'pickUp',
    refused: moves.find(({ refusal }) => refusal),
  };
}
