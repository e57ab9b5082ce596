import { expect, type Page } from '@playwright/test';
import type { Behavior } from '../../dev/payments';

const frameOf = (page: Page) => page.locator('iframe[title="Payment provider"]');

/** Finishes the card or payout-account page that the app has opened. */
export async function saveOnProviderPage(page: Page, behavior: Behavior = 'works') {
  const provider = frameOf(page).contentFrame();
  await provider.getByRole('combobox').selectOption(behavior);
  await provider.getByRole('button', { name: /^Save/ }).click();
  await expect(frameOf(page)).toBeHidden();
}

/** Answers the bank's confirmation page that the app has opened, then closes it. */
export async function confirmOnProviderPage(page: Page, answer: 'approve' | 'refuse' = 'approve') {
  const provider = frameOf(page).contentFrame();
  await provider.locator(`button[value=${answer}]`).click();
  await expect(provider.getByText('Close this page')).toBeVisible();
  await page.getByRole('button', { name: 'Close page' }).click();
}
