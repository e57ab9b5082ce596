import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from './limits';
import { formatSpan } from './time';

test.each([
  [45 * MINUTE, '45 minutes'],
  [HOUR, 'an hour'],
  [90 * MINUTE, '90 minutes'],
  [DAY, '24 hours'],
  [30 * DAY, '30 days'],
])('%i ms reads as %s', (span, words) => {
  expect(formatSpan(span)).toBe(words);
});
