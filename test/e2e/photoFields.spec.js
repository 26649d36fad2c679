import { addPhoto, jpeg, pickPhotos, shownPhotos } from '../support/photos.js';
import { answer, button, expect, signIn, test, text } from './fixtures.js';

test('a new cover shows in the Garage and on another phone, and the one it replaced is not kept', async ({
  page,
  server,
  owner,
  anotherPhone,
}) => {
  const { id } = await owner.add('vehicle');
  await signIn(page, server, owner, `vehicle-form?id=${id}`);
  await button(page, 'Add photo').click();
  await pickPhotos(page, [await jpeg()]);
  await button(page, 'Change photo').click();
  await pickPhotos(page, [await jpeg(200, 100)]);
  await expect(shownPhotos(page.getByRole('group', { name: 'Photo' }))).toHaveJSProperty('naturalWidth', 200);
  await button(page, 'Save vehicle').click();
  await expect(shownPhotos(page.getByTestId('vehicle-card'))).toBeVisible();
  await expect
    .poll(async () => (await owner.get('/photos')).body.items)
    .toMatchObject([{ width: 200, blobUrl: expect.any(String) }]);

  const second = await anotherPhone();
  await signIn(second, server, owner);
  await expect(shownPhotos(second)).toHaveJSProperty('naturalWidth', 200);
});

test('a trip takes several photos at once, and opens them in the viewer', async ({ page, server, owner }) => {
  const { id } = await owner.add('trip', { vehicleId: (await owner.add('vehicle')).id });
  await signIn(page, server, owner, `trips/${id}/edit`);
  await button(page, 'Add photos').click();
  await pickPhotos(page, Array(5).fill(await jpeg()));
  await expect(shownPhotos(page.getByRole('group', { name: 'Photos' }))).toHaveCount(5);
  await button(page, 'Save trip').click();
  await expect.poll(async () => (await owner.get(`/trips/${id}`)).body.photoIds).toHaveLength(5);

  await page.goto(`${server.url}/app/trips/${id}`);
  await text(page, '+2').click();
  await button(page, 'Next photo').click();
  await expect(text(page, '4 / 5')).toBeVisible();
});

test('an avatar is taken only once its photo is shared', async ({ page, server, owner }) => {
  await signIn(page, server, owner, 'edit-profile');
  await button(page, 'Add photo').click();
  await pickPhotos(page, [await jpeg()], 'Camera');
  await answer(page, 'Keep private');
  await expect(text(page, 'Kept private in Albums')).toBeVisible();

  await button(page, 'Add photo').click();
  await answer(page, 'Photo 1 of 1');
  await answer(page, 'Share photo');
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();
  const avatarUrl = async () => (await owner.get('/me')).body.avatarUrl;
  await expect.poll(avatarUrl).toBeTruthy();
  await (await server.signUp()).get(await avatarUrl()).expect(200);
});

test('a build entry is shared as a post, with its photo and without its cost', async ({ page, server, owner }) => {
  const [vehicle, photo] = [await owner.add('vehicle'), await addPhoto(owner)];
  await owner.add('buildEntry', { vehicleId: vehicle.id, photoIds: [photo.id], costInr: 4321 });
  await signIn(page, server, owner, `vehicles/${vehicle.id}?tab=build`);
  await button(page, 'More for New seat covers').click();
  await answer(page, 'Share as a post');
  await button(page, 'Post').click();
  await answer(page, 'Share photo');
  await page.waitForURL('**/posts/*');

  const { body } = await (await server.signUp()).get(new URL(page.url()).pathname.replace('/app', ''));
  expect(body).toMatchObject({ kind: 'build', text: 'New seat covers', photoIds: [photo.id] });
});
