import { MINUTE_MS } from '@pahiya/core/dates';
import { transaction } from '../../database.js';
import { invalid } from '../../errors.js';
import { logAction } from '../moderation/actionLog.js';

const LISTED_ROWS = 200;
const LISTED_ERRORS = 500;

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

export const previewImport = async (ctx, { plan }, csv, answers) => summaryOf(await plan(ctx, csv, answers));

/** Writes a file's new and changed rows, all or none, and leaves out those with errors. */
export async function confirmImport(ctx, { plan, write, action, targetType }, { csv, actorId, reason, ...answers }) {
  const planned = await plan(ctx, csv, answers);
  if (!planned.rows.length) throw invalid({ '': planned.errors[0]?.message ?? 'The file has no rows.' });
  await transaction(
    ctx,
    async (db) => {
      await write(db, planned.rows.filter(isChange), ctx);
      await logAction(db, { actorId, action, targetType, reason });
    },
    { timeout: 10 * MINUTE_MS },
  );
  return summaryOf(planned);
}
