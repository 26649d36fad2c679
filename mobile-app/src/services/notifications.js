import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'reminders';
const TRIP_ALARM = 'tripAlarm';
// A time that has just passed is refused by iOS, which counts in whole seconds, and silently dropped by Android.
const SOONEST_MS = 2000;

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** On Android the owner can turn the channel off from a notification itself, and the permission stays granted. */
const isChannelOff = async () =>
  Platform.OS === 'android' &&
  (await Notifications.getNotificationChannelAsync(CHANNEL))?.importance === Notifications.AndroidImportance.NONE;

async function permissionOf({ granted, canAskAgain }) {
  if (!granted) return canAskAgain ? 'askable' : 'refused';
  return (await isChannelOff()) ? 'refused' : 'granted';
}

const send = ({ id, title, body, path }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: { channelId: CHANNEL, ...trigger },
  });

const sendLater = (message) =>
  send(message, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: Math.max(message.at, Date.now() + SOONEST_MS),
  });

/** Local notifications. A message is `{ id, title, body, path, at }`: `path` is the link that a tap opens. */
export default {
  /** How many messages can be held for later. iOS keeps 64, of which one is left for the trip alarm. */
  capacity: 63,

  /** Names the Android channel. Android 13 shows no permission prompt until there is one. */
  async prepare(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  /** 'granted', 'askable' or 'refused'. */
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  ask: async () => permissionOf(await Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  show: (message) => send(message),

  /** Holds messages for their times, and cancels all whose ids are not `wanted`. */
  async schedule(messages, wanted) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier !== TRIP_ALARM && !wanted.includes(identifier))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const message of messages) await sendLater(message);
  },

  /** Holds the one message about a trip in progress, in place of the last. Null takes it away. */
  async setTripAlarm(message) {
    await Notifications.dismissNotificationAsync(TRIP_ALARM);
    if (message) await sendLater({ ...message, id: TRIP_ALARM });
    else await Notifications.cancelScheduledNotificationAsync(TRIP_ALARM);
  },

  /**
   * The ids of those scheduled messages (`{ id, at }`, all past) that were not shown. One whose alarm a battery saver
   * cancelled is still on the list. One that fell due while an Android phone was off is struck from it at boot, so any
   * from before then counts as dropped, unless it is on show.
   */
  async droppedAmong(messages) {
    const waiting = (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    const onShow = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    // This clock starts at boot and stops in deep sleep, so it errs towards showing a message twice.
    const bootedAt = Platform.OS === 'android' ? Date.now() - performance.now() : 0;
    const isDropped = ({ id, at }) => (waiting.includes(id) || at < bootedAt) && !onShow.includes(id);
    return messages.filter(isDropped).map(({ id }) => id);
  },

  /** Takes away all that are held or on show. */
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Tells `listener` the path of each message that is tapped, and of the one that launched the app. */
  onOpen(listener) {
    function open(response) {
      const path = response?.notification.request.content.data?.path;
      if (!path) return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
