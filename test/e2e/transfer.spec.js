import { readFile } from 'node:fs/promises';
import { sumInr } from '@pahiya/core/money';
import { DRIVVO, FUELIO } from '../support/logbooks.js';
import { chooseFile } from '../support/staffConsole.js';
import { unzip } from '../support/unzip.js';
import { answer, button, expect, signIn, test, text } from './fixtures.js';

const choose = (page, content) =>
  chooseFile(page, /^Choose (a|another) file$/, {
    name: 'logbook.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
const pick = (page, name) => page.getByRole('radio', { name }).click();
const spentBy = async (person) => sumInr((await person.get('/expenses')).body.items);

test('a logbook is previewed and imported offline, and importing it again adds nothing', async ({
  page,
  context,
  server,
  owner,
}) => {
  const car = await owner.add('vehicle', { fuelType: 'cng' });
  await signIn(page, server, owner, 'import');
  await button(page, 'Choose a file').waitFor();
  await context.setOffline(true);
  await choose(page, FUELIO);
  for (const words of [
    '₹5,535.50',
    '20,480 km',
    '4 fills · 7.5 L · 23.95 kg',
    '3 rows left out',
    'Its amount is empty or ₹0',
  ]) {
    await expect(text(page, words).first()).toBeVisible();
  }
  await button(page, 'Import 7 entries').click();
  await expect(text(page, '7 entries added to your Swift')).toBeVisible();

  await choose(page, FUELIO);
  await expect(text(page, 'Nothing new here')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => spentBy(owner)).toBe(5535.5);
  expect((await owner.get(`/vehicles/${car.id}`)).body.odometerKm).toBe(20480);
});

test('an import into the wrong vehicle is undone, and made again', async ({ page, server, owner }) => {
  await owner.add('vehicle', { fuelType: 'diesel' });
  const bike = await owner.add('vehicle', { type: 'bike', make: 'Hero', model: 'Splendor' });
  await signIn(page, server, owner, 'import');
  await choose(page, DRIVVO);
  await expect(text(page, 'Is this the right vehicle?')).toBeVisible();
  await button(page, 'Import 5 entries').click();
  await button(page, 'Undo import').click();
  await answer(page, 'Undo import');

  await button(page, 'Vehicle: Swift').click();
  await text(page, 'Hero Splendor').click();
  await button(page, 'Import 5 entries').click();
  await expect(text(page, '40 km/L')).toBeVisible();
  await button(page, 'See expenses').click();
  await expect(text(page, 'February 2026').first()).toBeVisible();
  await expect(text(page, '₹5,040.50').first()).toBeVisible();
  await expect
    .poll(async () => (await owner.get('/expenses')).body.items.map(({ vehicleId }) => vehicleId))
    .toEqual(Array(5).fill(bike.id));
});

test('wrong files are refused, and a spreadsheet waits for its answers', async ({ page, server, owner }) => {
  await owner.add('vehicle');
  await signIn(page, server, owner, 'import');
  await choose(page, 'PK\u0003\u0004workbook');
  await expect(text(page, "a workbook that we can't open")).toBeVisible();
  await choose(page, 'x'.repeat(11e6));
  await expect(text(page, 'This file is over 10 MB')).toBeVisible();

  await choose(page, 'Date,Slip,Diya,Litres\n01/02/2026,7781,520,5');
  await pick(page, /^Diya/);
  await expect(button(page, /^Import \d/)).toHaveCount(0);
  await pick(page, /^Month first/);
  await button(page, 'Import 1 entry').click();
  await expect
    .poll(async () => (await owner.get('/expenses')).body.items)
    .toMatchObject([{ date: '2026-01-02', amountInr: 520, quantity: 5 }]);
});

test('exported expenses import into a new account with equal totals', async ({ page, server, owner, anotherPhone }) => {
  const leaver = await server.signUp({ isPremium: true });
  for (const [model, amountInr] of [
    ['Swift', 1200.1],
    ['Alto', 0.2],
  ]) {
    const { id: vehicleId } = await leaver.add('vehicle', { model });
    await leaver.add('expense', { vehicleId, amountInr, note: '=1+1' });
  }
  await signIn(page, server, leaver, 'export');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export my data').click()]);
  await expect(text(page, download.suggestedFilename())).toBeVisible();

  const phone = await anotherPhone();
  await owner.add('vehicle');
  await signIn(phone, server, owner, 'import');
  await choose(phone, unzip(await readFile(await download.path())).get('csv/expenses.csv'));
  await pick(phone, 'Maruti Suzuki Swift');
  await button(phone, 'Import 1 entry').click();
  await button(phone, "Import this file's next vehicle").click();
  await pick(phone, 'Maruti Suzuki Alto');
  await button(phone, 'Import 1 entry').click();
  await expect.poll(() => spentBy(owner)).toBe(1200.3);
  expect((await owner.get('/expenses')).body.items[0].note).toBe('=1+1');
});

test('export says what is unsent, and when its download failed', async ({ page, server }) => {
  const owner = await server.signUp({ isPremium: true });
  await owner.add('vehicle');
  await signIn(page, server, owner, 'import');
  await choose(page, DRIVVO);
  await page.route('**/sync', (route) => route.abort());
  await button(page, 'Import 5 entries').click();
  await button(page, 'See expenses').waitFor();

  await page.goto(`${server.url}/app/export`);
  await page.route('**/me/export', (route) => route.abort(), { times: 1 });
  await button(page, 'Export my data').click();
  await expect(text(page, "You're offline")).toBeVisible();
  await button(page, 'Export my data').click();
  await expect(text(page, 'this file may not have them')).toBeVisible();
});

test('a free owner who buys Premium from Export comes back to it', async ({ page, server, owner }) => {
  await signIn(page, server, owner, 'export');
  await button(page, 'See Premium').click();
  await button(page, /^Get Premium for/).click();
  await answer(page, 'Pay');
  await button(page, 'Export my data').click();
  await expect(text(page, 'Your export is ready')).toBeVisible();
});
