import { test as base, expect } from '@playwright/test';
import { TEST_SITES } from '../support/buildSites.js';
import { PHONE } from '../support/chromium.js';
import { startServer } from '../support/server.js';

export { expect };
export * from '../support/browser.js';

export const readyForOffline = (page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

// The browser itself logs every refused or failed request, which tests of refusals and of being offline cause.
const FAILED_REQUEST = /^(Failed to load resource|An unknown error occurred when fetching the script)/;
const isOurs = (message) => message.type() === 'error' && !FAILED_REQUEST.test(message.text());

export const test = base.extend({
  sites: [TEST_SITES, { option: true }],

  /** Each test has its own server and database, so that no test meets another's prices, mods or posts. */
  async server({ sites }, provide) {
    const server = await startServer({ sites });
    await provide(server);
    await server.stop();
  },

  /** A new account that has finished onboarding, and its API. */
  owner: async ({ server }, provide) => provide(await server.signUp()),

  /** Fails a test during which a watched browser threw or logged an error. */
  watchErrors: [
    async ({ context }, provide) => {
      const errors = [];
      const watch = (watched) =>
        watched
          .on('weberror', (error) => errors.push(error.error().stack))
          .on('console', (message) => isOurs(message) && errors.push(message.text()));
      watch(context);
      await provide(watch);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens a page in another browser, with storage of its own. */
  async anotherPhone({ browser, watchErrors }, provide) {
    const contexts = [];
    await provide(async (options) => {
      contexts.push(watchErrors(await browser.newContext({ ...PHONE, ...options })));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
