import { PHOTO_REPORT_REASONS, REPORTS_TO_HIDE } from '@pahiya/core/community';
import { runSql, transaction } from '../../database.js';
import { invalid } from '../../errors.js';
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

async function hideIfMuchReported(db, postId) {
  const [{ count, reason }] = await runSql(
    db,
    sql`
    SELECT count(*)::int, mode() WITHIN GROUP (ORDER BY "reason") AS "reason" FROM "Report"
    WHERE "targetId" = ${postId}::uuid AND "targetType" = 'post' AND "status" = 'open'`,
  );
  if (count < REPORTS_TO_HIDE) return;
  await db.post.updateMany({
    where: { id: postId, status: 'visible' },
    data: { status: 'hidden', statusBy: 'reports', statusReason: reason },
  });
}

const reportBy = (db, user, { targetType, targetId }) =>
  db.report.findFirst({
    where: { targetType, targetId, reporterId: user.id },
    omit: { subjectId: true, postId: true, commentId: true },
  });

async function openReport(ctx, user, { targetType, targetId, reason }) {
  const links = await LINKS_OF[targetType](ctx, user, targetId);
  if (links.subjectId === user.id) throw invalid({ targetId: 'You cannot report yourself' });
  await spend(ctx, LIMITS.reports, user.id);
  const data = { targetType, targetId, reason, reporterId: user.id, ...links, createdAt: ctx.clock.now() };
  async function store(db) {
    if (targetType === 'post') await lockPost(db, targetId);
    await db.report.createMany({ data, skipDuplicates: true });
    if (targetType === 'post') await hideIfMuchReported(db, targetId);
    return reportBy(db, user, data);
  }
  return linked(transaction(ctx, store));
}

/** A person reports a thing once. A repeat gives their first report, whatever became of it, and opens nothing. */
export async function createReport(ctx, user, report) {
  const earlier = await reportBy(ctx.db, user, report);
  return { ...(earlier ?? (await openReport(ctx, user, report))), isRepeat: Boolean(earlier) };
}

export const closeReports = (db, { targetType, targetId }, status) =>
  db.report.updateMany({ where: { targetType, targetId, status: 'open' }, data: { status } });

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
  const data = reports.map(({ id, postId, ...report }) => ({ ...report, targetType: 'user', targetId: post.authorId }));
  await db.report.createMany({ data, skipDuplicates: true });
}
