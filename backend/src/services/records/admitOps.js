import { indiaDay } from '@pahiya/core/dates';
import { id as idSchema } from '@pahiya/core/fields';
import { checkOp, idsIn, isRecordType, linksSetBy, RECORD_TYPES, withoutIds } from '@pahiya/core/records';
import { conflict, invalid, invalidIssues, notFound } from '../../errors.js';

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

function withCheckedLinks(op, standing) {
  const set = { ...op.set };
  for (const { field, to, cascade } of linksSetBy(op)) {
    const isDeleted = (id) => standing(to, id) === 'deleted';
    if (idsIn(set[field]).some((id) => standing(to, id) !== 'live' && !isDeleted(id))) {
      throw notFound(`That ${to}`, { fields: { [field]: 'Not found' } });
    }
    if (cascade && isDeleted(set[field])) {
      throw conflict('parentDeleted', `Its ${to} was deleted.`, { parent: { type: to, id: set[field] } });
    }
    set[field] = withoutIds(set[field], isDeleted);
  }
  return { ...op, set };
}

/** Checks a change's ops against what its owner has. Gives the ops to apply, or throws the refusal. */
export function admitOps(ops, { tables, versions }, ownerId, now) {
  const created = new Map(ops.filter((op) => op.set && !versions.has(op.id)).map((op) => [op.id, op.type]));
  const latest = new Map();

  function standing(type, id) {
    const version = versions.get(id);
    if (!version) return created.get(id) === type ? 'live' : 'absent';
    if (version.ownerId !== ownerId || version.type !== type) return 'foreign';
    return version.deleted ? 'deleted' : 'live';
  }

  return ops.flatMap((op) => {
    const state = standing(op.type, op.id);
    if (state === 'foreign' || (state === 'absent' && op.set)) throw notFound(`That ${op.type}`);
    if (op.delete) return state === 'live' ? [op] : [];

    const before = latest.get(op.id) ?? tables[op.type].get(op.id);
    const checked = checkOp(op, { before, now: now.toISOString(), today: indiaDay(now) });
    if (state === 'deleted') {
      // Deletion wins over an edit. A whole new record under a deleted id is refused, so that its owner hears of it.
      if (checked.op) throw conflict('deleted', `That ${op.type} was deleted.`);
      return [];
    }
    if (checked.issues) throw invalidIssues(checked.issues);
    latest.set(op.id, { ...before, ...checked.op.set });
    const admitted = withCheckedLinks(checked.op, standing);
    return [{ ...admitted, set: { ...admitted.set, ...op.serverSet } }];
  });
}
