import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { tourOf } from '../../test/support/tour';
import { SCREENS, TABS } from '../src/navigation/areas';
import { componentOf } from '../src/navigation/lazyScreens';
import { record, renderApp, USER } from './support/renderApp';

const vehicle = record('vehicle', { odometerKm: 9600, mileageKmpl: 18, plate: 'MH12AB1234' });
const own = (type, set) => record(type, { vehicleId: vehicle.id, ...set });
const tripsTour = record('tour');
const trip = own('trip', { tourId: tripsTour.id });
const album = own('album');
const records = [
  vehicle,
  tripsTour,
  trip,
  album,
  record('savedPlace', { tripId: trip.id }),
  record('photo', { albumId: album.id }),
  own('reminder', { type: 'insurance', dueDate: '2027-11-03', dueOdometerKm: null }),
  ...['reading', 'expense', 'maintenanceEvent', 'buildEntry', 'repeatingCost'].map((type) => own(type)),
];
const tour = tourOf({
  ...Object.fromEntries(records.map(({ type, id }) => [type, id])),
  user: USER.id,
  mod: randomUUID(),
  post: randomUUID(),
  linkedPost: randomUUID(),
  community: randomUUID(),
});
const routes = Object.fromEntries([...TABS, ...SCREENS].map((route) => [route.name, route]));

test('the tour has every screen', () => {
  expect(Object.keys(routes).filter((name) => !(name in tour))).toEqual([]);
});

test.each(Object.entries(tour))('%s mounts with no network', async (name, path) => {
  await renderApp({ records, path });
  await act(async () => {});
  expect(screen.UNSAFE_getAllByType(componentOf(routes[name.split(' ')[0]]))).toHaveLength(1);
});
