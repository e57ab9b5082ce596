import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';

export interface RowFrameProps {
  /** On a row with `onPress`, this must not be a button itself. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Shown by default on a row that can be pressed and has nothing trailing. */
  chevron?: boolean;
  'aria-label'?: string;
}

export function RowFrame({
  leading,
  children,
  trailing,
  onPress,
  chevron = !!onPress && !trailing,
  ...button
}: RowFrameProps & { leading: ReactNode; children: ReactNode }) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>{children}</View>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      {chevron && <Icon name="chevron-right" size={18} color="muted" />}
    </>
  );
  return onPress ? (
    <Touchable {...button} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  trailing: { maxWidth: '55%', alignItems: 'flex-end', gap: 2 },
});
