import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/navigation';
import { useSession } from '@/context/SessionContext';
import { useMe } from '@/hooks/useMe';
import { MainAction } from '../MainAction';

/** The Courier tab while it shows no open jobs. */
export function GateScreen({
  action,
  children,
}: {
  action?: ComponentProps<typeof MainAction>;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { call } = useSession();
  const { campus } = useMe();
  return (
    <Screen
      header={<Header title={t('tabs.Courier')} subtitle={campus?.name} />}
      footer={action && <MainAction {...action} />}
      onRefresh={() => call('getMe')}
    >
      {children}
    </Screen>
  );
}
