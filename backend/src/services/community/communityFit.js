// Which communities suit a person's vehicles.
import { spend } from '../rateLimit.js';
import { selectCommunities, vehicleKey } from './communityViews.js';
import { LIMITS } from './limits.js';
import { andIf, isBannedFrom, raw, sql } from './sql.js';

const SUGGESTIONS = raw('6');

/** The vehicles that a person owns now, or the one of them with this `id`. */
export const vehiclesOf = ({ db }, owner, id) =>
  db.vehicle.findMany({
    where: { ownerId: owner.id, soldOn: null, id },
    select: { type: true, make: true, model: true },
  });

const keysOf = (vehicles) => ({
  types: vehicles.map(({ type }) => type),
  makes: vehicles.map(({ make }) => vehicleKey({ make })),
  models: vehicles.map(vehicleKey),
});

/** How near the Community `c` is to some vehicles: 3 for one's model, 2 for its make, 1 for its type, and otherwise 0. */
export function fitFor(vehicles) {
  const { types, makes, models } = keysOf(vehicles);
  return sql`CASE WHEN c."vehicleType" <> ALL (${types}) THEN 0 WHEN c."modelKey" = ANY (${models}) THEN 3
    WHEN c."modelKey" = ANY (${makes}) THEN 2 ELSE num_nonnulls(c."vehicleType") END`;
}

/** The Community `c` is not meant for other vehicles than these. With none, any will do. */
function suits(vehicles) {
  if (!vehicles.length) return raw('true');
  const { types, makes, models } = keysOf(vehicles);
  return sql`(c."modelKey" IS NULL OR c."modelKey" = ANY (${[...models, ...makes]}))
    AND (c."vehicleType" IS NULL OR c."vehicleType" = ANY (${types}))`;
}

const bestFor = (ctx, viewer, vehicles, condition) =>
  selectCommunities(
    ctx,
    viewer,
    sql`WHERE ${condition} AND ${suits(vehicles)} AND NOT ${isBannedFrom(viewer, 'c."id"')}
    ORDER BY ${fitFor(vehicles)} DESC, c."memberCount" DESC, c."id" LIMIT ${SUGGESTIONS}`,
  );

const IS_JOINED = raw('m."userId" IS NOT NULL');
const IS_FOR_SOME_VEHICLES = raw('num_nonnulls(c."vehicleType", c."modelKey") > 0');

/** Communities to join: for the viewer's own models, then makes, then vehicle types, then for everyone. */
export async function suggestCommunities(ctx, viewer) {
  return { items: await bestFor(ctx, viewer, await vehiclesOf(ctx, viewer), sql`NOT ${IS_JOINED}`), nextCursor: null };
}

/** The vehicle is described and not named, since one that was just added may not have reached the server. */
export async function communityForVehicle(ctx, viewer, vehicle) {
  await spend(ctx, LIMITS.refreshes, viewer.id);
  const [community = null] = await bestFor(ctx, viewer, [vehicle], IS_FOR_SOME_VEHICLES);
  return { community };
}

/**
 * Where a new post starts: the viewer's community that they last posted to, or else the one that fits best. Only a
 * first post starts in one that they have yet to join, so that someone who keeps to their profile is left there.
 */
export async function communityForPost(ctx, viewer, { vehicleId }) {
  await spend(ctx, LIMITS.refreshes, viewer.id);
  const vehicles = await vehiclesOf(ctx, viewer, vehicleId);
  const lastUsed = sql`
    WHERE ${IS_JOINED} ${andIf(vehicleId, suits(vehicles))} AND c."id" = (
      SELECT "communityId" FROM "Post" WHERE "authorId" = ${viewer.id} AND "communityId" IS NOT NULL
      ORDER BY "createdAt" DESC LIMIT 1)`;
  let [community] = await selectCommunities(ctx, viewer, lastUsed);
  community ??= (await bestFor(ctx, viewer, vehicles, IS_JOINED))[0];
  if (!community && !(await ctx.db.post.count({ where: { authorId: viewer.id }, take: 1 }))) {
    [community] = await bestFor(ctx, viewer, vehicles, sql`${fitFor(vehicles)} > 0`);
  }
  return { community: community ?? null };
}
