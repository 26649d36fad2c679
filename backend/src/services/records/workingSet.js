import { hasFollowUp, idsNamedBy, isServerMade, linksSetBy, linksTo, RECORD_TYPES } from '@pahiya/core/records';
import { canRead } from './readers.js';
import { findLinkedRecords, findRecords } from './rows.js';
import { findVersions } from './versions.js';

const TYPES = Object.keys(RECORD_TYPES);

const idsOfType = (items, type) => items.filter((item) => item.type === type).map(({ id }) => id);

/**
 * @typedef {object} WorkingSet
 * @property {Tables} tables Only records that the change's sender can see, so nothing reaches another's private ones.
 * @property {Map<string, object>} versions The sender's, tombstones included.
 * @property {Map<string, object[]>} othersVersions Other accounts' for the same ids.
 * @property {Set<string>} askedIds Those whose versions have been looked for.
 */

export async function loadVersions(db, { versions, othersVersions, askedIds }, readerId, ids) {
  ids.forEach((id) => askedIds.add(id));
  for (const version of await findVersions(db, ids)) {
    if (version.ownerId === readerId) versions.set(version.id, version);
    else othersVersions.set(version.id, [...(othersVersions.get(version.id) ?? []), version]);
  }
}

/**
 * Loads every record that ops can reach: those that they touch or name, what their types' rules need, the other half
 * of a shared bill, and all that a deletion spreads to.
 * @returns {Promise<WorkingSet>}
 */
export async function loadWorkingSet(db, { reader, people }, ops) {
  const tables = Object.fromEntries(TYPES.map((type) => [type, type === 'vehicleMember' ? people : new Map()]));
  const working = { tables, versions: new Map(), othersVersions: new Map(), askedIds: new Set() };
  await loadVersions(db, working, reader.id, [...new Set(idsNamedBy(ops))]);

  async function load(type, field, wanted) {
    // The people came with the lock, and the server makes records only for a vehicle that has some.
    if (tables[type] === people || (isServerMade(type) && !people.size)) return [];
    const ids = [...new Set(wanted)].filter((id) => id && !(field === 'id' && tables[type].has(id)));
    if (!ids.length) return [];
    const found = field === 'id' ? findRecords(db, type, ids) : findLinkedRecords(db, reader, { type, field, ids });
    const records = (await found).filter((record) => canRead(reader, type, record));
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

  const live = [...working.versions.values()].filter(({ deleted }) => !deleted);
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

  const otherHalves = ops
    .flatMap(({ type, id, set }) =>
      RECORD_TYPES[type].links.flatMap(({ field, shares }) => (set && shares && tables[type].get(id)?.[field]) || []),
    )
    .filter((id) => !working.askedIds.has(id));
  if (otherHalves.length) await loadVersions(db, working, reader.id, otherHalves);

  // A new bill follows its source to a vehicle that the ops do not name, if that was moved unseen.
  for (const { to } of new Set(ops.flatMap(linksSetBy).filter(({ shares }) => shares))) {
    const vehicleIds = [...tables[to].values()].map(({ vehicleId }) => vehicleId);
    await load('vehicle', 'id', vehicleIds);
  }

  const deletions = ops.filter((op) => op.delete);
  for (const type of new Set(deletions.map((op) => op.type))) await loadDependants(type, idsOfType(deletions, type));
  return working;
}
