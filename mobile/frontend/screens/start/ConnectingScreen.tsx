import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';
import { Button, StateView } from '@/components/ui';
import { errorMessage } from '@/services/errorMessage';
import type { Session } from '@/services/session';

/** Someone is signed in, but their account has yet to load on this phone. */
export function ConnectingScreen({ session, error }: { session: Session; error: unknown }) {
  const { t } = useTranslation();
  const failed = error !== undefined;

  useEffect(() => {
    if (failed) return onlineManager.subscribe((online) => online && session.restore());
  }, [failed, session]);

  return (
    <Screen header={<Header title={t('appName')} align="center" />}>
      <StateView loading={!failed} error={failed && errorMessage(error)} onRetry={session.restore} />
      {failed && <Button variant="text" label={t('signOut')} onPress={session.signOut} />}
    </Screen>
  );
}
