import { addMonths, indiaDay } from '@pahiya/core/dates';
import { jpeg, pickPhotos } from '../support/photos.js';
import { answer, button, expect, field, signIn, tab, test, text } from './fixtures.js';

const monthsAgo = (count) => addMonths(indiaDay(new Date()), -count);
const rows = (page) => page.getByTestId('expense-row').filter({ visible: true });
const monthTotal = (page) => page.getByTestId('month-total');
const onServer = async (owner) => (await owner.get('/expenses')).body.items;

async function addGarage(owner) {
  const car = await owner.add('vehicle');
  const bike = await owner.add('vehicle', { type: 'bike', make: 'Honda', model: 'Activa' });
  await owner.add('expense', { vehicleId: car.id, amountInr: 320, note: 'Expressway toll' });
  await owner.add('expense', { vehicleId: car.id, category: 'fuel', amountInr: 2000 });
  await owner.add('expense', { vehicleId: car.id, amountInr: 85, date: monthsAgo(8), note: 'Expressway, return' });
  await owner.add('expense', { vehicleId: bike.id, category: 'parking', amountInr: 20.5 });
}

test('Acceptance 12: vehicle delete', async ({ page, server, owner }) => {
  await addGarage(owner);
  await signIn(page, server, owner, 'expenses');
  await expect(monthTotal(page)).toHaveText('₹2,340.50');
  await tab(page, 'Garage').click();
  await page.getByTestId('vehicle-card').filter({ hasText: 'Swift' }).click();
  await button(page, 'More').click();
  await answer(page, 'Delete vehicle');
  await expect(text(page, 'Delete Maruti Suzuki Swift?')).toBeVisible();
  await answer(page, 'Delete vehicle');

  await expect(page.getByTestId('vehicle-card')).toHaveCount(1);
  await expect(page.getByTestId('month-spend')).toContainText('₹20.50');
  await tab(page, 'Expenses').click();
  await expect(monthTotal(page)).toHaveText('₹20.50');
  await expect(page.getByTestId('running-total')).toContainText('₹20.50');
  await expect(page.getByTestId('total-fuel')).toHaveCount(0);
  await expect(rows(page)).toHaveText([/Parking.*Activa/]);
  await expect.poll(() => onServer(owner)).toMatchObject([{ amountInr: 20.5 }]);
});

test('an expense is added, edited, deleted and brought back offline, then syncs', async ({
  page,
  context,
  server,
  owner,
}) => {
  await owner.add('vehicle');
  await signIn(page, server, owner, 'expenses');
  await expect(text(page, 'No expenses yet')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Add expense').click();
  await page.getByRole('radio', { name: 'Fine' }).click();
  for (const [typed, cause] of [
    ['15,65', 'A comma is out of place'],
    ['abc', 'Use digits only'],
    ['0', 'must be more than ₹0'],
    ['10,00,000.01', '₹10,00,000 at most'],
    ['-5', 'must be more than ₹0'],
  ]) {
    await field(page, 'Amount').fill(typed);
    await button(page, 'Save').click();
    await expect(text(page, cause)).toBeVisible();
    await expect(field(page, 'Amount')).toHaveValue(typed);
  }
  await field(page, 'Amount').fill('Rs. 500/-');
  await button(page, 'Save ₹500').click();
  await expect(page.getByTestId('total-fine')).toHaveText('Fine₹500');
  await expect(rows(page).getByRole('img')).toHaveCount(1);

  await rows(page).click();
  await field(page, 'Amount').fill('१२००');
  await button(page, 'Save ₹1,200').click();
  await expect(monthTotal(page)).toHaveText('₹1,200');

  await rows(page).click();
  await field(page, 'Amount').fill('7');
  await button(page, 'Delete expense').click();
  await expect(monthTotal(page)).toHaveText('₹0');
  await text(page, 'Undo').click();
  await expect(monthTotal(page)).toHaveText('₹1,200');

  await context.setOffline(false);
  await expect(rows(page).getByRole('img')).toHaveCount(0);
  expect(await onServer(owner)).toMatchObject([{ category: 'fine', amountInr: 1200 }]);
});

test('totals follow the vehicle, month and category, and search reaches every month', async ({
  page,
  server,
  owner,
}) => {
  await addGarage(owner);
  await signIn(page, server, owner, 'expenses');
  await page.getByTestId('total-toll').click();
  await expect(rows(page)).toHaveText([/Expressway toll/]);
  await button(page, 'Show all').click();

  await button(page, 'Search').click();
  await page.keyboard.type('EXPRESS');
  await expect(text(page, '2 found · ₹405')).toBeVisible();
  await field(page, 'Search expenses').fill('₹2,000 swift');
  await expect(rows(page)).toHaveText([/Petrol/]);
  await field(page, 'Search expenses').fill('helmet');
  await expect(text(page, 'Nothing matches that')).toBeVisible();
  await button(page, 'Close search').click();

  await button(page, 'Vehicle: All vehicles').click();
  await answer(page, /Swift/);
  await expect(monthTotal(page)).toHaveText('₹2,320');
  await expect(page.getByTestId('running-total')).toContainText('₹2,405');
  await button(page, 'Pick a month').click();
  await answer(page, /₹85/);
  await expect(page).toHaveURL(/month=/);
  await page.reload();
  await expect(monthTotal(page)).toHaveText('₹85');

  await tab(page, 'Garage').click();
  await page.getByTestId('month-spend').click();
  await expect(monthTotal(page)).toHaveText('₹2,340.50');
});

test('an expense at 00:30 IST on 1 April is in April on a phone in New York', async ({
  page,
  server,
  owner,
  anotherPhone,
}) => {
  await owner.add('vehicle');
  await page.clock.setSystemTime(new Date('2026-04-01T00:30:00+05:30'));
  await signIn(page, server, owner);
  await button(page, 'Expense').click();
  await field(page, 'Amount').fill('60');
  await button(page, 'Save ₹60').click();
  await expect.poll(() => onServer(owner)).toMatchObject([{ date: '2026-04-01' }]);

  const abroad = await anotherPhone({ timezoneId: 'America/New_York' });
  await signIn(abroad, server, owner, 'expenses?month=2026-04');
  await expect(monthTotal(abroad)).toHaveText('₹60');
  await expect(abroad.getByTestId('expense-day')).toContainText('1 Apr');
});

test("a service's bill says that it is linked, takes the service along, and holds a receipt", async ({
  page,
  server,
  owner,
}) => {
  const { id: vehicleId } = await owner.add('vehicle');
  const service = await owner.add('maintenanceEvent', { vehicleId, costInr: 1200 });
  await owner.add('expense', { vehicleId, category: 'service', amountInr: 1200, maintenanceId: service.id });
  await signIn(page, server, owner, 'expenses');
  await rows(page).filter({ hasText: 'Oil change' }).click();
  await expect(text(page, 'the service changes too')).toBeVisible();
  await field(page, 'Amount').fill('1500');
  await field(page, 'Date').fill(monthsAgo(1));
  await button(page, 'Note and receipt').click();
  await button(page, 'Add photo').click();
  await pickPhotos(page, [await jpeg()]);
  await expect(button(page, /^Remove/)).toBeVisible();
  await button(page, 'Save ₹1,500').click();

  await expect(monthTotal(page)).toHaveText('₹0');
  await button(page, 'Previous month').click();
  await expect(monthTotal(page)).toHaveText('₹1,500');
  await expect.poll(() => onServer(owner)).toMatchObject([{ receiptPhotoId: expect.any(String) }]);
  expect((await owner.get(`/maintenance/${service.id}`)).body).toMatchObject({ costInr: 1500, date: monthsAgo(1) });
});
