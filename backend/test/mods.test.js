import { randomUUID } from 'node:crypto';
import { fitsVehicle, MAX_WISHLIST_ITEMS, MOD_SORTS } from '@pahiya/core/mods';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { addMod, modFields, STAFF } from '../../test/support/mods.js';
import { useServer } from '../../test/support/useServer.js';
import { writeMods } from '../src/services/mods/importMods.js';

const server = useServer();
let staff;
let owner;

beforeEach(async () => {
  await server.ctx.db.mod.deleteMany();
  [staff, owner] = [await server.signUp(STAFF), await server.signUp()];
});

const load = (mods) =>
  writeMods(
    server.ctx.db,
    mods.map((mod) => modFields({ description: '', sellerLinks: [], active: true, ...mod })),
    server.ctx,
  );

async function everyPage(query, cursor) {
  const { items, nextCursor } = (
    await owner
      .get('/mods')
      .query({ ...query, cursor })
      .expect(200)
  ).body;
  return nextCursor ? [...items, ...(await everyPage(query, nextCursor))] : items;
}

const namesFor = async (query) => (await everyPage(query)).map(({ name }) => name).sort();

describe('GET /mods', () => {
  test("fit goes by one's own vehicle or a described one, whatever the spelling", async () => {
    await addMod(staff, { name: 'Any car', fits: [{ vehicleType: 'car' }, { vehicleType: 'car', make: 'Maruti' }] });
    await addMod(staff, { name: 'For it', fits: [{ vehicleType: 'car', make: 'Maruti Suzuki', model: 'Wagon R' }] });
    await addMod(staff, {
      fits: [{ vehicleType: 'car', make: 'Maruti Suzuki', model: 'Swift' }, { vehicleType: 'bike' }],
    });
    const car = await owner.add('vehicle', { make: 'maruti', model: 'WagonR' });

    expect(await namesFor({ vehicleId: car.id })).toEqual(['Any car', 'For it']);
    expect(await namesFor({ vehicleType: 'car', make: 'MARUTI', model: 'wagon-r' })).toEqual(['Any car', 'For it']);
    await staff.get(`/mods?vehicleId=${car.id}`).expect(404);
  });

  test.each([
    [{ budgetMax: 899 }, 0],
    [{ budgetMax: 900 }, 1],
    [{ budgetMin: 1000, budgetMax: 1100 }, 1],
    [{ budgetMin: 2400, budgetMax: '' }, 1],
    [{ budgetMin: 2400.01 }, 0],
  ])('a budget of %o overlaps ₹900 to ₹2,400 in %i mod', async (budget, count) => {
    await addMod(staff, { priceMinInr: 900, priceMaxInr: 2400 });
    expect(await namesFor(budget)).toHaveLength(count);
  });

  test('a mod is the same in a list as on its own', async () => {
    const mod = await addMod(staff, { name: '6" "सीट" \\ pad', priceMinInr: 900.1, description: 'One\nTwo' });
    expect(await everyPage({ limit: 1 })).toEqual([(await owner.get(`/mods/${mod.id}`)).body]);
  });

  test('search needs every word, in the name, category or vehicles, and takes no wildcards', async () => {
    await addMod(staff, { name: 'LED fog lamp', category: 'lighting' });
    await addMod(staff, {
      name: 'Slip-on can',
      category: 'exhaust',
      fits: [{ vehicleType: 'car', make: 'Maruti', model: 'Wagon R' }],
    });
    for (const q of ['LAMPS fog', 'foglamp', 'bike lights']) expect(await namesFor({ q })).toEqual(['LED fog lamp']);
    for (const q of ['slip on', 'wagonr silencer', 'साइलेंसर']) expect(await namesFor({ q })).toEqual(['Slip-on can']);
    for (const q of ['fog can', 'f%p', 'f_g', "o'clock\u0000"]) expect(await namesFor({ q })).toEqual([]);
  });

  test('any mix of filters pages through exactly the mods that the rules pick, in order', async () => {
    const entries = [{}, { make: 'Honda' }, { make: 'Honda', model: 'City' }, { model: 'City' }, { make: 'Tata' }];
    const fits = fc.subarray([{ vehicleType: 'bike' }, ...entries.map((entry) => ({ vehicleType: 'car', ...entry }))], {
      minLength: 1,
      maxLength: 3,
    });
    const [category, price] = [fc.constantFrom('audio', 'wrap'), fc.constantFrom(100, 250.5, 400, 900)];
    const mod = fc.record({
      fits,
      category,
      priceMinInr: price,
      extra: price,
      active: fc.constantFrom(true, true, false),
    });
    const made = fc
      .sample(mod, 150)
      .map((one, index) => ({ ...one, name: `Part ${index}`, priceMaxInr: one.priceMinInr + one.extra }));
    await load(made.slice(0, 70));
    await load(made.slice(70));

    const vehicle = fc.constantFrom(
      { type: 'car', make: 'honda', model: 'city' },
      { type: 'bike', make: 'Honda', model: 'Dio' },
    );
    const filters = fc.record(
      { sort: fc.constantFrom(...MOD_SORTS), vehicle, category, budget: price, q: fc.constant('part') },
      { requiredKeys: ['sort'] },
    );
    const RANKS = {
      newest: (one) => -Date.parse(one.createdAt),
      priceLow: (one) => one.priceMinInr,
      priceHigh: (one) => -one.priceMaxInr,
    };

    async function check({ vehicle, budget, ...query }) {
      const { type: vehicleType, ...names } = vehicle ?? {};
      const found = await everyPage({ ...query, vehicleType, ...names, budgetMin: budget, budgetMax: budget });
      const expected = made
        .filter((one) => one.active && one.category === (query.category ?? one.category))
        .filter((one) => !vehicle || fitsVehicle(one, vehicle))
        .filter((one) => !budget || (one.priceMinInr <= budget && one.priceMaxInr >= budget));
      expect(found.map(({ name }) => name).sort()).toEqual(expected.map(({ name }) => name).sort());
      const ranks = found.map(RANKS[query.sort]);
      expect(ranks).toEqual(ranks.toSorted((a, b) => a - b));
    }
    await fc.assert(fc.asyncProperty(filters, check), { numRuns: 50 });
  });

  test.each([{}, { q: 'part' }])(
    'for an electric vehicle, engine parts come last on any page size, with %o',
    async (query) => {
      const parts = {
        Silencer: 'exhaust',
        Seat: 'seatCovers',
        Remap: 'performance',
        Brake: 'performance',
        Lamp: 'lighting',
      };
      await load(
        Object.entries(parts).map(([name, category], index) => ({
          name: `${name} part`,
          category,
          priceMinInr: 100 + index,
        })),
      );
      const scooter = await owner.add('vehicle', { type: 'bike', make: 'Ather', model: '450X', fuelType: 'electric' });
      const order = async (filters) =>
        (await everyPage({ ...query, ...filters, sort: 'priceLow' })).map(({ name }) => name.split(' ')[0]).join(' ');

      for (const limit of [1, 2, 3, 20])
        expect(await order({ vehicleId: scooter.id, limit })).toBe('Seat Brake Lamp Silencer Remap');
      expect(await order({ vehicleType: 'bike', fuelType: 'petrol' })).toBe('Silencer Seat Remap Brake Lamp');

      const sheet = 'Name,Category,Lowest price,Highest price,Needs engine\nRemap part,,,,no';
      await staff.post('/staff/mods/import?reason=Motor').type('text/csv').send(sheet).expect(200);
      expect(await order({ vehicleType: 'bike', fuelType: 'electric' })).toBe('Seat Remap Brake Lamp Silencer');
    },
  );

  test.each([
    'category=horns',
    'make=Tata',
    'budgetMin=9&budgetMax=1',
    'budgetMax=abc',
    'budgetMin=1e999',
    'limit=101',
    'cursor=x',
  ])('%s is refused', (query) => owner.get(`/mods?${query}`).expect(400));
});

describe('the wishlist', () => {
  const wishesOf = async (person) => (await person.get('/wishlist').expect(200)).body.items;

  test('is private, and safe to add to and take from twice', async () => {
    const [mod, car] = [await addMod(staff), await owner.add('vehicle')];
    await Promise.all([1, 2, 3].map(() => owner.put(`/wishlist/${mod.id}`, { vehicleId: car.id }).expect(204)));
    expect(await wishesOf(owner)).toMatchObject([{ vehicleId: car.id, mod }]);
    expect(await wishesOf(staff)).toEqual([]);

    await owner.delete(`/wishlist/${mod.id}`).expect(204);
    await owner.delete(`/wishlist/${mod.id}`).expect(204);
    expect(await wishesOf(owner)).toEqual([]);
    await owner.put(`/wishlist/${randomUUID()}`).expect(404);
  });

  test("keeps a wish whose vehicle is deleted, and never names another person's", async () => {
    const [mod, car] = [await addMod(staff), await owner.add('vehicle')];
    for (const person of [owner, staff]) await person.put(`/wishlist/${mod.id}`, { vehicleId: car.id }).expect(204);
    expect(await wishesOf(staff)).toMatchObject([{ vehicleId: null }]);
    await owner.delete(`/vehicles/${car.id}`).expect(204);
    expect(await wishesOf(owner)).toMatchObject([{ modId: mod.id, vehicleId: null }]);
  });

  test('holds one mod for two vehicles, and gives up either alone', async () => {
    const path = `/wishlist/${(await addMod(staff)).id}`;
    const car = await owner.add('vehicle');
    const bike = await owner.add('vehicle', { type: 'bike' });
    const vehicleIds = async () => (await wishesOf(owner)).map(({ vehicleId }) => vehicleId).sort();
    for (const vehicleId of [null, car.id, bike.id, null]) await owner.put(path, { vehicleId }).expect(204);
    expect(await vehicleIds()).toEqual([car.id, bike.id].sort());

    await owner.delete(`${path}?vehicleId=${car.id}`).expect(204);
    expect(await vehicleIds()).toEqual([bike.id]);
    await owner.put(path, { vehicleId: car.id });
    await owner.delete(`/vehicles/${bike.id}`).expect(204);
    expect(await vehicleIds()).toEqual([car.id]);
  });

  test('keeps a retired mod, without its links', async () => {
    const { id } = await addMod(staff, { sellerLinks: [{ seller: 'Shop', url: 'https://shop.example' }] });
    await owner.put(`/wishlist/${id}`).expect(204);
    await staff.put(`/staff/mods/${id}/listing`, { active: false, reason: 'No longer sold' }).expect(200);

    const retired = { active: false, sellerLinks: [] };
    expect(await wishesOf(owner)).toMatchObject([{ mod: retired }]);
    expect((await owner.get(`/mods/${id}`)).body).toMatchObject(retired);
    expect(await namesFor({ vehicleType: 'bike' })).toEqual([]);
  });

  test('stops at its limit, even when the last wishes arrive together', async () => {
    await load(Array.from({ length: MAX_WISHLIST_ITEMS + 3 }, () => ({})));
    const replies = await Promise.all((await everyPage({ limit: 100 })).map(({ id }) => owner.put(`/wishlist/${id}`)));
    expect(replies.filter(({ body }) => body.error?.code === 'wishlistFull')).toHaveLength(3);
  });
});
