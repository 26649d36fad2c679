import { addMod, STAFF } from '../support/mods.js';
import { DESK, giveReason, signInToConsole } from '../support/staffConsole.js';
import { answer, button, expect, field, signIn, tab, test, text } from './fixtures.js';

const BIKE = { type: 'bike', make: 'enfield', model: 'Classic 350' };
const EXHAUST = {
  name: 'Slip-on exhaust',
  category: 'exhaust',
  priceMinInr: 3500,
  priceMaxInr: 12_000,
  fits: [{ vehicleType: 'bike', make: 'Royal Enfield', model: 'Classic 350' }],
  sellerLinks: [{ seller: 'Moto Mart', url: 'https://moto.example/exhaust' }],
};

let staff;

test.beforeEach(async ({ server }) => {
  staff = await server.signUp(STAFF);
});

// A card is a button that reads as its name, its price range and a badge.
const expectCards = (page, ...names) =>
  expect(button(page, /^\w.* ₹[\d,]+ – ₹/)).toHaveText(names.map((name) => new RegExp(`^${name}₹`)));

async function pick(page, chip, option) {
  await button(page, chip).click();
  await answer(page, option);
}

test('Acceptance 9: Mod fit filter', async ({ page, server, owner }) => {
  await owner.add('vehicle');
  await owner.add('vehicle', BIKE);
  await addMod(staff, { name: 'Auto hood', fits: [{ vehicleType: 'autoRickshaw' }] });
  await addMod(staff, { name: 'Car stereo', fits: [{ vehicleType: 'car' }] });
  await addMod(staff, { name: 'Scooter guard', fits: [{ vehicleType: 'bike', make: 'Honda' }] });
  await addMod(staff, { name: 'Gel pad', fits: [{ vehicleType: 'car' }, { vehicleType: 'bike' }] });
  await addMod(staff, EXHAUST);

  await signIn(page, server, owner);
  await tab(page, 'Mods').click();
  await expectCards(page, 'Gel pad', 'Car stereo');
  await pick(page, 'Fits Swift', 'Any vehicle');
  await expectCards(page, 'Slip-on exhaust', 'Gel pad', 'Scooter guard', 'Car stereo', 'Auto hood');
  await pick(page, 'Any vehicle', /Classic 350/);
  await expectCards(page, 'Slip-on exhaust', 'Gel pad');
});

test('sort, budget, category and search narrow the list, and a reload keeps the filters', async ({
  page,
  server,
  owner,
}) => {
  await addMod(staff, { name: 'Mesh cover', priceMinInr: 250, priceMaxInr: 700 });
  await addMod(staff, { name: 'Leather cover', priceMinInr: 5001, priceMaxInr: 14_000 });
  await addMod(staff, EXHAUST);
  await signIn(page, server, owner, 'mods');

  await pick(page, 'Sort', 'Lowest price');
  await expectCards(page, 'Mesh cover', 'Slip-on exhaust', 'Leather cover');
  await pick(page, 'Budget', 'Up to ₹5,000');
  await expectCards(page, 'Mesh cover', 'Slip-on exhaust');
  await tab(page, 'Seat covers').click();
  await expectCards(page, 'Mesh cover');
  await page.reload();
  await expectCards(page, 'Mesh cover');

  await button(page, 'Search').click();
  await field(page, 'Search mods').fill('leather');
  await button(page, 'Show all mods').click();
  await expectCards(page, 'Mesh cover', 'Slip-on exhaust', 'Leather cover');
});

test('scrolling loads the rest of a long list', async ({ page, server, owner }) => {
  for (let number = 1; number <= 45; number += 1) await addMod(staff, { name: `Part ${number}` });
  await signIn(page, server, owner, 'mods');
  await button(page, /^Part 45 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^Part 1 /)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('an owner wishes for mods, opens a seller, and logs one with its expense', async ({
  page,
  context,
  server,
  owner,
}) => {
  const bike = await owner.add('vehicle', BIKE);
  await addMod(staff, { name: 'Gel pad' });
  const exhaust = await addMod(staff, EXHAUST);
  await context.route('https://moto.example/**', (route) => route.fulfill({ body: 'The seller' }));
  await signIn(page, server, owner, 'mods');

  await button(page, 'Add Gel pad to wishlist').click();
  await button(page, /^Slip-on exhaust/).click();
  await expect(text(page, 'Loud exhausts draw fines')).toBeVisible();
  await button(page, 'Add to wishlist').click();
  const [shop] = await Promise.all([context.waitForEvent('page'), button(page, 'Buy').click()]);
  await expect(shop).toHaveURL('https://moto.example/exhaust');
  await shop.close();

  await button(page, 'Back').click();
  await button(page, 'Wishlist').click();
  await expect(text(page, '₹4,400 – ₹14,400')).toBeVisible();
  await button(page, 'Take Gel pad off wishlist').click();
  await expect(text(page, 'Total for 1 mod')).toBeVisible();
  await text(page, 'Undo').click();
  await expect(text(page, 'Total for 2 mods')).toBeVisible();

  await button(page, /^Slip-on exhaust/).click();
  await button(page, 'Add to build log').click();
  await field(page, 'Cost').fill('8,500');
  await page.getByRole('switch', { name: 'Also log as expense' }).check();
  await button(page, 'Save entry').click();
  const itemsAt = (path) => expect.poll(async () => (await owner.get(path)).body.items);
  await itemsAt('/build-entries').toMatchObject([{ vehicleId: bike.id, modId: exhaust.id, part: 'Slip-on exhaust' }]);
  await itemsAt('/expenses').toMatchObject([{ category: 'mod', amountInr: 8500 }]);
});

test('with two cars, a card names the one that it fits, and the wishlist totals each', async ({
  page,
  server,
  owner,
}) => {
  await owner.add('vehicle');
  await owner.add('vehicle', { make: 'Tata', model: 'Nexon' });
  await addMod(staff, { name: 'Roof rails', fits: [{ vehicleType: 'car', make: 'Tata' }] });
  await addMod(staff, { ...EXHAUST, fits: [{ vehicleType: 'car' }] });
  await signIn(page, server, owner, 'mods?vehicleId=any');
  await expect(button(page, /^Roof rails/)).toContainText('Fits your Nexon');
  await button(page, 'Add Roof rails to wishlist').click();
  await button(page, 'Add Slip-on exhaust to wishlist').click();
  await button(page, 'Wishlist').click();
  for (const total of ['₹4,400 – ₹14,400', 'Swift₹3,500 – ₹12,000', 'Nexon₹900 – ₹2,400'])
    await expect(text(page, total)).toBeVisible();
});

test('a build entry links a mod that fits its vehicle, and is named after the last one picked', async ({
  page,
  server,
  owner,
}) => {
  await owner.add('vehicle', BIKE);
  const { id } = await addMod(staff, EXHAUST);
  await addMod(staff, { name: 'Gel pad' });
  await signIn(page, server, owner, 'mods?category=audio');
  await button(page, 'Log your own part').click();
  await button(page, 'Link a mod from the catalogue').click();
  await answer(page, /^Gel pad/);
  await button(page, 'Unlink this mod').click();
  await button(page, 'Link a mod from the catalogue').click();
  await field(page, 'Search mods').fill('silencer');
  await answer(page, /^Slip-on exhaust/);
  await button(page, 'Save entry').click();
  await expect
    .poll(async () => (await owner.get('/build-entries')).body.items)
    .toMatchObject([{ modId: id, title: EXHAUST.name, part: EXHAUST.name }]);
});

test('an empty catalogue grows from a build log, by way of the console', async ({
  page,
  server,
  owner,
  anotherPhone,
}) => {
  const car = await owner.add('vehicle', { isPublic: true });
  await owner.add('buildEntry', { vehicleId: car.id, title: 'cabin bulb', costInr: 250, notes: 'Much brighter' });
  await signIn(page, server, owner, 'mods');
  await button(page, /^cabin bulb/).click();
  await page.getByRole('radio', { name: 'Lighting' }).click();
  await field(page, 'Link to buy it').fill('http://shop.example/bulb');
  await button(page, 'Send suggestion').click();
  await expect(text(page, 'It must start with https://')).toBeVisible();
  await field(page, 'Link to buy it').fill('Look at this! https://shop.example/bulb');
  await button(page, 'Send suggestion').click();
  await expect(text(page, 'Waiting for our team')).toBeVisible();

  const desk = await anotherPhone(DESK);
  await signInToConsole(desk, server, staff, 'suggestions');
  await expect(field(desk, 'Link')).toHaveValue('https://shop.example/bulb');
  await field(desk, 'Name').fill('LED cabin bulb');
  await button(desk, 'Approve and list').click();
  await giveReason(desk, 'Approve', 'Checked');
  await expect(text(desk, 'No suggestions are waiting')).toBeVisible();

  await page.goto(`${server.url}/app/activity`);
  await text(page, /LED cabin bulb/).click();
  await expect(text(page, 'Much brighter')).toBeVisible();
  await expect(text(page, 'Check RTO rules')).toBeHidden();
  await button(page, 'Ask owners').click();
  await expect(field(page, 'Your post')).toHaveValue(/^LED cabin bulb: has anyone fitted this to their Swift/);
});

test('an electric car sees exhausts last, and one mod is wished for two cars', async ({ page, server, owner }) => {
  await owner.add('vehicle', { make: 'MG', model: 'Comet', fuelType: 'electric' });
  await owner.add('vehicle');
  const fits = [{ vehicleType: 'car' }];
  await addMod(staff, { name: 'Lowering springs', category: 'suspension', fits });
  await addMod(staff, { ...EXHAUST, fits });
  await signIn(page, server, owner, 'mods');
  await expectCards(page, 'Lowering springs', 'Slip-on exhaust');
  await expect(button(page, /^Slip-on exhaust/)).toContainText('Not for electric');

  await button(page, /^Lowering springs/).click();
  await expect(text(page, 'Check RTO rules')).toBeVisible();
  for (const name of ['Comet', 'Swift']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Back').click();
  await button(page, 'Wishlist').click();
  await expect(text(page, '₹1,800 – ₹4,800')).toBeVisible();
  await button(page, 'Take Lowering springs off wishlist').first().click();
  await expect(text(page, 'Total for 1 mod')).toBeVisible();
});

test('Mods says when it is offline, and loads by itself when the connection returns', async ({
  page,
  context,
  server,
  owner,
}) => {
  await addMod(staff, EXHAUST);
  await signIn(page, server, owner);
  await tab(page, 'Mods').waitFor();
  await context.setOffline(true);
  await tab(page, 'Mods').click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();

  await context.setOffline(false);
  await expectCards(page, 'Slip-on exhaust');
  await context.setOffline(true);
  await expect(text(page, 'This is what you last loaded')).toBeVisible();
});
