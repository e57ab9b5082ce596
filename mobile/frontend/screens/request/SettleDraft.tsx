import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { Draft } from './draft';
import { isPlacedAs } from './orderRequest';
import { useDraft } from './useDraft';

/** After a checkout that got no answer, drops the draft once the server says that it became an order. */
export function SettleDraft({ draft }: { draft: Draft }) {
  // The form and Checkout lie above Home, and must not lose the draft that they show.
  const enabled = useIsFocused();
  const { replace } = useDraft(draft.values.type);
  const order = useApiQuery('findCheckout', { id: draft.key }, { enabled }).data?.order;
  const placed = enabled && !!order && isPlacedAs(order, draft);

  useEffect(() => {
    if (placed) void replace(null);
  }, [placed, replace]);
  return null;
}
