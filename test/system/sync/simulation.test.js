// SIMULATION_OPERATIONS sets the length of each run, and TEST_SEED its choices.
import { DAY_MS, MINUTE_MS } from '@pahiya/core/dates';
import { expect, onTestFinished, test } from 'vitest';
import { openServerCopy } from '../../../mobile-app/src/offline/serverCopy.js';
import { createDice } from '../../support/dice.js';
import { startServer } from '../../support/server.js';
import { backUp } from '../operations/drill.js';
import { createHousehold } from './household.js';
import { makeReplayable, tick } from './replay.js';
import { tablesOn } from './serverRecords.js';
import { createStorm } from './storm.js';
import { createTrace } from './trace.js';
import { createWitness } from './witness.js';

const OPERATIONS = Number(process.env.SIMULATION_OPERATIONS ?? 1500);
const CHECK_EVERY = 500;
const REPORT_EVERY = 5000;
const MOST_FAULTS = 40;
// Until here requests reach the server one at a time, so a seed replays exactly. After it they race, as real ones do.
const RACING_FROM = Math.round(OPERATIONS * 0.8);
// Where in each cycle of so many operations the large events fall.
const CYCLE = Math.min(OPERATIONS, 5000);
const BACKUP_AT = Math.round(CYCLE * 0.5);
const ERASURE_AT = BACKUP_AT + 100;
const RESTORE_AT = BACKUP_AT + 200;

async function simulate(devicesPerAccount) {
  const dice = createDice();
  makeReplayable(createDice(dice.below(2 ** 30)));
  const server = await startServer({ env: { LOG_LEVEL: 'silent' } });
  const trace = createTrace();
  const witness = createWitness(trace);
  const tally = {};
  const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);
  const household = createHousehold({ server, dice, witness, trace, count });
  const storm = createStorm({ server, dice, witness, trace, count, onReply: household.noteReply });
  const { happens, letOneOn, inCalm, asPerson } = storm;
  const devices = [];
  onTestFinished(() => Promise.all(devices.map((device) => device.kill())).then(server.stop));
  for (const length of devicesPerAccount) {
    const person = await household.signUp();
    const names = [...'ABCDE'].slice(devices.length, devices.length + length);
    devices.push(...names.map((name) => Object.assign(storm.createStormyDevice(name), { person })));
  }

  let isReadOnly = false;
  function steerDatabase() {
    const wasReadOnly = new WeakMap();
    server.ctx.pool.on('acquire', (client) => {
      if (wasReadOnly.get(client) === isReadOnly) return;
      wasReadOnly.set(client, isReadOnly);
      // PostgreSQL itself is never killed here, so waiting for its disk would only slow the run.
      client.query(`SET default_transaction_read_only = ${isReadOnly}; SET synchronous_commit = off`);
    });
  }

  async function relaunch(device) {
    isReadOnly = false;
    await server.ctx.db.rateLimit.deleteMany();
    await Object.assign(device, { url: server.url }).launch(device.person);
  }

  // A write that the kill cut short may have been stored all the same, and was its person's doing.
  async function recover(device) {
    await device.kill();
    await inCalm([device], () =>
      device.typedOps ? asPerson(device, 'reopens', () => relaunch(device), device.typedOps) : relaunch(device),
    );
  }

  async function settle() {
    for (const device of devices) await relaunch(device);
    for (let length; length !== witness.historyLength();) {
      length = witness.historyLength();
      for (const device of devices) {
        await device.account.sync();
        if (!device.isRunning()) await relaunch(device).then(() => device.account.sync());
      }
    }
    for (const { name, state } of devices) {
      const { failure, changes } = state();
      const unsent = changes.find(({ status }) => status === 'waiting');
      if (failure || unsent) witness.noteFault(`${name} cannot finish a sync: ${failure}`, unsent?.ops[0].id);
    }
  }

  async function check() {
    await settle();
    const tables = await tablesOn(server);
    for (const device of devices) {
      await household.checkDevice(device, (await openServerCopy(device.account.storage)).tables(), tables);
    }
    const states = devices.map((device) => device.state());
    witness.checkNothingIsLost(tables, states);
  }

  let restore;
  let newcomer;
  const EVENTS = {
    async [BACKUP_AT]() {
      newcomer = await household.signUp({ isAway: true });
      restore = await backUp(server);
    },

    async [ERASURE_AT]() {
      const { person } = dice.pick(devices);
      const theirs = devices.filter((device) => device.person === person);
      await household.erase(person, theirs, newcomer);
      for (const device of theirs) {
        await device.kill();
        device.disk.values.clear();
        Object.assign(device, { person: newcomer, pulledUpTo: 0 });
      }
      await check();
    },

    // Everyone resends what the server lacks. What it still refuses is on show, and its person then gives it up.
    async [RESTORE_AT]() {
      const savedBefore = new Set(devices.flatMap((device) => device.state().changes.map(({ savedAt }) => savedAt)));
      await Promise.all(devices.map((device) => device.kill()));
      const before = await tablesOn(server);
      await restore();
      steerDatabase();
      await server.ctx.db.user.updateMany({ data: { isPremium: true } });
      await household.noteRestore(before);
      await settle();
      const isOffer = (change) => change.error && !savedBefore.has(change.savedAt);
      for (const device of [...devices, ...devices]) await device.account.retry(isOffer).then(device.account.sync);
      await check();
      for (const device of devices) {
        for (let offer; (offer = device.state().changes.find(isOffer)); count('refusedOffers')) {
          await asPerson(device, 'discards', () => device.account.discard(offer.id));
          await device.account.sync();
        }
      }
    },
  };

  async function shareAndUnshare(step) {
    const event = EVENTS[step % CYCLE];
    if (event) await inCalm(devices, () => check().then(event));
    if (isReadOnly || !dice.chance(0.04)) return;
    // Every phone reaches the server just as the memberships change.
    await storm.allAtOnce([household.changeMembers, ...devices.map((device) => () => letOneOn(device))]);
    witness.noteUpheaval();
    for (const device of devices) if (!device.isRunning()) await recover(device);
  }

  steerDatabase();
  await inCalm([], check);
  for (let step = 1; step <= OPERATIONS && witness.faults.length < MOST_FAULTS; step += 1) {
    trace.step = step;
    tick(dice.below(2000));
    if (step === RACING_FROM) storm.startRacing();
    const { db } = server.ctx;
    const device = dice.pick(devices);
    if (dice.chance(device.isOffline ? 0.15 : 0.05)) device.isOffline = !device.isOffline;
    if (dice.chance(device.isSlow ? 0.05 : 0.02)) device.isSlow = !device.isSlow;
    isReadOnly = isReadOnly ? dice.chance(0.9) : Boolean(happens('readOnlySpells', 0.005));
    if (happens('wrongClocks', 0.02)) device.clockErrorMs = (dice.below(800) - 400) * DAY_MS;
    if (happens('expiredTokens', 0.005)) server.clock.advance(16 * MINUTE_MS);
    if (!isReadOnly && happens('expiredSignIns', 0.002)) await db.session.deleteMany();
    if (!isReadOnly && dice.chance(0.01)) await db.user.updateMany({ data: { isPremium: dice.chance(0.6) } });

    device.typedOps = [];
    await storm.act(device);
    if (!device.isRunning()) await recover(device);
    device.typedOps = null;
    if (dice.chance(0.7)) await letOneOn(device);
    if (!device.isRunning()) await recover(device);
    if (devicesPerAccount.length > 1) await shareAndUnshare(step);
    household.closeStep();
    if (step % CHECK_EVERY === 0 || step === OPERATIONS) await inCalm(devices, check);
    if (step % REPORT_EVERY === 0)
      console.log(`${step} operations, ${witness.faults.length} faults, ${Math.round(process.uptime())} s`);
  }
  expect(witness.faults).toEqual([]);

  const sizes = devices.flatMap(({ disk }) => [...disk.values.values()].map((value) => Buffer.byteLength(value)));
  expect(Math.max(...sizes)).toBeLessThan(256_000);
  console.log({ operations: OPERATIONS, ...tally });
}

const LONG = { timeout: 120_000 + OPERATIONS * 100 };

test('one account on three devices loses nothing, is asked nothing needless, and converges', LONG, () => simulate([3]));

test('three accounts on five devices share vehicles with nothing lost or leaked', LONG, () => simulate([2, 2, 1]));
