import type { ErrorBody, HandoffProof, Party } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProofField } from '@/screens/handoff/ProofField';
import type { HeldJob } from '@/services/jobs/moves';

const isAboutCode = ({ code }: ErrorBody): boolean =>
  code === 'wrong_code' || code === 'code_locked' || code === 'code_required';

interface Entry {
  party: Party | null;
  proof: HandoffProof | null;
  /** It is what was last tapped with, so a refusal or its absence is about this. */
  tried: boolean;
}

/** The hand-off code of this person, as a task of a stop. There is none without codes, or without a person. */
export function useProofTask(job: HeldJob, party: Party | null) {
  const { t } = useTranslation('courier');
  const { refused } = job;
  const [entry, setEntry] = useState<Entry>({ party, proof: refused?.proof ?? null, tried: !!refused });

  const needed = job.useCodes && party !== null;
  const { proof, tried } = entry.party === party ? entry : { proof: null, tried: false };
  const refusal = refused?.refusal && isAboutCode(refused.refusal) ? refused.refusal : undefined;
  const error = proof ? refusal?.message : t('step.codeMissing');

  const body = needed && (
    <ProofField
      key={party}
      job={job}
      party={party}
      value={proof}
      onChange={(entered) => setEntry({ party, proof: entered, tried: false })}
      error={tried ? error : undefined}
      triesLeft={tried ? refusal?.triesLeft : undefined}
    />
  );

  return {
    task: body ? { title: t('step.code'), body } : null,
    /** Gives the tap's part, or null after showing that it is missing. */
    check() {
      setEntry({ party, proof, tried: true });
      if (!needed) return {};
      return proof && { proof };
    },
  };
}
