import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAfterPaint } from '@/hooks/useAfterPaint';

const DRAW_DISTANCE = 250;
const LARGE_BATCHES = { initialDrawBatchSize: 12 };

/** A row's measurement can arrive after the row has moved or gone, and FlashList 2.0 throws on its old index. */
function Cell({ onLayout, ...rest }: ViewProps) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => void (latest.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => latest.current?.(event)} />;
}

interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Many fit on a screen, so they are first measured in large batches and not two at a time. */
  shortRows?: boolean;
}

/** A recycling list that shows the rows in view before it draws those just beyond. */
export function List<Item>({ shortRows, ...props }: ListProps<Item>) {
  const shown = useAfterPaint(!!props.data?.length);
  return (
    <FlashList
      CellRendererComponent={Cell}
      drawDistance={shown ? DRAW_DISTANCE : 0}
      overrideProps={shortRows ? LARGE_BATCHES : undefined}
      {...props}
    />
  );
}
