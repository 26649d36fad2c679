import { addDays, indiaDay } from '@pahiya/core/dates';
import { sharedCar } from '../support/sharing.js';
import { drive } from '../support/tracks.js';
import { answer, backedUp, button, expect, field, signIn, test, text } from './fixtures.js';

const today = () => indiaDay(new Date());
const part = (page, name) => page.getByTestId(name).filter({ visible: true });
const listOf = async (person, path) => (await person.get(path)).body.items;
const loseSignal = (phone) =>
  phone.route('**/sync', (route) => (route.request().method() === 'POST' ? route.abort() : route.fallback()));

async function logFill(phone, { amount, quantity, odometer }) {
  await button(phone, 'Add fuel').click();
  await field(phone, 'Amount').fill(amount);
  await text(phone, /L at ₹100.00/).click();
  await field(phone, 'Quantity').fill(quantity);
  await field(phone, 'Odometer').fill(odometer);
  await button(phone, /^Save ₹/).click();
  await expect(button(phone, /^Save ₹/)).toHaveCount(0);
}

async function recordTrip(phone, km, title) {
  await button(phone, 'Start trip').click();
  const simulatedDrive = { points: drive({ km }), seconds: 2 };
  await phone.evaluate((given) => Object.assign(globalThis, given) && null, { simulatedDrive });
  await field(phone, 'Fuel price').waitFor();
  await button(phone, 'Start trip').click();
  await answer(phone, 'Simulated drive');
  await expect(part(phone, 'trip-time')).toContainText(`${(km * 5) / 3}:00`);
  await button(phone, 'Stop').click();
  await answer(phone, 'End trip');
  await field(phone, 'Title').fill(title);
  await button(phone, 'Done').click();
  await expect(part(phone, 'trip-card')).toContainText(title);
}

test('two people, both offline, each log a fill and record a trip, and then agree on all but the routes', async ({
  page,
  anotherPhone,
  server,
}) => {
  const { owner, member, vehicleId } = await sharedCar(server, { mileageKmpl: 20 });
  const first = { category: 'fuel', amountInr: 3000, quantity: 30, odometerKm: 10_000, fullTank: true };
  await owner.add('expense', { vehicleId, ...first, date: addDays(today(), -9) });
  const other = await anotherPhone();
  async function driveOffline(phone, person, fill, km, title) {
    await signIn(phone, server, person);
    await button(phone, 'Add fuel').waitFor();
    await loseSignal(phone);
    await logFill(phone, fill);
    return () => recordTrip(phone, km, title);
  }
  const trips = await Promise.all([
    driveOffline(page, owner, { amount: '2000', quantity: '20', odometer: '10400' }, 12, 'To the clinic'),
    driveOffline(other, member, { amount: '3000', quantity: '30', odometer: '10900' }, 6, 'To see Priya'),
  ]);
  await Promise.all(trips.map((record) => record()));

  // A simulated drive runs ahead of the clock, and the server would move it back to before the fills.
  server.clock.advance(25 * 60_000);
  for (const phone of [page, other]) {
    await phone.unroute('**/sync');
    await phone.goto(`${server.url}/app/`);
    await backedUp(phone);
  }
  for (const phone of [page, other]) {
    await phone.goto(`${server.url}/app/vehicles/${vehicleId}`);
    await expect(part(phone, 'spec-odometer')).toContainText('10,918 km');
    await expect(part(phone, 'mileage-card')).toContainText('18 km/L');
    await phone.goto(`${server.url}/app/expenses`);
    await expect(part(phone, 'running-total')).toContainText('₹8,000');
  }
  await expect(part(page, 'who-paid')).toContainText('Ravi₹3,000');
  await expect(part(other, 'who-paid')).toContainText('You₹3,000');
  await part(other, 'expense-row').filter({ hasText: '₹2,000' }).click();
  await expect(text(other, 'Logged by Asha')).toBeVisible();

  server.clock.reset();
  const [theirs, ...more] = await listOf(member, '/trips');
  expect([theirs.title, more]).toEqual(['To see Priya', []]);
  expect(await listOf(owner, '/trips')).toMatchObject([{ title: 'To the clinic' }]);
  await owner.get(`/trips/${theirs.id}/points`).expect(404);
  const everything = (await owner.post('/sync')).text;
  expect([theirs.title, JSON.stringify(theirs.route)].filter((secret) => everything.includes(secret))).toEqual([]);
});

test('someone with no account joins by a link, settles a doubled fill, and is removed with a toll unsent', async ({
  page,
  anotherPhone,
  server,
  owner,
}) => {
  const { id: vehicleId } = await owner.add('vehicle');
  await owner.add('expense', { vehicleId, category: 'fuel', amountInr: 2000 });
  await signIn(page, server, owner, `vehicles/${vehicleId}`);
  await button(page, 'More').click();
  await answer(page, 'Share with family or a driver');
  await expect(text(page, /Tolls and their plazas/)).toBeVisible();
  await button(page, 'Invite someone').click();
  const code = await part(page, 'invite-code').textContent();

  const guest = await anotherPhone();
  await signIn(guest, server, { email: 'meera@pahiya.example' }, `join?code=${code}`);
  await field(guest, 'Your name').fill('Meera');
  await field(guest, 'City or town').fill('pun');
  await button(guest, 'Pune, Maharashtra').click();
  await guest.getByRole('switch').click();
  await button(guest, 'Continue').click();
  await expect(text(guest, /Tolls and their plazas/)).toBeVisible();
  await button(guest, 'Join Swift').click();
  await expect(guest).toHaveURL(new RegExp(`vehicles/${vehicleId}`));
  await expect(part(page, 'member').last()).toContainText('Meera', { timeout: 20_000 });

  await button(guest, 'Back').click();
  await button(guest, 'Add fuel').click();
  await field(guest, 'Amount').fill('2000');
  await button(guest, 'Save ₹2,000').click();
  await button(part(guest, 'same-fill'), /^Keep this/).click();
  await expect(part(guest, 'month-spend')).toContainText('₹2,000');
  await backedUp(guest);

  await loseSignal(guest);
  await guest.goto(`${server.url}/app/expense-form`);
  await field(guest, 'Amount').fill('85');
  await button(guest, 'Save ₹85').click();
  await button(page, 'Remove').click();
  await answer(page, 'Remove');
  await expect(text(page, 'Meera removed')).toBeVisible();
  await guest.unroute('**/sync');
  await guest.goto(`${server.url}/app/sync`);
  await expect(part(guest, 'change')).toContainText(/₹85.*Swift.*no longer shared with you/);
  expect(await listOf(owner, '/expenses')).toMatchObject([{ amountInr: 2000, loggedBy: owner.id }]);

  await guest.goto(`${server.url}/app/join?code=${code}`);
  await expect(text(guest, /That invite has been used/)).toBeVisible();
});
