import { PHOTO_REPORT_REASONS, REPORTS_TO_HIDE } from '@pahiya/core/community';
import { runSql, transaction } from '../../database.js';
import { invalid } from '../../errors.js';
import { addActivity } from '../activity/addActivity.js';
import { getComment } from '../community/comments.js';
import { LIMITS } from '../community/limits.js';
import { linked } from '../community/linked.js';
import { lockPost } from '../community/postLock.js';
import { getPost } from '../community/postViews.js';
import { spend } from '../rateLimit.js';
import { sql } from '../sql.js';

// Content must be in the reporter's view. A person need not be: blocking someone is no shield against their report.
const LINKS_OF = {
  post: async (ctx, user, id) => ({ postId: id, subjectId: (await getPost(ctx, user, id)).authorId }),
  async comment(ctx, user, id) {
    const { postId, authorId } = await getComment(ctx, user, id);
    return { postId, commentId: id, subjectId: authorId };
  },
  user: (ctx, user, id) => ({ subjectId: id }),
};

async function hideIfMuchReported(db, { postId, subjectId, createdAt }) {
  const [{ count, reason }] = await runSql(
    db,
    sql`
    SELECT count(*)::int, mode() WITHIN GROUP (ORDER BY "reason") AS "reason" FROM "Report"
    WHERE "targetId" = ${postId}::uuid AND "targetType" = 'post' AND "status" = 'open'`,
  );
  if (count < REPORTS_TO_HIDE) return;
  const hidden = await db.post.updateMany({
    where: { id: postId, status: 'visible' },
    data: { status: 'hidden', statusBy: 'reports', statusReason: reason },
  });
  if (hidden.count) await addActivity(db, { userId: subjectId, kind: 'hide', postId, createdAt });
}

// A dismissal was of the text as it stood, so it must not shield what an edit has put in its place.
const OUTDATED = { status: 'dismissed', reportedText: { not: null } };

const reportBy = (db, user, { targetType, targetId }) =>
  db.report.findFirst({
    where: { targetType, targetId, reporterId: user.id, NOT: OUTDATED },
    omit: { subjectId: true, postId: true, commentId: true, reportedText: true },
  });

async function openReport(ctx, user, { targetType, targetId, reason }, viewer) {
  const links = await LINKS_OF[targetType](ctx, viewer, targetId);
  if (links.subjectId === user.id) throw invalid({ targetId: 'You cannot report yourself' });
  await spend(ctx, LIMITS.reports, user.id);
  const data = { targetType, targetId, reason, reporterId: user.id, ...links, createdAt: ctx.clock.now() };
  async function store(db) {
    if (links.postId) await lockPost(db, links.postId);
    await db.report.deleteMany({ where: { targetType, targetId, reporterId: user.id, ...OUTDATED } });
    await db.report.createMany({ data, skipDuplicates: true });
    if (targetType === 'post') await hideIfMuchReported(db, data);
    return reportBy(db, user, data);
  }
  return linked(transaction(ctx, store));
}

/**
 * A person reports a text once. A repeat gives their first report, whatever became of it, and opens nothing.
 * `viewer` is whose view the content must be in, for someone who met it otherwise than as themselves.
 */
export async function createReport(ctx, user, report, viewer = user) {
  const earlier = await reportBy(ctx.db, user, report);
  return { ...(earlier ?? (await openReport(ctx, user, report, viewer))), isRepeat: Boolean(earlier) };
}

const OUTCOMES = { actioned: 'reportActioned', dismissed: 'reportDismissed' };

/** Closes a target's open reports as 'actioned' or 'dismissed', and tells those who made them. */
export async function closeReports(db, { targetType, targetId }, status, createdAt) {
  const closed = await db.report.updateManyAndReturn({
    where: { targetType, targetId, status: 'open' },
    data: { status },
  });
  for (const { reporterId } of closed.filter((report) => report.reporterId)) {
    await addActivity(db, { userId: reporterId, kind: OUTCOMES[status], details: { targetType }, createdAt });
  }
}

/** The open reports of a post that may be about its photos. A comment has none. */
export const openPhotoReports = async (db, { id, photoIds }) =>
  photoIds?.length
    ? db.report.findMany({
        where: { targetType: 'post', targetId: id, status: 'open', reason: { in: PHOTO_REPORT_REASONS } },
      })
    : [];

/** Before its author deletes a post: reports of photos that will stay on the profile become reports of the profile. */
export async function reportRemainingPhotos(db, post) {
  const reports = await openPhotoReports(db, post);
  if (!reports.length) return;
  const shared = await db.photo.count({ where: { id: { in: post.photoIds }, isShared: true } });
  if (shared === (await db.attachedPhoto.count({ where: { photoId: { in: post.photoIds } } }))) return;
  const data = reports.map(({ id, postId, reportedText, ...report }) => ({
    ...report,
    targetType: 'user',
    targetId: post.authorId,
  }));
  await db.report.createMany({ data, skipDuplicates: true });
}
