import { makeKey, modelKey } from '@pahiya/core/catalogue';
import { id } from '@pahiya/core/fields';
import { searchKey } from '@pahiya/core/input';
import { z } from 'zod';
import { runSql } from '../../database.js';
import { notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { andIf, isBannedFrom, pageBy, raw, sql } from './sql.js';

/** What people call each type of vehicle, as search keys. */
const TYPE_WORDS = JSON.stringify({
  car: 'cars कारें கார்கள்',
  bike: 'bikes motorcycles scooters scooty twowheelers बाइक मोटरसाइकिल स्कूटर स्कूटी பைக் ஸ்கூட்டர் ஸ்கூட்டி',
  autoRickshaw: 'autos autorickshaws erickshaws threewheelers ऑटोरिक्शा ईरिक्शा ஆட்டோ',
});

export const communityPaging = keyPaging({ memberCount: z.int32(), id });

/** The same for every spelling of a make, or of a make and model. */
export const vehicleKey = ({ make, model }) => make && `${makeKey(make)}/${model ? modelKey(make, model) : ''}`;

/** Communities as the viewer sees them. `rest` calls the community `c`, and the viewer's membership `m`. */
export const selectCommunities = (ctx, viewer, rest) =>
  runSql(
    ctx.db,
    sql`
    SELECT c."id", c."name", c."vehicleType", c."make", c."model", c."description", c."rules", c."creatorId",
      c."memberCount", c."createdAt", m."role" AS "myRole",
      ${isBannedFrom(viewer, 'c."id"')} AS "isBanned"
    FROM "Community" c LEFT JOIN "Membership" m ON m."communityId" = c."id" AND m."userId" = ${viewer.id} ${rest}`,
  );

export async function getCommunity(ctx, viewer, communityId) {
  const [community] = await selectCommunities(ctx, viewer, sql`WHERE c."id" = ${communityId}`);
  if (!community) throw notFound('That community');
  return community;
}

function matches(q) {
  // A search key has no character that LIKE would read as a wildcard.
  const patterns = q
    .split(/\s+/)
    .map(searchKey)
    .filter(Boolean)
    .map((word) => `%${word}%`);
  if (!patterns.length) return sql`strpos(lower(c."name"), lower(${q})) > 0`;
  return sql`concat(c."searchKey", ' ', ${TYPE_WORDS}::jsonb ->> c."vehicleType") LIKE ALL (${patterns}::text[])`;
}

export async function listCommunities(ctx, viewer, { q, vehicleType, joined, ...query }) {
  const rest = sql`
    WHERE true ${andIf(q, matches(q ?? ''))}
    ${andIf(vehicleType, sql`c."vehicleType" = ${vehicleType}`)}
    ${andIf(joined !== undefined, raw(`m."userId" IS ${joined ? 'NOT NULL' : 'NULL'}`))}
    ${pageBy({ memberCount: 'c."memberCount"', id: 'c."id"' }, query)}`;
  return communityPaging.page(await selectCommunities(ctx, viewer, rest), query);
}
