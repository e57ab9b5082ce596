import { useTheme, sizes, type ColorName } from '@/constants/theme';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { circle } from './IconCircle';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'tinted' | 'filled' | 'plain' | 'header';
  color?: ColorName;
  badge?: number;
}

const inks = { tinted: 'info', filled: 'onPrimary', plain: 'muted', header: 'onPrimary' } as const;

export function IconButton({
  icon,
  label,
  variant = 'tinted',
  color,
  badge,
  style,
  ...rest
}: IconButtonProps) {
  const { colors, tones } = useTheme();
  const fills = {
    tinted: tones.info.tint,
    filled: colors.primary,
    plain: colors.clear,
    header: colors.clear,
  };
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[circle(sizes.target), { backgroundColor: fills[variant] }, style]}
    >
      <Icon name={icon} size={variant === 'header' ? 24 : 20} color={color ?? inks[variant]} />
      <CountBadge count={badge} />
    </Touchable>
  );
}
