// Stands in for the phone's side of expo-notifications. Triggers still go through the library's own parser.
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';
import { IS_ANDROID, nativeError } from './platform';

const MOST_HELD = IS_ANDROID ? Infinity : 64;

export const centre = {
  reset: () =>
    Object.assign(centre, {
      status: 'undetermined',
      answer: 'granted',
      prompts: 0,
      channels: {},
      held: new Map(),
      shown: [],
      lastResponse: null,
      listeners: new Set(),
    }),

  turnOff: (id) => (centre.channels[id].importance = AndroidImportance.NONE),

  tap(request) {
    const response = { notification: { request } };
    centre.lastResponse = response;
    centre.listeners.forEach((listener) => listener(response));
  },
};

const permissions = async () => ({ granted: centre.status === 'granted', canAskAgain: centre.status !== 'denied' });

function hold(request) {
  const { timestamp } = request.trigger;
  if (IS_ANDROID && timestamp < Date.now()) return;
  if (!IS_ANDROID && timestamp - (timestamp % 1000) <= Date.now())
    throw nativeError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE', 'time interval must be greater than 0');
  centre.held.set(request.identifier, request);
  const soonestFirst = [...centre.held.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);
  soonestFirst.slice(MOST_HELD).forEach(({ identifier }) => centre.held.delete(identifier));
}

export const expoNotifications = {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationHandler: (handler) => (centre.handler = handler),
  // Once a channel exists, only its owner can raise its importance.
  setNotificationChannelAsync: async (id, { name, importance }) =>
    (centre.channels[id] = { importance, ...centre.channels[id], name }),
  getNotificationChannelAsync: async (id) => centre.channels[id] ?? null,
  getPermissionsAsync: permissions,
  requestPermissionsAsync() {
    Object.assign(centre, { status: centre.answer, prompts: centre.prompts + 1 });
    return permissions();
  },
  async scheduleNotificationAsync(given) {
    const request = { ...given, trigger: parseTrigger(given.trigger) };
    if (request.trigger?.type === 'date') hold(request);
    else centre.shown.push(request);
  },
  getAllScheduledNotificationsAsync: async () => [...centre.held.values()],
  getPresentedNotificationsAsync: async () => centre.shown.map((request) => ({ request })),
  cancelScheduledNotificationAsync: async (id) => centre.held.delete(id),
  cancelAllScheduledNotificationsAsync: async () => centre.held.clear(),
  dismissNotificationAsync: async (id) => (centre.shown = centre.shown.filter(({ identifier }) => identifier !== id)),
  dismissAllNotificationsAsync: async () => (centre.shown = []),
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => (centre.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    centre.listeners.add(listener);
    return { remove: () => centre.listeners.delete(listener) };
  },
};
