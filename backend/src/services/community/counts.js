// The database counts every row. People who have asked for deletion are taken off as a count is read, so that
// asking and cancelling need write nothing but their own row.
const LEAVING = '(SELECT "id" FROM "User" WHERE "deletionRequestedAt" IS NOT NULL)';

const less = (stored, rows) =>
  `(CASE ${stored} WHEN 0 THEN 0 ELSE ${stored} - (SELECT count(*)::int FROM ${rows}) END)`;

/** Of the Post `p`. */
export const LIKE_COUNT = less('p."likeCount"', `"Like" WHERE "postId" = p."id" AND "userId" IN ${LEAVING}`);

export const COMMENT_COUNT = less(
  'p."commentCount"',
  `"Comment" WHERE "postId" = p."id" AND "status" = 'visible' AND "authorId" IN ${LEAVING}`,
);

/** Of the Community `c`. */
export const MEMBER_COUNT = less(
  'c."memberCount"',
  `"Membership" WHERE "communityId" = c."id" AND "userId" IN ${LEAVING}`,
);
