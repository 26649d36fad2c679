import { addDays, addMonths, indiaDay } from '@pahiya/core/dates';
import { jpeg, pickPhotos } from '../support/photos.js';
import { printHistory } from '../support/serviceHistory.js';
import { answer, button, expect, field, signIn, tab, test, text } from './fixtures.js';

const today = indiaDay(new Date());
const HALF_YEARLY = { everyMonths: 6, everyKm: 5000 };
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const toggle = (page, name) => page.getByRole('switch', { name });
const listOf = async (owner, path) => (await owner.get(path)).body.items;
const openReminders = async (owner) => (await listOf(owner, '/reminders')).filter(({ status }) => status !== 'done');

test('Acceptance 6: reminder by distance', async ({ page, server, owner }) => {
  await owner.add('vehicle', { odometerKm: 9600 });
  await signIn(page, server, owner);
  await button(page, 'All reminders').click();
  await button(page, 'Add reminder').click();
  await page.getByRole('radio', { name: 'Oil change' }).click();
  await expect(field(page, 'Due at odometer')).toHaveValue('19600');
  await field(page, 'Due at odometer').fill('10,000');
  await button(page, /^Remind me on .* too$/).click();
  await expect(field(page, 'Due date')).toHaveValue(addDays(today, 14));
  await button(page, 'Save reminder').click();

  await expect(shown(page, 'reminder')).toContainText('Swift · 400 km left, at 10,000 km');
  await expect(text(page, 'Due', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'vehicle-card')).toContainText('Oil change in 400 km');
  await expect(button(page, 'Reminders, 1 due')).toBeVisible();
});

test('Acceptance 7: maintenance expense', async ({ page, server, owner }) => {
  const { id: vehicleId } = await owner.add('vehicle');
  await owner.add('expense', { vehicleId, amountInr: 300 });
  await signIn(page, server, owner, 'expenses');
  await expect(shown(page, 'month-total')).toHaveText('₹300');
  await tab(page, 'Garage').click();
  await button(page, 'Service').click();
  await field(page, 'Cost').fill('1,200');
  await button(page, 'Save service').click();
  await expect(text(page, 'Pick at least one job.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Oil change' }).click();
  await expect(toggle(page, 'Also log as expense')).toBeChecked();
  await button(page, 'Save service').click();

  await tab(page, 'Expenses').click();
  await expect(shown(page, 'month-total')).toHaveText('₹1,500');
  await expect(shown(page, 'expense-row').filter({ hasText: 'Oil change' })).toContainText('₹1,200');
  await expect
    .poll(() => listOf(owner, '/expenses'))
    .toContainEqual(expect.objectContaining({ category: 'service', amountInr: 1200 }));
});

test('marking done sets the next reminder, which follows a correction and goes back when the service is deleted', async ({
  page,
  server,
  owner,
}) => {
  const { id: vehicleId } = await owner.add('vehicle');
  await owner.add('expense', { vehicleId, date: '2026-08-01', odometerKm: 9600 });
  await owner.add('reminder', { vehicleId, ...HALF_YEARLY });
  await signIn(page, server, owner, `vehicles/${vehicleId}?tab=maintenance`);
  await button(page, 'Mark done').click();
  await field(page, 'Date').fill('2026-08-31');
  await field(page, 'Odometer').fill('15000');
  await field(page, 'Cost').fill('Rs. 1200/-');
  await button(page, 'Save service').click();
  await expect.poll(() => openReminders(owner)).toMatchObject([{ dueDate: '2027-02-28', dueOdometerKm: 20_000 }]);

  await shown(page, 'service').click();
  await field(page, 'Odometer').fill('10,500');
  await toggle(page, 'Also log as expense').click();
  await button(page, 'Save service').click();
  await answer(page, 'Yes, make it 10,500 km');
  await expect.poll(() => openReminders(owner)).toMatchObject([{ dueDate: '2027-02-28', dueOdometerKm: 15_500 }]);
  expect(await listOf(owner, '/expenses')).toHaveLength(1);

  await shown(page, 'service').click();
  await toggle(page, 'Also log as expense').click();
  await button(page, 'Save service').click();
  await expect.poll(() => listOf(owner, '/expenses')).toHaveLength(2);

  await shown(page, 'service').click();
  await button(page, 'Delete service').click();
  await answer(page, 'Delete service');
  await answer(page, 'Yes, make it 9,600 km');
  await expect(text(page, 'No services yet')).toBeVisible();
  await expect(shown(page, 'reminder')).toContainText('400 km left');
  await expect.poll(() => listOf(owner, '/expenses')).toHaveLength(1);
});

test('several jobs and a receipt are one visit, and an untouched odometer is kept as an estimate', async ({
  page,
  server,
  owner,
}) => {
  const { id } = await owner.add('vehicle', { type: 'bike', odometerKm: 8000 });
  await signIn(page, server, owner, `vehicles/${id}?tab=maintenance`);
  await button(page, 'Log service').click();
  for (const name of ['Oil change', 'Brake pads']) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('checkbox', { name: 'Tyre rotation' })).toHaveCount(0);
  await expect(text(page, /^Next: at 11,000 km or /)).toBeVisible();
  await field(page, 'Cost').fill('900');
  await button(page, 'Notes and receipt').click();
  await button(page, 'Add photo').click();
  await pickPhotos(page, [await jpeg()]);
  await page.locator('img[src^="blob:"]').first().waitFor();
  await button(page, 'Save service').click();

  await expect(shown(page, 'service')).toContainText(/Oil change, Brake pads.*about 8,000 km.*₹900/);
  await expect
    .poll(() => listOf(owner, '/maintenance'))
    .toMatchObject([{ odometerKm: null, estimatedKm: 8000, receiptPhotoId: expect.any(String) }]);
});

test("the form follows the chosen vehicle, and a slip in a reminder that is switched off doesn't block it", async ({
  page,
  server,
  owner,
}) => {
  await owner.add('vehicle', { odometerKm: 9600 });
  const auto = await owner.add('vehicle', { type: 'autoRickshaw', make: 'Bajaj', model: 'RE' });
  await signIn(page, server, owner, 'service-form');
  await page.getByRole('checkbox', { name: 'Oil change' }).click();
  await button(page, 'Vehicle: Swift').click();
  await answer(page, 'Bajaj RE');
  await expect(field(page, 'Odometer')).toHaveValue('');
  await field(page, 'Odometer').fill('१,००,०००');
  await expect(text(page, 'Next: at 1,05,000 km')).toBeVisible();

  await field(page, 'Or every').fill('50,00');
  await button(page, 'Save service').click();
  await expect(text(page, 'A comma is out of place')).toBeVisible();
  await toggle(page, 'Remind me: Oil change').click();
  await button(page, 'Save service').click();
  await expect.poll(() => listOf(owner, '/maintenance')).toMatchObject([{ vehicleId: auto.id, odometerKm: 100_000 }]);
  expect(await openReminders(owner)).toEqual([]);
});

test('two offline phones mark one reminder done', async ({ page, anotherPhone, server, owner }) => {
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 9600 });
  await owner.add('reminder', { vehicleId, ...HALF_YEARLY });
  const phones = [page, await anotherPhone()];
  for (const phone of phones) {
    await signIn(phone, server, owner, 'reminders');
    await button(phone, 'Mark done').click();
    await phone.context().setOffline(true);
    await field(phone, 'Cost').fill('1200');
    await button(phone, 'Save service').click();
    await expect(shown(phone, 'reminder')).toContainText('at 14,600 km');
    await expect(shown(phone, 'reminder').getByRole('img')).toBeVisible();
  }
  for (const phone of phones) {
    await phone.context().setOffline(false);
    await expect(shown(phone, 'reminder').getByRole('img')).toHaveCount(0);
  }
  expect(await listOf(owner, '/maintenance')).toHaveLength(1);
  expect(await listOf(owner, '/expenses')).toHaveLength(1);
  expect(await openReminders(owner)).toHaveLength(1);
});

test('an old reading is asked for again; the reminder turns overdue, snoozes, and is deleted with Undo', async ({
  page,
  server,
  owner,
}) => {
  const { id: vehicleId } = await owner.add('vehicle');
  await owner.add('expense', { vehicleId, date: addDays(today, -14), odometerKm: 9000 });
  await owner.add('reminder', { vehicleId });
  await signIn(page, server, owner);
  await button(page, 'Update odometer').click();
  await button(page, 'Save reading').click();
  await expect(shown(page, 'vehicle-card')).toContainText('Oil change in 1,000 km');
  await expect(button(page, 'Update odometer')).toHaveCount(0);

  await page.goto(`${server.url}/app/odometer/${vehicleId}`);
  await field(page, 'Odometer').fill('10001');
  await button(page, 'Save reading').click();
  await button(page, '1 reminder needs you').click();
  await page.reload();
  await expect(shown(page, 'reminder')).toContainText(/1 km past 10,000 km.*Overdue/);

  await button(page, 'Snooze').click();
  await answer(page, /^3 days/);
  await expect.poll(() => openReminders(owner)).toMatchObject([{ status: 'snoozed', snoozedUntil: addDays(today, 3) }]);
  await shown(page, 'reminder').click();
  await answer(page, 'Delete');
  await expect(text(page, 'Nothing to remember yet')).toBeVisible();
  await text(page, 'Undo').click();
  await shown(page, 'reminder').click();
  await answer(page, 'End snooze');
  await expect(text(page, 'Overdue', { exact: true })).toBeVisible();
});

test('a next reminder moves with its interval, and stops following its service once its target is typed', async ({
  page,
  server,
  owner,
}) => {
  const { id: vehicleId } = await owner.add('vehicle');
  const { id: maintenanceId } = await owner.add('maintenanceEvent', { vehicleId, odometerKm: 5000 });
  await owner.add('reminder', { vehicleId, maintenanceId, everyKm: 5000 });
  await signIn(page, server, owner, 'reminders');
  for (const [label, typed, expected] of [
    ['Or every', '3000', { dueOdometerKm: 8000, maintenanceId }],
    ['Due at odometer', '8500', { dueOdometerKm: 8500, maintenanceId: null }],
  ]) {
    await shown(page, 'reminder').click();
    await answer(page, 'Edit');
    await field(page, label).fill(typed);
    await button(page, 'Save reminder').click();
    await expect.poll(() => openReminders(owner)).toMatchObject([expected]);
  }
});

test('papers suit the vehicle, and one renewed early counts from its expiry', async ({ page, server, owner }) => {
  const { id } = await owner.add('vehicle', { type: 'autoRickshaw', fuelType: 'electric' });
  const expiry = addDays(today, 5);
  await signIn(page, server, owner, `vehicles/${id}`);
  await button(page, 'Add your papers Insurance, Registration, Fitness, Permit').click();
  await button(page, /^Insurance/).click();
  await field(page, 'Valid until').fill(expiry);
  await button(page, 'Save, then add a copy').click();
  await expect(button(page, 'Renewed')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, /Police can ask/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'paper')).toContainText('5 days left');

  await shown(page, 'paper').click();
  await button(page, 'Renewed').click();
  await field(page, 'Cost').fill('8,200');
  await button(page, 'Save renewal').click();
  await expect(text(page, 'Now add the new copy')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'paper')).toContainText('Valid');
  await expect.poll(() => openReminders(owner)).toMatchObject([{ dueDate: addMonths(expiry, 12) }]);
  expect(await listOf(owner, '/expenses')).toMatchObject([{ category: 'insurance', amountInr: 8200, date: today }]);
});

test('the service history prints, with text as text and costs only when chosen', async ({ page, server, owner }) => {
  const notes = '<img src=x onerror=alert(1)> =1+1';
  const { id: vehicleId } = await owner.add('vehicle', { plate: 'MH12AB1234' });
  await owner.add('maintenanceEvent', { vehicleId, odometerKm: 9600, costInr: 1200, workshop: 'A & <B>', notes });
  await signIn(page, server, owner, `vehicles/${vehicleId}`);
  await button(page, /^Service history/).click();
  const sheet = page.frameLocator('iframe').locator('body');

  await printHistory(page);
  for (const words of ['MH 12 AB 1234', '9,600 km', 'A & <B>', notes]) await expect(sheet).toContainText(words);
  await expect(sheet).not.toContainText('₹');

  await toggle(page, 'Include costs').click();
  await expect(page).toHaveTitle(/^Pahiya/);
  await printHistory(page);
  await expect(sheet).toContainText('₹1,200');
});

test('a named job keeps its name, and joins the expense that was typed for it', async ({ page, server, owner }) => {
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 9900 });
  await owner.add('reminder', { vehicleId, type: 'other', title: 'Timing belt' });
  await owner.add('expense', { vehicleId, category: 'service', amountInr: 1200 });
  await signIn(page, server, owner, 'reminders');
  await button(page, 'Mark done').click();
  await field(page, 'Cost').fill('1200');
  await button(page, 'Save service').click();
  await answer(page, /^Yes, one bill/);
  await expect(text(page, 'Service saved')).toBeVisible();

  await page.goto(`${server.url}/app/expenses`);
  await expect(page.getByTestId('expense-row')).toContainText(['Timing belt']);
  await expect(page.getByTestId('month-total')).toHaveText('₹1,200');
});
