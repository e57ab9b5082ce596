import { coveredCost, hasItemCost } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { endOf } from '../ends';
import { useCostEntry } from '../hooks/useCostEntry';
import type { TapFields } from '../hooks/useTap';
import { OnePhoto } from './CostFields';
import { GiveBack } from './GiveBack';
import { Items, Trip } from './JobFacts';
import { Purchase } from './Purchase';
import { StepScreen, type StepProps, type Task } from './StepScreen';
import { useProofTask } from './useProofTask';

export function PickupStep(step: StepProps) {
  const { t } = useTranslation('courier');
  const { job } = step;
  const code = useProofTask(job, 'sender');
  const entry = useCostEntry(job.id, job.costApprovedCents ?? job.itemCostEstimateCents);
  const bought = hasItemCost(job.type);

  function read(): TapFields | null {
    const proof = code.check();
    if (!bought) return proof && { kind: 'pickUp', photo: entry.photo, ...proof };
    // Whoever decides on a higher cost needs to see its receipt.
    const cost = entry.check((entry.cents ?? 0) > coveredCost(job));
    return cost && { kind: 'pickUp', photo: cost.photo, costCents: cost.amountCents };
  }

  const collect: Task = bought
    ? {
        title: t(coveredCost(job) > 0 ? 'step.pay' : 'step.collect'),
        body: <Purchase job={job} entry={entry} />,
      }
    : {
        title: t('step.photo'),
        body: (
          <OnePhoto
            label={t('step.itemPhoto')}
            hint={t('step.itemPhotoHint')}
            value={entry.photo}
            onChange={entry.setPhoto}
          />
        ),
      };

  return (
    <StepScreen
      {...step}
      end={endOf(job, 'pickup')}
      intro={<Items job={job} atPickup />}
      tasks={[code.task, collect]}
      action={{ label: t('step.pickedUp') }}
      read={read}
    >
      <GiveBack job={job} disabled={step.sending} />
      <Trip job={job} atPickup />
    </StepScreen>
  );
}
