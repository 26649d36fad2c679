import { chooseCsv, DESK, giveReason, signInToConsole } from '../support/staffConsole.js';
import { answer, button, expect, field, signIn, test, text } from './fixtures.js';

async function openPrices(server, anotherPhone) {
  const desk = await anotherPhone(DESK);
  await signInToConsole(desk, server, await server.signUp({ role: 'platformModerator' }), 'prices');
  await expect(text(desk, 'No prices yet')).toBeVisible();
  return desk;
}

test('staff import prices, and an owner finds theirs in the app', async ({ page, server, owner, anotherPhone }) => {
  const desk = await openPrices(server, anotherPhone);
  await chooseCsv(desk, '\ufeffRates;;\r\nCITY;PETROL;DIESEL\r\nPoona;₹ 112,40;97\r\nBombay;1,17;98\r\n');
  await expect(text(desk, 'Line 4: Petrol at ₹1.17 looks like a mistake')).toBeVisible();
  expect(await server.ctx.db.fuelPrice.count()).toBe(0);
  await button(desk, 'Import 2 rows').click();
  await giveReason(desk, 'Import', 'Morning prices');
  await expect(desk.getByRole('row', { name: /Pune.*₹112.40.*₹97.00/ })).toBeVisible();

  await owner.add('vehicle');
  await Promise.all([page.waitForResponse('**/fuel-prices?*'), signIn(page, server, owner)]);
  await button(page, 'Add fuel').click();
  await expect(text(page, /₹112.40.*Pune, as of today/)).toBeVisible();
});

test("staff add, correct and remove a state's prices", async ({ server, anotherPhone }) => {
  const desk = await openPrices(server, anotherPhone);
  await button(desk, 'Add prices').click();
  await field(desk, 'State').selectOption('Kerala');
  await field(desk, 'Petrol').fill('1075');
  await field(desk, 'CNG').fill('₹ 88');
  await field(desk, 'Reason').fill('New state');
  await answer(desk, 'Save prices');
  await expect(text(desk, 'Petrol at ₹1,075 looks like a mistake')).toBeVisible();
  await field(desk, 'Petrol').fill('107.5');
  await giveReason(desk, 'Save prices', 'New state');

  await button(desk, 'Edit Kerala').click();
  await expect(field(desk, 'CNG')).toHaveValue('88');
  await field(desk, 'CNG').clear();
  await giveReason(desk, 'Save prices', 'Not sold');
  expect(await server.ctx.db.fuelPrice.findMany()).toMatchObject([{ state: 'Kerala', city: '', pricePerUnit: 107.5 }]);
});
