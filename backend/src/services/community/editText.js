import { hasContent } from '@pahiya/core/community';
import { transaction } from '../../database.js';
import { conflict, forbidden, invalid, notFound } from '../../errors.js';
import { requireUnbanned } from '../moderation/bans.js';
import { spend } from '../rateLimit.js';
import { getComment } from './comments.js';
import { LIMITS } from './limits.js';
import { lockPost } from './postLock.js';
import { getPost } from './postViews.js';
import { reviseContent } from './storeContent.js';

async function editText(ctx, user, post, targetType, { id, authorId }, text) {
  if (authorId !== user.id) throw forbidden(`Only its author may edit a ${targetType}.`);
  await requireUnbanned(ctx.db, user, post.communityId);
  await spend(ctx, LIMITS.changes, user.id);
  async function edit(db) {
    await lockPost(db, post.id);
    const stored = await db[targetType].findUnique({ where: { id } });
    if (!stored) throw notFound(`That ${targetType}`);
    if (stored.text === text) return;
    if (stored.status !== 'visible')
      throw conflict('moderated', `A ${targetType} that is ${stored.status} cannot be edited.`);
    if (!hasContent({ ...stored, text })) throw invalid({ text: 'Write something' });
    await reviseContent(db, targetType, stored, { text }, ctx.clock.now());
  }
  await transaction(ctx, edit, { queue: post.id });
}

export async function editPost(ctx, user, id, { text }) {
  const post = await getPost(ctx, user, id);
  await editText(ctx, user, post, 'post', post, text ?? '');
  return getPost(ctx, user, id);
}

export async function editComment(ctx, user, postId, id, { text }) {
  const comment = await getComment(ctx, user, id, postId);
  await editText(ctx, user, await getPost(ctx, user, postId), 'comment', comment, text);
  return getComment(ctx, user, id);
}
