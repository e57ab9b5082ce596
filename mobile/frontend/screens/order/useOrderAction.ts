import type { OrderView } from '@quadhop/contract';
import { useKeyedMutation } from '@/hooks/useApiMutation';
import { useKeepOrder } from '@/hooks/useKeepOrder';

type OrderAction = 'cancelOrder' | 'confirmOrder' | 'findAnotherCourier' | 'answerCost' | 'changeTip';

/** A write whose answer is the order, which is shown at once. */
export function useOrderAction<Name extends OrderAction>(name: Name) {
  const show = useKeepOrder();
  return useKeyedMutation(name, {
    refresh: ['getOrder', 'listOrders'],
    // The compiler cannot follow a generic name to its endpoint's answer.
    onSuccess: (order) => show(order as OrderView),
  });
}
