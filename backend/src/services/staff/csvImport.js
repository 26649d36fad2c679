import { MINUTE_MS } from '@pahiya/core/dates';
import { transaction } from '../../database.js';
import { invalid } from '../../errors.js';
import { logAction } from '../moderation/actionLog.js';
import { planModImport, writeMods } from '../mods/importMods.js';
import { planPriceImport, writePrices } from '../prices/load.js';
import { onSheetThread } from './sheetThread.js';

const LISTED_ROWS = 200;
const LISTED_ERRORS = 500;

/** `plan(ctx, csv, answers)` gives `{ rows, errors }` and writes nothing. `write(db, rows, ctx)` gets the changed rows. */
const IMPORTERS = {
  mods: { plan: planModImport, write: writeMods, action: 'importMods', targetType: 'catalogue' },
  prices: { plan: planPriceImport, write: writePrices, action: 'importPrices', targetType: 'fuelPrices' },
};

const isChange = ({ change }) => change !== 'unchanged';

function summaryOf({ rows, errors }) {
  const counts = {
    added: 0,
    updated: 0,
    unchanged: 0,
    refused: new Set(errors.flatMap(({ line }) => line ?? [])).size,
  };
  for (const { change } of rows) counts[change] += 1;
  const changesFirst = rows.toSorted((a, b) => isChange(b) - isChange(a));
  return { counts, rows: changesFirst.slice(0, LISTED_ROWS), errors: errors.slice(0, LISTED_ERRORS) };
}

/** @public For the sheet thread. With a `confirmation`, it writes the new and changed rows, all or none. */
export async function importSheet(ctx, { kind, csv, answers, confirmation }) {
  const { plan, write, ...logged } = IMPORTERS[kind];
  const planned = await plan(ctx, csv, answers);
  async function store(db) {
    await write(db, planned.rows.filter(isChange), ctx);
    await logAction(db, { ...logged, ...confirmation });
  }
  if (confirmation && planned.rows.length) await transaction(ctx, store, { timeout: 10 * MINUTE_MS });
  return summaryOf(planned);
}

export const previewImport = (ctx, kind, csv, answers) =>
  onSheetThread(ctx, import.meta.url, 'importSheet', { kind, csv, answers });

/** Leaves out the rows with errors. */
export async function confirmImport(ctx, kind, { csv, actorId, reason, ...answers }) {
  const confirmation = { actorId, reason };
  const summary = await onSheetThread(ctx, import.meta.url, 'importSheet', { kind, csv, answers, confirmation });
  if (!summary.rows.length) throw invalid({ '': summary.errors[0]?.message ?? 'The file has no rows.' });
  return summary;
}
