export const order = {
  chat: { title: 'Chat' },
  orderDetail: { title: 'Your order' },
  home: { title: 'Home' },
  orders: { title: 'Orders' },
} as const;
