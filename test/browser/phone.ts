import { expect, type Locator, type Page } from '@playwright/test';
import { jpeg } from '../support';

export const goOffline = (page: Page) => page.context().setOffline(true);

export const goOnline = (page: Page) => page.context().setOffline(false);

/** The app stores what it has fetched a moment later, so a restart that needs it must wait. */
export const untilStored = (page: Page, text: string) =>
  expect.poll(() => page.evaluate(() => Object.entries(localStorage).join())).toContain(text);

/** Closes and reopens the app, online or not. */
export async function restart(page: Page) {
  // A phone has the app's files installed. A browser without a network must be handed them.
  if (!(await page.evaluate(() => navigator.onLine))) {
    // Chromium takes such a page for a public one, which needs leave to reach loopback.
    await page.context().grantPermissions(['local-network-access']);
    await page.route(`${new URL(page.url()).origin}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  }
  await page.reload();
}

/** Taps what asks for a photo, and picks a JPEG of one CSS color from the library. */
export async function attachPhoto(trigger: Locator, color = 'steelblue') {
  const page = trigger.page();
  await trigger.click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose from library' }).click(),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await jpeg(color, 480) });
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
