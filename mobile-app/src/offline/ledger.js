import { localDay } from '@pahiya/core/dates';
import { applyOps, checkOp, isDerivedId, MAX_OPS_PER_CHANGE, MAX_OPS_PER_REQUEST } from '@pahiya/core/records';
import { createStore } from 'zustand/vanilla';
import { countOps, packChanges } from './batches';
import { openOutbox, withStatuses } from './outbox';
import { opsLostInRestore } from './recovery';
import { afterDeletingRefused, afterDiscarding, mendedBy, movedToVehicle } from './repairs';
import { openServerCopy } from './serverCopy';
import { createTaskQueue } from './taskQueue';
import { withdrawals } from './withdrawals';

/** One account's records on this device: the last server state, with the outbox laid over it. It knows no network. */
export async function openLedger({ storage, newId, now }) {
  const [server, outbox] = await Promise.all([openServerCopy(storage), openOutbox(storage)]);
  const state = createStore(() => ({}));
  const enqueue = createTaskQueue();
  let published = {};
  let isBehind = false;
  let isClosed = false;

  function publish(tables) {
    const [base, changes] = [server.tables(), outbox.changes()];
    const isStale = published.base !== base || published.changes !== changes;
    published = { base, changes };
    state.setState({
      syncedAt: server.position().syncedAt,
      damagedChanges: outbox.damagedCount(),
      ...(isStale && {
        tables: tables ?? applyOps(base, ...changes.map(({ ops }) => ops)),
        changes: withStatuses(changes),
      }),
    });
  }

  const queued =
    (work) =>
    (...input) =>
      enqueue(() => {
        if (isClosed) throw new Error('This account is closed');
        return work(...input).finally(() => publish());
      });

  async function putAll(changes) {
    for (const change of changes) await outbox.put(change);
  }

  // The last goes first, so that a kill midway leaves no change naming a record that has gone.
  async function rewrite(changes) {
    for (const change of changes.reverse()) await (change.ops.length ? outbox.put(change) : outbox.remove([change]));
  }

  async function store(reply) {
    const spent = reply.records.filter(({ id, deleted }) => deleted && isDerivedId(id)).map(({ id }) => id);
    if (spent.length) await storage.write(`spent/${spent[0]}`, spent);
    await server.store(reply, reply.more ? undefined : now().toISOString());
  }

  function check(ops) {
    const { tables } = state.getState();
    const moment = { now: now().toISOString(), today: localDay(now()) };
    const latest = new Map();
    return ops.flatMap((op) => {
      if (op.delete) return [op];
      const before = latest.get(op.id) ?? tables[op.type]?.get(op.id);
      const checked = checkOp(op, { before, ...moment });
      if (checked.issues)
        throw Object.assign(new Error(`This ${op.type} is not valid`), { code: 'invalid', ...checked });
      latest.set(op.id, { ...before, ...checked.op.set });
      return Object.keys(checked.op.set).length ? [checked.op] : [];
    });
  }

  const changeOf = (ops, order) => ({ id: newId(), order, savedAt: now().toISOString(), ops });
  const find = (changeId) => outbox.changes().find(({ id }) => id === changeId);
  const knockOnOf = (changeId) => afterDiscarding(find(changeId), outbox.changes(), server.tables());

  function putFirst(ops, marks) {
    const packed = packChanges(ops.map((op) => [op]));
    const first = (outbox.changes()[0]?.order ?? 0) - packed.length;
    return putAll(packed.map((own, index) => ({ ...changeOf(own, first + index), ...marks })));
  }

  publish();
  return {
    state,
    cursor: () => server.position().cursor,
    serverTables: server.tables,
    isCopyDamaged: () => Boolean(server.position().isDamaged),
    markCopyDamaged: queued(server.markDamaged),
    dismissDamagedChanges: queued(outbox.removeDamaged),

    /** The tables as they would be after ops. */
    preview: (ops) => applyOps(state.getState().tables, check(ops)),

    /** Stores ops as one change, and gives it; or null if they change nothing. */
    add: queued(async (given, beforeStoring) => {
      const ops = check(given);
      if (!ops.length) return null;
      if (ops.length > MAX_OPS_PER_CHANGE) throw new RangeError(`A change holds at most ${MAX_OPS_PER_CHANGE} ops`);
      const change = changeOf(ops, (outbox.changes().at(-1)?.order ?? 0) + 1);
      beforeStoring?.(change);
      await putAll([...mendedBy(ops, outbox.changes()), change]);
      publish(applyOps(state.getState().tables, ops));
      return change;
    }),

    /** How many later changes would go with this one. */
    lostWith: (changeId) => knockOnOf(changeId).filter(({ ops }) => !ops.length).length,

    discard: queued(async (changeId) => {
      if (find(changeId)) await rewrite([{ id: changeId, ops: [] }, ...knockOnOf(changeId)]);
    }),

    /** Drops refused records that were since deleted, and lets what makes something private go ahead of a refusal. */
    settleStopped: queued(async (isUndoable) => {
      if (outbox.changes().some(isUndoable)) return;
      await rewrite(afterDeletingRefused(outbox.changes(), server.tables()));
      await putFirst(withdrawals(outbox.changes(), server.tables(), state.getState().tables), { isWithdrawal: true });
    }),

    /** The ids that a generated record cannot take: those in use, and generated ones that were deleted. */
    usedIds: queued(async () => {
      const spent = (await storage.entries('spent/', Array.isArray)).flatMap(([, ids]) => ids);
      const stored = Object.values(server.tables()).flatMap((table) => [...table.keys()]);
      return new Set([...spent, ...stored, ...outbox.changes().flatMap(({ ops }) => ops.map(({ id }) => id))]);
    }),

    retry: queued((isWanted) =>
      putAll(
        outbox.changes().flatMap(({ error, ...change }) => (error && isWanted({ ...change, error }) ? [change] : [])),
      ),
    ),

    moveToVehicle: queued((fromId, toId) => putAll(movedToVehicle(outbox.changes(), fromId, toId))),

    refuse: queued(async (changeId, error) => find(changeId) && outbox.put({ ...find(changeId), error })),

    /** Stores one page of a reply. Applied changes leave the outbox only after the last. */
    receive: queued(async (reply, appliedIds) => {
      await store(reply);
      if (!reply.more) await outbox.remove(outbox.changes().filter(({ id }) => appliedIds.has(id)));
      // Laying a long outbox over the records anew after each reply would make sending it take quadratic time.
      if (countOps(outbox.changes()) > MAX_OPS_PER_REQUEST) {
        isBehind = true;
        publish(state.getState().tables);
      }
    }),

    /** Shows the replies that came while the outbox was long. */
    catchUp: queued(async () => {
      if (isBehind) published = {};
      isBehind = false;
    }),

    /** Replaces the copy with the server's whole state. What that lacks goes to the head of the outbox, to be offered. */
    receiveRestored: queued(async (reply) => {
      const isWhole = Boolean(server.position().syncedAt);
      for (const ops of opsLostInRestore(server.storedTables(), reply.records, { isWhole }).reverse()) {
        await putFirst(ops, { error: { code: 'restored' } });
      }
      await server.startAgain();
      await store(reply);
    }),

    close: () => enqueue(() => (isClosed = true)),
  };
}
