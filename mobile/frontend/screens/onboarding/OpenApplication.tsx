import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChosenCollege } from '@/hooks/useChosenCollege';
import { useMe } from '@/hooks/useMe';
import { openTab } from '@/navigation/actions';

/** Ends the way that began with a chosen college. Someone who came to deliver goes on to the application. */
export function OpenApplication() {
  const navigation = useAppNavigation();
  const me = useMe();
  const { choice, forget } = useChosenCollege();
  // A member who chose while signed out has a campus already, and keeps it.
  const hasArrived = !!choice && (choice.userId === null || choice.college.id === me.campus?.id);

  const arrive = useEffectEvent(() => {
    forget();
    if (!choice?.toDeliver) return;
    openTab(navigation, 'Courier');
    const isNew = me.courierStatus === 'none' && !me.courierStatusReason;
    if (isNew && choice.college.id === me.campus?.id) navigation.navigate('CourierApplication');
  });
  useEffect(() => {
    if (hasArrived) arrive();
  }, [hasArrived]);

  return null;
}
