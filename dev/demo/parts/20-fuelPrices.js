// Indicative prices. A row with no city is its state's price.
const PRICES = [
  ['Maharashtra', 'Pune', { petrol: 111, diesel: 97.5, cng: 92 }],
  ['Maharashtra', 'Mumbai', { petrol: 111.2, diesel: 98, cng: 84 }],
  ['Maharashtra', '', { petrol: 111.5, diesel: 98, cng: 90, lpg: 62, electric: 10 }],
  ['Delhi', '', { petrol: 102, diesel: 95, cng: 80, electric: 7 }],
  ['Karnataka', '', { petrol: 111, diesel: 99, cng: 90 }],
  ['Tamil Nadu', '', { petrol: 108, diesel: 100 }],
  ['West Bengal', '', { petrol: 113, diesel: 100 }],
  ['Telangana', '', { petrol: 116, diesel: 104 }],
];

export default function addFuelPrices({ db }, demo) {
  const fetchedAt = demo.momentAgo(0, '06:00');
  const data = PRICES.flatMap(([state, city, prices]) =>
    Object.entries(prices).map(([fuelType, pricePerUnit]) => ({ state, city, fuelType, pricePerUnit, fetchedAt })),
  );
  return db.fuelPrice.createMany({ data, skipDuplicates: true });
}
