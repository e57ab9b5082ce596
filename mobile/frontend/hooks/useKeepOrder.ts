import type { OrderView } from '@quadhop/contract';
import { useQueryClient } from '@tanstack/react-query';
import { queryKey } from '@/services/queryKeys';

/** Shows a write's answer at once, so that a link which has just closed is never shared again. */
export function useKeepOrder() {
  const queries = useQueryClient();
  return (order: OrderView) => void queries.setQueryData(queryKey('getOrder', { id: order.id }), order);
}
