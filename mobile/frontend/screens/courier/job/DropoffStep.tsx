import { costStanding, coveredCost, formatCents, hasItemCost, hasWaited, waitEnd } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { endOf } from '../ends';
import { useJobDraft } from '../hooks/useJobQueue';
import type { TapFields } from '../hooks/useTap';
import { CostCard } from './CostCard';
import { OnePhoto } from './CostFields';
import { Items, Trip } from './JobFacts';
import { NobodyIsHere, OutcomeChoice, WaitCard } from './NobodyThere';
import { StepScreen, type StepProps } from './StepScreen';
import { useProofTask } from './useProofTask';

const CODE_HOLDERS = { handed_over: 'recipient', returned: 'sender', left: null } as const;

export function DropoffStep(step: StepProps) {
  const { t } = useTranslation('courier');
  const { job } = step;
  const online = useOnline();
  const now = useNow(job.waitingSince || job.costAnswer === 'waiting' ? 1000 : undefined);
  const [draft, changeDraft] = useJobDraft(job.id);
  const [tried, setTried] = useState(false);
  const { outcome = 'handed_over', dropoffPhoto: photo } = draft;
  const code = useProofTask(job, CODE_HOLDERS[outcome]);

  const waitsUntil = waitEnd(job);
  const waited = hasWaited(job, now);
  const cost = costStanding(job, now);
  const costCard = hasItemCost(job.type) && coveredCost(job) + (job.itemCostActualCents ?? 0) > 0 && (
    <CostCard job={job} now={now} />
  );

  function read(): TapFields | null {
    setTried(true);
    const proof = code.check();
    if (!proof || !photo || (waited && !draft.outcome)) return null;
    return { kind: 'deliver', photo, outcome, ...proof };
  }

  const choice = (
    <OutcomeChoice
      job={job}
      value={draft.outcome}
      onChange={(chosen) => changeDraft({ outcome: chosen })}
      error={tried && !draft.outcome ? t('wait.choiceMissing') : undefined}
    />
  );
  const photoField = (
    <OnePhoto
      label={t('step.dropoffPhoto')}
      value={photo}
      onChange={(dropoffPhoto) => changeDraft({ dropoffPhoto })}
      error={tried && !photo ? t('step.photoMissing') : undefined}
    />
  );

  return (
    <StepScreen
      {...step}
      end={endOf(job, outcome === 'returned' ? 'return' : 'dropoff')}
      intro={
        <>
          {waitsUntil && !waited && <WaitCard job={job} until={waitsUntil} now={now} />}
          {cost !== 'clear' && costCard}
          {!!job.note && <Items job={job} />}
        </>
      }
      tasks={[
        waited ? { title: t('wait.over'), body: choice } : null,
        waited && !draft.outcome ? null : code.task,
        { title: t(outcome === 'left' ? 'step.photoLeft' : 'step.photo'), body: photoField },
      ]}
      action={{
        label:
          cost === 'short' && outcome === 'handed_over'
            ? t('step.deliverAt', { amount: formatCents(coveredCost(job)) })
            : t(`step.deliver.${outcome}`),
        // With no signal the answer cannot arrive, so the tap is taken and waits for it instead.
        disabled: cost === 'waiting' && online && job.moves.length === 0,
      }}
      read={read}
    >
      {!waitsUntil && <NobodyIsHere job={job} />}
      {!job.note && <Items job={job} />}
      {cost === 'clear' && costCard}
      <Trip job={job} />
    </StepScreen>
  );
}
