import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { DAY, HOUR } from '@quadhop/contract';
import { clock, type TestServer } from '../support';
import { startLiveServer } from './liveServer';
import { followClock, runTicks, watchTicks } from './pageClock';
import { servePreview } from './servePreview';

/** Where dev/preview/standins/tokens.ts looks. */
const SESSION_KEY = 'quadhop.session';

/** Tests run next Thursday morning in New York, far from a day's end or a change of clocks. 1970 began on one. */
const TO_TEST_TIME = 7 * DAY - (Date.now() % (7 * DAY)) + 15 * HOUR;

/** Socket.IO's packet for an accepted connection. */
const CONNECTED = '40';

/** An event sent before a phone's socket is up never reaches it. */
function watchSocket(page: Page) {
  let connected = false;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => (connected ||= String(payload).startsWith(CONNECTED))),
  );
  return () => connected;
}

interface TestFixtures {
  /** Opens the app on a phone of its own: signed out, or as that person and hearing live events. */
  open(person?: { token: string } | null, options?: BrowserContextOptions): Promise<Page>;
  /** Moves the server's clock and every phone's, then runs the jobs and ticks that fell due. */
  advanceClock(millis: number): Promise<void>;
  phones: Page[];
}

interface WorkerFixtures {
  server: TestServer;
  appUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    // Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startLiveServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  appUrl: [
    async ({ server }, use) => {
      const preview = await servePreview(server.url);
      await use(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],

  phones: [
    async ({ server }, use) => {
      const phones: Page[] = [];
      clock.advance(TO_TEST_TIME);
      await use(phones);
      for (const page of phones) {
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        await page.context().close();
      }
      clock.reset();
      server.sandbox.faults.clear();
      server.inbox.refuseMail(false);
    },
    { auto: true },
  ],

  async open({ browser, appUrl, phones }, use) {
    const errors: string[] = [];
    await use(async (person, options) => {
      const page = await (await browser.newContext(options)).newPage();
      phones.push(page);
      page.on('pageerror', (error) => errors.push(error.stack || error.message));
      await followClock(page);
      await watchTicks(page);
      const isConnected = watchSocket(page);
      if (person) {
        await page.goto(`${appUrl}/preview.json`);
        await page.evaluate(
          ([key, token]) => sessionStorage.setItem(key, token),
          [SESSION_KEY, person.token],
        );
      }
      await page.goto(appUrl);
      if (person)
        await expect.poll(isConnected, { message: 'The socket connects', intervals: [50] }).toBe(true);
      return page;
    });
    expect(errors, 'Uncaught errors in the app').toEqual([]);
  },

  async advanceClock({ server, phones }, use) {
    await use(async (millis) => {
      clock.advance(millis);
      await Promise.all(phones.map(followClock));
      await server.drain();
      await Promise.all(phones.map(runTicks));
    });
  },
});
