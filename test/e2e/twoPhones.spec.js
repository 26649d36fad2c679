import { addPhoto, jpeg, pickPhotos } from '../support/photos.js';
import { answer, backedUp, button, expect, field, signIn, test as base, text } from './fixtures.js';

const side = (page, name) => page.getByRole('group', { name });
const listOf = async (owner, path) => (await owner.get(path)).body.items;

const test = base.extend({
  /** Opens the app at a path on each of two phones, and takes their signal away once each shows a button. */
  async twoPhones({ page, anotherPhone, server, owner }, provide) {
    await provide(async (...places) => {
      const phones = [page, await anotherPhone()];
      for (const [index, phone] of phones.entries()) {
        const [path, open] = places[index] ?? places[0];
        await signIn(phone, server, owner, path);
        await open(phone);
        await phone.route('**/sync', (route) =>
          route.request().method() === 'POST' ? route.abort() : route.fallback(),
        );
      }
      return phones;
    });
  },

  /** Gives a phone its signal back, and opens Garage once that says how the backup stands. */
  async reconnect({ server }, provide) {
    await provide(async (phone, status) => {
      await phone.unroute('**/sync');
      await phone.goto(`${server.url}/app/`);
      await (status ? expect(text(phone, status)).toBeVisible() : backedUp(phone));
    });
  },
});

async function deleteVehicle(phone) {
  await answer(phone, 'Delete vehicle');
  await expect(text(phone, 'Delete Maruti Suzuki Swift?')).toBeVisible();
  await answer(phone, 'Delete vehicle');
  await expect(text(phone, 'Undo')).toBeVisible();
}

async function save(phone, label) {
  await button(phone, label).click();
  await expect(button(phone, label)).toHaveCount(0);
}

test('deleting a vehicle waits for a fine that was logged elsewhere, and spares a toll that was moved', async ({
  owner,
  twoPhones,
  reconnect,
}) => {
  const car = await owner.add('vehicle');
  const bike = await owner.add('vehicle', { make: 'Honda', model: 'Activa' });
  const toll = await owner.add('expense', { vehicleId: car.id });
  const [one, other] = await twoPhones(
    [`vehicles/${car.id}`, (phone) => button(phone, 'More').click()],
    ['expense-form', (phone) => field(phone, 'Amount').fill('2500')],
  );
  await deleteVehicle(one);
  await other.getByRole('radio', { name: 'Fine' }).click();
  await save(other, /^Save/);
  await other.goto(new URL(`/app/expense-form?id=${toll.id}`, other.url()).href);
  await button(other, /^Vehicle: /).click();
  await answer(other, /Honda Activa/);
  await save(other, /^Save/);

  await reconnect(other);
  await reconnect(one, '1 change needs you');
  await button(one, /1 change needs you/).click();
  await expect(one.getByTestId('change')).toContainText(/Vehicle deleted.*Maruti Suzuki Swift/);
  await expect(side(one, 'On another phone')).toContainText('Added: Fine · ₹2,500');
  expect(await listOf(owner, '/expenses')).toHaveLength(2);

  await button(one, 'Delete anyway').click();
  await backedUp(one);
  expect(await listOf(owner, '/expenses')).toMatchObject([{ id: toll.id, vehicleId: bike.id }]);
});

test('of two edits to a vehicle, the later reading stands unasked, and the variant is one tap', async ({
  owner,
  twoPhones,
  reconnect,
}) => {
  const { id } = await owner.add('vehicle', { odometerKm: 45_000 });
  const [one, other] = await twoPhones([`vehicle-form?id=${id}`, (phone) => field(phone, 'Variant').waitFor()]);
  for (const [phone, km, variant] of [
    [one, '45200', 'Old'],
    [other, '45900', 'New'],
  ]) {
    await field(phone, 'Odometer').fill(km);
    await field(phone, 'Variant').fill(variant);
    await save(phone, 'Save vehicle');
  }
  await reconnect(other);
  await reconnect(one, '1 change needs you');
  expect(await listOf(owner, '/vehicles')).toMatchObject([{ odometerKm: 45_900, variant: 'New' }]);
  await button(one, /1 change needs you/).click();
  await expect(side(one, 'On another phone')).toHaveText('On another phoneVariant: NewKeep this');
  await expect(side(one, 'On this phone')).toContainText('Variant: Old');

  await button(one, 'Use this instead').click();
  await backedUp(one);
  expect(await listOf(owner, '/vehicles')).toMatchObject([{ odometerKm: 45_900, variant: 'Old' }]);
});

test('a second, bare Mark done leaves the cost, workshop and reading of the first', async ({
  owner,
  twoPhones,
  reconnect,
}) => {
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 9600 });
  await owner.add('reminder', { vehicleId, everyKm: 5000 });
  const phones = await twoPhones(['reminders', (phone) => button(phone, 'Mark done').click()]);
  await field(phones[0], 'Cost').fill('1800');
  await field(phones[0], 'Workshop').fill('Sai Motors');
  await field(phones[0], 'Odometer').fill('9900');
  for (const phone of phones) await save(phone, 'Save service');
  for (const phone of phones) await reconnect(phone);
  expect(await listOf(owner, '/maintenance')).toMatchObject([
    { costInr: 1800, workshop: 'Sai Motors', odometerKm: 9900 },
  ]);
  expect(await listOf(owner, '/expenses')).toMatchObject([{ amountInr: 1800 }]);
});

test('two photos and two costs on one build entry are both photos, one expense and a choice', async ({
  owner,
  twoPhones,
  reconnect,
}) => {
  const { id } = await owner.add('buildEntry', { vehicleId: (await owner.add('vehicle')).id });
  const [one, other] = await twoPhones([`build-entry?id=${id}`, (phone) => button(phone, 'Add photos').click()]);
  for (const [phone, cost] of [
    [one, '4500'],
    [other, '4800'],
  ]) {
    await pickPhotos(phone, [await jpeg()]);
    await expect(button(phone, 'Remove photo 1')).toBeVisible();
    await field(phone, 'Cost').fill(cost);
    await save(phone, 'Save entry');
  }
  await reconnect(one);
  await reconnect(other, '1 change needs you');
  await button(other, /1 change needs you/).click();
  await expect(side(other, 'On another phone')).toContainText('Cost: ₹4,500');
  await expect(side(other, 'On this phone')).toHaveText('On this phoneCost: ₹4,800Use this instead');
  await button(other, 'Keep this').click();
  await backedUp(other);
  expect((await listOf(owner, '/build-entries'))[0].photoIds).toHaveLength(2);
  expect(await listOf(owner, '/expenses')).toMatchObject([{ amountInr: 4500 }]);
});

test('a photo shared offline stays private if another phone has since made it so', async ({
  owner,
  twoPhones,
  reconnect,
}) => {
  const { id } = await addPhoto(owner);
  const shareSwitch = (phone) => phone.getByRole('switch', { name: 'Shared with the community' });
  const [one, other] = await twoPhones([`photos/${id}`, (phone) => shareSwitch(phone).waitFor()]);
  for (const [phone, checked] of [
    [one, true],
    [other, true],
    [other, false],
  ]) {
    await shareSwitch(phone).click();
    if (checked) await answer(phone, 'Share photo');
    await expect(shareSwitch(phone)).toBeChecked({ checked });
  }
  await reconnect(other);
  await reconnect(one, '1 change needs you');
  expect(await listOf(owner, '/photos')).toMatchObject([{ isShared: false }]);
});
