import { odometerOf, readingMoment } from '../odometer/index.js';
import { derivedId, recordsLinkedTo } from '../records/index.js';

const IDENTITY = {
  expense: ({ date, category, amountInr }) => `${date}/${category}/${amountInr}`,
  maintenanceEvent: ({ date, type, costInr }) => `${date}/${costInr ?? type}`,
};

/** Gives `take(entry)`, which hands out each record once, to an entry that it could be. */
function poolOf(type, records) {
  const byIdentity = new Map();
  for (const record of records) {
    const identity = IDENTITY[type](record);
    if (byIdentity.has(identity)) byIdentity.get(identity).push(record);
    else byIdentity.set(identity, [record]);
  }
  return (entry, fits = () => true) => {
    const alike = byIdentity.get(IDENTITY[type](entry)) ?? [];
    const index = alike.findIndex(fits);
    return index < 0 ? undefined : alike.splice(index, 1)[0];
  };
}

/**
 * The entries that a vehicle lacks, each with its `id`. An id comes from the entry and its place among its equals,
 * so two phones make the same one, and a row that was imported and then edited is still known. Spent ids are passed over.
 */
function missingEntries(type, entries, { tables, vehicleId, usedIds }) {
  const places = new Map();
  const isLive = (id) => Boolean(tables[type]?.has(id));
  const identified = entries.map((entry) => {
    const name = `import/${type}/${IDENTITY[type](entry)}/${entry.odometerKm}`;
    let id;
    do {
      places.set(name, (places.get(name) ?? 0) + 1);
      id = derivedId(vehicleId, `${name}/${places.get(name)}`);
    } while (usedIds.has(id) && !isLive(id));
    return { ...entry, id };
  });

  // The rest may have been typed in, or have come from another file, with or without a reading.
  const known = new Set(identified.map(({ id }) => id));
  const others = recordsLinkedTo(tables[type], 'vehicleId', vehicleId).filter(({ id }) => !known.has(id));
  const take = poolOf(type, others);
  // Of two equal rows the first may have been edited since. Its id then names the second, and it is another row now.
  const isEdited = (entry) => isLive(entry.id) && IDENTITY[type](tables[type].get(entry.id)) !== IDENTITY[type](entry);
  const edited = identified.filter((entry) => isEdited(entry) && take(entry)).map(({ id }) => tables[type].get(id));
  const takeEdited = poolOf(type, edited);
  return identified
    .filter((entry) => !isLive(entry.id) && !takeEdited(entry))
    .filter((entry) => !take(entry, ({ odometerKm }) => odometerKm === entry.odometerKm))
    .filter((entry) => !take(entry, ({ odometerKm }) => odometerKm == null || entry.odometerKm == null));
}

const billFor = ({ date, costInr, workshop }) => ({ date, category: 'service', amountInr: costInr, note: workshop });

/**
 * What importing a logbook into a vehicle would do. `usedIds` holds the ids of deleted records, at least. Gives:
 * - `groups`: lists of ops that belong together;
 * - the new `expenses` (the services' bills among them) and `services`, and how many entries are `alreadyThere`;
 * - `skipped`: the logbook's, and rows dated after `today`, whose readings would hold the odometer still;
 * - `odometer`: `{ fromKm, toKm }`, and `highestKm`, the highest new reading.
 */
export function planImport(logbook, { tables, vehicleId, usedIds, now, today }) {
  const isAhead = ({ date }) => date > today && logbook.format !== 'pahiya';
  const ahead = [...logbook.expenses, ...logbook.maintenance].filter(isAhead);
  const missing = (type, entries) =>
    missingEntries(
      type,
      entries.filter((entry) => !isAhead(entry)),
      { tables, vehicleId, usedIds },
    );
  const [expenses, services] = [missing('expense', logbook.expenses), missing('maintenanceEvent', logbook.maintenance)];
  const own = (type) => recordsLinkedTo(tables[type], 'vehicleId', vehicleId);

  // A day's entries are listed in the order in which they were made, so each is made a millisecond after the last.
  let createdAt = Date.parse(now) - expenses.length - 2 * services.length;
  const create = (type, { id, line, logAsExpense, ...fields }) => ({
    type,
    id,
    create: true,
    set: { ...fields, vehicleId, createdAt: new Date(createdAt++).toISOString() },
  });

  const bills = [];
  const takeLooseBill = poolOf(
    'expense',
    own('expense').filter((one) => !one.maintenanceId && !one.buildEntryId),
  );
  function billOps(service) {
    if (!service.costInr || !service.logAsExpense) return [];
    const loose = takeLooseBill(billFor(service));
    if (loose) return [{ type: 'expense', id: loose.id, set: { maintenanceId: service.id } }];
    bills.push({ ...billFor(service), id: derivedId(service.id, 'expense'), maintenanceId: service.id });
    return [create('expense', bills.at(-1))];
  }
  const groups = [
    ...expenses.map((expense) => [create('expense', expense)]),
    ...services.map((service) => [create('maintenanceEvent', service), ...billOps(service)]),
  ];

  const kmWith = (added) =>
    odometerOf(tables.vehicle.get(vehicleId), {
      trips: own('trip'),
      entries: [...own('maintenanceEvent'), ...own('expense'), ...added],
    }).km;
  const added = [...expenses, ...services].map((entry) => ({
    ...entry,
    odometerAt: readingMoment(entry.date, now, today),
  }));
  return {
    groups,
    services,
    expenses: [...expenses, ...bills],
    alreadyThere: logbook.expenses.length + logbook.maintenance.length - ahead.length - groups.length,
    skipped: [...logbook.skipped, ...ahead.map(({ line, date }) => ({ line, reason: 'future', value: date }))].sort(
      (a, b) => a.line - b.line,
    ),
    odometer: { fromKm: kmWith([]), toKm: kmWith(added) },
    highestKm: added.reduce((highest, { odometerKm }) => Math.max(highest, odometerKm ?? 0), 0),
  };
}

/** The groups that take an import's groups back. An expense that was only linked to a service stays. */
export const undoImport = (groups) =>
  groups.map((ops) =>
    ops.map((op) => (op.create ? { type: op.type, id: op.id, delete: true } : { ...op, set: { maintenanceId: null } })),
  );
