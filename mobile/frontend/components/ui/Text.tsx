import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fonts, MAX_TEXT_SCALE, stylesFor, typography, useInks, type ColorName } from '@/constants/theme';

const variants = StyleSheet.create(typography);
const weights = stylesFor('fontFamily', fonts);
const aligns = stylesFor('textAlign', { left: 'left', center: 'center', right: 'right' });

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: keyof typeof aligns;
}

export function Text({ variant = 'body', color = 'text', weight, align, style, ...rest }: TextProps) {
  const inks = useInks();
  const type = variants[variant];
  return (
    <NativeText
      // Type that is already large grows less, as it does in the system's own apps.
      maxFontSizeMultiplier={type.fontSize >= typography.title.fontSize ? 1.4 : MAX_TEXT_SCALE}
      {...rest}
      style={[type, inks[color], align && aligns[align], weight && weights[weight], style]}
    />
  );
}
