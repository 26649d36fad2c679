import { premiumCovers } from '@pahiya/core/billing';
import { runSql, transaction } from '../../database.js';
import { ApiError, conflict, notFound } from '../../errors.js';
import { presentAccount } from '../profile.js';
import { spend } from '../rateLimit.js';
import { lockRow, sql } from '../sql.js';

const CHECKS = { name: 'receipts', uses: 60, seconds: 3600, message: 'Too many receipts. Try again later.' };

const purchaseEnded = () => new ApiError(400, 'receiptExpired', 'That purchase has ended.');

async function checkWithStore(ctx, user, receipt) {
  if (!ctx.purchases) throw conflict('noBilling', 'This server takes no purchases.');
  await spend(ctx, CHECKS, user.id);
  const purchase = await ctx.purchases.check(receipt).catch((err) => {
    ctx.log.error({ err }, 'A receipt could not be checked');
    throw new ApiError(503, 'storeUnavailable', 'The store does not answer. Try again in a moment.');
  });
  if (!purchase) throw new ApiError(400, 'receiptRefused', 'The store does not accept that receipt.');
  if (purchase.expiresAt <= ctx.clock.now()) throw purchaseEnded();
  return purchase;
}

/**
 * Grants premium until the date that the store gives, unless the account already has it for longer. A purchase serves
 * the first account that sends it. With `renewalOnly`, one that no account has yet is left for its buyer.
 */
export async function redeemReceipt(ctx, user, { receipt, renewalOnly }) {
  const { id, expiresAt } = await checkWithStore(ctx, user, receipt);
  if (renewalOnly && !(await ctx.db.purchase.findUnique({ where: { id } }))) throw notFound('That purchase');

  const granted = await transaction(ctx, async (db) => {
    const current = await lockRow(db, 'User', user.id);
    const [purchase] = await runSql(
      db,
      sql`
      INSERT INTO "Purchase" AS p ("id", "userId", "expiresAt") VALUES (${id}, ${user.id}::uuid, ${expiresAt})
      ON CONFLICT ("id") DO UPDATE SET "expiresAt" = GREATEST(p."expiresAt", EXCLUDED."expiresAt")
      WHERE p."userId" = EXCLUDED."userId" RETURNING "endedThrough"`,
    );
    if (!purchase) throw conflict('receiptUsed', 'That purchase serves another account.');
    if (purchase.endedThrough && expiresAt <= new Date(purchase.endedThrough)) throw purchaseEnded();
    if (premiumCovers(current, { expiresAt })) return current;
    return db.user.update({ where: { id: user.id }, data: { isPremium: true, premiumUntil: expiresAt } });
  });
  return presentAccount(ctx, granted);
}
