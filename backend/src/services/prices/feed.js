import { indiaDay } from '@pahiya/core/dates';
import { text } from '@pahiya/core/fields';
import { readPriceSheet } from '@pahiya/core/priceSheets';
import { transaction } from '../../database.js';
import { conflict } from '../../errors.js';
import { logAction } from '../moderation/actionLog.js';
import { onSheetThread } from '../staff/sheetThread.js';
import { againstTable, morningOf, writePrices } from './load.js';

const LAST_RUN = { id: 1 };
const KEPT_ERRORS = 10;
// Beyond this share of bad rows the file's layout has probably changed, and its other rows cannot be trusted.
const BAD_SHARE = 0.2;

const countLines = (rows) => new Set(rows.map(({ line }) => line)).size;

/** The address may hold a key, so an error's own words are never shown. */
function failureOf({ name, code }) {
  if (name === 'TimeoutError') return 'The address took too long to answer.';
  if (code === 'replyTooLarge') return 'The file is over 10 MB.';
  if (name === 'ProviderFault') return `The address answered with ${code.replace('status', 'status ')}.`;
  return 'The address could not be reached, or the download broke off.';
}

async function loadFeed(ctx, now) {
  const { csv, changedAt, error } = await ctx.priceFeed.read().catch((fault) => ({ error: fault }));
  if (error) return { failure: failureOf(error), rowErrors: [] };
  return onSheetThread(ctx, import.meta.url, 'loadSheet', { csv, changedAt, now });
}

/** @public For the sheet thread. */
export async function loadSheet(ctx, { csv, changedAt, now }) {
  const days = { today: indiaDay(now), undated: indiaDay(Math.min(changedAt ?? now, now)) };
  const { rows, errors } = readPriceSheet(csv, days);
  if (errors[0]?.line === null) return { failure: errors[0].message, rowErrors: [] };

  const rowErrors = errors
    .slice(0, KEPT_ERRORS)
    .map(({ line, message }) => text(500).parse(`Line ${line}: ${message}`));
  const bad = countLines(errors);
  const all = countLines(errors.concat(rows));
  if (bad > all * BAD_SHARE) return { failure: `Too many rows have errors: ${bad} of ${all}.`, rowErrors };

  const dated = rows.map((row) => ({ ...row, fetchedAt: morningOf(row.date, now) }));
  const prices = await againstTable(ctx.db, dated);
  // A staff import may hold the prices' lock for minutes.
  await transaction(ctx, (db) => writePrices(db, prices), { sqlOnly: true });
  return { failure: null, rowErrors, succeededAt: now, priceCount: rows.length };
}

/** Reads the operator's CSV and gives how that went. A run that fails leaves every price as it was. */
export async function runPriceFeed(ctx) {
  const triedAt = ctx.clock.now();
  const run = { ...LAST_RUN, triedAt, ...(await loadFeed(ctx, triedAt)) };
  return ctx.db.priceFeedRun.upsert({ where: LAST_RUN, create: run, update: run, omit: { id: true } });
}

export const priceFeedStatus = async ({ db, priceFeed }) => ({
  isSetUp: Boolean(priceFeed),
  lastRun: await db.priceFeedRun.findUnique({ where: LAST_RUN, omit: { id: true } }),
});

export async function runPriceFeedNow(ctx, actor, { reason }) {
  if (!ctx.priceFeed) throw conflict('notSetUp', 'No address is set for the price feed.');
  await logAction(ctx.db, { actorId: actor.id, action: 'readPriceFeed', targetType: 'fuelPrices', reason });
  return runPriceFeed(ctx);
}
