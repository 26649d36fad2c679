import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { scopedStorage } from '../../../mobile-app/src/offline/scopedStorage.js';
import { openServerCopy } from '../../../mobile-app/src/offline/serverCopy.js';
import { memoryStorage } from '../../support/memoryStorage.js';

const open = (storage) => openServerCopy(scopedStorage(storage, ''));
const lengthsIn = (copy) => new Map([...(copy.tables().trip ?? [])].map(([id, { notes }]) => [id, notes.length]));

// Each reply gives a few trips notes of a new length, or deletes them. Long notes push records between buckets.
const reply = fc.uniqueArray(fc.tuple(fc.constantFrom(...'abcdefgh'), fc.option(fc.nat(30_000))), {
  selector: ([id]) => id,
});
const recordsOf = (lengths) =>
  lengths.map(([id, length]) => ({ type: 'trip', id, data: length !== null && { notes: 'क'.repeat(length) } }));

test('a kill at any write leaves each record as it was or as it became, in values under 256 kB', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(reply, fc.nat(3))), async (steps) => {
      const storage = memoryStorage();
      let before = new Map();
      for (const [index, [lengths, writesBeforeKill]] of steps.entries()) {
        const page = { records: recordsOf(lengths), cursor: index + 1 };
        const after = new Map([...new Map([...before, ...lengths])].filter(([, length]) => length !== null));
        let writes = 0;
        const write = (...input) =>
          writes++ < writesBeforeKill ? storage.write(...input) : Promise.reject(new Error('Killed'));
        await (await open({ ...storage, write })).store(page).catch(({ message }) => expect(message).toBe('Killed'));

        const relaunched = await open(storage);
        const found = lengthsIn(relaunched);
        for (const id of 'abcdefgh') expect([before.get(id), after.get(id)]).toContain(found.get(id));
        await relaunched.store(page);
        expect(lengthsIn(await open(storage))).toEqual(after);
        for (const value of storage.values.values()) expect(Buffer.byteLength(value)).toBeLessThan(256_000);
        before = after;
      }
    }),
    { numRuns: 40 },
  );
});

test('a kill while a deletion is stored never leaves an entry without its vehicle', async () => {
  const storage = memoryStorage();
  const records = [
    { type: 'vehicle', id: 'car' },
    { type: 'expense', id: 'toll' },
  ];
  await (await open(storage)).store({ records: records.map((one) => ({ ...one, data: {} })), cursor: '1' });
  const write = vi.fn().mockImplementationOnce(storage.write).mockRejectedValue(new Error('Killed'));
  await expect((await open({ ...storage, write })).store({ records, cursor: '2' })).rejects.toThrow('Killed');
  const { vehicle, expense } = (await open(storage)).tables();
  expect([vehicle.size, expense.size]).toEqual([1, 0]);
});
