import { randomUUID } from 'node:crypto';
import { transaction } from '../../database.js';
import { forbidden } from '../../errors.js';
import { addActivity } from '../activity/addActivity.js';
import { attachPhotos, unshareDetachedPhotos } from '../media/sharing.js';
import { requireUnbanned } from '../moderation/bans.js';
import { reportRemainingPhotos } from '../moderation/reports.js';
import { spend } from '../rateLimit.js';
import { ownRecord } from '../records/read.js';
import { getCommunity } from './communityViews.js';
import { LIMITS } from './limits.js';
import { linked } from './linked.js';
import { lockPost } from './postLock.js';
import { getPost } from './postViews.js';
import { hasSameContent, storeContent } from './storeContent.js';
import { publishStory } from './stories.js';

async function checkLinks(ctx, user, { communityId, vehicleId }) {
  if (communityId && !(await getCommunity(ctx, user, communityId)).myRole) {
    await requireUnbanned(ctx.db, user, communityId);
    throw forbidden('Join the community first.');
  }
  if (vehicleId) await ownRecord(ctx.db, user.id, 'vehicle', vehicleId);
}

/** Those of some places that the author saved on this trip or tour. A draft may still name one of another. */
async function tickedPlacesOf({ db }, user, { tripId, tourId, tickedPlaceIds: ids = [] }) {
  if (!(tripId || tourId) || !ids.length) return [];
  const trips = await db.trip.findMany({ where: tourId ? { tourId } : { id: tripId }, select: { id: true } });
  const where = { id: { in: ids }, tripId: { in: trips.map(({ id }) => id) }, ownerId: user.id, lat: { not: null } };
  return (await db.savedPlace.findMany({ where, orderBy: { id: 'asc' } })).map(({ id }) => id);
}

/** Sending the same `id` again never makes a second post: see `storeContent`. */
export async function createPost(ctx, user, { id = randomUUID(), sharePhotoIds = [], ...given }) {
  const content = {
    kind: given.kind,
    text: given.text ?? '',
    photoIds: [...new Set(given.photoIds)],
    communityId: given.communityId ?? null,
    vehicleId: given.vehicleId ?? null,
    tripId: given.tripId ?? null,
    tourId: given.tourId ?? null,
    tickedPlaceIds: await tickedPlacesOf(ctx, user, given),
  };
  const earlier = await ctx.db.post.findFirst({ where: { id, authorId: user.id } });
  if (earlier && hasSameContent(earlier, content)) return getPost(ctx, user, id);

  await checkLinks(ctx, user, content);
  await spend(ctx, LIMITS.posts, user.id);
  if (content.tripId || content.tourId) await publishStory(ctx, user, content);
  const photos = { ids: content.photoIds, agreedIds: sharePhotoIds, field: 'photoIds' };
  const identity = { id, authorId: user.id, createdAt: ctx.clock.now() };
  await linked(attachPhotos(ctx, user.id, photos, (db) => storeContent(db, 'post', identity, content)));
  if (earlier) await unshareDetachedPhotos(ctx, user.id);
  return getPost(ctx, user, id);
}

export async function deletePost(ctx, user, id) {
  const { authorId } = await getPost(ctx, user, id);
  if (authorId !== user.id) throw forbidden('Only its author may delete a post.');
  await transaction(ctx, async (db) => {
    const post = await lockPost(db, id);
    if (post) await reportRemainingPhotos(db, post);
    await db.post.deleteMany({ where: { id } });
  });
  await unshareDetachedPhotos(ctx, user.id);
}

export async function setLiked(ctx, user, postId, isLiked) {
  const { authorId, communityId } = await getPost(ctx, user, postId);
  if (isLiked) await requireUnbanned(ctx.db, user, communityId);
  const like = { postId, userId: user.id };
  async function store(db) {
    await lockPost(db, postId);
    if (!isLiked) await db.like.deleteMany({ where: like });
    else if ((await db.like.createMany({ data: like, skipDuplicates: true })).count) {
      const createdAt = ctx.clock.now();
      await addActivity(db, { userId: authorId, kind: 'like', actorId: user.id, groupId: postId, postId, createdAt });
    }
  }
  await linked(transaction(ctx, store, { queue: postId }));
  const { likeCount } = await getPost(ctx, user, postId);
  return { isLiked, likeCount };
}
