import { RECORD_TYPES } from '@pahiya/core/records';
import { presentAccount } from '../profile.js';
import { recordPages, rowPages } from './pages.js';

const handleOf = (field) => ({ field, model: 'user', column: 'handle', where: { deletionRequestedAt: null } });
const nameOf = (field, model) => ({ field, model, column: 'name' });

/**
 * A person's rows that are not synced records, by file: the `model`, the column that names them (`mine`) and the one
 * that tells their rows apart (`key`). `label` looks up a name, since an id alone would tell them nothing.
 */
export const OTHER_ROWS = {
  posts: { model: 'post', mine: 'authorId', key: 'id' },
  comments: { model: 'comment', mine: 'authorId', key: 'id' },
  likes: { model: 'like', mine: 'userId', key: 'postId' },
  activity: { model: 'activity', mine: 'userId', key: 'id', omit: { actorId: true, groupId: true } },
  'muted-posts': { model: 'mutedPost', mine: 'userId', key: 'postId' },
  following: { model: 'follow', mine: 'followerId', key: 'followeeId', label: handleOf('followeeId') },
  followers: { model: 'follow', mine: 'followeeId', key: 'followerId', label: handleOf('followerId') },
  blocked: { model: 'block', mine: 'blockerId', key: 'blockedId', label: handleOf('blockedId') },
  memberships: { model: 'membership', mine: 'userId', key: 'communityId', label: nameOf('communityId', 'community') },
  bans: { model: 'ban', mine: 'userId', key: 'communityId', label: nameOf('communityId', 'community') },
  'communities-created': {
    model: 'community',
    mine: 'creatorId',
    key: 'id',
    omit: { searchKey: true, modelKey: true },
  },
  'reports-made': { model: 'report', mine: 'reporterId', key: 'id', omit: { reportedText: true } },
  'moderation-actions': { model: 'moderationAction', mine: 'actorId', key: 'id' },
  'attached-photos': { model: 'attachedPhoto', mine: 'ownerId', key: 'photoId' },
  'shared-trips': { model: 'tripStory', mine: 'ownerId', key: 'sourceId' },
  'privacy-zones': { model: 'privacyZone', mine: 'ownerId', key: 'id' },
  'email-reminders': { model: 'reminderMail', mine: 'userId', key: 'userId' },
  purchases: { model: 'purchase', mine: 'userId', key: 'id' },
  wishlist: { model: 'wishlistItem', mine: 'userId', key: 'id', label: nameOf('modId', 'mod') },
  'mod-suggestions': { model: 'modSuggestion', mine: 'userId', key: 'id' },
  'post-links': { model: 'postLink', mine: 'authorId', key: 'id' },
};

async function* labelled(db, pages, { field, model, column, where }) {
  for await (const rows of pages) {
    const named = await db[model].findMany({
      where: { ...where, id: { in: rows.map((row) => row[field]) } },
      select: { id: true, [column]: true },
    });
    const labels = new Map(named.map((one) => [one.id, one[column]]));
    yield rows.map((row) => ({ ...row, [column]: labels.get(row[field]) ?? null }));
  }
}

export async function* jsonList(pages) {
  let before = '';
  yield '[';
  for await (const rows of pages) {
    yield before + rows.map((row) => `\n${JSON.stringify(row)}`).join(',');
    before = ',';
  }
  yield '\n]\n';
}

export function* jsonFiles(ctx, user) {
  yield { name: 'json/profile.json', content: JSON.stringify(presentAccount(ctx, user), null, 2) };
  for (const [type, { path }] of Object.entries(RECORD_TYPES)) {
    yield { name: `json${path}.json`, content: jsonList(recordPages(ctx, user.id, type)) };
  }
  for (const [name, { model, mine, key, omit, label }] of Object.entries(OTHER_ROWS)) {
    const pages = rowPages(ctx.db[model], key, { where: { [mine]: user.id }, omit });
    yield { name: `json/${name}.json`, content: jsonList(label ? labelled(ctx.db, pages, label) : pages) };
  }
}
