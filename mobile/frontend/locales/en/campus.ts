export const campus = {
  findCollege: { title: 'Find your college' },
} as const;
