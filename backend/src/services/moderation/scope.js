import { isStaff } from '@pahiya/core/community';
import { forbidden } from '../../errors.js';

/** The communities that a request covers: the one named, or else all of the caller's. Null, for staff, is everywhere. */
export async function scopeOf(db, user, communityId) {
  if (isStaff(user)) return communityId ? [communityId] : null;
  const memberships = await db.membership.findMany({
    where: { userId: user.id, communityId, role: { not: 'member' } },
  });
  if (!memberships.length) throw forbidden('This is for the community’s moderators.');
  return memberships.map((membership) => membership.communityId);
}
