// Each stand-in follows its library's Kotlin and Swift source, failures included, as far as the app depends on it.
import { NativeModules } from 'react-native';
import { asyncStorageModule } from '../standIns/asyncStorage';
import { connection, netInfoModule } from '../standIns/connection';
import { disk } from '../standIns/disk';

NativeModules.RNCAsyncStorage = asyncStorageModule;
Object.defineProperty(NativeModules, 'RNCNetInfo', { value: netInfoModule });
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn(async () => ({ action: 'dismissedAction' })), dismiss: jest.fn() };
}

jest.mock('expo-document-picker', () => require('../standIns/otherApps').expoDocumentPicker);
jest.mock('expo-image-picker', () => require('../standIns/camera').expoImagePicker);
jest.mock('expo-intent-launcher', () => require('../standIns/otherApps').expoIntentLauncher);
jest.mock('expo-location', () => require('../standIns/gps').expoLocation);
jest.mock('expo-notifications', () => require('../standIns/notificationCentre').expoNotifications);
jest.mock('expo-print', () => require('../standIns/otherApps').expoPrint);
jest.mock('expo-sharing', () => require('../standIns/otherApps').expoSharing);
jest.mock('expo-task-manager', () => require('../standIns/gps').expoTaskManager);
jest.mock('react-native-maps', () => require('../standIns/maps').reactNativeMaps);
jest.mock('react-native-view-shot', () => require('../standIns/otherApps').viewShot);

beforeEach(() => {
  connection.isConnected = true;
  disk.freeBytes = Infinity;
  require('../standIns/camera').camera.reset();
  require('../standIns/gps').gps.reset();
  require('../standIns/notificationCentre').centre.reset();
  require('../standIns/otherApps').otherApps.reset();
});
