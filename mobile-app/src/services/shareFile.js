import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportFolder } from './exportFile';
import { rethrowNamingFullDisk } from './fullDisk';

const APPLE_TYPES = {
  'application/gpx+xml': 'com.topografix.gpx',
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'text/calendar': 'com.apple.ical.ics',
};

// It lies with the export, so that it leaves the phone when its owner signs out.
async function writeText(name, text) {
  exportFolder().create({ idempotent: true });
  const file = new File(exportFolder(), name);
  file.write(text);
  return file.uri;
}

/** Hands other apps a local file (`uri`), which they see under the name that it ends in, or a new one of some `text`. */
export default async function shareFile({ name, text, uri, mimeType, title }) {
  const path = uri ?? (await writeText(name, text).catch(rethrowNamingFullDisk));
  // On iOS a captured view comes as a bare path.
  const url = path.startsWith('/') ? `file://${path}` : path;
  return shareAsync(url, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: title });
}
