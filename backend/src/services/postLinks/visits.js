// What a link's holder gets. Nothing is stored or cached: each request asks afresh what a stranger may see.
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { notFound } from '../../errors.js';
import { createKeyedQueue } from '../../keyedQueue.js';
import { routeSvg } from '../../pages/routeSvg.js';
import { selectPosts } from '../community/postViews.js';
import { isPostReadableBy, isUnsuspendedFor, sql } from '../community/sql.js';
import { viewPhoto } from '../media/viewPhotos.js';
import { createReport } from '../moderation/reports.js';

/** A viewer who owns nothing, moderates nothing and has no blocks. */
const STRANGER = { id: '00000000-0000-0000-0000-000000000000', role: 'user', suspended: false };

export const PREVIEW_SIZE = { width: 1200, height: 630 };

// Visitors' previews take turns, so that they leave the cores to owners.
const previewQueue = createKeyedQueue({ atOnce: 1, maxWaiting: 100 });

export async function getLinkedPost(ctx, code) {
  const [post] = await selectPosts(
    ctx,
    STRANGER,
    sql`FROM "Post" p WHERE p."id" = (SELECT "postId" FROM "PostLink" WHERE "code" = ${code})
      AND ${isPostReadableBy(STRANGER)} AND ${isUnsuspendedFor(STRANGER, 'p."authorId"')}`,
  );
  if (!post) throw notFound('That post');
  return post;
}

/** The post with its `photos`, whose sizes let the page keep their places while they load. */
export async function getLinkedPostWithPhotos(ctx, code) {
  const post = await getLinkedPost(ctx, code);
  const select = { id: true, width: true, height: true };
  const photos = await ctx.db.photo.findMany({ where: { id: { in: post.photoIds } }, select });
  return { ...post, photos: post.photoIds.flatMap((id) => photos.filter((photo) => photo.id === id)) };
}

export async function openLinkedPhoto(ctx, code, photoId, size) {
  const { photoIds } = await getLinkedPost(ctx, code);
  if (!photoIds.includes(photoId)) throw notFound('That photo');
  return viewPhoto(ctx, STRANGER, photoId, size);
}

/** The JPEG that chat apps show: the first photo, or else the route. */
export const drawPreview = (ctx, code) =>
  previewQueue('all', async () => {
    const { photoIds, story } = await getLinkedPost(ctx, code);
    if (!photoIds.length && !story?.route) throw notFound('That picture');
    const source = photoIds.length
      ? await buffer(await viewPhoto(ctx, STRANGER, photoIds[0], 'display'))
      : Buffer.from(routeSvg(story, PREVIEW_SIZE));
    return sharp(source).resize(PREVIEW_SIZE).jpeg({ quality: 70 }).toBuffer();
  });

/** Whoever can open the link can report the post, even someone whom its author has blocked. */
export async function reportLinkedPost(ctx, user, code, reason) {
  const { id } = await getLinkedPost(ctx, code);
  const { isRepeat } = await createReport(ctx, user, { targetType: 'post', targetId: id, reason }, STRANGER);
  return { isRepeat };
}
