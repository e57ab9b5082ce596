import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { radius, space, useTints, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const toneIcons: Record<Tone, IconName> = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
  neutral: 'info',
};

interface StripProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  trailing?: ReactNode;
}

/** Says what is happening, or whose turn it is. */
export function Strip({ text, tone = 'info', icon = toneIcons[tone], trailing }: StripProps) {
  const tints = useTints();
  useAnnouncement(tone === 'danger' && Platform.OS === 'ios' && text);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.strip, tints[tone]]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text weight="medium" color={tone} style={styles.text}>
        {text}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.md, borderRadius: radius.md },
  text: { flex: 1, minWidth: 0, paddingVertical: 10 },
});
