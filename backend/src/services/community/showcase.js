// What an owner has chosen to show: public vehicles and their build logs. Columns are named one by
// one, so that a plate, an odometer or a cost can never slip out with them.
import { day, id, moment } from '@pahiya/core/fields';
import { runSql } from '../../database.js';
import { notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { getPerson } from './people.js';
import { andIf, pageBy, sharedPhoto, sharedPhotos, sql } from './sql.js';

export const buildLogPaging = keyPaging({ date: day, createdAt: moment, id });

export async function listPublicVehicles(ctx, viewer, ownerId, vehicleId) {
  await getPerson(ctx, viewer, ownerId);
  return runSql(
    ctx.db,
    sql`
    SELECT v."id", v."ownerId", v."type", v."make", v."model", v."variant", v."fuelType", v."year", v."bhp",
      v."torqueNm", v."mileageKmpl", ${sharedPhoto(viewer, 'v."coverPhotoId"')} AS "coverPhotoId"
    FROM "Vehicle" v WHERE v."ownerId" = ${ownerId} AND v."isPublic" ${andIf(vehicleId, sql`v."id" = ${vehicleId}`)}
    ORDER BY v."createdAt", v."id"`,
  );
}

export async function listBuildLog(ctx, viewer, ownerId, vehicleId, query) {
  if (!(await listPublicVehicles(ctx, viewer, ownerId, vehicleId)).length) throw notFound('That vehicle');
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT b."id", b."vehicleId", b."title", b."notes", b."date", b."modId", b."part",
      ${sharedPhotos(viewer, 'b."photoIds"')} AS "photoIds", b."createdAt"
    FROM "BuildEntry" b WHERE b."vehicleId" = ${vehicleId}
    ${pageBy({ date: 'b."date"', createdAt: 'b."createdAt"', id: 'b."id"' }, query)}`,
  );
  return buildLogPaging.page(rows, query);
}
