import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAfterPaint } from '@/hooks/useAfterPaint';

const DRAW_DISTANCE = 250;
/** By default the first rows are drawn and measured two at a time, with a layout after each pair. */
const BATCHES = { initialDrawBatchSize: 12 };

/** A row's measurement can arrive after the row has moved or gone, and FlashList 2.0 throws on its old index. */
function Cell({ onLayout, ...rest }: ViewProps) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => void (latest.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => latest.current?.(event)} />;
}

/** A recycling list that shows the rows in view before it draws those just beyond. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const shown = useAfterPaint(!!props.data?.length);
  return (
    <FlashList
      CellRendererComponent={Cell}
      drawDistance={shown ? DRAW_DISTANCE : 0}
      overrideProps={BATCHES}
      {...props}
    />
  );
}
