import { field, LIMITS } from '@quadhop/contract';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { TextField } from '@/components/forms';
import { Button, Column, IconButton, Row } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { useTypedMessage } from './useTypedMessage';

const MessageBody = field.text(LIMITS.messageChars);

/** Taps this close together, with nothing typed in between, are one tap. */
const REPEAT_MS = 3000;

interface ComposerProps {
  orderId: string;
  role: 'orderer' | 'courier';
  onSend(body: string): void;
}

export function Composer({ orderId, role, onSend }: ComposerProps) {
  const { t } = useTranslation('order');
  const [typed, setTyped] = useTypedMessage(orderId);
  const last = useRef<{ body: string; at: number }>(null);
  const { data: body, error } = MessageBody.safeParse(typed);
  const quickReplies = Object.values(t(`chat.${role}`, { returnObjects: true }));

  const sendOnce = useCallback(
    (text: string) => {
      const repeated = last.current?.body === text && Date.now() - last.current.at < REPEAT_MS;
      last.current = { body: text, at: Date.now() };
      if (!repeated) onSend(text);
    },
    [onSend],
  );

  return (
    <>
      {typed === '' && (
        <ScrollView
          horizontal
          role="group"
          aria-label={t('chat.quickReplies')}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.replies}
          contentContainerStyle={styles.replyRow}
        >
          {quickReplies.map((reply) => (
            <Button key={reply} small variant="outline" label={reply} onPress={() => sendOnce(reply)} />
          ))}
        </ScrollView>
      )}
      <Row gap="sm" align="flex-end">
        <Column fill>
          <TextField
            hideLabel
            multiline
            // A browser's text area starts two lines high. On a phone this would stop the field from growing.
            numberOfLines={Platform.select({ web: typed.length > 30 ? 3 : 1 })}
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={typed}
            onChangeText={(text) => {
              last.current = null;
              setTyped(text);
            }}
            error={error?.issues[0]?.message}
            counter={error && LIMITS.messageChars}
            style={styles.input}
          />
        </Column>
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('chat.send')}
          disabled={!body}
          onPress={() => {
            if (body) sendOnce(body);
            setTyped('');
          }}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  replies: { flexGrow: 0, marginHorizontal: -space.lg },
  replyRow: { gap: space.sm, paddingHorizontal: space.lg },
  input: { minHeight: sizes.target - 2, maxHeight: 120, paddingTop: 11, paddingBottom: 11 },
});
