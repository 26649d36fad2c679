// What a vehicle costs all in: running and fixed costs, mods and lost value.
import { countDays, daysBetween, daysOf, indiaDay, monthOf, overlapOf, shiftMonth } from '../dates/index.js';
import { categoryTotals, countedExpenses, datedWithin, figureRecordsIn, spendingIn } from '../expenses/index.js';
import { distancesOf, mileageOf, MIN_COST_KM } from '../mileage/index.js';
import { totalOf } from '../mileage/stretches.js';
import { sumInr } from '../money/index.js';
import { ownershipOf } from '../ownership/index.js';

/**
 * @typedef {object} Part One kind of cost, over the days for which it is known. A car may have lost value for seven
 * years and had its fuel logged for two months, so each part has a rate of its own, and the rates are added.
 * @property {'logged' | 'repeating' | 'yearly' | 'lostValue'} kind
 * @property {number} amountInr
 * @property {string} from
 * @property {number} months At least one.
 * @property {import('../mileage/distance.js').Distance} distance
 *
 * @typedef {object} CostToOwn
 * @property {{ from: string, to: string }} days
 * @property {Part[]} parts
 * @property {number} totalInr
 * @property {number | null} perMonth Null if value was lost, and no purchase date says over how long.
 * @property {number | null} perKm
 * @property {boolean} isPerKmEstimate
 * @property {{ category: string, amountInr: number }[]} categories With 'lostValue' among them.
 * @property {boolean} knowsLostValue
 * @property {number} leftOutEmiInr The price already holds what these EMIs paid for, bar their interest.
 * @property {string} fuel The one that the mileage is of.
 * @property {{ period: string, amountInr: number, km: number, kmPerUnit: number | null }[]} trend By month or by year.
 */

const MONTH_DAYS = 365.25 / 12;

/** Someone whose first entry comes this soon after the purchase has logged from the start. */
const PROMPT_START_DAYS = 45;

const earliest = (day, entries) => entries.reduce((first, { date }) => (date < first ? date : first), day);

function kindOf({ category, repeatingCostId }, tables) {
  if (repeatingCostId) return tables.repeatingCost.get(repeatingCostId).every === 'year' ? 'yearly' : 'repeating';
  return category === 'insurance' ? 'yearly' : 'logged';
}

/** A vehicle's counted spending, its last day, and the day from which each kind of cost is known. */
function lifeOf(vehicle, tables, today) {
  const { boughtOn } = ownershipOf(tables, vehicle.id);
  const spending = countedExpenses(spendingIn(tables, today, vehicle.id)).filter(({ date }) => date <= today);
  const to = spending.reduce((last, { date }) => (date > last ? date : last), vehicle.soldOn ?? today);
  const [addedOn] = [indiaDay(vehicle.createdAt), to].sort();
  const repeating = earliest(addedOn, spending);
  const logged = earliest(
    addedOn,
    spending.filter(({ repeatingCostId }) => !repeatingCostId),
  );
  const yearly = earliest(
    logged,
    spending.filter((entry) => kindOf(entry, tables) === 'yearly'),
  );
  const [from] = [boughtOn ?? repeating, repeating].sort();
  const startOf = (day) => (daysBetween(from, day) > PROMPT_START_DAYS ? day : from);
  const starts = { logged: startOf(logged), repeating: startOf(repeating), yearly: startOf(yearly), lostValue: from };
  return { spending, from, to, starts };
}

/** A premium pays for a year, however little of that year has gone. */
function overWholeYear(part, days) {
  const km = (part.distance.km * 12 * MONTH_DAYS) / countDays(days);
  return { ...part, months: 12, distance: { ...part.distance, km, isEstimate: true } };
}

function yearsOf({ from, to }) {
  const first = Number(from.slice(0, 4));
  return Array.from({ length: to.slice(0, 4) - first + 1 }, (_, index) => String(first + index));
}

/** The months of some days, or their years if there are more than eighteen. */
function periodsOf(days) {
  const months = Array.from({ length: 19 }, (_, index) => shiftMonth(monthOf(days.from), index));
  return months.at(-1) <= monthOf(days.to) ? yearsOf(days) : months.filter((month) => month <= monthOf(days.to));
}

/** The years in which a vehicle was owned, earliest first. */
export const yearsOwned = (vehicle, tables, today) => yearsOf(lifeOf(vehicle, tables, today));

/**
 * @param {string} [year] All time if left out.
 * @returns {CostToOwn | null} Null for a year in which it was not owned.
 */
export function costToOwn(vehicle, tables, today, year) {
  const life = lifeOf(vehicle, tables, today);
  const days = overlapOf(life, year ? daysOf(year) : life);
  if (!countDays(days)) return null;

  const { boughtOn, purchaseInr, saleInr, valueInr } = ownershipOf(tables, vehicle.id);
  const lastValueInr = (vehicle.soldOn && saleInr) || valueInr;
  const knowsLostValue = Boolean(purchaseInr && lastValueInr);
  const lostIn = (some) =>
    knowsLostValue ? Math.round(((purchaseInr - lastValueInr) * countDays(some)) / countDays(life)) : 0;
  const isLeftOut = ({ category }) => knowsLostValue && category === 'emi';
  const spending = datedWithin(days, life.spending);
  const counted = spending.filter((entry) => !isLeftOut(entry));

  const records = figureRecordsIn(tables, today, vehicle.id);
  const distanceIn = distancesOf(vehicle, records, days);
  const spentAs = (kind) => sumInr(counted.filter((entry) => kindOf(entry, tables) === kind));
  const amounts = {
    logged: spentAs('logged'),
    repeating: spentAs('repeating'),
    yearly: spentAs('yearly'),
    lostValue: lostIn(days),
  };
  const parts = Object.entries(amounts).flatMap(([kind, amountInr]) => {
    const own = overlapOf(days, { ...days, from: life.starts[kind] });
    const months = Math.max(1, Math.round((10 * countDays(own)) / MONTH_DAYS) / 10);
    if (!amountInr) return [];
    const part = { kind, amountInr, from: own.from, months, distance: distanceIn(own) };
    return kind === 'yearly' && months < 12 ? overWholeYear(part, own) : part;
  });
  const rateBy = (sizeOf) => parts.reduce((rate, part) => rate + part.amountInr / sizeOf(part), 0);
  const knowsSpan = !knowsLostValue || Boolean(boughtOn);
  const knowsDistance =
    parts.length > 0 && parts.every(({ distance }) => distance.isWhole && distance.knownKm >= MIN_COST_KM);

  const { fuel, trend: tanks } = mileageOf(vehicle, records.expenses, records);
  const trend = periodsOf(days).map((period) => {
    const own = overlapOf(days, daysOf(period));
    const closed = datedWithin(own, tanks);
    return {
      period,
      amountInr: sumInr(datedWithin(own, counted)) + lostIn(own),
      km: distanceIn(own).knownKm,
      kmPerUnit: closed.length ? totalOf(closed, 'km') / totalOf(closed, 'quantity') : null,
    };
  });

  return {
    days,
    parts,
    totalInr: sumInr(parts),
    perMonth: knowsSpan ? rateBy(({ months }) => months) : null,
    perKm: knowsSpan && knowsDistance ? rateBy(({ distance }) => distance.km) : null,
    isPerKmEstimate: parts.some(({ distance }) => distance.isEstimate),
    categories: categoryTotals([...counted, { category: 'lostValue', amountInr: amounts.lostValue }], tables.vehicle),
    knowsLostValue,
    leftOutEmiInr: sumInr(spending.filter(isLeftOut)),
    fuel,
    trend,
  };
}
