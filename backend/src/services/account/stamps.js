import { hash } from 'node:crypto';
import { runSql } from '../../database.js';
import { presentAccount } from '../profile.js';
import { sql } from '../sql.js';

const PRICE_STAMP = sql`SELECT "stamp" FROM "PriceEdition"`;

/** A stamp for each thing that a device keeps but that is no record. When one changes, the device fetches that again. */
export async function stampsFor(ctx, user) {
  const [{ stamp }] = await runSql(ctx.db, PRICE_STAMP);
  return { me: hash('sha1', JSON.stringify(presentAccount(ctx, user)), 'base64url'), fuelPrices: stamp };
}
