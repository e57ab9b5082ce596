import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { makeStyles, radius, space } from '@/constants/theme';
import type { Option } from './Chips';

interface SegmentedProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

export function Segmented<T>({ label, options, value, onChange }: SegmentedProps<T>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <Text
                weight="medium"
                align="center"
                color={chosen ? 'onPrimary' : 'neutral'}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.sunken },
  segment: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  face: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.sm },
  chosen: { backgroundColor: colors.primary },
}));
