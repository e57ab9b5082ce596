import { costStanding } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/cards';
import { Screen } from '@/components/navigation';
import { Button, EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { openTab } from '@/navigation/actions';
import type { HeldJob } from '@/services/jobs/moves';
import { CostCard } from './CostCard';
import { MoveRow } from './MoveCards';
import { JobHeader } from './StepScreen';

/** The courier has done all of the job, and the server has yet to confirm it. */
export function SyncStep({ job }: { job: HeldJob }) {
  const { t } = useTranslation(['courier', 'common']);
  const navigation = useAppNavigation();
  const now = useNow(1000);
  const leave = () => openTab(navigation, 'Courier', { list: 'mine' });

  return (
    <Screen
      header={
        <JobHeader
          job={job}
          title={t('job.title')}
          subtitle={t('trip', { pickupName: job.pickup.name, dropoffName: job.dropoff.name })}
        />
      }
      footer={<Button disabled icon="upload-cloud" label={t('sync.waiting')} onPress={leave} />}
    >
      <EmptyState icon="upload-cloud" title={t('sync.saved')} message={t('sync.savedHint')} />
      {costStanding(job, now) !== 'clear' && <CostCard job={job} now={now} />}
      <Card divided>
        {job.moves.map((move) => (
          <MoveRow key={move.key} move={move} />
        ))}
      </Card>
      <Button variant="outline" label={t('sync.carryOn')} onPress={leave} />
    </Screen>
  );
}
