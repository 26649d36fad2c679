import { addDays, localDay } from '@pahiya/core/dates';
import { screen, waitFor } from '@testing-library/react-native';
import { press, record, renderApp, type } from './support/renderApp';

const daysAgo = (days) => addDays(localDay(Date.now()), -days);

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
  await press('Add charge');
  await screen.findByText(/Type it once/);
  await saveAmount('100');

  await press('Add charge');
  expect(screen.queryByText(/Type it once/)).toBeNull();
  await press(/No price or quantity/);
  await type('Price per kWh', '8');
  await saveAmount('200');

  await press('Add charge');
  await screen.findByText(/₹8.00 per kWh · Your price/);
  await saveAmount('400');
  expect((await stored('expense')).map(({ quantity }) => quantity)).toEqual([null, 25, 50]);
});

test('a price typed on another phone is offered, and an unlikely one is questioned before it is saved', async () => {
  const auto = record('vehicle', { fuelType: 'cng' });
  const earlier = { category: 'fuel', amountInr: 190, pricePerUnit: 95, quantity: 2, date: '2025-03-01' };
  const { stored } = await renderApp({ records: [auto, record('expense', { vehicleId: auto.id, ...earlier })] });
  await press('Add fuel');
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
  await press('Add fuel');
  await press('Filled the tank', 'switch');
  await saveAmount('400');

  await press('Add fuel');
  await press('Petrol', 'tab');
  await saveAmount('150');

  await press('Add fuel');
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

test('any two of rupees, quantity and rate give the third, and three that disagree are refused', async () => {
  const { stored } = await renderApp({ records: [record('vehicle', { fuelType: 'electric' })] });
  await press('Add charge');
  await type('Quantity', '28');
  await type('Price per kWh', '8');
  await type('Amount', '2240');
  await press('Save ₹2,240');
  await screen.findByText(/28 kWh at ₹8.00 comes to ₹224/);
  await type('Amount', '');
  await press('Save ₹224');
  await screen.findByTestId('month-spend');
  expect(await stored('expense')).toMatchObject([{ amountInr: 224, quantity: 28, chargePlace: 'home' }]);
});

test('home and public charging keep their own rates, and a free charge is listed but is no expense', async () => {
  const car = record('vehicle', { fuelType: 'electric' });
  const atHome = { category: 'fuel', chargePlace: 'home', amountInr: 80, quantity: 10, date: '2025-03-01' };
  const { stored } = await renderApp({ records: [car, record('expense', { vehicleId: car.id, ...atHome })] });
  await press('Add charge');
  await press('Public', 'tab');
  await type('Price per kWh', '25');
  await saveAmount('500');
  await press('Add charge');
  await saveAmount('240');
  await press('Add charge');
  await press('Free', 'tab');
  await type('Quantity', '10');
  await press('Save');

  expect(await screen.findByTestId('month-spend')).toHaveTextContent(/₹740/);
  await press('Expenses', 'tab');
  expect(await screen.findByTestId('charge-split')).toHaveTextContent(/Home30 kWh₹240Public20 kWh₹500Free10 kWh₹0/);
  expect(screen.getByTestId('total-fuel')).toHaveTextContent('Charging₹740');

  await press(/Free charge, 10 kWh/);
  await press('Home', 'tab');
  await press('Save ₹80');
  expect(await screen.findByTestId('charge-split')).toHaveTextContent(/Home40 kWh₹320Public20 kWh₹500$/);
  expect(await stored('freeCharge')).toEqual([]);
});

test("a fill dated long ago asks for its price, and does not take today's", async () => {
  const path = 'fuel-form?date=2025-03-01&amountInr=900';
  const { stored } = await renderApp({ records: [record('vehicle')], replies: pricesOf({ petrol: 120 }), path });
  await screen.findByText(/We don't know the price on that day/);
  await press('Save ₹900');
  await waitFor(async () => expect(await stored('expense')).toMatchObject([{ amountInr: 900, quantity: null }]));
});

test('a top-up with the full-tank switch left on is asked about', async () => {
  const bike = record('vehicle', { type: 'bike' });
  const full = { category: 'fuel', amountInr: 1110, quantity: 10, odometerKm: 1000, fullTank: true, date: daysAgo(9) };
  const { stored } = await renderApp({
    records: [bike, record('expense', { vehicleId: bike.id, ...full })],
    replies: pricesOf({ petrol: 111 }),
  });
  await press('Add fuel');
  await type('Odometer', '1230');
  await press('₹100');
  await press('Save ₹100');
  await screen.findByText('0.9 L is very little for 230 km.');
  await press('No, it was a top-up');
  await screen.findByText('₹100 logged');
  expect(await stored('expense')).toMatchObject([{ fullTank: true }, { amountInr: 100, fullTank: false }]);
});

test('a price of ₹500 a litre on a trip is questioned, and gives no fill its litres even if it is saved', async () => {
  const car = record('vehicle', { mileageKmpl: 20 });
  const trip = record('trip', { vehicleId: car.id });
  const replies = pricesOf({ petrol: 100 });
  const { stored } = await renderApp({ records: [car, trip], replies, path: `trips/${trip.id}/summary` });
  await type('Fuel price', '500');
  await press('Done');
  await screen.findByText('₹500.00 per L?');
  await press('Correct it');
  await screen.findByText('Check this price.');
  await press('Done');
  await press('Save anyway');
  await press('Garage', 'tab');
  await press('Add fuel');
  await saveAmount('900');
  expect(await stored('expense')).toMatchObject([{ quantity: 9 }]);
});

test("an expense that matches a service is offered as that service's bill", async () => {
  const car = record('vehicle');
  const service = record('maintenanceEvent', { vehicleId: car.id, costInr: 1200 });
  const { stored } = await renderApp({ records: [car, service], path: 'expense-form' });
  await type('Amount', '1200');
  await press('Save ₹1,200');
  await screen.findByText(/You already logged "Oil change"/);
  await press(/^Yes, one bill/);
  await screen.findByText('₹1,200 logged');
  expect(await stored('expense')).toMatchObject([{ category: 'service', maintenanceId: service.id }]);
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
  expect(await screen.findByTestId('mileage-card')).toHaveTextContent(/40 km\/LEstimate.*Estimated cost per km₹2.50/);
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
