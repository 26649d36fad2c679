import { randomUUID } from 'node:crypto';
import { serviceOps } from '@pahiya/core/maintenance';
import { applyOps, checkOp, isDerivedId, odometerIn, recordsOf } from '@pahiya/core/records';
import { agendaOf } from '@pahiya/core/reminders';
import { SAMPLES } from '../../../test/support/samples.js';

/** One vehicle's records, changed by checked ops. Like the server, it refuses a deleted id, unless that is a derived one. */
export function serviceBook(vehicleFields, today = '2027-01-07') {
  const usedIds = new Set();
  const vehicleId = randomUUID();
  const book = {
    vehicleId,
    today,
    tables: {},
    now: () => `${book.today}T08:00:00.000Z`,
    all: (type) => recordsOf(book.tables[type]),
    vehicle: () => book.tables.vehicle.get(vehicleId),
    agenda: () => agendaOf(book.tables, book.today),
    odometer: () => odometerIn(book.tables, vehicleId),

    save(ops) {
      const checked = ops.map((op) => {
        if (op.delete) return op;
        const before = book.tables[op.type]?.get(op.id);
        if (!before && usedIds.has(op.id) && !isDerivedId(op.id))
          throw new Error(`The id of a deleted ${op.type} was used again`);
        usedIds.add(op.id);
        const result = checkOp(op, { before, now: book.now(), today: book.today });
        if (result.issues) throw new Error(JSON.stringify(result.issues));
        return result.op;
      });
      book.tables = applyOps(book.tables, checked);
      return book.tables[ops[0]?.type]?.get(ops[0].id);
    },
    add: (type, set) => book.save([{ type, id: randomUUID(), set: { ...SAMPLES[type](), vehicleId, ...set } }]),
    edit: (type, { id }, set) => book.save([{ type, id, set }]),

    /** Saves a visit as the Maintenance Form does, and gives the service. */
    visit({ set, repeats = {}, ...visit }) {
      const fields = visit.id ? set : { vehicleId, date: book.today, ...set };
      const maker = { now: book.now(), today: book.today, newId: randomUUID };
      const ops = serviceOps(book.tables, { ...visit, set: fields, repeats }, maker);
      book.save(ops);
      return book.tables.maintenanceEvent.get(visit.id ?? ops[0].id);
    },
  };
  book.save([{ type: 'vehicle', id: vehicleId, set: { ...SAMPLES.vehicle(), ...vehicleFields } }]);
  return book;
}
