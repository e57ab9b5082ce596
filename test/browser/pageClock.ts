import type { Page } from '@playwright/test';
import { MINUTE } from '@quadhop/contract';

const realNow = Date.now;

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

// Runs in the page.
function listTicks(shorterThan: number) {
  const { setInterval, clearInterval } = window;
  window.ticks = new Map();
  window.setInterval = (tick, every, ...args) => {
    const id = setInterval(tick, every, ...args);
    if (every < shorterThan) window.ticks.set(id, () => tick(...args));
    return id;
  };
  window.clearInterval = (id) => {
    window.ticks.delete(id);
    clearInterval(id);
  };
}

/** Makes a page tell the same time as this process, now and after a restart. */
export async function followClock(page: Page) {
  const offset = Date.now() - realNow();
  await page.addInitScript(shiftDate, offset);
  await page.evaluate(shiftDate, offset);
}

/** The minute's refetch is no tick, since it would make up for a live event that was never sent. */
export const watchTicks = (page: Page) => page.addInitScript(listTicks, MINUTE);

/** Has the app read its clock now, which it otherwise does every few seconds. */
export const runTicks = (page: Page) => page.evaluate(() => window.ticks.forEach((tick) => tick()));
