import { MINUTE_MS } from '@pahiya/core/dates';
import { standstillSince } from '@pahiya/core/trips/recording';
import { createTaskQueue } from '../taskQueue';

const AHEAD_MS = 5 * MINUTE_MS;
const PATH = '/app/trip-live';

/**
 * A killed app cannot say that it has stopped recording, so while fixes come it keeps a notification that says so a
 * few minutes ahead. It also asks once about a standstill. It never asks for permission, and a browser has no alarm.
 */
export function createTripAlarm(notifications) {
  const enqueue = createTaskQueue();
  let words;
  let postponedAt = 0;
  let hasAsked = false;

  // A failure costs only the notification, never the recording.
  const attempt = (work) => notifications?.setTripAlarm && enqueue(work).catch(() => {});

  function postpone(meter) {
    const now = Date.now();
    if (!words || Math.abs(now - postponedAt) < MINUTE_MS) return undefined;
    postponedAt = now;
    return attempt(async () => {
      if ((await notifications.permission()) !== 'granted') return;
      await notifications.setTripAlarm({ ...words.stopped, path: PATH, at: now + AHEAD_MS });
      const isStanding = Boolean(meter && standstillSince(meter, now));
      if (isStanding && !hasAsked) await notifications.show({ ...words.standstill, id: 'standstill', path: PATH });
      hasAsked = isStanding || (hasAsked && !meter);
    });
  }

  return {
    postpone,
    arm(notice) {
      words = notice;
      postponedAt = 0;
      return postpone();
    },
    cancel: () => attempt(() => notifications.setTripAlarm(null)),
  };
}
