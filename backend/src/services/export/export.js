import { indiaDay } from '@pahiya/core/dates';
import { exportFileName, OWN_SHEETS } from '@pahiya/core/logbooks';
import { COPY_TYPES, papersIn } from '@pahiya/core/papers';
import { hasPremium } from '@pahiya/core/plans';
import { sheetLines, writeSheet } from '@pahiya/core/sheets';
import { vehicleName } from '@pahiya/core/vehicles';
import { ApiError } from '../../errors.js';
import { copyFiles, photoFiles } from '../media/mediaFiles.js';
import { offThread } from '../offThread.js';
import { spend } from '../rateLimit.js';
import { jsonFiles } from './jsonFiles.js';
import { recordPages, tablesOf } from './pages.js';
import { writeZip } from './zip.js';

const EXPORTS = { name: 'export', uses: 20, seconds: 3600, message: 'Too many exports. Try again in an hour.' };

const TRIP_FILES = new URL('./tripFiles.js', import.meta.url);

const README = `Your Pahiya data

csv/     For a spreadsheet. Pahiya's Import screen reads expenses.csv and services.csv.
json/    Everything that Pahiya holds for you, for other programs.
trips/   The route and saved places of each recorded trip, as GPX for map apps.
photos/  Your photos, by album.
papers/  The copies of your papers and driving licence.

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
  const vehicles = [];
  for await (const page of recordPages(ctx, ownerId, 'vehicle')) vehicles.push(...page);
  const names = vehicleNames(vehicles.reverse());
  async function* linesOf({ type, header, rowOf }) {
    yield writeSheet([header]);
    for await (const records of recordPages(ctx, ownerId, type)) {
      yield sheetLines(records.map((record) => rowOf({ ...record, vehicle: names.get(record.vehicleId) })));
    }
  }
  for (const [name, sheet] of Object.entries(OWN_SHEETS)) yield { name: `csv/${name}.csv`, content: linesOf(sheet) };
}

async function* tripFiles(ctx, ownerId) {
  for await (const trips of recordPages(ctx, ownerId, 'trip')) {
    const saved = await ctx.db.savedPlace.findMany({ where: { tripId: { in: trips.map(({ id }) => id) } } });
    for (const trip of trips) {
      const track = trip.storedPoints ? await ctx.db.tripTrack.findUnique({ where: { tripId: trip.id } }) : null;
      const places = saved.filter(({ tripId }) => tripId === trip.id);
      const { json, gpx } = await offThread(
        TRIP_FILES,
        'filesOfTrip',
        { trip, places, packed: track?.packed },
        ownerId,
      );
      if (json) yield { name: `json/trip-points/${trip.id}.json`, content: json };
      if (gpx) yield { name: `trips/${slugOf(trip.date, trip.title, trip.id)}.gpx`, content: gpx };
    }
  }
}

async function* photosOf(ctx, ownerId) {
  const albums = new Map((await ctx.db.album.findMany({ where: { ownerId } })).map(({ id, name }) => [id, name]));
  for await (const photos of recordPages(ctx, ownerId, 'photo')) {
    for (const photo of photos) {
      const content = await photoFiles.open(ctx, photo.id, 'display');
      const name = `photos/${slugOf(albums.get(photo.albumId), indiaDay(photo.createdAt), photo.id)}.jpg`;
      if (content) yield { name, content, isCompressed: true };
    }
  }
}

async function* copiesOf(ctx, ownerId) {
  const tables = await tablesOf(ctx, ownerId, ['vehicle', 'reminder', 'paper', 'licence', ...COPY_TYPES]);
  for (const { vehicleId, title, type, validUntil, copies } of papersIn(tables)) {
    for (const { id, format } of copies) {
      const content = await copyFiles.open(ctx, id, 'whole');
      const name = `papers/${slugOf(tables.vehicle.get(vehicleId)?.model, title ?? type, validUntil, id)}.${format}`;
      if (content) yield { name, content, isCompressed: true };
    }
  }
}

async function* filesOf(ctx, user) {
  yield { name: 'README.txt', content: README };
  yield* csvFiles(ctx, user.id);
  yield* jsonFiles(ctx, user);
  yield* tripFiles(ctx, user.id);
  yield* photosOf(ctx, user.id);
  yield* copiesOf(ctx, user.id);
}

/** Checks that a person may export, and gives the ZIP's `fileName` and `writeTo(stream)`. */
export async function startExport(ctx, user) {
  const now = ctx.clock.now();
  if (!hasPremium(user, now)) throw new ApiError(403, 'premiumRequired', 'Export needs Premium.', { limit: 'export' });
  await spend(ctx, EXPORTS, user.id);
  return { fileName: exportFileName(indiaDay(now)), writeTo: (out) => writeZip(filesOf(ctx, user), out) };
}
