// A repeating cost's payments are worked out on each device, so two phones can never both add one.
import { addDays, addMonths, compareDates, weekdayOf } from '../dates/index.js';
import { recordsLinkedTo } from '../records/tables.js';

/**
 * @typedef {object} Payment It has the fields of an expense that totals and lists read, and these.
 * @property {string} repeatingCostId
 * @property {boolean} isSkipped
 * @property {number} usualInr What it would be with no change of its own.
 *
 * @typedef {object} Schedule
 * @property {Payment[]} payments Those that have fallen due, skipped or not, earliest first.
 * @property {Payment[]} paid
 * @property {string | null} nextOn Null once it has ended.
 * @property {number} amountInr The amount from now on.
 */

// Each is counted from the first date, so that the 31st comes back after February.
const STEPS = {
  day: addDays,
  week: (day, steps) => addDays(day, 7 * steps),
  month: addMonths,
  year: (day, steps) => addMonths(day, 12 * steps),
};

const earliestFirst = (a, b) => compareDates(a.date, b.date) || compareDates(a.createdAt, b.createdAt);

/**
 * @param {object[]} changes The cost's `paymentChange` records.
 * @param {{ today: string, soldOn?: string | null }} days
 * @returns {Schedule}
 */
export function scheduleOf(cost, changes, { today, soldOn }) {
  const { id, vehicleId, category, note, every, weekdays, startsOn, endsOn, count } = cost;
  const sorted = [...changes].sort(earliestFirst);
  const newAmounts = sorted.filter(({ kind }) => kind === 'onward');
  const changeOn = new Map(sorted.filter(({ kind }) => kind !== 'onward').map((change) => [change.date, change]));
  const firstWeekday = weekdayOf(startsOn);
  const schedule = { payments: [], paid: [], nextOn: null, amountInr: cost.amountInr };

  // A skipped instalment is still owed, so it does not use up the count.
  for (let step = 0; STEPS[every] && schedule.paid.length < (count ?? Infinity); step += 1) {
    if (every === 'day' && !weekdays.includes((firstWeekday + step) % 7)) continue;
    const date = STEPS[every](startsOn, step);
    if ((endsOn && date > endsOn) || (soldOn && date > soldOn)) break;
    while (newAmounts[0]?.date <= date) schedule.amountInr = newAmounts.shift().amountInr;
    if (date > today) return { ...schedule, nextOn: date };

    const change = changeOn.get(date);
    const payment = {
      id: `${id}/${date}`,
      repeatingCostId: id,
      vehicleId,
      category,
      note,
      date,
      createdAt: date,
      odometerKm: null,
      amountInr: change?.amountInr ?? schedule.amountInr,
      usualInr: schedule.amountInr,
      isSkipped: change?.kind === 'skip',
    };
    schedule.payments.push(payment);
    if (!payment.isSkipped) schedule.paid.push(payment);
  }
  return schedule;
}

const schedules = new WeakMap();

/** `scheduleOf` from whole tables. It is worked out again only when something that it rests on changes. */
export function scheduleIn(tables, cost, today) {
  const changes = recordsLinkedTo(tables.paymentChange, 'repeatingCostId', cost.id);
  const soldOn = tables.vehicle?.get(cost.vehicleId)?.soldOn;
  const last = schedules.get(cost);
  if (last?.changes !== changes || last.today !== today || last.soldOn !== soldOn) {
    schedules.set(cost, { changes, today, soldOn, schedule: scheduleOf(cost, changes, { today, soldOn }) });
  }
  return schedules.get(cost).schedule;
}
