import { Refusal } from '@quadhop/contract';
import { seePaymentThrough } from './paying';

const askBank = new Refusal('action_required', { actionUrl: 'https://bank.invalid/confirm' });
const pending = new Refusal('payment_pending');
const pages = { open: jest.fn().mockResolvedValue(null) };

async function pay(send) {
  const outcome = seePaymentThrough(pages, send).catch((error) => error.code);
  await jest.runAllTimersAsync();
  return outcome;
}

test('opens the bank’s page, waits out a pending payment, and gives the answer', async () => {
  const send = jest
    .fn()
    .mockRejectedValueOnce(askBank)
    .mockRejectedValueOnce(pending)
    .mockResolvedValue('paid');
  expect(await pay(send)).toBe('paid');
  expect(pages.open.mock.calls).toEqual([['https://bank.invalid/confirm']]);
});

test.each([
  [askBank, 2],
  [pending, 6],
  [new Refusal('card_declined'), 1],
])('gives up on “%s” after %i tries', async (refusal, tries) => {
  const send = jest.fn().mockRejectedValue(refusal);
  expect(await pay(send)).toBe(refusal.code);
  expect(send).toHaveBeenCalledTimes(tries);
});
