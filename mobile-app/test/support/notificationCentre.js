// Stands in for the phone's side of expo-notifications. Triggers still go through the library's own parser.
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';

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

  tap(request) {
    const response = { notification: { request } };
    centre.lastResponse = response;
    centre.listeners.forEach((listener) => listener(response));
  },
};

const permissions = async () => ({ granted: centre.status === 'granted', canAskAgain: centre.status !== 'denied' });

export const expoNotifications = {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationHandler: (handler) => (centre.handler = handler),
  setNotificationChannelAsync: async (id, channel) => (centre.channels[id] = channel),
  getPermissionsAsync: permissions,
  requestPermissionsAsync() {
    Object.assign(centre, { status: centre.answer, prompts: centre.prompts + 1 });
    return permissions();
  },
  async scheduleNotificationAsync(given) {
    const request = { ...given, trigger: parseTrigger(given.trigger) };
    if (request.trigger?.type === 'date') centre.held.set(request.identifier, request);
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
