import { randomUUID } from 'node:crypto';
import { applyOps, checkOp } from '@pahiya/core/records';
import { make } from '../../../test/support/ops.js';

/** One vehicle's records, as a device holds them on the day `today`. */
export function moneyBook(today) {
  const clock = { now: `${today}T06:00:00.000Z`, today };
  const book = {
    tables: {},
    userId: randomUUID(),
    vehicle: () => book.tables.vehicle.get(book.vehicleId),
    save(ops) {
      const check = (op) => checkOp(op, { before: book.tables[op.type]?.get(op.id), ...clock }).op;
      book.tables = applyOps(
        book.tables,
        ops.map((op) => (op.delete ? op : check(op))),
      );
    },
    add(type, set) {
      const op = make(type, { ...(type !== 'vehicle' && { vehicleId: book.vehicleId }), ...set });
      book.save([op]);
      return book.tables[type].get(op.id);
    },
    sell: (soldOn) => book.save([{ type: 'vehicle', id: book.vehicleId, set: { soldOn } }]),
  };
  book.vehicleId = book.add('vehicle').id;
  return book;
}
