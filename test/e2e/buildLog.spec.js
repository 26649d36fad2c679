import { addPhoto, jpeg, pickPhotos, shownPhotos } from '../support/photos.js';
import { answer, button, expect, field, signIn, test, text } from './fixtures.js';

test('a build entry takes photos and a cost, which is one amount with its expense', async ({ page, server, owner }) => {
  const listOf = (path) => async () => (await owner.get(path)).body.items;
  const vehicle = await owner.add('vehicle');
  await owner.add('buildEntry', { vehicleId: vehicle.id, date: '2026-11-02', costInr: 1200.1 });
  const fromAlbum = await addPhoto(owner);
  await signIn(page, server, owner, `vehicles/${vehicle.id}?tab=build`);

  await button(page, 'Add to build log').click();
  await field(page, 'What did you do?').fill('Fog lamps');
  await button(page, 'Add photos').click();
  await page.getByRole('checkbox').click();
  await answer(page, 'Use this photo');
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Add photos').click();
  await pickPhotos(page, [await jpeg(), await jpeg()]);
  await button(page, 'Remove photo 3').click();
  await field(page, 'Cost').fill('Rs. 4,500.20');
  await field(page, 'Part').fill('<b>60 W</b> LED pair');
  await button(page, 'Save entry').click();

  await expect(page.getByTestId('build-total')).toContainText('₹5,700.30');
  await expect(text(page, '<b>60 W</b> LED pair')).toBeVisible();
  await expect(shownPhotos(page)).toHaveCount(2);
  await expect.poll(listOf('/expenses')).toMatchObject([{ category: 'mod', amountInr: 4500.2, note: 'Fog lamps' }]);
  const [added, ...older] = await listOf('/photos')();
  expect(older).toEqual([fromAlbum]);
  expect((await listOf('/build-entries')())[0].photoIds).toEqual([fromAlbum.id, added.id]);

  await button(page, 'More for Fog lamps').click();
  await answer(page, 'Edit');
  await field(page, 'Cost').fill('5000');
  await button(page, 'Save entry').click();
  await expect.poll(listOf('/expenses')).toMatchObject([{ amountInr: 5000 }]);

  await button(page, 'More for Fog lamps').click();
  await answer(page, 'Delete entry');
  await expect(text(page, 'Its expense of ₹5,000 goes too. Its photos stay in Albums.')).toBeVisible();
  await answer(page, 'Delete entry');
  await expect(page.getByTestId('build-total')).toContainText('₹1,200.10');
  await expect.poll(listOf('/expenses')).toEqual([]);
});

test('a photo on a public vehicle asks to be shared, and stays private if that is declined', async ({
  page,
  server,
  owner,
}) => {
  await owner.add('vehicle', { isPublic: true });
  await signIn(page, server, owner, 'build-entry?part=Crash%20guard');
  await expect(field(page, 'Part')).toHaveValue('Crash guard');
  for (const [index, choice] of ['Keep private', 'Share photo'].entries()) {
    await button(page, 'Add photos').click();
    await pickPhotos(page, [await jpeg()]);
    await answer(page, choice);
    await expect(button(page, `Remove photo ${index + 1}`)).toBeVisible();
  }
  await button(page, 'Save entry').click();

  await expect
    .poll(async () => (await owner.get('/build-entries')).body.items)
    .toMatchObject([{ title: 'Crash guard' }]);
  expect((await owner.get('/photos')).body.items).toMatchObject([{ isShared: true }, { isShared: false }]);
});
