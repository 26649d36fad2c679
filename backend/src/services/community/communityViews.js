import { makeKey, modelKey } from '@pahiya/core/catalogue';
import { id } from '@pahiya/core/fields';
import { searchKey } from '@pahiya/core/input';
import { z } from 'zod';
import { runSql } from '../../database.js';
import { notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { andIf, pageBy, raw, sql } from './sql.js';

const SUGGESTIONS = 6;

export const communityPaging = keyPaging({ memberCount: z.int32(), id });

/** The same for every spelling of a make, or of a make and model. */
export const vehicleKey = ({ make, model }) => make && `${makeKey(make)}/${model ? modelKey(make, model) : ''}`;

const selectCommunities = (ctx, viewer, rest) =>
  runSql(
    ctx.db,
    sql`
    SELECT c."id", c."name", c."vehicleType", c."make", c."model", c."description", c."rules", c."creatorId",
      c."memberCount", c."createdAt", m."role" AS "myRole",
      c."id" = ANY (ARRAY(SELECT "communityId" FROM "Ban" WHERE "userId" = ${viewer.id})) AS "isBanned"
    FROM "Community" c LEFT JOIN "Membership" m ON m."communityId" = c."id" AND m."userId" = ${viewer.id} ${rest}`,
  );

export async function getCommunity(ctx, viewer, communityId) {
  const [community] = await selectCommunities(ctx, viewer, sql`WHERE c."id" = ${communityId}`);
  if (!community) throw notFound('That community');
  return community;
}

function matches(q) {
  const words = q.split(/\s+/).map(searchKey).filter(Boolean);
  return sql`(strpos(lower(c."name"), lower(${q})) > 0
    OR (SELECT bool_and(strpos(c."searchKey", word) > 0) FROM unnest(${words}::text[]) word))`;
}

export async function listCommunities(ctx, viewer, { q, vehicleType, joined, ...query }) {
  const rest = sql`
    WHERE true ${andIf(q, matches(q ?? ''))}
    ${andIf(vehicleType, sql`c."vehicleType" = ${vehicleType}`)}
    ${andIf(joined !== undefined, raw(`m."userId" IS ${joined ? 'NOT NULL' : 'NULL'}`))}
    ${pageBy({ memberCount: 'c."memberCount"', id: 'c."id"' }, query)}`;
  return communityPaging.page(await selectCommunities(ctx, viewer, rest), query);
}

/** Communities to join: for the viewer's own models, then their vehicle types, then for everyone. */
export async function suggestCommunities(ctx, viewer) {
  const vehicles = await ctx.db.vehicle.findMany({ where: { ownerId: viewer.id } });
  const keys = vehicles.flatMap(({ make, model }) => [vehicleKey({ make, model }), vehicleKey({ make })]);
  const fits = sql`(c."modelKey" IS NULL OR c."modelKey" = ANY (${keys}))
    AND (c."vehicleType" IS NULL OR c."vehicleType" = ANY (${vehicles.map(({ type }) => type)}))`;
  const rest = sql`
    WHERE m."role" IS NULL ${andIf(vehicles.length, fits)}
    ORDER BY (c."modelKey" = ANY (${keys})) IS NOT TRUE, c."vehicleType" IS NULL, "memberCount" DESC, c."id"
    LIMIT ${SUGGESTIONS}`;
  return { items: await selectCommunities(ctx, viewer, rest), nextCursor: null };
}
