// SIMULATION_OPERATIONS sets the length of the run, and TEST_SEED its choices.
import { setImmediate as untilIdle } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@pahiya/core/dates';
import { expect, onTestFinished, test } from 'vitest';
import { openServerCopy } from '../../../mobile-app/src/offline/serverCopy.js';
import { createDice } from '../../support/dice.js';
import { useServer } from '../../support/useServer.js';
import { createDevice, foreignReply, noNetwork, recordsIn } from './device.js';
import { randomEdit } from './randomEdits.js';
import { storedOn } from './serverRecords.js';
import { createWitness } from './witness.js';

const OPERATIONS = Number(process.env.SIMULATION_OPERATIONS ?? 1500);
const CHECK_EVERY = 500;
const SLOW_LINK = { changes: 3, records: 120 };

const server = useServer({ env: { LOG_LEVEL: 'silent' } });
const dice = createDice();
const witness = createWitness();
const tally = {};
const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);
let isStormy = false;
const happens = (name, probability) => isStormy && dice.chance(probability) && count(name);

/** For the cursor of each whole pull, how many changes the server had applied by then. */
const historyAt = new Map();

function pulledUpTo(device) {
  const { cursor } = JSON.parse(device.disk.values.get(`account/${device.account.id}/position`) ?? '{}');
  return (device.pulledUpTo = historyAt.get(cursor) ?? device.pulledUpTo ?? 0);
}

/** In a storm, a request and then its reply each hang until the run lets them on, while people go on saving. */
const inTransit = (device) => isStormy && new Promise((resolve) => device.inTransit.push(resolve));
const atServer = new Set();

async function letOneOn(device) {
  device.inTransit.shift()?.();
  await untilIdle();
  while (atServer.size) await Promise.allSettled(atServer).then(() => untilIdle());
  pulledUpTo(device);
}

function reachServer(device, send, changes) {
  const answering = send().then((response) => {
    const reply = JSON.parse(response.data || '{}');
    reply.results?.forEach((result, index) => {
      witness.noteResult(device, changes[index], result);
      count(result.error?.kind ?? result.error?.code ?? result.status);
    });
    if (reply.more === false) historyAt.set(reply.cursor, witness.historyLength());
    return { ...response, data: reply };
  });
  atServer.add(answering);
  return answering.finally(() => atServer.delete(answering));
}

function createStormyDevice(name) {
  const device = createDevice(server);
  return Object.assign(device, {
    name,
    inTransit: [],
    async onRequest(send, { data }) {
      const { changes = [] } = JSON.parse(data);
      await inTransit(device);
      if ((isStormy && device.isOffline) || happens('droppedRequests', 0.05)) return noNetwork();
      if (happens('foreignReplies', 0.03)) return foreignReply(dice.pick([200, 401, 502]), '<html>');
      if (device.isSlow && changes.length > SLOW_LINK.changes && happens('slowUploads', 1)) return noNetwork();
      if (happens('duplicates', 0.05)) reachServer(device, send, changes).catch(() => {});
      const response = await reachServer(device, send, changes);
      await inTransit(device);
      const isTooLong = device.isSlow && response.data.records?.length > SLOW_LINK.records;
      return (isTooLong && happens('slowPages', 1)) || happens('droppedReplies', 0.05) ? noNetwork() : response;
    },
    async onWrite(write, kill) {
      if (happens('fullStorage', 0.01)) throw new Error('The disk is full');
      if (!happens('kills', 0.005)) return write();
      kill();
      if (dice.chance(0.5)) await write();
      throw new Error('Killed');
    },
  });
}

/** Runs `work` with no new faults, once the requests of `devices` have come to rest. */
async function inCalm(devices, work) {
  isStormy = false;
  for (const device of devices) while (device.inTransit.length) await letOneOn(device);
  await work();
  isStormy = true;
}

async function asPerson(device, what, action, ops) {
  const before = device.state();
  const result = await action().catch(() => null);
  witness.noteAction(device, { what, before, after: device.state(), ops, pulledUpTo: pulledUpTo(device) });
  await untilIdle();
  return result;
}

async function act(device) {
  const { account } = device;
  const stopped = dice.pick(device.state().changes.filter(({ error }) => error));
  if (stopped && dice.chance(0.3)) {
    const isChoice = stopped.error.kind || stopped.error.parent;
    const goOn = () => (isChoice ? account.insist(stopped.id) : account.retry(({ id }) => id === stopped.id));
    if (dice.chance(0.5)) return asPerson(device, 'insists', goOn);
    return asPerson(device, 'discards', () => account.discard(stopped.id));
  }
  const undoable = dice.chance(0.02);
  const ops = randomEdit(device, dice);
  const change = await asPerson(device, 'saves', () => account.save(ops, { undoable }), ops);
  if (change && undoable) await asPerson(device, 'undoes', () => account.undo(change));
}

test(
  'three devices lose nothing, ask nothing needless, and converge',
  { timeout: 60_000 + OPERATIONS * 100 },
  async () => {
    const { db, pool } = server.ctx;
    const owner = await server.signUp();
    const devices = ['A', 'B', 'C'].map(createStormyDevice);
    onTestFinished(() => Promise.all(devices.map((device) => device.kill())));

    let isReadOnly = false;
    const wasReadOnly = new WeakMap();
    pool.on('acquire', (client) => {
      if (wasReadOnly.get(client) === isReadOnly) return;
      wasReadOnly.set(client, isReadOnly);
      // PostgreSQL itself is never killed here, so waiting for its disk would only slow the run.
      client.query(`SET default_transaction_read_only = ${isReadOnly}; SET synchronous_commit = off`);
    });

    async function relaunch(device) {
      isReadOnly = false;
      await db.rateLimit.deleteMany();
      await device.launch(owner);
    }

    // A write that the kill cut short may have been stored all the same, and was its person's doing.
    async function recover(device) {
      await device.kill();
      await inCalm([device], () =>
        device.wasActing ? asPerson(device, 'reopens', () => relaunch(device)) : relaunch(device),
      );
    }

    async function check() {
      isReadOnly = false;
      for (const device of devices) await relaunch(device);
      const isUnsettled = (device) =>
        device.state().failure || device.state().changes.some(({ status }) => status === 'waiting');
      for (let length; length !== witness.historyLength();) {
        length = witness.historyLength();
        for (const device of devices) {
          await device.account.sync();
          if (!device.isRunning()) await relaunch(device).then(() => device.account.sync());
        }
      }
      expect(devices.filter(isUnsettled).map((device) => device.state().changes)).toEqual([]);

      const stored = await storedOn(server, owner);
      const copyOn = async (device) => ({
        ...device.state(),
        tables: (await openServerCopy(device.account.storage)).tables(),
      });
      const copies = await Promise.all(devices.map(copyOn));
      for (const { tables } of copies) expect(recordsIn(tables)).toEqual(stored);
      expect(witness.faultsIn(copies)).toEqual([]);
    }

    await inCalm([], check);
    for (let step = 1; step <= OPERATIONS; step += 1) {
      const device = dice.pick(devices);
      if (dice.chance(device.isOffline ? 0.15 : 0.05)) device.isOffline = !device.isOffline;
      if (dice.chance(device.isSlow ? 0.05 : 0.02)) device.isSlow = !device.isSlow;
      isReadOnly = isReadOnly ? dice.chance(0.9) : Boolean(happens('readOnlySpells', 0.005));
      if (happens('wrongClocks', 0.02)) device.clockErrorMs = (dice.below(800) - 400) * DAY_MS;
      if (happens('expiredTokens', 0.005)) server.clock.advance(16 * MINUTE_MS);
      if (!isReadOnly && happens('expiredSignIns', 0.002)) await db.session.deleteMany();
      if (!isReadOnly && dice.chance(0.01)) await db.user.updateMany({ data: { isPremium: dice.chance(0.6) } });

      device.wasActing = true;
      await act(device);
      if (!device.isRunning()) await recover(device);
      device.wasActing = false;
      if (dice.chance(0.7)) await letOneOn(device);
      if (!device.isRunning()) await recover(device);
      if (step % CHECK_EVERY === 0 || step === OPERATIONS) await inCalm(devices, check);
    }

    const sizes = devices.flatMap(({ disk }) => [...disk.values.values()].map((value) => Buffer.byteLength(value)));
    expect(Math.max(...sizes)).toBeLessThan(256_000);
    console.log({ operations: OPERATIONS, ...tally });
  },
);
