// A reading timed by a clock that runs ahead would outrank every real one until that time came.
import { indiaDay } from '../dates/index.js';
import { moment } from '../fields/index.js';

const TIMED_FIELDS = ['odometerAt', 'startedAt', 'endedAt'];

/** NaN for what is not a moment, which the op's own check will refuse. */
const msOf = (value) => (value ? Date.parse(moment.safeParse(value).data) : NaN);
const timesOf = ({ set }) => TIMED_FIELDS.map((field) => msOf(set?.[field])).filter(Number.isFinite);

export const isTimedAfter = (op, nowMs) => timesOf(op).some((ms) => ms > nowMs);

/**
 * Gives a function that moves an op's future moments into the past. All of `ops` move back by the same amount. They are
 * drawn closer together only if that would put them before what they followed.
 * @param {import('../records/changes.js').Op[]} ops Unchecked, in the order in which they were saved.
 * @param {{ nowMs: number, latestMs: number }} times `latestMs` is the owner's latest stored reading or trip.
 */
export function planMoveBack(ops, { nowMs, latestMs }) {
  const end = ops.findLastIndex((op) => isTimedAfter(op, nowMs)) + 1;
  const times = ops.slice(0, end).flatMap(timesOf);
  const future = [...new Set(times.filter((ms) => ms > nowMs))].sort((a, b) => a - b);
  const floor = Math.max(latestMs, ...times.filter((ms) => ms <= nowMs)) + 1;
  // What was saved after the clock had been put right still comes after.
  const savedLater = ops.slice(end).map(({ set }) => msOf(set?.createdAt ?? set?.odometerAt) - 1);
  const ceiling = Math.min(nowMs, ...savedLater.filter((ms) => ms >= floor));
  const scale = Math.min(1, Math.max(0, ceiling - floor - future.length) / (future.at(-1) - future[0] || 1));

  const moved = new Map();
  let next = Infinity;
  for (const ms of [...future].reverse()) {
    next = Math.min(next - 1, Math.ceil(ceiling - (future.at(-1) - ms) * scale));
    moved.set(ms, new Date(next).toISOString());
  }

  return (op) => {
    const fields = TIMED_FIELDS.filter((field) => moved.has(msOf(op.set?.[field])));
    if (!fields.length) return op;
    const set = { ...op.set, ...Object.fromEntries(fields.map((field) => [field, moved.get(msOf(op.set[field]))])) };
    if (op.type === 'vehicle') {
      return { ...op, set, reading: { ...op.reading, sentAt: moment.safeParse(op.set.odometerAt).data } };
    }
    if (typeof set.date === 'string' && set.date > indiaDay(nowMs)) {
      if (fields.includes('startedAt')) set.date = indiaDay(set.startedAt);
      // A bill keeps the day that its owner saw, so it must not undo the readings taken until that day.
      if (fields.includes('odometerAt')) set.mayLower ??= false;
    }
    return { ...op, set };
  };
}
