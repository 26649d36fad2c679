import { closeReports } from '../moderation/reports.js';

// The list holds neither who decided nor why.
const REAPPLIED = { statusBy: 'staff', statusReason: 'An earlier decision, kept when a backup was restored' };
const VISIBLE = { status: 'visible', statusBy: null, statusReason: null };

/** What is hidden waits for a decision, and the reports that asked for one may have been lost. */
async function queueForReview(db, target, { id, postId, authorId }, createdAt) {
  if (await db.report.count({ where: { ...target, status: 'open' } })) return;
  const links = target.targetType === 'post' ? { postId: id } : { postId, commentId: id };
  await db.report.create({ data: { ...target, ...links, subjectId: authorId, reason: 'other', createdAt } });
}

/**
 * Gives a post or comment the status that moderation gave it after the backup, or takes it off.
 * @param {'post' | 'comment'} targetType
 * @param {'hidden' | 'removed'} status
 */
export const reapplyStatus =
  (targetType, status) =>
  async (db, { ids: [authorId, id], isInForce, at }) => {
    const [content] = await db[targetType].updateManyAndReturn({
      where: { id, authorId, status: isInForce ? { not: status } : status },
      data: { ...(isInForce ? { status, ...REAPPLIED } : VISIBLE), revision: { increment: 1 } },
    });
    if (!content) return;
    const target = { targetType, targetId: id };
    if (content.status === 'hidden') await queueForReview(db, target, content, at);
    else await closeReports(db, target, isInForce ? 'actioned' : 'dismissed');
  };
