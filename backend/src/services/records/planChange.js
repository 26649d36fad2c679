import { COPY_LIMITS, countedAgainstLimit, hasPremium, limitOf } from '@pahiya/core/plans';
import { applyOps, omitFields, pastVehicleIdOf, RECORD_TYPES, toPastVehicles } from '@pahiya/core/records';
import { ApiError, conflict } from '../../errors.js';
import { admitOps } from './admitOps.js';
import { partsThatDelete, unseenAmong, wouldDelete } from './conflicts.js';
import { attributed, checkRights } from './rights.js';
import { countAgainstLimit } from './rows.js';
import { versionsAfter } from './versions.js';
import { loadVersions, loadWorkingSet } from './workingSet.js';

function effectsOf(before, after, ops, userId) {
  const claims = new Map(ops.filter((op) => op.create).map(({ id, loggedBy }) => [id, loggedBy]));
  return Object.keys(RECORD_TYPES)
    .filter((type) => after[type] !== before[type])
    .map((type) => {
      const known = new Set([...before[type].keys(), ...ops.filter((op) => op.type === type).map(({ id }) => id)]);
      const written = [...after[type].values()]
        .filter((record) => record !== before[type].get(record.id))
        .map((one) =>
          attributed(type, one, { before: before[type].get(one.id), claim: claims.get(one.id), after, userId }),
        );
      return { type, written, deleted: [...known].filter((id) => !after[type].has(id)) };
    });
}

const idsOf = ({ written, deleted }) => [...written.map(({ id }) => id), ...deleted];

/** A record counts against its owner's limit, whoever adds it. */
async function checkLimit(db, effect, tables, { circle, now }) {
  const { type, written } = effect;
  for (const ownerId of new Set(written.map((record) => record.ownerId))) {
    const owner = circle.accounts.get(ownerId);
    const limit = limitOf(type, owner, now);
    if (limit === Infinity) continue;
    const counted = (records) => countedAgainstLimit(records.filter((record) => record?.ownerId === ownerId));
    const growth = counted(written) - counted(idsOf(effect).map((id) => tables[type].get(id)));
    if (growth <= 0 || (await countAgainstLimit(db, type, ownerId)) + growth <= limit) continue;
    if (COPY_LIMITS[type])
      throw new ApiError(403, 'limitReached', `An account holds ${limit} such copies.`, { limit: type });
    const [code, plan] = hasPremium(owner, now) ? ['limitReached', 'Premium'] : ['premiumRequired', 'The free plan'];
    throw new ApiError(403, code, `${plan} holds ${limit} ${type}s.`, { limit: type });
  }
}

/** A member's choice of default vehicle is their own, so it goes to their `sharedDefaults` and not on the vehicle. */
function withoutMembersDefaults(admitted, reader) {
  let { sharedDefaults } = reader;
  const ops = admitted.map((op) => {
    if (op.set?.defaultAt === undefined || !reader.joinedIds.includes(op.id)) return op;
    sharedDefaults = { ...sharedDefaults, [op.id]: op.set.defaultAt };
    return { ...op, set: omitFields(op.set, ['defaultAt']) };
  });
  return { ops, sharedDefaults };
}

/** Loads the versions of what cascades and rules have reached, beyond what the ops name. */
async function loadReachedVersions(db, effects, working, { id: readerId, hasShared }) {
  const { tables, versions, othersVersions } = working;
  // Only through sharing can the id of a record that a rule makes have come to belong to someone else.
  const reached = effects.flatMap((effect) =>
    idsOf(effect).filter((id) => (hasShared || tables[effect.type].has(id)) && !working.askedIds.has(id)),
  );
  if (!reached.length) return;
  await loadVersions(db, working, readerId, reached);
  const isLive = (id) => [versions.get(id), ...(othersVersions.get(id) ?? [])].some((one) => one && !one.deleted);
  if (hasShared && effects.some(({ type, written }) => written.some(({ id }) => !tables[type].has(id) && isLive(id)))) {
    throw conflict('exists', 'A record that this would make already exists elsewhere.');
  }
}

/**
 * Works out all that ops would write, or throws their refusal. It writes nothing.
 * @param {{ circle: import('./readers.js').Circle, author?: object, sentBy?: string, now: Date }} sender A plain write
 *   has no `author`, but the device that it is `sentBy` knows of it.
 */
export async function planChange(db, sent, sender) {
  const { circle, author, sentBy } = sender;
  const { reader } = circle;
  const working = await loadWorkingSet(db, circle, sent);
  const { tables, versions } = working;
  // A script is told that the vehicle has gone. What a phone saved before it knew follows the rest of its journal.
  const pastIdOf = (id) => versions.get(id)?.revoked && !sent[0].overRest && pastVehicleIdOf(id, reader.id);
  const redirected = toPastVehicles(sent, pastIdOf);
  if (redirected !== sent) return planChange(db, redirected, sender);

  const admitted = admitOps(sent, working, sender);
  const { ops, sharedDefaults } = withoutMembersDefaults(admitted, reader);
  const after = applyOps(tables, ops);
  const effects = effectsOf(tables, after, ops, reader.id);
  checkRights({ sent, ops: admitted, effects, after }, tables, reader.id);

  await loadReachedVersions(db, effects, working, reader);
  const doomed = effects.flatMap(({ deleted }) => deleted.flatMap((id) => versions.get(id) ?? []));
  const unseen = unseenAmong(doomed, author);
  const disputed = unseen.length ? partsThatDelete(unseen, ops, tables) : [];
  if (disputed.length) throw wouldDelete(disputed, unseen);

  for (const effect of effects) await checkLimit(db, effect, tables, sender);
  const writer = author ?? (sentBy && { device: sentBy, seen: Infinity });
  const numbered = versionsAfter({ ops, effects, after }, working, { circle, author: writer });
  const isByServer = sent.every((op) => op.byServer);
  return { effects, people: after.vehicleMember, sharedDefaults, isByServer, ...numbered };
}
