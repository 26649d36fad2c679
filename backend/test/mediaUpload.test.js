import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { jpeg, picture, storedFiles, upload } from '../../test/support/photos.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
let owner;
beforeEach(async () => void (owner = await server.signUp()));

const fetchImage = async (path) => sharp((await owner.get(path).expect('Content-Type', 'image/jpeg')).body);
const photoCount = () => server.ctx.db.photo.count({ where: { ownerId: owner.id } });
const pixelAt = async (image, left, top) => [
  ...(await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];

test('a 400×300 JPEG with orientation 6 and GPS tags is kept upright, with no location or file name', async () => {
  const marker = await picture(100, 100, 'white').png().toBuffer();
  const bytes = await picture(400, 300, 'black')
    .composite([{ input: marker, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'TellTale' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 13/1' } })
    .jpeg()
    .toBuffer();
  expect(bytes.includes('TellTale')).toBe(true);

  const { body: photo } = await upload(owner, bytes, {}, 'my-home.jpg').expect(201);
  expect(photo).toMatchObject({ width: 300, height: 400, isShared: false, blobUrl: `/media/${photo.id}` });
  for (const size of ['thumb', 'display']) {
    const { body, headers } = await owner.get(`${photo.blobUrl}?size=${size}`).expect('Cache-Control', 'no-store');
    const { width, height, exif, xmp, iptc, orientation } = await sharp(body).metadata();
    expect({ width, height, exif, xmp, iptc, orientation }).toEqual({ width: 300, height: 400 });
    expect(await pixelAt(sharp(body), 250, 50)).toEqual([255, 255, 255]);
    expect(JSON.stringify([photo, headers]) + body.toString('latin1')).not.toMatch(/my-home|TellTale|Exif/);
  }
});

test('a large photo is kept in two sizes, and a thin one keeps at least a pixel', async () => {
  const { body: large } = await upload(owner, await jpeg(4000, 3000)).expect(201);
  expect(await (await fetchImage(large.blobUrl)).metadata()).toMatchObject({ width: 1920, height: 1440 });
  expect(await (await fetchImage(`${large.blobUrl}?size=thumb`)).metadata()).toMatchObject({ width: 480, height: 360 });
  expect((await upload(owner, await jpeg(9000, 1)).expect(201)).body).toMatchObject({ height: 1 });
});

test.each(['png', 'webp'])('a clear %s named .jpg becomes a JPEG on white', async (format) => {
  const bytes = await picture().ensureAlpha(0).toFormat(format).toBuffer();
  const { body } = await upload(owner, bytes).expect(201);
  expect(await pixelAt(await fetchImage(body.blobUrl), 5, 5)).toEqual([255, 255, 255]);
});

test.each([
  ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 400, /HEIC/],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, /not a JPEG/],
  ['text', () => Buffer.from('Oil change, 1200'), 400, /not a JPEG/],
  ['an empty file', () => Buffer.alloc(0), 400, /not a JPEG/],
  ['half a JPEG', async () => (await jpeg(2000, 2000)).subarray(0, 9000), 400, /damaged/],
  ['a file over 15 MB', async () => Buffer.concat([await jpeg()], 15 * 2 ** 20 + 1), 413, /15 MB/],
  ['a picture over 50 megapixels', () => jpeg(8000, 6300), 413, /50 megapixels/],
])('%s named .jpg is refused with its cause, and nothing is kept', async (_, make, status, cause) => {
  const before = await storedFiles(server);
  const { body } = await upload(owner, await make()).expect(status);
  expect(body.error.message).toMatch(cause);
  expect([await photoCount(), await storedFiles(server)]).toEqual([0, before]);
});

test('a request that is not one multipart photo is refused', async () => {
  const bytes = await jpeg();
  await upload(server.signedOut, bytes).expect(401);
  await owner.post('/media', { file: 'photo' }).expect(400);
  await owner.post('/media').attach('picture', bytes, 'a.jpg').expect(400);
  await upload(owner, bytes).attach('file', bytes, 'b.jpg').expect(400);
  await owner.post('/media').type('multipart/form-data; boundary=x').send('--x\r\nbroken').expect(400);
  await upload(owner, bytes, { id: 'nonsense' }).expect(400);
  await upload(owner, bytes, { id: randomUUID() }).expect(404);
  expect(await photoCount()).toBe(0);
});

test('bytes sent again, even at once, make one photo, change nothing else and reach other devices', async () => {
  const album = await owner.add('album');
  const { updatedAt: _, ...photo } = await owner.add('photo', { albumId: album.id });
  const { cursor } = (await owner.post('/sync', {})).body;
  const before = await storedFiles(server);
  await owner.get(`/media/${photo.id}`).expect(404);

  const bytes = await jpeg(80, 60);
  const send = (content) => upload(owner, content, { id: photo.id, isShared: true }).expect(201);
  await Promise.all([send(bytes), send(bytes), send(bytes)]);
  const { body } = await send(await jpeg(10, 10));

  expect(body).toMatchObject({ ...photo, blobUrl: `/media/${photo.id}` });
  expect(await (await fetchImage(body.blobUrl)).metadata()).toMatchObject({ width: 80 });
  expect([await photoCount(), (await storedFiles(server)).length]).toEqual([1, before.length + 2]);
  expect((await owner.post('/sync', { cursor })).body.records).toMatchObject([{ data: { blobUrl: body.blobUrl } }]);
});

test.each([
  [200, false, 'premiumRequired'],
  [5000, true, 'limitReached'],
])('the limit of %i photos holds under parallel uploads', async (limit, isPremium, code) => {
  owner = await server.signUp({ isPremium });
  await server.ctx.db.$executeRaw`
    INSERT INTO "Photo" SELECT gen_random_uuid(), ${owner.id}::uuid, NULL, 4, 3, false, NULL, now(), now()
    FROM generate_series(1, ${limit - 3}::int)`;
  const [before, bytes] = [await storedFiles(server), await jpeg()];

  const replies = await Promise.all(Array.from({ length: 10 }, () => upload(owner, bytes)));
  const refusals = replies.filter(({ status }) => status === 403).map(({ body }) => body.error.code);
  expect(refusals).toEqual(Array(7).fill(code));
  expect([await photoCount(), (await storedFiles(server)).length]).toEqual([limit, before.length + 6]);
});

test('the limit of 3 albums holds under parallel requests', async () => {
  const replies = await Promise.all(Array.from({ length: 6 }, () => owner.post('/albums', { name: 'Rides' })));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 403, 403, 403]);
});

test('photos that arrive at once each keep their own pixels', async () => {
  const greys = [0, 32, 64, 96, 128, 160, 192, 224];
  async function roundTrip(grey) {
    const { body } = await upload(owner, await jpeg(900, 600, { r: grey, g: grey, b: grey })).expect(201);
    return (await pixelAt(await fetchImage(body.blobUrl), 800, 500))[0];
  }
  expect(await Promise.all(greys.map(roundTrip))).toEqual(greys);
});
