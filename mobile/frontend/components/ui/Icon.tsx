import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { colorOf, useTheme, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'brand' }: IconProps) {
  return <Feather name={name} size={size} color={colorOf(useTheme(), color)} aria-hidden />;
});
