import { DAY_MS } from '@pahiya/core/dates';
import { omitFields } from '@pahiya/core/records';
import { planNotices } from '@pahiya/core/reminders';
import { isObject } from '../scopedStorage';
import { createTaskQueue } from '../taskQueue';

const HANDED_KEY = 'notices';
const SCHEDULED_KEY = 'scheduledNotices';

/** Keeps the device's notifications in step with one account's reminders, and remembers which it has shown. */
export function createNotifier({ notifications, storage }) {
  const enqueue = createTaskQueue();
  let lastSchedule;
  let timer;
  let isCleared = false;

  async function reschedule(messages, wanted, channelName) {
    const schedule = JSON.stringify([messages, wanted, channelName]);
    if (schedule === lastSchedule) return;
    await notifications.prepare?.(channelName);
    await notifications.schedule?.(messages, wanted);
    lastSchedule = schedule;
  }

  const read = async (key) => (await storage.read(key, isObject)) ?? {};
  const replace = (key, before, after) => JSON.stringify(after) !== JSON.stringify(before) && storage.write(key, after);

  async function run(request) {
    const { agenda, isOn, messageOf, channelName } = request;
    clearTimeout(timer);
    if (isCleared) return;
    const now = Date.now();
    const handed = await read(HANDED_KEY);
    const scheduled = await read(SCHEDULED_KEY);
    // What the system was to show since the last plan, but dropped, counts as never handed over.
    const past = Object.entries(scheduled).flatMap(([id, at]) => (at <= now ? { id, at } : []));
    const dropped = past.length ? await notifications.droppedAmong(past) : [];
    const plan = planNotices(agenda, {
      now,
      handed: omitFields(handed, dropped),
      isOn,
      capacity: notifications.capacity,
    });
    // Noted first: after a kill, what was to be scheduled is handed over again, but nothing is shown again.
    await replace(HANDED_KEY, handed, plan.handed);
    await replace(SCHEDULED_KEY, scheduled, Object.fromEntries(plan.schedule.map(({ id, at }) => [id, at])));
    await reschedule(plan.schedule.map(messageOf), plan.wanted, channelName);
    for (const notice of plan.show) await notifications.show(messageOf(notice));
    if (plan.nextAt - now <= DAY_MS) timer = setTimeout(() => update(request), plan.nextAt - Date.now());
  }

  // A failure costs only the notifications, and the next change or launch tries again.
  const update = (request) => enqueue(() => run(request)).catch(() => {});

  return {
    update,
    pause: () => enqueue(() => clearTimeout(timer)),
    clear() {
      isCleared = true;
      return enqueue(() => notifications.clear()).catch(() => {});
    },
  };
}
