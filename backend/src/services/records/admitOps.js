import { indiaDay } from '@pahiya/core/dates';
import { id as idSchema } from '@pahiya/core/fields';
import {
  checkOp,
  holdsTypedValue,
  idsIn,
  idsNamedBy,
  isRecordType,
  isSharedType,
  isUnseenBy,
  lastEditOf,
  linksSetBy,
  mergeOp,
  RECORD_TYPES,
  typedValues,
  withoutIds,
} from '@pahiya/core/records';
import { ApiError, conflict, invalid, invalidIssues, notFound } from '../../errors.js';
import { conflictOf } from './conflicts.js';
import { generatesAnothers } from './rights.js';

/** Refuses unknown types and malformed ids, which must be known good before anything is looked up by them. */
export const wellFormed = (ops) =>
  ops.map((op) => {
    if (!isRecordType(op.type)) throw invalid({ type: 'Not a known record type' });
    const tidy = (field, schema, value) => {
      const { data, error } = schema.safeParse(value);
      if (error) throw invalid({ [field]: error.issues[0].message });
      return data;
    };
    const { fields } = RECORD_TYPES[op.type];
    const links = linksSetBy(op).map(({ field }) => [field, tidy(field, fields[field], op.set[field])]);
    return { ...op, id: tidy('id', idSchema, op.id), set: op.set && { ...op.set, ...Object.fromEntries(links) } };
  });

const notShared = (recordId) => new ApiError(404, 'notShared', 'That is no longer shared with you.', { recordId });

/** Whether the sender finds an id 'live', 'deleted', 'absent', 'foreign', or 'revoked': no longer theirs to see. */
function storedState({ versions, othersVersions }, type, id) {
  const version = versions.get(id);
  const others = othersVersions.get(id) ?? [];
  if (!version) return others.length ? 'foreign' : 'absent';
  if (version.type !== type) return 'foreign';
  if (!version.deleted) return 'live';
  return version.revoked || others.some(({ deleted }) => !deleted) ? 'revoked' : 'deleted';
}

/** Whether an entry was deleted from a shared vehicle at a time when the sender was no member, and so could not see that. */
function wasDeletedOutOfSight({ versions, othersVersions }, { type, id }, circle) {
  const all = [...(othersVersions.get(id) ?? []), ...(versions.has(id) ? [versions.get(id)] : [])];
  const isGone = all.every((version) => version.deleted && version.type === type);
  return isGone && isSharedType(type) && type !== 'vehicle' && all.some(({ ownerId }) => circle.accounts.has(ownerId));
}

/** For `type` and `id`, the `storedState` once these ops have run. */
function statesAfter(ops, working, { circle, author }) {
  const named = new Set(idsNamedBy(ops));
  const made = new Map();
  const neverMade = new Set();
  for (const op of ops.filter(({ set }) => set)) {
    const state = storedState(working, op.type, op.id);
    // Only someone who has seen a deletion can make the record again.
    const isFreeAgain = () =>
      state === 'deleted'
        ? author && !isUnseenBy(author, working.versions.get(op.id).edits[0])
        : wasDeletedOutOfSight(working, op, circle);
    // A rule may have made a record on the device that it had no cause to make here.
    if (state === 'absent' && op.was) neverMade.add(op.id);
    else if (state === 'absent' || (op.create && isFreeAgain())) made.set(op.id, op.type);
  }
  return (type, id) => {
    if (made.get(id) === type) return 'live';
    if (neverMade.has(id)) return 'deleted';
    // A merge can bring in links that the ops do not name, from records that the server already has.
    return named.has(id) ? storedState(working, type, id) : 'live';
  };
}

/** A link that the sender cannot follow stays as it is on the record `before`. They cannot add one. */
function withCheckedLinks(op, before, stateOf) {
  const set = { ...op.set };
  for (const { field, to, cascade } of linksSetBy(op)) {
    const isGone = (id) => stateOf(to, id) !== 'live' && !idsIn(before?.[field]).includes(id);
    const wasKnown = (id) =>
      ['deleted', 'revoked'].includes(stateOf(to, id)) || (!cascade && idsIn(op.was?.[field]).includes(id));
    const gone = idsIn(set[field]).filter(isGone);
    if (!gone.every(wasKnown)) throw notFound(`That ${to}`, { fields: { [field]: 'Not found' } });
    if (cascade && gone.length) {
      if (stateOf(to, set[field]) === 'revoked') throw notShared(set[field]);
      throw conflict('parentDeleted', `Its ${to} was deleted.`, { parent: { type: to, id: set[field] } });
    }
    set[field] = withoutIds(set[field], isGone);
  }
  return { ...op, set };
}

/** Writes to deleted records are dropped, unless that would lose something that a person typed. */
function refuseLostWrites(ops, author, clock) {
  const lost = ops.filter((op) => (author ? holdsTypedValue(op) : checkOp(op, clock).op));
  if (!lost.length) return;
  if (!author) throw conflict('deleted', `That ${lost[0].type} was deleted.`);
  throw conflictOf('deletedElsewhere', { disputed: lost.map(({ id }) => ({ id })) });
}

/**
 * Merges a change's ops with what the server has, and checks them. Gives the ops to apply, each with the values that
 * its author `typed`, or throws the refusal.
 */
export function admitOps(ops, working, { circle, author, now }) {
  const { tables, versions } = working;
  const clock = { now: now.toISOString(), today: indiaDay(now) };
  const stateOf = statesAfter(ops, working, { circle, author });
  const inState = (state) => ops.filter(({ type, id }) => stateOf(type, id) === state);
  const [stranger] = [...inState('foreign'), ...inState('absent').filter(({ set }) => set)];
  if (stranger) throw notFound(`That ${stranger.type}`, isSharedType(stranger.type) && { recordId: stranger.id });
  const [revoked] = inState('revoked');
  if (revoked) throw notShared(revoked.id);
  // An edit that had to wait may arrive after its own author has deleted the record.
  const isGivenUp = ({ id, create }) => !create && versions.get(id)?.edits[0]?.devices.includes(author?.device);
  refuseLostWrites(
    inState('deleted').filter((op) => op.set && !isGivenUp(op)),
    author,
    clock,
  );

  const written = new Map();
  const server = {
    recordOf: (type, id) => written.get(id) ?? tables[type].get(id),
    isUnseen: (id, field) => isUnseenBy(author, lastEditOf(versions.get(id)?.edits ?? [], field)),
  };
  // Whoever generates another person's record again may fill in its blanks, but replaces nothing.
  const yielding = {
    ...server,
    isUnseen(id, field) {
      const edits = versions.get(id)?.edits;
      return Boolean(edits && (lastEditOf(edits, field) || !lastEditOf(edits, 'createdAt')));
    },
  };
  const disputed = [];
  const admitted = inState('live').flatMap((op) => {
    if (op.delete) return op;
    const isAnothers = generatesAnothers(op, tables[op.type].get(op.id), circle.reader.id);
    const merged = mergeOp(op, isAnothers ? yielding : server);
    if (author && merged.disputed.length) disputed.push({ id: op.id, fields: merged.disputed });
    if (disputed.length || !merged.set) return [];

    const before = server.recordOf(op.type, op.id);
    const checked = checkOp({ ...op, set: merged.set }, { before, ...clock });
    if (checked.issues) throw invalidIssues(checked.issues);
    const { set, ...rest } = withCheckedLinks(checked.op, before, stateOf);
    written.set(op.id, { ...before, ...set });
    return { ...rest, set: { ...set, ...op.serverSet }, typed: typedValues(before ? op : { ...rest, set }) };
  });
  if (disputed.length) throw conflictOf('editedElsewhere', { disputed });
  return admitted;
}
