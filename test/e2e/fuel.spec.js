import { addDays, indiaDay } from '@pahiya/core/dates';
import { button, expect, field, signIn, tab, test, text } from './fixtures.js';

const daysAgo = (count) => addDays(indiaDay(new Date()), -count);
const onServer = async (owner) => (await owner.get('/expenses')).body.items;

test('from Garage a fuel entry is two taps and the digits', async ({ page, server }) => {
  const place = { state: 'Sikkim', city: 'Gangtok' };
  await server.ctx.db.fuelPrice.create({
    data: { ...place, fuelType: 'petrol', pricePerUnit: 111, fetchedAt: new Date() },
  });
  const owner = await server.signUp(place);
  await owner.add('vehicle', { odometerKm: 9600 });
  await signIn(page, server, owner);
  await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));

  await button(page, 'Add fuel').tap();
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('2000');
  await expect(text(page, '18.02 L at ₹111.00 · Gangtok, as of today')).toBeVisible();
  await button(page, 'Save ₹2,000').tap();

  await expect(page.getByTestId('month-spend')).toContainText('₹2,000');
  const fill = { category: 'fuel', amountInr: 2000, quantity: 18.02, odometerKm: null, fullTank: false };
  await expect.poll(() => onServer(owner)).toMatchObject([fill]);
  expect(await page.evaluate(() => window.taps)).toBe(2);
});

test('a second full tank gives the real mileage, which trips can then use', async ({ page, server, owner }) => {
  const { id: vehicleId } = await owner.add('vehicle', { mileageKmpl: 22 });
  const first = { category: 'fuel', amountInr: 3000, quantity: 30, odometerKm: 1000, fullTank: true, date: daysAgo(9) };
  await owner.add('expense', { vehicleId, ...first });
  await signIn(page, server, owner, `vehicles/${vehicleId}`);
  const card = page.getByTestId('mileage-card');
  await expect(card).toContainText('One more full tank');
  await expect(card).toContainText('Add an odometer reading');

  await button(card, 'Add fuel').click();
  await field(page, 'Amount').fill('2300');
  await text(page, '23 L at ₹100.00 · Your price').click();
  await field(page, 'Quantity').fill('23');
  await field(page, 'Odometer').fill('1400');
  await button(page, 'Save ₹2,300').click();
  await expect(text(page, 'You got 17.4 km/L this time')).toBeVisible();
  await expect(card).toContainText('17.4 km/LFrom 2 full tanks');
  await expect(page.getByTestId('cost-per-km')).toContainText('₹5.75');

  await button(page, 'Use 17.4 km/L for trip costs').click();
  await expect(card).toContainText('Your trip costs use this figure.');
  await expect
    .poll(async () => (await owner.get(`/vehicles/${vehicleId}`)).body)
    .toMatchObject({ mileageKmpl: 17.4, odometerKm: 1400 });
});

test("a trip's fuel is an estimate only until the vehicle has real fills", async ({ page, server, owner }) => {
  const { id: vehicleId } = await owner.add('vehicle', { mileageKmpl: 40 });
  const first = await owner.add('trip', { vehicleId, fuelPricePerUnit: 100, date: daysAgo(1) });
  const second = await owner.add('trip', { vehicleId, fuelPricePerUnit: 100 });
  await signIn(page, server, owner, `trips/${first.id}/summary`);
  await button(page, 'Add fuel expense').click();
  await expect(text(page, '₹50 added to your expenses')).toBeVisible();
  await expect(button(page, 'Add fuel expense')).toHaveCount(0);
  await expect.poll(() => onServer(owner)).toMatchObject([{ isEstimate: true, tripId: first.id }]);

  await page.goto(`${server.url}/app/expenses`);
  await expect(page.getByTestId('expense-row').filter({ hasText: 'Trip fuel' })).toContainText('₹50Estimate');
  await tab(page, 'Garage').click();
  await button(page, 'Add fuel').click();
  await field(page, 'Amount').fill('500');
  await button(page, 'Save ₹500').click();
  await expect.poll(() => onServer(owner)).toHaveLength(2);

  await page.goto(`${server.url}/app/trips/${second.id}/summary`);
  await button(page, 'Add fuel expense').click();
  await field(page, 'Amount').fill('300');
  await button(page, 'Save ₹300').click();
  await expect(text(page, '₹300 added to your expenses')).toBeVisible();
  await expect
    .poll(async () => (await onServer(owner))[0])
    .toMatchObject({ amountInr: 300, quantity: 3, isEstimate: false, tripId: second.id });
});
