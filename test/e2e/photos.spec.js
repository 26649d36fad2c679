import { addPhoto, jpeg, pickPhotos, picture, shownPhotos } from '../support/photos.js';
import { answer, backedUp, button, expect, field, signIn, test, text } from './fixtures.js';

const photosOf = async (owner) => (await owner.get('/photos')).body.items;
const uploadedOf = async (owner) => (await photosOf(owner)).filter(({ blobUrl }) => blobUrl);
const shareSwitch = (page) => page.getByRole('switch', { name: 'Shared with the community' });

/** The names of the pictures that the browser holds on disk. */
const picturesOnDisk = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await result(indexedDB.open('pahiya-photos'));
    const keys = [...db.objectStoreNames].map((name) => result(db.transaction(name).objectStore(name).getAllKeys()));
    return (await Promise.all(keys)).flat().map(([, name]) => name);
  });

test('Acceptance 11: private photo', async ({ page, server, owner, anotherPhone }) => {
  await signIn(page, server, owner, 'albums');
  await button(page, 'New album').click();
  await field(page, 'Album name').fill('Monsoon');
  await button(page, 'Save album').click();
  await pickPhotos(page, [await jpeg()]);
  await expect(shareSwitch(page)).not.toBeChecked();
  await expect.poll(() => uploadedOf(owner)).toHaveLength(1);
  const [{ id }] = await photosOf(owner);
  const vehicle = await owner.add('vehicle', { isPublic: true, coverPhotoId: id });
  await owner.add('buildEntry', { vehicleId: vehicle.id, photoIds: [id] });

  const other = await anotherPhone();
  await signIn(other, server, await server.signUp());
  async function expectSeen(isSeen) {
    await expect.poll(async () => (await photosOf(owner))[0].isShared).toBe(isSeen);
    await other.goto(`${server.url}/app/photos/${id}`);
    await expect(isSeen ? shownPhotos(other, id) : text(other, 'It may be private or deleted')).toBeVisible();
    await other.goto(`${server.url}/app/people/${owner.id}`);
    await expect(text(other, 'Maruti Suzuki Swift')).toBeVisible();
    await expect(shownPhotos(other)).toHaveCount(isSeen ? 2 : 0);
    await text(other, 'Maruti Suzuki Swift').click();
    await expect(text(other, 'New seat covers')).toBeVisible();
    await expect(shownPhotos(other)).toHaveCount(isSeen ? 2 : 0);
    expect(await picturesOnDisk(other)).toEqual([]);
  }

  await expectSeen(false);
  await shareSwitch(page).click();
  await answer(page, 'Share photo');
  await expectSeen(true);
  await shareSwitch(page).click();
  await expectSeen(false);
});

test('a photo taken offline is shrunk upright, survives a reload and uploads later', async ({
  page,
  context,
  server,
  owner,
}) => {
  const album = await owner.add('album');
  await signIn(page, server, owner, `albums/${album.id}`);
  await expect(text(page, 'No photos here yet')).toBeVisible();
  const isApi = ({ protocol, pathname }) => protocol === 'http:' && !pathname.startsWith('/app/');
  await context.route(isApi, (route) => route.abort());

  await pickPhotos(page, [await picture(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer()], 'Camera');
  await expect(shownPhotos(page)).toHaveCount(1);
  await page.reload();
  await expect(shownPhotos(page)).toHaveJSProperty('naturalHeight', 480);
  await expect(page.getByRole('img', { name: 'Waiting to upload' })).toBeVisible();
  expect(await photosOf(owner)).toEqual([]);

  await context.setOffline(true);
  await expect(text(page, '1 photo is safe on this phone')).toBeVisible();
  await context.unroute(isApi);
  await context.setOffline(false);
  await expect.poll(() => uploadedOf(owner)).toMatchObject([{ albumId: album.id, width: 1440, height: 1920 }]);
  await button(page, 'Back').click();
  await backedUp(page);
});

test('a 413 marks the photo failed, even after a reload, until it is retried', async ({
  page,
  context,
  server,
  owner,
}) => {
  let tries = 0;
  await context.route('**/media', (route) => ((tries += 1), route.fulfill({ status: 413, body: 'Too large' })));
  await signIn(page, server, owner, 'albums/all');
  await pickPhotos(page, [Buffer.from('not a photo'), await jpeg()]);
  await expect(text(page, "One file couldn't be opened as a photo")).toBeVisible();
  await expect(text(page, 'The server found it too large.')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('img', { name: 'Upload failed' })).toBeVisible();
  expect(tries).toBe(1);

  await context.unroute('**/media');
  await button(page, 'Try again').click();
  await expect.poll(() => uploadedOf(owner)).toHaveLength(1);
  await expect(text(page, 'The server found it too large.')).toHaveCount(0);
});

test('the viewer zooms with a pinch and a double tap, and turns with a swipe', async ({ page, server, owner }) => {
  const [second, first] = [await addPhoto(owner), await addPhoto(owner)];
  await signIn(page, server, owner, 'albums/all');
  await button(page, 'Photo 1 of 2').click();
  await expect(text(page, '1 / 2')).toBeVisible();

  const screen = await page.context().newCDPSession(page);
  const touch = (type, xs) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ id, x, y: 400 })) });
  async function slide(from, to) {
    await touch('touchStart', from);
    for (let step = 1; step <= 12; step += 1)
      await touch(
        'touchMove',
        from.map((x, id) => x + ((to[id] - x) * step) / 12),
      );
    await touch('touchEnd', []);
  }
  const doubleTap = () => Promise.all([0, 1].flatMap(() => [touch('touchStart', [200]), touch('touchEnd', [])]));
  const { width } = page.viewportSize();
  const boxOf = ({ id }) => shownPhotos(page, id).boundingBox();
  const scale = async () => (await boxOf(first)).width / width;

  await expect.poll(scale).toBe(1);
  await slide([160, 230], [40, 350]);
  await expect.poll(scale).toBeGreaterThan(2);
  const { x } = await boxOf(first);
  await slide([300], [100]);
  await expect.poll(async () => (await boxOf(first)).x).toBeLessThan(x - 100);
  await expect(text(page, '1 / 2')).toBeVisible();

  await doubleTap();
  await expect.poll(scale).toBe(1);
  await doubleTap();
  await expect.poll(scale).toBe(2.5);
  await slide([40, 350], [180, 210]);
  await expect.poll(scale).toBe(1);

  await slide([330], [60]);
  await expect(text(page, '2 / 2')).toBeVisible();
  await expect.poll(async () => (await boxOf(second)).x).toBe(0);
  await page.goBack();
  await expect(text(page, '2 photos · All private')).toBeVisible();
});

test('an album is renamed, its photos are moved, and deleting it says what becomes of them', async ({
  page,
  server,
  owner,
}) => {
  const [rides, papers] = [await owner.add('album'), await owner.add('album', { name: 'Papers' })];
  const kept = await addPhoto(owner, { albumId: rides.id });
  await addPhoto(owner, { albumId: rides.id });
  await signIn(page, server, owner, 'albums');
  await button(page, /^Rides/).click();
  await button(page, 'More').click();
  await answer(page, 'Rename album');
  await field(page, 'Album name').fill('Ghats');
  await button(page, 'Save album').click();

  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Photo 1 of 2' }).click();
  await button(page, 'Move').click();
  await answer(page, 'Papers');
  await expect.poll(() => photosOf(owner)).toMatchObject([{ albumId: papers.id }, { albumId: rides.id }]);

  await button(page, 'More').click();
  await answer(page, 'Delete album');
  await expect(text(page, 'Delete Ghats?')).toBeVisible();
  await answer(page, /Delete only the album/);
  await button(page, /^Papers/).click();
  await button(page, 'More').click();
  await answer(page, 'Delete album');
  await answer(page, /Delete its photo too/);
  await answer(page, 'Delete photo');
  await expect.poll(() => photosOf(owner)).toMatchObject([{ id: kept.id, albumId: null }]);
  await expect.poll(() => picturesOnDisk(page)).toEqual([`${kept.id}.thumb.jpg`]);
});

test('photos in no album can be found, and the unused ones deleted without touching a cover', async ({
  page,
  server,
  owner,
}) => {
  const cover = await addPhoto(owner);
  await owner.add('vehicle', { coverPhotoId: cover.id });
  await Promise.all([addPhoto(owner), addPhoto(owner)]);
  await signIn(page, server, owner, 'albums');
  await button(page, /^Not in an album/).click();
  await button(page, "Select the 2 that aren't used").click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete photos');

  await button(page, 'Photo 1 of 1').click();
  await button(page, 'More').click();
  await answer(page, 'Delete photo');
  await expect(text(page, "Also removed from: a vehicle's cover.")).toBeVisible();
  await answer(page, 'Cancel');
  await expect.poll(() => photosOf(owner)).toMatchObject([{ id: cover.id }]);
});

test('a fourth album and a 201st photo open Premium', async ({ page, server, owner }) => {
  for (const name of ['One', 'Two', 'Three']) await owner.add('album', { name });
  const photoOp = () => ({ type: 'photo', id: crypto.randomUUID(), set: { width: 4, height: 3 } });
  const changes = [100, 99].map((length) => ({ id: crypto.randomUUID(), ops: Array.from({ length }, photoOp) }));
  await owner.post('/sync', { changes }).expect(200);

  await signIn(page, server, owner, 'albums');
  await expect(page.getByTestId('photo-allowance')).toContainText('199 of 200');
  await button(page, 'New album').click();
  await expect(page).toHaveURL(/premium\?limit=album/);
  await button(page, 'Back').click();
  await button(page, /^All photos/).click();
  await pickPhotos(page, [await jpeg(), await jpeg()]);
  await expect(page).toHaveURL(/premium\?limit=photo/);
  await expect.poll(() => uploadedOf(owner)).toHaveLength(1);
});

test('a photo made private among the shared ones stays open in the viewer', async ({ page, server, owner }) => {
  const { id } = await addPhoto(owner, { isShared: true });
  await signIn(page, server, owner, 'albums');
  await button(page, /^Shared photos/).click();
  await button(page, 'Photo 1 of 1').click();
  await expect(text(page, 'Anyone on Pahiya can see it')).toBeVisible();
  await shareSwitch(page).click();
  await expect(text(page, 'Private: only you can see it')).toBeVisible();
  await expect(shownPhotos(page, id)).toBeVisible();
});
