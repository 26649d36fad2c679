// SIMULATION_OPERATIONS sets the length of the run, and TEST_SEED its choices.
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@pahiya/core/dates';
import { expect, test } from 'vitest';
import { createDice } from '../../support/dice.js';
import { useServer } from '../../support/useServer.js';
import { createDevice, foreignReply, noNetwork, shownOn } from './device.js';
import { randomEdit } from './randomEdits.js';
import { storedOn } from './serverRecords.js';

const OPERATIONS = Number(process.env.SIMULATION_OPERATIONS ?? 500);
// Fields that nothing but an owner's own edit ever writes.
const PLAIN_FIELDS = ['note', 'notes', 'variant', 'odometerKm', 'distanceKm'];

const server = useServer();
const dice = createDice();
const tally = {};
const happens = (name, probability) => dice.chance(probability) && (tally[name] = (tally[name] ?? 0) + 1);

const HEALTHY = { onRequest: (send) => send(), onWrite: (write) => write() };
const faultsOf = (device) => ({
  async onRequest(send) {
    if (device.isOffline || happens('droppedRequests', 0.05)) return noNetwork();
    if (happens('foreignReplies', 0.03)) return foreignReply(dice.pick([200, 401, 502]), '<html>');
    if (happens('droppedReplies', 0.05)) return send().then(noNetwork, noNetwork);
    if (happens('duplicates', 0.05)) return (await Promise.all([send(), send().catch(() => {})]))[0];
    return send();
  },
  async onWrite(write, kill) {
    if (happens('fullStorage', 0.01)) throw new Error('The disk is full');
    if (!happens('kills', 0.01)) return write();
    kill();
    if (dice.chance(0.5)) await write();
    throw new Error('Killed');
  },
});

test('three devices lose nothing and converge, whatever fails', { timeout: 60_000 + OPERATIONS * 200 }, async () => {
  const { db } = server.ctx;
  const owner = await server.signUp();
  const devices = [1, 2, 3].map(() => createDevice(server));
  const saved = new Set();
  const written = new Map();

  async function relaunch(device, faults) {
    await db.rateLimit.deleteMany();
    await device.kill();
    await Object.assign(device, HEALTHY).launch(owner);
    Object.assign(device, faults);
    // A save that was cut short may have been stored all the same.
    device.state().changes.forEach((change) => written.set(change.id, change));
  }

  async function giveUp(device, changes, action) {
    await action().catch(() => {});
    const isKept = ({ id }) => device.disk.values.has(`account/${owner.id}/outbox/${id}`);
    changes.filter((change) => !isKept(change)).forEach(({ id }) => saved.delete(id));
  }

  async function act(device) {
    const { account } = device;
    const stopped = device.state().changes.filter(({ standing }) => standing !== 'waiting');
    if (stopped.length && happens('retries', 0.05)) await account.retry(() => true).catch(() => {});
    else if (stopped.length && happens('discards', 0.3))
      await giveUp(device, stopped, () => account.discard(stopped[0].id));

    const undoable = dice.chance(0.02);
    const change = await account.save(randomEdit(device, dice), { undoable }).catch(() => null);
    if (!change) return;
    saved.add(change.id);
    written.set(change.id, change);
    if (undoable) await giveUp(device, [change], () => account.undo(change));
  }

  for (const device of devices) await relaunch(device, faultsOf(device));
  for (let step = 0; step < OPERATIONS; step += 1) {
    const device = dice.pick(devices);
    if (dice.chance(device.isOffline ? 0.15 : 0.05)) device.isOffline = !device.isOffline;
    if (happens('wrongClocks', 0.02)) device.clockErrorMs = (dice.below(800) - 400) * DAY_MS;
    if (happens('expiredTokens', 0.02)) server.clock.advance(16 * MINUTE_MS);
    if (happens('expiredSignIns', 0.005)) await db.session.deleteMany();
    if (dice.chance(0.01)) await db.user.updateMany({ data: { isPremium: dice.chance(0.3) } });
    if (!device.isRunning()) await relaunch(device, faultsOf(device));
    await act(device);
    await (dice.chance(0.3) ? device.account.sync() : sleep(0));
  }

  for (const device of [...devices, ...devices, ...devices]) {
    await relaunch(device, HEALTHY);
    await device.account.sync();
  }
  await Promise.all(devices.map((device) => device.kill()));
  const applied = await db.appliedChange.findMany({ orderBy: { appliedAt: 'asc' } });
  const unsent = devices.flatMap((device) => device.state().changes);
  const accounted = new Set([...applied, ...unsent].map(({ id }) => id));
  expect(unsent.filter(({ standing, error }) => standing === 'waiting' || error?.code === 'invalid')).toEqual([]);

  // A change may also vanish when all of it concerns a record that was refused and that its owner then deleted.
  const reached = new Set((await db.recordVersion.findMany()).map(({ id }) => id));
  const allOps = [...written.values()].flatMap(({ ops }) => ops);
  const unwanted = new Set(allOps.filter((op) => op.delete && !reached.has(op.id)).map(({ id }) => id));
  const isUnwanted = ({ id, set = {} }) =>
    [id, set.vehicleId, set.tripId, set.maintenanceId].some((one) => unwanted.has(one));
  for (const op of allOps) if (isUnwanted(op) && !reached.has(op.id)) unwanted.add(op.id);
  const missing = [...saved].filter((id) => !accounted.has(id)).map((id) => written.get(id));
  expect(missing.filter(({ ops }) => !ops.every(isUnwanted))).toEqual([]);

  const stored = await storedOn(server, owner);
  const byId = new Map(stored.map((record) => [record.id, record]));
  const lastSet = new Map();
  for (const op of applied.flatMap(({ id }) => written.get(id).ops)) {
    lastSet.set(op.id, { ...lastSet.get(op.id), ...op.set, ...(op.delete && { isDeleted: true }) });
  }
  for (const [id, set] of lastSet) {
    const record = byId.get(id);
    const mayHaveCascaded = set.maintenanceId || !byId.has(set.vehicleId ?? set.tripId);
    if (set.isDeleted || !mayHaveCascaded) expect(Boolean(record)).toBe(!set.isDeleted);
    for (const field of PLAIN_FIELDS.filter((name) => record && name in set)) expect(record[field]).toBe(set[field]);
    if (record?.expenseId)
      expect(byId.get(record.expenseId)).toMatchObject({ amountInr: record.costInr, date: record.date });
  }

  for (const device of devices) {
    await relaunch(device, { onRequest: noNetwork });
    for (const { id } of device.state().changes) await device.account.discard(id);
    expect(shownOn(device)).toEqual(stored);
    expect(Math.max(...[...device.disk.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
      256_000,
    );
    await device.kill();
  }
  console.log({
    operations: OPERATIONS,
    saved: written.size,
    applied: applied.length,
    refusedAtEnd: unsent.length,
    records: stored.length,
    ...tally,
  });
});
