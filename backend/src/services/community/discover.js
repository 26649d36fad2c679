import { DAY_MS } from '@pahiya/core/dates';
import { id, moment } from '@pahiya/core/fields';
import { z } from 'zod';
import { runSql } from '../../database.js';
import { keyPaging } from '../paging.js';
import { spend } from '../rateLimit.js';
import { fitFor, vehiclesOf } from './communityFit.js';
import { LIMITS } from './limits.js';
import { postsById } from './postViews.js';
import { isBannedFrom, isFindableBy, pageBy, raw, sql } from './sql.js';

/** Only so many of the newest posts are ranked, so that the work does not grow with the server. */
const NEWEST_POSTS = raw('1000');
const DAYS_AHEAD_OF_OTHERS = 30;

export const discoverPaging = keyPaging({ fit: z.int32(), createdAt: moment, id });

/** Recent posts from every community: those for the viewer's own model first, then make, then type of vehicle. */
export async function listDiscover(ctx, viewer, query) {
  await spend(ctx, LIMITS.refreshes, viewer.id);
  const fit = fitFor(await vehiclesOf(ctx, viewer));
  const since = new Date(ctx.clock.now() - DAYS_AHEAD_OF_OTHERS * DAY_MS);
  const keys = await runSql(
    ctx.db,
    sql`
    SELECT ranked."fit", ranked."createdAt", ranked."id" FROM (
      SELECT CASE WHEN p."createdAt" > ${since} THEN ${fit} ELSE 0 END AS "fit", p."createdAt", p."id" FROM (
        SELECT "createdAt", "id", "communityId" FROM "Post" WHERE "communityId" IS NOT NULL AND "status" = 'visible'
        ORDER BY "createdAt" DESC, "id" DESC LIMIT ${NEWEST_POSTS}
      ) p JOIN "Community" c ON c."id" = p."communityId"
      WHERE NOT ${isBannedFrom(viewer, 'c."id"')} ORDER BY 1 DESC, 2 DESC, 3 DESC OFFSET 0
    ) ranked
    WHERE EXISTS (SELECT FROM "Post" p WHERE p."id" = ranked."id" AND ${isFindableBy(viewer, 'p')} OFFSET 0)
    ${pageBy({ fit: 'ranked."fit"', createdAt: 'ranked."createdAt"', id: 'ranked."id"' }, query)}`,
  );
  const { items, nextCursor } = discoverPaging.page(keys, query);
  return {
    items: await postsById(
      ctx,
      viewer,
      items.map((key) => key.id),
    ),
    nextCursor,
  };
}
