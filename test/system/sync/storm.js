import { setImmediate as untilIdle } from 'node:timers/promises';
import { createDevice, foreignReply, noNetwork } from './device.js';
import { createEditor } from './randomEdits.js';
import { tick } from './replay.js';

const SLOW_LINK = { changes: 3, records: 120 };

/** Phones whose networks and disks fail at random, and the people who use them. The `witness` is told all. */
export function createStorm({ server, dice, witness, trace, count, onReply }) {
  const randomEdit = createEditor(dice);
  let isStormy = false;
  let isRacing = false;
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

  /** Starts jobs together in a race, and otherwise one after another, from any of them. */
  async function allAtOnce(jobs) {
    const first = dice.below(jobs.length);
    const inOrder = [...jobs.slice(first), ...jobs.slice(0, first)];
    if (isRacing) await Promise.all(inOrder.map((job) => job()));
    else for (const job of inOrder) await job();
  }

  function reachServer(device, send, changes) {
    tick(10);
    const answering = send().then((response) => {
      const reply = JSON.parse(response.data || '{}');
      reply.results?.forEach((result, index) => {
        witness.noteResult(device, changes[index], result);
        count(result.error?.kind ?? result.error?.code ?? result.status);
      });
      onReply(device, changes, reply);
      if (reply.more === false) historyAt.set(reply.cursor, witness.historyLength());
      return { ...response, data: reply };
    });
    atServer.add(answering);
    return answering.finally(() => atServer.delete(answering));
  }

  function createStormyDevice(name) {
    const device = createDevice(server);
    trace.watchOutbox(device);
    return Object.assign(device, {
      name,
      inTransit: [],
      async onRequest(send, { data }) {
        const { changes = [] } = JSON.parse(data ?? '{}');
        await inTransit(device);
        if ((isStormy && device.isOffline) || happens('droppedRequests', 0.05)) return noNetwork();
        if (happens('foreignReplies', 0.03)) return foreignReply(dice.pick([200, 401, 502]), '<html>');
        if (device.isSlow && changes.length > SLOW_LINK.changes && happens('slowUploads', 1)) return noNetwork();
        const duplicate = happens('duplicates', 0.05) && reachServer(device, send, changes).catch(() => {});
        if (!isRacing) await duplicate;
        const response = await reachServer(device, send, changes);
        await inTransit(device);
        const isTooLong = device.isSlow && response.data.records?.length > SLOW_LINK.records;
        if ((isTooLong && happens('slowPages', 1)) || happens('droppedReplies', 0.05)) return noNetwork();
        const { records, cursor, more, restored } = response.data;
        trace.note(device, 'hears', records, { cursor, more, restored });
        return response;
      },
      async onWrite(write, kill) {
        if (happens('fullStorage', 0.01)) {
          trace.note(device, 'is full');
          throw new Error('The disk is full');
        }
        if (!happens('kills', 0.005)) return write();
        trace.note(device, 'is killed');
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
      // To choose one's own value is to type it again.
      const chosen = stopped.error.kind === 'editedElsewhere' ? stopped.ops : [];
      if (dice.chance(0.5)) return asPerson(device, 'insists', goOn, chosen);
      return asPerson(device, 'discards', () => account.discard(stopped.id));
    }
    const undoable = dice.chance(0.02);
    const ops = randomEdit(device);
    device.typedOps = ops;
    const change = await asPerson(device, 'saves', () => account.save(ops, { undoable }), ops);
    if (change && undoable) await asPerson(device, 'undoes', () => account.undo(change));
  }

  return {
    happens,
    letOneOn,
    allAtOnce,
    startRacing: () => (isRacing = true),
    createStormyDevice,
    inCalm,
    asPerson,
    act,
  };
}
