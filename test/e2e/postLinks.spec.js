import { addPost, itemsOf } from '../support/community.js';
import { STAFF } from '../support/mods.js';
import { addPhoto } from '../support/photos.js';
import { answer, button, expect, signIn, test, text } from './fixtures.js';

test('an author makes a link, a stranger reads it without script and reports it, and it is withdrawn', async ({
  page,
  context,
  server,
  owner,
  anotherPhone,
}) => {
  const photo = await addPhoto(owner, { isShared: true });
  const post = await addPost(owner, { text: 'New alloys at last', photoIds: [photo.id] });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, server, owner, `posts/${post.id}`);
  await button(page, 'Post options').click();
  await answer(page, 'Public link');
  await expect(text(page, 'Anyone with the link can see this post')).toBeVisible();
  await button(page, 'Make the link').click();
  await button(page, 'Send the link').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());

  const plain = await anotherPhone({ javaScriptEnabled: false });
  await plain.goto(url);
  await expect(text(plain, 'New alloys at last')).toBeVisible();
  await expect(plain.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 400);

  const reporting = await anotherPhone();
  const href = await plain.getByRole('link', { name: 'Report this post' }).getAttribute('href');
  const reporter = await server.signUp(STAFF);
  await signIn(reporting, server, reporter, href.replace('/app/', ''));
  await reporting.getByRole('radio', { name: 'Spam or adverts' }).click();
  await button(reporting, 'Send report').click();
  await button(reporting, 'Go to Pahiya').click();
  await expect(button(reporting, 'Add vehicle')).toBeVisible();
  expect(await itemsOf(reporter, '/moderation/queue')).toMatchObject([{ targetId: post.id }]);

  await button(page, 'Withdraw').click();
  await answer(page, 'Withdraw');
  await expect(button(page, 'Make the link')).toBeVisible();
  await plain.reload();
  await expect(plain.getByRole('heading', { name: "This link doesn't work" })).toBeVisible();
});
