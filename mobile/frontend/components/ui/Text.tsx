import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colorOf, fonts, MAX_TEXT_SCALE, typography, useTheme, type ColorName } from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', weight, align, style, ...rest }: TextProps) {
  const theme = useTheme();
  const type = typography[variant];
  return (
    <NativeText
      // Type that is already large grows less, as it does in the system's own apps.
      maxFontSizeMultiplier={type.fontSize >= typography.title.fontSize ? 1.4 : MAX_TEXT_SCALE}
      {...rest}
      style={[
        type,
        { color: colorOf(theme, color), textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
