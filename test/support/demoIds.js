import { DEMO_OWNER } from '../../dev/demo/index.js';

/** The id of one demo record of each kind, as the demo owner would meet them. */
export async function demoIds({ db }) {
  const { id: ownerId } = await db.user.findUnique({ where: { email: DEMO_OWNER } });
  const { communityId } = await db.membership.findFirst({ where: { userId: ownerId, role: { not: 'member' } } });
  const wanted = {
    vehicle: { ownerId, isPublic: true },
    trip: { ownerId, id: (await db.savedPlace.findFirst({ where: { ownerId } })).tripId },
    reminder: { ownerId, type: 'insurance', doneAt: null },
    paper: { ownerId, type: 'insurance' },
    photo: { ownerId, isShared: true },
    post: { status: 'visible', commentCount: { gt: 0 } },
    tour: { ownerId },
    mod: { active: true },
    ...Object.fromEntries(
      ['reading', 'savedPlace', 'album', 'expense', 'maintenanceEvent', 'buildEntry', 'repeatingCost'].map((type) => [
        type,
        { ownerId },
      ]),
    ),
  };
  const ids = { user: ownerId, community: communityId };
  for (const [model, where] of Object.entries(wanted)) ids[model] = (await db[model].findFirstOrThrow({ where })).id;
  ids.pastVehicle = (await db.vehicle.findFirstOrThrow({ where: { ownerId, soldOn: { not: null } } })).id;
  ids.linkedPost = (await db.postLink.findFirstOrThrow()).postId;
  return ids;
}
