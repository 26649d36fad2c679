const PARTS_OF_DAY = [
  [4, 'night'],
  [12, 'morning'],
  [17, 'afternoon'],
  [21, 'evening'],
  [24, 'night'],
];

/** A trip's own title, or one such as "Morning ride". */
export default function tripTitle(t, trip, vehicle) {
  if (trip.title) return trip.title;
  if (trip.origin && trip.destination) return t('trips:titles.oneWay', { from: trip.origin, to: trip.destination });
  if (trip.isManual) return trip.destination || trip.origin || t('trips:titles.manual');
  const hour = new Date(trip.startedAt).getHours();
  const [, part] = PARTS_OF_DAY.find(([until]) => hour < until);
  return t([`trips:titles.${vehicle?.type}`, 'trips:titles.car'], { when: t(`trips:titles.${part}`) });
}
