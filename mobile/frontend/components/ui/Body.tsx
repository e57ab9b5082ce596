import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '@/constants/theme';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

export interface BodyProps extends Omit<ScrollBodyProps, 'bottomInset'> {
  /** False for a list or a map, which then fills the body with no padding. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** What lies under the title of a screen or sheet. */
export function Body({
  scroll = true,
  footer,
  bottomInset,
  children,
  ...scrolling
}: BodyProps & { bottomInset: number }) {
  const styles = useStyles();
  const contentInset = footer ? 0 : bottomInset;
  return (
    <>
      {scroll ? (
        <ScrollBody {...scrolling} bottomInset={contentInset}>
          {children}
        </ScrollBody>
      ) : (
        <View style={[styles.fixed, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {!!footer && <View style={[styles.footer, { paddingBottom: space.md + bottomInset }]}>{footer}</View>}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fixed: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
