import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildEntryOps, buildTotal } from '../src/buildLog/index.js';
import { photosIn, shrunkTo, usesOf } from '../src/photos/index.js';
import { applyOps, checkOp, tableOf } from '../src/records/index.js';

test('a shrunk picture fits, keeps its shape to the pixel, and is never enlarged or lost', () => {
  const length = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(length, length, length, (width, height, side) => {
      const shrunk = shrunkTo({ width, height }, side);
      expect(Math.max(shrunk.width, shrunk.height)).toBe(Math.min(side, Math.max(width, height)));
      expect(Math.min(shrunk.width, shrunk.height)).toBeGreaterThan(0);
      expect(Math.abs(shrunk.width * height - shrunk.height * width)).toBeLessThanOrEqual(Math.max(width, height));
    }),
  );
});

test('every photo is in its album or among the loose ones, the latest first', () => {
  const table = tableOf([
    { id: 'old', albumId: 'rides', isShared: true, createdAt: '2026-01-01' },
    { id: 'new', albumId: 'rides', isShared: false, createdAt: '2027-01-01' },
    { id: 'bill', albumId: null, isShared: false, createdAt: '2026-06-01' },
  ]);
  const idsIn = (albumId) =>
    photosIn(table, albumId)
      .map(({ id }) => id)
      .join();
  expect(['rides', 'loose', 'shared', 'all', 'constructor'].map(idsIn)).toEqual([
    'new,old',
    'bill',
    'old',
    'new,bill,old',
    '',
  ]);
});

test('a photo knows everything that shows it', () => {
  const tables = {
    trip: tableOf([{ id: 't', photoIds: ['a', 'b'] }]),
    expense: tableOf([{ id: 'e', receiptPhotoId: 'a' }]),
  };
  const uses = ['a', 'b', 'c'].map((id) => usesOf(tables, { avatarPhotoId: 'b' }, id));
  expect(uses).toEqual([['trip', 'expense'], ['trip', 'avatar'], []]);
});

test('a build total is summed in paise, and skips entries with no cost', () => {
  expect(buildTotal([{ costInr: 0.1 }, { costInr: null }, { costInr: 0.2 }])).toBe(0.3);
});

test('through any edits, a build entry has one matching expense if it is logged as one, and otherwise none', () => {
  const [id, vehicleId] = [randomUUID(), randomUUID()];
  const moment = { now: '2027-01-07T09:00:00.000Z', today: '2027-01-07' };
  const touched = {
    title: fc.constantFrom('Alloys', 'Seat'),
    date: fc.constantFrom('2026-03-31', '2026-04-01'),
    costInr: fc.constantFrom(null, 1200, 1500.5),
  };
  const edit = fc.record({ set: fc.record(touched, { requiredKeys: [] }), logAsExpense: fc.boolean() });

  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      let tables = { vehicle: tableOf([{ id: vehicleId }]), expense: new Map() };
      for (const [index, { set, logAsExpense }] of edits.entries()) {
        const first = index === 0 && { vehicleId, title: 'Horn', date: moment.today };
        const ops = buildEntryOps(tables, { id, set: { ...first, ...set }, logAsExpense });
        const checked = ops.map((op) =>
          op.delete ? op : checkOp(op, { before: tables[op.type]?.get(op.id), ...moment }).op,
        );
        tables = applyOps(tables, checked);

        const { costInr, date, title, expenseId } = tables.buildEntry.get(id);
        const bill = { id: expenseId, category: 'mod', amountInr: costInr, date, note: title };
        expect([...tables.expense.values()]).toMatchObject(logAsExpense && costInr ? [bill] : []);
        expect(Boolean(expenseId)).toBe(tables.expense.size === 1);
      }
    }),
  );
});
