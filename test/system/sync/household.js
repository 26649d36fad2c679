// The simulation's accounts, and its own account of who shares what, kept with none of the product's rules.
import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@pahiya/core/dates';
import {
  isDerivedId,
  odometerIn,
  pastVehicleIdOf,
  pickFields,
  RECORD_TYPES,
  recordsOf,
  tableOf,
} from '@pahiya/core/records';
import { expect } from 'vitest';
import { purgeAccounts } from '../../../backend/src/services/account/purge.js';
import { acceptInvite, createInvite } from '../../../backend/src/services/sharing/invites.js';
import { removeMember } from '../../../backend/src/services/sharing/people.js';
import { recordsIn } from './device.js';
import { secretOf } from './randomEdits.js';
import { tablesOn } from './serverRecords.js';

const SEEN_BY_MEMBERS =
  'vehicle vehicleMember drive reading expense maintenanceEvent buildEntry reminder paper paperCopy'.split(' ');

const narrowed = (tables, revise) =>
  Object.fromEntries(
    Object.entries(tables).map(([type, table]) => [
      type,
      tableOf(recordsOf(table).flatMap((one) => revise(one, type) || [])),
    ]),
  );

/** A sale or a deletion may get there first. Nothing else may fail, least of all for a lock. */
function unlessOvertaken(error) {
  if (!['notFound', 'vehicleSold', 'inviteUnknown'].includes(error.code)) throw error;
}

export function createHousehold({ server, dice, witness, trace, count }) {
  const everyone = [];
  let present = [];
  let memberships = [];
  // A reply may be read just after the ending that it came before, so endings count from the next step.
  let endings = [];
  const appliedIds = new Set();

  const isMember = (userId, vehicleId) =>
    memberships.some((one) => one.user.id === userId && one.vehicleId === vehicleId);
  const maySee = ({ id }, type, record) =>
    (record.ownerId ?? id) === id || (SEEN_BY_MEMBERS.includes(type) && isMember(id, record.vehicleId ?? record.id));

  function search(person, text, where) {
    const found = everyone.filter((other) => other !== person && text.includes(secretOf(other)));
    if (found.length) witness.noteFault(`Another's private value is in ${where}`);
  }

  function closeStep() {
    memberships = memberships.filter((one) => !endings.some((ends) => ends(one)));
    endings = [];
  }

  async function join() {
    const { ctx } = server;
    const owner = dice.pick(present);
    const user = dice.pick(present.filter((one) => one !== owner));
    const place = dice.below(2);
    const where = { ownerId: owner.id, soldOn: null };
    const vehicle = (await ctx.db.vehicle.findMany({ where, orderBy: { id: 'asc' } }))[place];
    if (!vehicle || isMember(user.id, vehicle.id)) return;
    const membership = { vehicleId: vehicle.id, owner, user };
    const wasMember = await ctx.db.vehicleMember.count({ where: { vehicleId: vehicle.id, userId: user.id } });
    witness.notePastVehicle(vehicle.id, pastVehicleIdOf(vehicle.id, user.id));
    memberships.push(membership);
    trace.note({ name: user.id }, 'JOINS', [{ id: vehicle.id }]);
    const { code } = await createInvite(ctx, owner, vehicle.id);
    await acceptInvite(ctx, { user }, code);
    count(wasMember ? 'rejoins' : 'joins');
  }

  async function part() {
    const membership = dice.pick(memberships);
    const { vehicleId, owner, user } = membership;
    const isLeaving = dice.chance(0.5);
    endings.push((one) => one === membership);
    trace.note({ name: user.id }, 'LEAVES', [{ id: vehicleId }]);
    await removeMember(server.ctx, isLeaving ? user : owner, vehicleId, user.id);
    count(isLeaving ? 'leavings' : 'removals');
  }

  return {
    closeStep,

    async signUp({ isAway } = {}) {
      const person = await server.signUp();
      everyone.push(person);
      if (!isAway) present.push(person);
      return person;
    },

    changeMembers: () => (memberships.length && dice.chance(0.25) ? part() : join()).catch(unlessOvertaken),

    noteReply({ person, name }, changes, { results = [], records = [] }) {
      const applied = changes.filter(({ id }, index) => results[index]?.status === 'applied' && !appliedIds.has(id));
      applied.forEach(({ id }) => appliedIds.add(id));
      for (const { id, type, set } of applied.flatMap(({ ops }) => ops)) {
        if (type === 'vehicle' && (!set || set.soldOn)) endings.push((one) => one.vehicleId === id);
      }
      search(person, JSON.stringify([results, records]), `a reply to ${name}`);
      const stray = records.find(({ type, data }) => data && !maySee(person, type, data));
      if (stray) witness.noteFault(`${name} was sent another's ${stray.type}`, stray.id);
    },

    /** A device's `copy` is exactly what its person may see of the server's `tables`, and gives the same odometers. */
    async checkDevice({ person, name, disk, account }, copy, tables) {
      closeStep();
      const { sharedDefaults } = await server.ctx.db.user.findUnique({ where: { id: person.id } });
      const withOwnDefault = (one) =>
        'defaultAt' in one && one.ownerId !== person.id ? { ...one, defaultAt: sharedDefaults?.[one.id] ?? null } : one;
      const visible = narrowed(tables, (record, type) => maySee(person, type, record) && withOwnDefault(record));
      const named = (record) => ({ ownerId: person.id, loggedBy: person.id, ...record });
      const sides = [copy, visible].map((side) => tableOf(recordsIn(side).map(named)));
      const differs = (id) => !isDeepStrictEqual(...sides.map((side) => side.get(id)));
      const oddId = sides.flatMap((side) => [...side.keys()]).find(differs);
      if (oddId) witness.noteFault(`${name}'s copy differs from the server's at ${oddId}`, oddId);
      for (const id of oddId ? [] : visible.vehicle.keys()) {
        if (odometerIn(copy, id).km !== odometerIn(tables, id).km)
          witness.noteFault(`${name}'s odometer differs on ${id}`, id);
      }

      search(person, [...disk.values.values()].join(), `${name}'s storage`);
      // Asking for every list at every check would take a tenth of the run.
      for (const [type, { path }] of Object.entries(RECORD_TYPES).filter(() => dice.chance(0.2))) {
        const { items } = await account.api.get(path);
        search(person, JSON.stringify(items), path);
        if (items.some((record) => !maySee(person, type, record))) witness.noteFault(`${path} lists another's record`);
      }
      const { rows } = await server.ctx.pool.query(
        'SELECT deadlocks::int FROM pg_stat_database WHERE datname = current_database()',
      );
      expect(rows).toEqual([{ deadlocks: 0 }]);
    },

    /** Erases a person, whose place a `newcomer` takes. No one else's odometer may move. */
    async erase(person, devices, newcomer) {
      const { ctx } = server;
      const before = await tablesOn(server);
      const notesOf = (record) => record.loggedBy === person.id && pickFields(record, ['id', 'note', 'notes']);
      const states = devices.map((device) => device.state());
      witness.noteErasure(
        narrowed(before, (record) => (record.ownerId === person.id ? record : notesOf(record))),
        states,
      );
      const data = { deletionRequestedAt: new Date(ctx.clock.now() - 15 * DAY_MS) };
      await ctx.db.user.update({ where: { id: person.id }, data });
      await purgeAccounts(ctx);
      trace.note({ name: person.id }, 'IS ERASED');
      witness.noteUpheaval();
      present = present.map((one) => (one === person ? newcomer : one));
      memberships = memberships.filter(({ owner, user }) => owner !== person && user !== person);
      count('erasures');

      const after = await tablesOn(server);
      expect(recordsIn(after).filter((record) => JSON.stringify(record).includes(person.id))).toEqual([]);
      for (const { id } of recordsOf(before.vehicle).filter(({ ownerId }) => ownerId !== person.id)) {
        const wasTheirs = recordsOf(before.vehicleMember).some(
          (one) => one.vehicleId === id && one.userId === person.id,
        );
        // A past vehicle may gain trips from the erased account's.
        if (wasTheirs && !isDerivedId(id) && odometerIn(after, id).km !== odometerIn(before, id).km) {
          witness.noteFault(`An erasure moved the odometer of ${id}`, id);
        }
      }
    },

    /** Memberships outlast a restore, unless the backup is older than their vehicle or has it as sold. */
    async noteRestore(before) {
      await purgeAccounts(server.ctx);
      const { vehicle } = await tablesOn(server);
      memberships = memberships.filter(({ vehicleId }) => vehicle.get(vehicleId)?.soldOn === null);
      // Only a photo's owner can link to it, and they cannot once its entry is no longer theirs to see.
      const isStranded = (entry) => (id) =>
        before.photo.has(id) && !maySee({ id: before.photo.get(id).ownerId }, 'buildEntry', entry);
      const strandedOn = (entry) => ({ id: entry.id, photoIds: entry.photoIds.filter(isStranded(entry)) });
      witness.noteErasure(narrowed({ buildEntry: before.buildEntry }, strandedOn), []);
      witness.noteUpheaval();
      count('restores');
    },
  };
}
