import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { useMyJobs } from '@/screens/courier/hooks/useMyJobs';

/** The app opens on Home, also for a courier who is halfway through a delivery. */
export function JobsUnderWay({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('order');
  const count = useMyJobs().jobs?.filter(({ next }) => next).length;
  if (!count) return null;
  return (
    <Card onPress={onPress}>
      <ListRow
        chevron
        icon="navigation"
        tone="success"
        title={t('home.jobs', { count })}
        subtitle={t('home.jobsHint')}
      />
    </Card>
  );
}
