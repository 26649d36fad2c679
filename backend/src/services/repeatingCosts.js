import { indiaDay } from '@pahiya/core/dates';
import { day } from '@pahiya/core/fields';
import { sumInr } from '@pahiya/core/money';
import { scheduleOf } from '@pahiya/core/repeatingCosts';
import { runSql } from '../database.js';
import { keyPaging } from './paging.js';
import { getRecord } from './records/read.js';
import { selectRecords } from './records/rows.js';
import { sql } from './sql.js';

export const paymentPaging = keyPaging({ date: day });

export async function listPayments(ctx, user, id, query) {
  const cost = await getRecord(ctx, user, 'repeatingCost', id);
  const changes = await runSql(ctx.db, sql`${selectRecords('paymentChange')} WHERE "repeatingCostId" = ${id}`);
  const [vehicle] = await runSql(ctx.db, sql`SELECT "soldOn" FROM "Vehicle" WHERE "id" = ${cost.vehicleId}`);
  const { payments, paid, nextOn } = scheduleOf(cost, changes, { ...vehicle, today: indiaDay(ctx.clock.now()) });
  const rest = payments.filter(({ date }) => !query.cursor || date < query.cursor.date).reverse();
  const { items, nextCursor } = paymentPaging.page(rest, query);
  return {
    items: items.map(({ date, amountInr, isSkipped }) => ({ date, amountInr, isSkipped })),
    nextCursor,
    paidCount: paid.length,
    paidInr: sumInr(paid),
    nextOn,
  };
}
