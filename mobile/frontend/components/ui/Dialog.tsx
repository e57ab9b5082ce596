import { useEffect, useRef } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { makeStyles, radius, space, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  message?: string;
  tone: Tone;
  icon: IconName;
  buttons: ButtonProps[];
  onDismiss(): void;
}

export function Dialog({ title, message, tone, icon, buttons, onDismiss }: DialogProps) {
  const styles = useStyles();
  const box = useRef<View>(null);

  useAnnouncement(title);
  useEffect(() => void box.current?.focus(), [title]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => listener.remove();
  }, [onDismiss]);

  return (
    <ScrollView
      style={styles.scrim}
      contentContainerStyle={styles.stage}
      bounces={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={box} tabIndex={-1} role="alertdialog" aria-modal aria-label={title} style={styles.box}>
        <Column align="center" gap="sm">
          <IconCircle icon={icon} tone={tone} size={64} />
          <Text variant="title" align="center" role="heading" aria-level={2} style={styles.words}>
            {title}
          </Text>
          {!!message && (
            <Text color="muted" align="center" style={styles.words}>
              {message}
            </Text>
          )}
        </Column>
        <Column gap="sm">
          {buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
        </Column>
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xxl,
  },
  box: {
    width: '100%',
    maxWidth: 360,
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  words: { alignSelf: 'stretch' },
}));
