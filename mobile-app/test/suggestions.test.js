// What the forms work out or question, so that the owner need not.
import { addDays, localDay } from '@pahiya/core/dates';
import { act, screen } from '@testing-library/react-native';
import { press, record, renderApp, type, USER } from './support/renderApp';

const daysAgo = (days) => addDays(localDay(new Date()), -days);

test.each([
  ['honda', 'activa', { type: 'bike', fuelType: 'petrol' }],
  ['tvs', 'iqube', { type: 'bike', fuelType: 'electric' }],
  ['Home', 'Made', { type: 'car', fuelType: 'petrol' }],
])('a typed %s %s is saved as %j', async (make, model, expected) => {
  const { stored } = await renderApp({ path: 'vehicle-form' });
  await type('Model', model);
  await type('Make', make);
  await press('Save vehicle');
  await screen.findByText('Default vehicle');
  expect(await stored('vehicle')).toMatchObject([expected]);
});

test.each(['fuel-form', 'service-form', 'odometer/:id'])('%s questions 96,000 km after 9,400', async (path) => {
  const car = record('vehicle', { odometerKm: 9400 });
  await renderApp({ records: [car], path: path.replace(':id', car.id) });
  await type('Odometer', '96000');
  await screen.findByText('Is 96,000 km right?');
  await type('Odometer', '9600');
  expect(screen.queryByText(/km right/)).toBeNull();
});

test('a trip is offered the mileage that part-fills show', async () => {
  const scooter = record('vehicle', { type: 'bike' });
  const fill = { vehicleId: scooter.id, category: 'fuel', amountInr: 200, quantity: 2 };
  const fills = [9300, 9200, 9100, 9000].map((odometerKm, days) =>
    record('expense', { ...fill, odometerKm, date: daysAgo(days) }),
  );
  await renderApp({ records: [scooter, ...fills], path: 'manual-trip' });
  await type('Distance', '20');
  await type('Fuel price', '100');
  await press('Use your real mileage, 50 km/L');
  await press('Save trip');
  expect(await screen.findByTestId('trip-cost')).toHaveTextContent(/₹40$/);
});

test('a snoozed paper still says that it has expired', async () => {
  const car = record('vehicle');
  const puc = { vehicleId: car.id, type: 'puc', dueOdometerKm: null, dueDate: daysAgo(3), snoozedUntil: daysAgo(-3) };
  await renderApp({ records: [car, record('reminder', puc)], path: 'papers' });
  expect(await screen.findByText(/expired .* · back on/)).toBeOnTheScreen();
});

test('a state shows in Hindi and is saved under its listed name', async () => {
  const replies = { 'PATCH /me': jest.fn(() => USER) };
  const { services } = await renderApp({ path: 'settings/city', replies });
  await act(() => services.preferences.choose({ language: 'hi' }));
  await type('शहर या कस्बा', 'वाराणसी');
  expect(screen.getByLabelText('राज्य')).toHaveDisplayValue('उत्तर प्रदेश');
  await press('सेव करें');
  expect(JSON.parse(replies['PATCH /me'].mock.lastCall[0].data).state).toBe('Uttar Pradesh');
});
