import { addMonths, weekdayOf } from '@pahiya/core/dates';
import { quantityFor } from '@pahiya/core/expenses';
import { DEMO_DRIVER } from '../index.js';

const DRIVEN_DAYS = 45;
const FARES = [60, 140, 95, 220, 80, 180, 120, 310, 70, 150, 110];
const PAID_BY = ['cash', 'upi', 'upi', 'Uber', 'cash', 'Rapido'];
const CNG_PRICE = 92;

/** The owner's car is on a loan, and took the place of one that was sold. */
function ownersRecords(demo, record) {
  const vehicleId = demo.vehicles.car.id;
  const boughtOn = addMonths(demo.dayAgo(3), -14);
  const old = { type: 'car', make: 'Hyundai', model: 'Santro', fuelType: 'petrol', year: 2012, soldOn: boughtOn };
  const oldId = demo.idOf('vehicle/sold');
  return [
    record('ownership', 'car', { vehicleId, boughtOn, purchaseInr: 520_000, valueInr: 465_000 }),
    record('repeatingCost', 'emi', {
      vehicleId,
      category: 'emi',
      amountInr: 8900,
      every: 'month',
      startsOn: addMonths(boughtOn, 1),
      count: 60,
    }),
    record('ownership', 'auto', { vehicleId: demo.vehicles.auto.id, earns: false }),
    record('vehicle', 'sold', old),
    record('ownership', 'sold', {
      vehicleId: oldId,
      boughtOn: addMonths(boughtOn, -48),
      purchaseInr: 190_000,
      saleInr: 115_000,
      saleStepsDone: ['rcTransfer'],
    }),
    ...[6, 18, 30, 42].map((months) =>
      record('expense', `sold/${months}`, {
        vehicleId: oldId,
        category: 'insurance',
        amountInr: 5200,
        date: addMonths(boughtOn, -months),
      }),
    ),
  ];
}

/** A driver who rents an auto by the day, takes Sundays off, and was ill once. */
function driversRecords(demo, record) {
  const vehicleId = demo.idOf('vehicle/rented');
  const illOn = demo.dayAgo(12);
  const days = Array.from({ length: DRIVEN_DAYS + 1 }, (_, index) => DRIVEN_DAYS - index)
    .map((daysAgo) => ({ daysAgo, date: demo.dayAgo(daysAgo) }))
    .filter(({ date }) => weekdayOf(date) !== 0 && date !== illOn);

  function dayOf({ daysAgo, date }, number) {
    const entry = (time) => ({ vehicleId, date, createdAt: demo.momentAgo(daysAgo, time) });
    const amountInr = 290 + (number % 3) * 10;
    const fill = {
      category: 'fuel',
      amountInr,
      pricePerUnit: CNG_PRICE,
      quantity: quantityFor(amountInr, CNG_PRICE),
      fullTank: true,
    };
    const reading = { odometerKm: 61_000 + number * 120, odometerAt: demo.momentAgo(daysAgo, '07:00') };
    return [
      record('expense', `rented/${date}`, { ...entry('07:00'), ...fill, ...reading }),
      ...Array.from({ length: 7 + ((number * 3) % 5) }, (_, ride) =>
        record('earning', `${date}/${ride}`, {
          ...entry(`${10 + ride}:15`),
          amountInr: FARES[(number + ride) % FARES.length],
          paidBy: PAID_BY[(number + ride) % PAID_BY.length],
        }),
      ),
    ];
  }

  const auto = { type: 'autoRickshaw', make: 'Bajaj', model: 'RE', fuelType: 'cng', plate: 'MH12UV0321', year: 2022 };
  const rent = { category: 'rent', amountInr: 350, every: 'day', weekdays: [1, 2, 3, 4, 5, 6] };
  return [
    record('vehicle', 'rented', { ...auto, createdAt: demo.momentAgo(DRIVEN_DAYS, '06:00') }),
    record('repeatingCost', 'rent', { vehicleId, ...rent, startsOn: demo.dayAgo(DRIVEN_DAYS) }),
    record('paymentChange', 'ill', { repeatingCostId: demo.idOf('repeatingCost/rent'), date: illOn, kind: 'skip' }),
    ...days.flatMap(dayOf),
  ];
}

export default async function addMoney(ctx, demo) {
  const record = (type, name, set) => ({ type, id: demo.idOf(`${type}/${name}`), set });
  await demo.save(ownersRecords(demo, record));
  const driver = await demo.addUser(DEMO_DRIVER, { handle: 'demo_fares', displayName: 'Demo Fares' });
  await demo.save(driversRecords(demo, record), driver);
}
