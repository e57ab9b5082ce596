/** Upper case, without the spaces and marks that cards print. Null if it cannot be a student ID. */
export function parseStudentId(text: string): string | null {
  const id = text
    .normalize('NFKC')
    .replace(/[\s#./\u2010-\u2015-]/g, '')
    .toUpperCase();
  return /^[A-Z\d]{4,20}$/.test(id) && /\d/.test(id) ? id : null;
}

const REQUIRED_PARTS = ['studentIdLast4', 'attestedAt', 'payoutAccount'] as const;
export type ApplicationPart = (typeof REQUIRED_PARTS)[number];

/** What a courier's application still lacks, in the order that it is asked for. */
export const missingParts = (person: Record<ApplicationPart, unknown>): ApplicationPart[] =>
  REQUIRED_PARTS.filter((part) => !person[part]);
