import { runSql } from '../../database.js';
import { closeAccount } from '../account/erasure.js';
import { removeMember } from '../community/succession.js';
import { reapplyMembership } from '../sharing/people.js';
import { sql } from '../sql.js';
import { reapplyStatus } from './reapplyStatus.js';

const exists = (model, id) => model.count({ where: { id } });

/**
 * How each kind of entry is put in force again, or lifted, in a database that has not heard of it. Its rows may be
 * absent. To add a kind, add it here and give its table a `list_row_for_restore` trigger.
 * @type {Record<string, (db: object, entry: { ids: string[], isInForce: boolean, at: string }) => Promise<unknown>>}
 */
export const REAPPLY = {
  async erasure(db, { ids: [id] }) {
    await closeAccount(db, id);
    await runSql(db, sql`SELECT FROM graphile_worker.add_job('purgeAccounts', job_key := 'purgeAccounts')`);
  },

  deletionRequest: (db, { ids: [id], isInForce, at }) =>
    db.user.updateMany({ where: { id }, data: { deletionRequestedAt: isInForce ? at : null } }),

  suspension: (db, { ids: [id], isInForce }) => db.user.updateMany({ where: { id }, data: { suspended: isInForce } }),

  // Only an unsubscribe is done again. Whoever subscribed since the backup finds the switch off.
  emailReminders: async (db, { ids: [id], isInForce }) =>
    isInForce || db.user.updateMany({ where: { id }, data: { emailReminders: false } }),

  signOut: (db, { ids: [userId, id] }) => db.session.deleteMany({ where: { id, userId } }),

  async block(db, { ids, isInForce, at }) {
    const [blockerId, blockedId] = ids;
    const both = { in: ids };
    if (!isInForce) await db.block.deleteMany({ where: { blockerId, blockedId } });
    else if ((await exists(db.user, blockerId)) && (await exists(db.user, blockedId))) {
      await db.block.createMany({ data: { blockerId, blockedId, createdAt: at }, skipDuplicates: true });
      await db.follow.deleteMany({ where: { followerId: both, followeeId: both } });
    }
  },

  async ban(db, { ids: [userId, communityId], isInForce, at }) {
    if (!isInForce) await db.ban.deleteMany({ where: { communityId, userId } });
    else if ((await exists(db.user, userId)) && (await exists(db.community, communityId))) {
      await db.ban.createMany({ data: { communityId, userId, createdAt: at }, skipDuplicates: true });
      await removeMember(db, communityId, userId);
    }
  },

  endedMembership: reapplyMembership,

  spentInvite: (db, { ids: [id] }) => db.invite.deleteMany({ where: { id } }),

  hiddenPost: reapplyStatus('post', 'hidden'),
  removedPost: reapplyStatus('post', 'removed'),
  hiddenComment: reapplyStatus('comment', 'hidden'),
  removedComment: reapplyStatus('comment', 'removed'),

  withdrawnLink: (db, { ids: [authorId, id] }) => db.postLink.deleteMany({ where: { id, authorId } }),

  deletedPost: (db, { ids: [authorId, id] }) => db.post.deleteMany({ where: { id, authorId } }),

  deletedComment: (db, { ids: [authorId, id] }) => db.comment.deleteMany({ where: { id, authorId } }),
};
