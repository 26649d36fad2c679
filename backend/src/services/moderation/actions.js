import { isStaff, MODERATION_ACTIONS } from '@pahiya/core/community';
import { ApiError, conflict, forbidden, invalid, notFound } from '../../errors.js';
import { addActivity } from '../activity/addActivity.js';
import { lockPost } from '../community/postLock.js';
import { setSharedWith } from '../media/sharing.js';
import { logAction } from './actionLog.js';
import { closeReports, openPhotoReports } from './reports.js';
import { scopeOf } from './scope.js';

async function lockedContent(db, { targetType, targetId }) {
  const find = () => db[targetType].findUnique({ where: { id: targetId } });
  const post = await lockPost(db, (await find())?.postId ?? targetId);
  const content = await find();
  if (!content) throw notFound(`That ${targetType}`);
  return { ...content, communityId: post.communityId };
}

async function requireModerator(db, user, { communityId }) {
  if (!communityId) throw forbidden('Only staff moderate what is posted to a profile.');
  await scopeOf(db, user, communityId);
}

function refuseStaffWork(user, { statusBy, authorId }) {
  if (statusBy === 'staff') throw new ApiError(403, 'staffDecided', 'Only staff may change what staff decided.');
  if (authorId === user.id) throw new ApiError(403, 'ownContent', 'Someone else decides on what you wrote.');
}

/** With no `revision` to go by, an action that cannot have been meant for the present status is taken as stale. */
function refuseStale(user, { action, revision }, content) {
  const { status } = content;
  const fitsRemoved = action === 'restore' || (isStaff(user) && MODERATION_ACTIONS[action].status === 'removed');
  const fits = status === 'removed' ? fitsRemoved : action !== 'uphold';
  if (fits && (revision ?? content.revision) === content.revision) return;
  throw conflict('decided', `That changed while you were deciding, and is now ${status}. Nothing was done.`, {
    current: { status, revision: content.revision },
  });
}

const ACTIVITY_BY_STATUS = { visible: 'restore', hidden: 'hide', removed: 'remove' };

async function tellOfStatus(db, { id, postId, authorId, statusBy }, { status, statusReason }, createdAt) {
  const links = postId ? { postId, commentId: id } : { postId: id };
  const details = { reason: statusReason };
  await addActivity(db, { userId: authorId, kind: ACTIVITY_BY_STATUS[status], ...links, details, createdAt });
  // Those whom a held comment answers can see it only from now.
  if (postId && status === 'visible' && statusBy === 'words') {
    await db.activity.updateMany({ where: { commentId: id, actorId: authorId }, data: { createdAt, isSeen: false } });
  }
}

async function decideOnContent(db, user, decision, now) {
  const { targetType, targetId, action, reason } = decision;
  const content = await lockedContent(db, decision);
  if (!isStaff(user)) await requireModerator(db, user, content);
  refuseStale(user, decision, content);
  if (!isStaff(user)) refuseStaffWork(user, content);

  const { status, reports } = MODERATION_ACTIONS[action];
  const why = { statusBy: isStaff(user) ? 'staff' : 'moderator', statusReason: reason };
  const data = status === 'visible' ? { status, statusBy: null, statusReason: null } : { status, ...why };
  await db[targetType].updateMany({ where: { id: targetId }, data: { ...data, revision: { increment: 1 } } });
  // Shared photos also show on their owner's profile, which only staff have a say over.
  const goesToStaff = !isStaff(user) && action === 'remove' && (await openPhotoReports(db, content)).length > 0;
  if (!goesToStaff && reports !== 'open') await closeReports(db, decision, reports, now);
  if (status !== content.status && content.authorId !== user.id) await tellOfStatus(db, content, data, now);
  return content.communityId;
}

async function decideOnPerson(db, user, decision, now) {
  const { targetId, action } = decision;
  if (!isStaff(user)) throw forbidden('Only staff decide on reports about people.');
  if (action !== 'dismiss') throw invalid({ action: 'Dismiss the reports about a person, or suspend the account' });
  if (!(await db.user.count({ where: { id: targetId } }))) throw notFound('That person');
  await closeReports(db, decision, 'dismissed', now);
  return null;
}

/** Carries out `{ targetType, targetId, action, reason, revision? }`, settles the target's reports and logs it. */
export async function moderate(ctx, user, decision) {
  const { action, targetType, targetId } = decision;
  const takesPhotos = isStaff(user) && action === 'remove' && targetType === 'post';
  const post = takesPhotos ? await ctx.db.post.findUnique({ where: { id: targetId } }) : null;
  await setSharedWith(ctx, post?.authorId, { ids: post?.photoIds ?? [], isShared: false }, async (db) => {
    const decide = targetType === 'user' ? decideOnPerson : decideOnContent;
    const communityId = await decide(db, user, decision, ctx.clock.now());
    await logAction(db, { ...decision, actorId: user.id, communityId });
  });
}
