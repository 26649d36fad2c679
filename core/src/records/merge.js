// A change never destroys what its author had not seen. This decides, field by field, what can be merged.
import { indiaDay } from '../dates/index.js';
import { isSameValue, pickFields } from './checkOp.js';
import { RECORD_TYPES } from './recordTypes.js';

/** The values that an op's author believed it to replace. */
const replacedBy = (op) => (op.create ? RECORD_TYPES[op.type].defaults : (op.was ?? {}));

/** The fields of an op that a person chose, as opposed to defaults, stamps and values that were left as they were. */
export function typedFields(op) {
  if (op.suggested === 'all') return [];
  const { fields, automatic } = RECORD_TYPES[op.type];
  const untyped = ['createdAt', ...automatic, ...(op.suggested ?? [])];
  const was = replacedBy(op);
  return Object.keys(op.set).filter(
    (name) => Object.hasOwn(fields, name) && !untyped.includes(name) && !isSameValue(op.set[name], was[name]),
  );
}

/** The values that an op's author chose. A new record's `createdAt` stands for the choice to add it. */
export function typedValues(op) {
  const { publicFlag } = RECORD_TYPES[op.type];
  return pickFields(op.set, [...typedFields(op), op.create ? 'createdAt' : publicFlag]);
}

/** Whether dropping an op with its deleted record would lose anything. A deleted record is private enough. */
export const holdsTypedValue = (op) =>
  typedFields(op).some((name) => name !== RECORD_TYPES[op.type].publicFlag || op.set[name]);

const groupOf = (type, name) => RECORD_TYPES[type].mergeAsOne.find((group) => group.includes(name)) ?? [name];

/** An edit as a device sends it: with all of any fields that merge as one, and what each `was` on the `record` seen. */
export function withReplacedValues(op, record) {
  const was = pickFields(
    record,
    Object.keys(op.set).flatMap((name) => groupOf(op.type, name)),
  );
  const isCopied = ({ field, shares = {} }) => record[field] && Object.keys(shares).some((name) => name in op.set);
  const link = RECORD_TYPES[op.type].links.find(isCopied);
  return { ...op, set: { ...was, ...op.set }, was, ...(link && { partnerId: record[link.field] }) };
}

/** The fields of an op that are stamps for `names`, as the moment of a reading is for its number. */
function stampsFor(names, op, record) {
  const clock = { now: record.createdAt, today: indiaDay(record.createdAt) };
  const { prepare, automatic } = RECORD_TYPES[op.type];
  const stamps = Object.keys(prepare(pickFields(op.set, names), { before: record, ...clock }));
  return stamps.filter((name) => automatic.includes(name) && name in op.set);
}

const mergedList = (theirs, mine, was) => [
  ...theirs.filter((item) => mine.includes(item) || !was.includes(item)),
  ...mine.filter((item) => !theirs.includes(item) && !was.includes(item)),
];

function mergeInto(record, op, isUnseen) {
  const { fields, links, automatic, publicFlag, settle } = RECORD_TYPES[op.type];
  const typed = typedFields(op);
  const was = replacedBy(op);
  // A second creation stamps only what it types, and fills in blanks. An empty link was cleared on purpose.
  const mayStamp = (name) =>
    record[name] === null ? !links.some(({ field }) => field === name) : stampsFor(typed, op, record).includes(name);

  function verdictOn(name) {
    const group = groupOf(op.type, name).filter((member) => member in op.set);
    const isStill = (values) => group.every((member) => isSameValue(record[member], values[member]));
    if (name === publicFlag && op.set[name] === false) return 'mine';
    const settled = (!op.create || typed.includes(name)) && isUnseen(name) && settle(name, { ...op, record });
    if (settled) return settled;
    if (automatic.includes(name)) return !op.create || mayStamp(name) ? 'mine' : 'theirs';
    if (!group.some((member) => typed.includes(member))) {
      return op.create || isUnseen(name) ? 'theirs' : 'mine';
    }
    if (!group.some(isUnseen) || isStill(op.set)) return 'mine';
    // To be private again looks the same as to be private still, but someone meant it.
    if (name === publicFlag) return 'ask';
    if (isStill(was)) return 'mine';
    return [op.set[name], was[name]].every(Array.isArray) ? 'both' : 'ask';
  }

  const set = {};
  const disputed = [];
  for (const [name, mine] of Object.entries(op.set)) {
    const verdict = verdictOn(name);
    const value = verdict === 'both' ? mergedList(record[name], mine, was[name]) : mine;
    if (verdict === 'ask' || (verdict === 'both' && !fields[name].safeParse(value).success)) disputed.push(name);
    else if (verdict !== 'theirs') set[name] = value;
  }
  return { set, disputed: disputed.length ? [...disputed, ...stampsFor(disputed, op, record)] : [] };
}

/** An op that joins two records as one bill copies its values to the other, so it first takes those that it had not seen. */
function unseenSharedValues({ type, set }, { recordOf, isUnseen }) {
  const pairs = RECORD_TYPES[type].links.flatMap(({ field, to, shares }) => {
    const partner = shares && set[field] && recordOf(to, set[field]);
    const unseen = partner ? Object.entries(shares).filter(([, theirs]) => isUnseen(set[field], theirs)) : [];
    return unseen.map(([own, theirs]) => [own, partner[theirs]]);
  });
  return Object.fromEntries(pairs);
}

/** Whether a bill is new, and its amount was typed on its service. One that is brought back keeps its old `createdAt`. */
const isMereCopy = ({ suggested = [] }) =>
  suggested === 'all' || (suggested.includes('amountInr') && !suggested.includes('createdAt'));

/**
 * Merges an op with what the server has. A creation meets a record too, when two phones generate the same one.
 * Gives the fields to `set`, or none if the op has lost its point, and the `disputed`, which only its author can settle.
 * @param {Op} op
 * @param {{ recordOf: (type, id) => object, isUnseen: (id, field) => boolean }} server `isUnseen` tells whether someone
 *   else has edited a field without the op's author knowing.
 */
export function mergeOp(op, server) {
  const record = server.recordOf(op.type, op.id);
  // A bill that was made after its service's cost was typed has no edit of its own for that.
  const isUnseenOnPartner =
    (name) =>
    ({ field, shares }) =>
      shares?.[name] && record[field] && server.isUnseen(record[field], shares[name]);
  const isUnseen = (name) => server.isUnseen(op.id, name) || RECORD_TYPES[op.type].links.some(isUnseenOnPartner(name));
  const merged = record ? mergeInto(record, op, isUnseen) : { set: op.set, disputed: [] };
  const shared = unseenSharedValues({ ...op, set: merged.set }, server);
  if (!Object.values(shared).includes(null)) return { ...merged, set: { ...merged.set, ...shared } };
  // The cost was cleared elsewhere. A bill that holds something of its own stays, as an ordinary expense.
  const unlinked = RECORD_TYPES[op.type].links.flatMap(({ field, shares }) => (shares ? [[field, null]] : []));
  return { ...merged, set: isMereCopy(op) ? undefined : { ...merged.set, ...Object.fromEntries(unlinked) } };
}
