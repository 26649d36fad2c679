import { pipeline } from 'node:stream/promises';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { runSql } from '../../database.js';
import { insertInto, sql } from '../sql.js';
import { readFeature } from './osmFeature.js';

const BATCH = 5000;

const upsert = (db, places) =>
  runSql(
    db,
    sql`
  ${insertInto('Place', places)}
  ON CONFLICT ("placeRef") DO UPDATE
  SET "category" = EXCLUDED."category", "name" = EXCLUDED."name", "lat" = EXCLUDED."lat", "lng" = EXCLUDED."lng"
  WHERE "Place" IS DISTINCT FROM EXCLUDED`,
  );

async function* asText(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
}

/**
 * Adds or updates the places in a stream of an OpenStreetMap GeoJSON export, a batch at a time.
 * Gives, and tells `onProgress`, the count of `features` and of those skipped for each reason.
 */
export async function loadPlaces({ db }, bytes, onProgress) {
  const counts = { features: 0, unlisted: 0, unnamed: 0, unplaced: 0 };
  // A building comes twice, as a line and as an area, under one reference.
  const batch = new Map();

  async function flush() {
    await upsert(db, [...batch.values()]);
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
  return counts;
}

export async function countPlaces({ db }) {
  const groups = await db.place.groupBy({ by: 'category', _count: true, orderBy: { category: 'asc' } });
  return Object.fromEntries(groups.map(({ category, _count }) => [category, _count]));
}
