import { indiaDay } from '../dates/index.js';
import { figureRecordsIn, recordTypeOf } from '../expenses/index.js';
import { mileageOf } from '../mileage/index.js';
import { readingMoment } from '../odometer/index.js';
import { ownershipOf } from '../ownership/index.js';
import { derivedId, odometerIn, recordsLinkedTo, recordsOf, unusedDerivedId } from '../records/index.js';
import { billCompletions, billFor, createBillLinker } from './bills.js';
import { entriesOf } from './entries.js';
import { matchEntries } from './matching.js';
import { groupedBy } from './samples.js';
import { createVehicleFinder } from './vehicles.js';

// The reasons that depend on the garage and the day, which every plan works out afresh.
const PLANNED_REASONS = ['alreadyThere', 'twin', 'future', 'otherVehicle'];

/** Readings that were added up from distances join the vehicle's own nearest reading, before them or else after. */
function placeCountedReadings(rows, own) {
  const counted = rows.filter(({ countedKm }) => countedKm);
  if (!counted.length) return;
  const [first] = counted;
  const known = ['reading', 'expense', 'maintenanceEvent']
    .flatMap(own)
    .flatMap(({ odometerKm: km, odometerAt, date }) => (km ? { km, date: date ?? indiaDay(odometerAt) } : []))
    .sort((a, b) => a.km - b.km);
  const before = known.find(({ date }) => date === first.date) ?? known.filter(({ date }) => date < first.date).at(-1);
  const after = known.find(({ date }) => date > first.date);
  const reached = ({ date }) =>
    counted.filter((row) => row.date <= date).at(date === first.date ? 0 : -1)?.countedKm ?? 0;
  const anchor = before ?? after;
  const startKm = anchor ? Math.max(0, anchor.km - reached(anchor)) : 0;
  counted.forEach((row) => Object.assign(row, { odometerKm: startKm + row.countedKm }));
}

const isExpense = (entry) => recordTypeOf(entry) !== 'fixedPayment';

/** The tables with the records that some ops make. No rule is run, so that a preview of thousands stays quick. */
function withNewRecords(tables, creations) {
  const after = { ...tables };
  for (const [type, ops] of groupedBy(creations, ({ type }) => type)) {
    after[type] = new Map(tables[type]);
    ops.forEach(({ id, set }) => after[type].set(id, { id, ...set }));
  }
  return after;
}

/** The odometer before some groups of ops, and after. */
function odometerAround(groups, { tables, vehicleId, now, today }) {
  const read = groups
    .map(([op]) => op)
    .filter(({ set }) => set.odometerKm)
    .map((op) => (op.create ? op : { ...op, set: { vehicleId, date: tables[op.type].get(op.id).date, ...op.set } }));
  const timed = (op) => ({ ...op, set: { odometerAt: readingMoment(op.set.date, now, today), ...op.set } });
  const after = withNewRecords(tables, read.map(timed));
  return {
    odometer: { fromKm: odometerIn(tables, vehicleId).km, toKm: odometerIn(after, vehicleId).km },
    highestKm: read.reduce((highest, { set }) => Math.max(highest, set.odometerKm), 0),
  };
}

/** The price gets a record of its own, so that undoing the import takes nothing else with it. */
const purchaseOp = ({ date, amountInr }, { vehicleId, usedIds }) => ({
  type: 'ownership',
  id: unusedDerivedId(vehicleId, `import/purchase/${date}/${amountInr}`, (id) => usedIds.has(id)),
  create: true,
  suggested: 'all',
  set: { vehicleId, boughtOn: date, purchaseInr: amountInr },
});

/** Plans one vehicle's rows, and marks in place those that it has already. */
function planVehicle(rows, allRows, context) {
  const { tables, vehicleId, now, today } = context;
  const own = (type) => recordsLinkedTo(tables[type], 'vehicleId', vehicleId);
  placeCountedReadings(rows, own);
  const { expenses, maintenance, freeCharges, readings, earnings, purchases } = entriesOf(rows);
  const entriesByType = {
    expense: expenses.filter(isExpense),
    fixedPayment: expenses.filter((entry) => !isExpense(entry)).map(({ odometerKm, ...payment }) => payment),
    earning: earnings,
    maintenanceEvent: maintenance,
    freeCharge: freeCharges,
    reading: readings,
  };
  for (const entry of Object.values(entriesByType).flat()) {
    const { overruled, isStatement } = allRows[entry.rowIds[0]];
    entry.isAnother = overruled === 'alreadyThere';
    entry.isExact = isStatement || overruled === 'twin' || entry.isAnother;
  }
  const reasons = matchEntries(entriesByType, context);
  const completions = billCompletions(entriesByType.expense, context);
  const markCounted = ({ rowIds }) => rowIds.forEach((id) => Object.assign(allRows[id], { isCounted: true }));
  for (const entry of completions.keys()) {
    reasons.delete(entry);
    markCounted(entry);
  }
  // A vehicle has one price.
  const purchase = ownershipOf(tables, vehicleId).purchaseInr ? undefined : purchases.at(-1);
  purchases.forEach((entry) => entry === purchase || reasons.set(entry, 'alreadyThere'));
  reasons.forEach((reason, { rowIds }) => rowIds.forEach((id) => Object.assign(allRows[id], { reason })));

  // A day's entries are listed in the order in which they were made, so each is made a millisecond after the last.
  let createdAt = Date.parse(now) - 2 * rows.length;
  function create(type, { id, line, rowIds, plate, isAnother, isExact, logAsExpense, date, ...fields }) {
    const when = type === 'reading' ? { odometerAt: readingMoment(date, now, today) } : { date };
    return {
      type,
      id,
      create: true,
      suggested: 'all',
      set: Object.assign(fields, when, { vehicleId, createdAt: new Date(createdAt++).toISOString() }),
    };
  }

  const linkSavedBill = createBillLinker(context);
  function billOps(service) {
    if (!service.costInr || !service.logAsExpense) return [];
    const linkOps = linkSavedBill(service);
    if (linkOps) markCounted(service);
    return (
      linkOps ?? [
        create('expense', { ...billFor(service), id: derivedId(service.id, 'expense'), maintenanceId: service.id }),
      ]
    );
  }

  const groups = Object.entries(entriesByType).flatMap(([type, entries]) =>
    entries
      .filter((entry) => !reasons.has(entry))
      .map((entry) => completions.get(entry) ?? [create(type, entry), ...billOps(entry)]),
  );
  if (purchase) groups.push([purchaseOp(purchase, context)]);
  const alreadyThere = [...reasons.values()].filter((reason) => reason === 'alreadyThere').length;
  return { vehicleId, groups, alreadyThere, ...odometerAround(groups, context) };
}

/**
 * @typedef {object} Plan What importing would do.
 * @property {import('../records/changes.js').Op[][]} groups Lists of ops that belong together, one for each entry.
 * @property {import('./rows.js').Row[]} rows The logbook's, each with its `vehicleId`, and unticked if it is not new.
 * @property {object[]} expenses The new ones, with the services' bills, EMIs and rent.
 * @property {object[]} services
 * @property {number} alreadyThere How many entries are.
 * @property {object[]} skipped The logbook's, with twins, strangers' plates and rows dated after today.
 * @property {{ vehicleId: string, groups: object[][], odometer: object, highestKm: number }[]} vehicles Each that gains.
 * @property {{ fromKm: number, toKm: number }} odometer The chosen vehicle's.
 */

/**
 * Plans a logbook's ticked rows. Each goes to the vehicle whose plate it names, or else to `vehicleId`. A plan's rows,
 * changed by the owner, can be planned again.
 * @param {import('./logbook.js').Logbook} logbook
 * @param {{ tables: object, vehicleId: string, usedIds: Set<string>, now: string, today: string }} context `usedIds`
 * holds the ids of deleted records, at least.
 * @returns {Plan}
 */
export function planImport({ rows: read = [], skipped, format }, context) {
  const vehicleIdOf = createVehicleFinder(read, recordsOf(context.tables.vehicle), context.vehicleId);
  const isOwnExport = format === 'pahiya';
  const rows = read.map((row) => {
    const ownReason = PLANNED_REASONS.includes(row.reason) ? null : row.reason;
    // A reading dated ahead would hold the odometer still.
    const isAhead = row.date > context.today && !isOwnExport;
    const isStrangers = !vehicleIdOf(row) && !row.overruled;
    const reason = ownReason ?? ((isAhead && 'future') || (isStrangers && 'otherVehicle') || null);
    return { ...row, reason, isCounted: false, vehicleId: vehicleIdOf(row) ?? context.vehicleId };
  });
  const byVehicle = new Map([[context.vehicleId, []], ...groupedBy(rows, ({ vehicleId }) => vehicleId)]);
  const plans = [...byVehicle].map(([vehicleId, own]) =>
    planVehicle(own, rows, { ...context, vehicleId, isOwnExport }),
  );

  const groups = plans.flatMap((plan) => plan.groups);
  const created = (wanted) =>
    groups.flat().flatMap(({ type, id, set, create }) => (create && type === wanted ? { id, ...set } : []));
  const leftOut = rows
    .filter(({ reason }) => reason !== 'alreadyThere' && PLANNED_REASONS.includes(reason))
    .map(({ source, reason, date, plate }) => ({
      line: source.line,
      reason,
      value: reason === 'otherVehicle' ? plate : date,
    }));
  return {
    groups,
    rows,
    expenses: [...created('expense'), ...created('fixedPayment')],
    services: created('maintenanceEvent'),
    alreadyThere: plans.reduce((count, plan) => count + plan.alreadyThere, 0),
    skipped: [...skipped, ...leftOut].sort((a, b) => a.line - b.line),
    vehicles: plans.filter((plan) => plan.groups.length),
    odometer: plans[0].odometer,
  };
}

/** The mileage that one of a plan's `vehicles` will show once it is imported into `tables`. */
export function mileageAfterImport({ vehicleId, groups }, tables, today) {
  const creations = groups.flat().filter(({ create }) => create);
  const records = figureRecordsIn(withNewRecords(tables, creations), today, vehicleId);
  return mileageOf(tables.vehicle.get(vehicleId), records.expenses, records);
}

/** The groups that take an import's groups back. An expense that was only linked or completed stays. */
export const undoImport = (groups) =>
  groups.map((ops) =>
    ops.map(({ type, id, create, was }) => (create ? { type, id, delete: true } : { type, id, set: was })),
  );
