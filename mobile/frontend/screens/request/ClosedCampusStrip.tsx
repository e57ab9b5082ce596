import { useTranslation } from 'react-i18next';
import { Strip } from '@/components/ui';
import { useCampus } from '@/hooks/useMe';

export function ClosedCampusStrip() {
  const { t } = useTranslation('order');
  const campus = useCampus();
  return campus.active ? null : (
    <Strip tone="warning" icon="moon" text={t('home.closed', { campus: campus.name })} />
  );
}
