import { expect, type Page } from '@playwright/test';
import { button, textbox } from './account';
import { attachPhoto } from './phone';

type Name = string | RegExp;

export { button, textbox };
export const choice = (page: Page, name: Name) => page.getByRole('radio', { name, exact: true });
export const alert = (page: Page, text: Name) => page.getByRole('alert').filter({ hasText: text });

/** "Fee quote" on the form, "Price" at checkout; on an order "Status", "Payment", "Receipt" and so on. */
export const card = (page: Page, name: Name) => page.getByRole('group', { name, exact: true });

/** From Home, by the tile's title. */
export const startRequest = (page: Page, tile: string) => button(page, new RegExp(`^${tile}`)).click();

/** The list is replaced a moment after the typing, and a tap that spans that moment is lost. */
export async function searchPlaces(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await expect(button(page, 'Drop a pin')).toContainText(text);
}

async function searchFor(page: Page, end: 'Pickup' | 'Drop-off', text: string) {
  await button(page, new RegExp(`^${end}`)).click();
  await searchPlaces(page, text);
  return page.getByRole('dialog', { name: end });
}

export async function choosePickup(page: Page, place: string) {
  await (await searchFor(page, 'Pickup', place)).getByRole('button', { name: place }).last().click();
}

export async function chooseDropoff(page: Page, place: string, room = '') {
  await (await searchFor(page, 'Drop-off', place)).getByRole('button', { name: place }).last().click();
  await textbox(page, 'Room or meeting spot').fill(room);
  await button(page, 'Done').click();
}

export async function startPin(page: Page, end: 'Pickup' | 'Drop-off', name: string) {
  await button(await searchFor(page, end, name), 'Drop a pin').click();
}

export const descriptionBox = (page: Page) => textbox(page, /^(What|Order number)/);

interface Request {
  tile?: string;
  from?: string;
  to?: string;
  description?: string;
  estimate?: string;
  /** A CSS color. */
  photo?: string;
}

/** From Home. By default a dining request with a 400¢ fee. */
export async function fillRequest(page: Page, request: Request = {}) {
  const { tile = 'Dining hall', from = 'North Dining', to = 'Maple Hall', estimate, photo } = request;
  await startRequest(page, tile);
  await choosePickup(page, from);
  await chooseDropoff(page, to, '214');
  await descriptionBox(page).fill(request.description ?? 'Veggie wrap, iced tea');
  if (estimate) await textbox(page, 'Item cost estimate').fill(estimate);
  if (!photo) return;
  await attachPhoto(button(page, /^Add (a|ticket) photo$/), photo);
  await expect(button(page, /^Remove photo/)).toBeEnabled();
}

export const goToCheckout = (page: Page) => button(page, 'Go to checkout').click();

/** From Checkout. Ends on the open order. */
export async function submitOrder(page: Page) {
  await button(page, 'Place order').click();
  await expect(card(page, 'Status')).toContainText('Looking for a courier');
}

/** From Home or Orders. */
export async function openOrder(page: Page, description = 'Veggie wrap') {
  await button(page, new RegExp(`^${description}`))
    .first()
    .click();
  await expect(card(page, 'Status')).toBeVisible();
}

export const goBack = (page: Page) => button(page, 'Back').click();
