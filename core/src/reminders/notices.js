// Which notifications a device should show, and when. A notice is `{ id, kind, at, item | vehicle }`, `at` in epoch ms.
import { addDays, localDay } from '../dates/index.js';
import { readingRequests } from './agenda.js';
import { isPaper } from './kinds.js';
import { DUE_WITHIN_DAYS, warningKm } from './status.js';

const DAY_MARKS = { soon: -DUE_WITHIN_DAYS, today: 0, passed: 1 };
const OVERDUE_REPEAT_DAYS = [3, 7];
const MOST_KEPT_FOR_UNDO = 100;

const morningOf = (day) => new Date(`${day}T09:00:00`).getTime();
const subjectOf = (noticeId) => noticeId.split('/')[0];

/** The repeats of an overdue notice, counted from the `day` of its target. */
const repeatsOf = ({ id, kind }, day) =>
  OVERDUE_REPEAT_DAYS.map((days) => ({ id: `${id}+${days}`, kind, at: morningOf(addDays(day, days)), isRepeat: true }));

function noticesOf(item, { now, handed }) {
  const { id, dueDate, dueOdometerKm, snoozedUntil, kmLeft } = item;
  const byDate = Object.entries(dueDate ? DAY_MARKS : {}).map(([kind, days]) => ({
    id: `${id}/${dueDate}/${kind}`,
    kind,
    at: morningOf(addDays(dueDate, days)),
  }));
  const byDistance = Object.entries({ near: warningKm(item), reached: 0 })
    .filter(([, km]) => kmLeft <= km)
    .map(([kind]) => ({ id: `${id}/${dueOdometerKm}/${kind}`, kind, at: now }));
  // A distance has no day of its own, so its repeats count from when it was told. An overdue date repeats for both.
  const reached = item.daysLeft >= 0 && byDistance.find(({ kind }) => kind === 'reached');
  const repeats = [
    ...(dueDate ? repeatsOf(byDate.at(-1), dueDate) : []),
    ...(reached ? repeatsOf(reached, localDay(handed[reached.id] ?? now)) : []),
  ];
  const wakesAt = snoozedUntil ? morningOf(snoozedUntil) : -Infinity;
  const wakesOnExpiry = isPaper(item.type) && snoozedUntil === dueDate;
  const waking =
    snoozedUntil && !wakesOnExpiry ? [{ id: `${id}/${snoozedUntil}/awake`, kind: 'awake', at: wakesAt }] : [];
  const neverMuted = isPaper(item.type) ? ['awake', 'today', 'passed'] : ['awake'];
  return [...waking, ...byDate, ...byDistance, ...repeats].map((notice) => ({
    ...notice,
    item,
    isMuted: (notice.isRepeat || !neverMuted.includes(notice.kind)) && notice.at <= wakesAt,
  }));
}

const readingNotice = ({ vehicle, askOn }) => ({
  id: `${vehicle.id}/${askOn}/reading`,
  kind: 'reading',
  at: morningOf(askOn),
  vehicle,
});

/**
 * Plans a device's notifications. `handed` maps the id of each notice that the device was given earlier to its time,
 * and `capacity` is how many the device can hold for later. Gives:
 * - `show`: notices whose time has come, at most one for each reminder;
 * - `schedule`: the soonest of those still to come;
 * - `wanted`: the ids not to cancel, past ones too, since Android may deliver them late;
 * - `handed`: the map to pass next time, so that nothing is shown twice;
 * - `nextAt`: when to plan again if nothing else changes.
 */
export function planNotices(agenda, { now, handed, isOn, capacity }) {
  const told = Object.entries(handed).filter(([, at]) => at <= now);
  if (!isOn) return { show: [], schedule: [], wanted: [], nextAt: Infinity, handed: Object.fromEntries(told) };

  const all = [
    ...agenda.flatMap((item) => noticesOf(item, { now, handed })),
    ...readingRequests(agenda).map(readingNotice),
  ];
  const fresh = all.filter(({ id }) => !(handed[id] <= now)).sort((a, b) => a.at - b.at);
  // A late notice would be out of date on a morning that brings another, so that one is shown early in its place.
  const late = new Set(fresh.filter(({ at, isMuted }) => at <= now && !isMuted).map(({ id }) => subjectOf(id)));
  const isRipe = ({ id, at }) => at <= now || (late.has(subjectOf(id)) && localDay(at) === localDay(now));
  const ripe = fresh.filter(isRipe);
  const coming = fresh.filter((notice) => !isRipe(notice) && !notice.isMuted);
  const schedule = coming.slice(0, capacity);
  const latest = new Map(ripe.filter(({ isMuted }) => !isMuted).map((notice) => [subjectOf(notice.id), notice]));

  const ids = new Set(all.map(({ id }) => id));
  const subjects = new Set(all.map(({ id }) => subjectOf(id)));
  return {
    show: [...latest.values()],
    schedule,
    wanted: [...all.filter(({ id, isMuted }) => handed[id] <= now && !isMuted), ...schedule].map(({ id }) => id),
    nextAt: coming[0]?.at ?? Infinity,
    handed: Object.fromEntries([
      // A reminder that is deleted or marked done can come back with Undo, and must not be told again.
      ...told.filter(([id]) => !subjects.has(subjectOf(id))).slice(-MOST_KEPT_FOR_UNDO),
      ...told.filter(([id]) => ids.has(id)),
      ...ripe.map(({ id }) => [id, now]),
      ...schedule.map(({ id, at }) => [id, at]),
    ]),
  };
}

/** The same for one who is told once a day, as by email: what to `show` on a `day`, and the next `handed`. */
export const planDailyNotices = (agenda, day, handed) =>
  planNotices(agenda, { now: morningOf(day), handed, isOn: true, capacity: 0 });
