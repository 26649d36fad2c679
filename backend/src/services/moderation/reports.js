import { REPORTS_TO_HIDE } from '@pahiya/core/community';
import { invalid } from '../../errors.js';
import { getComment } from '../community/comments.js';
import { LIMITS } from '../community/limits.js';
import { linked } from '../community/linked.js';
import { getPost } from '../community/postViews.js';
import { spend } from '../rateLimit.js';

// Content must be in the reporter's view. A person need not be: blocking someone is no shield against their report.
const LINKS_OF = {
  post: async (ctx, user, id) => ({ postId: id, subjectId: (await getPost(ctx, user, id)).authorId }),
  async comment(ctx, user, id) {
    const { postId, authorId } = await getComment(ctx, user, id);
    return { postId, commentId: id, subjectId: authorId };
  },
  user: (ctx, user, id) => ({ subjectId: id }),
};

/** Reports and decisions about one post and its comments take turns. */
export const lockPost = (db, id) => db.$executeRaw`SELECT FROM "Post" WHERE "id" = ${id}::uuid FOR NO KEY UPDATE`;

async function hideIfMuchReported(db, postId) {
  const [{ count, reason }] = await db.$queryRaw`
    SELECT count(*)::int, mode() WITHIN GROUP (ORDER BY "reason") AS "reason" FROM "Report"
    WHERE "targetId" = ${postId}::uuid AND "targetType" = 'post' AND "status" = 'open'`;
  if (count < REPORTS_TO_HIDE) return;
  await db.post.updateMany({
    where: { id: postId, status: 'visible' },
    data: { status: 'hidden', statusBy: 'reports', statusReason: reason },
  });
}

async function openReport(ctx, user, { targetType, targetId, reason }) {
  const links = await LINKS_OF[targetType](ctx, user, targetId);
  if (links.subjectId === user.id) throw invalid({ targetId: 'You cannot report yourself' });
  await spend(ctx, LIMITS.reports, user.id);
  const data = { targetType, targetId, reason, reporterId: user.id, ...links, createdAt: ctx.clock.now() };
  async function store(db) {
    if (targetType === 'post') await lockPost(db, targetId);
    await db.report.createMany({ data, skipDuplicates: true });
    if (targetType === 'post') await hideIfMuchReported(db, targetId);
  }
  await linked(ctx.db.$transaction(store));
}

/** A person reports a thing once. A repeat gives their first report, whatever became of it, and opens nothing. */
export async function createReport(ctx, user, report) {
  const own = () =>
    ctx.db.report.findFirst({
      where: { targetType: report.targetType, targetId: report.targetId, reporterId: user.id },
      omit: { subjectId: true, postId: true, commentId: true },
    });
  if (!(await own())) await openReport(ctx, user, report);
  return own();
}
