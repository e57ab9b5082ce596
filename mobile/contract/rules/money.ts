const AMOUNT = /^\$?\s*(\d{0,6})(?:[.,](\d{0,2}))?\s*\$?$/;

/** Reads "3.75", "3,75", "$3.75" or "3" as cents. Null for anything else, such as the ambiguous "1,234". */
export function parseCents(text: string): number | null {
  const [, dollars = '', cents = ''] = AMOUNT.exec(text.trim()) ?? [];
  if (dollars === '' && cents === '') return null;
  return Number(dollars) * 100 + Number(cents.padEnd(2, '0'));
}

export function formatCents(cents: number): string {
  const amount = (Math.abs(cents) / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '−' : ''}$${amount}`;
}
