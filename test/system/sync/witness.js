// Judges sync by what people saved and what they had before them, with none of the product's own rules.
// A fact is one line such as "<id> note=Khalapur plaza".

const TYPED =
  'vehicleId date amountInr costInr note notes title name workshop variant odometerKm number issuer purchaseInr'.split(
    ' ',
  );
const PARENTS = {
  expense: ['vehicleId', 'maintenanceId', 'buildEntryId'],
  savedPlace: ['tripId'],
  tripBill: ['tripId'],
  paperCopy: ['vehicleId', 'paperId'],
  paymentChange: ['repeatingCostId'],
  album: [],
  tour: [],
};
const BILL_FIELDS = ['amountInr', 'costInr', 'date', 'vehicleId'];

const parentsIn = (type, fields = {}) => (PARENTS[type] ?? ['vehicleId']).flatMap((name) => fields[name] ?? []);
const sourceOf = (type, fields = {}) => type === 'expense' && (fields.maintenanceId ?? fields.buildEntryId);
const idOf = (fact) => fact.slice(0, 36);
const sameField = (name) => (name === 'costInr' ? 'amountInr' : name);

// What is on a person's past vehicle counts as still on the shared one that it stands for.
const sharedByPastId = new Map();
const firstVehicleOf = (id) => (sharedByPastId.has(id) ? firstVehicleOf(sharedByPastId.get(id)) : id);

function factsOf(type, id, fields) {
  const { odometerKm, vehicleId, photoIds = [] } = fields;
  if (type === 'reading') return [`${vehicleId} read=${odometerKm}`];
  const isTracked = (name) => fields[name] != null && !(type === 'album' && name === 'vehicleId');
  const names = TYPED.filter((name) => isTracked(name) && !(type === 'vehicle' && name === 'odometerKm'));
  // A reminder is made again under a new id when its service is deleted, so only what was typed on it is followed.
  if (type === 'reminder') return [];
  return [
    ...names.map((name) => `${id} ${name}=${firstVehicleOf(fields[name])}`),
    ...photoIds.map((one) => `${id} photo=${one}`),
  ];
}

function factsIn({ type, id, set, suggested = [] }) {
  if (!set) return [`${id} deleted`];
  // A new bill's amount and vehicle were typed, on its service.
  const isTyped = (name) =>
    !suggested.includes(name) || (sourceOf(type, set) && ['amountInr', 'vehicleId'].includes(name));
  const typed = Object.fromEntries(Object.entries(set).filter(([name]) => isTyped(name)));
  return [
    ...factsOf(type, id, typed),
    ...(type === 'vehicle' && typed.odometerKm ? [`${id} read=${set.odometerKm}`] : []),
  ];
}

const unsentFacts = ({ changes }) => changes.flatMap(({ ops }) => ops.flatMap(factsIn));
const outboxTextOf = ({ changes }) => JSON.stringify(changes.map(({ id, ops, error }) => [id, ops, error]));

/** The ops that are in one state's outbox and not in another's. */
function opsOnlyIn({ changes }, other) {
  const known = new Set(other.changes.map(({ ops }) => ops));
  return changes.flatMap(({ ops }) => (known.has(ops) ? [] : ops));
}

/** The facts that one set of tables shows and another does not. */
function factsOnlyIn(tables, others) {
  return Object.entries(tables).flatMap(([type, table]) => {
    if (table === others[type]) return [];
    return [...table.values()].flatMap((record) => {
      const other = others[type]?.get(record.id);
      if (other === record) return [];
      const still = other ? factsOf(type, record.id, other) : [];
      return [
        ...factsOf(type, record.id, record).filter((fact) => !still.includes(fact)),
        ...(other ? [] : [`${record.id} exists`]),
      ];
    });
  });
}

export function createWitness(trace) {
  let saved = new Set();
  const givenUp = new Set();
  const parents = new Map();
  // For each half of a bill, the other half and what it calls the amount.
  const otherHalves = new Map();
  // What the server applied, in order, and for each change how much of that its author had seen: at least and at most.
  const history = [];
  const applied = new Set();
  const sights = new Map();
  const lastSharedAt = new Map();
  const faults = [];

  const addParent = (id, parent) => parents.set(id, (parents.get(id) ?? new Set()).add(parent));
  const lineageOf = (id) => [id, ...[...(parents.get(id) ?? [])].flatMap(lineageOf)];
  const isPersonal = ({ set, create }) =>
    create || [...TYPED, 'tourId', 'soldOn', 'photoIds', 'isShared'].some((name) => set && name in set);

  /** Whether `holds` for any change that was applied after so many. */
  function hasHappenedSince(since, holds) {
    for (let index = history.length - 1; index >= since; index -= 1) if (holds(history[index])) return true;
    return false;
  }
  const othersDid = (device, since, holds) =>
    hasHappenedSince(since, (one) => one.device !== device && one.ops.some(holds));

  /** A bill and its service show one amount, day and vehicle. This gives the same fact as said of the other half. */
  function twinsOf(fact) {
    const half = otherHalves.get(idOf(fact));
    const [name, value] = fact.slice(37).split('=');
    if (!half || !BILL_FIELDS.includes(name)) return [];
    return [`${half.id} ${sameField(name) === 'amountInr' ? half.amountField : name}=${value}`];
  }

  const withTwins = (facts) => facts.flatMap((fact) => [fact, ...twinsOf(fact)]);
  const waitingIn = (states) => withTwins(states.flatMap(unsentFacts));

  function clashes(mine, theirs) {
    const isOneBill = parents.get(mine.id)?.has(theirs.id) || parents.get(theirs.id)?.has(mine.id);
    const typed = ({ set = {}, suggested = [] }) =>
      Object.keys(set).filter(
        (name) =>
          (mine.id === theirs.id ? [...TYPED, 'tourId', 'soldOn'] : isOneBill ? BILL_FIELDS : []).includes(name) &&
          !suggested.includes(name),
      );
    const isRival = (own, other) =>
      sameField(own) === sameField(other) &&
      mine.set[own] !== theirs.set[other] &&
      !(mine.type === 'vehicle' && own === 'odometerKm') &&
      !(mine.create && mine.set[own] === null) &&
      !(theirs.create && theirs.set[other] === null);
    if (mine.id === theirs.id && mine.set?.isShared && theirs.set?.isShared === false) return true;
    return typed(mine).some((own) => typed(theirs).some((other) => isRival(own, other)));
  }
  const takes = (op, id) => (op.delete || op.set.costInr === null) && lineageOf(id).includes(op.id);
  const NEEDS_ASKING = {
    editedElsewhere: clashes,
    deletedElsewhere: (mine, theirs) => isPersonal(mine) && takes(theirs, mine.id),
    wouldDelete: (mine, theirs) =>
      isPersonal(theirs) && [theirs.id, ...factsIn(theirs).flatMap(twinsOf).map(idOf)].some((id) => takes(mine, id)),
  };
  // Services and reminders close, reopen and delete each other by rules that this does not repeat.
  const followsRules = (mine, theirs) =>
    [mine, theirs].some(({ type }) => type === 'reminder') &&
    [mine, theirs].some(({ type }) => type === 'maintenanceEvent');

  function noteFault(fault, id) {
    const lineage = lineageOf(id);
    const isRelated = (item) =>
      item.id === id ||
      (lineage.includes(item.id) && (item.delete || item.deleted || item.create || item.type !== 'vehicle')) ||
      parents.get(item.id)?.has(id);
    if (faults.includes(fault)) return;
    faults.push(fault);
    trace.tell(fault, isRelated);
  }

  return {
    faults,
    noteFault,
    historyLength: () => history.length,

    /** After a join, a restore or requests that race, this cannot tell who had seen what, so any question is fair. */
    noteUpheaval: () => history.push({ ops: [], isUpheaval: true }),

    notePastVehicle(vehicleId, pastId) {
      sharedByPastId.set(pastId, vehicleId);
      addParent(vehicleId, pastId);
    },

    /** An erasure takes some `tables`, and all that was unsent in the account's `states`. */
    noteErasure(tables, states) {
      [...factsOnlyIn(tables, {}), ...waitingIn(states)].forEach((fact) => givenUp.add(fact));
    },

    /** One thing that a person did, from their device's state `before` and `after`. `ops` are what they typed. */
    noteAction(device, { what, before, after, ops = [], pulledUpTo }) {
      // What was pulled onto a full disk leaves the screen at a restart, and no one has given it up.
      if (what === 'reopens' && outboxTextOf(before) === outboxTextOf(after)) return;
      const appeared = factsOnlyIn(after.tables, before.tables);
      const vanished = factsOnlyIn(before.tables, after.tables);
      const deleted = vanished.filter((fact) => fact.endsWith('exists')).map(idOf);
      const stillUnsent = new Set(opsOnlyIn(after, before).flatMap(factsIn));
      const meant = ops.flatMap(factsIn).filter((fact) => appeared.includes(fact) || deleted.includes(idOf(fact)));
      for (const { type, id, set } of opsOnlyIn(after, before)) {
        parentsIn(type, set).forEach((parent) => addParent(id, parent));
        const sourceId = sourceOf(type, set);
        if (!sourceId) continue;
        otherHalves.set(id, { id: sourceId, amountField: 'costInr' });
        otherHalves.set(sourceId, { id, amountField: 'amountInr' });
      }
      // A service moves to another vehicle with its bill.
      for (const fact of appeared) if (fact.includes(' vehicleId=')) addParent(idOf(fact), fact.slice(-36));
      const isOnShow = (id) => Object.values(after.tables).some((table) => table.has(id));
      const isOverwritten = (fact) =>
        ops.some(({ id, set = {} }) => Object.keys(set).some((name) => fact.startsWith(`${id} ${name}=`))) ||
        deleted.includes(fact.slice(-36)) ||
        (deleted.length && !isOnShow(idOf(fact)) && lineageOf(idOf(fact)).some((id) => deleted.includes(id)));
      const isTouched = (unsent) => deleted.length || ops.some(({ id }) => id === unsent.id);
      const withdrawn = [
        ...opsOnlyIn(before, after)
          .flatMap(factsIn)
          .filter((fact) => !stillUnsent.has(fact)),
        ...withTwins(before.changes.flatMap((change) => change.ops.filter(isTouched).flatMap(factsIn))).filter(
          isOverwritten,
        ),
      ];
      // To discard a move is to leave the entry where it was, which may be on a vehicle that one has deleted.
      const isMove = ({ set, create }) => what === 'discards' && set?.vehicleId && !create;
      for (const { id } of opsOnlyIn(before, after).filter((op) => isMove(op) && !isOnShow(op.id))) {
        const moved = [id, otherHalves.get(id)?.id];
        withdrawn.push(...[...saved].filter((fact) => lineageOf(idOf(fact)).some((one) => moved.includes(one))));
      }
      // What is brought back stays off the screen while an unsent deletion hides its vehicle.
      const remade = what === 'saves' ? [] : opsOnlyIn(after, before).flatMap((op) => (op.create ? op.id : []));
      const broughtBack = [...appeared.filter((fact) => fact.endsWith('exists')).map(idOf), ...remade];
      // Giving up a whole bill leaves its service's cost standing.
      const takesTwin = (fact) =>
        otherHalves.get(idOf(fact))?.amountField === 'amountInr' || after.tables.expense?.has(idOf(fact));
      for (const fact of [...vanished, ...withdrawn]) {
        givenUp.add(fact);
        if (takesTwin(fact)) twinsOf(fact).forEach((twin) => givenUp.add(twin));
      }
      broughtBack.forEach((id) => givenUp.add(`${id} deleted`));
      meant.forEach((fact) => saved.add(fact));

      const settled = before.changes.filter(
        ({ id, error }) => error && !after.changes.some((one) => one.id === id && one.error),
      );
      trace.note(device, what.toUpperCase(), [...ops, ...settled.flatMap((change) => change.ops)], { pulledUpTo });

      // An older unsent change hides on screen what was pulled since.
      const older = before.changes.filter(({ error }) => error?.code !== 'conflict');
      const atLeast = Math.min(pulledUpTo, ...older.map(({ id }) => sights.get(id)?.atLeast ?? pulledUpTo));
      const isAnswer = ({ id, error }) =>
        !error && before.changes.some((one) => one.id === id && one.error?.code === 'conflict');
      for (const change of after.changes.filter((one) => !sights.has(one.id) || isAnswer(one))) {
        const isOwn = !change.error && (isAnswer(change) || !before.changes.some(({ id }) => id === change.id));
        if (isOwn)
          sights.set(change.id, { atLeast: isAnswer(change) && older.length ? 0 : atLeast, atMost: pulledUpTo });
      }
    },

    /** The server's answer to one change of a device's. */
    noteResult(device, { id, ops, seen }, { status, error }) {
      const { atLeast = 0, atMost = Infinity } = sights.get(id) ?? {};
      if (!applied.has(id) && error?.code !== 'waiting') {
        trace.note(device, error ? 'is refused' : `is applied as ${history.length + 1}`, ops, { id, seen, error });
      }
      if (error?.code === 'invalid') noteFault(`Refused: ${error.message}`, ops[0].id);
      const isAfterUpheaval = () => hasHappenedSince(atLeast, ({ isUpheaval }) => isUpheaval);
      if (error?.code === 'conflict' && !isAfterUpheaval()) {
        const isNeeded = (mine) =>
          othersDid(
            device,
            atLeast,
            (theirs) =>
              NEEDS_ASKING[error.kind](mine, theirs) ||
              (error.kind !== 'editedElsewhere' && followsRules(mine, theirs)),
          );
        const asked = ops.filter((op) => error.disputed.some((one) => one.id === op.id));
        if (!asked.some(isNeeded)) noteFault(`A needless question: ${JSON.stringify(error)}`, asked[0].id);
      }
      if (status !== 'applied' || applied.has(id)) return;
      for (const { id: photoId } of ops.filter(({ set }) => set?.isShared)) {
        const since = Math.max(atMost, lastSharedAt.get(photoId) ?? 0);
        if (othersDid(device, since, (op) => op.id === photoId && !op.create && op.set?.isShared === false)) {
          noteFault('An unseen "private" was undone', photoId);
        }
        lastSharedAt.set(photoId, history.length);
      }
      // Whoever was no member when a job was logged and deleted may log it afresh, which gives the same id.
      for (const mine of ops.filter((op) => op.create && sights.has(id) && !op.suggested?.includes('createdAt'))) {
        const wasDeleted = othersDid(device, atLeast, (op) => op.delete && op.id === mine.id);
        if (wasDeleted && isAfterUpheaval()) givenUp.add(`${mine.id} deleted`);
      }
      applied.add(id);
      history.push({ device, ops });
    },

    /** Once all have synced: each saved fact is there, was given up by someone who had it before them, or is waiting. */
    checkNothingIsLost(tables, states) {
      const present = new Set(factsOnlyIn(tables, {}));
      const waiting = new Set(waitingIn(states));
      const exists = (id) => present.has(`${id} exists`);
      const holds = (fact) =>
        present.has(fact) ||
        // A cost is typed once, and stands on its service when someone has deleted the bill.
        (!exists(idOf(fact)) && twinsOf(fact).some((twin) => present.has(twin))) ||
        // A past vehicle comes back when a later membership ends.
        (fact.endsWith(' deleted') && (!exists(idOf(fact)) || sharedByPastId.has(idOf(fact)))) ||
        (fact.includes(' photo=') && !exists(fact.slice(-36)));
      const owed = [...saved].filter((fact) => !givenUp.has(fact));
      saved = new Set(owed.filter((fact) => present.has(fact) || waiting.has(fact)));
      givenUp.clear();
      for (const fact of owed) if (!holds(fact) && !waiting.has(fact)) noteFault(`Lost: ${fact}`, idOf(fact));
    },
  };
}
