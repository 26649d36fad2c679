import { id } from '@pahiya/core/fields';
import { z } from 'zod';
import { ownTrack, storeTrack } from '../services/trips/tracks.js';

const packed = z
  .string()
  .describe(
    'Three encoded polylines with spaces between them: (lat, lng) at precision 6; then, at precision 0, ' +
      '(ms since the point before or since 1970, accuracyM or 0) and (segment, its number of points)',
  );

export default [
  {
    method: 'put',
    path: '/trips/:id/points',
    who: 'signedIn',
    summary: 'Store all the GPS points of a trip of yours. Safe to repeat',
    body: z.object({ packed }),
    handle: ({ ctx, user, params, body }) => storeTrack(ctx, user, params.id, body.packed),
  },
  {
    method: 'get',
    path: '/trips/:id/points',
    who: 'signedIn',
    summary: 'The GPS points of a trip of yours',
    reply: z.object({ tripId: id, packed }),
    handle: ({ ctx, user, params }) => ownTrack(ctx, user, params.id),
  },
];
