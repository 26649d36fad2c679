// A service and its bill may come from two files, in either order. Whichever comes second joins the first.
import { write } from '../maintenance/ops.js';
import { recordsLinkedTo } from '../records/index.js';
import { poolOf, spendingKey } from './matching.js';

/** The bill that a service makes when it finds none. */
export const billFor = ({ date, costInr, workshop }) => ({
  date,
  category: 'service',
  amountInr: costInr,
  note: workshop,
});

/** An edit that names the values it replaces, so that it can be undone. Nothing, if it would change nothing. */
const editOps = (bill, fields) =>
  write('expense', bill.id, fields, bill).map((op) => ({
    ...op,
    was: Object.fromEntries(Object.keys(op.set).map((name) => [name, bill[name] ?? null])),
  }));

const billsOf = ({ tables, vehicleId }) =>
  recordsLinkedTo(tables.expense, 'vehicleId', vehicleId).filter(({ category }) => category === 'service');

/** Gives a function from a service to the ops that link it to a saved expense, if one is its bill. */
export function createBillLinker(context) {
  const loose = billsOf(context).filter(({ maintenanceId, buildEntryId }) => !maintenanceId && !buildEntryId);
  const take = poolOf(loose, spendingKey);
  return (service) => {
    const bill = take(billFor(service));
    return bill && editOps(bill, { maintenanceId: service.id });
  };
}

/**
 * Our own export's expenses say more of a bill than its service could. A bill that its owner has edited stays as it is.
 * @returns {Map<object, import('../records/changes.js').Op[]>} The ops by which each such entry completes a saved bill.
 */
export function billCompletions(entries, context) {
  const { tables, isOwnExport } = context;
  const completions = new Map();
  if (!isOwnExport) return completions;

  const unlisted = new Set(billsOf(context));
  const takeSame = poolOf(unlisted, (one) => [spendingKey(one), one.odometerKm, one.note].join('/'));
  const different = entries.filter((entry) => !unlisted.delete(takeSame(entry)) && !tables.expense?.has(entry.id));
  function isUnedited(bill) {
    const service = tables.maintenanceEvent?.get(bill.maintenanceId);
    return service && !editOps(bill, { ...billFor(service), odometerKm: null }).length;
  }
  const takeBill = poolOf([...unlisted].filter(isUnedited), spendingKey);
  for (const entry of different) {
    const { note, odometerKm } = entry;
    const bill = takeBill(entry);
    if (bill) completions.set(entry, editOps(bill, { note, odometerKm }));
  }
  return completions;
}
