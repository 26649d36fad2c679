import { runSql } from '../../database.js';
import { LIMITS } from '../community/limits.js';
import { buildLogPaging } from '../community/showcase.js';
import { isShownTo, isVehicleShownTo, pageBy, personOf, sharedPhotos, sql } from '../community/sql.js';
import { spend } from '../rateLimit.js';

/** Owners' own entries for a mod, on public vehicles. Columns are named one by one, so that no cost slips out. */
export async function listModBuilds(ctx, viewer, modId, query) {
  await spend(ctx, LIMITS.refreshes, viewer.id);
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT b."id", b."title", b."notes", b."date", b."createdAt", ${sharedPhotos(viewer, 'b."photoIds"')} AS "photoIds",
      json_build_object('id', v."id", 'type', v."type", 'make', v."make", 'model', v."model") AS "vehicle",
      ${personOf(viewer, 'v."ownerId"')} AS "owner"
    FROM "BuildEntry" b JOIN "Vehicle" v ON v."id" = b."vehicleId"
    WHERE b."modId" = ${modId} AND ${isVehicleShownTo(viewer)} AND ${isShownTo(viewer, 'v."ownerId"')}
      AND b."loggedBy" = v."ownerId" AND EXISTS (SELECT FROM "User" WHERE "id" = v."ownerId" AND "handle" IS NOT NULL)
    ${pageBy({ date: 'b."date"', createdAt: 'b."createdAt"', id: 'b."id"' }, query)}`,
  );
  return buildLogPaging.page(rows, query);
}
