import { quantityFor } from '@pahiya/core/expenses';

const FIRST_DAYS_AGO = 180;
const PRICES = { petrol: 111, cng: 92 };

/** Days ago, oldest first, every `step` days until `last`. */
const every = (step, last) =>
  Array.from({ length: Math.floor((FIRST_DAYS_AGO - last) / step) + 1 }, (_, index) => last + index * step).reverse();

function fill(fuelType, daysAgo, amountAt, more) {
  const pricePerUnit = PRICES[fuelType] - Math.floor(daysAgo / 45) * 0.5;
  const amountInr = Math.round(amountAt(pricePerUnit));
  const quantity = quantityFor(amountInr, pricePerUnit);
  return { daysAgo, category: 'fuel', fuelType, amountInr, pricePerUnit, quantity, ...more };
}

/** Full tanks that wander around a mileage, and do a little better once the monsoon is over. */
const fullTanks = ({ fuelType, odometerAgo }, step, last, mileage) =>
  every(step, last).map((daysAgo) => {
    const km = odometerAgo(daysAgo) - odometerAgo(daysAgo + step);
    const given = mileage * (1.03 - daysAgo / 3000 + 0.025 * Math.sin(daysAgo * 1.1));
    return fill(fuelType, daysAgo, (price) => (km / given) * price, {
      fullTank: true,
      odometerKm: odometerAgo(daysAgo),
    });
  });

const costs = (category, days, amounts, notes = [null]) =>
  days.map((daysAgo, index) => ({
    daysAgo,
    category,
    amountInr: amounts[index % amounts.length],
    note: notes[index % notes.length],
  }));

const spendingOf = ({ car, bike, auto }) => ({
  car: [
    ...fullTanks(car, 15, 0, 17.4),
    ...costs('toll', every(19, 1), [320, 120, 85], ['Expressway toll', 'Khed Shivapur toll', null]),
    ...costs('parking', every(11, 3), [60, 40, 120], [null, null, 'Airport parking']),
    ...costs('washing', every(30, 5), [350, 400]),
    ...costs('fine', [74], [500], ['No-parking challan']),
    ...costs('other', [41], [249], ['Phone holder']),
  ],
  bike: [
    ...every(7, 2).map((daysAgo) => fill('petrol', daysAgo, () => 500, { odometerKm: bike.odometerAgo(daysAgo) })),
    ...costs('washing', every(40, 12), [120]),
    ...costs('parking', every(23, 6), [20, 30]),
    ...costs('other', [96], [150], ['Puncture repair']),
  ],
  auto: [
    ...fullTanks(auto, 2, 1, 38.6),
    ...every(45, 20).map((daysAgo) => fill('petrol', daysAgo, () => 150)),
    ...costs('parking', every(30, 4), [300], ['Station stand, monthly']),
    ...costs('washing', every(21, 9), [80]),
  ],
});

export default async function addExpenses(ctx, demo) {
  for (const [name, entries] of Object.entries(spendingOf(demo.vehicles))) {
    const ops = entries.map(({ daysAgo, ...fields }, index) => {
      const createdAt = demo.momentAgo(daysAgo, fields.category === 'fuel' ? '08:00' : '13:00');
      const set = { ...fields, vehicleId: demo.vehicles[name].id, date: demo.dayAgo(daysAgo), createdAt };
      return {
        type: 'expense',
        id: demo.idOf(`expense/${name}/${index}`),
        set: { ...set, odometerAt: fields.odometerKm && createdAt },
      };
    });
    await demo.save(ops);
  }
}
