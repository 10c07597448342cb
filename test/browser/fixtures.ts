import { addDays } from '@carryfolio/contract/calendarDay';
import { AppDriver } from '@carryfolio/dev/automation/AppDriver';
import { startTemporaryServer } from '@carryfolio/dev/fixtures/temporaryServer';
import { expect, test as base } from '@playwright/test';
import { CREDENTIALS, grantModules, pushBooks } from '../support/accounts';

export const getDaysAgo = (dayCount) => addDays('2026-10-15', -dayCount);

export const test = base.extend({
  server: async ({ page }, provide) => {
    const server = await startTemporaryServer({ corsOrigins: [process.env.APP_URL] });
    await provide(server);
    // A browser's unused connections would otherwise delay the stop.
    await page.context().close();
    await server.stop();
  },

  /** Today is 15 October 2026. A console error fails the test. */
  app: async ({ page, server }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      // Chromium logs every refused request, which some tests cause on purpose.
      const isRequestFailure = message.location().url.startsWith(server.url);
      if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
    });
    await page.clock.install({ time: '2026-10-15T09:40:00+05:30' });
    await provide(new AppDriver(page, process.env.APP_URL, server.url));
    expect(errors).toEqual([]);
  },

  /** Pushes the books, signs in, downloads them and waits for Home. */
  openHome: async ({ app, server }, provide) => {
    await provide(async (partialBooks = {}, modules = undefined) => {
      await pushBooks(server.desktop, partialBooks);
      await grantModules(server.desktop, modules);
      await app.launch();
      await app.signIn(CREDENTIALS);
      await app.pressButtons(/Not downloaded yet/);
      await expect(app.getText('Desktop last sent')).toBeVisible();
    });
  },
});

/** Does what returning to the foreground does, which starts a sync. */
export function resumeApp(page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
