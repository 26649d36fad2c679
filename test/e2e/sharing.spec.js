import { addRecordedTrip, driveThrough, fromHome, itemsOf } from '../support/community.js';
import { addPhoto, jpeg, pickPhotos } from '../support/photos.js';
import { answer, button, expect, field, signIn, test, text } from './fixtures.js';

const shareSwitch = (page) => page.getByRole('switch', { name: 'Shared with the community' });
const sharedFlags = async (owner) => (await itemsOf(owner, '/photos')).map(({ isShared }) => isShared);

test('a photo is shared at Post, once despite a lost reply, and is private again with its post', async ({
  page,
  server,
  owner,
}) => {
  await signIn(page, server, owner, 'community');
  await button(page, 'New post').click();
  await field(page, 'Your post').fill('New seat');
  await button(page, 'Add photos').click();
  await pickPhotos(page, [await jpeg()], 'Camera');
  await answer(page, 'Share photo');
  await button(page, 'Remove photo 1').click();
  await text(page, 'Undo').click();
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await expect.poll(() => sharedFlags(owner)).toEqual([false]);

  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post').click();
  await expect(text(page, /You're offline/)).toBeVisible();
  await field(page, 'Your post').fill('New seat.');
  await button(page, 'Post').click();
  await expect(text(page, 'Posted')).toBeVisible();
  expect(await itemsOf(owner, '/posts')).toMatchObject([{ text: 'New seat.' }]);
  expect(await sharedFlags(owner)).toEqual([true]);

  await button(page, 'Post options').click();
  await answer(page, 'Delete');
  await answer(page, 'Delete post');
  await expect.poll(() => sharedFlags(owner)).toEqual([false]);
});

test('unsharing offline says that the photo stays visible, and a second tap asks about the same one', async ({
  page,
  server,
  owner,
}) => {
  await Promise.all([1, 2].map(() => addPhoto(owner, { isShared: true })));
  await signIn(page, server, owner, 'albums/shared');
  await expect(shareSwitch(page)).toHaveCount(2);
  await page.context().setOffline(true);
  await shareSwitch(page).first().click();
  await expect(text(page, 'This stays visible to others until your phone is online')).toBeVisible();
  await shareSwitch(page).first().click();
  await answer(page, 'Keep private');
  await expect(text(page, '1 photo stays visible')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, '1 photo stays visible')).toBeHidden();
  await expect.poll(async () => (await sharedFlags(owner)).sort()).toEqual([false, true]);
});

test('a build entry that is shared again shows as it is now', async ({ page, server, owner }) => {
  const vehicle = await owner.add('vehicle');
  await owner.add('buildEntry', { vehicleId: vehicle.id, notes: 'Call 9812345670' });
  await signIn(page, server, owner, `vehicles/${vehicle.id}?tab=build`);
  async function choose(action) {
    await button(page, 'More for New seat covers').click();
    await answer(page, action);
  }
  await choose('Share as a post');
  await field(page, 'Your post').fill('New seat covers! Call 9812345670');
  await page.goBack();
  await choose('Edit');
  await field(page, 'Notes').fill('Good fit');
  await button(page, 'Save entry').click();
  await choose('Share as a post');
  await expect(field(page, 'Your post')).toHaveValue('New seat covers\n\nGood fit');
});

test('a lunch stop shows in a story only once it is ticked', async ({ page, server, owner }) => {
  const afterLunch = (point, index) => (index > 100 ? { ...point, segment: 1 } : point);
  const points = driveThrough([0, 0], [10, 0], [10, 10]).map(afterLunch);
  const trip = await addRecordedTrip(owner, (await owner.add('vehicle')).id, points);
  await owner.add('savedPlace', { tripId: trip.id, name: 'Corner shop', ...fromHome(0.2) });
  await owner.add('savedPlace', { tripId: trip.id, name: 'Hilltop dhaba', ...fromHome(10) });
  await signIn(page, server, owner, `trips/${trip.id}`);
  await button(page, 'Share as story').click();
  const preview = page.getByRole('article', { name: 'What others will see' });
  const tick = page.getByRole('checkbox', { name: 'Hilltop dhaba' });
  await expect(tick).not.toBeChecked();
  await expect(preview).not.toContainText('Hilltop dhaba');
  await tick.click();
  await expect(preview).toContainText('Hilltop dhaba');
  await button(page, 'Post').click();
  await expect(field(page, 'Add a comment')).toBeVisible();
  const [{ story }] = await itemsOf(await server.signUp(), `/posts?authorId=${owner.id}`);
  expect(story.places).toMatchObject([{ name: 'Hilltop dhaba' }]);
});
