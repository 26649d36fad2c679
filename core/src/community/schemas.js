import { z } from 'zod';
import { id, requiredText, rule, text } from '../fields/index.js';
import { VEHICLE_TYPES } from '../vehicles/index.js';

export const POST_KINDS = ['general', 'build', 'tripStory'];
export const MAX_POST_LENGTH = 2000;
export const MAX_POST_PHOTOS = 10;
export const MAX_STORY_PLACES = 200;

export const postFields = {
  kind: z.enum(POST_KINDS).default('general'),
  text: text(MAX_POST_LENGTH).nullish(),
  photoIds: z.array(id).max(MAX_POST_PHOTOS).default([]),
  communityId: id.nullish(),
  vehicleId: id.nullish(),
  tripId: id.nullish(),
  tourId: id.nullish().describe('A tour to show as one story, in place of a trip'),
  tickedPlaceIds: z
    .array(id)
    .max(MAX_STORY_PLACES)
    .default([])
    .describe('Places of the trip to show although its story hides them'),
};

export const hasContent = (post) => Boolean(post.text?.trim() || post.photoIds?.length || post.tripId || post.tourId);

export const newPostSchema = z
  .object({
    id: id.optional(),
    ...postFields,
    sharePhotoIds: postFields.photoIds.describe('Those of its private photos to share for as long as the post stands'),
  })
  .refine(({ tripId, tourId }) => !tripId || !tourId, rule('invalid', 'Give a trip or a tour, not both', ['tourId']))
  .refine(hasContent, rule('emptyPost', 'Write something, or add a photo or a trip', ['text']));

export const commentFields = { text: requiredText(500) };

export const reasonFields = { reason: requiredText(300) };

export const communityFields = {
  name: text(60)
    .overwrite((name) => name.replace(/\s+/g, ' '))
    .min(3),
  vehicleType: z.enum(VEHICLE_TYPES).nullish(),
  make: text(60).nullish(),
  model: text(60).nullish(),
  description: text(500).nullish(),
  rules: text(2000).nullish(),
};
