import { addDays, indiaDay, monthOf, shiftMonth } from '@pahiya/core/dates';
import { answer, button, expect, field, signIn, tab, test, text } from './fixtures.js';

const today = () => indiaDay(new Date());
const daysAgo = (count) => addDays(today(), -count);
const readDaysAgo = (count) => ({ odometerAt: `${daysAgo(count)}T04:00:00.000Z` });

test('a reading is corrected and deleted from the history, and a new meter carries the reminder over', async ({
  page,
  server,
  owner,
}) => {
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 20_000, ...readDaysAgo(60) });
  await owner.add('reading', { vehicleId, odometerKm: 20_500, ...readDaysAgo(40) });
  await owner.add('reading', { vehicleId, odometerKm: 29_900, ...readDaysAgo(30) });
  await owner.add('reminder', { vehicleId, dueOdometerKm: 22_000 });
  await signIn(page, server, owner, `vehicles/${vehicleId}`);
  const odometer = page.getByTestId('odometer').filter({ visible: true });

  await page.getByTestId('spec-odometer').click();
  await button(page, /^29,900 km/).click();
  await field(page, 'Odometer').fill('20900');
  await button(page, 'Save reading').click();
  await answer(page, 'Yes, make it 20,900 km');
  await expect(odometer).toContainText('20,900 km');
  await button(page, /^20,500 km/).click();
  await button(page, 'Delete reading').click();
  await expect(page.getByTestId('reading')).toHaveText([/^20,900 km/, /^20,000 km/]);

  await button(page, 'Update odometer').click();
  await button(page, 'Meter replaced or rolled over').click();
  await field(page, 'Old meter ended at').fill('21000');
  await field(page, 'It now shows').fill('1500');
  await button(page, 'Save meter change').click();
  await expect(odometer).toContainText('1,500 km');
  await expect(text(page, '22,500 km')).toBeVisible();
  await page.goto(`${server.url}/app/garage`);
  await expect(text(page, 'overdue by 500 km').first()).toBeVisible();
});

test("Edit trip shows a trip's readings, and correcting them leaves the next trip's standing", async ({
  page,
  server,
  owner,
}) => {
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 20_000, ...readDaysAgo(9) });
  const { id: tripId } = await owner.add('trip', { vehicleId, isManual: true, distanceKm: 900, date: daysAgo(1) });
  await owner.add('reading', { vehicleId, tripId, odometerKm: 20_900, odometerAt: `${daysAgo(1)}T06:30:00.001Z` });
  await signIn(page, server, owner, 'manual-trip');
  await tab(page, 'By odometer').click();
  await field(page, 'Start reading').fill('20090');
  await field(page, 'End reading').fill('20150');
  await button(page, 'Save trip').click();
  await answer(page, 'Yes, make it 20,150 km');
  await expect(page.getByTestId('trip-distance')).toContainText('60 km');

  await page.goto(`${server.url}/app/readings/${vehicleId}`);
  await button(page, /^20,900 km/).click();
  await expect(field(page, 'Start reading')).toHaveValue('20000');
  await field(page, 'End reading').fill('20090');
  await button(page, 'Save trip').click();
  await expect(page.getByTestId('reading')).toHaveText([/^20,150 km/, /^20,090 km/, /^20,000 km/]);
  await expect.poll(async () => (await owner.get(`/trips/${tripId}`)).body.distanceKm).toBe(90);
  expect((await owner.get(`/vehicles/${vehicleId}`)).body.odometerKm).toBe(20_150);
});

test("a month's cost per km opens as its sum, and never captions another vehicle's spending", async ({
  page,
  server,
  owner,
}) => {
  const month = shiftMonth(monthOf(today()), -1);
  const car = await owner.add('vehicle');
  const bike = await owner.add('vehicle', { type: 'bike', make: 'Hero', model: 'Splendor' });
  const spend = (day, fields) => owner.add('expense', { vehicleId: car.id, date: `${month}-${day}`, ...fields });
  const tank = { category: 'fuel', fullTank: true, amountInr: 3000, quantity: 30 };
  await spend('02', { ...tank, odometerKm: 7000 });
  await spend('20', { ...tank, odometerKm: 7500 });
  await spend('10', { amountInr: 250 });
  await spend('10', { category: 'fuel', isEstimate: true, amountInr: 280 });
  await spend('11', { vehicleId: bike.id, amountInr: 40 });

  await signIn(page, server, owner, `expenses?month=${month}`);
  await expect(page.getByTestId('month-total')).toHaveText('₹6,290');
  await expect(text(page, 'Not counted: a fill paid for it')).toBeVisible();
  await button(page, "Each vehicle's cost per km").click();
  await expect(page.getByRole('dialog')).toContainText(/Swift.*₹3,000.*₹250.*₹3,250 ÷ 500 km₹6\.50/);

  await page.goto(`${server.url}/app/expenses?month=${month}&vehicleId=${car.id}`);
  await expect(button(page, '₹6.50 per km over 500 km')).toBeVisible();
});
