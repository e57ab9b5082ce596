export const onboarding = {
  courierApplication: { title: 'Become a courier' },
  courierIntro: { title: 'Earn as a courier' },
} as const;
