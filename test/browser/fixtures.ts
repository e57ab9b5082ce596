import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { clock, startTestServer, type TestServer } from '../support';
import { followClock } from './pageClock';
import { servePreview } from './servePreview';

/** Where dev/preview/standins/tokens.ts looks. */
const SESSION_KEY = 'quadhop.session';

interface TestFixtures {
  /** Opens the app on a phone of its own, as that person or signed out. */
  open(person?: { token: string } | null, options?: BrowserContextOptions): Promise<Page>;
  /** Moves the server's clock and every phone's, then runs the jobs that fell due. */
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
      const server = await startTestServer({ liveJobs: true });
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
      await use(phones);
      await Promise.all(phones.map((page) => page.context().close()));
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
      if (person) {
        await page.goto(`${appUrl}/preview.json`);
        await page.evaluate(
          ([key, token]) => sessionStorage.setItem(key, token),
          [SESSION_KEY, person.token],
        );
      }
      await page.goto(appUrl);
      return page;
    });
    expect(errors, 'Uncaught errors in the app').toEqual([]);
  },

  async advanceClock({ server, phones }, use) {
    await use(async (millis) => {
      clock.advance(millis);
      await Promise.all(phones.filter((page) => !page.isClosed()).map(followClock));
      await server.drain();
    });
  },
});
