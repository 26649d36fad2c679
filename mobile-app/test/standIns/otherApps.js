// The native side of the modules that take a file from another app, or make one and hand it over.
import { randomUUID } from 'node:crypto';
import { File } from 'expo-file-system';
import { writeToCache } from './disk';
import { IS_ANDROID, nativeError } from './platform';

/** `chosen` is the `{ name, content }` that the owner picks next. With none, they close the picker. */
export const otherApps = { reset: () => Object.assign(otherApps, { chosen: null, hasViewer: true }) };

export const expoDocumentPicker = {
  async getDocumentAsync() {
    const { chosen } = otherApps;
    if (!chosen) return { canceled: true, assets: null };
    otherApps.chosen = null;
    const uri = writeToCache('DocumentPicker', randomUUID(), chosen.content);
    return { canceled: false, assets: [{ name: chosen.name, uri }] };
  },
};

export const expoSharing = {
  shareAsync: jest.fn(async (url) => {
    if (!url.startsWith('file:') || !new File(url).exists)
      throw nativeError('ERR_SHARING_INVALID_ARGS', 'Only readable local files can be shared');
  }),
};

export const expoIntentLauncher = {
  ActivityAction: {
    IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
    LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS',
  },
  startActivityAsync: jest.fn(async (action, { data } = {}) => {
    if (!IS_ANDROID) throw nativeError('ERR_UNAVAILABLE', 'Not available on iOS');
    if (data?.startsWith('file:')) throw nativeError('ERR_UNEXPECTED', 'android.os.FileUriExposedException');
    if (data && !otherApps.hasViewer) throw nativeError('ERR_UNEXPECTED', 'android.content.ActivityNotFoundException');
    return { resultCode: 0 };
  }),
};

export const expoPrint = {
  printToFileAsync: jest.fn(async ({ html }) => ({ uri: writeToCache('Print', `${randomUUID()}.pdf`, html) })),
};

export const viewShot = {
  captureRef: jest.fn(async () => {
    const uri = writeToCache('ReactNative', `${randomUUID()}.png`, 'a picture');
    return IS_ANDROID ? uri : uri.replace('file://', '');
  }),
};
