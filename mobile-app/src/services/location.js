import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { fixOf } from './locationFix';

const TASK = 'trip-recording';
const FRESH_MS = 5000;
const IS_ANDROID = Platform.OS === 'android';

const UPDATES = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // Fixes keep coming at a standstill, so that silence always means a lost signal or a stopped app.
  distanceInterval: 0,
  deferredUpdatesInterval: 5000,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

let listener;
let firstFixDueFrom = 0;
let hasRefused = false;

// The system runs this with no screen mounted, so it is defined when the module loads. It never wakes a killed app.
defineTask(TASK, async ({ data, error }) => {
  if (error) return;
  // The first fix can be one that the phone remembers from before the start.
  const fresh = data.locations.filter(({ timestamp }, index) => index > 0 || timestamp >= firstFixDueFrom);
  firstFixDueFrom = 0;
  await listener(fresh.map(fixOf));
});

async function askPermission() {
  const answer = await Location.requestForegroundPermissionsAsync();
  hasRefused = !answer.granted;
  return answer;
}

// Android calls "Only this time" denied once it has lapsed, though the owner refused nothing.
const isUndetermined = ({ granted, canAskAgain }) => !granted && canAskAgain && !hasRefused;

async function accessOf(permission) {
  const { granted, android, ios } = permission;
  if (isUndetermined(permission)) return 'undetermined';
  const isOn = await Location.hasServicesEnabledAsync();
  // With Location off, iOS calls every app's permission denied.
  if (!granted) return isOn || IS_ANDROID ? 'denied' : 'off';
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
  return isOn ? 'granted' : 'off';
}

export default {
  needsOpenPage: false,

  /** 'granted', 'undetermined', 'denied', 'approximate' or 'off'. It never prompts. */
  access: async () => accessOf(await Location.getForegroundPermissionsAsync()),

  async requestAccess() {
    const access = await accessOf(await askPermission());
    if (access !== 'off' || !IS_ANDROID) return access;
    // Android has a prompt of its own for turning location on, which rejects if the owner declines.
    return Location.enableNetworkProviderAsync().then(
      () => 'granted',
      () => 'off',
    );
  },

  /** Names the one function that takes each batch of fixes. The system waits for its promise. */
  listen: (onFixes) => void (listener = onFixes),

  /**
   * Starts fixes, or asks for them afresh. `notice` is the `{ title, body }` that Android shows while recording.
   * Android refuses unless the app is in front, so a running task is never stopped first.
   */
  async start(notice) {
    // With Location off, Android would start the service, ask for no fixes and report nothing.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is off');
    // A permission given for one time lapses during a pause, or with a kill.
    if (isUndetermined(await Location.getForegroundPermissionsAsync())) await askPermission();
    firstFixDueFrom = Date.now() - FRESH_MS;
    const foregroundService = { notificationTitle: notice.title, notificationBody: notice.body };
    await Location.startLocationUpdatesAsync(TASK, { ...UPDATES, foregroundService });
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },

  /** One fix, or null. */
  locate: () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(fixOf, () => null),

  openSettings: (access) =>
    IS_ANDROID && access === 'off'
      ? startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS)
      : Linking.openSettings(),

  openBatterySettings: IS_ANDROID
    ? () => startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS)
    : null,
};
