import { addDays, indiaDay } from '@pahiya/core/dates';
import { accessibilityFaults, smallTargets } from '../support/accessibility.js';
import { addVehicle, answer, backedUp, button, expect, field, signIn, tab, test, text } from './fixtures.js';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function saveAmount(page, amount) {
  await field(page, 'Amount').fill(amount);
  await button(page, `Save ₹${amount}`).click();
}

test('fares of ₹1,290, CNG of ₹300 and rent of ₹350 show ₹640 kept, on two phones', async ({
  page,
  context,
  server,
  owner,
  anotherPhone,
}) => {
  await owner.add('vehicle', { type: 'autoRickshaw', make: 'Bajaj', model: 'RE', fuelType: 'cng' });
  await signIn(page, server, owner);
  await button(page, 'Yes, I do').click();
  await button(page, 'Expense').click();
  await field(page, 'Amount').fill('350');
  await button(page, 'EMI and more').click();
  await radio(page, 'Rent').click();
  await button(page, 'Make it a repeating cost').click();
  await expect(radio(page, 'Daily')).toBeChecked();
  await button(page, 'Save').click();

  await button(page, 'Add fare').click();
  await field(page, 'Date').fill(addDays(indiaDay(new Date()), 2));
  await context.setOffline(true);
  await saveAmount(page, '290');
  await expect(text(page, "That day hasn't come yet.")).toBeVisible();
  await field(page, 'Date').fill(indiaDay(new Date()));
  await radio(page, 'UPI').click();
  await button(page, 'Save ₹290').click();
  await button(page, 'Add fare').click();
  await page.getByRole('switch', { name: "This is the day's total" }).click();
  await saveAmount(page, '1,290');
  await button(page, 'Fuel').click();
  await saveAmount(page, '300');
  const kept = /Today you kept₹640₹1,290 earned, less CNG ₹300 and rent ₹350/;
  await expect(page.getByTestId('kept-today')).toHaveText(kept);
  await context.setOffline(false);
  await backedUp(page);

  const other = await anotherPhone();
  await signIn(other, server, owner);
  await expect(other.getByTestId('kept-today')).toHaveText(kept);
  expect([...(await accessibilityFaults(other)), ...(await smallTargets(other))]).toEqual([]);
  await button(other, 'Not today').click();
  await other.getByTestId('kept-today').click();
  await expect(other.getByTestId('fare-row')).toHaveText([/₹1,000/, /UPI.*₹290/]);
  await tab(other, 'Month').click();
  await expect(other.getByTestId('kept')).toContainText('₹990');
});

test('an EMI on the 31st falls on 28 February and 31 March, and one payment is changed', async ({
  page,
  server,
  owner,
}) => {
  await owner.add('vehicle');
  await page.clock.setSystemTime(new Date('2026-04-02T10:00:00+05:30'));
  await signIn(page, server, owner, 'repeating-costs');
  await button(page, 'Add repeating cost').click();
  await field(page, 'Amount').fill('9,500');
  await field(page, 'First payment').fill('2026-01-31');
  await field(page, 'Payments in all').fill('60');
  await button(page, 'Save').click();
  await page.getByTestId('repeating-cost').filter({ hasText: '3 of 60 paid' }).click();
  const payments = page.getByTestId('payment-row');
  await expect(payments).toHaveText([/31 Mar₹9,500/, /28 Feb₹9,500/, /31 Jan₹9,500/]);

  await payments.nth(1).click();
  await radio(page, 'This and later ones').click();
  await saveAmount(page, '9,800');
  await payments.nth(2).click();
  await button(page, 'Skip this payment').click();
  await expect(payments).toHaveText([/₹9,800/, /₹9,800/, /Skipped/]);
});

test('a toll is two taps, and its toast covers no figure', async ({ page, server, owner }) => {
  await owner.add('expense', { vehicleId: (await owner.add('vehicle')).id, amountInr: 85 });
  await signIn(page, server, owner);
  await button(page, 'Expense').click();
  await button(page, '₹85 · Toll').click();
  const spent = page.getByTestId('month-spend');
  await expect(spent).toContainText('₹170');
  await button(page, 'Undo').click({ trial: true });
  const toast = await page.getByRole('listitem').filter({ hasText: '₹85 logged' }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await spent.boundingBox()).y);
  await tab(page, 'Expenses').click();
  await expect(page.getByTestId('expense-day')).toHaveText('Today₹170');
});

test('a free owner sells one of two vehicles, adds another, and still has every record', async ({
  page,
  server,
  owner,
}) => {
  const { id: vehicleId } = await owner.add('vehicle');
  await owner.add('vehicle', { type: 'bike', make: 'Honda', model: 'Activa' });
  await owner.add('expense', { vehicleId, amountInr: 320 });
  await owner.add('maintenanceEvent', { vehicleId });
  await signIn(page, server, owner, `vehicles/${vehicleId}`);
  await button(page, 'More').click();
  await answer(page, 'Mark as sold or returned');
  await field(page, 'Sale price').fill('11,00,000');
  await field(page, 'Purchase price').fill('15,00,000');
  await button(page, 'Move to Past vehicles').click();
  await page.getByRole('checkbox', { name: /Transfer the RC/ }).click();
  await expect(page.getByRole('checkbox', { name: /Transfer the RC/ })).toBeChecked();

  await page.goto(`${server.url}/app/`);
  await addVehicle(page, 'Tata', 'Nexon');
  await expect(button(page, 'Edit vehicle')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('vehicle-card')).toHaveText([/Activa/, /Nexon/]);
  await backedUp(page);
  await button(page, /Past vehicles/).click();
  await button(page, /Swift/).click();
  await button(page, 'What it cost to own').click();
  await expect(page.getByTestId('went-lostValue')).toContainText('₹4,00,000');
  await button(page, 'Back').click();
  await button(page, /PDF for the buyer/).click();
  await expect(text(page, 'Oil change')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Put it back in my garage').click();
  await expect(page).toHaveURL(/premium/);
  await button(page, 'Back').click();
  await button(page, /All its records/).click();
  await tab(page, 'Expenses').click();
  await page.getByTestId('expense-row').click();
  await saveAmount(page, '330');
  await expect
    .poll(async () => (await owner.get('/expenses')).body.items)
    .toMatchObject([{ vehicleId, amountInr: 330 }]);
});
