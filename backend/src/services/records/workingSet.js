import { idsNamedBy, linksTo, RECORD_TYPES, recordsOf, tableOf } from '@pahiya/core/records';
import { findRecords } from './rows.js';

/**
 * Loads every record that ops can reach: those that they touch or name, the other half of a shared bill, and all
 * that a deletion spreads to. `versions` also knows ids that are deleted or that belong to someone else.
 */
export async function loadWorkingSet(db, ownerId, ops) {
  const versions = tableOf(await db.recordVersion.findMany({ where: { id: { in: [...new Set(idsNamedBy(ops))] } } }));
  const types = Object.keys(RECORD_TYPES);
  const tables = Object.fromEntries(types.map((type) => [type, new Map()]));

  async function load(type, field, ids) {
    if (!ids.length) return [];
    const isList = RECORD_TYPES[type].links.some((link) => link.field === field && link.isList);
    const match = isList ? { hasSome: ids } : { in: ids };
    const records = await findRecords(db, type, { where: { ownerId, [field]: match } });
    records.forEach((record) => tables[type].set(record.id, record));
    return records.map(({ id }) => id);
  }

  async function loadDependants(type, ids) {
    if (!ids.length) return;
    for (const { from, field, cascade } of linksTo(type)) {
      const linked = await load(from, field, ids);
      if (cascade) await loadDependants(from, linked);
    }
  }

  const idsOfType = (items, type) => items.filter((item) => item.type === type).map(({ id }) => id);
  const live = recordsOf(versions).filter(({ deleted }) => !deleted);
  const deletions = ops.filter((op) => op.delete);

  for (const type of types) await load(type, 'id', idsOfType(live, type));
  const needs = ops.flatMap((op) => {
    const { type, id, set } = op;
    const before = tables[type].get(id);
    const states = [before, set && { ...before, ...set, id }].filter(Boolean);
    return states.flatMap((record) => RECORD_TYPES[type].followUp?.needs(record, op) ?? []).filter((need) => need.id);
  });
  for (const { type, field } of new Map(needs.map((need) => [`${need.type}.${need.field}`, need])).values()) {
    const alike = needs.filter((need) => need.type === type && need.field === field);
    await load(type, field, [...new Set(alike.map(({ id }) => id))]);
  }
  for (const type of types) {
    for (const { field, to } of RECORD_TYPES[type].links.filter(({ shares }) => shares)) {
      const partners = [...tables[type].values()].map((record) => record[field]);
      await load(
        to,
        'id',
        partners.filter((id) => id && !tables[to].has(id)),
      );
    }
  }
  for (const type of types) await loadDependants(type, idsOfType(deletions, type));
  return { tables, versions };
}
