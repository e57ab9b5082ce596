import type { Page } from '@playwright/test';
import { button, textbox } from './account';

export const searchFor = (page: Page, text: string) =>
  page.getByRole('searchbox', { name: 'Search colleges' }).fill(text);

/** The rows of one of the picker's lists, top first. */
export const collegeRows = (page: Page, list = 'Search results') =>
  page.getByRole('group', { name: list }).getByRole('button');

export async function pickCollege(page: Page, text: string) {
  await searchFor(page, text);
  await collegeRows(page).first().click();
}

/** The application's second step. */
export async function giveStudentId(page: Page, studentId: string) {
  await textbox(page, 'Student ID number').fill(studentId);
  await page.getByRole('checkbox', { name: /background checks/ }).check();
  await button(page, 'Continue').click();
}
