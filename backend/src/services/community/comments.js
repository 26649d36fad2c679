import { randomUUID } from 'node:crypto';
import { id as idSchema, moment } from '@pahiya/core/fields';
import { runSql, transaction } from '../../database.js';
import { forbidden, notFound } from '../../errors.js';
import { requireUnbanned } from '../moderation/bans.js';
import { keyPaging } from '../paging.js';
import { spend } from '../rateLimit.js';
import { LIMITS } from './limits.js';
import { linked } from './linked.js';
import { lockPost } from './postLock.js';
import { getPost } from './postViews.js';
import { columnsOf, isCommentReadableBy, pageBy, personOf, sql } from './sql.js';
import { storeContent } from './storeContent.js';

export const commentPaging = keyPaging({ createdAt: moment, id: idSchema }, 'asc');

const selectComments = (ctx, viewer, rest) =>
  runSql(
    ctx.db,
    sql`SELECT ${columnsOf('Comment', 'c')}, ${personOf(viewer, 'c."authorId"')} AS "author"
    FROM "Comment" c JOIN "Post" p ON p."id" = c."postId" WHERE ${isCommentReadableBy(viewer)} ${rest}`,
  );

/** A comment that the viewer may read, on a post that they may read. */
export async function getComment(ctx, viewer, id) {
  const [comment] = await selectComments(ctx, viewer, sql`AND c."id" = ${id}`);
  if (!comment) throw notFound('That comment');
  await getPost(ctx, viewer, comment.postId);
  return comment;
}

export async function listComments(ctx, viewer, postId, query) {
  await getPost(ctx, viewer, postId);
  const page = pageBy({ createdAt: 'c."createdAt"', id: 'c."id"' }, query, 'ASC');
  return commentPaging.page(await selectComments(ctx, viewer, sql`AND c."postId" = ${postId} ${page}`), query);
}

/** Sending the same `id` again never makes a second comment: see `storeContent`. */
export async function createComment(ctx, user, postId, { id = randomUUID(), text }) {
  const { communityId } = await getPost(ctx, user, postId);
  await requireUnbanned(ctx.db, user, communityId);
  await spend(ctx, LIMITS.comments, user.id);
  const identity = { id, postId, authorId: user.id, createdAt: ctx.clock.now() };
  await linked(transaction(ctx, (db) => storeContent(db, 'comment', identity, { text }), { queue: postId }));
  return getComment(ctx, user, id);
}

export async function deleteComment(ctx, user, postId, id) {
  const { count } = await transaction(ctx, async (db) => {
    const isOnOwnPost = (await lockPost(db, postId))?.authorId === user.id;
    return db.comment.deleteMany({ where: { id, postId, ...(!isOnOwnPost && { authorId: user.id }) } });
  });
  if (count) return;
  const comment = await getComment(ctx, user, id);
  if (comment.postId !== postId) throw notFound('That comment');
  throw forbidden('Only its author, or the post’s, may delete a comment.');
}
