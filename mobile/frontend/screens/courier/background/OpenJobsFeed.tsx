import { formatCents, hasPassed, LIMITS } from '@quadhop/contract';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/DeviceContext';
import { useAccount } from '@/context/SessionContext';
import { useLiveEvent } from '@/hooks/useLiveEvent';
import { useCampus, useMe } from '@/hooks/useMe';
import { isShowing } from '@/navigation/actions';
import { onListChange, openJobsQuery } from '@/services/jobs/openJobs';
import { useMyJobs } from '../hooks/useMyJobs';

/** Keeps Open Jobs current from the server's announcements, and alerts a courier who could take a new one. */
export function OpenJobsFeed() {
  const { t } = useTranslation('courier');
  const navigation = use(NavigationContainerRefContext);
  const { push } = useDevice();
  const account = useAccount();
  const me = useMe();
  const campusId = useCampus().id;
  const { jobs = [] } = useMyJobs();

  useEffect(() => {
    const { queryKey } = openJobsQuery(account, campusId);
    return onListChange(account.live, (change) =>
      account.queries.setQueryData(queryKey, (cards) => cards && change(cards)),
    );
  }, [account, campusId]);

  const isWatchingList = () =>
    focusManager.isFocused() &&
    isShowing(navigation, 'Courier') &&
    !isShowing(navigation, 'Courier', { list: 'mine' });

  useLiveEvent('job:listed', ({ payoutCents, pickup, dropoff }) => {
    const free = jobs.length < LIMITS.activeJobs && hasPassed(me.acceptsPausedUntil ?? 0, Date.now());
    if (!me.notificationSettings.newJobs || !free || isWatchingList()) return;
    const title = t('open.alert', { amount: formatCents(payoutCents) });
    const body = t('trip', { pickupName: pickup.name, dropoffName: dropoff.name });
    // If the phone will not show it, the list still does.
    push.show({ title, body, data: { opens: 'courier', orderId: null } }).catch(() => undefined);
  });

  return null;
}
