import { fitText } from '@pahiya/core/mods';
import { beforeEach, expect, test } from 'vitest';
import { importFile } from '../../test/support/imports.js';
import { STAFF } from '../../test/support/mods.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
const HEADER = 'Name,Category,Lowest price,Highest price,Fits,Sellers,Description\n';
let staff;

beforeEach(async () => {
  await server.ctx.db.mod.deleteMany();
  staff = await server.signUp(STAFF);
});

async function send(what, csv, answers) {
  const query = new URLSearchParams({ reason: 'A new list', ...answers });
  return (await staff.post(`/staff/${what}/import?${query}`).type('text/csv').send(String(csv))).body;
}
const fitsIn = ({ rows }) => Object.fromEntries(rows.map(({ name, fits }) => [name, fits.map(fitText).join('; ')]));

test('types are no makes, and a misspelt make is asked about', async () => {
  const first = await send('mods', importFile('staff-mods.csv'));
  expect(fitsIn(first)).toMatchObject({ 'Phone holder': 'Car; Bike', Grip: 'Bike' });
  expect(first.errors).toMatchObject([
    { line: 5, question: { make: 'Royal Enfeild', suggestion: 'Royal Enfield' } },
    { line: 7 },
  ]);

  const makes = JSON.stringify({ 'Royal Enfeild': 'Royal Enfield' });
  expect(fitsIn(await send('mods', importFile('staff-mods.csv'), { makes })).Visor).toBe(
    'Bike / Royal Enfield / Classic 350',
  );
});

test('a new make is asked about once', async () => {
  const row = (name) => `${HEADER}${name},Lighting,900,,Bike / Newco,,`;
  expect((await send('mods', row('Lamp'), { makes: '{}' })).error.code).toBe('invalid');
  await send('mods', row('Lamp'), { makes: '{"Newco":"Newco"}' });
  expect(fitsIn(await send('mods', row('Bulb'), { makes: '{}' }))).toEqual({ Bulb: 'Bike / Newco' });
});

test('a script that answers no questions can still add a new make', async () => {
  expect(fitsIn(await send('mods', `${HEADER}Lamp,Lighting,900,,Bike / Newco,,`))).toEqual({ Lamp: 'Bike / Newco' });
});

test('columns of makes, models and sellers are read, and a blank cell changes nothing', async () => {
  await send('mods', importFile('staff-mods-columns.csv'));
  await send('mods', `${HEADER}Activa floor mat,,,,,,Rubber`);
  const { rows } = await send('mods', `${HEADER}Activa floor mat,,350,,,,`);
  expect(rows).toMatchObject([{ change: 'updated', previous: { priceMinInr: 300 } }]);
  expect((await staff.get('/staff/mods')).body.items).toMatchObject([
    {
      description: 'Rubber',
      priceMinInr: 350,
      priceMaxInr: 500,
      fits: [{ vehicleType: 'bike', make: 'Honda', model: 'Activa' }],
      sellerLinks: [{ seller: 'Moto Mart', url: 'https://moto.example/mat' }],
    },
  ]);
});

test("a town's old price never becomes its state's price today", async () => {
  const { rows } = await send('fuel-prices', importFile('staff-prices.csv'));
  expect(rows[0]).toMatchObject({ city: 'Gadchiroli', fetchedAt: '2026-06-01T00:30:00.000Z' });

  const unknown = 'State,Depot,Petrol\nKerala,Chinnagramam,108';
  expect(JSON.stringify((await send('fuel-prices', unknown)).error)).toContain('Depot');
  expect((await send('fuel-prices', unknown, { columns: 'state,city,petrol' })).rows).toMatchObject([
    { city: 'Chinnagramam' },
  ]);
});
