import { addVehicle, answer, backedUp, button, expect, field, signIn, test, text } from './fixtures.js';

async function addFuel(page, amount) {
  await button(page, 'Add fuel').click();
  await field(page, 'Amount').fill(amount);
  await button(page, /^Save ₹/).click();
}

test.beforeEach(({ server }) =>
  server.ctx.db.fuelPrice.create({
    data: { state: 'Maharashtra', city: '', fuelType: 'petrol', pricePerUnit: 100, fetchedAt: new Date() },
  }),
);

test('the Sync screen explains an expense whose vehicle was deleted elsewhere, and moves it', async ({
  page,
  context,
  server,
  owner,
}) => {
  const [car, bike] = [await owner.add('vehicle'), await owner.add('vehicle', { make: 'Honda', model: 'Activa' })];
  await signIn(page, server, owner);
  await backedUp(page);
  await button(page, 'Add fuel').click();
  await expect(text(page, 'Maharashtra')).toBeVisible();
  await button(page, 'Back').click();
  await context.setOffline(true);
  await addFuel(page, '320');
  await button(page, /1 change waiting/).click();
  await expect(text(page, "You're offline. We'll keep trying.")).toBeVisible();

  await owner.delete(`/vehicles/${car.id}`);
  await context.setOffline(false);
  await expect(text(page, 'was deleted on another phone')).toBeVisible();
  await expect(text(page, /^Fuel · ₹320 · .* · Maruti Suzuki Swift$/)).toBeVisible();
  await button(page, 'Move to another vehicle').click();
  await answer(page, 'Honda Activa');
  await backedUp(page);
  expect((await owner.get('/expenses')).body.items).toMatchObject([{ vehicleId: bike.id, amountInr: 320 }]);
});

test('of two entries whose vehicle was deleted, one moves alone, and a petrol fill never to a diesel car', async ({
  page,
  context,
  server,
  owner,
}) => {
  const car = await owner.add('vehicle', { odometerKm: 9000 });
  const diesel = await owner.add('vehicle', { make: 'Tata', model: 'Nexon', fuelType: 'diesel', odometerKm: 45_200 });
  await signIn(page, server, owner);
  await backedUp(page);
  await context.route(`${server.url}/sync`, (route) => route.abort());
  await page.goto(`${server.url}/app/expense-form`);
  await field(page, 'Amount').fill('90');
  await button(page, /^Save ₹/).click();
  await button(page, 'Add fuel').click();
  await field(page, 'Amount').fill('500');
  await field(page, 'Odometer').fill('9150');
  await button(page, /^Save ₹/).click();
  await button(page, /2 changes waiting/).click();

  await owner.delete(`/vehicles/${car.id}`);
  await context.unroute(`${server.url}/sync`);
  await button(page, 'Sync now').click();
  await expect(text(page, '2 changes need you')).toBeVisible();
  await button(page, 'Move to another vehicle').click();
  await answer(page, 'Tata Nexon');
  await expect(page.getByTestId('change')).toHaveText([/Fuel · ₹500/]);
  await button(page, 'Bring back Maruti Suzuki Swift').click();
  await backedUp(page);
  expect((await owner.get('/expenses')).body.items).toMatchObject([{ vehicleId: car.id }, { vehicleId: diesel.id }]);
  expect((await owner.get('/vehicles')).body.items).toMatchObject([{ odometerKm: 45_200 }, { odometerKm: 9150 }]);
});

test('a vehicle that the free limit refuses is marked on its card, and can be discarded', async ({
  page,
  context,
  server,
  owner,
}) => {
  await owner.add('vehicle');
  await signIn(page, server, owner);
  await backedUp(page);
  await context.setOffline(true);
  await owner.add('vehicle');
  await addVehicle(page, 'tvs', 'jupiter');
  await expect(page.getByRole('heading', { name: 'TVS Jupiter' })).toBeVisible();
  await button(page, 'Back').click();

  await context.setOffline(false);
  await expect(page.getByTestId('vehicle-card').getByRole('img', { name: /Not backed up/ })).toHaveCount(1);
  await button(page, /1 change needs you/).click();
  await expect(button(page, 'See Premium')).toBeVisible();
  await button(page, 'Discard').click();
  await answer(page, 'Discard');
  await backedUp(page);
  await expect(page.getByTestId('vehicle-card')).toHaveCount(2);
});

test('an entry made as the sign-in ends is sent after signing in again', async ({ page, server, owner }) => {
  await owner.add('vehicle');
  await signIn(page, server, owner);
  await button(page, 'Add fuel').click();
  await expect(text(page, 'Maharashtra')).toBeVisible();
  await button(page, 'Back').click();
  await owner.delete('/me/sessions');
  await addFuel(page, '500');
  await expect(text(page, 'Everything you saved is still on this phone.')).toBeVisible();

  await signIn(page, server, owner);
  await expect.poll(() => server.ctx.db.expense.count({ where: { ownerId: owner.id } })).toBe(1);
});

test('one tab owns the store, and another can take over', async ({ page, context, server, owner }) => {
  await owner.add('vehicle');
  await signIn(page, server, owner);
  const second = await context.newPage();
  await second.goto(`${server.url}/app/`);
  await button(second, 'Use it here').click();
  await expect(second.getByTestId('vehicle-card')).toBeVisible();
  await expect(text(page, 'Pahiya is open in another tab')).toBeVisible();
  await button(page, 'Use it here').click();
  await backedUp(page);
});
