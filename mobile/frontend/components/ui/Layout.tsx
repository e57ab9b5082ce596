import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeStyles, space, stylesFor } from '@/constants/theme';

const gaps = stylesFor('gap', { none: 0, ...space });
const edges = { 'flex-start': 'flex-start', center: 'center', 'flex-end': 'flex-end' } as const;
const aligns = stylesFor('alignItems', { ...edges, stretch: 'stretch' });
const justifies = stylesFor('justifyContent', {
  ...edges,
  'space-between': 'space-between',
  'space-evenly': 'space-evenly',
});

interface StackProps extends ViewProps {
  gap?: keyof typeof gaps;
  align?: keyof typeof aligns;
  justify?: keyof typeof justifies;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...rest }: StackProps) {
  const layout = [gaps[gap], align && aligns[align], justify && justifies[justify], fill && styles.fill];
  return <View {...rest} style={[layout, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Column align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.rule },
}));
