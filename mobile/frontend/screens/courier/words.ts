type Part = string | false | null | undefined;

/** "0.8 km · 41 min left" */
export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(' · ');
