// Judges sync by what people saved and what they had before them, with none of the product's own rules.
// A fact is one line such as "<id> note=Khalapur plaza".

const TYPED = 'vehicleId date amountInr costInr note notes title name workshop variant odometerKm'.split(' ');
const PARENTS = {
  expense: ['vehicleId', 'maintenanceId', 'buildEntryId'],
  savedPlace: ['tripId'],
  tripBill: ['tripId'],
  album: [],
  tour: [],
};
const BILL_FIELDS = ['amountInr', 'costInr', 'date', 'vehicleId'];

const parentsIn = (type, fields = {}) => (PARENTS[type] ?? ['vehicleId']).flatMap((name) => fields[name] ?? []);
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
  const typed = Object.fromEntries(Object.entries(set).filter(([name]) => !suggested.includes(name)));
  return [
    ...factsOf(type, id, typed),
    ...(type === 'vehicle' && typed.odometerKm ? [`${id} read=${set.odometerKm}`] : []),
  ];
}

const unsentFacts = ({ changes }) => changes.flatMap(({ ops }) => ops.flatMap(factsIn));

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

export function createWitness() {
  let saved = new Set();
  const givenUp = new Set();
  const parents = new Map();
  // What the server applied, in order, and for each change how much of that its author had seen: at least and at most.
  const history = [];
  const applied = new Set();
  const sights = new Map();
  const lastSharedAt = new Map();
  const faults = [];
  let events = [];

  const addParent = (id, parent) => parents.set(id, (parents.get(id) ?? new Set()).add(parent));
  const lineageOf = (id) => [id, ...[...(parents.get(id) ?? [])].flatMap(lineageOf)];
  const othersSince = (device, since) => history.slice(since).flatMap((one) => (one.device === device ? [] : one.ops));
  const isPersonal = ({ set, create }) =>
    create || [...TYPED, 'tourId', 'soldOn', 'photoIds', 'isShared'].some((name) => set && name in set);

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
    wouldDelete: (mine, theirs) => isPersonal(theirs) && takes(mine, theirs.id),
  };
  // Services and reminders close, reopen and delete each other by rules that this does not repeat.
  const followsRules = (mine, theirs) =>
    [mine, theirs].some(({ type }) => type === 'reminder') &&
    [mine, theirs].some(({ type }) => type === 'maintenanceEvent');

  /** What happened to a record since the last check, to explain a fault. */
  function storyOf(id) {
    const isRelated = (op) =>
      op.id === id ||
      (lineageOf(id).includes(op.id) && (op.delete || op.type !== 'vehicle')) ||
      parents.get(op.id)?.has(id);
    const wordsFor = (op) =>
      `${op.create ? 'new ' : ''}${op.type} ${op.id.slice(0, 4)}${factsIn(op)
        .map((fact) => fact.slice(36, 56))
        .join('')}`;
    return events
      .flatMap(({ device, what, ops }) => ops.filter(isRelated).map((op) => `${device.name} ${what}: ${wordsFor(op)}`))
      .slice(-200);
  }
  const noteFault = (fault, id) => faults.push([fault, ...storyOf(id)]);

  return {
    historyLength: () => history.length,

    /** After a join, a restore or requests that race, this cannot tell who had seen what, so any question is fair. */
    noteUpheaval: () => history.push({ ops: [], isUpheaval: true }),

    notePastVehicle(vehicleId, pastId) {
      sharedByPastId.set(pastId, vehicleId);
      addParent(vehicleId, pastId);
    },

    /** An erasure takes some `tables`, and all that was unsent in the account's `states`. */
    noteErasure(tables, states) {
      [...factsOnlyIn(tables, {}), ...states.flatMap(unsentFacts)].forEach((fact) => givenUp.add(fact));
    },

    /** One thing that a person did, from their device's state `before` and `after`. `ops` are what they typed. */
    noteAction(device, { what, before, after, ops = [], pulledUpTo }) {
      const appeared = factsOnlyIn(after.tables, before.tables);
      const vanished = factsOnlyIn(before.tables, after.tables);
      const deleted = vanished.filter((fact) => fact.endsWith('exists')).map(idOf);
      const stillUnsent = new Set(opsOnlyIn(after, before).flatMap(factsIn));
      const meant = ops.flatMap(factsIn).filter((fact) => appeared.includes(fact) || deleted.includes(idOf(fact)));
      for (const { type, id, set } of opsOnlyIn(after, before)) {
        parentsIn(type, set).forEach((parent) => addParent(id, parent));
      }
      // A service moves to another vehicle with its bill.
      for (const fact of appeared) if (fact.includes(' vehicleId=')) addParent(idOf(fact), fact.slice(-36));
      const isOverwritten = (fact) =>
        ops.some(({ id, set = {} }) => Object.keys(set).some((name) => fact.startsWith(`${id} ${name}=`))) ||
        (deleted.length && lineageOf(idOf(fact)).some((id) => deleted.includes(id)));
      const isTouched = (unsent) => deleted.length || ops.some(({ id }) => id === unsent.id);
      const withdrawn = [
        ...opsOnlyIn(before, after)
          .flatMap(factsIn)
          .filter((fact) => !stillUnsent.has(fact)),
        ...before.changes.flatMap((change) => change.ops.filter(isTouched).flatMap(factsIn)).filter(isOverwritten),
      ];
      const broughtBack = appeared.filter((fact) => fact.endsWith('exists')).map((fact) => `${idOf(fact)} deleted`);
      [...vanished, ...withdrawn, ...broughtBack].forEach((fact) => givenUp.add(fact));
      meant.forEach((fact) => saved.add(fact));

      const settled = before.changes.filter(
        ({ id, error }) => error && !after.changes.some((one) => one.id === id && one.error),
      );
      events.push({
        device,
        what: `${what} at ${pulledUpTo}`,
        ops: [...ops, ...settled.flatMap((change) => change.ops)],
      });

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
    noteResult(device, { id, ops }, { status, error }) {
      const { atLeast = 0, atMost = Infinity } = sights.get(id) ?? {};
      if (!applied.has(id) && error?.code !== 'waiting')
        events.push({ device, what: error?.kind ?? error?.code ?? `applied as ${history.length + 1}`, ops });
      if (error?.code === 'invalid') noteFault(`Refused: ${error.message}`, ops[0].id);
      if (error?.code === 'conflict' && !history.slice(atLeast).some(({ isUpheaval }) => isUpheaval)) {
        const unseen = othersSince(device, atLeast);
        const isNeeded = (mine) =>
          unseen.some(
            (theirs) =>
              NEEDS_ASKING[error.kind](mine, theirs) ||
              (error.kind !== 'editedElsewhere' && followsRules(mine, theirs)),
          );
        const asked = ops.filter((op) => error.disputed.some((one) => one.id === op.id));
        if (!asked.some(isNeeded)) noteFault(`A needless question: ${JSON.stringify(error)}`, asked[0].id);
      }
      if (status !== 'applied' || applied.has(id)) return;
      for (const { id: photoId } of ops.filter(({ set }) => set?.isShared)) {
        const unseen = othersSince(device, Math.max(atMost, lastSharedAt.get(photoId) ?? 0));
        if (unseen.some((op) => op.id === photoId && !op.create && op.set?.isShared === false)) {
          noteFault('An unseen "private" was undone', photoId);
        }
        lastSharedAt.set(photoId, history.length);
      }
      applied.add(id);
      history.push({ device, ops });
    },

    /** Once all have synced: each saved fact is there, was given up by someone who had it before them, or is waiting. */
    faultsIn(tables, states) {
      const present = new Set(factsOnlyIn(tables, {}));
      const waiting = new Set(states.flatMap(unsentFacts));
      const exists = (id) => present.has(`${id} exists`);
      const holds = (fact) =>
        present.has(fact) ||
        // A past vehicle comes back when a later membership ends.
        (fact.endsWith(' deleted') && (!exists(idOf(fact)) || sharedByPastId.has(idOf(fact)))) ||
        // A bill's amount may wait as its service's cost.
        lineageOf(idOf(fact)).some(
          (id) => waiting.has(id + fact.slice(36).replace(/^ amountInr=/, ' costInr=')) && fact.includes(' amountInr='),
        ) ||
        (fact.includes(' photo=') && !exists(fact.slice(-36)));
      const owed = [...saved].filter((fact) => !givenUp.has(fact));
      saved = new Set(owed.filter((fact) => present.has(fact) || waiting.has(fact)));
      givenUp.clear();
      for (const fact of owed) if (!holds(fact) && !waiting.has(fact)) noteFault(`Lost: ${fact}`, idOf(fact));
      events = events.slice(-1000);
      return faults;
    },
  };
}
