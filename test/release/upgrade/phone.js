import { expect as baseExpect } from '@playwright/test';
import { answer, button, field, text } from '../../support/browser.js';
import { PHONE } from '../../support/chromium.js';
import { jpeg, pickPhotos, shownPhotos } from '../../support/photos.js';
import { moved, ORIGIN } from '../../support/tracks.js';

const PATIENCE_MS = 60_000;
export const expect = baseExpect.configure({ timeout: PATIENCE_MS });

const isApi = ({ protocol, pathname }) => protocol === 'http:' && !pathname.startsWith('/app/');

/** The demo owner's browser, with the served web app installed, and what the drill does in either release of it. */
export async function installApp(browser, deployment, atEnd) {
  const context = await browser.newContext({ ...PHONE, permissions: ['geolocation'] });
  atEnd(() => context.close());
  context.setDefaultTimeout(PATIENCE_MS);
  const errors = [];
  context.on('weberror', (error) => errors.push(error.error().stack));
  const page = await context.newPage();
  const open = (path) => page.goto(`${deployment.url}/app/${path}`);
  await open('');
  await field(page, 'Email').fill(deployment.owner.email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(deployment.latestCode());
  await expect(text(page, 'All backed up')).toBeVisible();
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

  const firstScript = page.locator('script[src*="/index-"]').first();
  const oldScript = await firstScript.getAttribute('src');

  function standAt(north) {
    const { lat, lng } = moved(ORIGIN, { north });
    return context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
  }

  async function driveTo(north) {
    // Fixes carry the real time, and 40 m in under a second would be a jump.
    await page.waitForTimeout(1500);
    await standAt(north);
    await expect(page.getByTestId('trip-distance').filter({ visible: true })).toContainText(`${north / 1000} km`);
  }

  return {
    page,
    errors,
    open,
    driveTo,
    cutOffApi: () => context.route(isApi, (route) => route.abort()),
    reconnect: () => context.unroute(isApi).then(() => open('sync')),
    storage: async () => JSON.stringify(await context.storageState({ indexedDB: true })),
    expectOldRelease: () => expect(firstScript).toHaveAttribute('src', oldScript),

    async addFuel(amountInr) {
      await open('garage');
      await button(page, 'Fuel').click();
      await field(page, 'Amount').fill(String(amountInr));
      await button(page, /^Save ₹/).click();
      await button(page, 'Add vehicle').waitFor();
    },

    async setOdometer({ id }, km) {
      await open(`vehicles/${id}`);
      await button(page, 'Edit vehicle').click();
      await field(page, 'Odometer').fill(String(km));
      await button(page, 'Save vehicle').click();
      await button(page, 'Edit vehicle').waitFor();
    },

    async addAlbumWithPhoto(name) {
      await open('albums');
      await button(page, 'New album').click();
      await field(page, 'Album name').fill(name);
      await button(page, 'Save album').click();
      await pickPhotos(page, [await jpeg()]);
      await expect(shownPhotos(page)).toHaveCount(1);
    },

    async startTrip() {
      await standAt(0);
      await open('trip-start');
      await field(page, 'Fuel price').fill('100');
      await button(page, 'Start trip').click();
      await button(page, 'Pause').waitFor();
    },

    async returnToTrip() {
      await open('garage');
      await button(page, 'Open the trip in progress').click();
    },

    async endTrip() {
      await button(page, 'Stop').click();
      await answer(page, 'End trip');
      await expect(text(page, 'Trip saved')).toBeVisible();
    },

    async update() {
      await open('settings');
      await button(page, /^Update Pahiya/).click();
      await expect(firstScript).not.toHaveAttribute('src', oldScript);
      await button(page, 'Sign out').waitFor();
    },
  };
}
