import type { OrderView } from '@quadhop/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useKeyedMutation } from '@/hooks/useApiMutation';
import { queryKey } from '@/services/queryKeys';

type OrderAction = 'cancelOrder' | 'confirmOrder' | 'findAnotherCourier' | 'answerCost' | 'changeTip';

/** A write whose answer is the order, which is shown at once. */
export function useOrderAction<Name extends OrderAction>(name: Name) {
  const queries = useQueryClient();
  const show = (order: OrderView) => void queries.setQueryData(queryKey('getOrder', { id: order.id }), order);
  return useKeyedMutation(name, {
    refresh: ['getOrder', 'listOrders'],
    // The compiler cannot follow a generic name to its endpoint's answer.
    onSuccess: (order) => show(order as OrderView),
  });
}
