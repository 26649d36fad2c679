// What an author does with a post's public link.
import { randomBytes } from 'node:crypto';
import { transaction } from '../../database.js';
import { conflict, forbidden } from '../../errors.js';
import { LIMITS } from '../community/limits.js';
import { lockPost } from '../community/postLock.js';
import { getPost } from '../community/postViews.js';
import { spend } from '../rateLimit.js';

const LINKS = { name: 'postLinks', uses: 100, seconds: 3600, message: 'That is a lot of links. Try again later.' };

// Hexadecimal, since chat apps read _ as italics and cut a - off the end of a link.
const newCode = () => randomBytes(16).toString('hex');

async function requireAuthor(ctx, user, postId) {
  const { authorId } = await getPost(ctx, user, postId);
  if (authorId !== user.id) throw forbidden('Only its author has a say over a post’s link.');
}

export async function findLink(ctx, user, postId) {
  await spend(ctx, LIMITS.refreshes, user.id);
  await requireAuthor(ctx, user, postId);
  return ctx.db.postLink.findUnique({ where: { postId } });
}

/** Gives the link that the post has, or else a new one. */
export async function makeLink(ctx, user, postId) {
  await requireAuthor(ctx, user, postId);
  await spend(ctx, LINKS, user.id);
  return transaction(ctx, async (db) => {
    const post = await lockPost(db, postId);
    if (post?.status !== 'visible') throw conflict('notVisible', 'A post that others cannot see can have no link.');
    const create = { postId, authorId: user.id, code: newCode(), createdAt: ctx.clock.now() };
    return db.postLink.upsert({ where: { postId }, create, update: {} });
  });
}

export async function withdrawLink(ctx, user, postId) {
  await spend(ctx, LIMITS.changes, user.id);
  await requireAuthor(ctx, user, postId);
  await ctx.db.postLink.deleteMany({ where: { postId } });
}
