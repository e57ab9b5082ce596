import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** The app animates in JavaScript, which Playwright cannot skip to its end. */
const ANIMATION_MS = 400;

async function save(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_MS);
  const path = fileURLToPath(new URL(`../../screenshots/${name}.png`, import.meta.url));
  await page.screenshot({ path, animations: 'disabled', style: '.stand-in-note { display: none }' });
}

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/**
 * Marks a screen worth looking at. `SHOTS=1` saves it as it is. `SHOTS=all` (`npm run screenshots`)
 * saves it in both themes and at both widths, and checks it with axe. Otherwise this does nothing.
 */
export async function shot(page: Page, name: string) {
  if (!process.env.SHOTS) return;
  const original = page.viewportSize();
  if (process.env.SHOTS !== 'all') return save(page, `${name}-light-${original.width}`);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const size of SIZES) {
      await page.setViewportSize(size);
      await save(page, `${name}-${colorScheme}-${size.width}`);
    }
    expect.soft(await seriousFindings(page), `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(original);
}
