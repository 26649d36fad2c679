import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, record, renderApp, type } from './support/renderApp';

const MOD = {
  id: '0d7e7a52-6c1f-4d0b-8f57-0d4a3c1b2e11',
  name: 'Slip-on exhaust',
  category: 'exhaust',
  description: '',
  priceMinInr: 3500,
  priceMaxInr: 120_000,
  fits: [{ vehicleType: 'bike', make: 'Royal Enfield', model: 'Classic 350' }],
  imageUrls: ['/mod-images/first', '/mod-images/second'],
  sellerLinks: [
    { seller: 'Moto Mart', url: 'https://moto.example/exhaust' },
    { seller: 'Old Shop', url: 'http://old.example' },
  ],
  active: true,
};

const page = (...items) => ({ items, nextCursor: null });

const open = (path, replies) =>
  renderApp({
    path,
    records: [record('vehicle', { type: 'bike', make: 'enfield', model: 'classic350' })],
    replies: {
      'GET /mods': () => page(MOD),
      [`GET /mods/${MOD.id}`]: () => MOD,
      'GET /wishlist': () => page(),
      ...replies,
    },
  });

test('Mods filters by a vehicle that has not synced, and by a budget as it is typed', async () => {
  const list = jest.fn(() => page(MOD));
  await open('mods', { 'GET /mods': list });
  expect(await screen.findByText('₹3,500 – ₹1,20,000')).toBeOnTheScreen();

  await press('Budget');
  await type('From', '6,000');
  await type('Up to', 'Rs. 5,000/-');
  await press('Show mods');
  expect(await screen.findByText("This can't be below the first amount.")).toBeOnTheScreen();
  await type('From', '0');
  await press('Show mods');
  await waitFor(() =>
    expect(list.mock.lastCall[0].params).toEqual({
      vehicleType: 'bike',
      make: 'enfield',
      model: 'classic350',
      budgetMax: 5000,
      cursor: null,
    }),
  );
});

test('Mod Detail shows the fit and the caution, and opens only https links', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open(`mods/${MOD.id}`);
  expect(await screen.findByText('Fits your classic350')).toBeOnTheScreen();
  expect(screen.getByText(/Loud exhausts draw fines/)).toBeOnTheScreen();
  await press('Image 2', 'tab');
  expect(screen.getByRole('tab', { name: 'Image 2' })).toBeSelected();

  await press('Buy from Old Shop');
  await press('Buy from Moto Mart');
  expect(openURL.mock.calls).toEqual([['https://moto.example/exhaust']]);
});

test('a wish shows at once, and is taken back with its reason if the server refuses', async () => {
  let answer;
  await open(`mods/${MOD.id}`, { [`PUT /wishlist/${MOD.id}`]: () => new Promise((resolve) => (answer = resolve)) });
  await press('Add to wishlist');
  await screen.findByLabelText('Take off wishlist');

  answer({ status: 409, error: { code: 'wishlistFull' } });
  expect(await screen.findByLabelText('Add to wishlist')).toBeOnTheScreen();
  expect(await screen.findByText(/Your wishlist is full/)).toBeOnTheScreen();
});

test.each(['mods', `mods/${MOD.id}`, 'wishlist'])('%s says so when there is no connection', async (path) => {
  await renderApp({ path });
  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});
