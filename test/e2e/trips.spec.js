import { drive, moved, ORIGIN } from '../support/tracks.js';
import { answer, button, expect, field, signIn, tab, test, text } from './fixtures.js';

const figure = (page, name) => page.getByTestId(`trip-${name}`).filter({ visible: true });
const listed = async (owner, path) => (await owner.get(path)).body.items;

/** Starts a trip from Trip Start on the simulated drive: its own 20 km, or the given points. */
async function simulate(page, points) {
  await page.evaluate((simulatedDrive) => Object.assign(globalThis, { simulatedDrive }) && null, {
    points,
    seconds: 2,
  });
  await field(page, 'Fuel price').waitFor();
  await button(page, 'Start trip').click();
  await answer(page, 'Simulated drive');
}

async function endTrip(page) {
  await button(page, 'Stop').click();
  await answer(page, 'End trip');
  await expect(text(page, 'Trip saved')).toBeVisible();
}

test('Acceptance 4: trip cost', async ({ page, server, owner }) => {
  await owner.add('vehicle', { mileageKmpl: 40, odometerKm: 9000 });
  await signIn(page, server, owner);
  await button(page, 'Start trip').click();
  await expect(text(page, 'We have no price for your area')).toBeVisible();
  await field(page, 'Fuel price').fill('Rs. 100/-');
  await simulate(page);
  await expect(figure(page, 'time')).toContainText('26:40');
  await endTrip(page);

  await expect(figure(page, 'distance')).toHaveText('Distance20 km');
  await expect(figure(page, 'fuel')).toHaveText('Fuel0.5 L');
  await expect(figure(page, 'cost')).toHaveText('Estimated fuel cost₹50');
  await field(page, 'Title').fill('To the lake');
  await button(page, 'Done').click();
  await expect(figure(page, 'card')).toHaveText(/To the lake.*20 km · 27 min · ₹50/);
  await expect.poll(() => listed(owner, '/vehicles')).toMatchObject([{ odometerKm: 9020 }]);

  // The drive's fixes ran 27 minutes ahead of the clock, yet a reading typed now comes after the whole trip.
  const [{ id }] = await listed(owner, '/vehicles');
  expect((await owner.patch(`/vehicles/${id}`, { odometerKm: 9021 })).body.odometerKm).toBe(9021);
  await button(page, 'Start trip').click();
  await expect(field(page, 'Fuel price')).toHaveValue('100');
  await expect(text(page, 'Your price, as of today')).toBeVisible();
});

test('Acceptance 5: offline trip', async ({ page, context, server, anotherPhone }) => {
  const owner = await server.signUp({ city: 'Margao', state: 'Goa' });
  const price = { state: 'Goa', city: '', fuelType: 'cng', pricePerUnit: 90, fetchedAt: new Date() };
  await server.ctx.db.fuelPrice.create({ data: price });
  await owner.add('vehicle', { fuelType: 'cng', mileageKmpl: 30, odometerKm: 500 });
  await signIn(page, server, owner, 'trip-start');
  await expect(text(page, 'Goa, as of today')).toBeVisible();
  await simulate(page, drive({ km: 12 }));
  await context.setOffline(true);

  await expect(figure(page, 'time')).toContainText('20:00');
  await button(page, 'Save place').click();
  await expect(text(page, 'No suggestions just now')).toBeInViewport();
  await field(page, 'Name').fill('Ghat tea stall');
  await button(page, 'Save').click();
  await endTrip(page);
  await expect(figure(page, 'fuel')).toContainText('0.4 kg');
  await button(page, 'Add fuel expense').click();
  await button(page, 'Done').click();
  await expect(figure(page, 'card')).toHaveText(/1 place12 km · 20 min · ₹36/);
  expect((await listed(owner, '/trips')).filter(({ status }) => status === 'completed')).toEqual([]);

  await context.setOffline(false);
  await expect
    .poll(() => listed(owner, '/trips'))
    .toMatchObject([{ status: 'completed', estCostInr: 36, storedPoints: 1201 }]);
  expect(await listed(owner, '/expenses')).toMatchObject([{ amountInr: 36 }]);
  expect(await listed(owner, '/vehicles')).toMatchObject([{ odometerKm: 512 }]);

  const other = await anotherPhone();
  await signIn(other, server, owner, 'trips');
  await figure(other, 'card').click();
  await expect(button(other, /^Ghat tea stall/)).toBeVisible();
  await other.getByRole('slider').fill('0.9');
  await expect(other.getByTestId('replay-place')).toContainText('10.8 km');
  await button(other, 'Play the route').click();
  await expect(other.getByTestId('replay-place')).toContainText('12 km');
});

test("the browser's own GPS records through a reload and a pause, with the screen held on", async ({
  page,
  context,
  server,
  owner,
}) => {
  async function goTo(north) {
    const { lat, lng } = moved(ORIGIN, { north });
    await context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
  }
  async function driveTo(north, shown) {
    // Fixes carry the real time, and 40 m in under a second would be a jump.
    await page.waitForTimeout(1000);
    await goTo(north);
    await expect(figure(page, 'distance')).toContainText(shown);
  }
  const { lat, lng } = moved(ORIGIN, { north: 300 });
  await server.ctx.db.place.create({ data: { placeRef: 'node/1', category: 'fuel', name: 'Corner pump', lat, lng } });
  await owner.add('vehicle');
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => ((window.locks += 1), { release: () => (window.locks -= 1) });
  });
  await signIn(page, server, owner, 'trip-start');
  await field(page, 'Fuel price').fill('100');
  await goTo(0);
  await button(page, 'Start trip').click();
  await answer(page, 'Real GPS');
  await expect(text(page, 'Keep this page open')).toBeVisible();
  await driveTo(40, '0.04 km');
  await driveTo(80, '0.08 km');
  await button(page, 'Save place').click();
  await expect(text(page, '© OpenStreetMap contributors')).toBeInViewport();
  await button(page, 'Corner pump · 0.2 km').click();
  await button(page, 'Save').click();
  await expect.poll(() => listed(owner, '/saved-places')).toMatchObject([{ category: 'fuel', placeRef: 'node/1' }]);

  await page.reload();
  await expect(figure(page, 'distance')).toContainText('0.08 km');
  await driveTo(120, '0.12 km');
  expect(await page.evaluate('locks')).toBe(1);
  await button(page, 'Pause').click();
  await expect.poll(() => page.evaluate('locks')).toBe(0);
  await goTo(3000);
  await button(page, /go back and keep recording/).click();
  await expect(button(page, 'Open the trip in progress')).toContainText('Paused');
  await button(page, 'Start trip').click();
  await button(page, 'Resume').click();
  await button(page, 'Pause').waitFor();
  await driveTo(3040, '0.16 km');
  await endTrip(page);

  await expect(figure(page, 'cost')).toHaveText('Estimated fuel cost—');
  await field(page, 'Mileage').fill('8');
  await button(page, 'Work out the cost').click();
  await expect(figure(page, 'cost')).toHaveText(/^Estimated fuel cost₹(2|1\.99)/);
  await expect.poll(() => listed(owner, '/vehicles')).toMatchObject([{ mileageKmpl: 8 }]);
});

test('with location refused, a trip is entered by two odometer readings', async ({ page, context, server, owner }) => {
  await owner.add('vehicle', { odometerKm: 700 });
  const { id } = await owner.add('vehicle', { make: 'Honda', model: 'Activa', odometerKm: 9000, mileageKmpl: 20 });
  await context.grantPermissions([]);
  await signIn(page, server, owner, 'trip-start');
  await button(page, 'Start trip').click();
  await answer(page, 'Real GPS');
  await button(page, 'Open settings').click();
  await expect(text(page, 'Allow location in your browser')).toBeVisible();
  await answer(page, 'Done');

  await button(page, 'Enter a trip manually').click();
  await tab(page, 'By odometer').click();
  await expect(field(page, 'Start reading')).toHaveValue('700');
  await button(page, 'Vehicle: Swift').click();
  await answer(page, 'Honda Activa');
  await expect(field(page, 'Start reading')).toHaveValue('9000');
  await field(page, 'End reading').fill('8,950');
  await button(page, 'Save trip').click();
  await expect(text(page, 'This must be more than the start reading.')).toBeVisible();
  await field(page, 'Start reading').fill('9,010');
  await field(page, 'End reading').fill('९०५२');
  await button(page, 'Save trip').click();
  await expect(figure(page, 'distance')).toContainText('42 km');
  await expect.poll(async () => (await owner.get(`/vehicles/${id}`)).body.odometerKm).toBe(9052);

  await field(page, 'Fuel price').fill('10,5');
  await button(page, 'Done').click();
  await expect(text(page, 'A comma is out of place')).toBeVisible();
  await field(page, 'Fuel price').fill('100');
  await button(page, 'Done').click();
  await expect(figure(page, 'card')).toContainText('42 km · ₹210');
});

test("another phone's trip must be ended first, and a trip that goes nowhere is discarded", async ({
  page,
  server,
  owner,
}) => {
  await owner.add('trip', { vehicleId: (await owner.add('vehicle')).id, status: 'active', distanceKm: 0 });
  await signIn(page, server, owner, 'trip-start');
  await button(page, 'End that trip').click();
  await simulate(page, drive({ km: 0.05 }));
  await button(page, 'Stop').click();
  await answer(page, 'Discard it');
  await expect(tab(page, 'Garage')).toBeVisible();
  await expect.poll(() => listed(owner, '/trips')).toMatchObject([{ status: 'discarded' }, { status: 'completed' }]);
});

test('the Journal totals, filters and searches, and trips and places can be corrected or deleted', async ({
  page,
  server,
  owner,
}) => {
  const [car, bike] = [await owner.add('vehicle'), await owner.add('vehicle', { make: 'Honda', model: 'Activa' })];
  const addTrip = ({ id }, day, distanceKm, title) =>
    owner.add('trip', { vehicleId: id, startedAt: `${day}T05:00:00Z`, distanceKm, title });
  await addTrip(car, '2026-03-02', 100, 'Coast road');
  await addTrip(car, '2026-04-02', 7, 'Market');
  await owner.add('savedPlace', { tripId: (await addTrip(bike, '2026-03-09', 25, 'Fort')).id });
  const march = page.getByTestId('total-2026-03');
  await signIn(page, server, owner, 'trips');
  await expect(march).toHaveText('125 km');

  await button(page, 'Search').click();
  await field(page, 'Search trips, notes and places').fill('DHABA');
  await expect(figure(page, 'card')).toHaveText([/Fort/]);
  await button(page, 'Close search').click();
  await button(page, 'Vehicle: All vehicles').click();
  await answer(page, 'Honda Activa');
  await expect(march).toHaveText('25 km');

  await button(page, 'Saved places').click();
  await button(page, 'Edit Highway dhaba').click();
  await field(page, 'Name').fill('Sharma dhaba');
  await button(page, 'Save place').click();
  await button(page, /^Sharma dhaba/).click();
  await button(page, 'Edit trip').click();
  await field(page, 'Distance').fill('31.5');
  await button(page, 'Save trip').click();
  await expect(figure(page, 'distance')).toContainText('31.5 km');
  await button(page, /^Sharma dhaba/).click();
  await button(page, 'Delete place').click();
  await expect.poll(() => listed(owner, '/saved-places')).toEqual([]);

  await button(page, 'Delete trip').click();
  await answer(page, 'Delete trip');
  await answer(page, 'Yes, make it 0 km');
  await expect.poll(() => listed(owner, '/trips')).toMatchObject([{ title: 'Market' }, { title: 'Coast road' }]);
});
