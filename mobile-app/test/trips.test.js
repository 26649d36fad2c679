import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { drive, moved, ORIGIN } from '../../test/support/tracks';
import { deliver, gps } from './standIns/gps';
import { otherApps } from './standIns/otherApps';
import { press, record, renderApp, type } from './support/renderApp';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { extra: { hasMapKey: {} } } } };
});

const openTripStart = (services) =>
  renderApp({ path: 'trip-start', records: [record('vehicle', { fuelType: 'electric', mileageKmpl: 8 })], services });

async function driveFourKm(services) {
  const app = await openTripStart(services);
  await type('Electricity price', '10');
  await press('Start trip');
  await screen.findByText('Finding your position…');
  const road = drive({ km: 4, from: { ...ORIGIN, ts: Date.now() } });
  await act(() => deliver(road));
  return { ...app, end: road.at(-1) };
}

test('location is explained, then asked for; each kind of refusal offers settings and manual entry', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { stored } = await openTripStart();
  await screen.findByText("We'll ask for your location");
  if (Platform.OS === 'android') await screen.findByText('Before your first trip');
  expect(gps.prompts).toBe(0);

  for (const [phone, words] of [
    [{ isOn: false }, "Your phone's location is off"],
    [{ isOn: true, answer: 'approximate' }, 'Location is only approximate'],
    [{ answer: 'denied' }, "Location isn't allowed"],
  ]) {
    Object.assign(gps, { permission: 'undetermined', ...phone });
    await press('Start trip');
    await screen.findByText(words);
  }
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

  await press('Enter a trip manually');
  await type('Distance', '12.5');
  await press('Save trip');
  await screen.findByText('1.56 kWh');
  expect(await stored('trip')).toMatchObject([{ isManual: true, distanceKm: 12.5 }]);
});

test('a killed app restarts its updates, shows the gap, and on Android offers the battery settings', async () => {
  const { services, end } = await driveFourKm();
  screen.unmount();
  Location.startLocationUpdatesAsync.mockClear();

  const { stored } = await renderApp({ services: { storage: services.storage } });
  await press('Open the trip in progress');
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1));
  await act(() => deliver(drive({ km: 4, from: moved(end, { seconds: 9 * 3600 }) })));
  await screen.findByText(/^No GPS for 9 h 00/);
  expect(screen.getByLabelText("The trip's route")).toHaveProp('role', 'img');
  if (Platform.OS === 'android') {
    await press('Battery settings');
    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
  } else expect(screen.queryByText('Battery settings')).toBeNull();

  await press('Stop');
  await press('End trip');
  await screen.findByText('Trip saved');
  expect(screen.getByText('₹10')).toBeOnTheScreen();
  expect(await stored('trip')).toMatchObject([
    { distanceKm: 8, movingSeconds: expect.closeTo(800, -1), pointCount: 802 },
  ]);

  await press('Done');
  fireEvent.press(await screen.findByTestId('trip-card'));
  fireEvent(await screen.findByLabelText('Position along the route'), 'valueChange', 0.25);
  expect(screen.getByTestId('replay-place')).toHaveTextContent(/^2 km/);
});

test("Trip Live uses Google's map with a key and a signal, and the drawing without", async () => {
  const config = jest.replaceProperty(Constants.expoConfig.extra, 'hasMapKey', { [Platform.OS]: true });
  const listeners = [];
  await driveFourKm({ network: { watch: (listener) => (listeners.push(listener), listener(true), () => {}) } });
  expect(screen.getByLabelText("The trip's route")).toHaveProp('provider', 'google');
  await act(async () => listeners.forEach((listener) => listener(false)));
  expect(screen.getByLabelText("The trip's route")).toHaveProp('role', 'img');
  config.restore();
});

test('Trip Live says when fixes stop, and a place saved during a pause is where the phone is now', async () => {
  const { services, stored, end } = await driveFourKm();
  await act(async () => services.recorder.state.setState({ heardAt: Date.now() - 60_000 }));
  await screen.findByText('No GPS signal');

  await press('Pause');
  // The second half of a double tap.
  await press('Resume');
  await screen.findByRole('button', { name: 'Resume', disabled: false });
  const viewpoint = moved(end, { north: 700 });
  await press('Save place');
  await press('Scenic', 'radio');
  await type('Name', 'Sunset point');
  await press('Save');
  await screen.findByText(/^We don't know where you are yet/);
  gps.position = viewpoint;
  await press('Save');
  await waitFor(async () =>
    expect(await stored('savedPlace')).toMatchObject([{ category: 'scenic', lat: viewpoint.lat }]),
  );
});

test.each([
  ['as it was added', 200, 40],
  ['that the owner changed', 150, 150],
])('a trip moved to another vehicle takes its estimate along, with an amount %s', async (_, amountInr, expected) => {
  const [car, scooter] = [record('vehicle'), record('vehicle', { make: 'Honda', model: 'Activa', mileageKmpl: 50 })];
  const figures = { distanceKm: 20, mileageKmpl: 10, fuelPricePerUnit: 100, isManual: false };
  const trip = record('trip', { vehicleId: car.id, ...figures });
  const ofTrip = { vehicleId: car.id, tripId: trip.id, category: 'fuel', fuelType: 'petrol' };
  const records = [car, scooter, trip, record('expense', { ...ofTrip, isEstimate: true, amountInr })];
  const { stored } = await renderApp({ records, path: `trips/${trip.id}/edit` });
  await press(/Swift/);
  await press('Honda Activa');
  expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('50');
  await press('Save trip');
  await press(/^Yes, make it/);

  await waitFor(async () => expect(await stored('trip')).toMatchObject([{ vehicleId: scooter.id, mileageKmpl: 50 }]));
  expect(await stored('expense')).toMatchObject([{ vehicleId: scooter.id, amountInr: expected }]);
});

test('fitting a gas kit asks for a new mileage, and leaves an old trip in litres', async () => {
  const car = record('vehicle', { mileageKmpl: 20 });
  const trip = record('trip', { vehicleId: car.id, distanceKm: 100, mileageKmpl: 20, fuelType: 'petrol' });
  const listen = jest.spyOn(Linking, 'addEventListener');
  const { stored } = await renderApp({ records: [car, trip], path: `vehicle-form?id=${car.id}` });
  await press('CNG', 'radio');
  await press('Save vehicle');
  await waitFor(async () => expect(await stored('vehicle')).toMatchObject([{ fuelType: 'cng', mileageKmpl: null }]));
  await act(async () => listen.mock.lastCall[1]({ url: `pahiya://app/trips/${trip.id}` }));
  expect(await screen.findByTestId('trip-fuel')).toHaveTextContent('Fuel5 L');
});

test('a trip found stopped hours later says so, and ends where it stopped, with its pin', async () => {
  const { services, end } = await driveFourKm();
  await press('Drop a pin');
  await screen.findByRole('button', { name: 'Drop a pin', disabled: false });
  screen.unmount();
  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 9 * 3_600_000);

  const { stored } = await renderApp({ path: 'trip-live', services: { storage: services.storage } });
  await screen.findByText(/^Recording stopped at/);
  await act(() => deliver(drive({ km: 3, from: moved(end, { seconds: 9 * 3600 }) })));
  await press('End the trip there');
  await screen.findByText('Trip saved');
  clock.mockRestore();
  expect(await stored('trip')).toMatchObject([{ distanceKm: 4, endedAt: new Date(end.ts).toISOString() }]);
  expect(await stored('savedPlace')).toMatchObject([{ lat: expect.closeTo(end.lat, 5) }]);
});

test('a typed trip takes its ends, its time and a named place with its bill', async () => {
  const { stored } = await renderApp({ path: 'manual-trip', records: [record('vehicle')] });
  await type('Distance', '65');
  await press('From, to and time taken');
  for (const [label, text] of Object.entries({ From: 'Pune', To: 'Wai', Hours: '1', Minutes: '40' }))
    await type(label, text);
  await press('Save trip');
  await press('Add a place');
  await type('Name', 'Misal stall');
  await type('Bill, if you paid here', '180');
  await press('Save place');
  await waitFor(async () => expect(await stored('tripBill')).toMatchObject([{ category: 'food', amountInr: 180 }]));
  expect(await stored('savedPlace')).toMatchObject([{ name: 'Misal stall', lat: null }]);
  expect(await stored('trip')).toMatchObject([{ origin: 'Pune', destination: 'Wai', movingSeconds: 6000 }]);
});

test('a photo that is chosen as a GPX file is refused in plain words, and a byte order mark does no harm', async () => {
  await renderApp({ path: 'import-trip', records: [record('vehicle')] });
  otherApps.chosen = { name: 'ghat.jpg', content: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9) };
  await press('Choose a GPX file');
  await screen.findByText(/That isn't a GPX file/);

  const track = '<trk><trkseg><trkpt lat="18.5" lon="73.8"/><trkpt lat="18.51" lon="73.8"/></trkseg></trk>';
  otherApps.chosen = { name: 'ghat.gpx', content: `\uFEFF<?xml version="1.0"?><gpx>${track}</gpx>` };
  await press(/^Choose/);
  expect(await screen.findByText('This file has no times')).toBeOnTheScreen();
});
