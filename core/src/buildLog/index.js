import { sumInr } from '../money/index.js';
import { derivedId, recordsLinkedTo } from '../records/index.js';

export const buildTotal = (entries) => sumInr(entries, ({ costInr }) => costInr);

/**
 * The one change that saves a build entry: `set` holds its fields (for an edit, those that were touched).
 * Once an entry is logged as an expense, applyOps keeps their amount, date and vehicle equal.
 */
export function buildEntryOps(tables, { id, set, logAsExpense }) {
  const before = tables.buildEntry?.get(id);
  const { vehicleId, date, costInr, title } = { ...before, ...set };
  const [expense] = recordsLinkedTo(tables.expense, 'buildEntryId', id);
  const entryOp = { type: 'buildEntry', id, set };

  if (!logAsExpense || !costInr)
    return expense ? [entryOp, { type: 'expense', id: expense.id, delete: true }] : [entryOp];
  if (expense) {
    const followsTitle = expense.note === before.title && title !== before.title;
    return followsTitle ? [entryOp, { type: 'expense', id: expense.id, set: { note: title } }] : [entryOp];
  }
  const bill = { vehicleId, date, amountInr: costInr, category: 'mod', note: title, buildEntryId: id };
  return [entryOp, { type: 'expense', id: derivedId(id, 'expense'), set: bill, suggested: ['category', 'note'] }];
}
