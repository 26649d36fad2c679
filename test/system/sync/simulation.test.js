// SIMULATION_OPERATIONS sets the length of the run, and TEST_SEED its choices.
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@pahiya/core/dates';
import { isDerivedId } from '@pahiya/core/records';
import { expect, test } from 'vitest';
import { createDice } from '../../support/dice.js';
import { useServer } from '../../support/useServer.js';
import { createDevice, foreignReply, noNetwork, shownOn } from './device.js';
import { modelled, parentsOf, replay } from './model.js';
import { randomEdit } from './randomEdits.js';
import { storedOn } from './serverRecords.js';

const OPERATIONS = Number(process.env.SIMULATION_OPERATIONS ?? 500);

const server = useServer();
const dice = createDice();
const tally = {};
const happens = (name, probability) => dice.chance(probability) && (tally[name] = (tally[name] ?? 0) + 1);

const sent = new Map();
const noting =
  (onRequest) =>
  (send, { data }) => {
    JSON.parse(data).changes?.forEach((change) => sent.set(change.id, change));
    return onRequest(send);
  };

const HEALTHY = { onRequest: noting((send) => send()), onWrite: (write) => write() };
const faultsOf = (device) => ({
  onRequest: noting(async (send) => {
    if (device.isOffline || happens('droppedRequests', 0.05)) return noNetwork();
    if (happens('foreignReplies', 0.03)) return foreignReply(dice.pick([200, 401, 502]), '<html>');
    if (happens('droppedReplies', 0.05)) return send().then(noNetwork, noNetwork);
    if (happens('duplicates', 0.05)) return (await Promise.all([send(), send().catch(() => {})]))[0];
    return send();
  }),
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
  const saved = new Map();
  const givenUp = [];

  async function relaunch(device, faults) {
    await db.rateLimit.deleteMany();
    await device.kill();
    await Object.assign(device, HEALTHY).launch(owner);
    Object.assign(device, faults);
  }

  async function giveUp(change, action) {
    givenUp.push(...change.ops);
    saved.delete(change.id);
    await action().catch(() => {});
  }

  async function act(device) {
    const { account } = device;
    const stopped = device.state().changes.filter(({ status }) => status !== 'waiting');
    if (stopped.length && happens('retries', 0.05)) await account.retry(() => true).catch(() => {});
    else if (stopped.length && happens('discards', 0.3)) await giveUp(stopped[0], () => account.discard(stopped[0].id));

    const undoable = dice.chance(0.02);
    const ops = randomEdit(device, dice);
    // A deletion whose save was cut short may have been stored all the same.
    const change = await account
      .save(ops, { undoable })
      .catch(() => void givenUp.push(...ops.filter((op) => op.delete)));
    if (!change) return;
    saved.set(change.id, change);
    if (undoable) await giveUp(change, () => account.undo(change));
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
  expect(unsent.filter(({ status, error }) => status === 'waiting' || error?.code === 'invalid')).toEqual([]);

  const appliedOps = applied.flatMap(({ id }) => sent.get(id).ops);
  const stored = await storedOn(server, owner);
  expect(stored.map(modelled)).toEqual(replay(appliedOps));

  // An op may vanish only with a record that never reached the server and that its owner discarded or deleted.
  // A generated record may have reached it from another device, which says nothing of this device's copy.
  const reached = new Set(appliedOps.filter((op) => op.set && !isDerivedId(op.id)).map(({ id }) => id));
  const outcomes = new Map([...applied.map(({ id }) => sent.get(id)), ...unsent].map(({ id, ops }) => [id, ops]));
  const savedOps = [...saved.values()].flatMap(({ id, ops }) => ops.map((op) => ({ ...op, changeId: id })));
  const unwanted = new Set(
    [...givenUp, ...savedOps.filter((op) => op.delete)].map(({ id }) => id).filter((id) => !reached.has(id)),
  );
  const lost = savedOps.filter((op) => {
    if (outcomes.get(op.changeId)?.some(({ id }) => id === op.id)) return false;
    if (![op.id, ...parentsOf(op)].some((id) => unwanted.has(id))) return true;
    if (!reached.has(op.id)) unwanted.add(op.id);
    return false;
  });
  expect(lost).toEqual([]);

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
    saved: saved.size,
    applied: applied.length,
    refusedAtEnd: unsent.length,
    records: stored.length,
    ...tally,
  });
});
