import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, RefreshControl, ScrollView, StyleSheet, TextInput } from 'react-native';
import { space, useTheme } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

export interface ScrollBodyProps {
  children?: ReactNode;
  /** Pull to refresh; the spinner stays until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView | null>;
  bottomInset: number;
}

/** The padded, scrolling middle of a screen or sheet. It keeps the field being typed in clear of the footer. */
export function ScrollBody({ children, onRefresh, scrollRef, bottomInset }: ScrollBodyProps) {
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const pull = usePullToRefresh(onRefresh);
  useImperativeHandle<ScrollView | null, ScrollView | null>(scrollRef, () => scroller.current);

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const frame = scroller.current?.getNativeScrollRef();
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !frame?.contains(field)) return;
      const covered = field.getBoundingClientRect().bottom + space.xxl - frame.getBoundingClientRect().bottom;
      if (covered > 0) scroller.current?.scrollTo({ y: offset.current + covered });
    });
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={32}
      refreshControl={
        onRefresh && <RefreshControl {...pull} tintColor={colors.brand} colors={[colors.primary]} />
      }
      contentContainerStyle={[styles.content, { paddingBottom: space.lg + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.md, padding: space.lg } });
