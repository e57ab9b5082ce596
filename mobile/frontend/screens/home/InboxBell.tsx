import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function InboxBell() {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  const count = useApiQuery('listNotifications', { limit: 1 }).data?.unreadCount;
  return (
    <IconButton
      variant="header"
      icon="bell"
      badge={count}
      label={count ? t('home.inboxUnread', { count }) : t('home.inbox')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
