import { RELEASE_SITES } from '../support/buildSites.js';
import { addComment, addCommunity, addPost, crowdOf, itemsOf } from '../support/community.js';
import { STAFF } from '../support/mods.js';
import { DESK, signInToConsole } from '../support/staffConsole.js';
import { answer, button, expect, field, signIn, tab, test, text } from './fixtures.js';

test.use({ sites: RELEASE_SITES });

const QUESTION = 'Where in Pune can I get my clutch changed?';
const ANSWER = 'Raju Motors, कोथरूड। मेरी गाड़ी का clutch वहीं बदला था।';

test('on a new server, one owner asks, a second answers, the first sees a dot, and a third finds both', async ({
  page,
  server,
  anotherPhone,
}) => {
  test.slow();
  const desk = await anotherPhone(DESK);
  await signInToConsole(desk, server, await server.signUp(STAFF));
  await expect(button(desk, 'Create starter communities')).toBeInViewport();
  await button(desk, 'Create starter communities').click();
  await expect(button(desk, 'Create starter communities')).toHaveCount(0);

  const [asker, helper, searcher] = await crowdOf(server, 3);
  await Promise.all([asker.add('vehicle'), helper.add('vehicle')]);
  await signIn(page, server, asker, 'community');
  await button(page, 'New post').click();
  await expect(button(page, 'Post to: Swift owners')).toBeVisible();
  await field(page, 'Your post').fill(QUESTION);
  await button(page, 'Post').click();
  await expect(button(page, 'Comments, 0')).toBeVisible();
  await expect(tab(page, 'Community')).toHaveAccessibleDescription('');

  const second = await anotherPhone();
  await signIn(second, server, helper, 'community');
  await button(second, 'See what owners are posting').click();
  await text(second, QUESTION).click();
  await field(second, 'Add a comment').fill(ANSWER);
  await button(second, 'Send').click();
  await expect(button(second, 'Comment options')).toBeVisible();

  await page.goto(`${server.url}/app/`);
  await expect(tab(page, 'Community')).toHaveAccessibleDescription('New activity');
  await tab(page, 'Community').click();
  await button(page, 'New activity').click();
  await text(page, 'commented on your post').click();
  await expect(page.locator('[aria-current=true]')).toContainText(ANSWER);
  await page.goBack();
  await page.goBack();
  await expect(tab(page, 'Community')).toHaveAccessibleDescription('');

  const third = await anotherPhone();
  await signIn(third, server, searcher, 'community');
  await button(third, 'Search').click();
  await field(third, 'Words, model or @handle').fill('clutches');
  await expect(third.getByRole('article')).toContainText(QUESTION);
  await expect(third.getByRole('article')).toContainText(ANSWER);
});

test('activity opens a comment deep in a long thread, where I reply, edit and follow a link', async ({
  page,
  server,
  owner,
}) => {
  const post = await addPost(owner);
  const friend = await server.signUp();
  for (let n = 1; n <= 105; n += 1) await addComment(owner, post, `Note ${n}.`);
  await addComment(friend, post, 'Pads are at https://parts.example/pads.');
  for (let n = 1; n <= 15; n += 1) await addComment(owner, post, `Later ${n}.`);
  await signIn(page, server, owner, 'activity');
  await text(page, 'commented on your post').click();
  const link = page.getByRole('link', { name: 'https://parts.example/pads', exact: true });
  await expect(link).toBeInViewport();

  await button(page, `Reply to @${friend.handle}`).click();
  await expect(field(page, 'Add a comment')).toBeFocused();
  await page.keyboard.type('Thnaks');
  await button(page, 'Send').click();
  const reply = page.locator('[aria-current=true]');
  await expect(text(reply, 'Thnaks')).toBeInViewport();
  await button(reply, 'Comment options').click();
  await answer(page, 'Edit');
  await field(page, 'Your comment').fill('Thanks');
  await button(page, 'Save').click();
  await expect(reply).toContainText(/edited.*Thanks/);
  expect(await itemsOf(friend, '/activity')).toMatchObject([{ kind: 'reply', text: 'Thanks' }]);

  await page.context().route('https://parts.example/**', (route) => route.fulfill({ body: 'Pads' }));
  const [opened] = await Promise.all([page.context().waitForEvent('page'), link.click()]);
  await expect(opened).toHaveURL('https://parts.example/pads');
});

test('I pin an old post to the top of my community, mute it and search there', async ({ page, server, owner }) => {
  const { id: communityId } = await addCommunity(owner);
  const welcome = await addPost(owner, { communityId, text: 'Welcome, riders' });
  await addPost(owner, { communityId, text: 'Sunday ride' });
  await addPost(owner, { text: 'Sunday lunch' });
  await signIn(page, server, owner, `communities/${communityId}`);
  const card = page.getByRole('article').filter({ hasText: welcome.text });
  for (const action of ['Pin to the community', 'Mute this post']) {
    await button(card, 'Post options').click();
    await answer(page, action);
    await expect(card).toContainText('Pinned');
  }
  await expect(text(page, "You won't hear of its comments")).toBeVisible();
  expect((await card.boundingBox()).y).toBeLessThan((await text(page, 'Sunday ride').boundingBox()).y);
  await button(page, 'Search this community').click();
  await page.getByPlaceholder('Search this community').fill('sunday');
  await expect(page.getByRole('article')).toHaveText([/Sunday ride/]);
});
