import { addCommunity, addPost, crowdOf, follow, itemsOf, join, report } from '../support/community.js';
import { addPhoto, jpeg, pickPhotos, shownPhotos } from '../support/photos.js';
import { answer, button, expect, field, signIn, tab, test, text } from './fixtures.js';

test('Acceptance 10: Auto-hide on reports', async ({ page, anotherPhone, server, owner }) => {
  const [moderator, author, ...others] = await crowdOf(server, 4);
  const community = await addCommunity(moderator);
  await Promise.all([join(owner, community), join(author, community)]);
  const post = await addPost(author, { communityId: community.id, text: 'Cheap parts here' });
  await Promise.all(others.map((other) => report(other, post)));

  await signIn(page, server, owner, 'community');
  await button(page, 'Post options').click();
  await answer(page, 'Report post');
  await answer(page, 'Spam or adverts');
  await expect(text(page, 'Your feed starts here')).toBeVisible();
  await page.goto(`${server.url}/app/people/${author.id}`);
  await expect(text(page, 'No posts yet')).toBeVisible();

  const authorPhone = await anotherPhone();
  await signIn(authorPhone, server, author, 'community');
  await expect(text(authorPhone, 'Several people reported it: Spam or adverts')).toBeVisible();

  const moderatorPhone = await anotherPhone();
  await signIn(moderatorPhone, server, moderator, 'community?view=communities');
  await text(moderatorPhone, 'Reports (1)').click();
  await tab(moderatorPhone, 'Reports (1)').click();
  await expect(moderatorPhone.getByRole('article')).toContainText(/Hidden.*Cheap parts here.*3 reports/);
  await button(moderatorPhone, 'Restore').click();
  await button(moderatorPhone, 'Within the rules').click();
  await button(moderatorPhone, 'Restore').click();
  await expect(text(moderatorPhone, 'All clear')).toBeVisible();
  await expect(tab(moderatorPhone, 'Reports')).toBeVisible();
  await button(moderatorPhone, 'Past decisions').click();
  await expect(text(moderatorPhone, 'Within the rules')).toBeVisible();
  await page.reload();
  await expect(text(page, post.text)).toBeVisible();
});

test('Acceptance 11: Private photo, across the feed and profiles', async ({ page, anotherPhone, server, owner }) => {
  const [photo, kept, reader] = [await addPhoto(owner), await addPhoto(owner), await server.signUp()];
  const vehicle = await owner.add('vehicle', { isPublic: true, coverPhotoId: kept.id });
  const entry = await owner.add('buildEntry', { vehicleId: vehicle.id, photoIds: [photo.id] });
  await follow(reader, owner);
  await signIn(page, server, owner, `compose?buildEntryId=${entry.id}`);
  await expect(field(page, 'Your post')).toHaveValue(entry.title);
  await button(page, 'Post').click();
  await answer(page, /^Share/);
  await expect(text(page, 'Posted')).toBeVisible();

  const other = await anotherPhone();
  await signIn(other, server, reader, 'community');
  await expect(other.getByTestId(`photo-${photo.id}`)).toBeVisible();
  await owner.patch(`/photos/${photo.id}`, { isShared: false });
  for (const path of ['community', `people/${owner.id}`, `people/${owner.id}/vehicles/${vehicle.id}`]) {
    await other.goto(`${server.url}/app/${path}`);
    await expect(text(other, entry.title)).toBeVisible();
    await expect(button(other, /^Photo \d/)).toHaveCount(0);
    await expect(other.getByTestId(/^photo-/)).toHaveCount(0);
  }
  for (const { blobUrl } of [photo, kept]) await reader.get(blobUrl).expect(404);
});

test('a photo that I make private leaves the profile and posts that I have open', async ({ page, server, owner }) => {
  await addPost(owner, { photoIds: [(await addPhoto(owner, { isShared: true })).id] });
  await signIn(page, server, owner, `people/${owner.id}`);
  await expect(shownPhotos(page)).toHaveCount(2);
  await button(page, 'Albums').click();
  await button(page, /^All photos/).click();
  await page.getByRole('switch', { name: 'Shared with the community' }).click();
  await page.goBack();
  await page.goBack();
  await expect(text(page, 'Out for a ride')).toBeVisible();
  await expect(shownPhotos(page)).toHaveCount(0);
});

test('a photo added while offline goes up before its post does', async ({ page, server, owner }) => {
  await signIn(page, server, owner, 'compose');
  await button(page, 'Add photos').click();
  await page.context().setOffline(true);
  await pickPhotos(page, [await jpeg()]);
  await answer(page, 'Share photo');
  await button(page, 'Post').click();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Post').click();
  await expect(text(page, 'Posted')).toBeVisible();
  const reader = await server.signUp();
  const [{ photoIds }] = await itemsOf(reader, `/posts?authorId=${owner.id}`);
  await reader.get(`/media/${photoIds[0]}`).expect(200);
});

test('my profile changes, unless the handle is taken', async ({ page, server, owner }) => {
  await signIn(page, server, owner, `people/${owner.id}`);
  await button(page, 'Edit profile').click();
  await button(page, 'Add photo').click();
  await pickPhotos(page, [await jpeg()]);
  await answer(page, 'Share photo');
  await field(page, 'Your name').fill('Sunday Rider');
  await field(page, 'Handle').fill((await server.signUp()).handle);
  await button(page, 'Save').click();
  await expect(text(page, /Someone already has that handle/)).toBeVisible();
  await field(page, 'Handle').fill(`@${owner.handle}_2`);
  await button(page, 'Save').click();
  await expect(text(page, `@${owner.handle}_2`)).toBeVisible();
  await expect(text(page, 'Sunday Rider')).toBeVisible();
  const reader = await server.signUp();
  await reader.get((await reader.get(`/users/${owner.id}`)).body.avatarUrl).expect(200);
});
