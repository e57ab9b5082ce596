import { useStored } from '@/hooks/useStored';
import type { ScreenProps } from '@/navigation/params';
import { DRAFTS } from '@/services/jobs/drafts';
import type { HeldJob } from '@/services/jobs/moves';
import { useMyJobs } from './hooks/useMyJobs';
import { useTap } from './hooks/useTap';
import { DropoffStep } from './job/DropoffStep';
import { EndedJob } from './job/EndedJob';
import { PickupStep } from './job/PickupStep';
import { SyncStep } from './job/SyncStep';

/** A refused move brings its own step back, filled in as it was. */
function CurrentStep({ job }: { job: HeldJob }) {
  const { tap, sending } = useTap(job);
  const step = job.refused?.kind ?? sending ?? job.next;
  if (!step) return <SyncStep job={job} />;
  const Step = step === 'pickUp' ? PickupStep : DropoffStep;
  return <Step job={job} onTap={tap} sending={!!sending} />;
}

export function JobScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'Job'>) {
  const { jobs } = useMyJobs();
  const [drafts] = useStored(DRAFTS);
  const job = jobs?.find((held) => held.id === id);
  return job && drafts ? <CurrentStep job={job} /> : <EndedJob id={id} />;
}
