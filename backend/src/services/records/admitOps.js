import { indiaDay } from '@pahiya/core/dates';
import { id as idSchema } from '@pahiya/core/fields';
import {
  checkOp,
  holdsTypedValue,
  idsIn,
  idsNamedBy,
  isRecordType,
  isUnseenBy,
  lastEditOf,
  linksSetBy,
  mergeOp,
  RECORD_TYPES,
  typedValues,
  withoutIds,
} from '@pahiya/core/records';
import { conflict, invalid, invalidIssues, notFound } from '../../errors.js';
import { conflictOf } from './conflicts.js';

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

/** For `type` and `id`, whether a record is 'live' once these ops have run, 'deleted', 'absent' or 'foreign'. */
function statesAfter(ops, versions, { ownerId, author }) {
  const named = new Set(idsNamedBy(ops));
  const made = new Map();
  const neverMade = new Set();
  for (const { type, id, set, create, was } of ops) {
    const version = versions.get(id);
    // Only someone who has seen a deletion can make the record again.
    const isMadeAgain = version?.deleted && create && author && !isUnseenBy(author, version.edits[0]);
    // A rule may have made a record on the device that it had no cause to make here.
    if (was && !version) neverMade.add(id);
    else if (set && (!version || isMadeAgain)) made.set(id, type);
  }
  return (type, id) => {
    const version = versions.get(id);
    if (version && (version.ownerId !== ownerId || version.type !== type)) return 'foreign';
    if (made.get(id) === type) return 'live';
    if (neverMade.has(id)) return 'deleted';
    // A merge can bring in links that the ops do not name, from records that the server already has.
    if (!version) return named.has(id) ? 'absent' : 'live';
    return version.deleted ? 'deleted' : 'live';
  };
}

function withCheckedLinks(op, stateOf) {
  const set = { ...op.set };
  for (const { field, to, cascade } of linksSetBy(op)) {
    const isDeleted = (id) => stateOf(to, id) === 'deleted';
    if (idsIn(set[field]).some((id) => stateOf(to, id) !== 'live' && !isDeleted(id))) {
      throw notFound(`That ${to}`, { fields: { [field]: 'Not found' } });
    }
    if (cascade && isDeleted(set[field])) {
      throw conflict('parentDeleted', `Its ${to} was deleted.`, { parent: { type: to, id: set[field] } });
    }
    set[field] = withoutIds(set[field], isDeleted);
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
export function admitOps(ops, { tables, versions }, { ownerId, author, now }) {
  const clock = { now: now.toISOString(), today: indiaDay(now) };
  const stateOf = statesAfter(ops, versions, { ownerId, author });
  const inState = (state) => ops.filter(({ type, id }) => stateOf(type, id) === state);
  const [stranger] = [...inState('foreign'), ...inState('absent').filter(({ set }) => set)];
  if (stranger) throw notFound(`That ${stranger.type}`);
  refuseLostWrites(
    inState('deleted').filter(({ set }) => set),
    author,
    clock,
  );

  const written = new Map();
  const server = {
    recordOf: (type, id) => written.get(id) ?? tables[type].get(id),
    isUnseen: (id, field) => isUnseenBy(author, lastEditOf(versions.get(id)?.edits ?? [], field)),
  };
  const disputed = [];
  const admitted = inState('live').flatMap((op) => {
    if (op.delete) return op;
    const merged = mergeOp(op, server);
    if (merged.disputed.length) disputed.push({ id: op.id, fields: merged.disputed });
    if (disputed.length || !merged.set) return [];

    const before = server.recordOf(op.type, op.id);
    const checked = checkOp({ ...op, set: merged.set }, { before, ...clock });
    if (checked.issues) throw invalidIssues(checked.issues);
    const { set, ...rest } = withCheckedLinks(checked.op, stateOf);
    written.set(op.id, { ...before, ...set });
    return { ...rest, set: { ...set, ...op.serverSet }, typed: typedValues(before ? op : { ...rest, set }) };
  });
  if (disputed.length) throw conflictOf('editedElsewhere', { disputed });
  return admitted;
}
