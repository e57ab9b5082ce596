import { after, hasPassed, isHeld, MINUTE } from '@quadhop/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header, Screen } from '@/components/navigation';
import { Column, EmptyState, IconButton, List, StateView, Strip } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/navigation/params';
import { queryState } from '@/services/queryState';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { useChat } from './useChat';
import { useChatOrder } from './useChatOrder';
import type { ChatMessage } from './useOutbox';

const PAUSE = 5 * MINUTE;
const FROM_THE_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

/** A notification can point an open chat at another order, and nothing typed for one belongs in the other. */
export function ChatScreen({ route: { params } }: ScreenProps<'Chat'>) {
  return <Chat key={params.id} id={params.id} />;
}

function Chat({ id }: { id: string }) {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  const list = useRef<FlashListRef<ChatMessage>>(null);
  const { role, order, other, jobEnded } = useChatOrder(id);
  const { query, messages, send, retry, remove } = useChat(id);
  const open = !order || isHeld(order.status);

  if (jobEnded) {
    return (
      <Screen header={<Header back title={t('chat.title')} />}>
        <EmptyState icon="message-circle" title={t('chat.ended')} message={t('chat.closed')} />
      </Screen>
    );
  }

  function sendAndFollow(body: string) {
    list.current?.scrollToEnd({ animated: false });
    void send(body);
  }

  const subtitle = order && t('orders.route', { from: order.pickup.name, to: order.dropoff.name });
  return (
    <Screen
      scroll={false}
      header={
        <Header
          back
          title={other?.firstName ?? t('chat.title')}
          subtitle={subtitle}
          trailing={
            <IconButton
              variant="header"
              icon="flag"
              label={t('orderDetail.report')}
              onPress={() => navigation.navigate('Report', { orderId: id })}
            />
          }
        />
      }
      footer={
        order &&
        (open ? (
          <Composer orderId={id} role={role} onSend={sendAndFollow} />
        ) : (
          <Strip tone="neutral" icon="lock" text={t('chat.closed')} />
        ))
      }
    >
      {messages.length === 0 ? (
        <Column fill justify="center">
          <StateView
            {...queryState(query)}
            empty={{
              icon: 'message-circle',
              title: t('chat.empty'),
              message: open ? t('chat.emptyHint') : undefined,
            }}
          />
        </Column>
      ) : (
        <List
          ref={list}
          tabIndex={0}
          data={messages}
          keyExtractor={(message) => message.id}
          renderItem={({ item, index }) => {
            const before = messages[index - 1];
            const dated = !before || hasPassed(after(before.sentAt, PAUSE), item.sentAt);
            return <Bubble message={item} dated={dated} onRetry={retry} onRemove={remove} />;
          }}
          maintainVisibleContentPosition={FROM_THE_BOTTOM}
          onStartReached={query.loadMore}
          onStartReachedThreshold={1}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
