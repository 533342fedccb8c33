import { test as baseTest, expect } from '@playwright/test';
import { noop } from 'es-toolkit';
import { startTestServer } from '../../dev/testing/startTestServer.js';
import { createTeam } from '../../dev/testing/testPhone.js';
import { createPreviewPhone } from './previewPhone.js';

export { expect };

/**
 * - `server`: the real server, on a PostgreSQL database of its own.
 * - `team`: headless phones (see createTeam).
 * - `openPhone(login?)`: a new simulated phone, signed in when `login` is given. An uncaught error fails the test.
 */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async server({}, provideFixture) {
    const server = await startTestServer({ storeType: 'postgres' });
    await provideFixture(server);
    await server.close();
  },

  async team({ server }, provideFixture) {
    const team = createTeam(server.apiBaseUrl);
    await provideFixture(team);
    await team.close();
  },

  async openPhone({ browser, server }, provideFixture) {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (login) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      // Playwright starts to intercept file choosers asynchronously, so a listener added at the press can miss one.
      page.on('filechooser', noop);
      await page.goto(`${process.env.PREVIEW_URL}/?${new URLSearchParams({ api: server.apiBaseUrl })}`);

      const phone = createPreviewPhone(page);
      if (login) await phone.signIn(login);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
