import { hasFollowUp, idsNamedBy, linksSetBy, linksTo, RECORD_TYPES, tableOf } from '@pahiya/core/records';
import { findLinkedRecords, findRecords } from './rows.js';
import { findVersions } from './versions.js';

const TYPES = Object.keys(RECORD_TYPES);

const idsOfType = (items, type) => items.filter((item) => item.type === type).map(({ id }) => id);

/**
 * Loads every record that ops can reach: those that they touch or name, what their types' rules need, the other half
 * of a shared bill, and all that a deletion spreads to. `versions` also knows ids that are deleted or someone else's.
 */
export async function loadWorkingSet(db, ownerId, ops) {
  const versions = tableOf(await findVersions(db, [...new Set(idsNamedBy(ops))]));
  const tables = Object.fromEntries(TYPES.map((type) => [type, new Map()]));

  async function load(type, field, wanted) {
    const ids = [...new Set(wanted)].filter((id) => id && !(field === 'id' && tables[type].has(id)));
    if (!ids.length) return [];
    const found = field === 'id' ? findRecords(db, type, ids) : findLinkedRecords(db, ownerId, { type, field, ids });
    const records = (await found).filter((record) => record.ownerId === ownerId);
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

  const live = [...versions.values()].filter(({ deleted }) => !deleted);
  for (const type of new Set(live.map((version) => version.type))) await load(type, 'id', idsOfType(live, type));

  const needs = ops.filter(hasFollowUp).flatMap((op) => {
    const before = tables[op.type].get(op.id);
    const states = [before, op.set && { ...before, ...op.set, id: op.id }].filter(Boolean);
    return states.flatMap((record) => RECORD_TYPES[op.type].followUp.needs(record, op));
  });
  for (const { type, field } of new Map(needs.map((need) => [`${need.type}.${need.field}`, need])).values()) {
    const onField = needs.filter((need) => need.field === field);
    await load(type, field, idsOfType(onField, type));
  }

  for (const type of TYPES.filter((one) => tables[one].size)) {
    for (const { field, to } of RECORD_TYPES[type].links.filter(({ shares }) => shares)) {
      const partnerIds = [...tables[type].values()].map((record) => record[field]);
      await load(to, 'id', partnerIds);
    }
  }

  // A new bill follows its source to a vehicle that the ops do not name, if that was moved unseen.
  for (const { to } of new Set(ops.flatMap(linksSetBy).filter(({ shares }) => shares))) {
    const vehicleIds = [...tables[to].values()].map(({ vehicleId }) => vehicleId);
    await load('vehicle', 'id', vehicleIds);
  }

  const deletions = ops.filter((op) => op.delete);
  for (const type of new Set(deletions.map((op) => op.type))) await loadDependants(type, idsOfType(deletions, type));
  return { tables, versions };
}
