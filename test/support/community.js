import { randomUUID } from 'node:crypto';
import { decodeRoute, finishedTrip, haversineKm, packPoints } from '@pahiya/core/trips';

export const HOME = { lat: 18.52043, lng: 73.85674 };

/** The position some kilometres north and east of HOME. */
export const fromHome = (northKm, eastKm = 0) => ({
  lat: HOME.lat + northKm / 111.195,
  lng: HOME.lng + eastKm / 105.44,
});

/** A drive at 36 km/h through corners `[northKm, eastKm]`, with a fix every 100 m. */
export function driveThrough(...corners) {
  const positions = corners.slice(1).flatMap(([north, east], leg) => {
    const [fromNorth, fromEast] = corners[leg];
    const steps = Math.round(Math.hypot(north - fromNorth, east - fromEast) * 10);
    const at = (from, to, step) => from + ((to - from) * (step + 1)) / steps;
    return Array.from({ length: steps }, (_, step) => fromHome(at(fromNorth, north, step), at(fromEast, east, step)));
  });
  const startedAt = Date.parse('2026-06-01T03:00:00Z');
  return [fromHome(...corners[0]), ...positions].map((position, index) => ({
    ...position,
    ts: startedAt + index * 10_000,
    accuracyM: 5,
    segment: 0,
  }));
}

/** How near a story's drawn line comes to a place, between its corners too. */
export function nearestKm({ route }, place) {
  const along = (from, to) => {
    const steps = Math.ceil(haversineKm(from, to) * 50) || 1;
    return Array.from({ length: steps + 1 }, (_, step) => ({
      lat: from.lat + ((to.lat - from.lat) * step) / steps,
      lng: from.lng + ((to.lng - from.lng) * step) / steps,
    }));
  };
  return decodeRoute(route)
    .flatMap((line) => line.flatMap((to, index) => along(line[index - 1] ?? to, to)))
    .reduce((nearest, point) => Math.min(nearest, haversineKm(point, place)), Infinity);
}

/** A finished trip whose points are on the server. */
export async function addRecordedTrip(person, vehicleId, points) {
  const startedAt = new Date(points[0].ts).toISOString();
  const figures = finishedTrip({ startedAt }, points, { stoppedAt: points.at(-1).ts });
  const trip = await person.add('trip', { vehicleId, startedAt, ...figures });
  await person.put(`/trips/${trip.id}/points`, { packed: packPoints(points) }).expect(204);
  return trip;
}

const created = async (request) => (await request.expect(201)).body;

export const addCommunity = (owner, fields) =>
  created(owner.post('/communities', { name: `Riders ${randomUUID().slice(0, 8)}`, ...fields }));

export const addPost = (author, fields) => created(author.post('/posts', { text: 'Out for a ride', ...fields }));

export const addComment = (author, post, text = 'Nice one') =>
  created(author.post(`/posts/${post.id}/comments`, { text }));

export const join = (person, community) => person.post(`/communities/${community.id}/members`).expect(200);

export const follow = (follower, followee) => follower.post(`/users/${followee.id}/followers`).expect(204);

export const report = (reporter, target, targetType = 'post') =>
  created(reporter.post('/reports', { targetType, targetId: target.id, reason: 'spam' }));

export const itemsOf = async (person, path) => (await person.get(path).expect(200)).body.items;

export const crowdOf = (server, size) => Promise.all(Array.from({ length: size }, () => server.signUp()));
