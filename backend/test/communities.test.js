import { expect, test } from 'vitest';
import { addComment, addCommunity, addPost, crowdOf, follow, itemsOf, join } from '../../test/support/community.js';
import { useServer } from '../../test/support/useServer.js';
import { transaction } from '../src/database.js';
import { eraseFromCommunity } from '../src/services/community/erasure.js';

const server = useServer();

const namesAt = async (person, path) => (await itemsOf(person, path)).map(({ name }) => name);
const rolesIn = async (person, { id }) =>
  (await itemsOf(person, `/communities/${id}/members`)).map(({ userId, role }) => [userId, role]);

test('suggestions put my model first, then my type, then everyone, and leave other vehicles out', async () => {
  const [founder, me] = await crowdOf(server, 2);
  await me.add('vehicle', { model: 'Wagon R' });
  await addCommunity(founder, { name: 'Everyone' });
  await addCommunity(founder, { name: 'Cars', vehicleType: 'car' });
  await addCommunity(founder, { name: 'Bikes', vehicleType: 'bike' });
  await addCommunity(founder, { name: 'Nexons', make: 'Tata', model: 'Nexon' });
  const mine = await addCommunity(founder, { name: 'Tall boys', make: 'maruti', model: 'WagonR' });
  expect(mine).toMatchObject({ make: 'Maruti Suzuki', vehicleType: 'car', memberCount: 1, myRole: 'owner' });
  expect(await namesAt(me, '/communities/suggested')).toEqual(['Tall boys', 'Cars', 'Everyone']);
  await join(me, mine);
  expect(await namesAt(me, '/communities/suggested')).toEqual(['Cars', 'Everyone']);
  expect(await namesAt(me, '/communities?joined=true')).toEqual(['Tall boys']);
});

test('names are unique whatever their case and spacing, and search treats signs as text', async () => {
  const me = await server.signUp();
  await addCommunity(me, { name: 'Konkan 100% Club', description: 'घाट और समुद्र' });
  expect((await me.post('/communities', { name: ' konkan  100% CLUB' }).expect(409)).body.error.code).toBe('nameTaken');
  await me.patch(`/communities/${(await addCommunity(me)).id}`, { name: 'KONKAN 100% club' }).expect(409);
  for (const q of ['club KONKAN', '%', 'समुद्र']) {
    expect(await namesAt(me, `/communities?q=${encodeURIComponent(q)}`)).toEqual(['Konkan 100% Club']);
  }
  expect(await namesAt(me, '/communities?q=_')).toEqual([]);
});

test('an edit changes only what it names', async () => {
  const me = await server.signUp();
  const community = await addCommunity(me, { vehicleType: 'bike', description: 'Sunday rides' });
  const { body } = await me.patch(`/communities/${community.id}`, { rules: 'Wear a helmet' }).expect(200);
  expect(body).toEqual({ ...community, rules: 'Wear a helmet' });
});

test("staff's edit of someone else's community is logged, and its owner's is not", async () => {
  const [owner, staff] = [await server.signUp(), await server.signUp({ role: 'platformModerator' })];
  const { id, name } = await addCommunity(owner);
  await owner.patch(`/communities/${id}`, { description: 'Street races' }).expect(200);
  await staff.patch(`/communities/${id}`, { name, description: 'Track days' }).expect(200);
  expect((await staff.get(`/moderation/actions?targetId=${id}`)).body.items).toMatchObject([
    { action: 'editCommunity', actor: { id: staff.id }, reason: `Changed description of ${name}` },
  ]);
});

test('joining and leaving at once, with repeats, keeps the count, and members page in order', async () => {
  const [owner, ...people] = await crowdOf(server, 9);
  const community = await addCommunity(owner);
  const members = `/communities/${community.id}/members`;
  await Promise.all([...people, ...people, owner].map((person) => join(person, community)));
  await Promise.all([0, 0, 1].map((n) => people[n].delete(members).expect(204)));
  expect((await owner.get(`/communities/${community.id}`)).body).toMatchObject({ memberCount: 7, myRole: 'owner' });
  const { body: first } = await owner.get(`${members}?limit=4`);
  const rest = await itemsOf(owner, `${members}?cursor=${first.nextCursor}`);
  expect([first.items[0].userId, rest.length]).toEqual([owner.id, 3]);
});

test('a community is never left without an owner', async () => {
  const [owner, member, moderator] = await crowdOf(server, 3);
  const community = await addCommunity(owner);
  const members = `/communities/${community.id}/members`;
  const post = await addPost(owner, { communityId: community.id });
  await join(member, community);
  await join(moderator, community);
  await owner.patch(`${members}/${moderator.id}`, { role: 'moderator' }).expect(204);
  await moderator.patch(`${members}/${member.id}`, { role: 'moderator' }).expect(403);
  await owner.patch(`${members}/${owner.id}`, { role: 'member' }).expect(409);
  await owner.delete(members).expect(204);
  expect(await rolesIn(member, community)).toEqual([
    [moderator.id, 'owner'],
    [member.id, 'member'],
  ]);

  await moderator.patch(`${members}/${owner.id}`, { role: 'owner' }).expect(404);
  await moderator.patch(`${members}/${member.id}`, { role: 'owner' }).expect(204);
  expect(await rolesIn(member, community)).toEqual([
    [member.id, 'owner'],
    [moderator.id, 'moderator'],
  ]);

  await Promise.all([member, moderator].map((person) => person.delete(members).expect(204)));
  await member.get(`/communities/${community.id}`).expect(404);
  expect((await member.get(`/posts/${post.id}`).expect(200)).body.communityId).toBeNull();
});

test('a script that starts communities is stopped', async () => {
  const me = await server.signUp();
  await Promise.all(Array.from({ length: 20 }, () => addCommunity(me, { vehicleType: 'autoRickshaw' })));
  await me.post('/communities', { name: 'One too many' }).expect(429).expect('Retry-After', /\d+/);
});

test('people are found by handle, followed once, and listed', async () => {
  const [me, rider] = [await server.signUp(), await server.signUp({ handle: 'ghat_runner' })];
  expect(await itemsOf(me, '/users?q=%20@GHAT_')).toMatchObject([{ id: rider.id, isFollowing: false }]);
  expect(await itemsOf(me, '/users?q=%25')).toEqual([]);
  await Promise.all([follow(me, rider), follow(me, rider)]);
  await me.post(`/users/${me.id}/followers`).expect(400);
  expect((await me.get(`/users/${rider.id}`)).body).toMatchObject({
    followerCount: 1,
    followingCount: 0,
    isFollowing: true,
  });
  expect(await itemsOf(me, `/users/${rider.id}/followers`)).toMatchObject([{ id: me.id }]);
  expect(await itemsOf(rider, `/users/${me.id}/following`)).toMatchObject([{ id: rider.id }]);
});

test('blocking hides two people from each other until it is lifted', async () => {
  const [host, me, pest] = await crowdOf(server, 3);
  const community = await addCommunity(host);
  const post = await addPost(host);
  for (const person of [me, pest]) {
    await join(person, community);
    await addPost(person, { communityId: community.id });
    await addComment(person, post);
  }
  await follow(pest, me);
  await me.post(`/users/${pest.id}/blocks`).expect(204);
  await pest.delete(`/users/${me.id}/blocks`).expect(204);
  for (const [one, other] of [
    [me, pest],
    [pest, me],
  ]) {
    await one.get(`/users/${other.id}`).expect(404);
    await one.post(`/users/${other.id}/followers`).expect(404);
    for (const path of [
      '/feed',
      `/posts/${post.id}/comments`,
      `/communities/${community.id}/members`,
      `/users?q=${other.handle}`,
    ]) {
      expect(JSON.stringify(await itemsOf(one, path))).not.toContain(other.id);
    }
  }
  expect(await itemsOf(me, '/me/blocks')).toMatchObject([{ id: pest.id }]);
  await me.delete(`/users/${pest.id}/blocks`).expect(204);
  expect((await pest.get(`/users/${me.id}`).expect(200)).body.isFollowing).toBe(false);
});

test('someone who is leaving shows to no one, and their erasure mends counts and hands their community on', async () => {
  const [leaver, stayer] = await crowdOf(server, 2);
  const community = await addCommunity(leaver);
  await Promise.all([join(stayer, community), follow(stayer, leaver), follow(leaver, stayer)]);
  await addPost(leaver, { communityId: community.id });
  const post = await addPost(stayer);
  await Promise.all([addComment(leaver, post), leaver.post(`/posts/${post.id}/likes`)]);

  await server.ctx.db.user.update({ where: { id: leaver.id }, data: { deletionRequestedAt: new Date() } });
  await stayer.get(`/users/${leaver.id}`).expect(404);
  expect(await itemsOf(stayer, '/feed')).toMatchObject([{ id: post.id }]);
  expect(await itemsOf(stayer, `/posts/${post.id}/comments`)).toEqual([]);
  expect((await stayer.get(`/users/${stayer.id}`)).body).toMatchObject({ followerCount: 0, followingCount: 0 });

  await transaction(server.ctx, async (db) => {
    await eraseFromCommunity(db, leaver.id);
    await db.user.delete({ where: { id: leaver.id } });
  });
  expect(await itemsOf(stayer, '/feed')).toMatchObject([{ likeCount: 0, commentCount: 0 }]);
  expect((await stayer.get(`/communities/${community.id}`)).body).toMatchObject({
    memberCount: 1,
    myRole: 'owner',
    creatorId: null,
  });
});

test('a people search gives handles, then names, then matches in the middle, each once across pages', async () => {
  const people = [
    ['zoya_a', 'Zoya Khan'],
    ['zoya_b', null],
    ['biker_one', 'Zoya Ali'],
    ['biker_two', 'ZOYA Shah'],
    ['ms_zoya', 'Anita'],
    ['biker_three', 'Farah Zoya शर्मा'],
  ];
  for (const [handle, displayName] of people) await server.signUp({ handle, displayName });
  const me = await server.signUp();
  const found = [];
  for (let next = ''; next !== null;) {
    const { body } = await me.get(`/users?q=Zoya&limit=1${next && `&cursor=${next}`}`).expect(200);
    found.push(...body.items.map(({ handle }) => handle));
    next = body.nextCursor;
  }
  expect(found).toEqual(people.map(([handle]) => handle));
  expect(await itemsOf(me, `/users?q=${encodeURIComponent('शर्मा')}`)).toMatchObject([{ handle: 'biker_three' }]);
});

test('the member count drops as someone asks for deletion, and returns if they cancel', async () => {
  const [owner, member] = await crowdOf(server, 2);
  const community = await addCommunity(owner);
  await join(member, community);
  for (const [deletionRequestedAt, memberCount] of [
    [new Date(), 1],
    [null, 2],
  ]) {
    await server.ctx.db.user.update({ where: { id: member.id }, data: { deletionRequestedAt } });
    expect(await itemsOf(owner, '/communities?joined=true')).toMatchObject([{ memberCount }]);
  }
});
