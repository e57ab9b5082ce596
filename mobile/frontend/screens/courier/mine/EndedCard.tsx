import type { EndedJob } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Badge } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatAgo } from '@/services/time';
import { dotted } from '@/services/words';
import { CLAIM_TONES } from '../job/PurchaseClaim';

export function EndedCard({ job, now }: { job: EndedJob; now: number }) {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  const { id, pickupName, dropoffName, claim } = job;
  const ending = job.ending === 'delivered' ? (job.outcome ?? 'handed_over') : job.ending;
  const badge = claim ? (
    <Badge tone={CLAIM_TONES[claim]} label={t(`claim.state.${claim}`)} />
  ) : (
    job.canRate && <Badge label={t('mine.rate')} />
  );
  return (
    <Card onPress={() => navigation.navigate('Job', { id })}>
      <ListRow
        chevron={!badge}
        icon={TYPE_ICONS[job.type]}
        tone={job.ending === 'delivered' ? 'success' : 'neutral'}
        title={t('trip', { pickupName, dropoffName })}
        subtitle={dotted(t(`ending.${ending}`), formatAgo(job.endedAt, now))}
        lines={2}
        trailing={badge}
      />
    </Card>
  );
}
