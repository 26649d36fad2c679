// These run against the released build, which alone has the service worker and has no billing.
import { cp, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildServiceWorker, RELEASE_SITES } from '../support/buildSites.js';
import { launchOptions, PHONE } from '../support/chromium.js';
import {
  addVehicle,
  answer,
  backedUp,
  button,
  expect,
  field,
  readyForOffline,
  signIn,
  test,
  text,
} from './fixtures.js';

test.use({
  // eslint-disable-next-line no-empty-pattern
  async sites({}, provide) {
    const app = await mkdtemp(path.join(tmpdir(), 'pahiya-site-'));
    await cp(RELEASE_SITES.app, app, { recursive: true });
    await provide({ app });
    await rm(app, { recursive: true });
  },
});

const comeToFront = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

const firstScript = (page) => page.locator('script[src*="/index-"]');

/** Replaces the served build with one whose first script and Hindi have new names, as a change to them would. */
async function release(site, name) {
  const scripts = path.join(site, '_expo/static/js/web');
  const files = await readdir(scripts);
  async function renameScript(stem, namedIn) {
    const source = await readFile(namedIn, 'utf8');
    const before = files.find((file) => file.startsWith(`${stem}-`) && source.includes(file));
    const after = `${stem}-${name}.js`;
    await rename(path.join(scripts, before), path.join(scripts, after));
    await writeFile(namedIn, source.replaceAll(before, after));
    return path.join(scripts, after);
  }
  await renameScript('words-hi', await renameScript('index', path.join(site, 'index.html')));
  buildServiceWorker(site);
}

/** Closes the app, and opens a tab that has only what the service worker stored. */
async function goOffline(page) {
  const context = page.context();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();
  await context.setOffline(true);
  return context.newPage();
}

const storedFiles = (page) =>
  page.evaluate(async () => {
    const lists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });

const hasWaitingRelease = (page) => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

async function fillVehicle(page, model) {
  await button(page, 'Add vehicle').click();
  await field(page, 'Make').fill('Honda');
  await field(page, 'Model').fill(model);
}

async function saveVehicle(page) {
  await button(page, 'Save vehicle').click();
  await button(page, 'Edit vehicle').waitFor();
  await button(page, 'Back').click();
}

test('Chromium finds it installable, and Settings offers that', async ({ playwright, server, owner }) => {
  // Nothing can be installed from the private windows that other tests use.
  const context = await playwright.chromium.launchPersistentContext('', { ...launchOptions, ...PHONE });
  const page = await context.newPage();
  await signIn(page, server, owner, 'settings');
  const devtools = await context.newCDPSession(page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  // A browser with no window cannot show its install prompt, so this one accepts at once.
  await button(page, 'Sign out').waitFor();
  await page.evaluate(() => {
    const prompt = async () => window.dispatchEvent(new Event('appinstalled'));
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(page, /^Install Pahiya/).click();
  await expect(text(page, 'Install Pahiya')).toHaveCount(0);
  await context.close();
});

test('it opens and saves with no network, and caches nothing of the API', async ({ page, context, server, owner }) => {
  await owner.add('vehicle');
  await signIn(page, server, owner);
  await expect(page.getByTestId('vehicle-card')).toHaveCount(1);
  await readyForOffline(page);

  const offline = await goOffline(page);
  await offline.goto(`${server.url}/app/privacy`);
  await expect(text(offline, 'Your data is never sold.')).toBeVisible();
  await button(offline, 'Back').click();
  await fillVehicle(offline, 'Activa');
  await saveVehicle(offline);
  await expect(text(offline, '1 change waiting')).toBeVisible();
  await offline.reload();
  await expect(offline.getByTestId('vehicle-card')).toHaveCount(2);
  // A bare /app would be outside the service worker's scope.
  await expect(offline).toHaveURL(`${server.url}/app/garage`);
  await offline.reload();
  const fonts = () => offline.evaluate(() => [...document.fonts].map(({ status }) => status));
  await expect.poll(fonts).toEqual(['loaded', 'loaded', 'loaded']);

  await context.setOffline(false);
  await backedUp(offline);
  const cached = (await storedFiles(offline)).map((file) => file.split('/')[1]);
  expect(new Set(cached)).toEqual(new Set(['app']));
});

test('it stores the code of screens that were never opened, and no other language', async ({
  page,
  server,
  sites,
  owner,
}) => {
  await signIn(page, server, owner);
  await readyForOffline(page);
  const stored = (await storedFiles(page)).map((file) => path.basename(file));
  const built = await readdir(path.join(sites.app, '_expo/static/js/web'));
  const left = built.filter((file) => file.endsWith('.js') && !stored.includes(file));
  expect(left).toEqual(built.filter((file) => /^words-.*\.js$/.test(file)));
  expect(left).not.toEqual([]);
});

test('the chosen language comes with a release that is first opened offline', async ({
  page,
  server,
  sites,
  owner,
}) => {
  await signIn(page, server, owner, 'settings');
  await readyForOffline(page);
  await button(page, /^Language/).click();
  await answer(page, 'हिन्दी');
  await expect.poll(async () => (await owner.get('/me')).body.language).toBe('hi');

  await release(sites.app, 'fourth');
  await comeToFront(page);
  await expect.poll(() => hasWaitingRelease(page)).toBe(true);
  expect(await storedFiles(page)).toContainEqual(expect.stringContaining('words-hi-fourth'));
  const offline = await goOffline(page);
  await expect(async () => {
    await offline.goto('about:blank');
    await offline.goto(`${server.url}/app/settings`);
    expect(await firstScript(offline).getAttribute('src')).toContain('fourth');
  }).toPass();
  await expect(button(offline, /^भाषा/)).toBeVisible();
});

test.describe('before the service worker has stored the release', () => {
  test.use({ serviceWorkers: 'block' });

  test('a language that could not be fetched comes on reconnecting', async ({ page, context, server, owner }) => {
    await signIn(page, server, owner, 'settings');
    await button(page, /^Language/).click();
    await context.setOffline(true);
    await answer(page, 'हिन्दी');
    await expect(text(page, 'This language will show once it has downloaded')).toBeVisible();
    await context.setOffline(false);
    await expect(button(page, /^भाषा/)).toBeVisible();
  });
});

test('a new release waits for an open form, and keeps the queued changes', async ({
  page,
  context,
  server,
  sites,
  owner,
}) => {
  await signIn(page, server, owner);
  await expect(text(page, 'Add your first vehicle')).toBeVisible();
  await readyForOffline(page);
  await context.route('**/sync', (route) => route.abort());
  await fillVehicle(page, 'Acti');

  await release(sites.app, 'second');
  await comeToFront(page);
  await expect.poll(() => hasWaitingRelease(page)).toBe(true);
  await field(page, 'Model').pressSequentially('va');
  await expect(field(page, 'Model')).toHaveValue('Activa');
  await expect(text(page, 'A new version is ready')).toHaveCount(0);

  await saveVehicle(page);
  await expect(firstScript(page)).not.toHaveAttribute('src', /second/);
  await text(page, 'Update', { exact: true }).click();
  await expect(firstScript(page)).toHaveAttribute('src', /second/);
  await expect(text(page, '1 change waiting')).toBeVisible();

  await context.unroute('**/sync');
  await expect.poll(async () => (await owner.get('/vehicles')).body.items).toMatchObject([{ model: 'Activa' }]);
});

test('an update that was passed over waits in Settings, and brings other tabs along', async ({
  page,
  context,
  server,
  sites,
  owner,
}) => {
  await signIn(page, server, owner, 'settings');
  await readyForOffline(page);
  const otherTab = await context.newPage();
  await otherTab.goto(`${server.url}/app/`);
  await expect(text(otherTab, 'Pahiya is open in another tab')).toBeVisible();

  await release(sites.app, 'third');
  await page.reload();
  await button(page, /^Update Pahiya/).click();
  await expect(firstScript(page)).toHaveAttribute('src', /third/);
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(button(page, /^Update Pahiya/)).toHaveCount(0);

  await otherTab.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(firstScript(otherTab)).toHaveAttribute('src', /third/);
});

test('it asks the browser to keep its storage, and tints the browser with its theme', async ({
  page,
  server,
  owner,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.wasAskedToKeep = true)));
  await signIn(page, server, owner, 'settings');
  await expect.poll(() => page.evaluate(() => window.wasAskedToKeep)).toBe(true);

  await button(page, /^Theme/).click();
  await answer(page, 'Dark');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(20, 22, 26)');
  await expect(page.locator('meta[name="theme-color"][media="all"]')).toHaveAttribute('content', '#14161a');
});

test("a click on a reminder's notification opens that reminder", async ({ page, context, server, owner }) => {
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 9000 });
  const { id } = await owner.add('reminder', { vehicleId, dueOdometerKm: 10_000 });
  await context.grantPermissions(['notifications']);
  await signIn(page, server, owner);
  await backedUp(page);
  await readyForOffline(page);

  const [worker] = context.serviceWorkers();
  const data = { path: `/app/reminders?id=${id}` };
  await worker.evaluate((options) => self.registration.showNotification('Oil change', options), { data });
  await expect.poll(() => worker.evaluate(async () => (await self.registration.getNotifications()).length)).toBe(1);
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    // Only a real click may bring a window to the front, so that last step is refused here.
    const waitUntil = (opening) => opening.catch(() => {});
    self.dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil }));
  });
  await expect(page).toHaveURL(server.url + data.path);
});

test("with no billing, Premium lists its benefits and shows the operator's contact", async ({
  page,
  server,
  owner,
}) => {
  await signIn(page, server, owner, 'premium');
  await expect(text(page, "Premium can't be bought here")).toBeVisible();
  await expect(text(page, 'grievance@pahiya.example')).toBeVisible();
  await expect(page.getByRole('row', { name: 'Vehicles 2 Unlimited' })).toBeVisible();
  await expect(button(page, /Get Premium|Restore/)).toHaveCount(0);
});

test('a browser that lacks every optional feature still saves and backs up', async ({ page, server, owner }) => {
  await page.addInitScript(() => {
    for (const name of ['storage', 'serviceWorker', 'wakeLock', 'share', 'canShare']) delete Navigator.prototype[name];
    delete window.Notification;
  });
  await signIn(page, server, owner);
  await addVehicle(page, 'Honda', 'Activa');
  await expect.poll(async () => (await owner.get('/vehicles')).body.items).toMatchObject([{ model: 'Activa' }]);
});
