import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';

const DRAW_DISTANCE = 250;

/** A recycling list that shows the rows in view before it draws those just beyond. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const shown = useAfterPaint(!!props.data?.length);
  return <FlashList drawDistance={shown ? DRAW_DISTANCE : 0} {...props} />;
}
