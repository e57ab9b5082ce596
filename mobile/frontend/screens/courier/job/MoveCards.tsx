import { formatCents } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, CheckRow, ListRow } from '@/components/cards';
import { Button, Photo, SectionTitle, Strip } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useKeptPhoto } from '@/hooks/useKeptPhoto';
import { useStored } from '@/hooks/useStored';
import { MOVES, type HeldJob, type Move } from '@/services/jobs/moves';
import { formatTime } from '@/services/time';
import { dotted } from '@/services/words';
import { useJobQueue } from '../hooks/useJobQueue';

/** A tap that the server does not have, with its time and photo. */
export function MoveRow({ move, failed }: { move: Move; failed?: boolean }) {
  const { t } = useTranslation('courier');
  const source = useKeptPhoto(move.photo);
  const title = t(move.kind === 'pickUp' ? 'step.pickedUp' : `step.deliver.${move.outcome ?? 'handed_over'}`);
  return (
    <CheckRow
      state={failed ? 'failed' : 'current'}
      title={title}
      subtitle={dotted(
        t('sync.tapped', { time: formatTime(move.tappedAt) }),
        !!move.costCents && formatCents(move.costCents),
      )}
      trailing={source && <Photo source={source} label={title} size={48} />}
    />
  );
}

export function UnsyncedCard({ job: { id, pickup, dropoff } }: { job: HeldJob }) {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('Job', { id })}>
      <ListRow
        chevron
        icon="upload-cloud"
        tone="warning"
        title={t('trip', { pickupName: pickup.name, dropoffName: dropoff.name })}
        subtitle={t('sync.waiting')}
        lines={2}
      />
    </Card>
  );
}

/** Why a job's moves stopped. One that is still held can be put right; any other is only acknowledged. */
export function RefusalCard({ id, held }: { id: string; held: boolean }) {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  const queue = useJobQueue();
  const [all = []] = useStored(MOVES);
  const moves = all.filter(({ jobId }) => jobId === id);
  const [first] = moves;
  if (!first?.refusal) return null;

  const { pickupName, dropoffName, costCents = 0 } = first;
  const title = t(`sync.refused.${first.kind}`);
  return (
    <Card label={title}>
      <SectionTitle title={title} hint={t('trip', { pickupName, dropoffName })} />
      <Strip tone="danger" text={first.refusal.message} />
      {moves.map((move) => (
        <MoveRow key={move.key} move={move} failed={!held || move === first} />
      ))}
      {first.claimed && <Strip tone="success" text={t('sync.claimed', { amount: formatCents(costCents) })} />}
      {held ? (
        <Button small label={t('sync.fix')} onPress={() => navigation.navigate('Job', { id })} />
      ) : (
        <Button small variant="outline" label={t('sync.dismiss')} onPress={() => queue.dismiss(id)} />
      )}
    </Card>
  );
}
