import { isDeepStrictEqual } from 'node:util';
import { phraseKey } from '@pahiya/core/community';
import { HOUR_MS } from '@pahiya/core/dates';
import { conflict } from '../../errors.js';
import { holdIfListed } from '../moderation/wordList.js';
import { lockPost } from './postLock.js';

/** Whether a stored post or comment says exactly this. */
export const hasSameContent = (stored, content) =>
  Object.keys(content).every((name) => isDeepStrictEqual(stored[name], content[name]));

/** Someone who finds their old draft and types over it means a new post, and must not lose the first. */
function isRewritten(earlier, content) {
  const words = phraseKey(earlier.text).trim().split(' ');
  const corrected = phraseKey(content.text);
  return words.filter((word) => corrected.includes(word)).length < words.length / 2;
}

/** Changes a stored post or comment, under its post's lock. Its reports keep the text that they were about. */
export async function reviseContent(db, targetType, earlier, content, now) {
  const { id } = earlier;
  await db.report.updateMany({
    where: { targetType, targetId: id, reportedText: null },
    data: { reportedText: earlier.text },
  });
  await db[targetType].update({ where: { id }, data: { ...content, editedAt: now, revision: { increment: 1 } } });
  await holdIfListed(db, targetType, { ...earlier, text: content.text, createdAt: now });
}

async function correct(db, targetType, earlier, content, now) {
  const isUnderReview = earlier.status !== 'visible' || (await db.report.count({ where: { targetId: earlier.id } }));
  if (isUnderReview || now - earlier.createdAt > HOUR_MS || isRewritten(earlier, content)) {
    throw conflict('alreadySent', `That ${targetType} was already sent, and can no longer be corrected.`);
  }
  await reviseContent(db, targetType, earlier, content, now);
}

/**
 * Stores a post or comment, within a transaction. A sender who got no reply sends it again under the same id, perhaps
 * corrected. That replaces the first version, unless it is old or a moderator may need it.
 * @param {'post' | 'comment'} targetType
 * @param {{ id: string, authorId: string, createdAt: Date, postId?: string, parentId?: string }} identity
 */
export async function storeContent(db, targetType, identity, content) {
  await lockPost(db, identity.postId ?? identity.id);
  const { count } = await db[targetType].createMany({ data: { ...identity, ...content }, skipDuplicates: true });
  if (count) {
    await holdIfListed(db, targetType, { ...identity, text: content.text });
    return { isNew: true };
  }
  const earlier = await db[targetType].findUnique({ where: { id: identity.id } });
  if (earlier?.authorId !== identity.authorId || earlier.postId !== identity.postId) {
    throw conflict('exists', 'That id is already in use.');
  }
  if (!hasSameContent(earlier, content)) await correct(db, targetType, earlier, content, identity.createdAt);
  return { isNew: false };
}
