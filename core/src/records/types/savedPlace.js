import { z } from 'zod';
import { id, latitude, longitude, requiredText, text } from '../../fields/index.js';
import { PLACE_CATEGORIES } from '../../trips/index.js';

export default {
  path: '/saved-places',
  fields: {
    tripId: id,
    category: z.enum(PLACE_CATEGORIES),
    name: requiredText(120),
    lat: latitude,
    lng: longitude,
    placeRef: text(60).nullable(),
    note: text(500).nullable(),
  },
  links: { tripId: { to: 'trip', cascade: true } },
};
