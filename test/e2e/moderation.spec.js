import { addCommunity, addPost, join, report } from '../support/community.js';
import { addMod, STAFF } from '../support/mods.js';
import { DESK, giveReason, signInToConsole } from '../support/staffConsole.js';
import { answer, button, expect, field, signIn, tab, test, text } from './fixtures.js';

const remove = (moderator, { id }) =>
  moderator
    .post('/moderation/actions', { targetType: 'post', targetId: id, action: 'remove', reason: 'Spam' })
    .expect(204);

test('an owner is told of a decision that came first, and bans a member who has blocked them', async ({
  page,
  server,
  owner,
}) => {
  const member = await server.signUp();
  const staff = await server.signUp(STAFF);
  const community = await addCommunity(owner);
  await join(member, community);
  await member.post(`/users/${owner.id}/blocks`);
  const post = await addPost(member, { communityId: community.id });
  await report(staff, post);
  await signIn(page, server, owner, `communities/${community.id}?view=reports`);
  await button(page, 'Hide').click();
  await button(page, 'Needs a second look').click();
  await remove(staff, post);
  await button(page, 'Hide').click();
  await expect(text(page, 'Another moderator has already removed it.')).toBeVisible();
  await expect(text(page, 'All clear')).toBeVisible();

  await tab(page, 'Members').click();
  await button(page, `Role of @${member.handle}`).click();
  await answer(page, 'Ban from community');
  await button(page, 'Spam or adverts').click();
  await button(page, 'Ban').click();
  await button(page, 'Banned people').click();
  await member.post(`/communities/${community.id}/members`).expect(403);
  await button(page, `Lift ban @${member.handle}`).click();
  await button(page, 'A mistake').click();
  await button(page, 'Lift ban').click();
  await expect(text(page, 'No one is banned')).toBeVisible();
});

test('staff list a word, and are told when a colleague has decided or edited first', async ({
  server,
  owner,
  anotherPhone,
}) => {
  const colleague = await server.signUp(STAFF);
  const desk = await anotherPhone(DESK);
  await signInToConsole(desk, server, await server.signUp(STAFF), 'word-list');
  await field(desk, 'Words and phrases').fill('lottery\n\neasy money');
  await button(desk, 'Save list').click();
  await giveReason(desk, 'Save list', 'Scam');
  await expect(text(desk, '2 words')).toBeVisible();

  const post = await addPost(owner, { text: 'Easy money!' });
  await desk.getByRole('link', { name: 'Reports' }).click();
  await expect(text(desk, 'Held by the word list')).toBeVisible();
  await button(desk, 'Restore').click();
  await remove(colleague, post);
  await answer(desk, 'Breaks no rule');
  await answer(desk, 'Restore');
  await expect(text(desk, 'is now removed')).toBeVisible();
  await answer(desk, 'See it as it is now');
  await expect(text(desk, 'No open reports')).toBeVisible();

  const mod = await addMod(colleague);
  const path = `/staff/mods/${mod.id}`;
  await desk.goto(`${server.url}/console/catalogue/${mod.id}`);
  await field(desk, 'Description').fill('Washable');
  await colleague.put(path, { ...mod, priceMaxInr: 3000, reason: 'Price update' }).expect(200);
  await button(desk, 'Save mod').click();
  await answer(desk, 'Correction');
  await answer(desk, 'Save');
  await answer(desk, 'See it as it is now');
  await expect(field(desk, 'Highest price (₹)')).toHaveValue('3000');
  await button(desk, 'Save mod').click();
  await giveReason(desk, 'Save', 'Correction');
  expect((await colleague.get(path)).body).toMatchObject({ description: 'Washable', priceMaxInr: 3000 });
});
