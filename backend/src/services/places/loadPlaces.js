import { pipeline } from 'node:stream/promises';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { runSql } from '../../database.js';
import { insertInto, sql } from '../sql.js';
import { readFeature } from './osmFeature.js';

const BATCH = 5000;
// Few places close between two editions of a file, whereas a neighbouring state's file shares only its border.
const SAME_AREA_SHARE = 0.8;

const upsert = (db, places) =>
  runSql(
    db,
    sql`
  ${insertInto('Place', places)}
  ON CONFLICT ("placeRef") DO UPDATE
  SET "category" = EXCLUDED."category", "name" = EXCLUDED."name", "lat" = EXCLUDED."lat", "lng" = EXCLUDED."lng"
  WHERE "Place" IS DISTINCT FROM EXCLUDED`,
  );

const addListings = (db, placeRefs, loadedAt) =>
  runSql(
    db,
    sql`
  INSERT INTO "PlaceListing" ("placeRef", "loadedAt") SELECT unnest(${placeRefs}::text[]), ${loadedAt}::timestamptz
  ON CONFLICT DO NOTHING`,
  );

/** Forgets the earlier editions of a file, with the places that no file has listed since. Gives how many those were. */
async function removeClosed(db, loadedAt) {
  const editions = await runSql(
    db,
    sql`
  SELECT earlier."loadedAt" FROM "PlaceListing" earlier
  LEFT JOIN "PlaceListing" again ON again."placeRef" = earlier."placeRef" AND again."loadedAt" = ${loadedAt}
  WHERE earlier."loadedAt" < ${loadedAt}
  GROUP BY earlier."loadedAt" HAVING count(again."placeRef") >= ${SAME_AREA_SHARE}::numeric * count(*)`,
  );
  const replaced = editions.map((edition) => edition.loadedAt);
  const closed = await runSql(
    db,
    sql`
  DELETE FROM "Place" WHERE "placeRef" IN (
    SELECT "placeRef" FROM "PlaceListing" GROUP BY "placeRef" HAVING max("loadedAt") = ANY(${replaced}::timestamptz[])
  ) RETURNING "placeRef"`,
  );
  await db.placeListing.deleteMany({ where: { loadedAt: { in: replaced } } });
  return closed.length;
}

async function* asText(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
}

/**
 * Adds or updates the places in a stream of an OpenStreetMap GeoJSON export, a batch at a time, and then removes those
 * that have `closed`. Gives, and tells `onProgress`, the count of `features` and of those skipped for each reason.
 */
export async function loadPlaces({ db }, bytes, onProgress) {
  const counts = { features: 0, unlisted: 0, unnamed: 0, unplaced: 0 };
  const [{ loadedAt }] = await runSql(db, sql`SELECT now()::timestamptz(3) AS "loadedAt"`);
  // A building comes twice, as a line and as an area, under one reference.
  const batch = new Map();

  async function flush() {
    await upsert(db, [...batch.values()]);
    await addListings(db, [...batch.keys()], loadedAt);
    batch.clear();
    onProgress?.(counts);
  }

  await pipeline(
    bytes,
    asText,
    pick.withParserAsStream({ filter: 'features', streamValues: false }),
    streamArray.asStream(),
    async (features) => {
      for await (const { value } of features) {
        const { place, skipped } = readFeature(value);
        counts.features += 1;
        if (place) batch.set(place.placeRef, place);
        else counts[skipped] += 1;
        if (counts.features % BATCH === 0) await flush();
      }
    },
  );
  await flush();
  return { ...counts, closed: await removeClosed(db, loadedAt) };
}

export async function countPlaces({ db }) {
  const groups = await db.place.groupBy({ by: 'category', _count: true, orderBy: { category: 'asc' } });
  return Object.fromEntries(groups.map(({ category, _count }) => [category, _count]));
}
