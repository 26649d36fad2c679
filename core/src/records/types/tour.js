import { requiredText, text } from '../../fields/index.js';

// A tour is only a name and notes. Its days, route, places, photos and total are those of the trips that name it.
export default {
  path: '/tours',
  fields: { title: requiredText(100), notes: text(2000).nullable() },
};
