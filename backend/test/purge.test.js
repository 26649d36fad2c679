import { DAY_MS } from '@pahiya/core/dates';
import { RECORD_TYPES } from '@pahiya/core/records';
import { beforeAll, expect, test } from 'vitest';
import {
  addComment,
  addCommunity,
  addPost,
  addRecordedTrip,
  crowdOf,
  driveThrough,
  follow,
  join,
  report,
} from '../../test/support/community.js';
import { addMod, STAFF, suggestMod } from '../../test/support/mods.js';
import { addPapers } from '../../test/support/papers.js';
import { addPhoto, storedFiles } from '../../test/support/photos.js';
import { share } from '../../test/support/sharing.js';
import { useServer } from '../../test/support/useServer.js';
import purgeJob from '../src/jobs/purgeAccounts.js';

const server = useServer();

// Everything that the person writes holds their name.
const NAME = 'zoravar';
const PHONE = '9812345670';
const PLATE = 'MH12ZV4821';

const rowsOf = async (sql, values) => (await server.ctx.pool.query(sql, values)).rows;

/** The tables, in any schema, in which some column of some row holds one of the traces. */
async function tablesHolding(traces) {
  const tables = await rowsOf('SELECT relid::regclass::text AS name FROM pg_stat_user_tables');
  const found = [];
  for (const { name } of tables) {
    const rows = await rowsOf(`SELECT FROM ${name} t WHERE t::text ~* $1 LIMIT 1`, [traces.join('|')]);
    if (rows.length) found.push(name);
  }
  return found;
}

async function fillGarage(person) {
  await person.post('/vehicles/lookup', { plate: PLATE }).expect(200);
  const { id: vehicleId } = await person.add('vehicle', {
    plate: PLATE,
    variant: NAME,
    isPublic: true,
    odometerKm: 900,
  });
  await person.patch(`/vehicles/${vehicleId}`, { odometerKm: 950 }).expect(200);
  const { id: tripId } = await addRecordedTrip(person, vehicleId, driveThrough([0, 0], [8, 0]));
  await person.add('tour', { title: NAME });
  await person.add('tripBill', { tripId, note: NAME });
  await person.add('savedPlace', { tripId, name: NAME });
  await person.add('maintenanceEvent', { vehicleId, notes: NAME });
  await person.add('reminder', { vehicleId });
  await person.add('expense', { vehicleId, note: NAME });
  await person.add('reading', { vehicleId });
  await person.add('freeCharge', { vehicleId, note: NAME });
  await person.add('ownership', { vehicleId });
  await person.add('earning', { vehicleId, note: NAME });
  await person.add('fixedPayment', { vehicleId, note: NAME });
  const { id: repeatingCostId } = await person.add('repeatingCost', { vehicleId, note: NAME });
  await person.add('paymentChange', { repeatingCostId });
  await person.put('/me/email-reminders', { isOn: true }).expect(200);
  await addPapers(person, vehicleId, NAME);
  await person.add('buildEntry', { vehicleId, title: NAME });
  const { id: albumId } = await person.add('album', { name: NAME });
  const { id: photoId } = await addPhoto(person, { albumId });
  await person.delete(`/photos/${(await addPhoto(person)).id}`).expect(204);
  await person.patch('/me', { avatarPhotoId: photoId, shareAvatar: true }).expect(200);
  await person.put(`/wishlist/${(await addMod(person)).id}`, { vehicleId });
  await suggestMod(person, { name: NAME });
  const receipt = server.store.receiptFor(NAME, new Date(Date.now() + 30 * DAY_MS));
  await person.post('/me/purchases', { receipt }).expect(200);
  return { vehicleId, tripId, photoIds: [photoId] };
}

async function fillCommunity(person, friend, shared) {
  const [blocked, blocker] = await crowdOf(server, 2);
  const staff = await server.signUp(STAFF);
  const community = await addCommunity(person);
  await addCommunity(person, { name: `Only ${NAME}` });
  await join(friend, community);
  const post = await addPost(person, { kind: 'tripStory', text: NAME, communityId: community.id, ...shared });
  await person.post(`/posts/${post.id}/link`).expect(201);
  const friendsPost = await addPost(friend, { communityId: community.id });
  const comment = await addComment(person, friendsPost, NAME);
  for (const one of [post, friendsPost]) {
    await addComment(friend, one);
    await Promise.all([person, friend].map((fan) => fan.post(`/posts/${one.id}/likes`)));
  }
  await person.put(`/posts/${friendsPost.id}/mute`).expect(204);
  await Promise.all([follow(person, friend), follow(friend, person)]);
  await Promise.all([person.post(`/users/${blocked.id}/blocks`), blocker.post(`/users/${person.id}/blocks`)]);

  await server.ctx.db.ban.create({ data: { communityId: community.id, userId: person.id, createdAt: new Date() } });
  await report(person, friendsPost);
  for (const [targetType, target] of Object.entries({ post, comment, user: person })) {
    await report(friend, target, targetType);
    const verdict = { targetType, targetId: target.id, action: 'dismiss', reason: `${NAME} did nothing wrong` };
    await staff.post('/moderation/actions', verdict).expect(204);
  }
  return { community, friendsPost, written: [post.id, comment.id] };
}

const scene = {};

beforeAll(async () => {
  const friend = await server.signUp();
  // The same bytes as the person's photos.
  const friendsPhoto = await addPhoto(friend);
  const friendsFiles = await storedFiles(server);
  const profile = { handle: NAME, displayName: NAME, email: `${NAME}@pahiya.example`, phone: `+91${PHONE}` };
  const person = await server.signUp({ ...STAFF, ...profile });
  const garage = await fillGarage(person);
  const { written, ...shared } = await fillCommunity(person, friend, garage);
  // A member's devices must be told which ids to drop, so this one goes too.
  const driver = await share(person, garage.vehicleId, await server.signUp());
  await driver.delete('/me').expect(200);

  const records = await server.ctx.db.recordVersion.findMany({ where: { ownerId: person.id } });
  const { id: vehicleId } = await friend.add('vehicle');
  await (await share(friend, vehicleId, person)).add('expense', { vehicleId, note: NAME });
  const sessions = await server.ctx.db.session.findMany({ where: { userId: person.id } });
  const traces = [NAME, PHONE, PLATE, ...written, ...[person, ...records, ...sessions].map(({ id }) => id)];
  Object.assign(scene, shared, {
    friend,
    friendsPhoto,
    friendsFiles,
    records,
    traces,
    filled: await tablesHolding(traces),
  });

  await person.delete('/me').expect(200);
  server.clock.advance(14 * DAY_MS);
  await purgeJob.run(server.ctx);
  server.clock.reset();
});

test('the person had every type of record, and a row in every table that can name a person', async () => {
  const personal = await rowsOf(
    `SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = '"User"'::regclass`,
  );
  expect(personal.filter(({ name }) => !scene.filled.includes(name))).toEqual([]);
  expect(new Set(scene.records.map(({ type }) => type))).toEqual(new Set(Object.keys(RECORD_TYPES)));
});

test('after the purge, no column of any table holds anything of theirs, but for the id of what was erased', async () => {
  expect(await tablesHolding(scene.traces)).toEqual(['"RestoreEntry"']);
  const listed = await rowsOf('SELECT "kind" FROM "RestoreEntry" t WHERE t::text ~* $1', [scene.traces.join('|')]);
  expect(listed).toEqual([{ kind: 'erasure' }]);
});

test("their files are gone, and another person's upload of the same bytes still opens", async () => {
  expect(await storedFiles(server)).toEqual(scene.friendsFiles);
  await scene.friend.get(scene.friendsPhoto.blobUrl).expect(200);
});

test('the counts are mended, and their community has a new owner', async () => {
  const { db } = server.ctx;
  const { friend, friendsPost, community } = scene;
  expect(await db.post.findMany()).toMatchObject([{ id: friendsPost.id, likeCount: 1, commentCount: 1 }]);
  expect(await db.community.findMany()).toMatchObject([{ id: community.id, memberCount: 1 }]);
  expect(await db.membership.findMany()).toMatchObject([{ userId: friend.id, role: 'owner' }]);
});
