import { setImmediate } from 'node:timers/promises';
import { MAX_MOD_IMAGES } from '@pahiya/core/mods';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { addMod, modFields, STAFF } from '../../test/support/mods.js';
import { jpeg, storedFiles } from '../../test/support/photos.js';
import { useServer } from '../../test/support/useServer.js';
import { previewImport } from '../src/services/staff/csvImport.js';

const server = useServer();
let staff;

beforeEach(async () => {
  await server.ctx.db.mod.deleteMany();
  await server.ctx.db.moderationAction.deleteMany();
  staff = await server.signUp(STAFF);
});

const itemsAt = async (path) => (await staff.get(path).expect(200)).body.items;
const logged = async () => (await itemsAt('/moderation/actions')).map(({ action, reason }) => `${action}: ${reason}`);

test('an edit moves a mod between vehicles at once, and each step is logged', async () => {
  const { id } = await addMod(staff);
  await staff.put(`/staff/mods/${id}`, modFields({ fits: [{ vehicleType: 'car' }], reason: 'Wrong type' })).expect(200);
  expect(await itemsAt('/mods?vehicleType=bike')).toEqual([]);

  await staff.put(`/staff/mods/${id}/listing`, { active: false, reason: 'Sold out' }).expect(200);
  expect(await itemsAt('/staff/mods?active=false')).toMatchObject([{ id }]);
  await staff.put(`/staff/mods/${id}/listing`, { active: true, reason: 'Back' }).expect(200);
  expect(await itemsAt('/mods?vehicleType=car')).toMatchObject([{ id }]);
  expect(await logged()).toEqual([
    'relistMod: Back',
    'retireMod: Sold out',
    'editMod: Wrong type',
    'createMod: New part',
  ]);
});

test.each([
  [{ sellerLinks: [{ seller: 'Shop', url: 'http://shop.example' }] }, 'sellerLinks.0.url'],
  [{ priceMaxInr: 100 }, 'priceMaxInr'],
  [{ fits: [] }, 'fits'],
  [{ fits: [{ vehicleType: 'car', make: 7 }] }, 'fits.0.make'],
  [{ reason: ' ' }, 'reason'],
])('a mod with %j is refused at its field', async (fields, name) => {
  const { body } = await staff.post('/staff/mods', modFields(fields)).expect(400);
  expect(Object.keys(body.error.fields)).toEqual([name]);
});

test('two mods cannot share a name', async () => {
  await addMod(staff, { name: 'Slip-on exhaust' });
  await staff.post('/staff/mods', modFields({ name: 'SLIP ON  exhaust' })).expect(409);
});

test('images are served by us, can be reordered, and leave no file when refused or removed', async () => {
  const path = `/staff/mods/${(await addMod(staff)).id}`;
  const upload = (bytes) => staff.post(`${path}/images`).field({ reason: 'Ours' }).attach('file', bytes, 'part.jpg');
  await upload(Buffer.from('<svg/>')).expect(400);
  const bytes = await jpeg();
  const replies = await Promise.all(Array.from({ length: MAX_MOD_IMAGES + 1 }, () => upload(bytes)));
  expect(replies.filter(({ status }) => status === 409)).toHaveLength(1);

  const url = (await itemsAt('/mods'))[0].imageUrls.at(-1);
  const imageId = url.split('/').at(-1);
  await server.signedOut.get(`${url}?size=thumb`).expect(200).expect('Content-Type', 'image/jpeg');
  expect((await staff.put(`${path}/cover`, { imageId, reason: 'Clearer' })).body.imageUrls[0]).toBe(url);
  await staff.delete(`${path}/images/${imageId}?reason=Wrong`).expect(204);
  await server.signedOut.get(url).expect(404);
  expect(await storedFiles(server)).toHaveLength((MAX_MOD_IMAGES - 1) * 2);
});

describe('importing', () => {
  const HEADER = 'Name,Category,Lowest price,Highest price,Fits';
  const FILE = `${HEADER}\nFog lamps,Lighting,"₹1,800",6500,Bike\nHorn,Audio,1.17,,Car\n=1+1,Wraps,500,,Auto`;
  const send = (path, csv) => staff.post(`/staff/mods/${path}`).type('text/csv').send(csv);
  const confirm = async (csv) => (await send('import?reason=January', csv).expect(200)).body.counts;

  test('a preview names the bad rows and writes nothing', async () => {
    const { body } = await send('import/preview', FILE).expect(200);
    expect(body.errors).toEqual([{ line: 3, message: 'Lowest price "1.17": Must be ₹20 or more.' }]);
    expect(body.rows).toMatchObject([{ line: 2, priceMinInr: 1800, change: 'added' }, { name: '=1+1' }]);
    expect([await itemsAt('/staff/mods'), await logged()]).toEqual([[], []]);
  });

  test('a second import updates and never duplicates', async () => {
    expect(await confirm(FILE)).toEqual({ added: 2, updated: 0, unchanged: 0, refused: 1 });
    const [{ id }] = await itemsAt('/mods?vehicleType=bike');
    const corrected = FILE.replace('Fog lamps', 'Fog Lamps').replace('6500,Bike', '7000,Car');
    expect(await confirm(corrected)).toEqual({ added: 0, updated: 1, unchanged: 1, refused: 1 });
    expect(await itemsAt('/mods?vehicleType=car&budgetMin=7000')).toMatchObject([{ id, name: 'Fog Lamps' }]);
    expect(await logged()).toEqual(['importMods: January', 'importMods: January']);
  });

  test('what a file has no column for stays as it is', async () => {
    const kept = { description: 'A pair', sellerLinks: [{ seller: 'Shop', url: 'https://shop.example' }] };
    const { id } = await addMod(staff, { name: 'Fog lamps', ...kept });
    await staff.put(`/staff/mods/${id}/listing`, { active: false, reason: 'Unsafe' });
    await confirm(FILE);
    expect((await staff.get(`/staff/mods/${id}`)).body).toMatchObject({ ...kept, active: false, priceMinInr: 1800 });
  });

  test('other work goes on while a file is being read', async () => {
    const sent = vi.spyOn(server.ctx.pool, 'query');
    const plan = previewImport(server.ctx, 'mods', FILE);
    await setImmediate();
    expect(sent).not.toHaveBeenCalled();
    sent.mockRestore();
    expect((await plan).rows).toHaveLength(2);
  });

  test('an empty, wrong or oversized file is refused with its cause', async () => {
    expect((await send('import/preview', '')).body.errors).toEqual([{ line: null, message: 'The file has no rows.' }]);
    expect((await send('import?reason=x', 'State,City\nGoa,Panaji').expect(400)).body.error.message).toContain(
      '"Name"',
    );
    await send('import/preview', 'x'.repeat(10 * 2 ** 20 + 1)).expect(413);
    await send('import', FILE).expect(400);
  });
});

test("an edit that would overwrite a colleague's is refused, with what they wrote", async () => {
  const seen = await addMod(staff, { sellerLinks: [{ seller: 'Shop', url: 'https://shop.example/part' }] });
  const edit = (fields, from) =>
    staff.put(`/staff/mods/${seen.id}`, { ...from, ...fields, seen: from, reason: 'Edit' });
  const { body: first } = await edit({ priceMaxInr: 3000, sellerLinks: [] }, seen).expect(200);
  const { error } = (await edit({ description: 'Washable' }, seen).expect(409)).body;
  expect([error.code, error.current]).toEqual(['stale', { priceMaxInr: 3000, sellerLinks: [] }]);
  expect((await edit({ description: 'Washable' }, first).expect(200)).body.priceMaxInr).toBe(3000);
});
