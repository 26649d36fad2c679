import { indiaDay } from '@pahiya/core/dates';
import { exportFileName, OWN_SHEETS } from '@pahiya/core/logbooks';
import { hasPremium } from '@pahiya/core/plans';
import { sheetLines, writeSheet } from '@pahiya/core/sheets';
import { decodeRoute, trailOf } from '@pahiya/core/trips';
import { vehicleName } from '@pahiya/core/vehicles';
import { ApiError } from '../../errors.js';
import { inTurns } from '../inTurns.js';
import { openPhotoFile } from '../media/photoFiles.js';
import { spend } from '../rateLimit.js';
import { meterInTurns, trackOf } from '../trips/tracks.js';
import { gpxOf } from './gpx.js';
import { jsonFiles, jsonList } from './jsonFiles.js';
import { recordPages } from './pages.js';
import { writeZip } from './zip.js';

const EXPORTS = { name: 'export', uses: 20, seconds: 3600, message: 'Too many exports. Try again in an hour.' };

const README = `Your Pahiya data

csv/     For a spreadsheet. Pahiya's Import screen reads expenses.csv and services.csv.
json/    Everything that Pahiya holds for you, for other programs.
trips/   The route and saved places of each recorded trip, as GPX for map apps.
photos/  Your photos, by album.

Money is in rupees and distance in kilometres. Times are in UTC.
In the CSV files, an apostrophe before = + - or @ keeps a spreadsheet from running that text as a formula.
`;

/** Someone's words as part of a file name that every system accepts. */
const slugOf = (...parts) =>
  parts
    .flatMap(
      (part) =>
        [...(part ?? '')]
          .slice(0, 40)
          .join('')
          .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [],
    )
    .join('-');

/** A name for each vehicle that tells it from the owner's others. */
function vehicleNames(vehicles) {
  const uses = new Map();
  return new Map(
    vehicles.map((vehicle) => {
      const name = [vehicleName(vehicle), vehicle.plate].filter(Boolean).join(' ');
      const count = (uses.get(name.toLowerCase()) ?? 0) + 1;
      uses.set(name.toLowerCase(), count);
      return [vehicle.id, count > 1 ? `${name} (${count})` : name];
    }),
  );
}

async function* csvFiles(ctx, ownerId) {
  const names = vehicleNames(await ctx.db.vehicle.findMany({ where: { ownerId }, orderBy: { createdAt: 'asc' } }));
  async function* linesOf({ type, header, rowOf }) {
    yield writeSheet([header]);
    for await (const records of recordPages(ctx, ownerId, type)) {
      yield sheetLines(records.map((record) => rowOf({ ...record, vehicle: names.get(record.vehicleId) })));
    }
  }
  for (const [name, sheet] of Object.entries(OWN_SHEETS)) yield { name: `csv/${name}.csv`, content: linesOf(sheet) };
}

/** A trip whose points never reached the server still has its simplified line. */
async function linesOfTrip(trip, points) {
  const lines = [];
  for (const point of trailOf(await meterInTurns(points))) {
    if (lines.length && lines.at(-1)[0].segment === point.segment) lines.at(-1).push(point);
    else lines.push([point]);
  }
  return lines.length ? lines : decodeRoute(trip.route);
}

async function* tripFiles(ctx, ownerId) {
  for await (const trips of recordPages(ctx, ownerId, 'trip')) {
    const saved = await ctx.db.savedPlace.findMany({ where: { tripId: { in: trips.map(({ id }) => id) } } });
    for (const trip of trips) {
      const points = trip.storedPoints ? await trackOf(ctx, trip.id) : [];
      if (points.length) yield { name: `json/trip-points/${trip.id}.json`, content: jsonList(inTurns(points)) };
      const [lines, places] = [await linesOfTrip(trip, points), saved.filter(({ tripId }) => tripId === trip.id)];
      if (!lines.length && !places.length) continue;
      yield { name: `trips/${slugOf(trip.date, trip.title, trip.id)}.gpx`, content: await gpxOf(trip, lines, places) };
    }
  }
}

async function* photoFiles(ctx, ownerId) {
  const albums = new Map((await ctx.db.album.findMany({ where: { ownerId } })).map(({ id, name }) => [id, name]));
  for await (const photos of recordPages(ctx, ownerId, 'photo')) {
    for (const photo of photos) {
      const content = await openPhotoFile(ctx, photo, 'display');
      const name = `photos/${slugOf(albums.get(photo.albumId), indiaDay(photo.createdAt), photo.id)}.jpg`;
      if (content) yield { name, content, isCompressed: true };
    }
  }
}

async function* filesOf(ctx, user) {
  yield { name: 'README.txt', content: README };
  yield* csvFiles(ctx, user.id);
  yield* jsonFiles(ctx, user);
  yield* tripFiles(ctx, user.id);
  yield* photoFiles(ctx, user.id);
}

/** Checks that a person may export, and gives the ZIP's `fileName` and `writeTo(stream)`. */
export async function startExport(ctx, user) {
  const now = ctx.clock.now();
  if (!hasPremium(user, now)) throw new ApiError(403, 'premiumRequired', 'Export needs Premium.', { limit: 'export' });
  await spend(ctx, EXPORTS, user.id);
  return { fileName: exportFileName(indiaDay(now)), writeTo: (out) => writeZip(filesOf(ctx, user), out) };
}
