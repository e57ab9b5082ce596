export const request = {
  checkout: { title: 'Checkout' },
  newRequest: { title: 'New request' },
} as const;
