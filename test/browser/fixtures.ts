import { test as base, expect } from '@playwright/test';
import { buildMatchPath } from '@vilacopa/contract/links';
import { buildStorageState } from '../support/browser-session';
import { startIsolatedServerProcess } from '../support/server-process';

// Chromium itself logs every 4xx response and every request made while offline.
const BROWSER_NETWORK_MESSAGE = /^Failed to load resource/;

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startIsolatedServerProcess();
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens `path` on a new device. The test fails if the app logs an error or a warning. */
  async openApp({ browser, server }, provideFixture) {
    const contexts = [];
    const consoleProblems = [];
    await provideFixture(async (path, session = null, contextOptions = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: buildStorageState(server.url, session),
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (error) => consoleProblems.push(error.error().message));
      context.on('console', (message) => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !BROWSER_NETWORK_MESSAGE.test(message.text())
        )
          consoleProblems.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },

  openDashboard: ({ openApp }, provideFixture) =>
    provideFixture((driver, subpath = '', session = driver.owner, contextOptions = {}) =>
      openApp(`/c/${driver.settings.code}${subpath}`, session, contextOptions),
    ),

  openMatch: ({ openApp }, provideFixture) =>
    provideFixture(({ driver, match }, session = driver.owner) =>
      openApp(buildMatchPath(driver.settings.code, match.id), session),
    ),
});

export { expect };
