import { latitude, longitude } from '@pahiya/core/fields';
import { PLACE_CATEGORIES } from '@pahiya/core/trips';
import { z } from 'zod';
import { pageOf } from '../services/paging.js';
import { NEARBY_KM, placesNear } from '../services/places/nearby.js';

// Coercion alone would read an empty value as 0.
const numeric = (schema) => z.string().trim().min(1).transform(Number).pipe(schema);

export default [
  {
    method: 'get',
    path: '/places/nearby',
    who: 'signedIn',
    summary: `Places within ${NEARBY_KM} km, nearest first. © OpenStreetMap contributors`,
    query: z.object({
      lat: numeric(latitude),
      lng: numeric(longitude),
      limit: z.coerce.number().int().min(1).max(100).default(12),
    }),
    reply: pageOf(
      z.object({
        placeRef: z.string(),
        category: z.enum(PLACE_CATEGORIES),
        name: z.string(),
        lat: latitude,
        lng: longitude,
        distanceKm: z.number(),
      }),
    ),
    handle: ({ ctx, query }) => placesNear(ctx, query),
  },
];
