import type { OrderType } from '@quadhop/contract';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { ChatUpdates } from '@/screens/chat/ChatUpdates';
import { OrderDetailScreen } from '@/screens/order/OrderDetailScreen';
import { CheckoutScreen } from '@/screens/request/CheckoutScreen';
import { NewRequestScreen } from '@/screens/request/NewRequestScreen';
import type { Feature } from '../feature';

export type OrderParams = {
  NewRequest: { type: OrderType };
  Checkout: { type: OrderType };
  OrderDetail: { id: string };
  Chat: { id: string };
};

export const orderFeature: Feature<OrderParams> = {
  screens: {
    NewRequest: { component: NewRequestScreen },
    Checkout: { component: CheckoutScreen },
    OrderDetail: { component: OrderDetailScreen },
    Chat: { component: ChatScreen },
  },
  alwaysOn: [ChatUpdates],
};
