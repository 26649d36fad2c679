// Tries every route of the API, whatever is added to it, as each kind of caller, on one owner's things.
import { randomUUID } from 'node:crypto';
import { RECORD_TYPES } from '@pahiya/core/records';
import { decodeRoute, haversineKm } from '@pahiya/core/trips';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  addComment,
  addCommunity,
  addPost,
  addRecordedTrip,
  crowdOf,
  driveThrough,
  follow,
  fromHome,
  HOME,
  itemsOf,
  join,
  report,
} from '../../test/support/community.js';
import { addPapers } from '../../test/support/papers.js';
import { addPhoto } from '../../test/support/photos.js';
import { useServer } from '../../test/support/useServer.js';
import { ROUTES } from '../src/routers/index.js';

const server = useServer();
const ENDS = [HOME, fromHome(10, 10)];
const HIDDEN_TEXT = 'A post that was hidden';
let owner, things, secrets, ownView;

async function addRecords() {
  const vehicle = await owner.add('vehicle', { isPublic: true, plate: 'KA05ZZ4821', odometerKm: 7_654_321 });
  const privateVehicle = await owner.add('vehicle', { model: 'SECRET model' });
  const [photo, vehicleId] = [await addPhoto(owner), vehicle.id];
  await owner.patch(`/vehicles/${vehicleId}`, { coverPhotoId: photo.id }).expect(200);
  const trip = await addRecordedTrip(owner, privateVehicle.id, driveThrough([0, 0], [10, 0], [10, 10]));
  await owner.add('buildEntry', { vehicleId: privateVehicle.id, title: 'SECRET build' });
  const repeatingCost = await owner.add('repeatingCost', { vehicleId, note: 'SECRET loan' });
  return {
    vehicle,
    privateVehicle,
    photo,
    trip,
    tour: await owner.add('tour', { title: 'SECRET tour' }),
    tripBill: await owner.add('tripBill', { tripId: trip.id, note: 'SECRET hotel' }),
    savedPlace: await owner.add('savedPlace', { tripId: trip.id, name: 'SECRET door', ...HOME }),
    buildEntry: await owner.add('buildEntry', { vehicleId, costInr: 91_827.36, photoIds: [photo.id] }),
    expense: await owner.add('expense', { vehicleId, amountInr: 91_827.36, note: 'SECRET note' }),
    reading: await owner.add('reading', { vehicleId, odometerKm: 7_654_321 }),
    freeCharge: await owner.add('freeCharge', { vehicleId, note: 'SECRET charger' }),
    ownership: await owner.add('ownership', { vehicleId, purchaseInr: 91_827.36 }),
    earning: await owner.add('earning', { vehicleId, note: 'SECRET fare' }),
    fixedPayment: await owner.add('fixedPayment', { vehicleId, note: 'SECRET rent' }),
    repeatingCost,
    paymentChange: await owner.add('paymentChange', { repeatingCostId: repeatingCost.id }),
    maintenanceEvent: await owner.add('maintenanceEvent', { vehicleId, workshop: 'SECRET workshop' }),
    reminder: await owner.add('reminder', { vehicleId }),
    ...(await addPapers(owner, vehicleId)),
    album: await owner.add('album', { name: 'SECRET album' }),
  };
}

const viewOfOwner = async () => ({
  records: await Promise.all(Object.values(RECORD_TYPES).map(({ path }) => itemsOf(owner, path))),
  posts: (await itemsOf(owner, '/posts')).map(({ id, status, text }) => ({ id, status, text })),
  comments: await itemsOf(owner, `/posts/${things.hidden.id}/comments`),
  communities: (await itemsOf(owner, '/communities?joined=true')).map(({ name, myRole }) => ({ name, myRole })),
});

beforeAll(async () => {
  owner = await server.signUp({ email: 'planted.address@pahiya.example', phone: '+919812345670' });
  const records = await addRecords();
  const community = await addCommunity(owner);
  const links = { communityId: community.id, vehicleId: records.privateVehicle.id, tripId: records.trip.id };
  const [post, hidden] = [await addPost(owner, links), await addPost(owner, { ...links, text: HIDDEN_TEXT })];
  await addPost(owner, { vehicleId: records.vehicle.id });
  await addComment(owner, hidden, HIDDEN_TEXT);
  for (const reporter of await crowdOf(server, 3)) await report(reporter, hidden);
  things = { ...records, community, post, hidden, comment: await addComment(owner, post) };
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

const NOT_STAFF = { staff: 'forbidden' };

/** Each kind of caller, and the error that each audience of route gives them at the door. */
const CALLERS = {
  'a signed-out caller': {
    make: () => server.signedOut,
    refused: { anyAccount: 'unauthorized', signedIn: 'unauthorized', member: 'unauthorized', staff: 'unauthorized' },
  },
  'a stranger': { make: neighbour, refused: NOT_STAFF },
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
function candidatesFor(collection) {
  const [type] = Object.entries(RECORD_TYPES).find(([, { path }]) => path === `/${collection}`) ?? [];
  const named = {
    vehicles: [things.vehicle, things.privateVehicle],
    media: [things.photo],
    users: [owner],
    members: [owner],
    bans: [owner],
    communities: [things.community],
    posts: [things.post, things.hidden],
    comments: [things.comment],
  };
  return named[collection] ?? [things[type] ?? { id: randomUUID() }];
}

function pathsFor(path) {
  const [match, collection] = /([^/]+)\/:\w+/.exec(path) ?? [];
  if (!match) return [path];
  return candidatesFor(collection).flatMap(({ id }) => pathsFor(path.replace(match, `${collection}/${id}`)));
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
  if (isRecord) return {};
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

describe.each(Object.entries(CALLERS))('%s', (kind, { make, prepare, refused, isBlocked }) => {
  const isStaff = kind === 'staff';

  test.each(ROUTES.map((route) => [route.method, route.path, route]))('%s %s', async (method, path, route) => {
    const caller = await make();
    await prepare?.(caller);
    const mayReview = isStaff && (route.who === 'staff' || path.startsWith('/moderation/'));
    const unseen = [
      ...secrets,
      ...(mayReview ? [] : [HIDDEN_TEXT]),
      ...(isBlocked ? [owner.handle, things.post.text] : []),
    ];
    // Staff may rename or ban anything, which would only make the owner's view differ at the end.
    const body = isStaff && (method === 'patch' || /bans|name-reset/.test(path)) ? {} : bodyFor(route);

    for (const url of pathsFor(path).flatMap((one) => queriesFor(route, isStaff).map((query) => one + query))) {
      const reply = await caller[method](url, body);
      if (refused[route.who]) expect(reply.body.error?.code, url).toBe(refused[route.who]);
      else if (route.who !== 'anyone') expect(['unauthorized', 'suspended'], url).not.toContain(reply.body.error?.code);
      if (isStaff && route.who === 'staff') expect(reply.status, url).not.toBe(403);
      if (isOwnersAlone(path) || url.startsWith(`/posts/${things.hidden.id}`)) expect(reply.ok, url).toBe(false);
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
