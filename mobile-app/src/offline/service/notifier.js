import { DAY_MS } from '@pahiya/core/dates';
import { planNotices } from '@pahiya/core/service';
import { isObject } from '../scopedStorage';
import { createTaskQueue } from '../taskQueue';

const KEY = 'notices';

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

  async function run(request) {
    const { agenda, isOn, messageOf, channelName } = request;
    clearTimeout(timer);
    if (isCleared) return;
    const now = Date.now();
    const handed = (await storage.read(KEY, isObject)) ?? {};
    const plan = planNotices(agenda, { now, handed, isOn, capacity: notifications.capacity });
    // Noted first: after a kill, what was to be scheduled is handed over again, but nothing is shown again.
    if (JSON.stringify(plan.handed) !== JSON.stringify(handed)) await storage.write(KEY, plan.handed);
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
