import { z } from 'zod';
import { id, latitude, longitude, moment, requiredText, rule, text } from '../../fields/index.js';
import { PLACE_CATEGORIES } from '../../trips/index.js';

export default {
  path: '/saved-places',
  fields: {
    tripId: id,
    category: z.enum(PLACE_CATEGORIES),
    name: requiredText(120),
    // A place on a typed trip has only its name.
    lat: latitude.nullable(),
    lng: longitude.nullable(),
    // When the trip passed a place that was added afterwards.
    reachedAt: moment.nullable(),
    placeRef: text(60).nullable(),
    note: text(500).nullable(),
  },
  links: { tripId: { to: 'trip', cascade: true } },
  mergeAsOne: [['lat', 'lng', 'reachedAt']],
  checks: [
    [
      ({ lat, lng }) => (lat === null) === (lng === null),
      rule('invalid', 'Give both lat and lng, or neither', ['lng']),
    ],
  ],
};
