// `npm run drill:upgrade -- <a built checkout of release 1.0> [words of one order]`, after `npm run build` here.
import path from 'node:path';
import { indiaDay } from '@pahiya/core/dates';
import { RECORD_TYPES } from '@pahiya/core/records';
import { chromium } from '@playwright/test';
import { text } from '../../support/browser.js';
import { launchOptions } from '../../support/chromium.js';
import { addPapers } from '../../support/papers.js';
import { share } from '../../support/sharing.js';
import { deploy } from './deployment.js';
import { expect, installApp } from './phone.js';
import { changesSince, listOf, recordReplies } from './replies.js';

const FUEL_INR = 321;
const LATER_FUEL_INR = 654;
const RIDDEN_KM = 77;
const ALBUM = 'Before the upgrade';
const OLD_SCREENS = ['garage', 'trips', 'expenses', 'reminders', 'albums'];

const paiseIn = (expenses) => expenses.reduce((sum, { amountInr }) => sum + Math.round(amountInr * 100), 0);

async function figuresOf(owner) {
  const vehicles = await listOf(owner, '/vehicles');
  return {
    paise: paiseIn(await listOf(owner, '/expenses')),
    odometers: Object.fromEntries(vehicles.map(({ id, odometerKm }) => [id, odometerKm])),
  };
}

/** Leaves a fill, a reading, a photo and a trip in progress on the phone. Gives the check that they have arrived. */
async function leaveUnsentWork(phone, owner) {
  const before = await figuresOf(owner);
  const bike = (await listOf(owner, '/vehicles')).find(({ type }) => type === 'bike');
  await phone.cutOffApi();
  await phone.addFuel(FUEL_INR);
  await phone.setOdometer(bike, bike.odometerKm + RIDDEN_KM);
  await phone.addAlbumWithPhoto(ALBUM);
  await phone.startTrip();
  for (const metres of [40, 80]) await phone.driveTo(metres);
  expect(await figuresOf(owner)).toEqual(before);

  async function uploads() {
    const album = (await listOf(owner, '/albums')).find(({ name }) => name === ALBUM);
    return (await listOf(owner, '/photos')).filter(({ albumId, blobUrl }) => albumId === album?.id && blobUrl);
  }
  return async function expectArrived() {
    const odometers = { ...before.odometers, [bike.id]: bike.odometerKm + RIDDEN_KM };
    await expect.poll(() => figuresOf(owner)).toEqual({ paise: before.paise + FUEL_INR * 100, odometers });
    await expect.poll(uploads).toHaveLength(1);
    await owner.get((await uploads())[0].blobUrl).expect(200);
  };
}

/** Types, and values of old types, that release 1.0 has never met. Gives the old app's screens that show them. */
async function addNewRecords({ owner, staff }) {
  const today = indiaDay(new Date());
  const { id: vehicleId } = (await listOf(owner, '/vehicles')).find(({ type }) => type === 'car');
  for (const type of ['ownership', 'earning', 'fixedPayment']) await owner.add(type, { vehicleId });
  await owner.add('paymentChange', { repeatingCostId: (await owner.add('repeatingCost', { vehicleId })).id });
  await addPapers(owner, vehicleId);
  await owner.add('expense', { vehicleId, category: 'papers' });
  await owner.add('reminder', {
    vehicleId,
    type: 'otherPaper',
    title: 'Road tax',
    dueDate: today,
    dueOdometerKm: null,
  });
  await owner.add('maintenanceEvent', { vehicleId, type: 'clutch' });
  const { id: tripId } = await owner.add('trip', { vehicleId, tourId: (await owner.add('tour')).id });
  await owner.add('tripBill', { tripId });
  await owner.add('savedPlace', { tripId, lat: null, lng: null });
  const { id: sharedId } = await staff.add('vehicle', { model: 'e Vitara', fuelType: 'electric', odometerKm: 500 });
  await share(staff, sharedId, owner);
  for (const type of ['freeCharge', 'trip', 'expense']) await staff.add(type, { vehicleId: sharedId });
  return [`trips/${tripId}`, `vehicles/${vehicleId}?tab=maintenance`, `vehicles/${sharedId}`];
}

async function expectOnPhone(phone, owner, types) {
  const records = (await Promise.all(types.map((type) => listOf(owner, RECORD_TYPES[type].path)))).flat();
  const missing = (storage) => records.filter(({ id }) => !storage.includes(id));
  await expect.poll(() => phone.storage().then(missing)).toEqual([]);
}

const ORDERS = {
  async 'The old app syncs with the new server, and then updates'(phone, deployment, expectArrived) {
    const { owner } = deployment;
    await phone.reconnect();
    await expectArrived();

    const screens = await addNewRecords(deployment);
    const { paise, odometers } = await figuresOf(owner);
    await phone.open('sync');
    await expectOnPhone(phone, owner, ['vehicle', 'expense', 'savedPlace']);
    for (const screen of [...OLD_SCREENS, ...screens]) {
      await phone.open(screen);
      await phone.page.getByRole('button').first().waitFor();
      await expect(text(phone.page, "Couldn't open your garage"), screen).toHaveCount(0);
    }
    await phone.addFuel(LATER_FUEL_INR);
    const figures = { paise: paise + LATER_FUEL_INR * 100, odometers };
    await expect.poll(() => figuresOf(owner)).toEqual(figures);
    await phone.expectOldRelease();

    await phone.update();
    await expectOnPhone(phone, owner, Object.keys(RECORD_TYPES));
    expect(await figuresOf(owner)).toEqual(figures);
  },

  async 'The app updates with its work still unsent'(phone, deployment, expectArrived) {
    await phone.update();
    await phone.reconnect();
    await expectArrived();
  },
};

async function drill(oldCheckout, browser, bringAppUpToDate, atEnd) {
  const deployment = await deploy(oldCheckout, atEnd);
  const { owner } = deployment;
  const phone = await installApp(browser, deployment, atEnd);
  const expectArrived = await leaveUnsentWork(phone, owner);

  const replies = await recordReplies(deployment);
  await deployment.upgrade();
  // Stories are blank until the new server's job has cut them again.
  await expect.poll(() => changesSince(replies)).toEqual([]);
  await bringAppUpToDate(phone, deployment, expectArrived);

  const activeTrips = async () => (await listOf(owner, '/trips')).filter(({ status }) => status === 'active');
  await expect.poll(activeTrips).toHaveLength(1);
  const [{ id: tripId }] = await activeTrips();
  await phone.returnToTrip();
  for (const metres of [120, 160]) await phone.driveTo(metres);
  await phone.endTrip();
  const trip = async () => (await owner.get(`/trips/${tripId}`)).body;
  await expect.poll(trip).toMatchObject({ status: 'completed', distanceKm: expect.closeTo(0.16) });
  // Reloading first shows that a route's upload outlives the page.
  await phone.open('sync');
  await expect.poll(trip).toMatchObject({ storedPoints: (await trip()).pointCount });

  await expect(text(phone.page, 'All backed up')).toBeVisible();
  await expectOnPhone(phone, owner, Object.keys(RECORD_TYPES));
  for (const { id, odometerKm } of await listOf(owner, '/vehicles')) {
    await phone.open(`vehicles/${id}`);
    await expect(phone.page.getByTestId('spec-odometer')).toContainText(`${odometerKm.toLocaleString('en-IN')} km`);
  }
  expect(phone.errors).toEqual([]);
  return replies.length;
}

if (!process.argv[2])
  throw new Error('Give the path of a checkout of release 1.0, after `npm ci && npm run build` in it.');
for (const [name, order] of Object.entries(ORDERS).filter(([name]) => name.includes(process.argv[3] ?? ''))) {
  const browser = await chromium.launch(launchOptions);
  const endings = [() => browser.close()];
  try {
    const replyCount = await drill(path.resolve(process.argv[2]), browser, order, (ending) => endings.unshift(ending));
    console.log(`${name}: nothing was lost, and ${replyCount} replies were the same after the migration.`);
  } catch (error) {
    console.error(`${name}: failed.`, error.stack);
    process.exitCode = 1;
  }
  for (const end of endings) await end();
}
