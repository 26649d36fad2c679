import { isStaff, MODERATION_ACTIONS } from '@pahiya/core/community';
import { transaction } from '../../database.js';
import { ApiError, conflict, forbidden, invalid, notFound } from '../../errors.js';
import { lockPost } from '../community/postLock.js';
import { applyChange } from '../records/applyChange.js';
import { logAction } from './actionLog.js';
import { scopeOf } from './scope.js';

const closeReports = (db, { targetType, targetId }, status) =>
  db.report.updateMany({ where: { targetType, targetId, status: 'open' }, data: { status } });

async function lockedContent(db, { targetType, targetId }) {
  const find = () => db[targetType].findUnique({ where: { id: targetId } });
  const postId = (await find())?.postId ?? targetId;
  await lockPost(db, postId);
  const content = await find();
  if (!content) throw notFound(`That ${targetType}`);
  const { communityId } = await db.post.findUnique({ where: { id: postId } });
  return { ...content, communityId };
}

async function decideOnContent(db, user, decision) {
  const { targetType, targetId, action, reason } = decision;
  const { communityId, ...content } = await lockedContent(db, decision);
  if (!isStaff(user)) {
    if (!communityId) throw forbidden('Only staff moderate what is posted to a profile.');
    await scopeOf(db, user, communityId);
    if (content.statusBy === 'staff')
      throw new ApiError(403, 'staffDecided', 'Only staff may change what staff decided.');
    if (content.authorId === user.id) throw new ApiError(403, 'ownContent', 'Someone else decides on what you wrote.');
  }
  if (action === 'dismiss' && content.status === 'removed') throw conflict('decided', 'That was already removed.');

  const { status } = MODERATION_ACTIONS[action];
  const why = { statusBy: isStaff(user) ? 'staff' : 'moderator', statusReason: reason };
  const data = status === 'visible' ? { status, statusBy: null, statusReason: null } : { status, ...why };
  await db[targetType].updateMany({ where: { id: targetId }, data });
  return communityId;
}

async function decideOnPerson(db, user, { targetId, action }) {
  if (!isStaff(user)) throw forbidden('Only staff decide on reports about people.');
  if (action !== 'dismiss') throw invalid({ action: 'Dismiss the reports about a person, or suspend the account' });
  if (!(await db.user.count({ where: { id: targetId } }))) throw notFound('That person');
  return null;
}

// Shared photos also show on their owner's profile, which only staff have a say over.
async function unsharePhotosOf(ctx, postId) {
  const { authorId, photoIds = [] } = (await ctx.db.post.findUnique({ where: { id: postId } })) ?? {};
  const ops = photoIds.map((id) => ({ type: 'photo', id, set: { isShared: false } }));
  if (ops.length) await applyChange(ctx, authorId, { ops });
}

/** Carries out `{ targetType, targetId, action, reason }`, settles the target's reports and logs it. */
export async function moderate(ctx, user, decision) {
  const { action, targetType, targetId } = decision;
  if (isStaff(user) && action === 'remove' && targetType === 'post') await unsharePhotosOf(ctx, targetId);
  await transaction(ctx, async (db) => {
    const decide = decision.targetType === 'user' ? decideOnPerson : decideOnContent;
    const communityId = await decide(db, user, decision);
    await closeReports(db, decision, MODERATION_ACTIONS[decision.action].reports);
    await logAction(db, { ...decision, actorId: user.id, communityId });
  });
}

export async function setSuspended(ctx, staff, userId, { suspended, reason }) {
  if (userId === staff.id) throw invalid({ id: 'You cannot suspend yourself' });
  const target = { targetType: 'user', targetId: userId };
  await transaction(ctx, async (db) => {
    const { count } = await db.user.updateMany({ where: { id: userId }, data: { suspended } });
    if (!count) throw notFound('That person');
    if (suspended) await closeReports(db, target, 'actioned');
    await logAction(db, { ...target, actorId: staff.id, action: suspended ? 'suspend' : 'unsuspend', reason });
  });
}
