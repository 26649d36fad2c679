import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import shareFile from './shareFile';

const GRANT_READ_URI_PERMISSION = 1;

/**
 * Opens a local file `{ uri, name, mimeType }` in the device's own app for its type. iOS offers those apps, and a
 * preview, in its share sheet. So does an Android phone with no app that views the type.
 */
export default function openFile(file) {
  if (Platform.OS !== 'android') return shareFile(file);
  const intent = { data: new File(file.uri).contentUri, type: file.mimeType, flags: GRANT_READ_URI_PERMISSION };
  return startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(file));
}
