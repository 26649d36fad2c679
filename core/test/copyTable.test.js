import fc from 'fast-check';
import { expect, test } from 'vitest';
import { copyTable, recordsLinkedTo, recordsOf, tableOf } from '@pahiya/core/records';

const LARGE = tableOf(Array.from({ length: 5010 }, (_, id) => ({ id, value: id % 3 })));
const NEAR_THE_END = Array.from({ length: 8 }, (_, index) => 5006 + index);

const contentsOf = (table) =>
  JSON.stringify([
    table.size,
    [...table].slice(5000),
    [...table.keys()].slice(5000),
    recordsOf(table).slice(5000),
    recordsLinkedTo(table, 'value', 1).slice(-10),
    NEAR_THE_END.map((id) => [table.has(id), table.get(id)]),
  ]);

test('each copy of a large table reads as a Map would, whatever is written to later ones', () => {
  const write = fc.record({ id: fc.constantFrom(...NEAR_THE_END), value: fc.option(fc.nat(2), { freq: 2 }) });
  const bulk = fc.constant(Array.from({ length: 1100 }, (_, id) => ({ id, value: 1 })));
  fc.assert(
    fc.property(fc.array(fc.oneof({ arbitrary: fc.array(write), weight: 4 }, bulk), { maxLength: 6 }), (changes) => {
      const history = [[LARGE, LARGE]];
      for (const writes of changes) {
        const [table, map] = history.at(-1);
        history.push([copyTable(table), new Map(map)]);
        for (const copy of history.at(-1)) {
          writes.forEach((record) => (record.value === null ? copy.delete(record.id) : copy.set(record.id, record)));
        }
      }
      history.forEach(([table, map]) => expect(contentsOf(table)).toBe(contentsOf(map)));
    }),
    { numRuns: 40 },
  );
});
