export const REPORT_TARGETS = ['post', 'comment', 'user'];
export const REPORT_REASONS = ['spam', 'abuse', 'dangerous', 'explicit', 'privacy', 'scam', 'other'];
export const CONTENT_STATUSES = ['visible', 'hidden', 'removed'];
export const MEMBER_ROLES = ['member', 'moderator', 'owner'];

/** This many open reports, each from a different person, hide a post until a moderator decides. */
export const REPORTS_TO_HIDE = 3;

/** What each action makes of a post or comment, and of its open reports. Hiding leaves the decision for later. */
export const MODERATION_ACTIONS = {
  hide: { status: 'hidden', reports: 'open' },
  restore: { status: 'visible', reports: 'dismissed' },
  remove: { status: 'removed', reports: 'actioned' },
  dismiss: { status: 'visible', reports: 'dismissed' },
  uphold: { status: 'removed', reports: 'actioned' },
};

/** Reports that may be about the photos themselves, which can show on a profile where a community has no say. */
export const PHOTO_REPORT_REASONS = ['abuse', 'dangerous', 'explicit', 'privacy'];

const ACTIONS_BY_STATUS = {
  visible: ['dismiss', 'hide', 'remove'],
  hidden: ['restore', 'remove'],
  // Only staff have removed posts in their queue: `remove` makes the photos private too, and `uphold` leaves them.
  removed: ['restore', 'uphold', 'remove'],
};

/** The actions worth offering for an item of the queue. A report of a person has no `content`. */
export const actionsFor = ({ content }) => (content ? ACTIONS_BY_STATUS[content.status] : ['dismiss']);

export const isStaff = (user) => user.role === 'platformModerator';

export const moderates = (role) => role === 'owner' || role === 'moderator';

/** Whether one role may remove or ban another. Someone who is not a member has no role. */
export const outranks = (role, other) => moderates(role) && MEMBER_ROLES.indexOf(role) > MEMBER_ROLES.indexOf(other);
