import { RELEASE_SITES } from '../support/buildSites.js';
import { importFile } from '../support/imports.js';
import { chooseCsv, chooseFile, DESK, giveReason, signInToConsole } from '../support/staffConsole.js';
import { answer, button, expect, field, signIn, test, text } from './fixtures.js';

const TOLL = 'Rs.85 paid at Sample Ghat Toll Plaza for MH12AB0001 on 15-03-2026 09:11:00 with FASTag. Bal Rs.215.';
const FUEL = 'Sent Rs.500.00 From A/C *0001 To SAMPLE FILLING STATION On 15/03/26 Ref 600000000001';

const choose = (page, name, buffer = importFile(name)) =>
  chooseFile(page, /^Choose (a|another) file$/, { name, mimeType: 'application/octet-stream', buffer });
const pick = (page, name) => page.getByRole('radio', { name }).click();
const expensesOf = (owner) => expect.poll(async () => (await owner.get('/expenses')).body.items);

test('the owner says what the money is worth and what a column is in', async ({ page, server, owner }) => {
  await owner.add('vehicle');
  await signIn(page, server, owner, 'import');
  await choose(page, 'miles.csv');
  await field(page, 'Rupees for each 1 of that money').fill('110');
  await button(page, 'Use this rate').click();
  await pick(page, 'Kilometres');
  await expect(text(page, '10 km/L')).toBeVisible();

  await button(page, 'Columns').click();
  await button(page, 'Mileage: Unit').click();
  await answer(page, 'Miles');
  await button(page, 'Check the rows').click();
  await expect(text(page, '16.1 km/L')).toBeVisible();
  await button(page, 'Import 2 entries').click();
  await expensesOf(owner).toMatchObject([{ amountInr: 3960, odometerKm: 48683 }, { odometerKm: 48280 }]);
});

test("a household's rows start unticked, and a kind changes for all like it", async ({ page, server, owner }) => {
  await owner.add('vehicle');
  await signIn(page, server, owner, 'import');
  const cleaner = (day) => `${day}-03-2026,Household,,Ramu,200,Expense\n`;
  await choose(page, 'ledger.csv', Buffer.from(importFile('household.csv') + cleaner(20) + cleaner(27)));
  await expect(text(page, '₹430')).toBeVisible();
  await page.getByRole('checkbox', { name: /Ramu/ }).first().click();
  await button(page, 'Household: Other').click();
  await page.getByRole('switch', { name: 'All 2 rows like it' }).click();
  await pick(page, 'Washing');
  await page.getByRole('checkbox', { name: /Office parking/ }).click();
  await button(page, 'Import 3 entries').click();
  await expensesOf(owner).toMatchObject([{ category: 'washing' }, { category: 'washing' }, { amountInr: 400 }]);
});

test('a workbook opens one sheet after another', async ({ page, server, owner }) => {
  await owner.add('vehicle', { type: 'bike', make: 'Hero', model: 'Splendor' });
  await owner.add('vehicle');
  await signIn(page, server, owner, 'import');
  await choose(page, 'two-sheets.xlsx');
  await pick(page, 'Swift');
  await button(page, 'Import 2 entries').click();
  await expect(text(page, '2 entries added to your Swift')).toBeVisible();
  await button(page, "Import this file's next sheet").click();
  await pick(page, 'Tolls');
  await button(page, 'Import 1 entry').click();
  await expensesOf(owner).toMatchObject([{ category: 'toll' }, { amountInr: 3123 }, { date: '2026-02-01' }]);
});

test('a pasted toll opens its form, and its statement adds only the other vehicle’s', async ({
  page,
  server,
  owner,
}) => {
  const alto = await owner.add('vehicle', { model: 'Alto', plate: 'MH12AB0002' });
  const car = await owner.add('vehicle', { plate: 'MH12AB0001' });
  await signIn(page, server, owner, 'import');
  await button(page, 'Paste messages').click();
  await field(page, 'Bank, UPI or FASTag messages').fill(TOLL);
  await button(page, 'Read them').click();
  await button(page, /^Save/).click();
  await choose(page, 'fastag-axis.csv');
  await button(page, 'Import 1 entry').click();
  await expensesOf(owner).toMatchObject([
    { vehicleId: alto.id, category: 'toll', amountInr: 40, note: 'Nadipur · 18:00' },
    { vehicleId: car.id, category: 'toll', amountInr: 85, date: '2026-03-15' },
  ]);
});

test('staff say what an unknown column and a misspelt make are', async ({ server, anotherPhone }) => {
  const desk = await anotherPhone(DESK);
  await signInToConsole(desk, server, await server.signUp({ role: 'platformModerator' }), 'catalogue/import');
  const sheet = (price) =>
    `Name,Category,Lowest price,Highest price,Fits,About\nVisor,Body kits,${price},,Bike / Royal Enfeild,Tall`;
  await chooseCsv(desk, sheet(900));
  await field(desk, 'About').selectOption('Description');
  await field(desk, 'Which make is “Royal Enfeild”?').selectOption('Royal Enfield');
  await button(desk, 'Import 1 row').click();
  await giveReason(desk, 'Import', 'January list');

  await chooseCsv(desk, sheet(950).replace('Enfeild', 'Enfield'));
  await expect(desk.getByRole('row', { name: /Visor.*Royal Enfield.*Tall.*₹900.*₹950/ })).toBeVisible();
});

test.describe('the installed web app', () => {
  test.use({ sites: RELEASE_SITES });

  test('lists shared messages, which reach no server', async ({ page, context, server, owner }) => {
    await owner.add('vehicle');
    await signIn(page, server, owner);
    await text(page, 'Swift').first().waitFor();
    await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
    const target = (await (await fetch(`${server.url}/app/manifest.webmanifest`)).json()).share_target;
    await context.setOffline(true);
    // This is what a browser does with a share.
    await page.evaluate(
      ({ params, value, ...attributes }) => {
        const form = document.body.appendChild(Object.assign(document.createElement('form'), attributes));
        form.append(Object.assign(document.createElement('textarea'), { name: params.text, value }));
        form.submit();
      },
      { ...target, value: `${TOLL}\n${FUEL}` },
    );
    await expect(text(page, '₹585')).toBeVisible();
    expect(page.url()).toBe(`${server.url}/app/import`);
  });
});
