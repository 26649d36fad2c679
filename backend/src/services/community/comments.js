import { randomUUID } from 'node:crypto';
import { id as idSchema, moment } from '@pahiya/core/fields';
import { runSql, transaction } from '../../database.js';
import { conflict, forbidden, notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { spend } from '../rateLimit.js';
import { LIMITS } from './limits.js';
import { linked } from './linked.js';
import { lockPost } from './postLock.js';
import { getPost } from './postViews.js';
import { columnsOf, isReadableBy, pageBy, personOf, sql } from './sql.js';

export const commentPaging = keyPaging({ createdAt: moment, id: idSchema }, 'asc');

const selectComments = (ctx, viewer, rest) =>
  runSql(
    ctx.db,
    sql`SELECT ${columnsOf('Comment', 'c')}, ${personOf(viewer, 'c."authorId"')} AS "author" FROM "Comment" c WHERE ${isReadableBy(viewer, 'c')} ${rest}`,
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

/** Sending the same `id` again gives the comment that it made the first time. */
export async function createComment(ctx, user, postId, { id = randomUUID(), text }) {
  await getPost(ctx, user, postId);
  await spend(ctx, LIMITS.comments, user.id);
  const data = { id, postId, text, authorId: user.id, createdAt: ctx.clock.now() };
  await linked(ctx.db.comment.createMany({ data, skipDuplicates: true }));
  const comment = await getComment(ctx, user, id);
  if (comment.authorId !== user.id || comment.postId !== postId) throw conflict('exists', 'That id is already in use.');
  return comment;
}

export async function deleteComment(ctx, user, postId, id) {
  const where = { id, postId, authorId: user.id };
  const { count } = await transaction(ctx, async (db) => {
    await lockPost(db, postId);
    return db.comment.deleteMany({ where });
  });
  if (count) return;
  const comment = await getComment(ctx, user, id);
  throw comment.postId === postId ? forbidden('Only its author may delete a comment.') : notFound('That comment');
}
