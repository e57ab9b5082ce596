import { View } from 'react-native';
import { makeStyles, radius, space, useTints, type Tone } from '@/constants/theme';
import { Text } from './Text';

export function Badge({ label, tone = 'info' }: { label: string; tone?: Tone }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, useTints()[tone]]}>
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

/** Sits on the top right corner of an icon, whose own label must say the count. */
export function CountBadge({ count }: { count?: number }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.count} aria-hidden>
      <Text variant="caption" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.md },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.destructive,
  },
}));
