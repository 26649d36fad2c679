// Tries every route of the API, whatever is added to it, as each kind of caller, on one owner's things.
import { randomUUID } from 'node:crypto';
import { RECORD_TYPES } from '@pahiya/core/records';
import { decodeRoute, haversineKm } from '@pahiya/core/trips';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  addComment,
  addCommunity,
  addPost,
  crowdOf,
  follow,
  fromHome,
  HOME,
  itemsOf,
  join,
  report,
} from '../../test/support/community.js';
import { share } from '../../test/support/sharing.js';
import { useServer } from '../../test/support/useServer.js';
import { ROUTES } from '../src/routers/index.js';
import { addFamilyCar, addRecords } from './ownersRecords.js';

const server = useServer();
const ENDS = [HOME, fromHome(10, 10)];
const HIDDEN_TEXT = 'A post that was hidden';
let owner, things, family, secrets, ownView;

// Members come and go throughout.
const LISTS = Object.values(RECORD_TYPES).filter((type) => type !== RECORD_TYPES.vehicleMember);

const viewOfOwner = async () => ({
  records: await Promise.all(LISTS.map(({ path }) => itemsOf(owner, path))),
  posts: (await itemsOf(owner, '/posts')).map(({ id, status, text }) => ({ id, status, text })),
  comments: await itemsOf(owner, `/posts/${things.hidden.id}/comments`),
  communities: (await itemsOf(owner, '/communities?joined=true')).map(({ name, myRole }) => ({ name, myRole })),
});

beforeAll(async () => {
  owner = await server.signUp({ email: 'planted.address@pahiya.example', phone: '+919812345670', isPremium: true });
  const records = await addRecords(owner);
  family = await addFamilyCar(owner, records);
  await formerMember();
  const community = await addCommunity(owner);
  const links = { communityId: community.id, vehicleId: records.privateVehicle.id, tripId: records.trip.id };
  const [post, hidden] = [await addPost(owner, links), await addPost(owner, { ...links, text: HIDDEN_TEXT })];
  await addPost(owner, { vehicleId: records.vehicle.id });
  await addComment(owner, hidden, HIDDEN_TEXT);
  for (const { id } of [post, hidden]) await owner.post(`/posts/${id}/link`).expect(201);
  const postLinks = (await server.ctx.db.postLink.findMany()).map(({ code }) => ({ id: code }));
  for (const reporter of await crowdOf(server, 3)) await report(reporter, hidden);
  things = { ...records, community, post, hidden, postLinks, comment: await addComment(owner, post) };
  secrets = [
    'SECRET',
    'KA05ZZ4821',
    ':7654321',
    '91827.36',
    'planted.address',
    '9812345670',
    records.privateVehicle.id,
    records.photo.id,
    records.paperCopy.id,
    records.licenceCopy.id,
  ];
  ownView = await viewOfOwner();
});

async function neighbour(account) {
  const person = await server.signUp(account);
  await Promise.all([follow(person, owner), join(person, things.community)]);
  return person;
}

const removeFromFamily = ({ id }) => owner.delete(`/vehicles/${family.vehicleId}/members/${id}`);

async function member() {
  const person = await share(owner, family.vehicleId, await neighbour());
  onTestFinished(() => removeFromFamily(person));
  return person;
}

async function formerMember() {
  const person = await share(owner, family.vehicleId, await server.signUp());
  await removeFromFamily(person).expect(204);
  return person;
}

/** Whether a request is one of those that a member may make about one of the owner's records. */
function isOpenToMembers(method, url) {
  const [type] = Object.entries(family.shared).find(([, { id }]) => url.includes(`/${id}`)) ?? [];
  return method === 'get' ? Boolean(type) && !url.includes('/invites') : isForAll(method, type);
}

const isForAll = (method, type) => type === 'reminder' || (method !== 'delete' && /^paper/.test(type));

const NOT_STAFF = { staff: 'forbidden' };

/** Each kind of caller, and the error that each audience of route gives them at the door. */
const CALLERS = {
  'a signed-out caller': {
    make: () => server.signedOut,
    refused: { anyAccount: 'unauthorized', signedIn: 'unauthorized', member: 'unauthorized', staff: 'unauthorized' },
  },
  'a stranger': { make: neighbour, refused: NOT_STAFF },
  'a member of the owner’s vehicle': { make: member, refused: NOT_STAFF, isMember: true, knowsFamily: true },
  'a former member': { make: formerMember, refused: NOT_STAFF, knowsFamily: true },
  'a blocked person': {
    make: neighbour,
    prepare: ({ id }) => owner.post(`/users/${id}/blocks`).expect(204),
    refused: NOT_STAFF,
    isBlocked: true,
  },
  'a suspended person': {
    make: () => neighbour({ suspended: true }),
    refused: { member: 'suspended', staff: 'suspended' },
  },
  'another community’s moderator': { make: neighbour, prepare: addCommunity, refused: NOT_STAFF },
  staff: { make: () => neighbour({ role: 'platformModerator' }), refused: {} },
};

/** The owner's things that a path parameter can name, by the part of the path before it. */
function candidatesFor(collection, knowsFamily) {
  const [type] = Object.entries(RECORD_TYPES).find(([, { path }]) => path === `/${collection}`) ?? [];
  const named = {
    vehicles: [things.vehicle, things.privateVehicle],
    media: [things.photo],
    users: [owner],
    members: [owner],
    bans: [owner],
    communities: [things.community],
    posts: [things.post, things.hidden],
    p: things.postLinks,
    comments: [things.comment],
  };
  const ofFamily = (knowsFamily && family.all[type]) || [];
  return (named[collection] ?? [things[type] ?? { id: randomUUID() }]).concat(ofFamily);
}

function pathsFor(path, knowsFamily) {
  const [match, collection] = /([^/]+)\/:\w+/.exec(path) ?? [];
  if (!match) return [path];
  return candidatesFor(collection, knowsFamily).flatMap(({ id }) =>
    pathsFor(path.replace(match, `${collection}/${id}`), knowsFamily),
  );
}

/** No query, and each filter of the route's that can be pointed at the owner. */
function queriesFor(route, isStaff) {
  const filters = [
    { authorId: owner.id },
    { userId: owner.id },
    { q: owner.handle },
    { communityId: things.community.id },
    { targetId: things.hidden.id },
    { vehicleId: things.privateVehicle.id },
    { vehicleId: family.vehicleId },
    { tripId: things.trip.id },
    HOME,
    ...(isStaff ? [] : [{ reason: 'spam' }]),
  ];
  const usable = filters.filter((filter) => Object.keys(filter)[0] in (route.query?.shape ?? {}));
  return ['', ...usable.map((filter) => `?${new URLSearchParams(filter)}`)];
}

/** A body that makes most writes valid, so that they reach their permission checks. */
const bodyFor = ({ body, consumes, path }) => {
  if (!body || consumes) return undefined;
  const isRecord = Object.values(RECORD_TYPES).some((type) => path.startsWith(type.path));
  // Reports through its link would rightly hide the owner's post.
  if (isRecord || path === '/p/:code/reports') return {};
  return {
    text: 'Hello',
    name: randomUUID(),
    role: 'member',
    targetType: 'post',
    targetId: things.hidden.id,
    action: 'hide',
    reason: 'spam',
  };
};

function positionsIn(value) {
  if (!value || typeof value !== 'object') return [];
  const own = [
    ...(typeof value.route === 'string' ? decodeRoute(value.route).flat() : []),
    ...(typeof value.lat === 'number' ? [value] : []),
  ];
  return [...own, ...Object.values(value).flatMap(positionsIn)];
}

const isOwnersAlone = (path) =>
  ['/media', ...Object.values(RECORD_TYPES).map((type) => type.path)].some((start) => path.startsWith(`${start}/:`));

describe.each(Object.entries(CALLERS))('%s', (kind, { make, prepare, refused, isBlocked, isMember, knowsFamily }) => {
  const isStaff = kind === 'staff';

  test.each(ROUTES.map((route) => [route.method, route.path, route]))('%s %s', async (method, path, route) => {
    const caller = await make();
    await prepare?.(caller);
    const mayReview = isStaff && (route.who === 'staff' || path.startsWith('/moderation/'));
    const unseen = [
      // A member may know that there is a receipt or a cover, but cannot open it.
      ...(isMember ? secrets.filter((secret) => secret !== things.photo.id) : [...secrets, 'FAMILY']),
      ...(mayReview ? [] : [HIDDEN_TEXT]),
      ...(isBlocked && route.who !== 'anyone' ? [owner.handle, things.post.text] : []),
    ];
    // Staff may rename or ban anything, which would only make the owner's view differ at the end.
    const body = isStaff && (method === 'patch' || /bans|name-reset/.test(path)) ? {} : bodyFor(route);

    for (const url of pathsFor(path, knowsFamily).flatMap((one) =>
      queriesFor(route, isStaff).map((query) => one + query),
    )) {
      const isOpen = Boolean(isMember) && isOpenToMembers(method, url);
      // What a member may change would make the owner's view differ at the end.
      if (isOpen && method !== 'get') continue;
      const reply = await caller[method](url, body);
      if (refused[route.who]) expect(reply.body.error?.code, url).toBe(refused[route.who]);
      else if (route.who !== 'anyone') expect(['unauthorized', 'suspended'], url).not.toContain(reply.body.error?.code);
      if (isStaff && route.who === 'staff') expect(reply.status, url).not.toBe(403);
      if (isOwnersAlone(path) || url.startsWith(`/posts/${things.hidden.id}`)) expect(reply.ok, url).toBe(isOpen);
      if (!isStaff && path.startsWith('/moderation/'))
        expect(reply.body.items?.length || reply.status === 204, url).toBeFalsy();
      expect(reply.status, url).not.toBe(500);
      expect(
        unseen.filter((secret) => reply.text?.includes(secret)),
        url,
      ).toEqual([]);
      expect(
        positionsIn(reply.type === 'application/json' && reply.body).filter((at) =>
          ENDS.some((end) => haversineKm(at, end) < 0.5),
        ),
        url,
      ).toEqual([]);
    }
  });
});

test('a stranger does see what is public, and no one has changed anything of the owner’s', async () => {
  const feed = await itemsOf(await neighbour(), '/feed');
  expect(feed).toMatchObject([{ vehicle: { model: 'Swift' } }, { id: things.post.id }]);
  expect(positionsIn(feed)).not.toEqual([]);
  expect(await viewOfOwner()).toEqual(ownView);
});
