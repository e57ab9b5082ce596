import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Row, Text } from '@/components/ui';
import { makeStyles, radius, space } from '@/constants/theme';
import { formatDayAndTime } from '@/services/time';
import type { ChatMessage } from './useOutbox';

interface BubbleProps {
  message: ChatMessage;
  /** Puts the time above it, as the first after a pause. */
  dated: boolean;
  onRetry(message: ChatMessage): void;
  onRemove(message: ChatMessage): void;
}

export const Bubble = memo(function Bubble({ message, dated, onRetry, onRemove }: BubbleProps) {
  const { t } = useTranslation('order');
  const styles = useStyles();
  const { mine, body, unsent, refusal } = message;
  return (
    <View style={styles.row}>
      {dated && (
        <Text variant="caption" color="muted" align="center" style={styles.time}>
          {formatDayAndTime(message.sentAt)}
        </Text>
      )}
      <View
        accessible
        role="article"
        aria-label={t(mine ? 'chat.sent' : 'chat.received', { body })}
        style={[styles.bubble, mine ? styles.mine : styles.theirs]}
      >
        <Text selectable variant="large" color={mine ? 'onPrimary' : 'text'}>
          {body}
        </Text>
      </View>
      {unsent === 'sending' && (
        <Text variant="caption" color="muted" align="right">
          {t('chat.sending')}
        </Text>
      )}
      {unsent === 'failed' && (
        <Row justify="flex-end">
          <Text
            variant="caption"
            weight="medium"
            color="danger"
            align="right"
            role="alert"
            style={styles.fault}
          >
            {refusal ? t('chat.refused', { reason: refusal }) : t('chat.failed')}
          </Text>
          <Button variant="dangerText" label={t('chat.remove')} onPress={() => onRemove(message)} />
          <Button variant="text" label={t('chat.retry')} onPress={() => onRetry(message)} />
        </Row>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingVertical: 3 },
  time: { paddingVertical: space.sm },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: space.sm, borderRadius: radius.lg },
  mine: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs, backgroundColor: colors.primary },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs, backgroundColor: colors.rule },
  fault: { flex: 1 },
}));
