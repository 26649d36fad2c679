// Years in the life of a vehicle whose distance, fuel use and prices are known, and what a careless owner logs of it.
import { addDays, monthOf, weekdayOf } from '@pahiya/core/dates';
import { costPerKm, mileageOf } from '@pahiya/core/mileage';
import { roundTo } from '@pahiya/core/money';
import { createDice } from '../../../test/support/dice.js';

export const VEHICLES = {
  car: {
    type: 'car',
    fuelType: 'petrol',
    tank: 37,
    kmPerUnit: 16,
    price: 103,
    kmPerDay: 35,
    tours: 0.012,
    serviceInr: 5500,
    serviceKm: 10_000,
    smallInr: 120,
  },
  scooter: {
    type: 'bike',
    fuelType: 'petrol',
    tank: 5.3,
    kmPerUnit: 46,
    price: 103,
    kmPerDay: 22,
    tours: 0.004,
    serviceInr: 700,
    serviceKm: 3500,
    smallInr: 15,
  },
  'CNG auto': {
    type: 'autoRickshaw',
    fuelType: 'cng',
    tank: 5,
    kmPerUnit: 32,
    price: 82,
    kmPerDay: 95,
    tours: 0,
    serviceInr: 1200,
    serviceKm: 5000,
    smallInr: 40,
  },
  'electric car': {
    type: 'car',
    fuelType: 'electric',
    tank: 38,
    kmPerUnit: 7.3,
    price: 8,
    publicPrice: 22,
    kmPerDay: 40,
    tours: 0.008,
    serviceInr: 2500,
    serviceKm: 12_000,
    smallInr: 120,
  },
};

export const HABITS = { partFills: 0.3, noReading: 0.25, forgotten: 0.02, slips: 0.02, recordedDays: 0.15 };

/**
 * Gives the `vehicle`, the `records` that were logged, and the truth: `kmPerUnit`, and for each month its `km`, its
 * `amountInr` and whether a forgotten fill `isTouched` it. Fuel is priced at what was paid to put it back in the tank.
 */
export function live(model, habits, dice, days = 3 * 365) {
  const between = (low, high) => low + (dice.below(10_000) / 10_000) * (high - low);
  const { type, fuelType, tank } = model;
  const kmPerDay = model.kmPerDay * between(0.6, 1.5);
  const kmPerUnit = model.kmPerUnit * between(0.85, 1.15);
  const leavesSwitchOn = dice.pick([0.2, 0.5, 1]);
  const start = addDays('2023-01-01', dice.below(365));
  const records = { expenses: [], services: [], readings: [], trips: [] };
  const months = {};
  const burnt = [];
  const total = { km: 0, quantity: 0 };
  let odometer = between(500, 60_000);
  let serviceAt = odometer + between(0, model.serviceKm);
  let level = tank;
  let priceIndex = 1;
  let date = start;
  let saves = 0;

  const now = () => new Date(Date.parse(`${date}T03:00:00Z`) + (saves += 1)).toISOString();
  const reading = () => ({ odometerKm: Math.round(odometer), odometerAt: now() });
  const log = (list, fields) => list.push({ id: `${saves}`, date, createdAt: now(), ...fields });

  function pay(quantity, price, isForgotten) {
    for (let left = quantity; left > 1e-9 && burnt.length;) {
      const [oldest] = burnt;
      const part = Math.min(left, oldest.quantity);
      oldest.month.amountInr += part * price;
      oldest.month.isTouched ||= isForgotten;
      oldest.quantity -= part;
      left -= part;
      if (oldest.quantity < 1e-9) burnt.shift();
    }
  }

  function fill(month, isAway) {
    const isPart = dice.chance(habits.partFills);
    const isPublic = model.publicPrice && (isAway || dice.chance(0.1));
    const price = (isPublic ? model.publicPrice : model.price) * priceIndex * between(0.99, 1.01);
    const quantity = (tank - level) * (isPart ? between(0.15, 0.8) : between(0.98, 1));
    const isForgotten = dice.chance(habits.forgotten);
    level += quantity;
    pay(quantity, price, isForgotten);
    month.isTouched ||= isForgotten;
    if (isForgotten) return;
    log(records.expenses, {
      category: 'fuel',
      amountInr: Math.max(1, Math.round(quantity * price)),
      quantity: roundTo(quantity, 2),
      fullTank: !isPart || dice.chance(habits.switchOn ?? leavesSwitchOn),
      ...(!dice.chance(habits.noReading) && reading()),
    });
    // The slip stays on its fill. Its owner puts the odometer right with the next reading.
    if (records.expenses.at(-1).odometerKm && dice.chance(habits.slips)) {
      records.expenses.at(-1).odometerKm = Math.round(dice.pick([odometer * 10, odometer / 10, odometer + 900]));
    }
  }

  log(records.readings, reading());
  let refillAt = tank * between(0.1, 0.45);
  for (let day = 0; day < days; day += 1) {
    date = addDays(start, day);
    const month = (months[monthOf(date)] ??= { km: 0, amountInr: 0, isTouched: false });
    const spend = (category, amountInr) => {
      month.amountInr += amountInr;
      log(records.expenses, { category, amountInr });
    };
    if (dice.chance(1 / 45)) priceIndex *= between(0.98, 1.035);
    const isTour = dice.chance(model.tours);
    const isIdle = dice.chance(weekdayOf(date) ? 0.1 : 0.5);
    const dayKm = kmPerDay * (isTour ? between(4, 9) : isIdle ? 0 : between(0.4, 1.8));
    const season = 1 + 0.05 * Math.cos((Number(date.slice(5, 7)) / 6) * Math.PI);
    const economy = kmPerUnit * season * (isTour ? 1.15 : between(0.9, 1.1));

    for (let left = dayKm; left > 0;) {
      const km = Math.min(left, Math.max(0, level - refillAt) * economy);
      burnt.push({ month, quantity: km / economy });
      level -= km / economy;
      odometer += km;
      left -= km;
      if (left <= 0) break;
      fill(month, isTour);
      refillAt = Math.min(level * 0.7, tank * between(0.1, 0.45));
    }
    month.km += dayKm;
    total.km += dayKm;
    total.quantity += dayKm / economy;

    if (dayKm && dice.chance(habits.recordedDays))
      log(records.trips, { status: 'completed', distanceKm: dayKm * between(0.5, 1) });
    if (dayKm && dice.chance(0.12))
      spend(dice.pick(['parking', 'washing']), Math.round(model.smallInr * between(0.3, 1.7)));
    if (isTour && type === 'car') spend('toll', Math.round(dayKm));
    if (day % 365 === 100) log(records.expenses, { category: 'insurance', amountInr: 9000 });
    if (dice.chance(1 / 60)) log(records.readings, reading());
    if (odometer >= serviceAt) {
      serviceAt += model.serviceKm;
      log(records.services, dice.chance(habits.noReading) ? {} : reading());
      spend('service', Math.round(model.serviceInr * between(0.6, 1.4)));
    }
  }
  pay(tank, model.price * priceIndex, false);
  return { vehicle: { type, fuelType }, records, months, kmPerUnit: total.km / total.quantity };
}

/**
 * Compares what the screens would show with the truth, over so many lives of one model. Errors are shares of the truth.
 * `months` are those of 300 km or more, each with its `error` (null if no figure is shown) and whether it `isTouched`.
 */
export function compareLives(model, { seed, lives, habits }) {
  const dice = createDice(seed);
  const errorOf = (shown, truth) => (shown ? Math.abs(shown / truth - 1) : null);
  const result = { months: [], mileages: [] };
  for (let count = 0; count < lives; count += 1) {
    const { vehicle, records, months, kmPerUnit } = live(model, { ...HABITS, ...habits }, dice);
    const mileage = mileageOf(vehicle, records.expenses, records);
    result.mileages.push({ kind: mileage.kind, error: errorOf(mileage.kmPerUnit, kmPerUnit) });
    for (const [month, { km, amountInr, isTouched }] of Object.entries(months)) {
      if (km >= 300)
        result.months.push({ isTouched, error: errorOf(costPerKm(vehicle, records, month)?.perKm, amountInr / km) });
    }
  }
  return result;
}

/** Of months, the share that show a figure, and the share of those figures that are within 15% of the truth. */
export function scoreOf(months) {
  const shown = months.filter(({ error }) => error !== null);
  return {
    shown: shown.length / months.length,
    close: shown.filter(({ error }) => error <= 0.15).length / shown.length,
  };
}
