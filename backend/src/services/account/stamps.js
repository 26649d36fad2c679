import { hash } from 'node:crypto';
import { runSql } from '../../database.js';
import { presentAccount } from '../profile.js';
import { sql } from '../sql.js';

/**
 * A stamp for each thing that a device keeps but that is no record. When one changes, the device fetches that again.
 * The one for `activity` is empty while nothing is unseen. Every sync asks, so they share one statement.
 */
export async function stampsFor(ctx, user) {
  const [{ stamp, unseenAt }] = await runSql(
    ctx.db,
    sql`SELECT "stamp", (SELECT max("createdAt") FROM "Activity" WHERE "userId" = ${user.id} AND NOT "isSeen") AS "unseenAt"
    FROM "PriceEdition"`,
  );
  const me = hash('sha1', JSON.stringify(presentAccount(ctx, user)), 'base64url');
  return { me, fuelPrices: stamp, activity: unseenAt ?? '' };
}
