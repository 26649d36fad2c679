/** Records what a moderator did and why. Call it within the transaction that does it. */
export const logAction = (db, { actorId, action, targetType, targetId, communityId, reason }) =>
  db.moderationAction.create({ data: { actorId, action, targetType, targetId, communityId, reason } });
