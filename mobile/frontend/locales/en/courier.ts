export const courier = {
  job: { title: 'Your job' },
  jobs: { title: 'Courier' },
  earnings: { title: 'Earnings' },
} as const;
