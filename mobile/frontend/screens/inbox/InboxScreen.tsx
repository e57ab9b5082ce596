import type { NotificationView } from '@quadhop/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/cards';
import { PagedList } from '@/components/cards/PagedList';
import { Header, Screen } from '@/components/navigation';
import { Badge, Column, IconButton, IconCircle, Row, Text, type IconName } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { openNotification } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { formatAgo } from '@/services/time';

const ICONS: Record<NotificationView['opens'], IconName> = {
  order: 'package',
  job: 'navigation',
  courier: 'navigation',
  chat: 'message-circle',
  earnings: 'dollar-sign',
};

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation('account');
  const now = useNow();
  const inbox = usePagedQuery('listNotifications');
  const { mutate: markRead } = useApiMutation('readNotifications', { refresh: ['listNotifications'] });
  const hasRows = inbox.items.length > 0;

  // On leaving, so that new rows stay marked while they are being read.
  useFocusEffect(useCallback(() => (hasRows ? () => markRead() : undefined), [hasRows, markRead]));

  const settings = (
    <IconButton
      icon="settings"
      variant="header"
      label={t('notifications.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen scroll={false} header={<Header back title={t('inbox.title')} trailing={settings} />}>
      <PagedList
        query={inbox}
        empty={{ icon: 'bell', title: t('inbox.emptyTitle'), message: t('inbox.emptyHint') }}
        renderItem={(item) => (
          <Card onPress={() => openNotification(navigation, item)}>
            <Row align="flex-start">
              <IconCircle icon={ICONS[item.opens]} gradient={!item.read} />
              <Column fill gap="xs">
                <Text variant="strong">{item.title}</Text>
                <Text color="muted">{item.body}</Text>
                <Row justify="space-between">
                  <Text variant="caption" color="muted">
                    {formatAgo(item.createdAt, now)}
                  </Text>
                  {!item.read && <Badge tone="info" label={t('inbox.unread')} />}
                </Row>
              </Column>
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
