import {
  addComment,
  addCommunity,
  addPost,
  addRecordedTrip,
  crowdOf,
  driveThrough,
  follow,
  fromHome,
  itemsOf,
} from '../support/community.js';
import { answer, button, expect, field, signIn, tab, test, text } from './fixtures.js';

test('an empty feed suggests a community, where I join, like, comment, post and delete', async ({
  page,
  server,
  owner,
}) => {
  const founder = await server.signUp();
  const community = await addCommunity(founder, { make: 'Maruti', model: 'Swift' });
  await addPost(founder, { communityId: community.id, text: 'Which tyres last?' });
  await owner.add('vehicle');
  await signIn(page, server, owner, 'community');
  await button(page, `Join ${community.name}`).click();
  await button(page, 'Like, 0').click();
  await button(page, 'Comments, 0').click();
  await field(page, 'Add a comment').fill('<img src=x onerror=alert(1)>');
  await button(page, 'Send').dblclick();
  await expect(field(page, 'Add a comment')).toHaveValue('');
  await expect(text(page, '<img src=x onerror=alert(1)>')).toHaveCount(1);
  await page.goBack();
  await expect(button(page, 'Comments, 1')).toBeVisible();
  await expect(button(page, 'Unlike, 1')).toBeVisible();

  await button(page, 'New post').click();
  await field(page, 'Your post').fill('Hello, Swifts');
  await expect(button(page, `Post to: ${community.name}`)).toBeVisible();
  await button(page, 'Post').click();
  await expect(button(page, 'Post options')).toHaveCount(2);
  expect(await itemsOf(founder, '/feed')).toMatchObject([{ text: 'Hello, Swifts' }, {}]);
  await button(page.getByRole('article').filter({ hasText: 'Hello, Swifts' }), 'Post options').click();
  await answer(page, 'Delete');
  await answer(page, 'Delete post');
  await expect(text(page, 'Hello, Swifts')).toHaveCount(0);
});

test('a like shows at once and rolls back when it fails, and offline the feed says so', async ({
  page,
  server,
  owner,
}) => {
  await addPost(owner);
  await signIn(page, server, owner, 'community');
  const held = new Promise((hold) => void page.route('**/likes', hold));
  await button(page, 'Like, 0').click();
  await expect(button(page, 'Unlike, 1')).toBeVisible();
  await (await held).abort();
  await expect(button(page, 'Like, 0')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ has: button(page, 'Try again') })).toContainText("You're offline");
});

test('a post in the feed opens offline, and the feed learns its new counts', async ({ page, server, owner }) => {
  const post = await addPost(owner);
  await signIn(page, server, owner, 'community');
  await button(page, 'Comments, 0').waitFor();
  await addComment(await server.signUp(), post);
  await page.context().setOffline(true);
  await button(page, 'Comments, 0').click();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(text(page, post.text)).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'Comments, 1')).toBeVisible();
  await page.goBack();
  await expect(tab(page, 'Feed')).toBeVisible();
  await expect(button(page, 'Comments, 1')).toBeVisible();
});

test('a comment takes no more words while it is on its way', async ({ page, server, owner }) => {
  await signIn(page, server, owner, `posts/${(await addPost(owner)).id}`);
  const held = new Promise((hold) => void page.route('**/comments', hold));
  await field(page, 'Add a comment').fill('Which tyres?');
  await button(page, 'Send').click();
  await expect(field(page, 'Add a comment')).not.toBeEditable();
  await (await held).abort();
  await expect(field(page, 'Add a comment')).toBeEditable();
  await expect(field(page, 'Add a comment')).toHaveValue('Which tyres?');
});

test('a post that has lost its trip says so, and one found to be deleted leaves the feed', async ({
  page,
  server,
  owner,
}) => {
  const trip = await owner.add('trip', { vehicleId: (await owner.add('vehicle')).id });
  await addPost(owner, { text: null, tripId: trip.id });
  await owner.delete(`/trips/${trip.id}`);
  const posts = [await addPost(owner), await addPost(owner)];
  await signIn(page, server, owner, 'community');
  await expect(text(page, 'has since been deleted')).toBeVisible();

  for (const { id } of posts) await owner.delete(`/posts/${id}`);
  await button(page, 'Like, 0').first().click();
  await expect(text(page, 'Out for a ride')).toHaveCount(1);
  await text(page, 'Out for a ride').click();
  await expect(text(page, 'It may have been deleted')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('article')).toHaveCount(1);
});

test('the feed scrolls on to its oldest post, and a refresh brings the newest', async ({ page, server, owner }) => {
  for (let n = 1; n <= 45; n += 1) await addPost(owner, { text: `Note ${n}.` });
  await signIn(page, server, owner, 'community');
  await text(page, 'Note 45.').hover();
  await addPost(owner, { text: 'Just now.' });
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(text(page, 'Note 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await button(page, 'Refresh').click();
  await expect(text(page, 'Just now.')).toBeInViewport();
});

test('a draft survives a lost reply and a reload, and is posted once', async ({ page, server, owner }) => {
  await signIn(page, server, owner, 'compose');
  await field(page, 'Your post').fill('Written on a bad line');
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post').click();
  await expect(text(page, /You're offline/)).toBeVisible();
  await page.reload();
  await expect(field(page, 'Your post')).toHaveValue('Written on a bad line');
  await button(page, 'Post').dblclick();
  await expect(text(page, 'Posted')).toBeVisible();
  expect(await itemsOf(owner, '/posts')).toHaveLength(1);
  await page.goto(`${server.url}/app/compose`);
  await expect(field(page, 'Your post')).toHaveValue('');
});

test('a trip story is previewed as others will see it, and its card goes out as a picture', async ({
  page,
  server,
  owner,
}) => {
  const vehicle = await owner.add('vehicle');
  const trip = await addRecordedTrip(owner, vehicle.id, driveThrough([0, 0], [10, 0], [10, 10]));
  await owner.add('savedPlace', { tripId: trip.id, name: 'Corner shop', ...fromHome(0.2) });
  await owner.add('savedPlace', { tripId: trip.id, name: 'Hilltop dhaba', ...fromHome(10) });
  await signIn(page, server, owner, `trips/${trip.id}`);
  await button(page, 'Share as story').click();
  const preview = page.getByRole('article', { name: 'What others will see' });
  await expect(preview).toContainText('Hilltop dhaba');
  await expect(preview).not.toContainText(/Corner shop|20 km|Swift/);
  await button(page, 'Make public').click();
  await expect(preview).toContainText('1 place · Swift');
  const [distance] = /[\d.]+ km/.exec(await preview.innerText());

  await button(page, 'Send to other apps').click();
  await expect(page.getByTestId('share-card')).toContainText(distance);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Send this card').click()]);
  expect(download.suggestedFilename()).toBe('pahiya-trip-story.png');
  await button(page, 'Back').click();
  await button(page, 'Post').click();
  await expect(field(page, 'Add a comment')).toBeVisible();
  const [post] = await itemsOf(await server.signUp(), `/posts?authorId=${owner.id}`);
  expect(post).toMatchObject({
    kind: 'tripStory',
    vehicle: { model: 'Swift' },
    story: { distanceKm: parseFloat(distance) },
  });
});

test('I start a community, appoint a moderator, edit its rules and leave it in their hands', async ({
  page,
  server,
  owner,
}) => {
  const [friend, rival] = await crowdOf(server, 2);
  await signIn(page, server, owner, 'community?view=communities');
  await button(page, 'Start a community').click();
  await field(page, 'Name').fill((await addCommunity(rival)).name);
  await button(page, 'Create community').click();
  await expect(text(page, /Another community has that name/)).toBeVisible();
  await field(page, 'Name').fill(`Club of ${owner.handle}`);
  await button(page, 'Create community').click();
  await expect(text(page, "You're the owner")).toBeVisible();

  const [{ id }] = await itemsOf(owner, '/communities?joined=true');
  await friend.post(`/communities/${id}/members`);
  await tab(page, 'Members').click();
  await button(page, `Role of @${friend.handle}`).click();
  await answer(page, /^Moderator/);
  await expect(text(page, 'Moderator', { exact: true })).toBeVisible();
  await button(page, 'Edit community').click();
  await field(page, 'Rules').fill('Helmets on');
  await button(page, 'Save').click();
  await tab(page, 'Rules').click();
  await expect(text(page, 'Helmets on')).toBeVisible();
  await button(page, 'Leave').click();
  await answer(page, 'Leave');
  await expect(button(page, /^Join/)).toBeVisible();
  expect((await friend.get(`/communities/${id}`)).body.myRole).toBe('owner');
});

test('I find someone, see their public garage, follow, block and unblock them', async ({ page, server, owner }) => {
  const rider = await server.signUp();
  const shown = await rider.add('vehicle', { isPublic: true, plate: 'MH12AB1234', bhp: 82 });
  await rider.add('vehicle', { model: 'Baleno' });
  await rider.add('buildEntry', { vehicleId: shown.id, costInr: 4321 });
  await signIn(page, server, owner, 'community');
  await button(page, 'Search').click();
  await field(page, 'Words, model or @handle').fill(`@${rider.handle}`);
  await text(page, `@${rider.handle}`).click();
  await button(page, /Maruti Suzuki Swift/).click();
  await expect(text(page, '82 bhp')).toBeVisible();
  await expect(text(page, 'New seat covers')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Baleno|AB.?1234|4,321/);
  await page.goBack();
  await button(page, `Follow @${rider.handle}`).click();
  await button(page, 'Followers 1').click();
  await expect(text(page, `@${owner.handle}`)).toBeVisible();
  await page.goBack();
  await button(page, 'More').click();
  await answer(page, `Block @${rider.handle}`);
  await answer(page, 'Block');
  await expect(text(page, 'No one found')).toBeVisible();
  await page.goto(`${server.url}/app/blocked-people`);
  await button(page, `Unblock @${rider.handle}`).click();
  await expect(text(page, "You haven't blocked anyone")).toBeVisible();
  await follow(rider, owner);
});
