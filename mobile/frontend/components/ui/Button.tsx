import { ActivityIndicator, StyleSheet } from 'react-native';
import { colorOf, radius, sizes, space, useTheme, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { fill: 'primary', edge: 'primary', ink: 'onPrimary' },
  outline: { fill: 'clear', edge: 'link', ink: 'link' },
  text: { fill: 'clear', edge: 'clear', ink: 'link' },
  danger: { fill: 'destructive', edge: 'destructive', ink: 'onPrimary' },
  dangerText: { fill: 'clear', edge: 'clear', ink: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  small?: boolean;
  icon?: IconName;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  small,
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const theme = useTheme();
  const { fill, edge, ink } = variants[variant];
  const bare = edge === 'clear';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[
        styles.button,
        { backgroundColor: colorOf(theme, fill), borderColor: colorOf(theme, edge) },
        small && styles.small,
        bare && styles.bare,
        busy && styles.busy,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colorOf(theme, ink)} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={small || bare ? 'strong' : 'section'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  small: { minHeight: sizes.target, paddingHorizontal: space.lg },
  bare: { minHeight: sizes.target, paddingHorizontal: 0 },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
