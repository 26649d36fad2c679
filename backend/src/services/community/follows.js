import { runSql, transaction } from '../../database.js';
import { invalid } from '../../errors.js';
import { addActivity } from '../activity/addActivity.js';
import { newestPaging } from '../newestPaging.js';
import { spend } from '../rateLimit.js';
import { LIMITS } from './limits.js';
import { linked } from './linked.js';
import { getPerson, listedPerson, requireHandle } from './people.js';
import { isFollowShownTo, pageBy, raw, sql } from './sql.js';

export async function follow(ctx, user, followeeId) {
  requireHandle(user);
  if (followeeId === user.id) throw invalid({ id: 'You cannot follow yourself' });
  await getPerson(ctx, user, followeeId);
  await spend(ctx, LIMITS.follows, user.id);
  const createdAt = ctx.clock.now();
  async function store(db) {
    const data = { followerId: user.id, followeeId, createdAt };
    const { count } = await db.follow.createMany({ data, skipDuplicates: true });
    if (count)
      await addActivity(db, { userId: followeeId, kind: 'follow', actorId: user.id, groupId: user.id, createdAt });
  }
  await linked(transaction(ctx, store));
}

export const unfollow = ({ db }, user, followeeId) =>
  db.follow.deleteMany({ where: { followerId: user.id, followeeId } });

const lister = (given, listed) => async (ctx, viewer, id, query) => {
  await getPerson(ctx, viewer, id);
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT ${listedPerson(viewer)}, f."createdAt" FROM "Follow" f JOIN "User" u ON u."id" = ${raw(listed)}
    WHERE ${raw(given)} = ${id} AND ${isFollowShownTo(viewer, listed)}
    ${pageBy({ createdAt: 'f."createdAt"', id: listed }, query)}`,
  );
  return newestPaging.page(rows, query);
};

export const listFollowers = lister('f."followeeId"', 'f."followerId"');

export const listFollowing = lister('f."followerId"', 'f."followeeId"');
