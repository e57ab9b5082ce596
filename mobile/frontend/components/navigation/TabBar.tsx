import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { makeStyles, radius, sizes, space, useTheme } from '@/constants/theme';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {state.routes.map((route, index) => {
        const { title: label = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const active = index === state.index;
        const color = active ? 'link' : 'muted';

        function open() {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!active && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={active}
            aria-label={label}
            onPress={open}
            style={styles.tab}
          >
            <View aria-hidden style={styles.icon}>
              {tabBarIcon?.({ focused: active, color: colors[color], size: 24 })}
            </View>
            <Text
              variant="caption"
              weight={active ? 'bold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
            <View style={[styles.underline, active && styles.lit]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    padding: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  icon: { width: sizes.target, alignItems: 'center', paddingTop: space.xs },
  underline: { width: space.xl, height: 3, borderRadius: radius.pill },
  lit: { backgroundColor: colors.link },
}));
