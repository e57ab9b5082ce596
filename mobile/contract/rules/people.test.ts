import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstName, formatPhone, parsePhone } from './people';

test.each([
  ['(202) 555-0143', '+12025550143'],
  ['202.555.0143', '+12025550143'],
  ['1-202-555-0143', '+12025550143'],
  ['\u202a+1\u00a0(202)\u00a0555\u20110143\u202c', '+12025550143'],
  ['\u2066+1 202-555-0143\u2069', '+12025550143'],
  ['+44 20 7946 0123', '+442079460123'],
  ['+44 (0)20 7946 0123', '+442079460123'],
  ['(+44) 20 7946 0123', '+442079460123'],
  ['011 44 20 7946 0123', '+442079460123'],
])('%j is %s', (typed, stored) => {
  expect(parsePhone(typed)).toBe(stored);
});

test.each(['', '555', '555-0143', '202 555 01431', '202 555 0143 x12', 'call 202 555 0143', '020 7946 0123'])(
  '%j is refused',
  (typed) => {
    expect(parsePhone(typed)).toBeNull();
  },
);

test('separators never change an American number', () => {
  const gap = fc.constantFrom('', ' ', '-', '.', ' - ', '–');
  const prefix = fc.constantFrom('', '1', '+1', ' +1 ');
  fc.assert(
    fc.property(prefix, gap, gap, fc.integer({ min: 100, max: 199 }), (country, first, second, line) => {
      expect(parsePhone(`${country}202${first}555${second}0${line}`)).toBe(`+12025550${line}`);
    }),
  );
});

test('any text is refused, or gives E.164 that reads back from how it is shown', () => {
  const keypad = fc.stringMatching(/^\+?[\d ()-]{9,14}$/);
  const texts = fc.sample(
    fc.oneof(keypad, fc.stringMatching(/^\+?\d{10,12}$/), fc.string({ unit: 'binary' })),
    3000,
  );
  const numbers = texts.map(parsePhone).filter((number) => number !== null);
  expect(numbers.length).toBeGreaterThan(20);
  for (const number of numbers) {
    expect(number).toMatch(/^\+[1-9]\d{4,14}$/);
    expect(parsePhone(formatPhone(number))).toBe(number);
  }
});

test('a first name is the first word', () => {
  expect([' Mary-Jo  Smith', '李雷', ''].map(firstName)).toEqual(['Mary-Jo', '李雷', '']);
});
