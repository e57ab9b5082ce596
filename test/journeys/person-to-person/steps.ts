import type { BrowserContext } from '@playwright/test';
import { shot, type Locator, type Page } from '../../browser';
import { openNextStop } from '../../browser/courier';
import { button, card, openOrder, searchPlaces, textbox } from '../../browser/orderer';

export const ITEM = 'Laptop charger';

export const headline = (link: Page) => link.getByRole('heading', { level: 1 });
export const custody = (orderer: Page) => card(orderer, 'Who has it');
export const endRow = (form: Page, label: string) => button(form, new RegExp(`^${label}`));
export const codeBoxes = (page: Page) => page.getByRole('img', { name: /^Your code \d/ });

/** The digits on a friend's link, or on the orderer's own screen. */
export const codeOn = async (page: Page) => (await codeBoxes(page).textContent()).trim();

export async function openLink(context: BrowserContext, url: string) {
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

/** Comes back to a link's tab, which updates it without waiting for its timer. */
export const glanceAt = (link: Page) =>
  link.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** The link in what the app last gave to the share sheet or to Messages. */
export async function lastSent(orderer: Page) {
  const { kind, detail } = await orderer.evaluate(() => window.quadhop.handOffs.at(-1));
  return { kind, detail, url: /http\S+/.exec(detail)[0] };
}

/** The orderer on Order Detail and the courier on the job. */
export async function openBoth(open, { orderer, courier }, item = ITEM) {
  const [sam, riley] = await Promise.all([open(orderer), open(courier)]);
  await Promise.all([openOrder(sam, item), openNextStop(riley)]);
  return { sam, riley };
}

export async function chooseSpot(form: Page, place: string, detail: string) {
  await searchPlaces(form, place);
  await form
    .getByRole('dialog', { name: 'Where to meet' })
    .getByRole('button', { name: place })
    .last()
    .click();
  await textbox(form, 'Room or meeting spot').fill(detail);
  await button(form, 'Done').click();
}

export async function shotAt(part: Locator, name: string) {
  await part.evaluate((element) => element.scrollIntoView());
  await shot(part.page(), name);
}
