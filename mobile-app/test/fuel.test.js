import { localDay } from '@pahiya/core/dates';
import { screen, waitFor } from '@testing-library/react-native';
import { press, record, renderApp, type } from './support/renderApp';

const pricesOf = (prices) => ({
  'GET /fuel-prices': () => ({
    items: Object.entries(prices).map(([fuelType, pricePerUnit]) => ({
      state: 'Maharashtra',
      city: 'Pune',
      fuelType,
      pricePerUnit,
      fetchedAt: new Date().toISOString(),
    })),
  }),
});

async function saveAmount(amount) {
  await type('Amount', amount);
  await press(`Save ₹${amount}`);
  await screen.findByTestId('month-spend');
}

test('with no price a charge still saves, the price is asked for once, and an answer is remembered', async () => {
  const { stored } = await renderApp({ records: [record('vehicle', { fuelType: 'electric' })] });
  await press('Charge');
  await screen.findByText(/Type it once/);
  await saveAmount('100');

  await press('Charge');
  expect(screen.queryByText(/Type it once/)).toBeNull();
  await press(/No price or quantity/);
  await type('Price per kWh', '8');
  await saveAmount('200');

  await press('Charge');
  await screen.findByText(/₹8.00 per kWh · Your price/);
  await saveAmount('400');
  expect((await stored('expense')).map(({ quantity }) => quantity)).toEqual([null, 25, 50]);
});

test('a price typed on another phone is offered, and an unlikely one is questioned before it is saved', async () => {
  const auto = record('vehicle', { fuelType: 'cng' });
  const earlier = { category: 'fuel', amountInr: 190, pricePerUnit: 95, quantity: 2, date: '2025-03-01' };
  const { stored } = await renderApp({ records: [auto, record('expense', { vehicleId: auto.id, ...earlier })] });
  await press('Fuel');
  await press(/₹95.00 per kg · Your price, as of 1 Mar 2025/);
  await type('Price per kg', '9.6');
  await type('Amount', '288');
  await press('Save ₹288');
  await screen.findByText('₹9.60 per kg?');
  await press('Correct it');
  await type('Price per kg', '96');
  await saveAmount('288');
  expect((await stored('expense')).map(({ quantity }) => quantity)).toEqual([2, 3]);
});

test('each fuel has its own price, and "Filled the tank" is remembered for each vehicle', async () => {
  const auto = record('vehicle', { model: 'RE', fuelType: 'cng', isDefault: true });
  const { stored } = await renderApp({
    records: [auto, record('vehicle')],
    replies: pricesOf({ cng: 80, petrol: 100 }),
  });
  await press('Fuel');
  await press('Filled the tank', 'switch');
  await saveAmount('400');

  await press('Fuel');
  await press('Petrol', 'tab');
  await saveAmount('150');

  await press('Fuel');
  expect(await screen.findByRole('switch', { name: 'Filled the tank' })).toBeChecked();
  await press('Vehicle: RE');
  await press(/Swift/);
  expect(screen.getByRole('switch', { name: 'Filled the tank' })).not.toBeChecked();
  expect(await stored('expense')).toMatchObject([
    { fuelType: 'cng', quantity: 5, fullTank: true },
    { fuelType: 'petrol', quantity: 1.5, fullTank: false },
  ]);
});

test.each([
  ['came from a price', { pricePerUnit: 100, quantity: 5 }, 6],
  ['was typed', { quantity: 5.2 }, 5.2],
  ['is not known', {}, null],
])("an old fill whose quantity %s is never priced at today's rate", async (_, pricing, quantity) => {
  const car = record('vehicle');
  const fill = record('expense', {
    vehicleId: car.id,
    category: 'fuel',
    amountInr: 500,
    date: '2025-03-01',
    ...pricing,
  });
  const replies = pricesOf({ petrol: 120 });
  const { stored } = await renderApp({ records: [car, fill], replies, path: `expense-form?id=${fill.id}` });
  await saveAmount('600');
  expect(await stored('expense')).toMatchObject([{ amountInr: 600, quantity, date: '2025-03-01' }]);
});

test('a fill can leave an estimate in place, and cancelling the question saves nothing', async () => {
  const car = record('vehicle');
  const today = localDay(Date.now());
  const estimate = record('expense', { vehicleId: car.id, category: 'fuel', isEstimate: true, date: today });
  const { stored } = await renderApp({ records: [car, estimate], path: 'fuel-form' });
  await press('₹500');
  await press('Save ₹500');
  await press('Cancel');
  expect(await stored('expense')).toHaveLength(1);
  await press('Save ₹500');
  await press(/Keep both/);
  expect(await screen.findByTestId('month-spend')).toHaveTextContent(/₹600/);
  await press('Expenses', 'tab');
  expect(await screen.findByTestId('total-fuel')).toHaveTextContent(/₹600/);
});

test('an owner who never fills up sees an estimate, marked as one', async () => {
  const bike = record('vehicle', { type: 'bike' });
  const fills = [1, 2, 3, 4, 5].map((day) =>
    record('expense', {
      vehicleId: bike.id,
      category: 'fuel',
      amountInr: 500,
      quantity: 5,
      odometerKm: 800 + day * 200,
      date: `2026-05-0${day}`,
    }),
  );
  await renderApp({ records: [bike, ...fills], path: `vehicles/${bike.id}` });
  expect(await screen.findByTestId('mileage-card')).toHaveTextContent(/40 km\/LEstimate.*Cost per km₹2.50/);
});

test('a fill that becomes a toll still shows its reading, which can be cleared', async () => {
  const car = record('vehicle');
  const fill = record('expense', { vehicleId: car.id, category: 'fuel', date: '2026-05-01', odometerKm: 54_100 });
  const { stored } = await renderApp({ records: [car, fill], path: `expense-form?id=${fill.id}` });
  await press(/^Note/);
  await press('Toll', 'radio');
  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('54100');
  await type('Odometer', '');
  await press(/^Save/);
  await press(/^Yes, make it/);
  await waitFor(async () => expect(await stored('expense')).toMatchObject([{ category: 'toll', odometerKm: null }]));
});

test("a service's bill stays with its vehicle, whose reminders and odometer rest on that service", async () => {
  const car = record('vehicle');
  const service = record('maintenanceEvent', { vehicleId: car.id, costInr: 100 });
  const bill = record('expense', { vehicleId: car.id, category: 'service', maintenanceId: service.id });
  await renderApp({
    records: [car, record('vehicle', { model: 'Alto' }), service, bill],
    path: `expense-form?id=${bill.id}`,
  });
  expect(await screen.findByText('Swift')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Swift/ })).toBeNull();
});
