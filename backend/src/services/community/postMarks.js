// What one person mutes for themselves, and what moderators pin for everyone.
import { forbidden } from '../../errors.js';
import { spend } from '../rateLimit.js';
import { LIMITS } from './limits.js';
import { linked } from './linked.js';
import { getPost } from './postViews.js';
import { changeCommunity } from './succession.js';

export async function setMuted(ctx, user, postId, isMuted) {
  await getPost(ctx, user, postId);
  await spend(ctx, LIMITS.changes, user.id);
  const mute = { postId, userId: user.id };
  if (isMuted) await linked(ctx.db.mutedPost.createMany({ data: mute, skipDuplicates: true }));
  else await ctx.db.mutedPost.deleteMany({ where: mute });
}

/** A community has one pinned post, so pinning another takes its place. */
export async function setPinned(ctx, user, postId, isPinned) {
  const { communityId, canModerate } = await getPost(ctx, user, postId);
  if (!communityId || !canModerate) throw forbidden('Only a community’s moderators may pin its posts.');
  await spend(ctx, LIMITS.changes, user.id);
  await changeCommunity(ctx, communityId, async (db) => {
    await db.pinnedPost.deleteMany({ where: isPinned ? { communityId } : { postId } });
    if (isPinned) await linked(db.pinnedPost.create({ data: { communityId, postId } }));
  });
}
