import { readdirSync, readFileSync } from 'node:fs';
import { RELEASE_SITES } from '../support/buildSites.js';
import { answer, backedUp, button, expect, field, signIn, tab, test, text } from './fixtures.js';

const sessionsOf = ({ ctx }, owner) => ctx.db.session.count({ where: { userId: owner.id } });

/** Closes a page with no chance to say anything, and opens the app afresh. */
async function killAndReopen(page, server) {
  await page.close();
  const reopened = await page.context().newPage();
  await reopened.goto(`${server.url}/app/`);
  return reopened;
}

/** Gives the page's stored values whose key holds `part`, having replaced them with `damage` if that is given. */
const storedValues = (page, part, damage) =>
  page.evaluate(
    async ([wanted, value]) => {
      const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const store = (await resultOf(indexedDB.open('pahiya'))).transaction('values', 'readwrite').objectStore('values');
      const keys = (await resultOf(store.getAllKeys())).filter((key) => key.includes(wanted));
      if (value) keys.forEach((key) => store.put(value, key));
      return Promise.all(keys.map((key) => resultOf(store.get(key))));
    },
    [part, damage],
  );

test('a first load that fails is not an empty garage, and a sync that hangs can be restarted', async ({
  page,
  server,
  owner,
}) => {
  await owner.add('vehicle');
  await page.route('**/sync', (route) => route.abort());
  await signIn(page, server, owner);
  await expect(text(page, "Couldn't load your garage yet")).toBeVisible();
  await expect(button(page, 'Add vehicle')).toHaveCount(0);
  await page.unroute('**/sync');
  await button(page, 'Try again').click();
  await backedUp(page);
  await page.goto(`${server.url}/app/sync`);
  await expect(text(page, /^Checked/)).toBeVisible();

  await page.route('**/sync', () => {}, { times: 1 });
  await Promise.all([page.waitForRequest('**/sync'), button(page, 'Sync now').click()]);
  await expect(text(page, 'Checking now')).toBeVisible();
  await button(page, 'Sync now').click();
  await expect(text(page, 'Checked just now')).toBeVisible();
});

test('a damaged store opens, is pulled again, and tells of the change that it lost', async ({
  page,
  server,
  owner,
}) => {
  await owner.add('vehicle');
  await signIn(page, server, owner);
  await backedUp(page);
  await page.route('**/sync', (route) => route.abort());
  await button(page, 'Add vehicle').click();
  await field(page, 'Make').fill('TVS');
  await field(page, 'Model').fill('Jupiter');
  await button(page, 'Save vehicle').click();
  await expect(page.getByRole('heading', { name: 'TVS Jupiter' })).toBeVisible();
  for (const part of ['account/', 'session/setup']) await storedValues(page, part, '{"cut');
  await page.goto(`${server.url}/app/garage`);
  await page.unroute('**/sync');
  await page.reload();

  await expect(page.getByTestId('vehicle-card')).toHaveCount(1);
  await button(page, /1 unsent change was damaged/).click();
  await button(page, "I've checked").waitFor();
  await button(page, "I've checked").click();
  await backedUp(page);
});

test('a half-typed form comes back after a kill, and not once it is saved', async ({ page: first, server, owner }) => {
  await signIn(first, server, owner);
  await button(first, 'Add vehicle').click();
  await field(first, 'Make').fill('Honda');
  await expect.poll(() => storedValues(first, '/drafts/')).toEqual([expect.stringContaining('Honda')]);

  const second = await killAndReopen(first, server);
  await expect(field(second, 'Make')).toHaveValue('Honda');
  await field(second, 'Model').fill('Activa');
  await button(second, 'Save vehicle').click();
  await expect.poll(() => storedValues(second, '/drafts/')).toEqual([]);

  const third = await killAndReopen(second, server);
  await expect(third.getByTestId('vehicle-card')).toContainText('Activa');
});

test('signing out names a running trip, and saves it with its route', async ({ page, server, owner }) => {
  await owner.add('vehicle', { mileageKmpl: 40 });
  await signIn(page, server, owner);
  await page.evaluate(() => void (globalThis.simulatedDrive = { seconds: 2 }));
  await button(page, 'Start trip').click();
  await field(page, 'Fuel price').fill('100');
  await button(page, 'Start trip').click();
  await answer(page, 'Simulated drive');
  await expect(page.getByTestId('trip-time').filter({ visible: true })).toContainText('26:40');
  await page.goto(`${server.url}/app/settings`);
  await button(page, 'Sign out').click();
  await expect(text(page, /Your trip with the Maruti Suzuki Swift began/)).toBeVisible();
  await answer(page, 'End and save it');
  await expect(button(page, 'Send code')).toBeVisible();
  expect((await owner.get('/trips')).body.items).toMatchObject([
    { status: 'completed', distanceKm: expect.closeTo(20, 0), storedPoints: expect.any(Number) },
  ]);
});

test('signing out with no signal warns first, and ends the session once there is some', async ({
  page,
  context,
  server,
  owner,
}) => {
  await signIn(page, server, owner, 'settings');
  await button(page, 'Sign out').waitFor();
  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await expect(text(page, "you'll need one to sign in again")).toBeVisible();
  await answer(page, 'Sign out anyway');
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await sessionsOf(server, owner)).toBe(2);
  await context.setOffline(false);
  await expect.poll(() => sessionsOf(server, owner)).toBe(1);
});

test('a fault stays in its screen, and can be read and sent from the problem log', async ({
  browser,
  server,
  owner,
}) => {
  // This browser is not watched for errors, since the test causes one.
  const page = await browser.newPage();
  await owner.add('vehicle');
  await page.route(/\/mods(\?|$)/, (route) =>
    route.fulfill({ json: { items: [{ id: 'broken', name: {} }], nextCursor: null } }),
  );
  await signIn(page, server, owner);
  await tab(page, 'Mods').click();
  await expect(text(page, 'This screen ran into a fault')).toBeVisible();
  await tab(page, 'Garage').click();
  await expect(page.getByTestId('vehicle-card')).toBeVisible();

  await page.goto(`${server.url}/app/settings`);
  await button(page, /^Problem log/).click();
  await expect(text(page, /^Mods · just now/)).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Send the log').click()]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^Pahiya \d+\.\d+\.\d+ \(web\)\n[^]*TypeError/);
  await page.close();
});

test('as in Safari 15.4: it opens with no AbortSignal.timeout, and saves after its connection has died', async ({
  page,
  server,
  owner,
}) => {
  await page.addInitScript(() => {
    delete AbortSignal.timeout;
    delete AbortSignal.any;
    const { transaction } = IDBDatabase.prototype;
    globalThis.connections = new Set();
    IDBDatabase.prototype.transaction = function (...input) {
      globalThis.connections.add(this);
      return transaction.apply(this, input);
    };
  });
  await signIn(page, server, owner);
  await button(page, 'Add vehicle').click();
  await field(page, 'Make').fill('TVS');
  await field(page, 'Model').fill('Jupiter');
  await page.evaluate(() => globalThis.connections.forEach((connection) => connection.close()));
  await button(page, 'Save vehicle').click();
  await expect.poll(async () => (await owner.get('/vehicles')).body.items).toHaveLength(1);

  const scripts = readdirSync(RELEASE_SITES.app, { recursive: true }).filter((file) => file.endsWith('.js'));
  const lookbehinds = scripts.flatMap(
    (file) => readFileSync(`${RELEASE_SITES.app}/${file}`, 'utf8').match(/\(\?<[=!].{0,60}/g) ?? [],
  );
  expect(lookbehinds).toEqual([]);
});
