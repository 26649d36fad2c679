import { randomUUID } from 'node:crypto';
import { transaction } from '../../database.js';
import { conflict, forbidden, invalid, notFound } from '../../errors.js';
import { spend } from '../rateLimit.js';
import { ownRecord } from '../records/read.js';
import { getCommunity } from './communityViews.js';
import { LIMITS } from './limits.js';
import { linked } from './linked.js';
import { lockPost } from './postLock.js';
import { getPost } from './postViews.js';
import { publishStory } from './stories.js';

async function checkLinks(ctx, user, { communityId, vehicleId, photoIds }) {
  if (communityId && !(await getCommunity(ctx, user, communityId)).myRole) {
    throw forbidden('Join the community first.');
  }
  if (vehicleId) await ownRecord(ctx.db, user.id, 'vehicle', vehicleId);
  const photos = await ctx.db.photo.findMany({ where: { id: { in: photoIds }, ownerId: user.id } });
  if (photos.length < photoIds.length) throw notFound('That photo');
  if (photos.some(({ isShared }) => !isShared)) throw invalid({ photoIds: 'Share the photo first' });
}

async function insertPost(ctx, user, post) {
  await checkLinks(ctx, user, post);
  await spend(ctx, LIMITS.posts, user.id);
  if (post.tripId) await publishStory(ctx, user, post.tripId);
  const data = { ...post, authorId: user.id, createdAt: ctx.clock.now() };
  await linked(ctx.db.post.createMany({ data, skipDuplicates: true }));
}

/** Sending the same `id` again gives the post that it made the first time. */
export async function createPost(ctx, user, { id = randomUUID(), text, photoIds, ...links }) {
  const earlier = await ctx.db.post.findUnique({ where: { id } });
  if (earlier && earlier.authorId !== user.id) throw conflict('exists', 'That id is already in use.');
  if (!earlier) await insertPost(ctx, user, { id, text: text ?? '', photoIds: [...new Set(photoIds)], ...links });
  return getPost(ctx, user, id);
}

export async function deletePost(ctx, user, id) {
  const { authorId } = await getPost(ctx, user, id);
  if (authorId !== user.id) throw forbidden('Only its author may delete a post.');
  await ctx.db.post.deleteMany({ where: { id } });
}

export async function setLiked(ctx, user, postId, isLiked) {
  await getPost(ctx, user, postId);
  const like = { postId, userId: user.id };
  if (isLiked) await linked(ctx.db.like.createMany({ data: like, skipDuplicates: true }));
  else {
    await transaction(ctx, async (db) => {
      await lockPost(db, postId);
      await db.like.deleteMany({ where: like });
    });
  }
  const { likeCount } = await getPost(ctx, user, postId);
  return { isLiked, likeCount };
}
