import fc from 'fast-check';
import { expect, test } from 'vitest';
import { field } from '../schemas/fields';
import { formatCents, parseCents } from './money';

test.each([
  ['3,75', 375],
  ['3.75', 375],
  ['$3.75', 375],
  [' $ 3.75 ', 375],
  ['3,75\u00a0$', 375],
  ['19.99', 1999],
  ['3', 300],
  ['3.', 300],
  ['.5', 50],
])('%j is %i¢', (typed, cents) => {
  expect(parseCents(typed)).toBe(cents);
});

test.each(['-2', '1e3', 'abc', '.', '$', '1,234', '3.755', '1.2.3', '3 75', '0x10', 'Infinity', '50¢', '5²'])(
  '%j gets a message',
  (typed) => {
    expect(parseCents(typed)).toBeNull();
    expect(field.typedCents(5000).safeParse(typed).error.issues).toMatchObject([
      { message: 'Enter an amount like 3.75' },
    ]);
  },
);

test('every amount up to $150 reads back exactly as it is shown, or typed with a comma', () => {
  const amounts = Array.from({ length: 15_001 }, (_, cents) => cents);
  const withComma = (cents) => String(cents).padStart(3, '0').replace(/..$/, ',$&');
  for (const write of [formatCents, withComma]) {
    expect(amounts.filter((cents) => parseCents(write(cents)) !== cents)).toEqual([]);
  }
});

test('any text is refused, or read as the number that it spells', () => {
  const keypad = fc.string({ unit: fc.constantFrom(...'0159.,$ -e'), maxLength: 7 });
  fc.assert(
    fc.property(fc.oneof(keypad, fc.string({ unit: 'binary' })), (typed) => {
      const spelled = Number(typed.replaceAll('$', '').replace(',', '.'));
      const cents = parseCents(typed);
      expect([null, Math.round(spelled * 100)]).toContain(cents);
      expect(cents ?? 0).toBeGreaterThanOrEqual(0);
    }),
    { numRuns: 3000 },
  );
});

test('large and negative amounts are shown with their marks', () => {
  expect([123_456_789, -5].map(formatCents)).toEqual(['$1,234,567.89', '−$0.05']);
});
