import { readFile } from 'node:fs/promises';
import { accessibilityFaults } from '../support/accessibility.js';
import { addPost, follow, report } from '../support/community.js';
import { addMod, STAFF } from '../support/mods.js';
import { addPhoto, jpeg } from '../support/photos.js';
import { chooseCsv, chooseFile, DESK, giveReason, signInToConsole } from '../support/staffConsole.js';
import { answer, button, expect, field, signIn, test, text } from './fixtures.js';

const link = (page, name) => page.getByRole('link', { name, exact: typeof name === 'string' });

const expectDrawn = (page, name) => expect(page.getByRole('img', { name })).not.toHaveJSProperty('naturalWidth', 0);

test.describe('staff', () => {
  let staff;
  let desk;

  test.beforeEach(async ({ server, anotherPhone }) => {
    [staff, desk] = [await server.signUp(STAFF), await anotherPhone(DESK)];
    await signInToConsole(desk, server, staff);
  });

  test('add a mod and import prices, and an owner finds both in the app', async ({ page, server, owner }) => {
    await link(desk, 'Add mods').click();
    await link(desk, 'Add mod').click();
    await field(desk, 'Name').fill('Roof spoiler');
    await field(desk, 'Category').selectOption('Body kits');
    await field(desk, 'Lowest price (₹)').fill('₹2,200');
    await field(desk, 'Highest price (₹)').fill('6,000');
    await field(desk, 'Vehicle type').selectOption('Car');
    await field(desk, 'Make').fill('maruti');
    await field(desk, 'Model').fill('WagonR');
    await field(desk, 'Seller').fill('Parts Bazaar');
    await field(desk, 'Link').fill('http://parts.example/spoiler');
    await button(desk, 'Save mod').click();
    await expect(field(desk, 'Link')).toHaveAccessibleDescription(/starts with https/);
    await field(desk, 'Link').fill('https://parts.example/spoiler');
    await button(desk, 'Save mod').click();
    await giveReason(desk, 'Save', 'New part');
    await chooseFile(desk, 'Add images', { name: 'spoiler.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });
    await giveReason(desk, 'Upload', 'From the seller');
    await expectDrawn(desk, 'Image 1');

    await link(desk, 'Fuel prices').click();
    await chooseCsv(desk, '\ufeffToday;;\r\nCITY;petrol;Diesel\r\nPoona;₹ 112.40;97.10\r\n');
    await button(desk, /^Import \d/).click();
    await giveReason(desk, 'Import', 'Morning prices');

    await owner.add('vehicle', { make: 'Maruti Suzuki', model: 'Wagon R' });
    await signIn(page, server, owner, 'mods');
    await button(page, /^Roof spoiler ₹2,200 – ₹6,000/).click();
    await expect(button(page, 'Buy from Parts Bazaar')).toBeVisible();
    await expectDrawn(page, 'Roof spoiler');
    await page.goto(`${server.url}/app/fuel-form`);
    await expect(text(page, /₹112.40.*Pune/)).toBeVisible();
  });

  test('import mods from the template, and nothing is written until they confirm', async ({ server }) => {
    await link(desk, 'Catalogue').click();
    await link(desk, 'Import CSV').click();
    const [download] = await Promise.all([desk.waitForEvent('download'), link(desk, 'Template').click()]);
    const template = await readFile(await download.path(), 'utf8');
    await chooseCsv(desk, `${template}Fog lamps,lighting,"₹1,800",6500,bike\r\nHorn,audio,1.17,,car`);
    await expect(text(desk, 'Line 3: Lowest price "1.17"')).toBeVisible();
    expect(await server.ctx.db.mod.count()).toBe(0);

    await button(desk, 'Import 1 row').click();
    await giveReason(desk, 'Import', 'January list');
    await expect(text(desk, 'Imported: 1 row added')).toBeVisible();
    await link(desk, 'Catalogue').click();
    await expect(desk.getByRole('row', { name: /Fog lamps.*₹1,800 – ₹6,500/ })).toBeVisible();
  });

  test('edit and retire a mod, and are asked before losing an edit', async ({ owner }) => {
    const { id } = await addMod(staff, { name: 'Gel pad' });
    await link(desk, 'Catalogue').click();
    await field(desk, 'Search').fill('exhaust');
    await expect(text(desk, 'No mods match')).toBeVisible();
    await link(desk, 'Catalogue').click();
    await expect(field(desk, 'Search')).toHaveValue('');
    await link(desk, 'Gel pad').click();
    await field(desk, 'Highest price (₹)').fill('3,000');
    await link(desk, 'Users').click();
    await answer(desk, 'Keep editing');
    await button(desk, 'Save mod').click();
    await giveReason(desk, 'Save', 'Price update');
    await button(desk, 'Retire').click();
    await giveReason(desk, 'Retire', 'No longer sold');
    expect((await owner.get(`/mods/${id}`)).body).toMatchObject({ priceMaxInr: 3000, active: false });

    await link(desk, 'Action log').click();
    await expect(desk.getByRole('row', { name: /Retired mod Gel pad No longer sold/ })).toBeVisible();
  });

  test('handle a report, and it takes effect in the feed', async ({ page, server, owner }) => {
    const words = 'Cheap alloys <img src=x onerror=alert(1)>';
    const author = await server.signUp();
    await addPost(author, { text: 'A harmless post' });
    const post = await addPost(author, { text: words, photoIds: [(await addPhoto(author, { isShared: true })).id] });
    await follow(owner, author);
    await report(await server.signUp(), post);
    await signIn(page, server, owner, 'community');

    async function expectInFeed(count) {
      await page.reload();
      await expect(text(page, 'A harmless post')).toBeVisible();
      await expect(text(page, words)).toHaveCount(count);
    }

    await expectInFeed(1);
    await link(desk, 'Reports').click();
    await expect(desk.getByRole('blockquote')).toHaveText(words);
    await expectDrawn(desk, 'Reported photo 1');
    for (const action of ['Hide', 'Remove']) {
      await button(desk, action).click();
      await giveReason(desk, action, 'Spam');
      await expectInFeed(0);
    }
    await expect(text(desk, 'No open reports')).toBeVisible();

    await link(desk, 'Action log').click();
    await button(desk.getByRole('row', { name: words }), 'Restore').click();
    await giveReason(desk, 'Restore', 'Appeal accepted');
    await expectInFeed(1);
  });

  test('dismiss a report, then find, suspend and reinstate the account and change its plan', async ({
    server,
    owner,
  }) => {
    await report(await server.signUp(), owner, 'user');
    await addPhoto(owner, { isShared: true });
    await link(desk, 'Reports').click();
    await expectDrawn(desk, 'Reported photo 1');
    await button(desk, 'Dismiss').click();
    await giveReason(desk, 'Dismiss', 'Breaks no rule');
    await expect(text(desk, 'No open reports')).toBeVisible();

    await link(desk, 'Users').click();
    await field(desk, 'Search').fill(owner.email);
    await expect(desk.getByRole('definition').first()).toHaveText(`@${owner.handle}`);
    await expect(text(desk, owner.email)).toHaveCount(0);
    for (const [action, effect] of [
      ['Suspend', { suspended: true }],
      ['Reinstate', { suspended: false }],
      ['Grant Premium', { isPremium: true }],
      ['End Premium', { isPremium: false }],
    ]) {
      await button(desk, new RegExp(action)).click();
      await giveReason(desk, action, 'Asked by support');
      expect((await owner.get('/me')).body).toMatchObject(effect);
    }
  });

  test('find every page, and the dialog of an action, accessible', async ({ server, owner }) => {
    const [mod, post] = [await addMod(staff), await addPost(owner)];
    await report(await server.signUp(), post);
    await server.signUp({ deletionRequestedAt: new Date() });
    await staff
      .post('/staff/fuel-prices/import?reason=Today')
      .type('text/csv')
      .send('City,Petrol\nPune,104')
      .expect(200);

    const catalogue = ['', '/import', '/new', `/${mod.id}`].map((path) => `catalogue${path}`);
    for (const path of ['', 'users', 'deletions', 'log', 'suggestions', 'prices', 'missing', ...catalogue, 'reports']) {
      await desk.goto(`${server.url}/console/${path}`, { waitUntil: 'networkidle' });
      await desk.getByRole('main').waitFor();
      expect.soft(await accessibilityFaults(desk), path).toEqual([]);
    }
    await button(desk, 'Remove').click();
    expect.soft(await accessibilityFaults(desk), 'dialog').toEqual([]);
    await answer(desk, 'Cancel');
    await button(desk, 'Sign out').click();
    await button(desk, 'Send code').waitFor();
    expect(await accessibilityFaults(desk), 'sign-in').toEqual([]);
  });

  test('stay signed in through an expired token and a reload, until they sign out', async ({ server }) => {
    const { handle } = await server.signUp({ deletionRequestedAt: new Date() });
    server.clock.advance(20 * 60_000);
    await link(desk, 'Deletion requests').click();
    await expect(link(desk, `@${handle}`)).toBeVisible();
    await desk.reload();
    await button(desk, 'Sign out').click();
    await button(desk, 'Send code').waitFor();
    await desk.reload();
    await expect(button(desk, 'Send code')).toBeVisible();
  });
});

test('an ordinary account gets nowhere in the console', async ({ page, server, owner }) => {
  await signInToConsole(page, server, owner);
  for (const path of ['', 'reports', 'users', 'catalogue/new', 'prices']) {
    await page.goto(`${server.url}/console/${path}`);
    await expect(page.getByRole('heading')).toHaveText(["This account isn't staff"]);
    await expect(page.getByRole('link')).toHaveCount(0);
  }
});
