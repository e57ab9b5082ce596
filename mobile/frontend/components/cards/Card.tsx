import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider, Touchable } from '@/components/ui';
import { makeStyles, radius, space } from '@/constants/theme';

interface CardProps extends Pick<ViewProps, 'children' | 'style'> {
  /** Names the card as a group or, with `onPress`, as a button. */
  label?: string;
  onPress?: () => void;
  /** Draws a rule between its children. */
  divided?: boolean;
}

const withRules = (children: ReactNode) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

export function Card({ label, onPress, divided, style, children, ...rest }: CardProps) {
  const styles = useStyles();
  const card = {
    ...rest,
    'aria-label': label,
    style: [styles.card, style],
    children: divided ? withRules(children) : children,
  };
  return onPress ? (
    <Touchable {...card} onPress={onPress} />
  ) : (
    <View {...card} role={label ? 'group' : undefined} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    boxShadow: `0 2px 5px ${colors.shadow}`,
  },
}));
