import { finishedTrip, packPoints } from '@pahiya/core/trips';
import { storeTrack } from '../../../backend/src/services/trips/tracks.js';
import { driveAlong, ROADS } from '../roads.js';

const PRICES = { petrol: 111, cng: 92 };

// A stop is [how far along, category, name, note].
const OUTINGS = [
  {
    key: 'storyTrip',
    vehicle: 'bike',
    road: 'lonavala',
    days: 4,
    time: '05:10',
    title: 'Sunrise ride to Lonavala',
    notes: 'Left at five to beat the trucks. Fog all the way up, and worth it.',
    stops: [
      [0.25, 'fuel', 'Bypass pump'],
      [0.55, 'restaurant', 'Highway dhaba', 'Ask for the misal'],
      [0.93, 'scenic', 'Valley viewpoint'],
    ],
  },
  {
    key: 'mulshiTrip',
    vehicle: 'bike',
    road: 'mulshi',
    days: 18,
    time: '06:40',
    title: 'Mulshi loop',
    stops: [
      [0.4, 'scenic', 'Backwater bend'],
      [0.62, 'restaurant', 'Lakeside tea stall', 'Kanda bhaji, cash only'],
    ],
  },
  {
    key: 'hillsTrip',
    vehicle: 'car',
    road: 'mahabaleshwar',
    days: 41,
    time: '07:15',
    title: 'Pune to Mahabaleshwar',
    notes: 'Slow through the ghat. Strawberries on the way up.',
    stops: [
      [0.4, 'restaurant', 'Breakfast halt'],
      [0.8, 'scenic', 'Ghat top'],
      [0.99, 'hotel', 'Hilltop homestay', 'Covered parking'],
    ],
  },
  {
    key: 'fortTrip',
    vehicle: 'bike',
    road: 'sinhagad',
    days: 75,
    time: '06:00',
    title: 'Up to Sinhagad',
    stops: [[0.98, 'restaurant', 'Pithla bhakri stall']],
  },
  {
    key: 'rainTrip',
    vehicle: 'car',
    road: 'mulshi',
    days: 150,
    time: '09:30',
    title: 'Out in the rain',
    stops: [[0.45, 'scenic', 'Roadside waterfall']],
  },
];

// A bill is [category, rupees, note].
const TOUR_DAYS = [
  {
    road: 'toSatara',
    stops: [[0.99, 'hotel', 'Fort view lodge']],
    bills: [
      ['stay', 1800, 'Fort view lodge'],
      ['food', 420],
    ],
  },
  {
    road: 'toMahad',
    stops: [
      [0.55, 'scenic', 'Top of the ghat'],
      [0.8, 'restaurant', 'Thali house'],
    ],
    bills: [
      ['stay', 1500],
      ['food', 560, 'Thali house'],
    ],
  },
  { road: 'toAlibag', stops: [[0.85, 'scenic', 'Creek bridge']], bills: [['food', 660]] },
];

const ERRANDS = [
  { vehicle: 'car', road: 'office', time: '18:20' },
  { vehicle: 'auto', road: 'airport', time: '08:05', title: 'Airport fare' },
  { vehicle: 'bike', road: 'office', time: '08:45' },
  { vehicle: 'car', road: 'sinhagad', time: '15:30' },
];

async function addTrip(ctx, demo, { key, vehicle, road, days, time, stops = [], bills = [], ...words }) {
  const { id: vehicleId, mileageKmpl, fuelType } = demo.vehicles[vehicle];
  const id = demo.idOf(key);
  const startedAt = demo.momentAgo(days, time);
  const points = driveAlong(ROADS[road], startedAt);
  const figures = finishedTrip({ startedAt }, points, { stoppedAt: points.at(-1).ts });
  const set = {
    ...words,
    ...figures,
    vehicleId,
    startedAt,
    createdAt: startedAt,
    mileageKmpl,
    fuelPricePerUnit: PRICES[fuelType],
  };
  const places = stops.map(([share, category, name, note]) => {
    const { lat, lng, ts } = points[Math.floor(share * points.length)];
    const createdAt = new Date(ts).toISOString();
    return {
      type: 'savedPlace',
      id: demo.idOf(`${key}/${name}`),
      set: { tripId: id, category, name, note, lat, lng, createdAt },
    };
  });
  const paid = bills.map(([category, amountInr, note]) => ({
    type: 'tripBill',
    id: demo.idOf(`${key}/${category}`),
    set: { tripId: id, category, amountInr, note },
  }));
  await demo.save([{ type: 'trip', id, set }, ...places, ...paid]);
  await storeTrack(ctx, demo.owner, id, packPoints(points));
}

const SUGGESTIONS = [
  ['restaurant', 'Sample dhaba'],
  ['fuel', 'Sample pump'],
  ['hotel', 'Sample lodge'],
  ['scenic', 'Sample viewpoint'],
  ['other', 'Sample tyre shop'],
];

/** Invented suggestions on a grid under the simulated drive, so that "Save place" has some to show. */
const suggestionGrid = () =>
  Array.from({ length: 144 }, (_, index) => {
    const [category, name] = SUGGESTIONS[index % SUGGESTIONS.length];
    return {
      placeRef: `demo/${index}`,
      category,
      name,
      lat: 18.52 + Math.floor(index / 12) * 0.015,
      lng: 73.72 + (index % 12) * 0.015,
    };
  });

export default async function addTrips(ctx, demo) {
  const errands = Array.from({ length: 36 }, (_, index) => ({
    ...ERRANDS[index % ERRANDS.length],
    key: `errand${index}`,
    days: 1 + index * 5,
  }));
  const tourId = demo.idOf('tour');
  await demo.save([{ type: 'tour', id: tourId, set: { title: 'Over the ghats', notes: 'Fill up before the climb.' } }]);
  const tourDays = TOUR_DAYS.map((day, index) => ({
    ...day,
    key: `tourDay${index}`,
    vehicle: 'bike',
    days: 30 - index,
    time: '07:30',
    tourId,
  }));
  for (const trip of [...OUTINGS, ...tourDays, ...errands]) await addTrip(ctx, demo, trip);
  await ctx.db.place.createMany({ data: suggestionGrid(), skipDuplicates: true });
}
