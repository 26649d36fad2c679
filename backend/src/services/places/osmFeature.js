import { createHash } from 'node:crypto';
import { FALLBACK_LANGUAGE, LANGUAGE_CODES } from '@pahiya/core/languages';
import { RECORD_TYPES } from '@pahiya/core/records';
import { boundsOf, isPosition } from '@pahiya/core/trips';

const nameSchema = RECORD_TYPES.savedPlace.fields.name;
const LANGUAGE_TAGS = [FALLBACK_LANGUAGE, ...LANGUAGE_CODES].map((code) => `name:${code}`);

// The first category with a matching tag wins.
const TAGS = {
  fuel: { amenity: /^(fuel|charging_station)$/ },
  hotel: { tourism: /^(hotel|motel|guest_house|hostel|apartment|chalet|camp_site|resort)$/, leisure: /^resort$/ },
  restaurant: { amenity: /^(restaurant|cafe|fast_food|food_court|ice_cream|bar|pub)$/ },
  scenic: {
    tourism: /^(viewpoint|attraction|museum|gallery|artwork|picnic_site|zoo)$/,
    natural: /^(peak|beach|cave_entrance|hot_spring)$/,
    waterway: /^(waterfall|dam)$/,
    leisure: /^(park|garden|nature_reserve)$/,
    historic: /./,
  },
  other: { amenity: /./, shop: /./, tourism: /./, highway: /^(services|rest_area)$/ },
};

const categoryOf = (tags) =>
  Object.keys(TAGS).find((category) =>
    Object.entries(TAGS[category]).some(([key, values]) => values.test(tags[key] ?? '')),
  );

function nameOf(tags, category) {
  // Pumps and chains are often mapped with only a brand.
  const names = [tags.name, ...LANGUAGE_TAGS.map((tag) => tags[tag]), tags.brand, category === 'fuel' && tags.operator];
  const name = names.find((one) => ['string', 'number'].includes(typeof one) && String(one).trim()) ?? '';
  return nameSchema.safeParse(String(name).normalize().replace(/\s+/g, ' ').slice(0, nameSchema.maxLength)).data;
}

const degreesIn = (value) => (typeof value === 'string' && value.trim() ? Number(value) : value);

function positionsIn(coordinates) {
  if (!Array.isArray(coordinates)) return [];
  return Array.isArray(coordinates[0])
    ? coordinates.flatMap(positionsIn)
    : [{ lng: degreesIn(coordinates[0]), lat: degreesIn(coordinates[1]) }];
}

/** "way/123", from osmium's attributes or Overpass's id. Without either, the name and the spot identify a place. */
function referenceOf(feature, { name, lat, lng }) {
  const { '@type': type, '@id': id } = feature.properties;
  const given = [`${type}/${id}`, id, feature.id].find((one) => /^(node|way|relation)\/\d{1,19}$/.test(one));
  return (
    given ??
    createHash('sha256')
      .update([name, lat.toFixed(5), lng.toFixed(5)].join())
      .digest('base64url')
  );
}

/** A GeoJSON feature as `{ place }`, or why it is `{ skipped }`: 'unlisted', 'unnamed' or 'unplaced'. */
export function readFeature(feature) {
  const category = feature?.properties && categoryOf(feature.properties);
  if (!category) return { skipped: 'unlisted' };
  const name = nameOf(feature.properties, category);
  if (!name) return { skipped: 'unnamed' };
  const positions = positionsIn(feature.geometry?.coordinates);
  if (!positions.length || !positions.every(isPosition)) return { skipped: 'unplaced' };
  const place = { category, name, ...boundsOf(positions).centre };
  return { place: { ...place, placeRef: referenceOf(feature, place) } };
}
