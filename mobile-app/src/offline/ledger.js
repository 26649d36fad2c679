import { localDay } from '@pahiya/core/dates';
import { withReadingRecords } from '@pahiya/core/maintenance';
import { applyOps, MAX_OPS_PER_CHANGE, MAX_OPS_PER_REQUEST, toPastVehicles } from '@pahiya/core/records';
import { createStore } from 'zustand/vanilla';
import { checkedOps, seenByAnswer, seenThrough, withSources } from './authoring';
import { countOps, packChanges } from './batches';
import { afterHearing, deletedIdsOf, revivalOf, splitConflict } from './conflicts';
import { readGoneIds, storeGoneIds } from './goneIds';
import { keepingDeleted, lastKnownIn } from './lastKnown';
import { afterDenials, pastIdsIn, withNamesOfRevoked } from './leaving';
import { isConflict, madeOrderOf, openOutbox, opsToShow, withStatuses } from './outbox';
import { afterLosingVehicles, afterRegaining, opsLostInRestore } from './recovery';
import { afterDeleting, afterDiscarding, afterReplacing, joinedToMakeRoom, mendedBy, withoutOps } from './repairs';
import { openServerCopy } from './serverCopy';
import { createTaskQueue } from './taskQueue';
import { withdrawals } from './withdrawals';

/** One account's records on this device: the last server state, with the outbox laid over it. It knows no network. */
export async function openLedger({ userId, storage, newId, now }) {
  const [server, outbox] = await Promise.all([openServerCopy(storage), openOutbox(storage)]);
  const state = createStore(() => ({}));
  const enqueue = createTaskQueue();
  // The name only has to outlast the changes that carry it: once they leave the outbox, a pull has covered them.
  const device = outbox.changes().findLast((change) => change.device)?.device ?? newId();
  let published = {};
  let isBehind = false;
  let isClosed = false;

  // The server does the same with these ops when they arrive.
  const afterLeaving = (ops) => toPastVehicles(ops, pastIdsIn(server.tables(), userId));

  const shownActions = () => opsToShow(outbox.changes()).map(afterLeaving);

  function publish(tables) {
    const base = server.tables();
    const changes = outbox.changes();
    const isStale = published.base !== base || published.changes !== changes;
    published = { base, changes };
    state.setState({
      syncedAt: server.position().syncedAt,
      damagedChanges: outbox.damagedCount(),
      ...(!isBehind && { seen: server.position().seen }),
      ...(isStale && {
        tables: tables ?? applyOps(withReadingRecords(base), ...shownActions()),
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
    await storeGoneIds(storage, reply.records, server.tables(), userId);
    await server.store(reply, reply.more ? undefined : now().toISOString());
  }

  function check(ops, view) {
    const { tables } = state.getState();
    const checked = checkedOps(ops, { tables, seenTables: view.tables, now: now() });
    return withSources(checked, { tables, serverTables: server.tables(), shownActions });
  }

  const seenFor = (ops, { changes, seen }) => seenThrough(changes, ops, { seen, serverTables: server.tables() });

  const changeOf = (ops, order) => ({ id: newId(), order, savedAt: now().toISOString(), ops });
  const nextOrder = () => Math.floor(Math.max(0, ...outbox.changes().map(madeOrderOf))) + 1;
  const findChange = (changeId) => outbox.changes().find(({ id }) => id === changeId);
  const discarding = (changeId) =>
    findChange(changeId) ? afterDiscarding(findChange(changeId), outbox.changes(), server.tables()) : [];
  const hasStopped = () => outbox.changes().some(({ error }) => error);

  function withCopiesOfDeleted({ records }) {
    const deletedIds = new Set(records.filter(({ deleted }) => deleted).map(({ id }) => id));
    if (!deletedIds.size) return [];
    return keepingDeleted(
      outbox.changes(),
      ({ id }) => deletedIds.has(id),
      withNamesOfRevoked(server.tables(), records),
    );
  }

  async function dropOutdatedBy(later, { areApplied }) {
    const { tables } = state.getState();
    await rewrite(afterDeleting(later, outbox.changes(), { serverTables: server.tables(), tables, areApplied }));
    await rewrite(afterReplacing(later, outbox.changes()));
  }

  function putFirst(ops, marks) {
    const packed = packChanges(ops.map((op) => [op]));
    const first = (outbox.changes()[0]?.order ?? 0) - packed.length;
    const madeOrder = nextOrder();
    return putAll(packed.map((own, index) => ({ ...changeOf(own, first + index), madeOrder, ...marks })));
  }

  publish();
  return {
    state,
    device,
    cursor: () => server.position().cursor,
    serverTables: server.tables,
    isCopyDamaged: () => Boolean(server.position().isDamaged),
    markCopyDamaged: queued(server.markDamaged),
    dismissDamagedChanges: queued(outbox.removeDamaged),

    /** Gives `find(type, id)` for any record that the outbox is about, deleted or not. */
    lastKnown: () => lastKnownIn(outbox.changes(), server.tables()),

    /** The tables as they would be after ops. */
    preview: (ops, view = state.getState()) => applyOps(state.getState().tables, check(ops, view)),

    /**
     * Stores ops as one change, and gives it; or null if they change nothing. `view` is the state that their author had
     * before them, if not the present one. `replacing` names a refused change whose place they take.
     */
    add: queued(async (given, { beforeStoring, view = state.getState(), replacing } = {}) => {
      const ops = check(given, view);
      if (!ops.length) return null;
      if (ops.length > MAX_OPS_PER_CHANGE) throw new RangeError(`A change holds at most ${MAX_OPS_PER_CHANGE} ops`);
      const { tables } = state.getState();
      const replaced = findChange(replacing);
      const place = replaced ? { ...replaced, ops, error: undefined } : changeOf(ops, nextOrder());
      const plain = { ...place, device, seen: seenFor(ops, view) };
      const isDeletedSince = ({ type, id }) => view.tables[type]?.has(id) && !tables[type]?.has(id);
      const [change = plain] = view.tables === tables ? [] : keepingDeleted([plain], isDeletedSince, view.tables);
      beforeStoring?.(change);
      await putAll([...mendedBy(ops, outbox.changes()), change]);
      if (!replaced) publish(applyOps(tables, afterLeaving(ops)));
      return change;
    }),

    /** Stores groups of ops in as many changes as they need, and shows them all at once. */
    addMany: queued(async (groups, onProgress) => {
      const view = state.getState();
      const packed = packChanges(groups);
      const marks = { device, seen: seenFor(groups.flat(), view), partOf: newId() };
      for (const [index, given] of packed.entries()) {
        const ops = check(given, view);
        if (ops.length) await outbox.put({ ...changeOf(ops, nextOrder()), ...marks });
        onProgress?.((index + 1) / packed.length);
      }
    }),

    /** How many later changes would go with this one. */
    lostWith: (changeId) => discarding(changeId).filter(({ id, ops }) => id !== changeId && !ops.length).length,

    /** Gives a change up. For one in conflict, that is choosing what was done elsewhere. */
    discard: queued((changeId) => rewrite(discarding(changeId))),

    /** Sends a change again as one whose author has seen the other side, bringing back any record that it needs. */
    insist: queued(async (changeId) => {
      const change = findChange(changeId);
      if (!change?.error) return;
      const { tables, seen } = state.getState();
      const again = { ...change, error: undefined, device, seen };
      if (!deletedIdsOf(change).length) {
        await outbox.put({
          ...again,
          order: nextOrder(),
          seen: seenByAnswer(change, state.getState(), server.tables()),
        });
        return;
      }
      const revival = revivalOf(change, tables);
      if (!revival) return;
      // To bring a record back is to take back one's own unsent deletion of it.
      const deletesParent = (op) => op.delete && revival.parents.some(({ id }) => id === op.id);
      await rewrite(withoutOps(deletesParent, outbox.changes(), server.tables()));
      await putFirst(revival.parents, { device, seen });
      // Only making a record again needs the deletion to have been seen. Other edits are no newer than they were.
      const isRevival = change.error.kind === 'deletedElsewhere' || !change.device;
      await outbox.put({ ...again, ops: revival.ops, seen: isRevival ? seen : change.seen });
    }),

    /** Drops what later changes have made pointless, and lets what makes something private go ahead of a refusal. */
    settleStopped: queued(async (isUndoable) => {
      if (!hasStopped() || outbox.changes().some(isUndoable)) return;
      await dropOutdatedBy(outbox.changes(), { areApplied: false });
      await rewrite(afterRegaining(outbox.changes(), server.tables()));
      await rewrite(afterDenials(outbox.changes(), server.tables(), userId));
      await putAll(joinedToMakeRoom(outbox.changes(), newId));
      await putFirst(withdrawals(outbox.changes(), server.tables(), state.getState().tables), {
        isWithdrawal: true,
        device,
        seen: state.getState().seen,
      });
    }),

    /** The ids that a generated record cannot take: those in use, and generated ones that were deleted. */
    usedIds: queued(async () => {
      const spent = await readGoneIds(storage, 'spent');
      const stored = Object.values(server.tables()).flatMap((table) => [...table.keys()]);
      return new Set([...spent, ...stored, ...outbox.changes().flatMap(({ ops }) => ops.map(({ id }) => id))]);
    }),

    retry: queued((isWanted) =>
      putAll(
        outbox.changes().flatMap(({ error, ...change }) => (error && isWanted({ ...change, error }) ? [change] : [])),
      ),
    ),

    refuse: queued(async (changeId, error, isUndoable) => {
      if (!findChange(changeId)) return;
      const change = { ...findChange(changeId), error };
      // No question offers a value that its own author has since replaced.
      await rewrite(afterReplacing([change], outbox.changes()));
      const lasting = outbox.changes().filter((one) => !isUndoable(one));
      const parts = isConflict(change) ? splitConflict(change, server.tables()) : [change];
      await rewrite(parts.map((part) => afterReplacing(lasting, [part])[0] ?? part));
    }),

    /** Stores one page of a reply. Applied changes leave the outbox only after the last. */
    receive: queued(async (reply, appliedIds) => {
      const isApplied = ({ id }) => appliedIds.has(id);
      await putAll(withCopiesOfDeleted(reply).filter((change) => !isApplied(change)));
      if (hasStopped()) await dropOutdatedBy(outbox.changes().filter(isApplied), { areApplied: true });
      await rewrite(afterHearing(reply.records, outbox.changes()));
      await store(reply);
      if (!reply.more) await outbox.remove(outbox.changes().filter(isApplied));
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
      // A restored server gives its counter's values out again, so they no longer tell what was seen.
      await putAll(outbox.changes().flatMap((change) => (change.seen ? { ...change, seen: 0 } : [])));
      const revokedIds = new Set(await readGoneIds(storage, 'revoked'));
      const offers = opsLostInRestore(server.storedTables(), reply.records, {
        userId,
        position: server.position(),
        revokedIds,
      });
      // Offers hold other phones' values, which this one's unsent changes had not seen, so they go under another name.
      const resender = newId();
      for (const { ops, mustAsk } of offers.reverse()) {
        await putFirst(ops, { error: { code: 'restored' }, device: resender, seen: mustAsk ? 0 : reply.cursor });
      }
      const person = { userId, today: localDay(now()) };
      const { pastVehicleOps, moved } = afterLosingVehicles(outbox.changes(), server.tables(), reply.records, person);
      await putFirst(check(pastVehicleOps, state.getState()));
      await putAll(moved);
      await putAll(withCopiesOfDeleted(reply));
      await server.startAgain();
      await store(reply);
    }),

    close: () => enqueue(() => (isClosed = true)),
  };
}
