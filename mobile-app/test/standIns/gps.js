// The native side of expo-location and expo-task-manager.
import { LocationAccuracy, LocationActivityType } from 'expo-location/build/Location.types';
import { IS_ANDROID, nativeError } from './platform';

let runTask;

/**
 * `permission`, and the `answer` to the next prompt, are 'undetermined', 'granted', 'approximate' or 'denied'.
 * `position` is the point that a request for one fix finds.
 */
export const gps = {
  reset: () =>
    Object.assign(gps, {
      permission: 'undetermined',
      answer: 'granted',
      prompts: 0,
      refusals: 0,
      isOn: true,
      isAppInFront: true,
      position: null,
      hasTask: false,
      isDelivering: false,
    }),

  /** "Only this time" runs out. The task stays registered. */
  lapse: () => Object.assign(gps, { permission: IS_ANDROID ? 'denied' : 'undetermined', isDelivering: false }),
};

const nativeFix = ({ lat, lng, ts, accuracyM }) => ({
  timestamp: ts,
  coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
});

/** Runs the background task as the system does, with one batch of fixes, if it is getting any. */
export const deliver = async (points) =>
  gps.isDelivering && runTask({ data: { locations: points.map(nativeFix) }, error: null });

export const deliverError = () => runTask({ data: {}, error: { code: 0, message: 'Location unknown' } });

function permissions() {
  const permission = IS_ANDROID || gps.isOn ? gps.permission : 'denied';
  const isRough = permission === 'approximate';
  const granted = isRough || permission === 'granted';
  return {
    granted,
    status: granted ? 'granted' : permission,
    canAskAgain: IS_ANDROID ? gps.refusals < 2 : permission !== 'denied',
    ...(IS_ANDROID
      ? { android: { accuracy: { granted: 'fine', approximate: 'coarse' }[permission] ?? 'none' } }
      : { ios: { accuracy: isRough ? 'reduced' : 'full' } }),
  };
}

export const expoTaskManager = { defineTask: (name, task) => void (runTask = task) };

export const expoLocation = {
  Accuracy: LocationAccuracy,
  ActivityType: LocationActivityType,
  getForegroundPermissionsAsync: async () => permissions(),
  hasServicesEnabledAsync: async () => gps.isOn,
  hasStartedLocationUpdatesAsync: async () => gps.hasTask,
  enableNetworkProviderAsync: () => Promise.reject(nativeError('ERR_LOCATION_SETTINGS_UNSATISFIED', 'Declined')),

  async requestForegroundPermissionsAsync() {
    const { granted, canAskAgain } = permissions();
    if (!granted && canAskAgain) {
      gps.permission = gps.answer;
      gps.prompts += 1;
      if (gps.answer === 'denied') gps.refusals += 1;
    }
    return permissions();
  },

  async getCurrentPositionAsync() {
    if (!gps.position) throw nativeError('ERR_CURRENT_LOCATION_IS_UNAVAILABLE', 'No signal');
    return nativeFix(gps.position);
  },

  // A task that is registered already has its updates asked for again.
  startLocationUpdatesAsync: jest.fn(async () => {
    if (!permissions().granted) throw nativeError('ERR_LOCATION_BACKGROUND_UNAUTHORIZED', 'Not authorized');
    if (IS_ANDROID && !gps.isAppInFront) throw nativeError('ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED', 'Not in front');
    Object.assign(gps, { hasTask: true, isDelivering: gps.isOn });
  }),

  async stopLocationUpdatesAsync() {
    if (!gps.hasTask) throw nativeError('ERR_UNEXPECTED', 'Task not found');
    Object.assign(gps, { hasTask: false, isDelivering: false });
  },
};
