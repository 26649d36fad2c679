import { CONTENT_STATUSES, MEMBER_ROLES, POST_KINDS } from '@pahiya/core/community';
import { id, moment } from '@pahiya/core/fields';
import { RECORD_TYPES } from '@pahiya/core/records';
import { VEHICLE_TYPES } from '@pahiya/core/vehicles';
import { z } from 'zod';

const partOf = (type, names) =>
  z.object({ id, ...Object.fromEntries(names.split(' ').map((name) => [name, RECORD_TYPES[type].fields[name]])) });

export const person = z.object({
  id,
  handle: z.string(),
  displayName: z.string().nullable(),
  avatarPhotoId: id.nullable(),
});

export const publicVehicle = partOf(
  'vehicle',
  'type make model variant fuelType year bhp torqueNm mileageKmpl coverPhotoId',
).extend({ ownerId: id, isHidden: z.boolean() });

export const publicBuildEntry = partOf('buildEntry', 'vehicleId title notes date modId part photoIds');

export const community = z.object({
  id,
  name: z.string(),
  vehicleType: z.enum(VEHICLE_TYPES).nullable(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  description: z.string(),
  rules: z.string(),
  creatorId: id.nullable(),
  memberCount: z.int(),
  createdAt: moment,
  myRole: z.enum(MEMBER_ROLES).nullable(),
  isBanned: z.boolean(),
});

export const communityName = community.pick({ id: true, name: true }).nullable();

export const story = z.object({
  distanceKm: z.number().nullable(),
  movingSeconds: z.int().nullable(),
  route: z.string().nullable(),
  places: z.array(partOf('savedPlace', 'category name lat lng')),
});

export const comment = z.object({
  id,
  postId: id,
  parentId: id.nullable(),
  authorId: id,
  author: person,
  text: z.string(),
  status: z.enum(CONTENT_STATUSES),
  statusBy: z.enum(['reports', 'words', 'moderator', 'staff']).nullable(),
  statusReason: z.string().nullable(),
  revision: z.int(),
  editedAt: moment.nullable(),
  createdAt: moment,
});

export const post = comment.omit({ postId: true, parentId: true }).extend({
  kind: z.enum(POST_KINDS),
  photoIds: z.array(id),
  communityId: id.nullable(),
  community: communityName,
  vehicleId: id.nullable(),
  vehicle: partOf('vehicle', 'type make model').nullable(),
  tripId: id.nullable(),
  tourId: id.nullable(),
  story: story.nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  isLiked: z.boolean(),
  isMuted: z.boolean(),
  isPinned: z.boolean(),
  canModerate: z.boolean(),
});
