import { shareAsync } from 'expo-sharing';

const APPLE_TYPES = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
};

/** Hands a local file `{ uri, name, mimeType, title? }` to other apps. They see it under the name that `uri` ends in. */
export default function shareFile({ uri, mimeType, title }) {
  // On iOS a captured view comes as a bare path.
  const url = uri.startsWith('/') ? `file://${uri}` : uri;
  return shareAsync(url, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: title });
}
