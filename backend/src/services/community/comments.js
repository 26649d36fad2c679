import { randomUUID } from 'node:crypto';
import { id as idSchema, moment } from '@pahiya/core/fields';
import { z } from 'zod';
import { runSql, transaction } from '../../database.js';
import { conflict, forbidden, notFound } from '../../errors.js';
import { addActivity } from '../activity/addActivity.js';
import { requireUnbanned } from '../moderation/bans.js';
import { keyPaging } from '../paging.js';
import { spend } from '../rateLimit.js';
import { LIMITS } from './limits.js';
import { linked } from './linked.js';
import { lockPost } from './postLock.js';
import { getPost } from './postViews.js';
import { columnsOf, isCommentReadableBy, pageBy, personOf, raw, sql } from './sql.js';
import { storeContent } from './storeContent.js';

// A thread is a comment with its replies.
const THREAD_ORDER = {
  threadAt: 'coalesce(parent."createdAt", c."createdAt")',
  threadId: 'coalesce(c."parentId", c."id")',
  isReply: '(c."parentId" IS NOT NULL)',
};
const THREAD_COLUMNS = raw(
  Object.entries(THREAD_ORDER)
    .map(([name, value]) => `${value} AS "${name}"`)
    .join(),
);

export const commentPaging = keyPaging(
  { threadAt: moment, threadId: idSchema, isReply: z.boolean(), createdAt: moment, id: idSchema },
  'asc',
);

const selectWithOrder = (ctx, viewer, rest) =>
  runSql(
    ctx.db,
    sql`SELECT ${columnsOf('Comment', 'c')}, ${THREAD_COLUMNS}, ${personOf(viewer, 'c."authorId"')} AS "author"
    FROM "Comment" c JOIN "Post" p ON p."id" = c."postId" LEFT JOIN "Comment" parent ON parent."id" = c."parentId"
    WHERE ${isCommentReadableBy(viewer)} ${rest}`,
  );

const withoutOrder = ({ threadAt, threadId, isReply, ...comment }) => comment;

/** Comments that the viewer may read, if they may read the post. `rest` goes on from the WHERE, and calls each `c`. */
export const selectComments = async (ctx, viewer, rest) => (await selectWithOrder(ctx, viewer, rest)).map(withoutOrder);

/** A comment that the viewer may read, on a post that they may read: with `postId`, on that one. */
export async function getComment(ctx, viewer, id, postId) {
  const [comment] = await selectComments(ctx, viewer, sql`AND c."id" = ${id}`);
  if (!comment || (postId && comment.postId !== postId)) throw notFound('That comment');
  await getPost(ctx, viewer, comment.postId);
  return comment;
}

export async function listComments(ctx, viewer, postId, query) {
  await getPost(ctx, viewer, postId);
  const page = pageBy({ ...THREAD_ORDER, createdAt: 'c."createdAt"', id: 'c."id"' }, query, 'ASC');
  const rows = await selectWithOrder(ctx, viewer, sql`AND c."postId" = ${postId} ${page}`);
  const { items, nextCursor } = commentPaging.page(rows, query);
  return { items: items.map(withoutOrder), nextCursor };
}

async function answeredComment(ctx, user, postId, id) {
  const [comment] = await selectComments(ctx, user, sql`AND c."id" = ${id}`);
  if (comment?.postId === postId) return comment;
  throw conflict('parentGone', 'The comment that this replies to is no longer there.');
}

/** Tells whoever is answered and whoever began the thread of a reply, and otherwise the post's author of a comment. */
async function tellOfComment(db, post, answered, { id, authorId, parentId, createdAt }) {
  const parent = parentId && (await db.comment.findUnique({ where: { id: parentId } }));
  const kinds = new Map([[post.authorId, 'comment']]);
  for (const comment of [parent, answered].filter(Boolean)) kinds.set(comment.authorId, 'reply');
  for (const [userId, kind] of kinds) {
    await addActivity(db, { userId, kind, actorId: authorId, groupId: id, postId: post.id, commentId: id, createdAt });
  }
}

/**
 * Sending the same `id` again never makes a second comment: see `storeContent`. A reply to a reply joins that one's
 * thread, so there is only one level.
 */
export async function createComment(ctx, user, postId, { id = randomUUID(), text, parentId: answeredId }) {
  const post = await getPost(ctx, user, postId);
  await requireUnbanned(ctx.db, user, post.communityId);
  const answered = answeredId ? await answeredComment(ctx, user, postId, answeredId) : null;
  await spend(ctx, LIMITS.comments, user.id);
  const parentId = answered && (answered.parentId ?? answered.id);
  const identity = { id, postId, parentId, authorId: user.id, createdAt: ctx.clock.now() };
  async function store(db) {
    const { isNew } = await storeContent(db, 'comment', identity, { text });
    if (isNew) await tellOfComment(db, post, answered, identity);
  }
  await linked(transaction(ctx, store, { queue: postId }));
  return getComment(ctx, user, id);
}

export async function deleteComment(ctx, user, postId, id) {
  const { count } = await transaction(ctx, async (db) => {
    const isOnOwnPost = (await lockPost(db, postId))?.authorId === user.id;
    return db.comment.deleteMany({ where: { id, postId, ...(!isOnOwnPost && { authorId: user.id }) } });
  });
  if (count) return;
  await getComment(ctx, user, id, postId);
  throw forbidden('Only its author, or the post’s, may delete a comment.');
}
