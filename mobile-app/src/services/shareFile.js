import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const APPLE_TYPES = {
  'application/gpx+xml': 'com.topografix.gpx',
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'text/calendar': 'com.apple.ical.ics',
};

function cachedFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

/** Hands other apps a local file (`uri`), which they see under the name that it ends in, or a new one of some `text`. */
export default async function shareFile({ name, text, uri = cachedFile(name, text), mimeType, title }) {
  // On iOS a captured view comes as a bare path.
  const url = uri.startsWith('/') ? `file://${uri}` : uri;
  return shareAsync(url, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: title });
}
