import { View, type ViewStyle } from 'react-native';
import { sizes, useTints, type Tone } from '@/constants/theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  gradient?: boolean;
  tone?: Tone;
  size?: number;
}

export const circle = (size: number): ViewStyle => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
});

export function IconCircle({
  icon,
  gradient,
  tone = 'info',
  size = gradient ? 48 : sizes.target,
}: IconCircleProps) {
  const tints = useTints();
  const glyph = <Icon name={icon} size={Math.round(size * 0.45)} color={gradient ? 'onPrimary' : tone} />;
  return gradient ? (
    <Gradient name="icon" style={circle(size)}>
      {glyph}
    </Gradient>
  ) : (
    <View style={[circle(size), tints[tone]]}>{glyph}</View>
  );
}
