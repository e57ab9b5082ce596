import { expect, type Page } from '@playwright/test';
import { button } from './orderer';
import { attachPhoto, openTab } from './phone';

type Name = string | RegExp;

export { button };

/** The cards of Open Jobs. Each is named like "Dining hall: North Dining to Maple Hall". */
export const jobCards = (page: Page, name: Name = /: .+ to /) => page.getByRole('group', { name });

/** From any tab, takes the first such job and ends on its screen. */
export async function acceptJob(page: Page, name?: Name) {
  await openTab(page, 'Courier');
  await openTab(page, 'Open Jobs');
  await jobCards(page, name).first().getByRole('button', { name: 'Accept' }).click();
  await expect(button(page, 'Picked up')).toBeVisible();
}

export async function openMyJobs(page: Page) {
  await openTab(page, 'Courier');
  await openTab(page, 'My Jobs');
}

/** From any tab, opens the job whose stop is next. */
export async function openNextStop(page: Page) {
  await openMyJobs(page);
  await button(page, 'Open job').click();
}

interface Step {
  /** A CSS color. */
  photo?: string;
  code?: string;
}

async function fillStep(page: Page, { photo, code }: Step, photoLabel: Name) {
  if (code) await page.getByRole('textbox', { name: /code/i }).fill(code);
  if (!photo) return;
  await attachPhoto(button(page, photoLabel), photo);
  await expect(button(page, /^Remove photo/)).toBeEnabled();
}

/** Taps without waiting for the result, for a tap that should be refused. */
export async function tapPickedUp(page: Page, { cost, ...step }: Step & { cost?: string } = {}) {
  if (cost) await page.getByRole('textbox', { name: 'Item cost' }).fill(cost);
  await fillStep(page, { photo: cost && 'ivory', ...step }, /^Add (receipt|item) photo$/);
  await button(page, 'Picked up').click();
}

export async function markPickedUp(page: Page, step?: Step & { cost?: string }) {
  await tapPickedUp(page, step);
  await expect(button(page, 'Add drop-off photo')).toBeVisible();
}

/** Pass `photo: ''` when the photo is already there. */
export async function tapDelivered(page: Page, step: Step = {}) {
  await fillStep(page, { photo: 'seagreen', ...step }, 'Add drop-off photo');
  await button(page, /^(Delivered|Deliver at \$.+|Left at the drop-off|Returned)$/).click();
}

/** Ends on the finished job, once the server has confirmed it. Its "Done" button leads back to the tabs. */
export async function markDelivered(page: Page, step?: Step) {
  await tapDelivered(page, step);
  await expect(page.getByRole('group', { name: 'Your pay' })).toBeVisible();
}
