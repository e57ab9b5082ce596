import type { Page } from '@playwright/test';
import type { TestServer } from '../support';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const textbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

export const answerDialog = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();

export const mailedCode = async (server: TestServer, email: string) =>
  (await server.inbox.waitFor(email, /^\d{6}\b/)).match[0];

/** The last digit sends it. */
export async function enterMailedCode(page: Page, server: TestServer, email: string) {
  await textbox(page, 'Code').fill(await mailedCode(server, email));
}

/** From the Sign up screen to its code step. */
export async function fillSignUp(
  page: Page,
  { email, name = 'Maya Okafor', phone = '(202) 555-0177', password = '' },
) {
  await textbox(page, 'Full name').fill(name);
  await textbox(page, 'Email').fill(email);
  await textbox(page, 'Phone').fill(phone);
  await textbox(page, 'Password (optional)').fill(password);
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await button(page, 'Create account').click();
}
