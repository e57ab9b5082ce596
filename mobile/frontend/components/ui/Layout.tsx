import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, useTheme } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...rest }: StackProps) {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      align="center"
      {...rest}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, alignSelf: 'stretch', backgroundColor: useTheme().colors.rule }} />;
}
