import { useDevice } from '@/context/DeviceContext';
import { useAccount } from '@/context/SessionContext';
import { useStored } from '@/hooks/useStored';
import { DRAFTS, type JobDraft } from '@/services/jobs/drafts';
import { jobQueueOf } from '@/services/jobs/queue';

export const useJobQueue = () => jobQueueOf(useAccount(), useDevice().photos);

const NOTHING_YET: JobDraft = {};

export function useJobDraft(id: string) {
  const { drafts } = useJobQueue();
  const [all] = useStored(DRAFTS);
  return [all?.[id] ?? NOTHING_YET, (fields: JobDraft) => void drafts.change(id, fields)] as const;
}
