import type { Page } from '@playwright/test';

// Runs in the page. Playwright's own clock would also take over the timers and animation frames.
function shiftDate(offset: number) {
  const RealDate = (window.RealDate ??= Date);
  const now = () => RealDate.now() + offset;
  window.Date = new Proxy(RealDate, {
    construct: (_, args, newTarget) =>
      Reflect.construct(RealDate, args.length > 0 ? args : [now()], newTarget),
    get: (_, name) => (name === 'now' ? now : RealDate[name]),
  });
}

/** Makes a page tell the same time as this process, now and after a restart. */
export async function followClock(page: Page) {
  const offset = Math.round(Date.now() - performance.timeOrigin - performance.now());
  await page.addInitScript(shiftDate, offset);
  await page.evaluate(shiftDate, offset);
}
