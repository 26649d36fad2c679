import { findMake, findModel } from '@pahiya/core/catalogue';
import { isStaff } from '@pahiya/core/community';
import { searchKey } from '@pahiya/core/input';
import { isUniqueViolation, transaction } from '../../database.js';
import { conflict, forbidden, invalid } from '../../errors.js';
import { logAction } from '../moderation/actionLog.js';
import { spend } from '../rateLimit.js';
import { refuseStaleEdit } from '../staleEdit.js';
import { getCommunity, vehicleKey } from './communityViews.js';
import { LIMITS } from './limits.js';
import { changeCommunity } from './succession.js';

export function communityRow({ name, vehicleType, description, rules, ...typed }) {
  if (typed.model && !typed.make) throw invalid({ make: 'A model needs its make' });
  const make = typed.make ? (findMake(typed.make) ?? typed.make) : null;
  const listed = typed.model && findModel(make, typed.model);
  const model = listed?.model ?? (typed.model || null);
  return {
    name,
    make,
    model,
    vehicleType: vehicleType ?? listed?.type ?? null,
    description: description ?? '',
    rules: rules ?? '',
    modelKey: vehicleKey({ make, model }),
    searchKey: [name, make, model, description].filter(Boolean).map(searchKey).join(' '),
  };
}

function refuseTakenName(error) {
  if (!isUniqueViolation(error)) throw error;
  const message = 'Another community has that name.';
  throw conflict('nameTaken', message, { fields: { name: message } });
}

/** Stores a `communityRow` with its first owner, within a transaction, and gives its id. */
export async function foundCommunity(db, owner, row, createdAt) {
  const { id } = await db.community.create({ data: { ...row, creatorId: owner.id, createdAt } }).catch(refuseTakenName);
  await db.membership.create({ data: { communityId: id, userId: owner.id, role: 'owner', joinedAt: createdAt } });
  return id;
}

export async function createCommunity(ctx, user, fields) {
  const row = communityRow(fields);
  await spend(ctx, LIMITS.communities, user.id);
  return getCommunity(ctx, user, await transaction(ctx, (db) => foundCommunity(db, user, row, ctx.clock.now())));
}

export async function updateCommunity(ctx, user, id, { seen, ...fields }) {
  const community = await getCommunity(ctx, user, id);
  const isOwner = community.myRole === 'owner';
  if (!isOwner && !isStaff(user)) throw forbidden('Only its owner may change a community.');
  async function edit(db, stored) {
    refuseStaleEdit(stored, fields, seen);
    const data = communityRow({ ...stored, ...fields });
    const changed = Object.keys(fields).filter((name) => data[name] !== stored[name]);
    await db.community.updateMany({ where: { id }, data });
    if (isOwner || !changed.length) return;
    const reason = `Changed ${changed.join(', ')} of ${community.name}`;
    await logAction(db, { actorId: user.id, action: 'editCommunity', targetType: 'community', targetId: id, reason });
  }
  await changeCommunity(ctx, id, edit).catch(refuseTakenName);
  return getCommunity(ctx, user, id);
}
