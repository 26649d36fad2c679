// What an owner has chosen to show: public vehicles and their build logs. Columns are named one by
// one, so that a plate, an odometer or a cost can never slip out with them.
import { isStaff } from '@pahiya/core/community';
import { day, id, moment } from '@pahiya/core/fields';
import { runSql } from '../../database.js';
import { notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { getPerson } from './people.js';
import { IS_HIDDEN_VEHICLE, isStaying, isVehicleShownTo, pageBy, sharedPhoto, sharedPhotos, sql } from './sql.js';

export const buildLogPaging = keyPaging({ date: day, createdAt: moment, id });

/** A block does not keep staff from what they may have to hide. */
const requireShown = (ctx, viewer, ownerId) =>
  (isStaff(viewer) && !viewer.suspended) || getPerson(ctx, viewer, ownerId);

const isOnShow = (viewer) => sql`${isStaying('v."ownerId"')} AND ${isVehicleShownTo(viewer)}`;

export async function listPublicVehicles(ctx, viewer, ownerId) {
  await requireShown(ctx, viewer, ownerId);
  return runSql(
    ctx.db,
    sql`
    SELECT v."id", v."ownerId", v."type", v."make", v."model", v."variant", v."fuelType", v."year", v."bhp",
      v."torqueNm", v."mileageKmpl", ${sharedPhoto(viewer, 'v."coverPhotoId"')} AS "coverPhotoId",
      ${IS_HIDDEN_VEHICLE} AS "isHidden"
    FROM "Vehicle" v WHERE v."ownerId" = ${ownerId} AND ${isOnShow(viewer)}
    ORDER BY v."createdAt", v."id"`,
  );
}

export async function listBuildLog(ctx, viewer, ownerId, vehicleId, query) {
  await requireShown(ctx, viewer, ownerId);
  if (!(await ctx.db.vehicle.count({ where: { id: vehicleId, ownerId, isPublic: true } })))
    throw notFound('That vehicle');
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT b."id", b."vehicleId", b."title", b."notes", b."date", b."modId", b."part",
      ${sharedPhotos(viewer, 'b."photoIds"')} AS "photoIds", b."createdAt"
    FROM "BuildEntry" b JOIN "Vehicle" v ON v."id" = b."vehicleId" WHERE v."id" = ${vehicleId} AND ${isOnShow(viewer)}
      AND b."loggedBy" = v."ownerId"
    ${pageBy({ date: 'b."date"', createdAt: 'b."createdAt"', id: 'b."id"' }, query)}`,
  );
  return buildLogPaging.page(rows, query);
}
