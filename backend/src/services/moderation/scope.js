import { isStaff } from '@pahiya/core/community';
import { forbidden } from '../../errors.js';

/** The communities that a request covers: the one named, or else all of the caller's. Null, for staff, is everywhere. */
export async function scopeOf(db, user, communityId) {
  if (isStaff(user)) return communityId ? [communityId] : null;
  const held = await db.membership.findMany({ where: { userId: user.id, communityId, role: { not: 'member' } } });
  if (!held.length) throw forbidden('This is for the community’s moderators.');
  return held.map((membership) => membership.communityId);
}
